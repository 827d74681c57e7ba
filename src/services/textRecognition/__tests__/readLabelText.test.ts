import { createFakeImageServices } from '@dev/testing/fakeImageServices';
import { toRecognizedLines } from '@dev/testing/fakeTextRecognizer';

import { readLabelText } from '../readLabelText';

const IMAGE = { uri: 'file:///cache/crop.jpg', width: 800, height: 600 };
const LABEL_TEXT = '原材料名 小麦粉、砂糖、食塩／乳化剤、香料';

/** `results` maps a rotation in degrees to the text that is read at it, or to an error. */
function createServices(results) {
  const { imageEditor, imageStore } = createFakeImageServices();
  const rotationsByUri = new Map([[IMAGE.uri, 0]]);
  const transformImage = jest.fn(async (uri, transform) => {
    const image = await imageEditor.transformImage(uri, transform);
    rotationsByUri.set(image.uri, transform.rotationDegrees);
    return image;
  });
  async function recognizeText(uri) {
    const result = results[rotationsByUri.get(uri)] ?? '';
    if (result instanceof Error) {
      throw result;
    }
    return toRecognizedLines(result);
  }
  return { imageStore, imageEditor: { transformImage }, textRecognizer: { recognizeText } };
}

const readText = (results) => readLabelText(createServices(results), IMAGE);

it('does not rotate an image that reads as a label', async () => {
  const services = createServices({ 0: LABEL_TEXT });
  await readLabelText(services, IMAGE);
  expect(services.imageEditor.transformImage).not.toHaveBeenCalled();
});

it.each([90, 180, 270])('reads a label that is upright after %d degrees', async (degrees) => {
  expect(await readText({ 0: 'ぷさ 潟ふ喪', [degrees]: LABEL_TEXT })).toBe(LABEL_TEXT);
});

it('stops at the first rotation that reads as a label', async () => {
  const services = createServices({ 90: LABEL_TEXT });
  await readLabelText(services, IMAGE);
  expect(services.imageEditor.transformImage).toHaveBeenCalledTimes(1);
});

it('retries a long misread in which short words occur by chance', async () => {
  expect(await readText({ 0: 'ぷいか潟 ヌカニ喪\n'.repeat(20), 90: LABEL_TEXT })).toBe(LABEL_TEXT);
});

it('keeps the best of several poor reads', async () => {
  expect(await readText({ 0: 'ぷさ', 90: '小麦粉、砂糖、食塩', 180: '食塩' })).toBe(
    '小麦粉、砂糖、食塩',
  );
});

it.each(['乳', '落花生', 'ルイボス'])('keeps the short list %s over a misread', async (text) => {
  expect(await readText({ 0: text, 90: 'ぷいか潟' })).toBe(text);
});

it.each(['乳', '落花生'])('prefers the rotated short list %s to a misread', async (text) => {
  expect(await readText({ 0: 'ぷさ潟', 270: text })).toBe(text);
});

it.each(['', '| ー一 _', 'll1 ,. x\nへ'])('returns no text for the noise %j', async (noise) => {
  expect(await readText({ 0: noise, 90: noise })).toBe('');
});

it('keeps the first read when a retry fails', async () => {
  expect(await readText({ 0: '落花生', 90: new Error('recognition failed') })).toBe('落花生');
});

it('tries the next rotation when the editor fails', async () => {
  const services = createServices({ 270: LABEL_TEXT });
  services.imageEditor.transformImage.mockRejectedValueOnce(new Error('out of memory'));
  expect(await readLabelText(services, IMAGE)).toBe(LABEL_TEXT);
});

it('deletes every rotated image, whether its read succeeds or fails', async () => {
  const services = createServices({ 90: new Error('recognition failed'), 180: LABEL_TEXT });
  await readLabelText(services, IMAGE);
  expect([...services.imageStore.temporaryUris]).toEqual([]);
});

it('rejects when the first read fails', async () => {
  await expect(readText({ 0: new Error('recognition failed') })).rejects.toThrow(
    'recognition failed',
  );
});
