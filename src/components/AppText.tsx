import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import type { ColorToken } from '@/theme/colors';
import { useTheme } from '@/theme/theme';
import { LARGE_FONT_SCALE, MAX_FONT_SCALE } from '@/theme/tokens';
import { type TextVariant, typography } from '@/theme/typography';

const TITLE_VARIANTS: TextVariant[] = ['metric', 'display', 'title', 'titleSmall'];

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorToken;
  align?: 'center';
}

export function AppText({
  variant = 'body',
  color = 'textPrimary',
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={TITLE_VARIANTS.includes(variant) ? LARGE_FONT_SCALE : MAX_FONT_SCALE}
      // Both keep a lone character off the last line.
      lineBreakStrategyIOS="push-out"
      textBreakStrategy={align === 'center' ? 'balanced' : 'highQuality'}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
