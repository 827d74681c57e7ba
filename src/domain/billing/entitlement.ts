export const PLAN_IDS = ['yearly', 'monthly'] as const;

export type PlanId = (typeof PLAN_IDS)[number];

/** Dates are ISO 8601 in UTC. */
export interface Entitlement {
  isPremium: boolean;
  plan: PlanId | null;
  trialEndsAt: string | null;
  expiresAt: string | null;
}

export interface CachedEntitlement extends Entitlement {
  /** Null until the store has answered once. */
  checkedAt: string | null;
}

export const FREE_ENTITLEMENT: Entitlement = {
  isPremium: false,
  plan: null,
  trialEndsAt: null,
  expiresAt: null,
};

/**
 * Google Play reports no dates, so the `trialEndsAt` that was estimated at purchase is kept for as
 * long as the same plan stays active.
 */
export function mergeEntitlement(cached: Entitlement, reported: Entitlement): Entitlement {
  const isSamePlanWithoutDates =
    reported.isPremium &&
    reported.plan === cached.plan &&
    reported.trialEndsAt === null &&
    reported.expiresAt === null;
  return isSamePlanWithoutDates ? { ...reported, trialEndsAt: cached.trialEndsAt } : reported;
}
