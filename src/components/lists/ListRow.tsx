import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { type AccessibilityProps, StyleSheet, View } from 'react-native';

import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useTheme } from '@/theme/theme';
import { iconSizes, spacing } from '@/theme/tokens';

import { AppText } from '../AppText';
import { Touchable } from '../buttons/Touchable';
import type { IconComponent } from '../icons/iconComponent';

export interface ListRowProps extends Pick<
  AccessibilityProps,
  'role' | 'aria-checked' | 'aria-label'
> {
  title: string;
  detail?: string;
  value?: string;
  /** A plain leading icon. */
  icon?: IconComponent;
  /** A leading tile or avatar, which also makes the title bold. */
  leading?: ReactNode;
  /** Replaces the chevron of a row with `onPress`. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  detail,
  value,
  icon: Icon,
  leading,
  trailing,
  onPress,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const valueText = value !== undefined && (
    <AppText variant="label" color="textSecondary">
      {value}
    </AppText>
  );
  const content = (
    <>
      {Icon && <Icon color={colors.primary} size={iconSizes.regular} />}
      {leading}
      <View style={styles.texts}>
        <AppText variant={leading ? 'bodyBold' : 'body'}>{title}</AppText>
        {detail !== undefined && (
          <AppText variant="label" color="textSecondary">
            {detail}
          </AppText>
        )}
        {isLargeText && valueText}
      </View>
      {!isLargeText && valueText}
      {trailing ??
        (onPress && <ChevronRight color={colors.textSecondary} size={iconSizes.regular} />)}
    </>
  );

  return onPress ? (
    <Touchable {...accessibilityProps} onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View {...accessibilityProps} style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 11,
  },
  texts: { flex: 1 },
});
