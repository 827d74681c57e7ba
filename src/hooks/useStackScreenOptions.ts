import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';

/** Screens draw their own headers, and only fade when the user has reduced motion. */
export function useStackScreenOptions(): NativeStackNavigationOptions {
  return { headerShown: false, animation: useReducedMotion() ? 'fade' : 'default' };
}
