export const PLAN_IDS = ['yearly', 'monthly'] as const;

export type PlanId = (typeof PLAN_IDS)[number];

/** Dates are ISO 8601 in UTC. */
export interface Entitlement {
  isPremium: boolean;
  plan: PlanId | null;
  trialEndsAt: string | null;
  expiresAt: string | null;
}
