import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type AccessibilityProps,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';

import type { ColorPair } from '@/theme/colors';
import { useTheme } from '@/theme/theme';
import { corners, iconSizes, MIN_TOUCH_TARGET, spacing } from '@/theme/tokens';

import { AppText } from '../AppText';
import { Touchable } from '../buttons/Touchable';
import { AvoidFlag } from '../icons/AvoidFlag';
import type { IconComponent } from '../icons/iconComponent';

const SIZES = {
  regular: { minHeight: 36, paddingHorizontal: spacing.md, iconSize: 15, textVariant: 'bodyBold' },
  small: {
    minHeight: 28,
    paddingHorizontal: 10,
    iconSize: iconSizes.tiny,
    textVariant: 'labelBold',
  },
} as const;

interface ChipProps extends Pick<AccessibilityProps, 'role' | 'aria-checked' | 'aria-label'> {
  label: string;
  /** A second line below the label. */
  detail?: string;
  size?: keyof typeof SIZES;
  colorPair?: ColorPair;
  icon?: IconComponent;
  /** Replaces `colorPair` and `icon` with the highlight and the flag. */
  isAvoided?: boolean;
  trailing?: ReactNode;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function Chip({
  label,
  detail,
  size = 'regular',
  colorPair,
  icon,
  isAvoided = false,
  trailing,
  onPress,
  style,
  ...accessibilityProps
}: ChipProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { minHeight, paddingHorizontal, iconSize, textVariant } = SIZES[size];
  const { foreground, container } = isAvoided
    ? { foreground: colors.onHighlight, container: colors.highlight }
    : (colorPair ?? { foreground: colors.textPrimary, container: colors.surfaceSecondary });
  const Icon = isAvoided ? AvoidFlag : icon;

  const containerProps = {
    'aria-label': isAvoided ? t('common.avoidedItem', { name: label }) : undefined,
    ...accessibilityProps,
    style: [styles.chip, { minHeight, paddingHorizontal, backgroundColor: container }, style],
  };
  const content = (
    <>
      {Icon && <Icon color={foreground} size={iconSize} />}
      <View style={styles.texts}>
        <AppText variant={textVariant} style={{ color: foreground }}>
          {label}
        </AppText>
        {detail !== undefined && (
          <AppText variant="footnote" style={{ color: foreground }}>
            {detail}
          </AppText>
        )}
      </View>
      {trailing}
    </>
  );

  return onPress ? (
    <Touchable {...containerProps} hitSlop={(MIN_TOUCH_TARGET - minHeight) / 2} onPress={onPress}>
      {content}
    </Touchable>
  ) : (
    <View {...containerProps} accessible>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    ...corners.chip,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingVertical: spacing.xs,
  },
  texts: { flexShrink: 1 },
});
