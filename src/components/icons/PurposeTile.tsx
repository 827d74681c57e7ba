import type { ReactElement } from 'react';

import type { Purpose } from '@/domain/dictionary/purpose';
import { useTheme } from '@/theme/theme';

import { IconTile } from './IconTile';
import { PURPOSE_ICONS } from './purposeIcons';

interface PurposeTileProps {
  purpose: Purpose;
  size?: number;
}

export function PurposeTile({ purpose, size }: PurposeTileProps): ReactElement {
  const { purposeColors } = useTheme();
  return <IconTile icon={PURPOSE_ICONS[purpose]} size={size} colorPair={purposeColors[purpose]} />;
}
