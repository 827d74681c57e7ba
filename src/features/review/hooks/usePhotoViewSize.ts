import { useWindowDimensions } from 'react-native';

import type { Size } from '@/domain/image/geometry';
import { contentColumn } from '@/theme/tokens';

/** In a shorter window the photo shrinks in proportion, which leaves room for the text. */
const FULL_SIZE_WINDOW_HEIGHT = 800;

export function usePhotoViewSize(fullHeight: number): Size {
  const { width, height } = useWindowDimensions();
  return {
    width: Math.min(width, contentColumn.maxWidth) - 2 * contentColumn.paddingHorizontal,
    height: Math.round(fullHeight * Math.min(1, height / FULL_SIZE_WINDOW_HEIGHT)),
  };
}
