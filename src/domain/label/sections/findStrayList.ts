import { canStandAlone } from '../lexicon/lexicon';
import { getLongestWords, type ScannedText, type WordMatch } from '../lexicon/scanWords';
import { isClosingBracket, isListSeparator } from '../text/characterFolding';
import { hasGapBefore, isLineStart, type Span } from '../text/normalizedText';
import { isFollowedByParticle, isListedIngredient } from './wordContext';

const CONTEXT_LENGTH = 14;
const NUTRIENT_AMOUNT_PATTERN = /^[^,/()\d]{0,7}\d+[mμ]g/;
const RECIPE_AMOUNT_PATTERN = /^:?約?\d+(?:k?g|ml|cc|個|本|枚)/;
const DIGIT_PATTERN = /\d/;

export interface StrayListContext {
  /** Where the field's own value ends. */
  valueEnd: number;
  /** True where more of the list is expected, so that any ingredient is evidence enough. */
  isListExpected: boolean;
}

/** Tests for a row of a nutrition table or a recipe: 大豆イソフラボン 25mg, 卵 1個. */
function hasAmount(text: ScannedText, { end }: WordMatch): boolean {
  const following = text.key.slice(end, end + CONTEXT_LENGTH);
  return (
    NUTRIENT_AMOUNT_PATTERN.test(following) ||
    (!isLineStart(text, end) && RECIPE_AMOUNT_PATTERN.test(following))
  );
}

/** Tests for a word that is a whole line of a list, as opposed to a part of a name like 桃屋. */
function isWholeLine(text: ScannedText, { start, end }: WordMatch): boolean {
  return (
    (start === 0 || hasGapBefore(text, start)) &&
    (hasGapBefore(text, end) || text.key.charAt(end) === '(')
  );
}

/** Tests for the start of a recipe's sentence: キャベツ、豚肉、 before 卵を加えてください. */
function continuesAsSentence(text: ScannedText, { end }: Span): boolean {
  const nextWord = text.wordByStart[end];
  return (
    text.key.charAt(end - 1) === ',' &&
    !isLineStart(text, end) &&
    nextWord !== undefined &&
    isFollowedByParticle(text, nextWord)
  );
}

/** Returns each list separator with the characters on both sides. A date has none. */
function findSeparatorSpans(text: ScannedText, passage: Span): Span[] {
  const spans: Span[] = [];
  for (let index = passage.start; index < passage.end; index += 1) {
    if (
      isListSeparator(text.key.charAt(index)) &&
      !DIGIT_PATTERN.test(text.key.charAt(index + 1))
    ) {
      spans.push({
        start: Math.max(index - 1, passage.start),
        end: Math.min(index + 2, passage.end),
      });
    }
  }
  return spans;
}

/** Drops the lines at both ends of `passage` that hold no evidence and close no bracket. */
function trimToEvidence(text: ScannedText, passage: Span, evidence: Span[]): Span {
  let start = evidence.reduce((min, span) => Math.min(min, span.start), passage.end);
  let end = evidence.reduce((max, span) => Math.max(max, span.end), passage.start);
  for (let index = end; index < passage.end; index += 1) {
    if (isClosingBracket(text.key.charAt(index))) {
      end = index + 1;
    }
  }
  while (start > passage.start && !hasGapBefore(text, start)) {
    start -= 1;
  }
  while (end < passage.end && !hasGapBefore(text, end)) {
    end += 1;
  }
  return { start, end };
}

/**
 * Returns the part of `passage` that is ingredient list although no list heading leads to it, as
 * happens when OCR returns rows out of order or a second photo starts in the middle of the list.
 */
export function findStrayList(
  text: ScannedText,
  passage: Span,
  { valueEnd, isListExpected }: StrayListContext,
): Span | null {
  const ingredients = getLongestWords(text, passage).filter(
    (match) => isListedIngredient(text, match) && !hasAmount(text, match),
  );
  const separators = findSeparatorSpans(text, passage);
  const isExpectedAt = ({ start }: Span): boolean => isListExpected && start >= valueEnd;
  const firstCharacter = { start: passage.start, end: passage.start + 1 };
  const closesBracket = isExpectedAt(passage) && isClosingBracket(text.key.charAt(passage.start));

  const isList =
    closesBracket ||
    separators.some(isExpectedAt) ||
    ingredients.some(
      (match) => isExpectedAt(match) || (canStandAlone(match.word) && isWholeLine(text, match)),
    ) ||
    (ingredients.length > 0 && separators.length > 0 && !continuesAsSentence(text, passage));
  return isList
    ? trimToEvidence(text, passage, [
        ...ingredients,
        ...separators,
        ...(closesBracket ? [firstCharacter] : []),
      ])
    : null;
}
