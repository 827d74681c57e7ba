import type { Entitlement, PlanId } from '@/domain/billing/entitlement';
import type { Plans } from '@/domain/billing/plan';

export type PurchaseResult =
  | { status: 'purchased'; entitlement: Entitlement }
  /** Awaits a guardian's approval or a payment. `getEntitlement` reports it once it completes. */
  | { status: 'pending' }
  | { status: 'canceled' };

/** The app store's subscriptions. Every method rejects when the store fails to answer. */
export interface Billing {
  getPlans: () => Promise<Plans>;
  purchase: (planId: PlanId) => Promise<PurchaseResult>;
  /** May ask the user to sign in, so it is called only on a tap. */
  restore: () => Promise<Entitlement>;
  getEntitlement: () => Promise<Entitlement>;
}

/** This device cannot make purchases: its store is absent, or purchases are restricted. */
export class StoreUnavailableError extends Error {
  override name = 'StoreUnavailableError';
}
