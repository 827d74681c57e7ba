import Factory from 'lucide-react-native/icons/factory';
import FileText from 'lucide-react-native/icons/file-text';
import Link2 from 'lucide-react-native/icons/link-2';
import TextSearch from 'lucide-react-native/icons/text-search';

import type { IconComponent } from '@/components/icons/iconComponent';
import type { AllergenMatchType } from '@/domain/label/labelAnalysis';

export const MATCH_TYPE_ICONS: Record<AllergenMatchType, IconComponent> = {
  declared: FileText,
  uncertain: TextSearch,
  implied: Link2,
  precautionary: Factory,
};
