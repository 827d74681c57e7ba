import { type DictionaryItem, searchDictionary } from '@/domain/dictionary/searchDictionary';
import type { Language } from '@/domain/language';

import type { DictionaryScope } from './dictionaryFilter';

/** Locants and stereo prefixes, which chemical indexes ignore: L-Alanine sorts under A. */
const NAME_PREFIX_PATTERN = /^(?:[^a-z]|[a-z]{1,2}-)+/;

function getEnglishSortKey(item: DictionaryItem): string {
  const { englishName } = item.type === 'entry' ? item.entry : item.allergen;
  return englishName.toLowerCase().replace(NAME_PREFIX_PATTERN, '');
}

function sortByEnglishName(items: DictionaryItem[]): DictionaryItem[] {
  return items
    .map((item) => ({ item, key: getEnglishSortKey(item) }))
    .sort((first, second) => Number(first.key > second.key) - Number(first.key < second.key))
    .map(({ item }) => item);
}

/** Lists the best match first. A blank `query` lists the whole scope in the order of `language`. */
export function listItems(
  query: string,
  scope: DictionaryScope,
  language: Language,
): DictionaryItem[] {
  const items = searchDictionary(query).filter(
    (item) => scope === 'everything' || item.type === 'entry',
  );
  return query.trim() === '' && language === 'en' ? sortByEnglishName(items) : items;
}
