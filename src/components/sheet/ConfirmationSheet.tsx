import type { ReactElement } from 'react';

import { AppText } from '../AppText';
import { BottomSheet, type BottomSheetProps } from './BottomSheet';
import { CancelButton } from './CancelButton';
import { useActionAfterClose } from './useActionAfterClose';
import { Button } from '../buttons/Button';
import type { IconComponent } from '../icons/iconComponent';

interface ConfirmationSheetProps extends Pick<
  BottomSheetProps,
  'isOpen' | 'onClose' | 'title' | 'leading'
> {
  message: string;
  confirmLabel: string;
  confirmIcon?: IconComponent;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Called after the sheet has closed, so it may navigate or unmount the sheet. */
  onConfirm: () => void;
}

export function ConfirmationSheet({
  message,
  confirmLabel,
  confirmIcon,
  cancelLabel,
  isDestructive = false,
  onConfirm,
  ...sheetProps
}: ConfirmationSheetProps): ReactElement {
  const { requestAction, onClosed } = useActionAfterClose(onConfirm, sheetProps.onClose);
  return (
    <BottomSheet
      {...sheetProps}
      onClosed={onClosed}
      actions={
        <>
          <Button
            label={confirmLabel}
            icon={confirmIcon}
            variant={isDestructive ? 'destructive' : 'primary'}
            onPress={requestAction}
          />
          <CancelButton label={cancelLabel} onPress={sheetProps.onClose} />
        </>
      }
    >
      <AppText color="textSecondary">{message}</AppText>
    </BottomSheet>
  );
}
