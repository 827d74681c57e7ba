import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { ScreenStack, ScreenStackItem } from 'react-native-screens';

/** Reports a swipe as react-native-screens does, on the innermost stack that has a screen to pop. */
function swipeBack(): void {
  const topScreen = screen
    .UNSAFE_getAllByType(ScreenStack)
    .map((stack) => stack.findAllByType(ScreenStackItem, { deep: false }))
    .filter((stackScreens) => stackScreens.length > 1)
    .flat()
    .at(-1);
  const handlerName = topScreen?.props.preventNativeDismiss
    ? 'onNativeDismissCancelled'
    : 'onDismissed';
  topScreen?.props[handlerName]({ nativeEvent: { dismissCount: 1 } });
}

/** Presses the back button on Android, and swipes from the edge on iOS. */
export async function performSystemBack(): Promise<void> {
  await act(async () => {
    if (Platform.OS === 'android') {
      DeviceEventEmitter.emit('hardwareBackPress');
    } else {
      swipeBack();
    }
  });
}
