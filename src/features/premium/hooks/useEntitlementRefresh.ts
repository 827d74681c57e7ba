import { useEffect } from 'react';
import { type StoreApi, useStore } from 'zustand';

import { checkIsOffline } from '@/device/connectivity';
import { useIsAppActive } from '@/hooks/useIsAppActive';
import type { EntitlementState } from '@/stores/entitlementStore';
import { useStores } from '@/stores/storesContext';

const PENDING_PURCHASE_POLL_INTERVAL_MS = 5000;

/** Offline, an app store answers from its own cache, which can lack a renewal, so it is not asked. */
async function refreshWhenOnline(store: StoreApi<EntitlementState>): Promise<void> {
  if (await checkIsOffline()) {
    store.getState().markEntitlementStale();
  } else {
    await store.getState().refreshEntitlement();
  }
}

/** Refreshes at launch, on each return to the foreground, and repeatedly while a purchase is pending. */
export function useEntitlementRefresh(): void {
  const store = useStores().entitlement;
  const isAppActive = useIsAppActive();
  const hasPendingPurchase = useStore(store, (state) => state.hasPendingPurchase);

  useEffect(() => {
    if (isAppActive) {
      void refreshWhenOnline(store);
    }
  }, [store, isAppActive]);

  useEffect(() => {
    if (!isAppActive || !hasPendingPurchase) {
      return undefined;
    }
    const timer = setInterval(() => refreshWhenOnline(store), PENDING_PURCHASE_POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [store, isAppActive, hasPendingPurchase]);
}

/** For a screen that displays the subscription. */
export function useEntitlementRefreshOnMount(): void {
  const store = useStores().entitlement;
  useEffect(() => {
    void refreshWhenOnline(store);
  }, [store]);
}
