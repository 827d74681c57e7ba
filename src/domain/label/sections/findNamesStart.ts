import { isAllergenName, type RunName } from './findNameRuns';
import { isBullet } from './wordContext';
import { isUse } from '../lexicon/lexicon';
import type { ScannedText } from '../lexicon/scanWords';
import { isListSeparator } from '../text/characterFolding';
import { isClauseBoundary, isLineStart } from '../text/normalizedText';

const TOPIC_LENGTH = 5;
/** The words before the names of a sentence: 本品は、, 同じラインで, 特定原材料中、. */
const TOPIC_PATTERN = /(?:は|のうち|(?:ライン|工場|設備|施設)で|中(?=[、,]))[、,]?$/;

/** Walks left from the last name for as long as `isJoined` accepts the name before. */
function findChainStart(
  run: RunName[],
  isJoined: (previous: RunName, name: RunName) => boolean,
): number {
  let start = 0;
  for (let index = run.length - 1; index >= 0; index -= 1) {
    const name = run[index];
    const previous = run[index - 1];
    start = name?.start ?? start;
    if (name === undefined || previous === undefined || !isJoined(previous, name)) {
      break;
    }
  }
  return start;
}

function isLegalAllergenName({ word }: RunName): boolean {
  return word.allergenTerms.some(({ kind }) => kind === 'name');
}

/** In バター・保存料不使用, a list typed with ・ runs into a claim about the additive alone. */
function isConjoined(previous: RunName, name: RunName): boolean {
  const isFoodBeforeUse =
    isUse(name.word.entry) && !isUse(previous.word.entry) && !isLegalAllergenName(previous);
  return name.connector === 'conjunction' && !isFoodBeforeUse;
}

/** A statement enumerates allergens or uses, so 小麦粉 before a comma is an item of the list. */
function isEnumerated(previous: RunName, name: RunName): boolean {
  const isSameClass = isUse(name.word.entry)
    ? isUse(previous.word.entry)
    : isAllergenName(previous) && name.word.allergenTerms.length > 0;
  return isConjoined(previous, name) || (name.connector === 'comma' && isSameClass);
}

/** Every name before 含む is contained, back to a line that nothing joins to the one before. */
export function findContainedNamesStart(text: ScannedText, run: RunName[]): number {
  return findChainStart(
    run,
    (_previous, name) => name.connector !== 'none' || !isLineStart(text, name.start),
  );
}

function followsTopic(text: ScannedText, index: number): boolean {
  return TOPIC_PATTERN.test(text.plain.slice(Math.max(0, index - TOPIC_LENGTH), index));
}

/**
 * Returns where the names of a statement start within `run`. In 砂糖、卵、乳不使用 the list runs
 * into the statement, so names before a comma belong to it only if they start a sentence and it
 * has no ・ of its own.
 */
export function findNamesStart(text: ScannedText, run: RunName[], listStarts: Set<number>): number {
  const conjoinedStart = findChainStart(run, isConjoined);
  const lastNameStart = run.at(-1)?.start ?? conjoinedStart;
  if (listStarts.has(conjoinedStart)) {
    // 原材料名 くるみ・食塩不使用 is a list typed with ・.
    return lastNameStart;
  }
  const start = findChainStart(run, isEnumerated);
  const startsSentence =
    conjoinedStart === lastNameStart &&
    isClauseBoundary(text, start) &&
    (!isListSeparator(text.key.charAt(start - 1)) || isBullet(text, start - 1)) &&
    !listStarts.has(start);
  return startsSentence || followsTopic(text, start) ? start : conjoinedStart;
}
