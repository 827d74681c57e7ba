import { canStandAlone } from '../lexicon/lexicon';
import type { ScannedText, WordMatch } from '../lexicon/scanWords';
import { hasGapBefore, isClauseBoundary, type Span } from '../text/normalizedText';

interface GapContext {
  index: number;
  itemStart: number;
  /** The known word that runs across the gap, if any: 乳化剤 in 乳⏎化剤. */
  spanningWord: WordMatch | undefined;
  hasCommas: boolean;
}

function isItemBoundary(
  list: ScannedText,
  { index, itemStart, spanningWord, hasCommas }: GapContext,
): boolean {
  const gap = list.gaps[index];
  const left = list.wordByEnd[index];
  const right = list.wordByStart[index];
  const isBetweenWords =
    left !== undefined &&
    right !== undefined &&
    canStandAlone(left.word) &&
    canStandAlone(right.word) &&
    isClauseBoundary(list, right.end);

  if (spanningWord === undefined) {
    const isSeparator = !hasCommas || gap === 'blankLine' || gap === 'omission';
    return isSeparator || (isBetweenWords && left.start === itemStart);
  }
  // マス in カカオ⏎マス is a word only as a whole item.
  if (!isBetweenWords || right.word.allergenTerms.some(({ isWholeItem }) => isWholeItem)) {
    return false;
  }
  // In 大豆⏎乳, the word 豆乳 would leave half of 大豆 behind.
  if (left.start < spanningWord.start || right.end > spanningWord.end) {
    return true;
  }
  const isTwoWords = left.start === spanningWord.start && right.end === spanningWord.end;
  return isTwoWords && (!hasCommas || (gap !== 'lineBreak' && spanningWord.word.entry === null));
}

/**
 * Splits the text between two delimiters at the whitespace that separates items. In a list with
 * commas whitespace is usually a line wrap; in a list without, it is usually the separator.
 */
export function splitAtGaps(list: ScannedText, span: Span, hasCommas: boolean): Span[] {
  const itemSpans: Span[] = [];
  let itemStart = span.start;
  let furthestWord: WordMatch | undefined;
  for (let index = span.start; index < span.end; index += 1) {
    if (index > itemStart && hasGapBefore(list, index)) {
      const spanningWord = furthestWord && furthestWord.end > index ? furthestWord : undefined;
      if (isItemBoundary(list, { index, itemStart, spanningWord, hasCommas })) {
        itemSpans.push({ start: itemStart, end: index });
        itemStart = index;
        furthestWord = undefined;
      }
    }
    const match = list.wordByStart[index];
    if (match !== undefined && match.end > (furthestWord?.end ?? 0)) {
      furthestWord = match;
    }
  }
  return [...itemSpans, { start: itemStart, end: span.end }];
}
