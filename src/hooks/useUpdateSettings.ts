import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useShowSnackbar } from '@/components/snackbar/snackbarContext';
import type { Settings } from '@/domain/settings/settings';
import { useStores } from '@/stores/storesContext';

/** Applies a change of settings at once, and tells the user when it cannot be stored. */
export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const { t } = useTranslation();
  const { settings } = useStores();
  const showSnackbar = useShowSnackbar();

  return useCallback(
    (changes) => {
      settings
        .getState()
        .updateSettings(changes)
        .catch(() => showSnackbar({ message: t('common.settingsNotSaved') }));
    },
    [settings, showSnackbar, t],
  );
}
