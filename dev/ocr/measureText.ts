import type { Rect } from '@/domain/image/geometry';

import { getCenter } from './findComponents';
import { getQuantile } from './getQuantile';

const MAX_SKEW_DEGREES = 40;
const MIN_CHARACTER_SIZE = 8;
const MAX_ASPECT_RATIO = 2;

export interface TextMetrics {
  characterSize: number;
  /** Clockwise. */
  skewDegrees: number;
}

function isCharacterShaped({ width, height }: Rect): boolean {
  return (
    height >= MIN_CHARACTER_SIZE &&
    width < height * MAX_ASPECT_RATIO &&
    height < width * MAX_ASPECT_RATIO
  );
}

/** Counts the pairs of characters that share a row when the rows slope by `degrees`. */
function countAlignedPairs(characters: Rect[], rowHeight: number, degrees: number): number {
  const radians = (degrees * Math.PI) / 180;
  const offsets = characters
    .map(getCenter)
    .map(({ x, y }) => y * Math.cos(radians) - x * Math.sin(radians))
    .sort((first, second) => first - second);
  let rowStartIndex = 0;
  return offsets.reduce((pairCount, offset, index) => {
    while (offset - (offsets[rowStartIndex] ?? offset) > rowHeight) {
      rowStartIndex += 1;
    }
    return pairCount + index - rowStartIndex;
  }, 0);
}

/** Returns the size and slope of the prevailing text, or null when nothing looks like a character. */
export function measureText(components: Rect[]): TextMetrics | null {
  const shapes = components.filter(isCharacterShaped);
  // The smaller shapes are parts of characters.
  const characterSize = getQuantile(
    shapes.map(({ height }) => height),
    0.75,
  );
  const characters = shapes.filter(({ height }) => height > characterSize * 0.6);
  if (characters.length === 0) {
    return null;
  }
  let best = { skewDegrees: 0, score: 0 };
  for (let degrees = 0; degrees <= MAX_SKEW_DEGREES; degrees += 1) {
    for (const skewDegrees of [degrees, -degrees]) {
      // The second term removes the pairs that an elongated panel gives at any angle near its own.
      const score =
        countAlignedPairs(characters, characterSize / 3, skewDegrees) * 3 -
        countAlignedPairs(characters, characterSize, skewDegrees);
      best = score > best.score ? { skewDegrees, score } : best;
    }
  }
  return { characterSize, skewDegrees: best.skewDegrees };
}
