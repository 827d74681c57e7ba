import { isFollowedByParticle, isListedIngredient } from './wordContext';
import { canStandAlone } from '../lexicon/lexicon';
import { getLongestWords, joinsWord, type ScannedText, type WordMatch } from '../lexicon/scanWords';
import { isClosingBracket } from '../text/characterFolding';
import {
  findMatches,
  getKey,
  hasGapBefore,
  isLineStart,
  splitSpan,
  type Span,
} from '../text/normalizedText';

const CONTEXT_LENGTH = 14;
const MIN_CERTAIN_ITEM_COUNT = 4;
/** The イソフラボン25mg after 大豆. */
const NUTRIENT_AMOUNT_PATTERN = /^[^,/()\d]{0,7}\d+[mμ]g/;
/** The 1個 after 卵. */
const RECIPE_AMOUNT_PATTERN = /^:?約?\d+(?:k?g|ml|cc|個|本|枚)/;
/** A separator before a digit belongs to a number or a date. */
const SEPARATOR_PATTERN = /[,・/](?!\d)|\)/g;
/** The を含む製品 or は使用していません of an allergen statement, which can follow a list. */
const STATEMENT_PREDICATE_PATTERN = /^.[含使]/;
/** Additive names that a pack also prints as nutrients, warnings or packaging materials. */
const WIDELY_PRINTED_PATTERN =
  /^(?:ビタミン|葉酸|ナイアシン|ビオチン|カテキン|カフェイン|アルコール|炭酸$|酸素|[a-z]+\d*$)/;

export interface StrayList extends Span {
  /** True for a few words that can also be a flavor's name or a serving suggestion: ごま たっぷり. */
  isDoubtful: boolean;
}

export interface StrayListContext {
  /** Where the field's own value ends. */
  valueEnd: number;
  /** True where more of the list is expected, so that any ingredient is evidence enough. */
  isListExpected: boolean;
  /** True if the list so far stops short, so that even a separator is evidence. */
  isListUnfinished: boolean;
  previousListEnd: number | undefined;
  /** The start of the next field, if that is a list field. */
  nextListStart: number | undefined;
}

/** Tests for a row of a nutrition table or a recipe. */
function hasAmount(text: ScannedText, { end }: WordMatch): boolean {
  const following = text.key.slice(end, end + CONTEXT_LENGTH);
  return (
    NUTRIENT_AMOUNT_PATTERN.test(following) ||
    (!isLineStart(text, end) && RECIPE_AMOUNT_PATTERN.test(following))
  );
}

/** Tests for a word that is a whole line of a list, as opposed to a part of a name like 桃屋. */
function isWholeLine(text: ScannedText, { start, end }: WordMatch): boolean {
  const lineStart =
    /[(,]/.test(text.key.charAt(start - 1)) && !hasGapBefore(text, start) ? start - 1 : start;
  return (
    hasGapBefore(text, lineStart) && (hasGapBefore(text, end) || /[()]/.test(text.key.charAt(end)))
  );
}

function isWidelyPrinted(text: ScannedText, { start, word }: WordMatch): boolean {
  return WIDELY_PRINTED_PATTERN.test(word.key) && text.key.charAt(start - 1) !== '(';
}

/** Tests for the start of a recipe's sentence: キャベツ、豚肉、 before 卵を加えてください. */
function continuesAsSentence(text: ScannedText, { end }: Span): boolean {
  const nextWord = text.wordByStart[end + 1];
  return (
    text.key.charAt(end) === ',' &&
    nextWord !== undefined &&
    isFollowedByParticle(text, nextWord) &&
    !STATEMENT_PREDICATE_PATTERN.test(text.plain.slice(nextWord.end, nextWord.end + CONTEXT_LENGTH))
  );
}

/** Returns each list separator with the characters on both sides. */
function findSeparatorSpans(text: ScannedText, passage: Span): Span[] {
  return findMatches(getKey(text, passage), SEPARATOR_PATTERN).map((match) => {
    const index = passage.start + match.index;
    const start = index === passage.start || isLineStart(text, index) ? index : index - 1;
    return { start, end: Math.min(index + (match[0] === ')' ? 1 : 2), passage.end) };
  });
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

/** Finds the halves of words that another row has cut in two: 小⏎内容量 100g⏎麦粉. */
function findWordHalves(
  text: ScannedText,
  passage: Span,
  { previousListEnd, nextListStart }: StrayListContext,
): Span[] {
  const segments = splitSpan(passage, (index) => hasGapBefore(text, index));
  // A date does not turn V.B1 into V.B12, and ビタミンC is not the end of エビ.
  const canEndWord = (start: number): boolean =>
    !/\d/.test(text.key.charAt(start)) && !text.wordByStart[start]?.word.entry;
  return segments.filter(
    ({ start, end }) =>
      (previousListEnd !== undefined &&
        canEndWord(start) &&
        joinsWord(text, { start: previousListEnd, end: start })) ||
      (nextListStart !== undefined &&
        end === passage.end &&
        joinsWord(text, { start: end, end: nextListStart })),
  );
}

/**
 * Returns the part of `passage` that is ingredient list although no list heading leads to it, as
 * happens when OCR returns rows out of order or a second photo starts in the middle of the list.
 */
export function findStrayList(
  text: ScannedText,
  passage: Span,
  context: StrayListContext,
): StrayList | null {
  const ingredients = getLongestWords(text, passage).filter(
    (match) => isListedIngredient(text, match) && !hasAmount(text, match),
  );
  const separators = findSeparatorSpans(text, passage);
  const wordHalves = findWordHalves(text, passage, context);
  const isExpectedAt = ({ start }: Span): boolean =>
    context.isListExpected && start >= context.valueEnd;

  const continuesList =
    wordHalves.length > 0 || (context.isListUnfinished && separators.some(isExpectedAt));
  const hasPlainItem = ingredients.some(
    (match) =>
      canStandAlone(match.word) &&
      !isWidelyPrinted(text, match) &&
      (isExpectedAt(match) || isWholeLine(text, match)),
  );
  const hasSeparatedItems =
    ingredients.length > 0 &&
    separators.some(({ end }) => text.key.charAt(end - 1) !== ')') &&
    !continuesAsSentence(text, passage);
  if (!continuesList && !hasPlainItem && !hasSeparatedItems) {
    return null;
  }
  // On the heading's own line, the 桃 of 桃屋 and the bracket of (100g当たり) are the field's value.
  const items = ingredients.filter(
    (match) =>
      match.start >= context.valueEnd || canStandAlone(match.word) || isWholeLine(text, match),
  );
  const itemSeparators = separators.filter(
    ({ start }) => start >= context.valueEnd || (items[0]?.start ?? Infinity) < context.valueEnd,
  );
  const evidence = [...items, ...itemSeparators, ...wordHalves];
  if (evidence.length === 0) {
    return null;
  }
  const span = trimToEvidence(text, passage, evidence);
  const leadsIntoList = context.nextListStart !== undefined && span.end === passage.end;
  const isCertain =
    continuesList ||
    items.some(isExpectedAt) ||
    (hasSeparatedItems && (leadsIntoList || items.length >= MIN_CERTAIN_ITEM_COUNT));
  return { ...span, isDoubtful: !isCertain };
}
