import { Children, type PropsWithChildren, type ReactNode } from 'react';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { durationsMs, fadeIn, spacing } from '@/theme/tokens';

const FADE_AND_RISE = {
  from: { opacity: 0, transform: [{ translateY: spacing.sm }] },
  to: { opacity: 1, transform: [{ translateY: 0 }] },
};

/** Each child enters once, shortly after the one above it. */
export function StaggeredEntrance({ children }: PropsWithChildren): ReactNode {
  const animationName = useReducedMotion() ? fadeIn.animationName : FADE_AND_RISE;
  return Children.map(
    children,
    (child, index) =>
      child && (
        <Animated.View
          style={{
            ...fadeIn,
            animationName,
            animationDelay: index * durationsMs.sectionStagger,
          }}
        >
          {child}
        </Animated.View>
      ),
  );
}
