import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useShowSnackbar } from '@/components/snackbar/snackbarContext';
import type { SpellingSuggestion } from '@/domain/label/labelAnalysis';
import { acceptSuggestion } from '@/domain/result/acceptSuggestion';
import { getScanText, type Scan } from '@/domain/scan/scan';
import { useStores } from '@/stores/storesContext';

/** After a fix the next suggestion moves under the finger, where a double tap would accept it. */
const DOUBLE_TAP_INTERVAL_MS = 400;

export function useAcceptSuggestion(scan: Scan): (suggestion: SpellingSuggestion) => void {
  const { t } = useTranslation();
  const stores = useStores();
  const showSnackbar = useShowSnackbar();
  const lastAcceptedAtRef = useRef(-Infinity);

  function setEditedText(editedText: string | null): void {
    void stores.scans.getState().updateScan(scan.id, { editedText });
  }

  return (suggestion) => {
    if (performance.now() - lastAcceptedAtRef.current < DOUBLE_TAP_INTERVAL_MS) {
      return;
    }
    lastAcceptedAtRef.current = performance.now();
    setEditedText(acceptSuggestion(getScanText(scan), suggestion));
    showSnackbar({
      message: t('result.unmatched.fixed', { replacement: suggestion.replacement }),
      action: { label: t('common.undo'), onPress: () => setEditedText(scan.editedText) },
    });
  };
}
