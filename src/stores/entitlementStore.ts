import { millisecondsInDay } from 'date-fns/constants';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { PurchaseOutcome, RestoreOutcome } from '@/domain/billing/billingOutcome';
import {
  type CachedEntitlement,
  type Entitlement,
  FREE_ENTITLEMENT,
  mergeEntitlement,
  type PlanId,
} from '@/domain/billing/entitlement';
import type { Services } from '@/services/services';
import { createEntitlementRepository } from '@/storage/entitlementRepository';

import { createTaskQueue } from './taskQueue';

const UNCHECKED_ENTITLEMENT: CachedEntitlement = { ...FREE_ENTITLEMENT, checkedAt: null };

/** `Billing` does not report a declined purchase. Any refresh still finds one approved after this. */
const PENDING_PURCHASE_TIMEOUT_MS = millisecondsInDay;

export interface EntitlementState {
  entitlement: CachedEntitlement;
  /** True when the latest refresh failed or was skipped offline. */
  isStale: boolean;
  hasPendingPurchase: boolean;
  /** Held here, not in a screen, because it continues after the user leaves that screen. */
  activeOperation: 'purchase' | 'restore' | null;
  loadEntitlement: () => Promise<void>;
  /** Never rejects: after a failure the cached entitlement stands. */
  refreshEntitlement: () => Promise<void>;
  markEntitlementStale: () => void;
  purchasePlan: (planId: PlanId) => Promise<PurchaseOutcome>;
  restorePurchases: () => Promise<RestoreOutcome>;
}

export function createEntitlementStore({
  keyValueStorage,
  billing,
}: Pick<Services, 'keyValueStorage' | 'billing'>): StoreApi<EntitlementState> {
  const repository = createEntitlementRepository(keyValueStorage);
  const enqueueWrite = createTaskQueue();
  let pendingDeadlineMs = 0;
  let startedRefreshCount = 0;
  /** The refreshes numbered up to this one started before the cached answer, so theirs is ignored. */
  let supersededRefreshCount = 0;

  return createStore<EntitlementState>((set, get) => {
    function cacheEntitlement(reported: Entitlement, refreshNumber = startedRefreshCount): void {
      supersededRefreshCount = refreshNumber;
      const entitlement = {
        ...mergeEntitlement(get().entitlement, reported),
        checkedAt: new Date().toISOString(),
      };
      const hasPendingPurchase =
        get().hasPendingPurchase && !entitlement.isPremium && Date.now() < pendingDeadlineMs;
      set({ entitlement, hasPendingPurchase, isStale: false });
      // A failed write loses nothing: the app store reports the entitlement again at the next launch.
      enqueueWrite(() => repository.writeRecord(entitlement)).catch(() => undefined);
    }

    return {
      entitlement: UNCHECKED_ENTITLEMENT,
      isStale: false,
      hasPendingPurchase: false,
      activeOperation: null,

      async loadEntitlement() {
        set({ entitlement: (await repository.readRecord()) ?? UNCHECKED_ENTITLEMENT });
      },

      async refreshEntitlement() {
        startedRefreshCount += 1;
        const refreshNumber = startedRefreshCount;
        const reported = await billing.getEntitlement().catch(() => null);
        if (refreshNumber <= supersededRefreshCount) {
          return;
        }
        if (reported === null) {
          get().markEntitlementStale();
        } else {
          cacheEntitlement(reported, refreshNumber);
        }
      },

      markEntitlementStale() {
        set({ isStale: true });
      },

      async purchasePlan(planId) {
        set({ activeOperation: 'purchase' });
        try {
          const result = await billing.purchase(planId);
          if (result.status === 'purchased') {
            cacheEntitlement(result.entitlement);
          } else if (result.status === 'pending') {
            pendingDeadlineMs = Date.now() + PENDING_PURCHASE_TIMEOUT_MS;
            set({ hasPendingPurchase: true });
          }
          return result.status;
        } catch {
          return 'failed';
        } finally {
          set({ activeOperation: null });
        }
      },

      async restorePurchases() {
        set({ activeOperation: 'restore' });
        try {
          const reported = await billing.restore();
          cacheEntitlement(reported);
          return reported.isPremium ? 'restored' : 'nothingToRestore';
        } catch {
          return 'failed';
        } finally {
          set({ activeOperation: null });
        }
      },
    };
  });
}
