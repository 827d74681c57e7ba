import { setImmediate as flushPromises } from 'node:timers/promises';

import { getDraftText } from '@/domain/scanDraft/scanDraft';
import { buildScan } from '@dev/seed/seedScans';
import { createDeferred } from '@dev/testing/deferred';
import { createFakeImageServices } from '@dev/testing/fakeImageServices';
import { createFakeTextRecognizer, toRecognizedLines } from '@dev/testing/fakeTextRecognizer';

import { getScanContent } from '../getScanContent';
import { createScanDraftStore } from '../scanDraftStore';

const CROP = { x: 100, y: 200, width: 900, height: 600 };
const MILK_TEXT = '原材料名 小麦粉、砂糖、全粉乳、食塩／香料';
const WHEAT_TEXT = '原材料名 小麦粉、砂糖、食塩／香料';

let services;
let store;

beforeEach(() => {
  let idCount = 0;
  services = {
    ...createFakeImageServices(),
    textRecognizer: createFakeTextRecognizer(),
    generateId: () => `id-${++idCount}`,
  };
  store = createScanDraftStore(services, () => undefined);
});

const getDraft = () => store.getState().draft;
const getPart = (index = 0) => getDraft().parts[index];

async function createPhoto() {
  return { image: await services.imageEditor.transformImage('capture', {}), crop: CROP };
}

async function startDraft(text: string) {
  services.textRecognizer.text = text;
  store.getState().startDraft('camera', await createPhoto());
  await flushPromises();
}

async function startDraftFromScan(seed) {
  await store.getState().startDraftFromScan(buildScan(seed), services.imageStore.getImageUri);
}

function rereadPart(text: string, partIndex = 0) {
  services.textRecognizer.text = text;
  return store.getState().readPart(getPart(partIndex).id);
}

describe('a late recognition result', () => {
  it.each([
    ['a newer read', () => rereadPart(WHEAT_TEXT)],
    ['an edit', () => store.getState().editText(getPart().id, WHEAT_TEXT)],
    ['an AI read', () => store.getState().applyAiText(getPart().id, WHEAT_TEXT)],
    ['the next draft', () => startDraft(WHEAT_TEXT)],
  ])('does not overwrite %s', async (_change, applyChange) => {
    const slowRead = createDeferred();
    jest.spyOn(services.textRecognizer, 'recognizeText').mockReturnValueOnce(slowRead.promise);
    await startDraft('');
    await applyChange();

    slowRead.resolve(toRecognizedLines(MILK_TEXT));
    await flushPromises();

    expect(getDraftText(getDraft())).toBe(WHEAT_TEXT);
  });
});

describe('replaced text', () => {
  it('is not kept when the new text has all of its allergens', async () => {
    await startDraft(WHEAT_TEXT);

    await rereadPart(MILK_TEXT);

    expect(getPart().earlierText).toBeNull();
  });

  it('is kept through a second read that also lacks its allergen', async () => {
    await startDraft(MILK_TEXT);

    await rereadPart(WHEAT_TEXT);
    await rereadPart(WHEAT_TEXT);

    expect(getPart().earlierText.text).toBe(MILK_TEXT);
  });
});

it('turns the photo twice for two quick rotations', async () => {
  await startDraft(MILK_TEXT);
  const { rotatePhoto } = store.getState();

  await Promise.all([rotatePhoto(getPart().id), rotatePhoto(getPart().id)]);

  expect(getPart().photo.crop).toEqual({ x: 2000, y: 3200, width: 900, height: 600 });
});

describe('temporary images', () => {
  it('are all deleted with an abandoned draft', async () => {
    await startDraft(MILK_TEXT);
    await store.getState().rotatePhoto(getPart().id);
    store.getState().addPhoto(await createPhoto());

    store.getState().discardDraft();
    await flushPromises();

    expect([...services.imageStore.temporaryUris]).toEqual([]);
  });

  it('are deleted when the draft is abandoned during a rotation', async () => {
    await startDraft(MILK_TEXT);
    const rotation = createDeferred();
    const { image } = await createPhoto();
    jest.spyOn(services.imageEditor, 'transformImage').mockReturnValueOnce(rotation.promise);
    void store.getState().rotatePhoto(getPart().id);
    await flushPromises();

    store.getState().discardDraft();
    rotation.resolve(image);
    await flushPromises();

    expect([...services.imageStore.temporaryUris]).toEqual([]);
  });

  it('are deleted when a saved scan is abandoned while it loads', async () => {
    services.imageStore.fileNames.add('a.jpg');
    const load = startDraftFromScan({ rawText: MILK_TEXT, imageFileNames: ['a.jpg'] });

    store.getState().discardDraft();
    await load;

    expect([...services.imageStore.temporaryUris]).toEqual([]);
  });

  it('are left to the save once the draft is submitted', async () => {
    await startDraft(MILK_TEXT);

    store.getState().submitDraft();
    store.getState().discardDraft();

    expect([...services.imageStore.temporaryUris]).toEqual(['file:///cache/image-1.jpg']);
  });
});

describe('a draft of a saved scan', () => {
  beforeEach(() => {
    services.imageStore.fileNames.add('a.jpg');
  });

  it('keeps the typed text when its added photo is read again', async () => {
    await startDraftFromScan({
      source: 'manual',
      rawText: '卵、\n\n香料',
      imageFileNames: ['a.jpg'],
    });

    await rereadPart(WHEAT_TEXT, 1);

    expect(getDraftText(getDraft())).toBe(`卵、\n\n${WHEAT_TEXT}`);
  });

  it('keeps the file name and crop of an image that cannot be opened', async () => {
    await startDraftFromScan({
      rawText: MILK_TEXT,
      imageFileNames: ['missing.jpg'],
      imageCrops: [CROP],
    });

    expect(getScanContent(getDraft())).toMatchObject({
      photos: [{ fileName: 'missing.jpg' }],
      imageCrops: [CROP],
    });
  });

  it('saves a rotated photo as a new image', async () => {
    await startDraftFromScan({ rawText: MILK_TEXT, imageFileNames: ['a.jpg'] });

    await store.getState().rotatePhoto(getPart().id);

    expect(getScanContent(getDraft()).photos).toEqual([
      { temporaryUri: 'file:///cache/image-2.jpg' },
    ]);
  });

  it('saves a correction beside the raw text', async () => {
    await startDraftFromScan({ rawText: '小表粉' });

    store.getState().editText(getPart().id, '小麦粉');

    expect(getScanContent(getDraft())).toMatchObject({ rawText: '小表粉', editedText: '小麦粉' });
  });
});
