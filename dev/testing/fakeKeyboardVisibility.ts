import { createStore } from 'zustand/vanilla';

import type { KeyboardVisibility } from '@/services/keyboard/keyboardVisibility';

export interface FakeKeyboardVisibility extends KeyboardVisibility {
  setIsVisible: (isVisible: boolean) => void;
}

export function createFakeKeyboardVisibility(): FakeKeyboardVisibility {
  const { getState, setState, subscribe } = createStore(() => false);
  return { getIsVisible: getState, setIsVisible: setState, subscribe };
}
