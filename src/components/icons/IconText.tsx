import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { ColorToken } from '@/theme/colors';
import { useTheme } from '@/theme/theme';
import { iconSizes, spacing } from '@/theme/tokens';

import { AppText, type AppTextProps } from '../AppText';
import type { IconComponent } from './iconComponent';

interface IconTextProps extends Pick<
  AppTextProps,
  'children' | 'variant' | 'color' | 'maxFontSizeMultiplier'
> {
  icon: IconComponent;
  iconSize?: keyof typeof iconSizes;
  /** Defaults to `color`. */
  iconColor?: ColorToken;
  /** `top` keeps the icon beside the first line; `center` centers both in the parent. */
  align?: 'start' | 'top' | 'center';
  gap?: number;
  style?: StyleProp<ViewStyle>;
}

export function IconText({
  icon: Icon,
  iconSize = 'small',
  color = 'textPrimary',
  iconColor = color,
  align = 'start',
  gap = spacing.sm,
  style,
  ...textProps
}: IconTextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.row, align === 'center' && styles.centered, { gap }, style]}>
      <View style={align === 'top' && styles.topIcon}>
        <Icon color={colors[iconColor]} size={iconSizes[iconSize]} />
      </View>
      <AppText {...textProps} color={color} style={styles.text} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  centered: { justifyContent: 'center' },
  topIcon: { alignSelf: 'flex-start', paddingTop: spacing.xxs },
  text: { flexShrink: 1 },
});
