import { getLongestWords, scanWords } from '@/domain/label/lexicon/scanWords';
import { isClauseBoundary } from '@/domain/label/text/normalizedText';
import { normalizeText } from '@/domain/label/text/normalizeText';

import { getHeadingPrefix } from './headingText';

/** About a heading and three ingredients, which a misread does not produce by chance. */
const MIN_LABEL_EVIDENCE = 8;
const MIN_LABEL_SCORE = 1;
/** A word this short occurs in any misread, so it counts only as a whole item. */
const MAX_CHANCE_WORD_LENGTH = 2;

const JAPANESE_WORD_PATTERN = /[ぁ-んァ-ヶ\p{Script=Han}][ぁ-んァ-ヶー\p{Script=Han}]/u;

/** Returns the length of each distinct ingredient name and table heading in `text`. */
function listKnownWordLengths(text: string): number[] {
  const scannedText = scanWords(normalizeText(text));
  const names = getLongestWords(scannedText, { start: 0, end: scannedText.key.length })
    .filter(({ word }) => word.isIngredient)
    .filter(
      ({ start, end }) =>
        end - start > MAX_CHANCE_WORD_LENGTH ||
        (isClauseBoundary(scannedText, start) && isClauseBoundary(scannedText, end)),
    )
    .map(({ word }) => word.key);
  const headings = text.split('\n').map((line) => getHeadingPrefix(line).replace(/\s/g, ''));
  return [...new Set([...names, ...headings])]
    .filter((word) => word !== '')
    .map(({ length }) => length);
}

/**
 * Ranks reads of one image: the number of characters in known words, times their share of the text.
 * The share puts the short list 乳 above a long misread that has a known word in it by chance.
 */
export function scoreLabelText(text: string): number {
  const knownLength = listKnownWordLengths(text).reduce((sum, length) => sum + length, 0);
  return knownLength ** 2 / Math.max(text.length, 1);
}

/** Tests for more known words than chance explains. A word's first character is no evidence. */
export function isLabelText(text: string): boolean {
  const evidence = listKnownWordLengths(text).reduce((sum, length) => sum + length - 1, 0);
  return evidence >= MIN_LABEL_EVIDENCE && scoreLabelText(text) >= MIN_LABEL_SCORE;
}

/** Tests for text that has neither a known word, however short, nor two Japanese letters in a row. */
export function isNoise(text: string): boolean {
  return scoreLabelText(text) === 0 && !JAPANESE_WORD_PATTERN.test(text.normalize('NFKC'));
}
