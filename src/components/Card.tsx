import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import { createUseStyles } from '@/theme/createUseStyles';
import type { Theme } from '@/theme/theme';
import { corners, spacing } from '@/theme/tokens';

/** The card's surface, for a card that is itself a `Touchable`. */
export function getCardStyle({ colors }: Theme): ViewStyle {
  return {
    ...corners.card,
    padding: spacing.lg,
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    boxShadow: `0 4px 14px ${colors.cardShadow}`,
  };
}

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...viewProps} />;
}

const useStyles = createUseStyles((theme) => ({ card: getCardStyle(theme) }));
