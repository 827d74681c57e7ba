import { useEffect } from 'react';
import { type LayoutChangeEvent, useWindowDimensions, type ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  type AnimatedStyle,
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { durationsMs } from '@/theme/tokens';

const CLOSE_DRAG_DISTANCE = 96;
const CLOSE_DRAG_VELOCITY = 900;

interface SheetMotion {
  dragGesture: PanGesture;
  scrimStyle: AnimatedStyle<ViewStyle>;
  panelStyle: AnimatedStyle<ViewStyle>;
  onPanelLayout: (event: LayoutChangeEvent) => void;
}

export function useSheetMotion(isOpen: boolean, onClose: () => void): SheetMotion {
  const isMotionReduced = useReducedMotion();
  const panelHeight = useSharedValue(useWindowDimensions().height);
  const openProgress = useSharedValue(0);
  const dragOffset = useSharedValue(0);

  useEffect(() => {
    if (isOpen) {
      dragOffset.set(0);
    }
    openProgress.set(
      withTiming(isOpen ? 1 : 0, {
        duration: isOpen ? durationsMs.sheetIn : durationsMs.sheetOut,
        easing: Easing.out(Easing.cubic),
        // With reduced motion the progress drives a fade instead of the slide.
        reduceMotion: ReduceMotion.Never,
      }),
    );
  }, [isOpen, openProgress, dragOffset]);

  const dragGesture = Gesture.Pan()
    .withTestId('sheet-drag')
    .activeOffsetY(8)
    .onUpdate(({ translationY }) => dragOffset.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > CLOSE_DRAG_DISTANCE || velocityY > CLOSE_DRAG_VELOCITY) {
        scheduleOnRN(onClose);
      } else {
        dragOffset.set(withTiming(0, { duration: durationsMs.sheetOut }));
      }
    });

  const scrimStyle = useAnimatedStyle<ViewStyle>(() => ({ opacity: openProgress.get() }));
  const panelStyle = useAnimatedStyle<ViewStyle>(() => {
    const slideOffset = isMotionReduced ? 0 : (1 - openProgress.get()) * panelHeight.get();
    return {
      opacity: isMotionReduced ? openProgress.get() : 1,
      transform: [{ translateY: slideOffset + dragOffset.get() }],
    };
  });

  return {
    dragGesture,
    scrimStyle,
    panelStyle,
    onPanelLayout: (event) => panelHeight.set(event.nativeEvent.layout.height),
  };
}
