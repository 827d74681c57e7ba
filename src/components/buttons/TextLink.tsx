import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { MIN_TOUCH_TARGET } from '@/theme/tokens';

import { AppText, type AppTextProps } from '../AppText';
import { Touchable } from './Touchable';

interface TextLinkProps extends Pick<AppTextProps, 'variant' | 'color'> {
  label: string;
  onPress: () => void;
  role?: 'button' | 'link';
  style?: StyleProp<ViewStyle>;
  labelStyle?: AppTextProps['style'];
}

/** Underlined text with a full-size touch target. */
export function TextLink({
  label,
  onPress,
  role = 'button',
  style,
  labelStyle,
  ...textProps
}: TextLinkProps): ReactElement {
  return (
    <Touchable role={role} onPress={onPress} style={[styles.target, style]}>
      <AppText {...textProps} style={[styles.label, labelStyle]}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_TARGET, minWidth: MIN_TOUCH_TARGET, justifyContent: 'center' },
  label: { textDecorationLine: 'underline' },
});
