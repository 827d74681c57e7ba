import type { ViewStyle } from 'react-native';

import type { ThemeColors } from './colors';
import { corners, spacing } from './tokens';

/** The card's surface, also for a card that is itself a `Touchable`. */
export function getCardSurface(colors: ThemeColors): ViewStyle {
  return {
    ...corners.card,
    ...getOutlinedSurface(colors),
    padding: spacing.lg,
    boxShadow: `0 4px 14px ${colors.cardShadow}`,
  };
}

export function getOutlinedSurface(colors: ThemeColors): ViewStyle {
  return { backgroundColor: colors.surface, borderColor: colors.border, borderWidth: 1 };
}

export function getFieldSurface(colors: ThemeColors): ViewStyle {
  return {
    ...corners.field,
    ...getOutlinedSurface(colors),
    paddingHorizontal: spacing.lg,
    borderColor: colors.borderControl,
  };
}

/** Marks an item that the label does not declare by name. */
export function getDashedOutline(colors: ThemeColors): ViewStyle {
  return { borderColor: colors.borderControl, borderStyle: 'dashed', borderWidth: 1 };
}

/** A shadow doubles a 1-point border without moving the content, as a wider border would. */
export function getEmphasizedOutline(color: string): ViewStyle {
  return { borderColor: color, boxShadow: `0 0 0 1px ${color}` };
}
