import { createLazyGetter } from '@/domain/dictionary/createLazyGetter';

import type { Ingredient } from '../additives/classifyItems';
import type { Position } from '../additives/findPositions';
import commonAdditiveNames from '../data/commonAdditiveNames.json';
import { isDefiniteTerm } from '../lexicon/allergenTerms';
import { CONFUSABLE_COST, getEditDistance } from '../lexicon/editDistance';
import { isUseName, type Word } from '../lexicon/lexicon';
import { toKey } from '../text/normalizeText';
import { findSimilarWords } from './findSimilarWords';

/** A shorter name is one edit from too many other words. */
const LONG_NAME_LENGTH = 5;
const MIN_CONFUSABLE_TERM_LENGTH = 3;
/** The share of a name's characters that may differ where only an additive can stand. */
const COMMON_NAME_EDIT_RATIO = 0.5;
const RARE_NAME_EDIT_RATIO = 0.25;

const SALT_PATTERN = /(?:na|k|ca|mg|ナトリウム|カリウム|カルシウム|マグネシウム)$/;
const ABBREVIATION_PATTERN = /^[a-z]{1,3}$/;
const DIGITS_PATTERN = /\d+/;

/** The most frequently printed name has rank 0. */
const getRankByKey = createLazyGetter(
  () => new Map(commonAdditiveNames.names.map((name, rank) => [toKey(name), rank])),
);

function getRank({ key }: Word): number {
  return getRankByKey().get(key) ?? commonAdditiveNames.names.length;
}

function getMaxAdditiveDistance(word: Word, position: Position): number {
  const { key, entry, ambiguity } = word;
  if (entry === null || position === 'beforeSlash' || ABBREVIATION_PATTERN.test(key)) {
    return 0;
  }
  const isCommon = getRankByKey().has(key);
  if (position === 'afterSlash') {
    return (
      key.length * (isCommon ? COMMON_NAME_EDIT_RATIO : RARE_NAME_EDIT_RATIO) -
      (isCommon ? CONFUSABLE_COST : 0)
    );
  }
  const isDistinctive =
    key.length >= LONG_NAME_LENGTH || (isCommon && isUseName(word) && key.length > 2);
  return ambiguity !== 'usuallyFood' && isDistinctive ? 1 : 0;
}

/** A compound gets no whole edit, which would turn 大麦でん粉 into 小麦でん粉. */
function getMaxAllergenDistance({ key, allergenTerms }: Word): number {
  const term = allergenTerms.find(isDefiniteTerm);
  if (term === undefined || key.length < MIN_CONFUSABLE_TERM_LENGTH) {
    return 0;
  }
  return key.length >= LONG_NAME_LENGTH &&
    term.kind !== 'compound' &&
    term.kind !== 'derived' &&
    term.kind !== 'synonym'
    ? 1
    : CONFUSABLE_COST;
}

/** 赤2 and 赤3, or 乳酸Na and 乳酸Ca, are different substances however near their names are. */
function changesSubstance(key: string, intendedKey: string): boolean {
  const intendedDigits = DIGITS_PATTERN.exec(intendedKey)?.[0];
  const salt = SALT_PATTERN.exec(key)?.[0];
  return (
    (intendedDigits !== undefined && intendedDigits !== DIGITS_PATTERN.exec(key)?.[0]) ||
    (salt !== undefined && !intendedKey.endsWith(salt))
  );
}

/** Returns the word that `key` is probably a misread of, at the position of `ingredient`. */
export function findIntendedWord(
  key: string,
  { position, parentAdditive }: Ingredient,
): Word | undefined {
  const [best, secondBest] = findSimilarWords(key)
    .flatMap((word) => {
      const maxDistance = Math.max(
        getMaxAdditiveDistance(word, position),
        getMaxAllergenDistance(word),
      );
      if (
        maxDistance === 0 ||
        Math.abs(word.key.length - key.length) > maxDistance ||
        changesSubstance(key, word.key)
      ) {
        return [];
      }
      const distance = getEditDistance(key, word.key);
      const fitsUse = Boolean(
        word.entry?.use && word.entry.use.id === parentAdditive?.entry?.use?.id,
      );
      return distance <= maxDistance
        ? { word, cost: distance - (fitsUse ? CONFUSABLE_COST / 2 : 0) }
        : [];
    })
    .sort(
      (first, second) => first.cost - second.cost || getRank(first.word) - getRank(second.word),
    );
  // Frequency must not choose between two salts such as 亜硫酸Na and 亜硝酸Na.
  const isAmbiguousSalt =
    secondBest?.cost === best?.cost &&
    secondBest?.word.entry !== best?.word.entry &&
    SALT_PATTERN.test(key);
  return isAmbiguousSalt ? undefined : best?.word;
}
