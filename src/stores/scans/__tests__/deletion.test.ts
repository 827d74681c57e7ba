import type { TestServices } from '@dev/testing/createTestServices';
import { readStoredScans } from '@dev/testing/storedState';

import type { ScansState } from '../scansState';
import {
  buildScanInput,
  createSeededServices,
  createTemporaryPhoto,
  launchStore,
} from './scansStoreSetup';

const ALL_FILE_NAMES = ['front.jpg', 'back.jpg', 'other.jpg'];

let services: TestServices;
let getState: () => ScansState;

beforeEach(async () => {
  services = await createSeededServices([
    {
      rawText: '小麦粉',
      createdAt: '2027-01-02T00:00:00.000Z',
      imageFileNames: ['front.jpg', 'back.jpg'],
    },
    { rawText: '全粉乳', createdAt: '2027-01-01T00:00:00.000Z', imageFileNames: ['other.jpg'] },
  ]);
  getState = await launchStore(services);
});

function listFileNames() {
  return [...services.imageStore.fileNames];
}

async function listStoredIds() {
  return (await readStoredScans(services)).map(({ id }) => id).sort();
}

describe('after deleteScan', () => {
  beforeEach(() => getState().deleteScan('scan-1'));

  it('no longer stores the record', async () => {
    expect(await listStoredIds()).toEqual(['scan-2']);
  });

  it('deletes all of its images when the undo ends', async () => {
    await getState().finishDeletion('scan-1');

    expect(listFileNames()).toEqual(['other.jpg']);
  });

  it('leaves no key of the scan when the undo ends', async () => {
    await getState().finishDeletion('scan-1');

    expect([...services.keyValueStorage.entries.keys()]).toEqual([
      'scan:2027-01-01T00:00:00.000Z:scan-2',
    ]);
  });

  it('deletes its images at the next launch when the app closes during the undo', async () => {
    await launchStore(services);

    expect(listFileNames()).toEqual(['other.jpg']);
  });

  it('deletes at the next launch an image that could not be deleted', async () => {
    jest.spyOn(services.imageStore, 'deleteImage').mockRejectedValueOnce(new Error('Busy'));
    await getState().finishDeletion('scan-1');

    await launchStore(services);

    expect(listFileNames()).toEqual(['other.jpg']);
  });

  it('restores the record and keeps the images after an undo', async () => {
    await getState().undoDeletion('scan-1');

    await launchStore(services);

    expect(await listStoredIds()).toEqual(['scan-1', 'scan-2']);
    expect(listFileNames()).toEqual(ALL_FILE_NAMES);
  });

  it('marks the scan when its undo cannot be stored', async () => {
    services.keyValueStorage.shouldFailWrite = () => true;

    await getState().undoDeletion('scan-1');

    expect(getState().failedScanIds).toEqual(['scan-1']);
  });

  it('ignores an update of the scan', async () => {
    await getState().updateScan('scan-1', { productName: 'パン' });

    expect(await listStoredIds()).toEqual(['scan-2']);
  });

  it('keeps listed images whose record exists but is unreadable', async () => {
    services.keyValueStorage.entries.set('scan:2027-01-02T00:00:00.000Z:scan-1', '{');

    await launchStore(services);

    expect(listFileNames()).toEqual(ALL_FILE_NAMES);
  });

  it.each([0, 1, 2])(
    'deletes no image when reads fail after the first %i',
    async (successCount) => {
      let readCount = 0;
      services.keyValueStorage.shouldFailRead = () => ++readCount > successCount;

      await launchStore(services);

      expect(listFileNames()).toEqual(ALL_FILE_NAMES);
    },
  );
});

it('puts the scan back and rejects when its record cannot be deleted', async () => {
  services.keyValueStorage.shouldFailWrite = (key) => key.startsWith('scan:');

  await expect(getState().deleteScan('scan-1')).rejects.toThrow('Injected write failure');

  expect(getState().scans.map(({ id }) => id)).toEqual(['scan-1', 'scan-2']);
});

it('deletes a scan and its images on a full disk', async () => {
  jest.spyOn(services.keyValueStorage, 'multiSet').mockRejectedValue(new Error('No space left'));

  await getState().deleteScan('scan-1');
  await getState().finishDeletion('scan-1');

  expect(await listStoredIds()).toEqual(['scan-2']);
  expect(listFileNames()).toEqual(['other.jpg']);
});

it('leaves nothing of a scan that is deleted while it is being saved', async () => {
  void getState().createScan(buildScanInput({ photos: [await createTemporaryPhoto(services)] }));
  void getState().deleteScan('new-scan');
  await getState().finishDeletion('new-scan');

  expect(await listStoredIds()).toEqual(['scan-1', 'scan-2']);
  expect(listFileNames()).toEqual(ALL_FILE_NAMES);
});

it('deletes the temporary photo of a scan that was never stored', async () => {
  jest.spyOn(services.keyValueStorage, 'multiSet').mockRejectedValue(new Error('No space left'));
  await getState().createScan(buildScanInput({ photos: [await createTemporaryPhoto(services)] }));

  await getState().deleteScan('new-scan');
  await getState().finishDeletion('new-scan');

  expect([...services.imageStore.temporaryUris]).toEqual([]);
});

describe('cleanUpAfterLaunch', () => {
  it('deletes the temporary images of the previous process', async () => {
    await createTemporaryPhoto(services);

    await launchStore(services);

    expect([...services.imageStore.temporaryUris]).toEqual([]);
  });

  it('keeps the temporary images of this process at a second call', async () => {
    await createTemporaryPhoto(services);

    await getState().cleanUpAfterLaunch();

    expect([...services.imageStore.temporaryUris]).toEqual(['file:///cache/image-1.jpg']);
  });
});
