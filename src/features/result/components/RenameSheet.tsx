import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { Button } from '@/components/buttons/Button';
import { TextField } from '@/components/fields/TextField';
import { BottomSheet } from '@/components/sheet/BottomSheet';
import { CancelButton } from '@/components/sheet/CancelButton';
import { MAX_PRODUCT_NAME_LENGTH } from '@/domain/scan/productNameLimit';
import type { Scan } from '@/domain/scan/scan';
import { useTimeout } from '@/hooks/useTimeout';
import { useStores } from '@/stores/storesContext';
import { durationsMs } from '@/theme/tokens';

interface RenameSheetProps {
  scan: Scan;
  isOpen: boolean;
  onClose: () => void;
}

/** A tap on the scrim keeps the typed name for the next opening; only Cancel discards it. */
export function RenameSheet({ scan, isOpen, onClose }: RenameSheetProps): ReactElement {
  const { t } = useTranslation();
  const stores = useStores();
  const [draftName, setDraftName] = useState<string | null>(null);
  const inputRef = useRef<TextInput>(null);

  // `autoFocus` runs before Android focuses the sheet's window, and then opens no keyboard.
  useTimeout(() => inputRef.current?.focus(), isOpen ? durationsMs.sheetIn : null);

  function closeWithoutDraft(): void {
    setDraftName(null);
    onClose();
  }

  function saveName(): void {
    if (draftName !== null) {
      void stores.scans.getState().updateScan(scan.id, { productName: draftName });
    }
    closeWithoutDraft();
  }

  return (
    <BottomSheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('result.rename')}
      actions={
        <>
          <Button label={t('common.save')} onPress={saveName} />
          <CancelButton onPress={closeWithoutDraft} />
        </>
      }
    >
      <TextField
        ref={inputRef}
        label={t('result.productName')}
        value={draftName ?? scan.productName ?? ''}
        placeholder={t('common.unnamedLabel')}
        maxLength={MAX_PRODUCT_NAME_LENGTH}
        enterKeyHint="done"
        onChangeText={setDraftName}
        onSubmitEditing={saveName}
      />
    </BottomSheet>
  );
}
