import { useTranslation } from 'react-i18next';

import { useShowSnackbar } from '@/components/snackbar/snackbarContext';
import type { SpellingSuggestion } from '@/domain/label/labelAnalysis';
import { acceptSuggestion } from '@/domain/result/acceptSuggestion';
import { getScanText, type Scan } from '@/domain/scan/scan';
import { useStores } from '@/stores/storesContext';

export function useAcceptSuggestion(scan: Scan): (suggestion: SpellingSuggestion) => void {
  const { t } = useTranslation();
  const { scans } = useStores();
  const showSnackbar = useShowSnackbar();

  return (suggestion) => {
    const { findScan, updateScan } = scans.getState();
    const editedText = acceptSuggestion(getScanText(scan), suggestion);

    // The snackbar stays over Review, where the text can be edited again.
    function undoUnlessEdited(): void {
      if (findScan(scan.id)?.editedText === editedText) {
        void updateScan(scan.id, { editedText: scan.editedText });
      }
    }

    void updateScan(scan.id, { editedText });
    showSnackbar({
      message: t('result.unmatched.fixed', { replacement: suggestion.replacement }),
      action: { label: t('common.undo'), onPress: undoUnlessEdited },
    });
  };
}
