import { addMonths } from 'date-fns/addMonths';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { PurchaseOutcome } from '@/domain/billing/billingOutcome';
import { type Entitlement, FREE_ENTITLEMENT, type PlanId } from '@/domain/billing/entitlement';
import type { Plan } from '@/domain/billing/plan';
import { getFirstBillingDate, type TrialPeriod } from '@/domain/billing/trial';
import { type Billing, StoreUnavailableError } from '@/services/billing/billing';

const PRODUCTS = {
  yearly: { displayPrice: '¥3,800', priceAmount: 3800, monthCount: 12 },
  monthly: { displayPrice: '¥480', priceAmount: 480, monthCount: 1 },
};

const TRIAL_PERIODS = {
  week: { unit: 'day', count: 7 },
  month: { unit: 'month', count: 1 },
  none: null,
} satisfies Record<string, TrialPeriod | null>;

export interface FakeBillingState {
  /** While `paused`, requests wait until another mode is set. */
  mode: 'working' | 'paused' | 'failing' | 'unavailable';
  /** A purchase sets it to `none`, since a store grants one trial per account. */
  trial: keyof typeof TRIAL_PERIODS;
  purchaseOutcome: PurchaseOutcome;
  pendingPlanId: PlanId | null;
  /** What the store reports on this device. */
  entitlement: Entitlement;
  /** A purchase that this device sees only after `restore`. */
  otherDeviceEntitlement: Entitlement | null;
}

export interface FakeBilling extends Billing {
  state: StoreApi<FakeBillingState>;
  approvePendingPurchase: () => void;
  purchaseOnAnotherDevice: (planId: PlanId) => void;
  endTrial: () => void;
  expireSubscription: () => void;
}

function buildSubscription(planId: PlanId, trialPeriod: TrialPeriod | null): Entitlement {
  const now = new Date();
  const trialEndsAt = trialPeriod && getFirstBillingDate(now, trialPeriod).toISOString();
  const expiresAt = trialEndsAt ?? addMonths(now, PRODUCTS[planId].monthCount).toISOString();
  return { isPremium: true, plan: planId, trialEndsAt, expiresAt };
}

export function createFakeBilling(): FakeBilling {
  const state = createStore<FakeBillingState>(() => ({
    mode: 'working',
    trial: 'week',
    purchaseOutcome: 'purchased',
    pendingPlanId: null,
    entitlement: FREE_ENTITLEMENT,
    otherDeviceEntitlement: null,
  }));
  const { getState, setState } = state;

  function waitForStateChange(): Promise<void> {
    return new Promise((resolve) => {
      const unsubscribe = state.subscribe(() => {
        unsubscribe();
        resolve();
      });
    });
  }

  async function connectToStore(): Promise<void> {
    while (getState().mode === 'paused') {
      await waitForStateChange();
    }
    if (getState().mode === 'unavailable') {
      throw new StoreUnavailableError('Injected failure for mode=unavailable');
    }
    if (getState().mode === 'failing') {
      throw new Error('Injected failure for mode=failing');
    }
  }

  function buildPlan(id: PlanId): Plan {
    const { displayPrice, priceAmount } = PRODUCTS[id];
    const trialPeriod = TRIAL_PERIODS[getState().trial];
    return { id, displayPrice, priceAmount, currencyCode: 'JPY', trialPeriod };
  }

  function startSubscription(planId: PlanId): Entitlement {
    const entitlement = buildSubscription(planId, TRIAL_PERIODS[getState().trial]);
    setState({ entitlement, trial: 'none', pendingPlanId: null });
    return entitlement;
  }

  return {
    state,

    async getPlans() {
      await connectToStore();
      return { yearly: buildPlan('yearly'), monthly: buildPlan('monthly') };
    },

    async purchase(planId) {
      await connectToStore();
      switch (getState().purchaseOutcome) {
        case 'purchased':
          return { status: 'purchased', entitlement: startSubscription(planId) };
        case 'pending':
          setState({ pendingPlanId: planId });
          return { status: 'pending' };
        case 'canceled':
          return { status: 'canceled' };
        case 'failed':
          throw new Error('Injected failure for purchaseOutcome=failed');
      }
    },

    async restore() {
      await connectToStore();
      const entitlement = getState().otherDeviceEntitlement ?? getState().entitlement;
      setState({ entitlement, otherDeviceEntitlement: null });
      return entitlement;
    },

    async getEntitlement() {
      await connectToStore();
      return getState().entitlement;
    },

    approvePendingPurchase() {
      const { pendingPlanId } = getState();
      if (pendingPlanId !== null) {
        startSubscription(pendingPlanId);
      }
    },

    purchaseOnAnotherDevice(planId) {
      setState({ otherDeviceEntitlement: buildSubscription(planId, null) });
    },

    endTrial() {
      const { plan } = getState().entitlement;
      if (plan !== null) {
        setState({ entitlement: buildSubscription(plan, null) });
      }
    },

    expireSubscription() {
      setState({ entitlement: FREE_ENTITLEMENT, otherDeviceEntitlement: null });
    },
  };
}
