import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { type StyleProp, TextInput, type TextInputProps, View, type ViewStyle } from 'react-native';

import { createUseStyles } from '@/theme/createUseStyles';
import { getEmphasizedOutline, getFieldSurface } from '@/theme/surfaces';
import { useTheme } from '@/theme/theme';
import { MAX_FONT_SCALE, spacing } from '@/theme/tokens';
import { fontFamilies, typography } from '@/theme/typography';

export interface InputBoxProps extends TextInputProps {
  ref?: Ref<TextInput>;
  isInvalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  boxStyle?: StyleProp<ViewStyle>;
}

/** The outlined input of `TextField` and `SearchField`. */
export function InputBox({
  isInvalid = false,
  leading,
  trailing,
  boxStyle,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: InputBoxProps): ReactElement {
  const { colors, colorScheme } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={[styles.box, isFocused && styles.focused, isInvalid && styles.invalid, boxStyle]}>
      {leading}
      <TextInput
        keyboardAppearance={colorScheme}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.primary}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, inputProps.multiline && styles.multiline, style]}
      />
      {trailing}
    </View>
  );
}

const useStyles = createUseStyles(({ colors }) => ({
  box: {
    ...getFieldSurface(colors),
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  focused: getEmphasizedOutline(colors.primary),
  invalid: getEmphasizedOutline(colors.error),
  input: {
    flex: 1,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: spacing.sm,
    color: colors.textPrimary,
    // No line height: iOS draws the text of a single-line input off center with one.
    fontFamily: fontFamilies.regular,
    fontSize: typography.body.fontSize,
  },
  multiline: {
    lineHeight: typography.body.lineHeight,
    paddingVertical: spacing.md,
    textAlignVertical: 'top',
  },
}));
