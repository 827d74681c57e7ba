import { useRef } from 'react';
import type { GestureResponderEvent, NativeTouchEvent } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 400;
const DOUBLE_TAP_MAX_DISTANCE = 24;

type Touch = Pick<NativeTouchEvent, 'pageX' | 'pageY' | 'timestamp'>;

interface PressHandlers {
  onPressIn: (event: GestureResponderEvent) => void;
  onPress: (event: GestureResponderEvent) => void;
}

/** Shared by all controls, because the two taps can land on different ones. */
let lastAcceptedTouch: Touch | null = null;

/** Returns false for the second touch of a double tap. */
function acceptTouch(touch: Touch): boolean {
  const isSecondTouch =
    lastAcceptedTouch !== null &&
    touch.timestamp - lastAcceptedTouch.timestamp < DOUBLE_TAP_INTERVAL_MS &&
    Math.hypot(touch.pageX - lastAcceptedTouch.pageX, touch.pageY - lastAcceptedTouch.pageY) <
      DOUBLE_TAP_MAX_DISTANCE;
  if (!isSecondTouch) {
    lastAcceptedTouch = touch;
  }
  return !isSecondTouch;
}

/**
 * Returns `Pressable` handlers that ignore the second tap of a double tap. The first tap can put any
 * control under the finger, such as Subscribe or a confirmation's Delete.
 */
export function useSingleTap(onPress: () => void): PressHandlers {
  // Stays null for a press by a screen reader.
  const touchRef = useRef<Touch | null>(null);

  return {
    onPressIn({ nativeEvent: { pageX, pageY, timestamp } }) {
      touchRef.current = { pageX, pageY, timestamp };
    },
    onPress(event) {
      const touch = touchRef.current;
      touchRef.current = null;
      if (touch === null || acceptTouch(touch)) {
        onPress();
      }
    },
  };
}
