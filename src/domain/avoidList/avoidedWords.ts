import { getAllergen } from '@/domain/dictionary/allergens';
import { getEntry } from '@/domain/dictionary/entries';
import type { LabelAnalysis } from '@/domain/label/labelAnalysis';
import { toSearchKey } from '@/domain/text/searchKey';

import type { AdditiveAvoidHit, AllergenAvoidHit, WordAvoidHit } from './avoidHit';
import { memoizeByIdentity } from './memoizeByIdentity';

/** Keeps one of the words that share a key. An empty key would match every ingredient. */
const getWordKeys = memoizeByIdentity((words: string[]) => {
  const wordsByKey = new Map(words.map((word) => [toSearchKey(word), word]));
  wordsByKey.delete('');
  return Array.from(wordsByKey, ([key, word]) => ({ key, word }));
});

const getIngredientKeys = memoizeByIdentity(({ ingredients }: LabelAnalysis) => {
  const keys = ingredients.map(({ text }) => toSearchKey(text));
  // A search key has no whitespace, so no word matches across two ingredients.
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
      return { type: 'word', id: `word:${key}`, word, ingredients, ranges };
    });
}

function listNames(hit: AllergenAvoidHit | AdditiveAvoidHit): string[] {
  if (hit.type === 'additive') {
    const { names, spellingVariants } = getEntry(hit.id);
    return [...names, ...spellingVariants, hit.match.matchedText];
  }
  const { names, spellingVariants } = getAllergen(hit.id);
  const declarations = hit.match.occurrences.filter(({ matchType }) => matchType === 'declared');
  return [...names, ...spellingVariants, ...declarations.map(({ text }) => text)];
}

/** Tests whether the word is a name of the item, or occurs only within the additive's name. */
export function isSameItem(
  wordHit: WordAvoidHit,
  itemHit: AllergenAvoidHit | AdditiveAvoidHit,
): boolean {
  const itemRanges =
    itemHit.type === 'additive'
      ? itemHit.match.ranges
      : itemHit.match.occurrences.map(({ range }) => range);
  const sharedRanges = wordHit.ranges.filter((wordRange) =>
    itemRanges.some(({ start, end }) => start < wordRange.end && wordRange.start < end),
  );
  if (sharedRanges.length === 0) {
    return false;
  }
  const wordKey = toSearchKey(wordHit.word);
  return (
    (itemHit.type === 'additive' && sharedRanges.length === wordHit.ranges.length) ||
    listNames(itemHit).some((name) => toSearchKey(name) === wordKey)
  );
}
