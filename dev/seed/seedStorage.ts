import { EMPTY_PROFILE_DETAILS, type Profile } from '@/domain/profile/profile';
import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings/settings';
import type { KeyValueStorage } from '@/storage/keyValueStorage';
import { createProfileRepository } from '@/storage/profileRepository';
import { createSettingsRepository } from '@/storage/settingsRepository';

import { type BillingSeed, seedBilling } from './seedBilling';
import { type ScanSeed, seedScans } from './seedScans';

/** The stored state that a test starts from. Onboarding is complete unless `settings` says otherwise. */
export interface StorageSeed extends BillingSeed {
  settings?: Partial<Settings>;
  /** The ids default to `profile-1`, `profile-2` and so on. The first profile is selected. */
  profiles?: Partial<Profile>[];
  scans?: ScanSeed[];
}

export function buildProfile(fields: Partial<Profile> = {}, index = 0): Profile {
  return {
    ...EMPTY_PROFILE_DETAILS,
    id: `profile-${index + 1}`,
    // In the past, so that a profile which the test adds sorts after the seeded ones.
    createdAt: new Date(Date.UTC(2020, 0, 1, 0, index)).toISOString(),
    isSelf: false,
    ...fields,
  };
}

export async function seedStorage(storage: KeyValueStorage, seed: StorageSeed): Promise<void> {
  const profiles = (seed.profiles ?? []).map(buildProfile);
  await createProfileRepository(storage).writeRecords(profiles);
  await createSettingsRepository(storage).writeRecord({
    ...DEFAULT_SETTINGS,
    hasCompletedOnboarding: true,
    selectedProfileId: profiles[0]?.id ?? null,
    ...seed.settings,
  });
  await seedScans(storage, seed.scans ?? []);
  await seedBilling(storage, seed);
}
