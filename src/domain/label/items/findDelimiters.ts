import type { ScannedText } from '../lexicon/scanWords';
import { isPunctuation } from '../text/characterFolding';
import { createMask } from '../text/normalizedText';
import type { Declaration } from './findDeclarations';

const SLASH_MISREADS = 'ノ1lI';
const PUNCTUATED_KEY_PATTERN = /[,・/:(]/;

function isDigit(character: string): boolean {
  return character >= '0' && character <= '9';
}

/** Tests for the ノ of 食塩ノ乳化剤: outside every known word, and just before an additive. */
function isMisreadSlash(list: ScannedText, index: number, wordMask: Uint8Array): boolean {
  if (wordMask[index] === 1 || !SLASH_MISREADS.includes(list.plain.charAt(index))) {
    return false;
  }
  const nextWord = list.wordByStart[index + 1]?.word;
  return Boolean(nextWord?.entry) && nextWord?.ambiguity !== 'usuallyFood';
}

/** Tests for the slash of 1/2 or of a date. */
function isInNumber(key: string, index: number): boolean {
  return (
    key.charAt(index) === '/' && isDigit(key.charAt(index - 1)) && isDigit(key.charAt(index + 1))
  );
}

/**
 * Returns, for each character, the punctuation that it acts as, or '' if it is part of an item.
 * Punctuation inside a known name is part of that name, and 一部に and を含む separate like commas.
 */
export function findDelimiters(list: ScannedText, declarations: Declaration[]): string[] {
  const wordMask = createMask(list, list.words);
  const delimiters = list.key.split('').map((character, index): string => {
    if (isPunctuation(character)) {
      return isInNumber(list.key, index) ? '' : character;
    }
    return isMisreadSlash(list, index, wordMask) ? '/' : '';
  });
  for (const { start, end, word } of list.words) {
    if (PUNCTUATED_KEY_PATTERN.test(word.key)) {
      delimiters.fill('', start, end);
    }
  }
  for (const { start, end, names } of declarations) {
    delimiters.fill(',', start, names.start).fill(',', names.end, end);
  }
  return delimiters;
}
