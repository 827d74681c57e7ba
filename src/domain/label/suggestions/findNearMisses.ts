import { findIntendedAdditive, findIntendedAllergenTerm } from './findIntendedWord';
import type { Ingredient } from '../additives/ingredient';
import { findSalt, isSeasoningSubgroup } from '../additives/qualifiers';
import type { Item } from '../items/parseItems';
import { findWord, type Word } from '../lexicon/lexicon';
import { getLongestWords, type ScannedText } from '../lexicon/scanWords';
import { ILLEGIBLE_CHARACTER, toKey, toKeyPattern } from '../text/characterFolding';
import { getPrintedText } from '../text/labelToken';
import { getKey, hasGapBefore, splitSpan, type Span } from '../text/normalizedText';

/** Unknown text that is probably `word`. */
export interface NearMiss extends Span {
  item: Item;
  word: Word;
  replacement: string;
}

const MIN_KEY_LENGTH = 2;
const MAX_KEY_LENGTH = 32;
const MIN_EMBEDDED_NAME_LENGTH = 4;
const SEASONING_KEY = '調味料';
/** 米でん粉 is a food, although it is near 加工でん粉. */
const FOOD_ENDING_PATTERN = toKeyPattern(
  /(?:でん粉|でんぷん|澱粉|調味[料液油]|アルコール|ソース|エキス|パウダー|ペースト|オイル|フレーク|粉末|果汁|[油脂糖品汁]){1,2}$/,
);

function findIntendedWord(key: string, ingredient: Ingredient): Word | undefined {
  if (key.length < MIN_KEY_LENGTH || key.length > MAX_KEY_LENGTH || findWord(key)?.isIngredient) {
    return undefined;
  }
  const looksLikeFood = FOOD_ENDING_PATTERN.test(key) && !key.includes(ILLEGIBLE_CHARACTER);
  const canBeAdditive =
    ingredient.position === 'afterSlash' || (ingredient.position === 'unmarked' && !looksLikeFood);
  const additiveWord = canBeAdditive ? findIntendedAdditive(key, ingredient) : undefined;
  return additiveWord ?? findIntendedAllergenTerm(key);
}

function createNearMisses({ start, end }: Span, item: Item, word: Word | undefined): NearMiss[] {
  return word ? [{ start, end, item, word, replacement: word.spelling }] : [];
}

/**
 * Offers the separators that would free a whole additive name from the text around it. Salts and
 * acids are left alone, since that text can make them another substance: 亜硝酸Na, クエン酸Na.
 */
function findEmbeddedName(list: ScannedText, ingredient: Ingredient): NearMiss[] {
  const { start, end, item, key } = ingredient;
  const names = getLongestWords(list, ingredient).filter(
    ({ word, end: nameEnd }) =>
      word.entry !== null &&
      !(word.key.endsWith('酸') && nameEnd < end) &&
      word.ambiguity !== 'usuallyFood' &&
      findSalt(word.key) === undefined &&
      word.key.length >= MIN_EMBEDDED_NAME_LENGTH,
  );
  const [firstName] = names;
  if (firstName === undefined || firstName.word.key === key || key.length > MAX_KEY_LENGTH) {
    return [];
  }
  const replacement = splitSpan(ingredient, (index) =>
    names.some((name) => name.start === index || name.end === index),
  )
    .map((piece) => getPrintedText(list, piece))
    .join('、');
  return [{ start, end, item, word: firstName.word, replacement }];
}

/** Finds a misread allergen before the ending of a food's name: the ボーク of ボーク調味料. */
function findMisreadStem({ start, key, item }: Ingredient): NearMiss[] {
  const stem = key.slice(0, FOOD_ENDING_PATTERN.exec(key)?.index ?? 0);
  const word = findWord(stem);
  return word?.allergenTerms[0]?.kind === 'misread'
    ? createNearMisses({ start, end: start + stem.length }, item, findWord(toKey(word.spelling)))
    : [];
}

/** Whatever is left of the name before (アミノ酸等), it was 調味料. */
function isDamagedSeasoning({ key, end, item, position }: Ingredient): boolean {
  const subgroup = end === item.end ? item.children[0] : undefined;
  return (
    position !== 'beforeSlash' &&
    key !== SEASONING_KEY &&
    key.length <= SEASONING_KEY.length + 1 &&
    subgroup !== undefined &&
    (isSeasoningSubgroup(subgroup.key) || subgroup.key.startsWith('アミ'))
  );
}

export function findNearMisses(list: ScannedText, ingredient: Ingredient): NearMiss[] {
  const { key, item, position, isAdditiveExpected } = ingredient;
  const word = isDamagedSeasoning(ingredient)
    ? findWord(SEASONING_KEY)
    : findIntendedWord(key, ingredient);
  if (word !== undefined || item.declaration !== null) {
    return createNearMisses(ingredient, item, word);
  }
  if (!isAdditiveExpected) {
    return findMisreadStem(ingredient);
  }
  // Text from a neighboring column often shares an item with the name.
  const pieces =
    position === 'afterSlash' ? splitSpan(ingredient, (index) => hasGapBefore(list, index)) : [];
  const pieceMisses =
    pieces.length > 1
      ? pieces.flatMap((piece) =>
          createNearMisses(piece, item, findIntendedWord(getKey(list, piece), ingredient)),
        )
      : [];
  return pieceMisses.length > 0 ? pieceMisses : findEmbeddedName(list, ingredient);
}
