import { act } from '@testing-library/react-native';
import { KeyboardController, useKeyboardState } from 'react-native-keyboard-controller';
import { create } from 'zustand';

/** The library's mock never shows the keyboard. Call this before each test; the result shows or hides it. */
export function installFakeKeyboard(): (isVisible: boolean) => void {
  const useFakeKeyboard = create(() => ({ ...KeyboardController.state(), isVisible: false }));
  jest.mocked(useKeyboardState).mockImplementation(useFakeKeyboard);
  return (isVisible) => act(() => useFakeKeyboard.setState({ isVisible }));
}
