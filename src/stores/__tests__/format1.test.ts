import { createTestServices, type TestServices } from '@dev/testing/createTestServices';

import type { Stores } from '../createStores';
// Records as installed apps store them. When a test here fails, change the code, never the fixture.
import storedRecords from './fixtures/format1.json';
import { launchStores } from './launchStores';

let services: TestServices;
let stores: Stores;

beforeAll(async () => {
  services = createTestServices();
  for (const [key, record] of Object.entries(storedRecords)) {
    services.keyValueStorage.entries.set(key, JSON.stringify(record));
  }
  ['front.jpg', 'back.jpg', 'deleted.jpg'].forEach((name) =>
    services.imageStore.fileNames.add(name),
  );

  stores = await launchStores(services);
});

function listStoredData(keyPrefix: string) {
  return Object.entries(storedRecords)
    .filter(([key]) => key.startsWith(keyPrefix))
    .map(([, record]) => record.data);
}

it('opens the settings', () => {
  expect(stores.settings.getState().settings).toMatchObject(storedRecords.settings.data);
});

it('opens the quota', () => {
  expect(stores.quota.getState().quota).toMatchObject(storedRecords.quota.data);
});

it('opens the entitlement', () => {
  expect(stores.entitlement.getState().entitlement).toMatchObject(storedRecords.entitlement.data);
});

it('opens every field of every profile', () => {
  expect(stores.profiles.getState().profiles).toMatchObject(listStoredData('profile:'));
});

it('gives defaults to a profile without birthMonth, avoidPurposes and avoidWords', () => {
  expect(stores.profiles.getState().profiles[1]).toMatchObject({
    name: 'はると',
    birthMonth: null,
    avoidPurposes: [],
    avoidWords: [],
  });
});

it('opens every field of every scan', () => {
  const expectedScans = listStoredData('scan:').map((scan) => ({
    ...scan,
    analysisVersion: expect.any(String),
  }));

  expect(stores.scans.getState().scans).toMatchObject(expectedScans.reverse());
});

it('finishes the pending image deletion', () => {
  expect([...services.imageStore.fileNames]).toEqual(['front.jpg', 'back.jpg']);
});
