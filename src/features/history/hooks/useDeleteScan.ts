import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useShowSnackbar } from '@/components/snackbar/snackbarContext';
import { playHaptic } from '@/device/haptics';
import { useStores } from '@/stores/storesContext';

/** Deletes a scan and offers an undo for as long as the snackbar shows. */
export function useDeleteScan(): (scanId: string) => void {
  const { t } = useTranslation();
  const { scans } = useStores();
  const showSnackbar = useShowSnackbar();

  return useCallback(
    (scanId) => {
      const { findScan, deleteScan, undoDeletion, finishDeletion } = scans.getState();
      // The second press of a double tap would replace the snackbar, which ends the undo.
      if (findScan(scanId) === undefined) {
        return;
      }
      deleteScan(scanId).catch(() => {
        playHaptic('error');
        showSnackbar({ message: t('common.deleteFailed') });
      });
      showSnackbar({
        message: t('history.deletion.deleted'),
        action: { label: t('common.undo'), onPress: () => void undoDeletion(scanId) },
        onExpire: () => void finishDeletion(scanId),
      });
    },
    [scans, showSnackbar, t],
  );
}
