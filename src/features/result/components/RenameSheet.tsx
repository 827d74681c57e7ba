import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { BottomSheet } from '@/components/sheet/BottomSheet';
import { TextField } from '@/components/TextField';
import { MAX_PRODUCT_NAME_LENGTH } from '@/domain/scan/productNameLimit';
import type { Scan } from '@/domain/scan/scan';
import { useStores } from '@/stores/storesContext';

interface RenameSheetProps {
  scan: Scan;
  isOpen: boolean;
  onClose: () => void;
}

/** A stray tap on the scrim keeps the typed name for the next opening; only Cancel discards it. */
export function RenameSheet({ scan, isOpen, onClose }: RenameSheetProps): ReactElement {
  const { t } = useTranslation();
  const stores = useStores();
  const [draftName, setDraftName] = useState<string | null>(null);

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
          <Button
            size="small"
            variant="text"
            label={t('common.cancel')}
            onPress={closeWithoutDraft}
          />
        </>
      }
    >
      <TextField
        autoFocus
        label={t('result.productName')}
        value={draftName ?? scan.productName ?? ''}
        placeholder={t('common.unnamedLabel')}
        maxLength={MAX_PRODUCT_NAME_LENGTH}
        returnKeyType="done"
        onChangeText={setDraftName}
        onSubmitEditing={saveName}
      />
    </BottomSheet>
  );
}
