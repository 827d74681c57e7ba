import * as z from 'zod/mini';

import { DAILY_FREE_SCANS, LIFETIME_FREE_SCANS, type Quota } from '@/domain/quota/quota';

import type { KeyValueStorage } from './keyValueStorage';
import { createRecordRepository, type RecordRepository } from './recordRepository';

const quotaSchema = z.object({
  lifetimeFreeUsed: z.int().check(z.gte(0), z.lte(LIFETIME_FREE_SCANS)),
  lastDailyDate: z.nullable(z.iso.date()),
  dailyUsed: z.int().check(z.gte(0), z.lte(DAILY_FREE_SCANS)),
});

export function createQuotaRepository(storage: KeyValueStorage): RecordRepository<Quota> {
  return createRecordRepository(storage, 'quota', quotaSchema);
}
