import type { Rect } from '@/domain/image/geometry';

import { INK_THRESHOLD } from './extractInk';
import type { GrayImage } from './grayImage';

/** As a fraction of the component's size. The curve of ノ strays further. */
const MAX_DIAGONAL_DISTANCE = 0.17;
const MIN_SLASH_SIZE = 0.7;
const NARROWING_FACTOR = 0.4;

function isFullWidthSlash(ink: GrayImage, { x, y, width, height }: Rect): boolean {
  for (let row = 0; row < height; row += 1) {
    for (let column = 0; column < width; column += 1) {
      const isInk = (ink.pixels[(y + row) * ink.width + x + column] ?? 0) >= INK_THRESHOLD;
      const diagonalDistance = Math.abs((column + 0.5) / width + (row + 0.5) / height - 1);
      if (isInk && diagonalDistance > MAX_DIAGONAL_DISTANCE) {
        return false;
      }
    }
  }
  return true;
}

/** Shears each ／ into a /. The model reads the full-width form as ノ, ン or グ, or omits it. */
export function narrowSlashes(
  ink: GrayImage,
  components: Rect[],
  characterSize: number,
): GrayImage {
  const pixels = ink.pixels.slice();
  const slashes = components
    .filter(({ width, height }) => Math.min(width, height) > characterSize * MIN_SLASH_SIZE)
    .filter((component) => isFullWidthSlash(ink, component));
  for (const { x, y, width, height } of slashes) {
    for (let row = 0; row < height; row += 1) {
      const startIndex = (y + row) * ink.width + x;
      const rowPixels = ink.pixels.subarray(startIndex, startIndex + width);
      const shift = Math.round((row / height - 0.5) * width * (1 - NARROWING_FACTOR));
      pixels.set(
        rowPixels.map((_, column) => rowPixels[column - shift] ?? 0),
        startIndex,
      );
    }
  }
  return { ...ink, pixels };
}
