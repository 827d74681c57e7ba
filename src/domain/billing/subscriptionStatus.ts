import { isAfter } from 'date-fns/isAfter';

import type { Entitlement } from './entitlement';

export interface SubscriptionStatus {
  phase: 'free' | 'trial' | 'paid';
  /** Null when the store reports no date, or when it has passed, as in a billing grace period. */
  periodEndsAt: string | null;
}

/** Only `isPremium` decides access. The dates decide what is displayed. */
export function getSubscriptionStatus(entitlement: Entitlement, now: Date): SubscriptionStatus {
  const { isPremium, trialEndsAt, expiresAt } = entitlement;
  if (!isPremium) {
    return { phase: 'free', periodEndsAt: null };
  }
  if (trialEndsAt !== null && isAfter(trialEndsAt, now)) {
    return { phase: 'trial', periodEndsAt: trialEndsAt };
  }
  const hasFutureExpiry = expiresAt !== null && isAfter(expiresAt, now);
  return { phase: 'paid', periodEndsAt: hasFutureExpiry ? expiresAt : null };
}
