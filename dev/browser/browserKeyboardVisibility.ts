import type { KeyboardVisibility } from '@/services/keyboard/keyboardVisibility';

const MIN_KEYBOARD_HEIGHT = 150;

const heightAtLaunch = window.innerHeight;

/** A browser has no keyboard events: an on-screen keyboard shows only as a shorter viewport. */
export const browserKeyboardVisibility: KeyboardVisibility = {
  getIsVisible() {
    const coveredHeight = heightAtLaunch - (visualViewport?.height ?? heightAtLaunch);
    return coveredHeight >= MIN_KEYBOARD_HEIGHT && matchMedia('(pointer: coarse)').matches;
  },

  subscribe(onChange) {
    visualViewport?.addEventListener('resize', onChange);
    return () => visualViewport?.removeEventListener('resize', onChange);
  },
};
