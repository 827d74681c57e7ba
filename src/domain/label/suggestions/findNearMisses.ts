import type { Ingredient } from '../additives/classifyItems';
import type { ItemHit } from '../allergens/matchListAllergens';
import type { Item } from '../items/parseItems';
import { isDefiniteTerm } from '../lexicon/allergenTerms';
import { findWord, type Word } from '../lexicon/lexicon';
import { getLongestWords, type ScannedText } from '../lexicon/scanWords';
import { getPrintedText } from '../text/labelToken';
import { getKey, hasGapBefore, splitSpan, type Span } from '../text/normalizedText';
import { findIntendedWord } from './findIntendedWord';

/** Unknown text that is probably `word`. */
export interface NearMiss extends Span {
  item: Item;
  word: Word;
  replacement: string;
}

const MIN_KEY_LENGTH = 2;
const MAX_KEY_LENGTH = 32;
const MIN_EMBEDDED_NAME_LENGTH = 4;

function findMisspelling(list: ScannedText, span: Span, ingredient: Ingredient): NearMiss[] {
  const key = getKey(list, span);
  if (key.length < MIN_KEY_LENGTH || key.length > MAX_KEY_LENGTH || findWord(key)?.isIngredient) {
    return [];
  }
  const word = findIntendedWord(key, ingredient);
  return word
    ? [
        {
          start: span.start,
          end: span.end,
          item: ingredient.item,
          word,
          replacement: word.spelling,
        },
      ]
    : [];
}

/** Offers the separators that would free a whole additive name from the text around it. */
function findEmbeddedName(list: ScannedText, ingredient: Ingredient): NearMiss[] {
  const { start, end, item } = ingredient;
  const names = getLongestWords(list, ingredient).filter(
    ({ word }) => word.entry !== null && word.key.length >= MIN_EMBEDDED_NAME_LENGTH,
  );
  const pieces = splitSpan(ingredient, (index) =>
    names.some((name) => name.start === index || name.end === index),
  );
  const replacement = pieces.map((piece) => getPrintedText(list, piece)).join('、');
  return names[0] && pieces.length > 1
    ? [{ start, end, item, word: names[0].word, replacement }]
    : [];
}

export function findNearMisses(list: ScannedText, ingredient: Ingredient): NearMiss[] {
  const wholeMisses = findMisspelling(list, ingredient, ingredient);
  if (
    wholeMisses.length > 0 ||
    ingredient.position !== 'afterSlash' ||
    ingredient.item.declaration !== null
  ) {
    return wholeMisses;
  }
  // Text from a neighboring column often shares an item with the name.
  const pieces = splitSpan(ingredient, (index) => hasGapBefore(list, index));
  const pieceMisses =
    pieces.length > 1 ? pieces.flatMap((piece) => findMisspelling(list, piece, ingredient)) : [];
  return pieceMisses.length > 0 || ingredient.end - ingredient.start > MAX_KEY_LENGTH
    ? pieceMisses
    : findEmbeddedName(list, ingredient);
}

/** An additive waits for the user to accept its suggestion, but an allergen must not. */
export function toUncertainHits({ start, end, item, word }: NearMiss): ItemHit[] {
  return word.allergenTerms
    .filter(isDefiniteTerm)
    .map((term) => ({ start, end, item, term, matchType: 'uncertain' }));
}
