import type { Language } from '@/domain/language';
import { sortByKey } from '@/domain/text/sortByKey';

import type { DictionaryScope } from './dictionaryFilter';
import { type DictionaryItem, searchDictionary } from './searchDictionary';

/** Locants and stereo prefixes, which chemical indexes ignore: L-Alanine sorts under A. */
const NAME_PREFIX_PATTERN = /^(?:[^a-z]|[a-z]{1,2}-)+/;

function getEnglishSortKey(item: DictionaryItem): string {
  const { englishName } = item.type === 'entry' ? item.entry : item.allergen;
  return englishName.toLowerCase().replace(NAME_PREFIX_PATTERN, '');
}

/** Lists the best match first. A blank `query` lists the whole scope in the order of `language`. */
export function listDictionaryItems(
  query: string,
  scope: DictionaryScope,
  language: Language,
): DictionaryItem[] {
  const items = searchDictionary(query).filter(
    (item) => scope === 'everything' || item.type === 'entry',
  );
  return query.trim() === '' && language === 'en' ? sortByKey(items, getEnglishSortKey) : items;
}
