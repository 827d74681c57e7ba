import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import type { LabelAnalysis } from '@/domain/label/labelAnalysis';
import type { Scan } from '@/domain/scan/scan';
import { getScanAnalysis } from '@/domain/scan/scanAnalysis';
import { useStores } from '@/stores/storesContext';

export interface LoadedScan {
  status: 'loaded';
  scan: Scan;
  analysis: LabelAnalysis;
  hasSaveFailed: boolean;
}

type ScanLookup = LoadedScan | { status: 'loading' | 'missing' | 'failed' };

const ABSENT_SCAN_STATUSES = {
  idle: 'loading',
  reading: 'loading',
  reanalyzing: 'missing',
  loaded: 'missing',
  failed: 'failed',
} as const;

/** Reads the history only when the scan is not in memory. The store's `loadScans` retries a failure. */
export function useScan(scanId: string): ScanLookup {
  const store = useStores().scans;
  const scan = useStore(store, (state) => state.findScan(scanId));
  const hasSaveFailed = useStore(store, (state) => state.failedScanIds.includes(scanId));
  const loadStatus = useStore(store, (state) => state.loadStatus);
  const analysis = useMemo(() => scan && getScanAnalysis(scan), [scan]);
  const isAbsent = scan === undefined;

  useEffect(() => {
    if (isAbsent) {
      void store.getState().loadScans();
    }
  }, [isAbsent, store]);

  return scan && analysis
    ? { status: 'loaded', scan, analysis, hasSaveFailed }
    : { status: ABSENT_SCAN_STATUSES[loadStatus] };
}
