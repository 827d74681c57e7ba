import type { GrayImage } from './grayImage';

/** In an ink image, 0 is the background and 255 the darkest print nearby. */
export const INK_THRESHOLD = 128;

/** Anything fainter, as a fraction of the background's brightness, is a shadow or a crease. */
const MIN_CONTRAST = 0.35;
/** Keeps sensor noise in a dark area from counting as contrast. */
const MIN_BACKGROUND_BRIGHTNESS = 60;

/** Returns the maximum or minimum of the square around each pixel. `radius` is rounded up. */
function filterSquare(image: GrayImage, radius: number, extremum: 'max' | 'min'): GrayImage {
  let source = image.pixels.slice();
  let target = image.pixels.slice();
  const isMax = extremum === 'max';
  for (const stride of [1, image.width]) {
    // Each pass triples the window.
    for (let distance = 1; distance < radius * 2; distance *= 3) {
      const offset = distance * stride;
      for (let index = 0; index < source.length; index += 1) {
        const value = source[index] ?? 0;
        const before = source[index >= offset ? index - offset : index] ?? 0;
        const after = source[index + offset < source.length ? index + offset : index] ?? 0;
        target[index] = isMax ? Math.max(before, value, after) : Math.min(before, value, after);
      }
      [source, target] = [target, source];
    }
  }
  return { ...image, pixels: source };
}

/** Separates dark strokes from uneven lighting and from the color of the pack. */
export function extractInk(image: GrayImage, characterSize: number): GrayImage {
  const radius = characterSize / 3;
  const { pixels: background } = filterSquare(filterSquare(image, radius, 'max'), radius, 'min');
  const darkness = image.pixels.map((value, index) => {
    const brightness = background[index] ?? 0;
    return (255 * (brightness - value)) / Math.max(brightness, MIN_BACKGROUND_BRIGHTNESS);
  });
  const { pixels: contrast } = filterSquare({ ...image, pixels: darkness }, radius, 'max');
  const pixels = darkness.map(
    (value, index) => (255 * value) / Math.max(contrast[index] ?? 0, 255 * MIN_CONTRAST),
  );
  return { ...image, pixels };
}
