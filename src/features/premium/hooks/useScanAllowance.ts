import { useStore } from 'zustand';

import { getRemainingScanCount } from '@/domain/quota/quota';
import { useLocalDate } from '@/hooks/useClock';
import { useStores } from '@/stores/storesContext';

interface ScanAllowance {
  /** The scans possible today, or null with Premium. */
  remainingScanCount: number | null;
  canScan: boolean;
}

export function useScanAllowance(): ScanAllowance {
  const stores = useStores();
  const quota = useStore(stores.quota, (state) => state.quota);
  const isPremium = useStore(stores.entitlement, (state) => state.entitlement.isPremium);
  const localDate = useLocalDate();

  const remainingScanCount = isPremium ? null : getRemainingScanCount(quota, localDate);
  return { remainingScanCount, canScan: remainingScanCount !== 0 };
}
