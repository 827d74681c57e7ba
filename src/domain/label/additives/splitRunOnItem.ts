import type { Position } from './findPositions';
import { isQualifier } from './qualifiers';
import { isUse } from '../lexicon/lexicon';
import { getLongestWords, type ScannedText, type WordMatch } from '../lexicon/scanWords';
import { toKeyPattern } from '../text/characterFolding';
import { hasGapBefore, splitSpan, type Span } from '../text/normalizedText';

const SELF_DELIMITING_PATTERN = toKeyPattern(/^加工|(?:色素|多糖類)$/);
/** How the names of foods and uses end. No chemical name continues after one of these. */
const NAME_ENDING_PATTERN = toKeyPattern(
  /(?:[粉油糖塩汁品物液料剤酢脂節類等]|粉末|ダー|キス|スト)$/,
);
const NAME_ENDING_LENGTH = 2;
const MIN_DISTINCTIVE_LENGTH = 4;
const MAX_FRAGMENT_LENGTH = 2;
/** A name that also starts longer ones: 乳酸, 酵素. */
const WORD_FORMING_PATTERN = /^.[酸素]$/;

/** 乳化剤 or カラメル色素 is a complete name wherever it stands, unlike 乳酸 or 酵素. */
function isSelfDelimiting({ word }: WordMatch): boolean {
  return (
    word.ambiguity === 'none' &&
    (isUse(word.entry) ? word.key !== '酵素' : SELF_DELIMITING_PATTERN.test(word.key))
  );
}

/** Tests whether `left` and `right` are two names, as opposed to one unlisted salt or ester. */
function areSeparateNames(left: WordMatch | undefined, right: WordMatch | undefined): boolean {
  return (
    left !== undefined &&
    left.end === right?.start &&
    [left, right].every(({ word }) => word.isIngredient && word.key.length > 1) &&
    (!left.word.key.endsWith('酸') || isSelfDelimiting(right))
  );
}

/** A character or two beyond a line break are the rest of a misread name, unless they are a word. */
function isSeparatingGap(list: ScannedText, item: Span, index: number): boolean {
  const leavesFragment =
    (index - item.start <= MAX_FRAGMENT_LENGTH && list.wordByEnd[index]?.start !== item.start) ||
    (item.end - index <= MAX_FRAGMENT_LENGTH && list.wordByStart[index]?.end !== item.end);
  return hasGapBefore(list, index) && !(list.gaps[index] === 'lineBreak' && leavesFragment);
}

function hasCertainStart(
  list: ScannedText,
  item: Span,
  name: WordMatch,
  previous: WordMatch | undefined,
): boolean {
  const { start, word } = name;
  const preceding = list.key.slice(Math.max(item.start, start - NAME_ENDING_LENGTH), start);
  const isDistinctive =
    word.ambiguity === 'usuallyAdditive' ||
    (word.ambiguity === 'none' && word.key.length >= MIN_DISTINCTIVE_LENGTH);
  return (
    start === item.start ||
    isSeparatingGap(list, item, start) ||
    areSeparateNames(previous, name) ||
    (isDistinctive && NAME_ENDING_PATTERN.test(preceding))
  );
}

function hasQualifier(list: ScannedText, item: Span, name: WordMatch): boolean {
  return isQualifier(list.key.slice(name.end, item.end));
}

function hasCertainEnd(
  list: ScannedText,
  item: Span,
  name: WordMatch,
  next: WordMatch | undefined,
): boolean {
  const { end, word } = name;
  // A short name at the end of a line usually continues on the next: 乳酸⏎発酵卵白.
  const isWrapped =
    list.gaps[end] === 'lineBreak' &&
    WORD_FORMING_PATTERN.test(word.key) &&
    !list.wordByStart[end]?.word.entry;
  return (
    end === item.end ||
    (isSeparatingGap(list, item, end) && !isWrapped) ||
    areSeparateNames(name, next) ||
    hasQualifier(list, item, name)
  );
}

/** The less an additive is expected at `position`, the plainer the name must be. */
function justifiesSplit(
  list: ScannedText,
  item: Span,
  name: WordMatch,
  position: Position,
): boolean {
  switch (position) {
    case 'afterSlash':
      return true;
    case 'unmarked':
      return name.word.ambiguity !== 'usuallyFood' || hasQualifier(list, item, name);
    case 'beforeSlash':
      return name.end === item.end && isSelfDelimiting(name) && isUse(name.word.entry);
  }
}

/**
 * Splits an item that lost a separator around the additive names in it: 食塩乳化剤, カラメル
 * カロチノイド. A name counts only if both of its ends are certain, so an unlisted ○○酸Na never
 * matches the shorter ○○酸.
 */
export function splitRunOnItem(list: ScannedText, item: Span, position: Position): Span[] {
  const names = getLongestWords(list, item).filter(
    (name, index, words) =>
      name.word.entry !== null &&
      name.word.key.length > 1 &&
      (isSelfDelimiting(name) ||
        (hasCertainStart(list, item, name, words[index - 1]) &&
          hasCertainEnd(list, item, name, words[index + 1]))),
  );
  if (!names.some((name) => justifiesSplit(list, item, name, position))) {
    return [item];
  }
  const boundaries = new Set(names.flatMap(({ start, end }) => [start, end]));
  return splitSpan(item, (index) => boundaries.has(index));
}
