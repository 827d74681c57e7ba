import type { Declaration } from './findDeclarations';
import type { ScannedText } from '../lexicon/scanWords';
import { PUNCTUATION_PATTERN } from '../text/characterFolding';
import { createMask, findMatches } from '../text/normalizedText';

/** A character that is no part of an item. */
export interface Delimiter {
  index: number;
  /** The key punctuation that it acts as. */
  mark: string;
}

const SLASH_MISREAD_PATTERN = /[ノ1lI]/g;
/** A fraction or a date: 1/2. */
const NUMBER_WITH_SLASH_PATTERN = /^\d\/\d$/;
/** A name with punctuation of its own: EDTA-Ca・Na. */
const PUNCTUATED_KEY_PATTERN = /[,・/:(]/;

/** Finds the ノ of 食塩ノ乳化剤: outside every known word, and just before an additive. */
function findMisreadSlashes(list: ScannedText): number[] {
  const indexes = findMatches(list.plain, SLASH_MISREAD_PATTERN)
    .map(({ index }) => index)
    .filter((index) => {
      const nextWord = list.wordByStart[index + 1]?.word;
      return nextWord?.entry && nextWord.ambiguity !== 'usuallyFood';
    });
  const wordMask = createMask(list, indexes.length > 0 ? list.words : []);
  return indexes.filter((index) => wordMask[index] === 0);
}

/**
 * Returns the delimiters in order. Punctuation inside a known name or a fraction is part of it,
 * and the words 一部に and を含む separate as commas do.
 */
export function findDelimiters(list: ScannedText, declarations: Declaration[]): Delimiter[] {
  const marks = new Array<string | undefined>(list.key.length);
  findMatches(list.key, PUNCTUATION_PATTERN).forEach(({ index, 0: mark }) => {
    if (mark !== '/' || !NUMBER_WITH_SLASH_PATTERN.test(list.key.slice(index - 1, index + 2))) {
      marks[index] = mark;
    }
  });
  findMisreadSlashes(list).forEach((index) => (marks[index] = '/'));
  list.words.forEach(({ start, end, word }) => {
    if (PUNCTUATED_KEY_PATTERN.test(word.key)) {
      marks.fill(undefined, start, end);
    }
  });
  declarations.forEach(({ start, end, names }) =>
    marks.fill(',', start, names.start).fill(',', names.end, end),
  );

  const delimiters: Delimiter[] = [];
  marks.forEach((mark, index) => mark !== undefined && delimiters.push({ index, mark }));
  return delimiters;
}
