import { useIsKeyboardVisible } from '@/hooks/useIsKeyboardVisible';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';

/** On a small phone or with large text, the keyboard and the button would leave two lines of text. */
export function useHasRoomForAnalyze(): boolean {
  const isLargeText = useIsLargeText();
  const isNarrowWindow = useIsNarrowWindow();
  const isKeyboardVisible = useIsKeyboardVisible();
  return !isKeyboardVisible || !(isNarrowWindow || isLargeText);
}
