import { createLazyGetter } from '@/domain/caching/createLazyGetter';

import { findSimilarWords, getAdditiveIndex, getAllergenIndex } from './findSimilarWords';
import type { Ingredient } from '../additives/ingredient';
import { findSalt } from '../additives/qualifiers';
import commonAdditiveNames from '../data/commonAdditiveNames.json';
import { isLegalName } from '../lexicon/allergenTerms';
import { CONFUSABLE_COST, getEditDistance } from '../lexicon/editDistance';
import { isUse, type Word } from '../lexicon/lexicon';
import { toKey } from '../text/characterFolding';

/** A shorter name is one edit from too many other words. */
const LONG_NAME_LENGTH = 5;
const MIN_NAME_LENGTH = 3;
/** The share of a name's characters that may differ where an additive is expected. */
const COMMON_NAME_EDIT_RATIO = 0.5;
const RARE_NAME_EDIT_RATIO = 0.25;
/** Less than any edit, so that the context only decides between near ties. */
const CONTEXT_BONUS = 0.3;

/** VC or CMC. */
const ABBREVIATION_PATTERN = /^[a-z]{1,3}$/;
/** What tells the members of a series apart: the 102 of 赤102, the B1 or C of a vitamin. */
const DESIGNATION_PATTERN = /[a-z]?\d+|(?<=ビタミン)[a-z]/;
const DIGITS_PATTERN = /\d+/;

/** The most frequently printed name has rank 0. */
const getRankByKey = createLazyGetter(
  () => new Map(commonAdditiveNames.names.map((name, rank) => [toKey(name), rank])),
);

function getRank({ key }: Word): number {
  return getRankByKey().get(key) ?? commonAdditiveNames.names.length;
}

function getMaxAdditiveDistance(
  { key, entry, ambiguity }: Word,
  isAdditiveExpected: boolean,
): number {
  const isCommon = getRankByKey().has(key);
  if (ABBREVIATION_PATTERN.test(key)) {
    return 0;
  }
  if (isAdditiveExpected) {
    return isCommon
      ? Math.max(1, (key.length - 1) * COMMON_NAME_EDIT_RATIO)
      : key.length * RARE_NAME_EDIT_RATIO;
  }
  const isDistinctive =
    key.length >= LONG_NAME_LENGTH || (isCommon && isUse(entry) && key.length >= MIN_NAME_LENGTH);
  return ambiguity !== 'usuallyFood' && isDistinctive ? 1 : 0;
}

/** 赤2 and 赤3, or 乳酸Na and 乳酸Ca, are different substances however near their names are. */
function changesSubstance(key: string, intendedKey: string): boolean {
  const designation = DESIGNATION_PATTERN.exec(intendedKey)?.[0] ?? '';
  const changesDigits =
    DIGITS_PATTERN.test(designation) &&
    DIGITS_PATTERN.exec(designation)?.[0] !== DIGITS_PATTERN.exec(key)?.[0];
  return changesDigits || !key.includes(designation) || !intendedKey.endsWith(findSalt(key) ?? '');
}

/** Tests the word against the brackets: a use has a bracket, and a substance in one has that use. */
function fitsContext({ entry }: Word, { item, parent }: Ingredient): boolean {
  const printedUseId = parent?.entry?.use?.id;
  return entry?.kind === 'useName'
    ? item.children[0]?.declaration === null
    : printedUseId !== undefined && entry?.use?.id === printedUseId;
}

/** Returns the additive name that `key` is probably a misread of, at the position of `ingredient`. */
export function findIntendedAdditive(key: string, ingredient: Ingredient): Word | undefined {
  const [best, secondBest] = findSimilarWords(getAdditiveIndex(), key)
    .flatMap((word) => {
      const maxDistance = Math.min(
        getMaxAdditiveDistance(word, ingredient.isAdditiveExpected),
        key.length * COMMON_NAME_EDIT_RATIO,
      );
      if (maxDistance === 0 || changesSubstance(key, word.key)) {
        return [];
      }
      const distance = getEditDistance(key, word.key, maxDistance);

      return distance <= maxDistance
        ? { word, cost: distance - (fitsContext(word, ingredient) ? CONTEXT_BONUS : 0) }
        : [];
    })
    .sort(
      (first, second) => first.cost - second.cost || getRank(first.word) - getRank(second.word),
    );
  if (best === undefined) {
    return undefined;
  }
  // Frequency must not choose between two salts: 亜硫酸Na and 亜硝酸Na, クエン酸Na and クエン酸Ca.
  const isTie = secondBest?.cost === best.cost && secondBest.word.entry !== best.word.entry;
  return isTie && findSalt(best.word.key) && findSalt(secondBest.word.key) ? undefined : best.word;
}

/** Only a long legal name allows a whole edit, which would turn 大麦でん粉 into 小麦でん粉. */
export function findIntendedAllergenTerm(key: string): Word | undefined {
  return findSimilarWords(getAllergenIndex(), key).find((word) => {
    const isLongLegalName =
      word.key.length >= LONG_NAME_LENGTH && word.allergenTerms.some(isLegalName);
    const maxDistance = isLongLegalName ? 1 : CONFUSABLE_COST;
    return (
      word.key.length >= MIN_NAME_LENGTH &&
      getEditDistance(key, word.key, maxDistance) <= maxDistance
    );
  });
}
