import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from './ConfirmationSheet';

interface DiscardChangesSheetProps {
  isOpen: boolean;
  onClose: () => void;
  onConfirm: () => void;
}

export function DiscardChangesSheet(props: DiscardChangesSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmationSheet
      {...props}
      isDestructive
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
    />
  );
}
