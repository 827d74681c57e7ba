import { getConfusableCharacters } from './confusableCharacters';

export const CONFUSABLE_COST = 0.5;
/** AI read prints this for a character that it cannot read. */
const ILLEGIBLE_CHARACTER = '〓';

/** Returns the Levenshtein distance of two keys, with a confusable character as half an edit. */
export function getEditDistance(readKey: string, intendedKey: string): number {
  let previousRow = Array.from({ length: intendedKey.length + 1 }, (_, column) => column);
  for (let rowIndex = 0; rowIndex < readKey.length; rowIndex += 1) {
    const read = readKey.charAt(rowIndex);
    const confusables = read === ILLEGIBLE_CHARACTER ? intendedKey : getConfusableCharacters(read);
    const row = [rowIndex + 1];
    for (let column = 0; column < intendedKey.length; column += 1) {
      const intended = intendedKey.charAt(column);
      const mismatchCost = confusables.includes(intended) ? CONFUSABLE_COST : 1;
      row.push(
        Math.min(
          (previousRow[column] ?? 0) + (read === intended ? 0 : mismatchCost),
          (previousRow[column + 1] ?? 0) + 1,
          (row[column] ?? 0) + 1,
        ),
      );
    }
    previousRow = row;
  }
  return previousRow[intendedKey.length] ?? 0;
}
