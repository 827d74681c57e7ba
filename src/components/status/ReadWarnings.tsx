import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import ScissorsLineDashed from 'lucide-react-native/icons/scissors-line-dashed';
import TextSearch from 'lucide-react-native/icons/text-search';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { LabelWarning } from '@/domain/label/labelAnalysis';

import { InlineNotice } from './InlineNotice';
import type { IconComponent } from '../icons/iconComponent';

const WARNING_ICONS: Record<LabelWarning, IconComponent> = {
  noIngredientList: ScanSearch,
  truncated: ScissorsLineDashed,
  unknownDeclaredName: TextSearch,
  illegibleText: TextSearch,
  allergenGrid: Grid3x3,
};

const MISSING_TEXT_WARNINGS: LabelWarning[] = ['noIngredientList', 'truncated'];

interface ReadWarningsProps {
  warnings: LabelWarning[];
  /** Offered on the warnings that another photo can resolve. */
  onAddPhoto?: () => void;
}

export function ReadWarnings({ warnings, onAddPhoto }: ReadWarningsProps): ReactNode {
  const { t } = useTranslation();
  const addPhotoAction = onAddPhoto && { label: t('common.addPhoto'), onPress: onAddPhoto };

  return warnings.map((warning) => (
    <InlineNotice
      key={warning}
      icon={WARNING_ICONS[warning]}
      title={t(`common.warnings.${warning}.title`)}
      detail={t(`common.warnings.${warning}.detail`)}
      action={MISSING_TEXT_WARNINGS.includes(warning) ? addPhotoAction : undefined}
    />
  ));
}
