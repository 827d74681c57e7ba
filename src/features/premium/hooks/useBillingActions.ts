import { useState } from 'react';
import { useStore } from 'zustand';

import { checkIsOffline } from '@/device/connectivity';
import { playHaptic } from '@/device/haptics';
import type { PlanId } from '@/domain/billing/entitlement';
import type { EntitlementState } from '@/stores/entitlementStore';
import { useStores } from '@/stores/storesContext';

export type BillingNoticeType =
  'offline' | 'pending' | 'purchaseFailed' | 'restored' | 'nothingToRestore' | 'restoreFailed';

export interface BillingActions extends Pick<EntitlementState, 'activeOperation'> {
  noticeType: BillingNoticeType | null;
  purchasePlan: (planId: PlanId) => Promise<void>;
  restorePurchases: () => Promise<void>;
}

export function useBillingActions(): BillingActions {
  const { entitlement: store, trackEvent } = useStores();
  const activeOperation = useStore(store, (state) => state.activeOperation);
  const hasPendingPurchase = useStore(store, (state) => state.hasPendingPurchase);
  const [noticeType, setNoticeType] = useState<BillingNoticeType | null>(null);

  /** Skips `operation` offline, and on the second press of a double tap. */
  async function runOperation(operation: () => Promise<void>): Promise<void> {
    setNoticeType(null);
    if (await checkIsOffline()) {
      setNoticeType('offline');
    } else if (store.getState().activeOperation === null) {
      await operation();
    }
  }

  async function purchasePlan(planId: PlanId): Promise<void> {
    const outcome = await store.getState().purchasePlan(planId);
    trackEvent({ name: 'purchaseFinished', plan: planId, outcome });
    if (outcome === 'purchased') {
      playHaptic('success');
    } else if (outcome === 'failed') {
      playHaptic('error');
      setNoticeType('purchaseFailed');
    }
  }

  async function restorePurchases(): Promise<void> {
    const outcome = await store.getState().restorePurchases();
    trackEvent({ name: 'restoreFinished', outcome });
    playHaptic(outcome === 'restored' ? 'success' : 'error');
    setNoticeType(outcome === 'failed' ? 'restoreFailed' : outcome);
  }

  return {
    activeOperation,
    noticeType: noticeType ?? (hasPendingPurchase ? 'pending' : null),
    purchasePlan: (planId) => runOperation(() => purchasePlan(planId)),
    restorePurchases: () => runOperation(restorePurchases),
  };
}
