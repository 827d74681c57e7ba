import type { ReactElement } from 'react';

import { useIsLargeText } from '@/hooks/useIsLargeText';

import { Button, type ButtonProps } from './Button';
import { IconButton } from './IconButton';
import type { IconComponent } from '../icons/iconComponent';

interface HeaderButtonProps extends Omit<ButtonProps, 'size' | 'style'> {
  icon: IconComponent;
}

/** A header's action. Only the secondary variant shows its icon, until large text leaves room for nothing else. */
export function HeaderButton({
  icon,
  variant = 'secondary',
  ...buttonProps
}: HeaderButtonProps): ReactElement {
  const { label, onPress, isDisabled, isBusy } = buttonProps;
  return useIsLargeText() ? (
    <IconButton icon={icon} label={label} onPress={onPress} isDisabled={isDisabled || isBusy} />
  ) : (
    <Button
      {...buttonProps}
      size="small"
      variant={variant}
      icon={variant === 'secondary' ? icon : undefined}
    />
  );
}
