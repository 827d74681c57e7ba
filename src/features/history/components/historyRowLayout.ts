import { spacing } from '@/theme/tokens';

/** Shared by a row and its skeleton. */
export const historyRowLayout = {
  minHeight: 80,
  flexDirection: 'row',
  alignItems: 'center',
  gap: spacing.md,
  paddingVertical: 11,
  paddingHorizontal: spacing.md,
} as const;
