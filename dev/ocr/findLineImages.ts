import type { RecognizedLine } from '@/domain/recognition/recognizedLine';

import { eraseRules } from './eraseRules';
import { extractInk } from './extractInk';
import { findComponents } from './findComponents';
import { getQuantile } from './getQuantile';
import { type GrayImage, invertImage, renderGrayImage } from './grayImage';
import { measureText } from './measureText';
import { narrowSlashes } from './narrowSlashes';
import { getCenterY, type TracedLine, traceLines } from './traceLines';

const PREVIEW_EDGE_LENGTH = 1100;
const MAX_EDGE_LENGTH = 2200;
/** The photo is scaled until its characters are this many pixels tall. */
const CHARACTER_SIZE = 32;
/** In line heights. */
const BAND_HEIGHT = 1.25;
const MARGIN_PIXELS = 10;
/** Turns the faint texture of the background white. */
const BRIGHTNESS_GAIN = 1.08;
/** In gray levels. */
const MIN_INK_DARKENING = 25;

/** One straightened line of black text on white, and where it is in the photo. */
export interface LineImage extends GrayImage {
  corners: RecognizedLine['corners'];
}

function straightenLine(ink: GrayImage, line: TracedLine): GrayImage {
  const bandHeight = Math.round(line.height * BAND_HEIGHT);
  const width = line.right - line.left + MARGIN_PIXELS * 2;
  const height = bandHeight + MARGIN_PIXELS * 2;
  const pixels = new Uint8ClampedArray(width * height).fill(255);
  for (let x = line.left - 1; x <= line.right; x += 1) {
    const top = getCenterY(line, x) - bandHeight / 2;
    const fraction = top - Math.floor(top);
    for (let y = 0; y < bandHeight; y += 1) {
      const index = (Math.floor(top) + y) * ink.width + x;
      const value =
        (ink.pixels[index] ?? 0) * (1 - fraction) + (ink.pixels[index + ink.width] ?? 0) * fraction;
      pixels[(y + MARGIN_PIXELS) * width + x - line.left + MARGIN_PIXELS] =
        (255 - value) * BRIGHTNESS_GAIN;
    }
  }
  return { width, height, pixels };
}

function getCorners(line: TracedLine, transform: DOMMatrix): LineImage['corners'] {
  const getCorner = (x: number, side: number): DOMPoint =>
    transform.transformPoint({ x, y: getCenterY(line, x) + (side * line.height) / 2 });
  return [
    getCorner(line.left, -1),
    getCorner(line.right, -1),
    getCorner(line.right, 1),
    getCorner(line.left, 1),
  ];
}

/** Rejects creases, and the gaps between light characters, which also form a row of dark shapes. */
function isDarkerThanSurroundings({ pixels, width }: GrayImage, line: TracedLine): boolean {
  const innerValues: number[] = [];
  const outerValues: number[] = [];
  for (let x = line.left; x < line.right; x += 2) {
    const centerY = getCenterY(line, x);
    const getValue = (offset: number): number =>
      pixels[Math.round(centerY + offset * line.height) * width + x] ?? 255;
    innerValues.push(...[-0.3, -0.15, 0, 0.15, 0.3].map(getValue));
    outerValues.push(getValue(-BAND_HEIGHT / 2), getValue(BAND_HEIGHT / 2));
  }
  // In a tight table cell the outer pixels are rules, and only the inner ones show the background.
  const background = Math.max(getQuantile(outerValues, 0.5), getQuantile(innerValues, 0.5));
  const darkening = background - getQuantile(innerValues, 0.1);
  const lightening = getQuantile(innerValues, 0.9) - background;
  return darkening > Math.max(lightening * 2, MIN_INK_DARKENING);
}

/** Finds the lines of text in a photo, whether dark on light or light on dark. Longest first. */
export function findLineImages(bitmap: ImageBitmap): LineImage[] {
  const edgeLength = Math.max(bitmap.width, bitmap.height);
  const previewScale = PREVIEW_EDGE_LENGTH / edgeLength;
  const preview = renderGrayImage(bitmap, previewScale);
  const metrics = measureText(
    [preview, invertImage(preview)].flatMap((image) =>
      findComponents(extractInk(image, CHARACTER_SIZE)),
    ),
  );
  if (metrics === null) {
    return [];
  }
  const textScale = (previewScale * CHARACTER_SIZE) / metrics.characterSize;
  const scale = Math.min(textScale, MAX_EDGE_LENGTH / edgeLength);
  const characterSize = (CHARACTER_SIZE * scale) / textScale;
  const page = renderGrayImage(bitmap, scale, -metrics.skewDegrees);

  return [page, invertImage(page)]
    .flatMap((image) => {
      const ink = eraseRules(extractInk(image, characterSize), characterSize);
      const components = findComponents(ink);
      const textInk = narrowSlashes(ink, components, characterSize);
      return traceLines(components, characterSize)
        .filter((line) => isDarkerThanSurroundings(image, line))
        .map((line) => ({
          ...straightenLine(textInk, line),
          corners: getCorners(line, page.inverseTransform),
        }));
    })
    .sort((first, second) => second.width - first.width);
}
