import bowlChopsticks from '@lucide/lab/dist/esm/icons/bowl-chopsticks';
import crab from '@lucide/lab/dist/esm/icons/crab';
import type { LucideIconNode } from 'lucide-react-native';
import Bean from 'lucide-react-native/icons/bean';
import Egg from 'lucide-react-native/icons/egg';
import Milk from 'lucide-react-native/icons/milk';
import Nut from 'lucide-react-native/icons/nut';
import Shrimp from 'lucide-react-native/icons/shrimp';
import Utensils from 'lucide-react-native/icons/utensils';
import Wheat from 'lucide-react-native/icons/wheat';

import { createLineIcon } from './createLineIcon';
import type { IconComponent } from './iconComponent';

const cashew: LucideIconNode[] = [
  [
    'path',
    {
      key: 'outline',
      d: 'M9.5 2.5C5.5 2.5 2.5 6.5 2.5 11.5c0 6 4.7 10 10.5 10 4.5 0 8.5-2.5 8.5-6 0-2.2-1.7-3.4-3.5-3-1.6.4-2.7 1.5-4.5 1.3-1.9-.2-2.7-1.7-2.1-3.2.6-1.4 2.1-2.4 2.1-4.4 0-2.2-1.8-3.7-4-3.7Z',
    },
  ],
  ['path', { key: 'seam', d: 'M6.5 10c-.4 3.8 2 7 5.5 7.6' }],
];

const MANDATORY_ALLERGEN_ICONS: Record<string, IconComponent> = {
  egg: Egg,
  milk: Milk,
  wheat: Wheat,
  shrimp: Shrimp,
  crab: createLineIcon(crab),
  buckwheat: createLineIcon(bowlChopsticks),
  peanut: Bean,
  walnut: Nut,
  cashew: createLineIcon(cashew),
};

/** Each mandatory allergen has a picture of its own. The others share one. */
export function getAllergenIcon(allergenId: string): IconComponent {
  return MANDATORY_ALLERGEN_ICONS[allergenId] ?? Utensils;
}
