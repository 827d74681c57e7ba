import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { ScanDraft } from '@/domain/scanDraft/scanDraft';
import type { ScanDraftState } from '@/stores/scanDraft/scanDraftState';
import { useStores } from '@/stores/storesContext';

/** Re-renders only when the selection, compared shallowly, changes. */
export function useScanDraft<Selection>(select: (draft: ScanDraft) => Selection): Selection {
  return useStore(
    useStores().scanDraft,
    useShallow(({ draft }) => {
      if (draft === null) {
        throw new Error('useScanDraft requires a draft');
      }
      return select(draft);
    }),
  );
}

export function useScanDraftActions(): Omit<ScanDraftState, 'draft'> {
  return useStores().scanDraft.getState();
}
