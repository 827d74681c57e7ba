import type { TestServices } from '@dev/testing/createTestServices';
import { readStoredScans } from '@dev/testing/storedState';

import type { ScansState } from '../scansState';
import {
  buildScanInput,
  createSeededServices,
  createTemporaryPhoto,
  launchStore,
} from './scansStoreSetup';

let services: TestServices;
let getState: () => ScansState;

beforeEach(async () => {
  services = await createSeededServices([{ rawText: '全粉乳', imageFileNames: ['old.jpg'] }]);
  services.generateId = () => 'new';
  getState = await launchStore(services);
});

async function createScanWithPhoto() {
  const photo = await createTemporaryPhoto(services);
  await getState().createScan(buildScanInput({ photos: [photo] }));
  return photo;
}

describe('createScan', () => {
  it('puts the scan first in memory before it is stored', () => {
    void getState().createScan(buildScanInput());

    expect(getState().scans.map(({ id }) => id)).toEqual(['new-scan', 'scan-1']);
  });

  it('stores the scan with its summary and image file name', async () => {
    await createScanWithPhoto();

    expect((await readStoredScans(services))[1]).toMatchObject({
      id: 'new-scan',
      imageFileNames: ['new.jpg'],
      matchedAdditiveIds: ['emulsifier'],
      additivePurposes: ['emulsifier'],
      allergenIds: ['wheat'],
      unmatchedTokens: ['砂糖'],
    });
  });

  it('moves the photo into permanent storage', async () => {
    await createScanWithPhoto();

    expect([...services.imageStore.fileNames]).toEqual(['old.jpg', 'new.jpg']);
    expect([...services.imageStore.temporaryUris]).toEqual([]);
  });

  it('resolves the photo to its temporary file until it is stored', async () => {
    const saving = getState().createScan(
      buildScanInput({ photos: [await createTemporaryPhoto(services)] }),
    );

    expect(getState().getImageUri('new.jpg')).toBe('file:///cache/image-1.jpg');
    await saving;
    expect(getState().getImageUri('new.jpg')).toBe('file:///documents/new.jpg');
  });

  it('ignores a second call with the same id', async () => {
    await Promise.all([
      getState().createScan(buildScanInput()),
      getState().createScan(buildScanInput()),
    ]);

    expect(await readStoredScans(services)).toHaveLength(2);
  });
});

describe('updateScan', () => {
  it('replaces the stored scan and its summary', async () => {
    await getState().updateScan('scan-1', { editedText: '鶏卵' });

    expect(await readStoredScans(services)).toMatchObject([
      {
        id: 'scan-1',
        rawText: '全粉乳',
        editedText: '鶏卵',
        allergenIds: ['egg'],
        imageFileNames: ['old.jpg'],
      },
    ]);
  });

  it('stores both of two concurrent changes', async () => {
    void getState().updateScan('scan-1', { editedText: '鶏卵' });
    await getState().updateScan('scan-1', { productName: 'プリン' });

    expect(await readStoredScans(services)).toMatchObject([
      { editedText: '鶏卵', productName: 'プリン' },
    ]);
  });

  it('deletes the image of a replaced photo', async () => {
    await getState().updateScan('scan-1', { photos: [await createTemporaryPhoto(services)] });

    expect([...services.imageStore.fileNames]).toEqual(['new.jpg']);
  });

  it('keeps a photo that is passed again by its deleted temporary URI', async () => {
    const photo = await createScanWithPhoto();

    await getState().updateScan('new-scan', { photos: [photo] });

    expect(getState().failedScanIds).toEqual([]);
    expect([...services.imageStore.fileNames]).toEqual(['old.jpg', 'new.jpg']);
  });

  it('does not overwrite a record that has become unreadable', async () => {
    const { entries } = services.keyValueStorage;
    entries.forEach((_, key) => entries.set(key, '{'));

    await getState().updateScan('scan-1', { productName: 'プリン' });

    expect([...entries.values()]).toEqual(['{']);
  });
});

describe('when the storage is full', () => {
  beforeEach(async () => {
    services.keyValueStorage.shouldFailWrite = () => true;
    await createScanWithPhoto();
    services.keyValueStorage.shouldFailWrite = () => false;
  });

  it('keeps the scan in memory and marks it', () => {
    expect(getState().findScan('new-scan')?.rawText).toBe('砂糖、小麦粉/乳化剤');
    expect(getState().failedScanIds).toEqual(['new-scan']);
  });

  it('stores the scan and its photo at a retry', async () => {
    await getState().retrySave('new-scan');

    expect((await readStoredScans(services))[1].imageFileNames).toEqual(['new.jpg']);
    expect([...services.imageStore.fileNames]).toEqual(['old.jpg', 'new.jpg']);
  });

  it('clears the mark at a successful retry', async () => {
    await getState().retrySave('new-scan');

    expect(getState().failedScanIds).toEqual([]);
  });
});

describe('when a photo cannot be copied', () => {
  beforeEach(() => {
    jest.spyOn(services.imageStore, 'saveImage').mockRejectedValue(new Error('No space left'));
  });

  it('marks the scan', async () => {
    await createScanWithPhoto();

    expect(getState().failedScanIds).toEqual(['new-scan']);
  });

  it('still stores the text', async () => {
    await createScanWithPhoto();

    expect((await readStoredScans(services))[1]).toMatchObject({
      id: 'new-scan',
      imageFileNames: [],
    });
  });

  it('keeps the photo that it was to replace', async () => {
    await getState().updateScan('scan-1', { photos: [await createTemporaryPhoto(services)] });

    const getRelaunchedState = await launchStore(services);

    expect(getRelaunchedState().scans[0].imageFileNames).toEqual(['old.jpg']);
    expect([...services.imageStore.fileNames]).toEqual(['old.jpg']);
  });
});
