import { getLongestWords, type ScannedText, type WordMatch } from '../lexicon/scanWords';
import { isListSeparator, toKeyPattern } from '../text/characterFolding';
import { getKey, hasGapBefore, type Span } from '../text/normalizedText';
import { isListedIngredient } from './wordContext';

const CONTEXT_LENGTH = 16;
/** What follows a name in a nutrition table or a recipe: 大豆イソフラボン 25mg, 卵 1個. */
const QUANTITY_PATTERN = toKeyPattern(/^(?:[^,/()\d]{0,7}\d+[mμ]g|:?約?\d+(?:k?g|ml|cc|個|本|枚))/);
const LIST_SYNTAX_PATTERN = toKeyPattern(/[^\d][,・/]|含む|由来/);

export interface StrayListContext {
  /** Where the field's own value starts. That value alone is never an ingredient. */
  valueStart: number;
  /** True where more of the list is expected, so that any ingredient is evidence enough. */
  isListExpected: boolean;
}

/** Tests for a word that is a whole line of a list, as opposed to a part of a name like 桃屋. */
function isStandalone(text: ScannedText, match: WordMatch, valueStart: number): boolean {
  const startsSegment = match.start === 0 || hasGapBefore(text, match.start);
  const endsSegment = hasGapBefore(text, match.end) || text.key.charAt(match.end) === '(';
  const isDistinctive =
    match.word.key.length > 1 || match.word.allergenTerms.some(({ kind }) => kind === 'name');
  return match.start !== valueStart && startsSegment && endsSegment && isDistinctive;
}

/** Drops the lines at both ends of `run` that have no ingredient and no list punctuation. */
function trimToList(text: ScannedText, run: Span, ingredients: WordMatch[]): Span {
  let start = ingredients[0]?.start ?? run.start;
  let end = ingredients.at(-1)?.end ?? run.end;
  for (let index = run.start; index < run.end; index += 1) {
    const character = text.key.charAt(index);
    if (isListSeparator(character) && !/\d/.test(text.key.charAt(index + 1))) {
      start = Math.min(start, Math.max(index - 1, run.start));
      end = Math.max(end, Math.min(index + 2, run.end));
    } else if (character === ')' && index >= start) {
      end = Math.max(end, index + 1);
    }
  }
  while (start > run.start && !hasGapBefore(text, start)) {
    start -= 1;
  }
  while (end < run.end && !hasGapBefore(text, end)) {
    end += 1;
  }
  return { start, end };
}

/**
 * Returns the part of `run` that is ingredient list although it is under another heading, as
 * happens when OCR returns rows out of order or a second photo starts in the middle of the list.
 */
export function findStrayList(
  text: ScannedText,
  run: Span,
  { valueStart, isListExpected }: StrayListContext,
): Span | null {
  const ingredients = getLongestWords(text, run).filter(
    (match) =>
      isListedIngredient(text, match) &&
      !QUANTITY_PATTERN.test(text.key.slice(match.end, match.end + CONTEXT_LENGTH)),
  );
  if (ingredients.length === 0) {
    return null;
  }
  const isList =
    LIST_SYNTAX_PATTERN.test(getKey(text, run)) ||
    ingredients.some(
      (match) =>
        isStandalone(text, match, valueStart) || (isListExpected && match.start !== valueStart),
    );
  return isList ? trimToList(text, run, ingredients) : null;
}
