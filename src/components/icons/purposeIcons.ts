import Blend from 'lucide-react-native/icons/blend';
import Candy from 'lucide-react-native/icons/candy';
import Citrus from 'lucide-react-native/icons/citrus';
import Droplets from 'lucide-react-native/icons/droplets';
import Flower2 from 'lucide-react-native/icons/flower-2';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Palette from 'lucide-react-native/icons/palette';
import Shapes from 'lucide-react-native/icons/shapes';
import Soup from 'lucide-react-native/icons/soup';
import Wind from 'lucide-react-native/icons/wind';

import type { Purpose } from '@/domain/dictionary/purpose';

import type { IconComponent } from './iconComponent';

export const PURPOSE_ICONS: Record<Purpose, IconComponent> = {
  preservative: Hourglass,
  colour: Palette,
  seasoning: Soup,
  sweetener: Candy,
  emulsifier: Blend,
  flavouring: Flower2,
  thickener: Droplets,
  antioxidant: Wind,
  acidulant: Citrus,
  other: Shapes,
};
