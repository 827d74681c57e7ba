import { findWord, isUseName } from '../lexicon/lexicon';
import { getLongestWords, type ScannedText, type WordMatch } from '../lexicon/scanWords';
import { getKey, hasGapBefore, type Span } from '../text/normalizedText';
import type { Position } from './findPositions';
import { isQualifier } from './isQualifier';

const SELF_DELIMITING_PATTERN = /^加工|(?:色素|多糖類)$/;

/** 乳化剤 or カラメル色素 is a complete name wherever it stands, unlike 乳酸 or 酵素. */
function isSelfDelimiting({ word }: WordMatch): boolean {
  return (
    word.ambiguity === 'none' &&
    (isUseName(word) ? word.key !== '酵素' : SELF_DELIMITING_PATTERN.test(word.key))
  );
}

/** Tests whether `left` and `right` are two names, as opposed to one unlisted salt: グルコン酸銅. */
function areSeparateNames(left: WordMatch | undefined, right: WordMatch | undefined): boolean {
  return (
    left !== undefined &&
    left.end === right?.start &&
    [left, right].every(({ word }) => word.isIngredient && word.key.length > 1) &&
    (!left.word.key.endsWith('酸') || isSelfDelimiting(right))
  );
}

/** An acid at the end of a line usually continues on the next: 乳酸⏎発酵卵白. */
function isWrappedAcid(list: ScannedText, { end, word }: WordMatch): boolean {
  return (
    word.key.endsWith('酸') && list.gaps[end] === 'lineBreak' && !list.wordByStart[end]?.word.entry
  );
}

/**
 * Splits an item that lost a separator around the additive names in it: 食塩乳化剤, カラメル
 * カロチノイド. A name counts only if both of its ends are certain, so an unlisted ○○酸Na never
 * matches the shorter ○○酸.
 */
export function splitRunOnItem(list: ScannedText, item: Span, position: Position): Span[] {
  if (findWord(getKey(list, item))?.isIngredient) {
    return [item];
  }
  const hasQualifier = ({ end }: Span): boolean => isQualifier(list.key.slice(end, item.end));
  const words = getLongestWords(list, item);
  const names = words.filter((match, index) => {
    const hasCertainStart =
      match.start === item.start ||
      hasGapBefore(list, match.start) ||
      areSeparateNames(words[index - 1], match);
    const hasCertainEnd =
      match.end === item.end ||
      (hasGapBefore(list, match.end) && !isWrappedAcid(list, match)) ||
      areSeparateNames(match, words[index + 1]) ||
      hasQualifier(match);
    return (
      match.word.entry !== null &&
      match.word.key.length > 1 &&
      (isSelfDelimiting(match) || (hasCertainStart && hasCertainEnd))
    );
  });
  if (
    !names.some(
      (name) =>
        position === 'afterSlash' || name.word.ambiguity !== 'usuallyFood' || hasQualifier(name),
    )
  ) {
    return [item];
  }
  const boundaries = [
    ...new Set([item.start, ...names.flatMap(({ start, end }) => [start, end]), item.end]),
  ];
  return boundaries.slice(1).map((end, index) => ({ start: boundaries[index] ?? item.start, end }));
}
