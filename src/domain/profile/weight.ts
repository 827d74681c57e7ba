export const MIN_WEIGHT_KG = 1;
export const MAX_WEIGHT_KG = 200;

// A Japanese keyboard types the period and the comma as 。 and 、.
const WEIGHT_PATTERN = /^(\d+)(?:[.,。、](\d))?\s*(?:kg|キロ|キログラム)?$/i;

/** Returns null unless `text` is a weight within the limits, with at most one decimal place. */
export function parseWeightKg(text: string): number | null {
  const match = WEIGHT_PATTERN.exec(text.normalize('NFKC').trim());
  if (match === null) {
    return null;
  }
  const [, integerDigits, decimalDigit = '0'] = match;
  const weightKg = Number(`${integerDigits}.${decimalDigit}`);
  return weightKg >= MIN_WEIGHT_KG && weightKg <= MAX_WEIGHT_KG ? weightKg : null;
}
