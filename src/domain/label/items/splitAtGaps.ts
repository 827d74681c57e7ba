import { isDefiniteTerm } from '../lexicon/allergenTerms';
import { canStandAlone, isUse } from '../lexicon/lexicon';
import type { ScannedText, WordMatch } from '../lexicon/scanWords';
import { isClauseBoundary, type Gap, type Span } from '../text/normalizedText';

/** 香料 and 酵素 also end longer names. */
const MIN_DISTINCTIVE_USE_LENGTH = 3;

interface GapContext {
  gap: Gap;
  hasCommas: boolean;
  itemStart: number;
  /** The possible items that end and start at the gap. */
  left: WordMatch | undefined;
  right: WordMatch | undefined;
}

function getGapContext(
  list: ScannedText,
  index: number,
  itemStart: number,
  hasCommas: boolean,
): GapContext {
  const gap = list.gaps[index] ?? 'none';
  const isTypedWithSpaces = !hasCommas && gap === 'space';
  const canBeItem = ({ word }: WordMatch): boolean =>
    isTypedWithSpaces ? word.isIngredient : canStandAlone(word);
  const left = list.wordByEnd[index];
  const right = list.wordByStart[index];
  return {
    gap,
    hasCommas,
    itemStart,
    left: left && canBeItem(left) ? left : undefined,
    right: right && canBeItem(right) && isClauseBoundary(list, right.end) ? right : undefined,
  };
}

function separatesUnknownText({ gap, hasCommas, itemStart, left, right }: GapContext): boolean {
  if (!hasCommas || gap === 'blankLine' || gap === 'omission') {
    return true;
  }
  if (right === undefined) {
    return false;
  }
  const { key, entry, ambiguity } = right.word;
  return (
    left?.start === itemStart ||
    (isUse(entry) && ambiguity === 'none' && key.length >= MIN_DISTINCTIVE_USE_LENGTH)
  );
}

function namesAllergen(match: WordMatch | undefined): boolean {
  return match !== undefined && match.word.allergenTerms.some(isDefiniteTerm);
}

/** Tests whether a gap is a separator although the known word `spanning` runs across it. */
function separatesKnownWord(
  list: ScannedText,
  spanning: WordMatch,
  { gap, hasCommas, itemStart, left, right }: GapContext,
): boolean {
  // The マス of カカオ⏎マス is a word only as a whole item.
  if (right?.word.allergenTerms.some(({ isWholeItem }) => isWholeItem)) {
    return false;
  }
  if (left === undefined || right === undefined) {
    // In オリーブ油 そば, the word 油そば takes just the end of an unknown item.
    const takesPartOfItem =
      (namesAllergen(right) && spanning.start > itemStart) ||
      (namesAllergen(left) && !isClauseBoundary(list, spanning.end));
    return takesPartOfItem && (!hasCommas || gap === 'blankLine');
  }
  // In 大豆⏎乳, the word 豆乳 would leave half of 大豆 behind.
  if (left.start < spanning.start || right.end > spanning.end) {
    return true;
  }
  const isTwoWords = left.start === spanning.start && right.end === spanning.end;
  return isTwoWords && (!hasCommas || (gap !== 'lineBreak' && spanning.word.entry === null));
}

/**
 * Splits the text between two delimiters at the whitespace that separates items. In a list with
 * commas whitespace is usually a line wrap; in a list without, it is usually the separator.
 */
export function splitAtGaps(list: ScannedText, span: Span, hasCommas: boolean): Span[] {
  const { gaps, wordByStart } = list;
  const itemSpans: Span[] = [];
  let itemStart = span.start;
  let furthestWord: WordMatch | undefined;
  for (let index = span.start; index < span.end; index += 1) {
    if (index > itemStart && gaps[index] !== 'none') {
      const context = getGapContext(list, index, itemStart, hasCommas);
      const isSeparator =
        furthestWord && furthestWord.end > index
          ? separatesKnownWord(list, furthestWord, context)
          : separatesUnknownText(context);
      if (isSeparator) {
        itemSpans.push({ start: itemStart, end: index });
        itemStart = index;
        furthestWord = undefined;
      }
    }
    const match = wordByStart[index];
    if (match !== undefined && match.end > (furthestWord?.end ?? 0)) {
      furthestWord = match;
    }
  }
  itemSpans.push({ start: itemStart, end: span.end });
  return itemSpans;
}
