import type { Profile } from '@/domain/profile/profile';
import type { Scan } from '@/domain/scan/scan';
import type { Settings } from '@/domain/settings/settings';
import type { Services } from '@/services/services';
import { createProfileRepository } from '@/storage/profileRepository';
import { createScanRepository } from '@/storage/scanRepository';
import { createSettingsRepository } from '@/storage/settingsRepository';

/** Oldest first. The self profile is absent until its first edit. */
export async function readStoredProfiles({ keyValueStorage }: Services): Promise<Profile[]> {
  return (await createProfileRepository(keyValueStorage).readAllRecords()).records;
}

export function readStoredSettings({ keyValueStorage }: Services): Promise<Settings | null> {
  return createSettingsRepository(keyValueStorage).readRecord();
}

/** Oldest first. */
export async function readStoredScans({ keyValueStorage }: Services): Promise<Scan[]> {
  return (await createScanRepository(keyValueStorage).readAllRecords()).records;
}
