import { memoizeByIdentity } from '@/domain/caching/memoizeByIdentity';
import { type Allergen, getAllAllergens, getAllergen } from '@/domain/dictionary/allergens';
import { getEntry } from '@/domain/dictionary/entries';
import type { AdditiveMatch, AllergenMatch, LabelAnalysis } from '@/domain/label/labelAnalysis';
import { foldCharacter } from '@/domain/label/text/characterFolding';
import type { AvoidList } from '@/domain/profile/profile';
import { toSearchKey } from '@/domain/text/searchKey';

import type { AdditiveAvoidHit, AllergenAvoidHit, WordAvoidHit } from './avoidHit';

/** Names of only some foods of an allergen, which someone can avoid while eating the others. */
const PARTIAL_ALLERGEN_NAMES = [
  'あひる卵',
  'うずら卵',
  'バター',
  'バターオイル',
  'チーズ',
  'アイスクリーム',
];

const LEADING_KANJI_PATTERN = /^[一-鿿]/;
const KANA_PAIR_PATTERN = /^[ぁ-ー]{2}$/;

/** Also folds look-alike characters, so that ヘーゼルナッツ is found when its ー is read as the kanji 一. */
function toWordKey(text: string): string {
  return toSearchKey(text).replace(/./g, foldCharacter);
}

/** Keeps one of the words that share a key. An empty key would match every ingredient. */
const getWordKeys = memoizeByIdentity((words: string[]) => {
  const wordsByKey = new Map(words.map((word) => [toWordKey(word), word]));
  wordsByKey.delete('');
  return Array.from(wordsByKey, ([key, word]) => ({ key, word }));
});

const getListTokens = memoizeByIdentity(({ ingredients, ingredientNotes }: LabelAnalysis) => {
  const tokens = [...ingredients, ...ingredientNotes];
  const keys = tokens.map(({ text }) => toWordKey(text));
  // A key has no whitespace, so no word matches across two tokens.
  return { tokens, keys, joinedKeys: keys.join('\n') };
});

const getTextKey = memoizeByIdentity(({ text }: LabelAnalysis) => toWordKey(text));

/**
 * Confirms a match of keys. A kana that continues a kana word is not a misread kanji: 一味 is not in
 * カレー味.
 */
function isPrintedAsWord(text: string, word: string, wordKey: string): boolean {
  if (!LEADING_KANJI_PATTERN.test(word)) {
    return true;
  }
  const unfoldedText = toSearchKey(text);
  const textKey = toWordKey(text);
  return textKey
    .split('')
    .some(
      (_, index) =>
        textKey.startsWith(wordKey, index) &&
        !KANA_PAIR_PATTERN.test(unfoldedText.substring(index - 1, index + 1)),
    );
}

export function findWordHits(analysis: LabelAnalysis, words: string[]): WordAvoidHit[] {
  if (words.length === 0) {
    return [];
  }
  const { tokens, keys, joinedKeys } = getListTokens(analysis);
  return getWordKeys(words)
    .filter(({ key }) => joinedKeys.includes(key))
    .map(({ key, word }): WordAvoidHit => {
      const ingredients = tokens
        .filter((_, index) => keys[index]?.includes(key))
        .filter(({ text }) => isPrintedAsWord(text, word, key));
      const ranges = ingredients.map(({ range }) => range);
      return { type: 'word', id: `word:${key}`, word, key, ingredients, ranges };
    })
    .filter(({ ingredients }) => ingredients.length > 0);
}

const getSynonymKeys = memoizeByIdentity((allergen: Allergen) =>
  [...allergen.names, ...allergen.spellingVariants, ...allergen.kanaAliases, allergen.englishName]
    .filter((name) => !PARTIAL_ALLERGEN_NAMES.includes(name))
    .map(toWordKey),
);

function isAllergenName(wordKey: string): boolean {
  return getAllAllergens().some((allergen) => getSynonymKeys(allergen).includes(wordKey));
}

/**
 * Returns the words that the label prints although no item of its list holds them. The name of an
 * allergen is left to the matcher, which knows that 直射日光をさけ is not salmon.
 */
export function findMentionedWords(analysis: LabelAnalysis, words: string[]): string[] {
  const { joinedKeys } = getListTokens(analysis);
  return getWordKeys(words)
    .filter(({ key }) => getTextKey(analysis).includes(key))
    .filter(({ key }) => !joinedKeys.includes(key) && !isAllergenName(key))
    .filter(({ key, word }) => isPrintedAsWord(analysis.text, word, key))
    .map(({ word }) => word);
}

/** Includes an allergen that a word names, so that the word ピーナッツ also finds 落花生. */
export const getAvoidedAllergenIds = memoizeByIdentity((avoidList: AvoidList) => {
  const wordKeys = new Set(avoidList.avoidWords.map(toWordKey));
  const namedAllergens = getAllAllergens().filter((allergen) =>
    getSynonymKeys(allergen).some((key) => wordKeys.has(key)),
  );
  return new Set([...avoidList.avoidAllergenIds, ...namedAllergens.map(({ id }) => id)]);
});

function listNames(match: AllergenMatch | AdditiveMatch): string[] {
  if ('entryId' in match) {
    const entries = [match.entryId, ...match.useEntryIds].map(getEntry);
    const names = entries.flatMap((entry) => [...entry.names, ...entry.spellingVariants]);
    return [...names, match.matchedText];
  }
  const { names, spellingVariants } = getAllergen(match.allergenId);
  const declarations = match.occurrences.filter(({ matchType }) => matchType === 'declared');
  return [...names, ...spellingVariants, ...declarations.map(({ text }) => text)];
}

const getNameKeys = memoizeByIdentity((match: AllergenMatch | AdditiveMatch) =>
  listNames(match).map(toWordKey),
);

export function isNameOfItem(
  { key }: WordAvoidHit,
  { match }: AllergenAvoidHit | AdditiveAvoidHit,
): boolean {
  return getNameKeys(match).includes(key);
}

export function isOnlyInAdditives(
  wordHit: WordAvoidHit,
  additiveHits: AdditiveAvoidHit[],
): boolean {
  return wordHit.ranges.every(({ start }) =>
    additiveHits.some(({ match }) => match.ranges.some((range) => range.start === start)),
  );
}
