import { KeyboardEvents } from 'react-native-keyboard-controller';

import { nativeKeyboardVisibility } from '../nativeKeyboardVisibility';

it.each(['keyboardWillShow', 'keyboardDidHide'])('listens to %s', (eventName) => {
  const onChange = jest.fn();

  nativeKeyboardVisibility.subscribe(onChange);

  expect(KeyboardEvents.addListener).toHaveBeenCalledWith(eventName, onChange);
});

it('removes both listeners when the subscription ends', () => {
  const remove = jest.fn();
  jest.mocked(KeyboardEvents.addListener).mockReturnValue({ remove });
  const unsubscribe = nativeKeyboardVisibility.subscribe(jest.fn());

  unsubscribe();

  expect(remove).toHaveBeenCalledTimes(2);
});
