import type { PlanId } from './entitlement';
import type { TrialPeriod } from './trial';

export interface Plan {
  id: PlanId;
  /** The recurring price as the store formats it. */
  displayPrice: string;
  /** The recurring price in the main unit of `currencyCode`. */
  priceAmount: number;
  /** ISO 4217. */
  currencyCode: string;
  /** Null when the plan has no free trial or this user is not eligible for it. */
  trialPeriod: TrialPeriod | null;
}

export type Plans = Record<PlanId, Plan>;
