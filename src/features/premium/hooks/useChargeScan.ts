import { getLocalDate } from '@/domain/quota/quota';
import { useStores } from '@/stores/storesContext';

/** Counts a new scan against the free tier, once per `scanId`. The result is its `countedAsQuota`. */
export function useChargeScan(): (scanId: string) => boolean {
  const stores = useStores();
  return (scanId) => {
    const { isPremium } = stores.entitlement.getState().entitlement;
    return !isPremium && stores.quota.getState().chargeScan(scanId, getLocalDate(new Date()));
  };
}
