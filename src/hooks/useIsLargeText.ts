import { useWindowDimensions } from 'react-native';

import { LARGE_FONT_SCALE } from '@/theme/tokens';

/** Android reports its 130% setting as the 32-bit float 1.2999999. */
const FLOAT_TOLERANCE = 0.001;

export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE - FLOAT_TOLERANCE;
}
