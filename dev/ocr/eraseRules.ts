import { INK_THRESHOLD } from './extractInk';
import type { GrayImage } from './grayImage';

/** In character sizes. */
const MIN_RULE_LENGTH = 3;
/** A rule may drift sideways by one pixel in this many. Deskewing leaves vertical rules slanted. */
const HORIZONTAL_DRIFT_INTERVAL = 10;
const VERTICAL_DRIFT_INTERVAL = 4;

interface Direction {
  step: number;
  sideStep: number;
  canDrift: (index: number) => boolean;
}

/** Returns, for each pixel, the length of the longest nearly straight path of ink that ends there. */
function measurePaths(
  inkIndexes: number[],
  pixelCount: number,
  { step, sideStep, canDrift }: Direction,
): Uint16Array {
  const lengths = new Uint16Array(pixelCount);
  for (const index of inkIndexes) {
    const previous = index - step;
    const drift = canDrift(Math.max(index, previous)) ? sideStep : 0;
    lengths[index] =
      1 +
      Math.max(
        lengths[previous - drift] ?? 0,
        lengths[previous] ?? 0,
        lengths[previous + drift] ?? 0,
      );
  }
  return lengths;
}

/** Removes the lines of a table, which would join the characters that touch them into one shape. */
export function eraseRules(ink: GrayImage, characterSize: number): GrayImage {
  const { width } = ink;
  const pixels = ink.pixels.slice();
  const inkIndexes: number[] = [];
  pixels.forEach((value, index) => {
    if (value >= INK_THRESHOLD) {
      inkIndexes.push(index);
    }
  });
  const reversedIndexes = [...inkIndexes].reverse();
  const directions: Direction[] = [
    {
      step: 1,
      sideStep: width,
      canDrift: (index) => (index % width) % HORIZONTAL_DRIFT_INTERVAL === 0,
    },
    {
      step: width,
      sideStep: 1,
      canDrift: (index) => Math.floor(index / width) % VERTICAL_DRIFT_INTERVAL === 0,
    },
  ];

  for (const direction of directions) {
    const { step, sideStep } = direction;
    const forward = measurePaths(inkIndexes, pixels.length, direction);
    const backward = measurePaths(reversedIndexes, pixels.length, { ...direction, step: -step });
    for (const index of inkIndexes) {
      if ((forward[index] ?? 0) + (backward[index] ?? 0) > characterSize * MIN_RULE_LENGTH) {
        // The pixels on both sides are the rule's soft edge.
        pixels[index - sideStep] = pixels[index] = pixels[index + sideStep] = 0;
      }
    }
  }
  return { ...ink, pixels };
}
