import type { Profile } from '@/domain/profile/profile';
import type { StorageSeed } from '@dev/seed/seedStorage';

import type { TestServices } from './createTestServices';
import { renderApp } from './renderApp';
import { readStoredProfiles } from './storedState';
import { openTab, pressButton } from './userActions';

export async function renderProfiles(seed: StorageSeed = {}): Promise<TestServices> {
  const services = await renderApp(seed);
  await openTab('家族');
  return services;
}

/** Renders the app with one child, はると, and opens that profile's editor. */
export async function renderProfileEditor(fields: Partial<Profile> = {}): Promise<TestServices> {
  const services = await renderProfiles({ profiles: [{ ...fields, name: 'はると' }] });
  await pressButton(/はると/);
  return services;
}

/** Presses Save and returns the oldest stored profile. */
export async function saveProfile(services: TestServices): Promise<Profile | undefined> {
  await pressButton('保存');
  const [profile] = await readStoredProfiles(services);
  return profile;
}
