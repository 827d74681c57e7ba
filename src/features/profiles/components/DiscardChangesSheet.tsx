import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '@/components/sheet/ConfirmationSheet';

interface DiscardChangesSheetProps {
  isOpen: boolean;
  onClose: () => void;
  onConfirm: () => void;
}

export function DiscardChangesSheet(sheetProps: DiscardChangesSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmationSheet
      {...sheetProps}
      title={t('profiles.discard.title')}
      message={t('profiles.discard.message')}
      confirmLabel={t('profiles.discard.confirm')}
      cancelLabel={t('profiles.discard.cancel')}
      isDestructive
    />
  );
}
