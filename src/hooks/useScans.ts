import { useEffect } from 'react';
import { useStore } from 'zustand';

import type { Scan } from '@/domain/scan/scan';
import { useStores } from '@/stores/storesContext';

export interface ScanHistory {
  /** `loading` includes the re-analysis after an update, which can change a search's results. */
  status: 'loading' | 'loaded' | 'failed';
  /** True for the first part of `loading`, in which `scans` still grows. */
  isReading: boolean;
  /** Newest first. It can be partial when `status` is `failed`. */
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
    status: loadStatus === 'loaded' || loadStatus === 'failed' ? loadStatus : 'loading',
    isReading: loadStatus === 'idle' || loadStatus === 'reading',
    scans,
    retryLoad: () => void loadScans(),
  };
}
