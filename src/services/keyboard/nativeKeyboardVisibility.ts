import { KeyboardController, KeyboardEvents } from 'react-native-keyboard-controller';

import type { KeyboardVisibility } from './keyboardVisibility';

/** The events at which `KeyboardController.isVisible` changes. */
const EVENT_NAMES = ['keyboardWillShow', 'keyboardDidHide'] as const;

export const nativeKeyboardVisibility: KeyboardVisibility = {
  getIsVisible: () => KeyboardController.isVisible(),

  subscribe(onChange) {
    const subscriptions = EVENT_NAMES.map((eventName) =>
      KeyboardEvents.addListener(eventName, onChange),
    );
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
