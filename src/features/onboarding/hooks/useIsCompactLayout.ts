import { useWindowDimensions } from 'react-native';

import { useIsLargeText } from '@/hooks/useIsLargeText';

const MIN_REGULAR_WINDOW_HEIGHT = 740;

/** True where a picture would push the disclaimer or the analytics switch out of view. */
export function useIsCompactLayout(): boolean {
  const { height } = useWindowDimensions();
  return useIsLargeText() || height < MIN_REGULAR_WINDOW_HEIGHT;
}
