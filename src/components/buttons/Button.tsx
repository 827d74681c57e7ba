import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import type { ColorToken } from '@/theme/colors';
import { useTheme } from '@/theme/theme';
import { corners, iconSizes, MAX_FONT_SCALE, MIN_TOUCH_TARGET, spacing } from '@/theme/tokens';
import { typography } from '@/theme/typography';

import { AppText } from '../AppText';
import { Touchable } from './Touchable';
import type { IconComponent } from '../icons/iconComponent';

/** The largest body text. At this size, ten characters still fit on a button's line. */
const MAX_LABEL_FONT_SIZE = typography.body.fontSize * MAX_FONT_SCALE;

interface ButtonColors {
  background: ColorToken | null;
  foreground: ColorToken;
}

const VARIANT_COLORS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'primaryContainer', foreground: 'primary' },
  text: { background: null, foreground: 'primary' },
  destructive: { background: 'error', foreground: 'onError' },
  destructiveText: { background: null, foreground: 'error' },
  avoided: { background: 'highlight', foreground: 'onHighlight' },
} satisfies Record<string, ButtonColors>;

type ButtonVariant = keyof typeof VARIANT_COLORS;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: 'regular' | 'small';
  icon?: IconComponent;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

function getButtonColors(variant: ButtonVariant, isDisabled: boolean): ButtonColors {
  const { background, foreground } = VARIANT_COLORS[variant];
  return isDisabled
    ? { background: background && 'surfaceSecondary', foreground: 'textSecondary' }
    : { background, foreground };
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon: Icon,
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { background, foreground } = getButtonColors(variant, isDisabled);
  const isNarrowWindow = useIsNarrowWindow();
  const textVariant = size === 'small' || isNarrowWindow ? 'bodyBold' : 'heading';
  // In a narrow window, two small buttons fit side by side only without their icons.
  const hasRoomForIcon = size === 'regular' || !isNarrowWindow;

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[
        styles.button,
        styles[size],
        background ? { backgroundColor: colors[background] } : styles.unfilled,
        style,
      ]}
    >
      <View style={[styles.content, isBusy && styles.hidden]}>
        {Icon && hasRoomForIcon && <Icon color={colors[foreground]} size={iconSizes[size]} />}
        <AppText
          variant={textVariant}
          color={foreground}
          align="center"
          maxFontSizeMultiplier={MAX_LABEL_FONT_SIZE / typography[textVariant].fontSize}
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
      {isBusy && <ActivityIndicator color={colors[foreground]} style={StyleSheet.absoluteFill} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { ...corners.full, justifyContent: 'center', paddingVertical: spacing.sm },
  regular: { minHeight: 54, paddingHorizontal: spacing.lg },
  small: { minHeight: MIN_TOUCH_TARGET, minWidth: 68, paddingHorizontal: 14 },
  unfilled: { paddingHorizontal: spacing.xs },
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  label: { flexShrink: 1 },
  hidden: { opacity: 0 },
});
