import { findWord, isUseName } from '../lexicon/lexicon';
import { getLongestWords, type ScannedText, type WordMatch } from '../lexicon/scanWords';
import { getKey, hasGapBefore, type Span } from '../text/normalizedText';

/** 乳化剤 or カラメル色素 is a complete name wherever it stands, unlike 乳酸 or 酵素. */
function isSelfDelimiting({ word }: WordMatch): boolean {
  return (
    word.ambiguity === 'none' && (isUseName(word) ? word.key !== '酵素' : word.key.endsWith('色素'))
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

/**
 * Splits an item that lost a separator around the additive names in it: 食塩乳化剤, カラメル
 * カロチノイド. A name counts only if both of its ends are certain, so an unlisted ○○酸Na never
 * matches the shorter ○○酸.
 */
export function splitRunOnItem(list: ScannedText, item: Span): Span[] {
  if (findWord(getKey(list, item))?.isIngredient) {
    return [item];
  }
  const words = getLongestWords(list, item);
  const names = words.filter((match, index) => {
    const hasCertainStart =
      match.start === item.start ||
      hasGapBefore(list, match.start) ||
      areSeparateNames(words[index - 1], match);
    const hasCertainEnd =
      match.end === item.end ||
      hasGapBefore(list, match.end) ||
      areSeparateNames(match, words[index + 1]);
    return (
      match.word.entry !== null &&
      match.word.key.length > 1 &&
      (isSelfDelimiting(match) || (hasCertainStart && hasCertainEnd))
    );
  });
  if (names.every(({ word }) => word.ambiguity === 'usuallyFood')) {
    return [item];
  }
  const boundaries = [
    ...new Set([item.start, ...names.flatMap(({ start, end }) => [start, end]), item.end]),
  ];
  return boundaries.slice(1).map((end, index) => ({ start: boundaries[index] ?? item.start, end }));
}
