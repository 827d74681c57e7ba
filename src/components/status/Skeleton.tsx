import type { ReactElement } from 'react';
import type { DimensionValue } from 'react-native';
import Animated from 'react-native-reanimated';

import { useTheme } from '@/theme/theme';
import { corners, durationsMs, fadeIn } from '@/theme/tokens';

/** The delay keeps a fast load from flashing placeholders. */
const DELAYED_FADE_IN = { ...fadeIn, animationDelay: durationsMs.skeletonDelay };

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
}

export function Skeleton({ width = '100%', height = 14 }: SkeletonProps): ReactElement {
  const backgroundColor = useTheme().colors.surfaceSecondary;
  return (
    <Animated.View style={[corners.field, DELAYED_FADE_IN, { width, height, backgroundColor }]} />
  );
}
