import { createStore, type StoreApi } from 'zustand/vanilla';

import { consumeFreeScan, INITIAL_QUOTA, type Quota } from '@/domain/quota/quota';
import type { Services } from '@/services/services';
import { createQuotaRepository } from '@/storage/quotaRepository';

import { createTaskQueue } from './taskQueue';

export interface QuotaState {
  quota: Quota;
  loadQuota: () => Promise<void>;
  /** Uses one free scan, at most once for a `scanId`. Returns false when none remains. */
  chargeScan: (scanId: string, localDate: string) => boolean;
}

export function createQuotaStore({
  keyValueStorage,
}: Pick<Services, 'keyValueStorage'>): StoreApi<QuotaState> {
  const repository = createQuotaRepository(keyValueStorage);
  const enqueueWrite = createTaskQueue();
  const chargedScanIds = new Set<string>();

  return createStore<QuotaState>((set, get) => ({
    quota: INITIAL_QUOTA,

    async loadQuota() {
      set({ quota: (await repository.readRecord()) ?? INITIAL_QUOTA });
    },

    chargeScan(scanId, localDate) {
      if (chargedScanIds.has(scanId)) {
        return true;
      }
      const quota = consumeFreeScan(get().quota, localDate);
      if (quota === null) {
        return false;
      }
      chargedScanIds.add(scanId);
      set({ quota });
      // A failed write must not block the result. The count holds in memory until the next write.
      enqueueWrite(() => repository.writeRecord(quota)).catch(() => undefined);
      return true;
    },
  }));
}
