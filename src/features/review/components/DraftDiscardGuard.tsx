import type { ReactElement } from 'react';

import { DiscardGuard } from '@/components/DiscardGuard';
import { hasUnsavedChanges } from '@/domain/scanDraft/scanDraft';
import { useScanDraft } from '@/hooks/useScanDraft';
import { useStores } from '@/stores/storesContext';

export function DraftDiscardGuard(): ReactElement {
  const { scanDraft } = useStores();
  const hasChanges = useScanDraft(hasUnsavedChanges);

  return (
    <DiscardGuard
      hasChanges={hasChanges}
      // Read from the store, because Analyse navigates before this component can re-render.
      decideRemoval={() => (scanDraft.getState().draft?.isSubmitted ? 'allow' : 'ask')}
    />
  );
}
