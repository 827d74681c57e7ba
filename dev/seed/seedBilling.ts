import { type CachedEntitlement, FREE_ENTITLEMENT } from '@/domain/billing/entitlement';
import {
  DAILY_FREE_SCANS,
  getLocalDate,
  INITIAL_QUOTA,
  LIFETIME_FREE_SCANS,
  type Quota,
} from '@/domain/quota/quota';
import { createEntitlementRepository } from '@/storage/entitlementRepository';
import type { KeyValueStorage } from '@/storage/keyValueStorage';
import { createQuotaRepository } from '@/storage/quotaRepository';

export interface BillingSeed {
  /** `lastDailyDate` defaults to today. */
  quota?: Partial<Quota>;
  entitlement?: Partial<CachedEntitlement>;
}

export const EXHAUSTED_QUOTA: Partial<Quota> = {
  lifetimeFreeUsed: LIFETIME_FREE_SCANS,
  dailyUsed: DAILY_FREE_SCANS,
};

export const PREMIUM_ENTITLEMENT: Partial<CachedEntitlement> = { isPremium: true, plan: 'yearly' };

export async function seedBilling(storage: KeyValueStorage, seed: BillingSeed): Promise<void> {
  const now = new Date();
  if (seed.quota) {
    await createQuotaRepository(storage).writeRecord({
      ...INITIAL_QUOTA,
      lastDailyDate: getLocalDate(now),
      ...seed.quota,
    });
  }
  if (seed.entitlement) {
    await createEntitlementRepository(storage).writeRecord({
      ...FREE_ENTITLEMENT,
      checkedAt: now.toISOString(),
      ...seed.entitlement,
    });
  }
}
