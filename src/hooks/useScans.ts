import { useEffect } from 'react';
import { useStore } from 'zustand';

import type { Scan } from '@/domain/scan/scan';
import { useStores } from '@/stores/storesContext';

export interface ScanHistory {
  status: 'loading' | 'loaded' | 'failed';
  /** Newest first. It grows while `status` is `loading`, and can be partial when that is `failed`. */
  scans: Scan[];
  retryLoad: () => void;
}

/** Loads the history when first used. */
export function useScans(): ScanHistory {
  const store = useStores().scans;
  const scans = useStore(store, (state) => state.scans);
  const loadStatus = useStore(store, (state) => state.loadStatus);
  const loadScans = useStore(store, (state) => state.loadScans);

  useEffect(() => {
    void loadScans();
  }, [loadScans]);

  return {
    status: loadStatus === 'idle' ? 'loading' : loadStatus,
    scans,
    retryLoad: () => void loadScans(),
  };
}
