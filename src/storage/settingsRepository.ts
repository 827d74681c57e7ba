import * as z from 'zod/mini';

import {
  LANGUAGE_PREFERENCES,
  type Settings,
  THEME_PREFERENCES,
  TRACKING_STATUSES,
} from '@/domain/settings/settings';

import type { KeyValueStorage } from './keyValueStorage';
import { createRecordRepository, type RecordRepository } from './recordRepository';

const settingsSchema = z.object({
  hasCompletedOnboarding: z.boolean(),
  analyticsEnabled: z.boolean(),
  trackingStatus: z.enum(TRACKING_STATUSES),
  theme: z.enum(THEME_PREFERENCES),
  language: z.enum(LANGUAGE_PREFERENCES),
  selectedProfileId: z.nullable(z.string()),
});

export function createSettingsRepository(storage: KeyValueStorage): RecordRepository<Settings> {
  return createRecordRepository(storage, 'settings', settingsSchema);
}
