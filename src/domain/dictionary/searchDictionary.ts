import { toSearchKey } from '@/domain/text/searchKey';

import { getAllAllergens, type Allergen } from './allergens';
import { createLazyGetter } from './createLazyGetter';
import type { DictionaryEntry } from './dictionaryEntry';
import { getAllEntries } from './entries';

/** `id` is unique across both types. */
export type DictionaryItem =
  | { type: 'entry'; id: string; entry: DictionaryEntry }
  | { type: 'allergen'; id: string; allergen: Allergen };

interface IndexedItem {
  item: DictionaryItem;
  /** Every search key of the item, each between two `KEY_SEPARATOR`s. */
  keys: string;
  sortKey: string;
}

const KEY_SEPARATOR = '|';

function indexItem(item: DictionaryItem): IndexedItem {
  const subject = item.type === 'entry' ? item.entry : item.allergen;
  const terms = subject.names.concat(
    subject.spellingVariants,
    subject.kanaAliases,
    subject.englishName,
    item.type === 'entry' ? item.entry.englishAliases.concat(item.entry.insNumbers) : [],
  );
  return {
    item,
    keys: KEY_SEPARATOR + toSearchKey(terms.join(KEY_SEPARATOR)) + KEY_SEPARATOR,
    sortKey: subject.kanaAliases[0] ?? '',
  };
}

const getIndex = createLazyGetter(() =>
  [
    ...getAllAllergens().map((allergen) =>
      indexItem({ type: 'allergen', id: allergen.id, allergen }),
    ),
    ...getAllEntries().map((entry) => indexItem({ type: 'entry', id: entry.id, entry })),
  ].sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1)),
);

/** Returns the best matches first. An empty `query` lists everything in reading order. */
export function searchDictionary(query: string): DictionaryItem[] {
  const key = toSearchKey(query).replace(/^ins(?=\d)/, '');
  const matches = getIndex().filter(({ keys }) => keys.includes(key));
  const rankedMatches = [KEY_SEPARATOR + key + KEY_SEPARATOR, KEY_SEPARATOR + key, key].flatMap(
    (pattern) => matches.filter(({ keys }) => keys.includes(pattern)),
  );
  return [...new Set(rankedMatches)].map(({ item }) => item);
}
