import type { Profile } from '@/domain/profile/profile';

import type { TestServices } from './createTestServices';
import { renderApp } from './renderApp';
import { readStoredProfiles } from './storedState';
import { openTab, pressButton } from './userActions';

/** Renders the app with one child, はると, and opens that profile's editor. */
export async function renderProfileEditor(fields: Partial<Profile> = {}): Promise<TestServices> {
  const services = await renderApp({ profiles: [{ ...fields, name: 'はると' }] });
  await openTab('家族');
  await pressButton(/はると/);
  return services;
}

/** Presses Save and returns the oldest stored profile. */
export async function saveProfile(services: TestServices): Promise<Profile | undefined> {
  await pressButton('保存');
  const [profile] = await readStoredProfiles(services);
  return profile;
}
