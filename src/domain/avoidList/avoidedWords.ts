import { getAllergen } from '@/domain/dictionary/allergens';
import { getEntry } from '@/domain/dictionary/entries';
import type { AdditiveMatch, AllergenMatch, LabelAnalysis } from '@/domain/label/labelAnalysis';
import { foldCharacter } from '@/domain/label/text/characterFolding';
import { toSearchKey } from '@/domain/text/searchKey';

import type { AdditiveAvoidHit, AllergenAvoidHit, WordAvoidHit } from './avoidHit';
import { memoizeByIdentity } from './memoizeByIdentity';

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

const getIngredientKeys = memoizeByIdentity(({ ingredients }: LabelAnalysis) => {
  const keys = ingredients.map(({ text }) => toWordKey(text));
  // A key has no whitespace, so no word matches across two ingredients.
  return { keys, joinedKeys: keys.join('\n') };
});

export function findWordHits(analysis: LabelAnalysis, words: string[]): WordAvoidHit[] {
  if (words.length === 0) {
    return [];
  }
  const { keys, joinedKeys } = getIngredientKeys(analysis);
  return getWordKeys(words)
    .filter(({ key }) => joinedKeys.includes(key))
    .map(({ key, word }) => {
      const ingredients = analysis.ingredients.filter((_, index) => keys[index]?.includes(key));
      const ranges = ingredients.map(({ range }) => range);
      return { type: 'word', id: `word:${key}`, word, key, ingredients, ranges };
    });
}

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

export function namesItem(
  { key }: WordAvoidHit,
  { match }: AllergenAvoidHit | AdditiveAvoidHit,
): boolean {
  return getNameKeys(match).includes(key);
}

export function occursOnlyIn(wordHit: WordAvoidHit, additiveHits: AdditiveAvoidHit[]): boolean {
  return wordHit.ranges.every(({ start }) =>
    additiveHits.some(({ match }) => match.ranges.some((range) => range.start === start)),
  );
}
