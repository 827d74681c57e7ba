import { useIsNarrowWindow } from './useIsNarrowWindow';

/** The variant that fits a title of 15 Japanese characters on one line. */
export function useTitleVariant(): 'title' | 'titleSmall' {
  return useIsNarrowWindow() ? 'titleSmall' : 'title';
}
