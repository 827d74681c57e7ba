import { seedStorage } from '@dev/seed/seedStorage';
import { createTestServices, type TestServices } from '@dev/testing/createTestServices';

import type { Stores } from '../createStores';
import { launchStores } from './launchStores';
import { buildScanInput, createTemporaryPhoto } from '../scans/__tests__/scansStoreSetup';

/** Writes of keys and of image files, deletions included, that `runOperations` makes. */
const WRITE_COUNT = 17;
const WRITE_NUMBERS = Array.from({ length: WRITE_COUNT }, (_, index) => index + 1);

async function runOperations(services: TestServices, stores: Stores) {
  const scans = stores.scans.getState();
  const profiles = stores.profiles.getState();
  const newPhoto = await createTemporaryPhoto(services);
  const replacementPhoto = await createTemporaryPhoto(services);
  const operations = [
    () => scans.createScan(buildScanInput({ photos: [newPhoto] })),
    () => scans.updateScan('edited', { editedText: '鶏卵', photos: [replacementPhoto] }),
    () => scans.deleteScan('deleted'),
    () => scans.finishDeletion('deleted'),
    () => profiles.addProfile({ ...profiles.profiles[1], name: 'そら' }),
    () => profiles.updateProfile('profile-1', () => ({ weightKg: 15 })),
    () => profiles.deleteProfile('profile-2'),
    () => stores.settings.getState().updateSettings({ language: 'en' }),
  ];
  for (const runOperation of operations) {
    await runOperation().catch(() => undefined);
  }
}

/** Runs the operations with the given writes failing, then starts the app again on what is left. */
async function relaunchAfterFailures(shouldFail: (writeNumber: number) => boolean) {
  const services = createTestServices();
  const { keyValueStorage, imageStore } = services;
  await seedStorage(keyValueStorage, {
    settings: { theme: 'dark' },
    profiles: [{ name: 'はると', avoidAllergenIds: ['milk'] }, { name: 'ゆい' }],
    scans: ['kept', 'edited', 'deleted'].map((id) => {
      imageStore.fileNames.add(`${id}.jpg`);
      return { id, rawText: '全粉乳', imageFileNames: [`${id}.jpg`] };
    }),
  });

  let writeCount = 0;
  keyValueStorage.shouldFailWrite = () => shouldFail(++writeCount);
  function injectFailure(write: (...names: string[]) => Promise<void>) {
    return (...names: string[]) =>
      shouldFail(++writeCount)
        ? Promise.reject(new Error('Injected file failure'))
        : write(...names);
  }
  const failingServices = {
    ...services,
    imageStore: {
      ...imageStore,
      saveImage: injectFailure(imageStore.saveImage),
      deleteImage: injectFailure(imageStore.deleteImage),
    },
  };
  await runOperations(failingServices, await launchStores(failingServices));

  keyValueStorage.shouldFailWrite = () => false;
  return { stores: await launchStores(services), fileNames: [...imageStore.fileNames], writeCount };
}

it('covers every write', async () => {
  expect((await relaunchAfterFailures(() => false)).writeCount).toBe(WRITE_COUNT);
});

describe.each([
  [
    'one write fails',
    (failingNumber: number) => (writeNumber: number) => writeNumber === failingNumber,
  ],
  [
    'the app is killed before a write',
    (firstNumber: number) => (writeNumber: number) => writeNumber >= firstNumber,
  ],
])('when %s', (_, createFailureRule) => {
  it.each(WRITE_NUMBERS)('loses nothing that was saved earlier (write %i)', async (writeNumber) => {
    const { stores } = await relaunchAfterFailures(createFailureRule(writeNumber));

    const { findScan } = stores.scans.getState();
    expect(findScan('kept')).toMatchObject({ rawText: '全粉乳', imageFileNames: ['kept.jpg'] });
    expect(findScan('edited')).toMatchObject({
      rawText: '全粉乳',
      imageFileNames: [expect.any(String)],
    });
    expect(stores.profiles.getState().profiles[1]).toMatchObject({
      name: 'はると',
      avoidAllergenIds: ['milk'],
    });
    expect(stores.settings.getState().settings).toMatchObject({
      theme: 'dark',
      selectedProfileId: 'profile-1',
    });
  });

  it.each(WRITE_NUMBERS)(
    "keeps exactly the stored scans' images (write %i)",
    async (writeNumber) => {
      const { stores, fileNames } = await relaunchAfterFailures(createFailureRule(writeNumber));

      const referencedFileNames = stores.scans
        .getState()
        .scans.flatMap((scan) => scan.imageFileNames);
      expect(fileNames.sort()).toEqual(referencedFileNames.sort());
    },
  );
});
