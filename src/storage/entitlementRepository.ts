import * as z from 'zod/mini';

import { type CachedEntitlement, PLAN_IDS } from '@/domain/billing/entitlement';

import type { KeyValueStorage } from './keyValueStorage';
import { createRecordRepository, type RecordRepository } from './recordRepository';

const entitlementSchema = z.object({
  isPremium: z.boolean(),
  plan: z.nullable(z.enum(PLAN_IDS)),
  trialEndsAt: z.nullable(z.iso.datetime()),
  expiresAt: z.nullable(z.iso.datetime()),
  checkedAt: z.nullable(z.iso.datetime()),
});

export function createEntitlementRepository(
  storage: KeyValueStorage,
): RecordRepository<CachedEntitlement> {
  return createRecordRepository(storage, 'entitlement', entitlementSchema);
}
