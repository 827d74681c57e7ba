import { getConfusableCharacters } from './confusableCharacters';
import { ILLEGIBLE_CHARACTER } from '../text/characterFolding';

export const CONFUSABLE_COST = 0.5;
/** OCR drops a character, at a fold or at the edge of the photo, more often than it invents one. */
const DROPPED_COST = 0.75;

/**
 * Returns the Levenshtein distance of two keys, weighted by how often OCR makes each edit, or
 * Infinity as soon as it must exceed `maxDistance`.
 */
export function getEditDistance(readKey: string, intendedKey: string, maxDistance: number): number {
  if (Math.abs(readKey.length - intendedKey.length) * DROPPED_COST > maxDistance) {
    return Infinity;
  }
  const row: number[] = [];
  for (let column = 0; column <= intendedKey.length; column += 1) {
    row.push(column * DROPPED_COST);
  }
  for (let rowIndex = 0; rowIndex < readKey.length; rowIndex += 1) {
    const read = readKey.charAt(rowIndex);
    const confusables = read === ILLEGIBLE_CHARACTER ? intendedKey : getConfusableCharacters(read);
    let diagonal = rowIndex;
    let left = rowIndex + 1;
    row[0] = left;
    for (let column = 1; column <= intendedKey.length; column += 1) {
      const intended = intendedKey.charAt(column - 1);
      const mismatchCost = confusables.includes(intended) ? CONFUSABLE_COST : 1;
      const above = row[column] ?? 0;
      left = Math.min(
        diagonal + (read === intended ? 0 : mismatchCost),
        above + 1,
        left + DROPPED_COST,
      );
      row[column] = left;
      diagonal = above;
    }
    if (Math.min(...row) > maxDistance) {
      return Infinity;
    }
  }
  return row[intendedKey.length] ?? 0;
}
