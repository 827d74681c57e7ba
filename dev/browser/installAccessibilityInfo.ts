import { AccessibilityInfo } from 'react-native';

/** react-native-web always reports a screen reader, and has no announcements with options. */
export function installAccessibilityInfo(): void {
  AccessibilityInfo.isScreenReaderEnabled = async (): Promise<boolean> => false;
  AccessibilityInfo.announceForAccessibilityWithOptions =
    AccessibilityInfo.announceForAccessibility;
}
