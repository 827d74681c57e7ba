import { type ReactElement, useState } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { useSingleTap } from '@/hooks/useSingleTap';
import { durationsMs } from '@/theme/tokens';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const PRESSED_SCALE = 0.97;
const PRESSED_OPACITY = 0.8;

interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'onPress' | 'onPressIn' | 'onPressOut'
> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  /** Accepts both taps of a double tap, as a key or a stepper must. */
  isRepeatable?: boolean;
}

/** A `Pressable` that shows the press. Its role defaults to `button`. */
export function Touchable({
  style,
  isRepeatable = false,
  onPress,
  ...pressableProps
}: TouchableProps): ReactElement {
  const [isPressed, setIsPressed] = useState(false);
  const isMotionReduced = useReducedMotion();
  const singleTap = useSingleTap(onPress);

  return (
    <AnimatedPressable
      role="button"
      {...pressableProps}
      onPress={isRepeatable ? () => onPress() : singleTap.onPress}
      onPressIn={(event) => {
        singleTap.onPressIn(event);
        setIsPressed(true);
      }}
      onPressOut={() => setIsPressed(false)}
      style={[
        style,
        {
          opacity: isPressed ? PRESSED_OPACITY : 1,
          transform: [{ scale: isPressed && !isMotionReduced ? PRESSED_SCALE : 1 }],
          transitionProperty: ['opacity', 'transform'],
          transitionDuration: durationsMs.press,
        },
      ]}
    />
  );
}
