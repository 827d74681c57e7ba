import { cleanLineText } from '../cleanLineText';
import { eraseRules } from '../eraseRules';
import { extractInk } from '../extractInk';
import { findComponents } from '../findComponents';
import { measureText } from '../measureText';
import { mergeReadings } from '../mergeReadings';
import { narrowSlashes } from '../narrowSlashes';
import { OCR_MODELS } from '../ocrModels';
import { traceLines } from '../traceLines';

const IMAGE_SIZE = 100;
const CHARACTER_SIZE = 20;

function createImage(getValue) {
  const pixels = Uint8ClampedArray.from({ length: IMAGE_SIZE ** 2 }, (_, index) =>
    getValue(index % IMAGE_SIZE, Math.floor(index / IMAGE_SIZE)),
  );
  return { width: IMAGE_SIZE, height: IMAGE_SIZE, pixels };
}

const createInk = (isInk) => createImage((x, y) => (isInk(x, y) ? 255 : 0));
const isBetween = (value, start, end) => value >= start && value < end;

/** Returns ten characters that span 218 pixels. */
function createRow(left, top, slope = 0) {
  return Array.from({ length: 10 }, (_, index) => ({
    x: left + index * 22,
    y: top + index * 22 * slope,
    width: CHARACTER_SIZE,
    height: CHARACTER_SIZE,
  }));
}

it('takes a stroke inside a shadow for ink, but not the shadow', () => {
  const photo = createImage(
    (x, y) => (x < 50 ? 220 : 110) * (isBetween(x, 70, 73) && isBetween(y, 40, 60) ? 0.3 : 1),
  );
  expect(findComponents(extractInk(photo, CHARACTER_SIZE))).toEqual([
    { x: 70, y: 40, width: 3, height: 20 },
  ]);
});

it('erases a rule and keeps the stroke that touches it', () => {
  const ink = createInk((x, y) => y === 60 || (isBetween(x, 70, 73) && isBetween(y, 40, 60)));
  expect(findComponents(eraseRules(ink, CHARACTER_SIZE))).toEqual([
    { x: 70, y: 40, width: 3, height: 19 },
  ]);
});

it('narrows a full-width slash', () => {
  const ink = createInk((x, y) => isBetween(y, 40, 60) && isBetween(x + y, 99, 102));
  const [slash] = findComponents(narrowSlashes(ink, findComponents(ink), CHARACTER_SIZE));
  expect(slash).toMatchObject({ width: 9, height: 20 });
});

it('measures the slope of the rows', () => {
  const characters = [0, 30, 60].flatMap((top) => createRow(top / 4, top, Math.tan(Math.PI / 12)));
  expect(Math.abs(measureText(characters).skewDegrees - 15)).toBeLessThanOrEqual(1);
});

it('follows sloping rows without mixing them', () => {
  const lines = traceLines([...createRow(0, 0, 0.15), ...createRow(0, 24, 0.15)], CHARACTER_SIZE);
  expect(lines.map(({ anchors }) => anchors.length)).toEqual([10, 10]);
});

it('ends a line at a wide gap', () => {
  const lines = traceLines([...createRow(0, 0), ...createRow(260, 0)], CHARACTER_SIZE);
  expect(lines).toMatchObject([
    { left: 0, right: 218 },
    { left: 260, right: 478 },
  ]);
});

it('removes the artifacts of the model from a line', () => {
  expect(cleanLineText('| 着色料 (赤⑩②) 、 香料\n', 90, OCR_MODELS[0])).toBe('着色料(赤102)、香料');
});

it.each([
  ['ー', 95],
  ['る', 70],
  ['ペテンシーが', 40],
])('discards the noise %s at confidence %d', (text, confidence) => {
  expect(cleanLineText(text, confidence, OCR_MODELS[0])).toBe('');
});

it('takes each item from the model that read it as a known word', () => {
  expect(mergeReadings(['小麦粉、砂精、食塩', '小厩粉、砂糖、食塩'])).toBe('小麦粉、砂糖、食塩');
});

it('keeps a line that only one model could read', () => {
  expect(mergeReadings(['', 'ルイボス'])).toBe('ルイボス');
});
