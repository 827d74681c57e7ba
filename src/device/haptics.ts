import * as Haptics from 'expo-haptics';

const HAPTIC_EFFECTS = {
  shutter: (): Promise<void> => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  threshold: (): Promise<void> => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  selection: (): Promise<void> => Haptics.selectionAsync(),
  success: (): Promise<void> => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: (): Promise<void> => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export function playHaptic(effect: keyof typeof HAPTIC_EFFECTS): void {
  // A device without a vibrator rejects, and the action that the effect accompanies is unaffected.
  HAPTIC_EFFECTS[effect]().catch(() => undefined);
}
