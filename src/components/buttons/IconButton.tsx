import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorPair } from '@/theme/colors';
import { getOutlinedSurface } from '@/theme/surfaces';
import { useTheme } from '@/theme/theme';
import { corners, iconSizes, MIN_TOUCH_TARGET } from '@/theme/tokens';

import { Touchable } from './Touchable';
import type { IconComponent } from '../icons/iconComponent';

interface IconButtonProps {
  icon: IconComponent;
  /** For screen readers. */
  label: string;
  onPress: () => void;
  /** Replaces the outlined surface. */
  colorPair?: ColorPair;
  isDisabled?: boolean;
  isRepeatable?: boolean;
}

export function IconButton({
  icon: Icon,
  label,
  onPress,
  colorPair,
  isDisabled = false,
  isRepeatable,
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const surfaceStyle = colorPair
    ? { backgroundColor: colorPair.container }
    : getOutlinedSurface(colors);
  const iconColor = isDisabled
    ? colors.borderControl
    : (colorPair?.foreground ?? colors.textPrimary);

  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      isRepeatable={isRepeatable}
      onPress={onPress}
      style={[styles.button, surfaceStyle]}
    >
      <Icon color={iconColor} size={iconSizes.bar} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    ...corners.full,
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
