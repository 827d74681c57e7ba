import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '@/components/sheet/ConfirmationSheet';
import { useShowSnackbar } from '@/components/snackbar/snackbarContext';
import { useStores } from '@/stores/storesContext';

import { UnreadableProfilesNotice } from './UnreadableProfilesNotice';

export function DismissibleUnreadableNotice(): ReactElement {
  const { t } = useTranslation();
  const stores = useStores();
  const showSnackbar = useShowSnackbar();
  const [isConfirming, setIsConfirming] = useState(false);

  function dismissNotice(): void {
    stores.profiles
      .getState()
      .archiveUnreadableProfiles()
      .catch(() => showSnackbar({ message: t('profiles.editor.saveFailed') }));
  }

  return (
    <>
      <UnreadableProfilesNotice onDismiss={() => setIsConfirming(true)} />
      <ConfirmationSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('profiles.unreadable.dismissTitle')}
        message={t('profiles.unreadable.dismissMessage')}
        confirmLabel={t('profiles.unreadable.dismissConfirm')}
        onConfirm={dismissNotice}
      />
    </>
  );
}
