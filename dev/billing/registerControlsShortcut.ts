import { registerDevMenuItems } from 'expo-dev-client';
import { Platform } from 'react-native';

/** Alt+B in a browser; an item of the dev menu on a phone. Returns a function that removes it. */
export function registerControlsShortcut(toggleControls: () => void): () => void {
  if (Platform.OS !== 'web') {
    void registerDevMenuItems([
      { name: 'Fake store', callback: toggleControls, shouldCollapse: true },
    ]);
    return () => void registerDevMenuItems([]);
  }

  function handleKeyDown(event: KeyboardEvent): void {
    if (event.altKey && event.code === 'KeyB') {
      event.preventDefault();
      toggleControls();
    }
  }
  window.addEventListener('keydown', handleKeyDown);
  return () => window.removeEventListener('keydown', handleKeyDown);
}
