import { createLazyGetter } from '@/domain/caching/createLazyGetter';
import { getAllAllergens } from '@/domain/dictionary/allergens';
import { isNameOfUse } from '@/domain/dictionary/dictionaryEntry';
import { getAllEntries } from '@/domain/dictionary/entries';
import { type Purpose, PURPOSES } from '@/domain/dictionary/purpose';
import { PURPOSE_NAMES } from '@/domain/dictionary/purposeNames';
import { toSearchKey } from '@/domain/text/searchKey';

/** `toSearchKey` keeps it, and no keyboard types it. */
const KEY_SEPARATOR = '\0';

/** One character names no purpose: 乳 must not list every emulsifier. */
const MIN_PURPOSE_KEY_LENGTH = 2;

/** One word of a query. */
export interface SearchTerm {
  key: string;
  /** The dictionary entries and the allergens that have the word in a name. */
  itemIds: ReadonlySet<string>;
  purposes: Purpose[];
  /** True for a word such as 着色料, which labels also print to say that they have none. */
  isNameOfUse: boolean;
}

/** Returns the search keys of `texts`, each between two separators. */
export function joinSearchKeys(texts: readonly string[]): string {
  return toSearchKey(KEY_SEPARATOR + texts.join(KEY_SEPARATOR) + KEY_SEPARATOR);
}

export const getTermIndex = createLazyGetter(() => {
  const useEntries = getAllEntries().filter(isNameOfUse);
  return {
    items: [...getAllAllergens(), ...getAllEntries()].map((item) => ({
      id: item.id,
      nameKeys: joinSearchKeys([...item.names, ...item.spellingVariants, item.englishName]),
      readingKeys: joinSearchKeys(item.kanaAliases),
    })),
    purposes: PURPOSES.filter((purpose) => purpose !== 'other').map((purpose) => {
      const { ja, en } = PURPOSE_NAMES[purpose];
      const readings = useEntries.find(({ names }) => names.includes(ja))?.kanaAliases ?? [];
      const americanSpelling = en.replace('our', 'or');
      return { purpose, nameKeys: joinSearchKeys([ja, en, americanSpelling, ...readings]) };
    }),
    useNameKeys: new Set(useEntries.flatMap(({ names }) => names.map(toSearchKey))),
  };
});

function buildSearchTerm(key: string): SearchTerm {
  const index = getTermIndex();
  const prefix = KEY_SEPARATOR + key;
  // A reading matches only from its start: いちご must not find 青色1号 (…いちごう).
  const items = index.items.filter(
    ({ nameKeys, readingKeys }) => nameKeys.includes(key) || readingKeys.includes(prefix),
  );
  const purposes = index.purposes.filter(
    ({ nameKeys }) => key.length >= MIN_PURPOSE_KEY_LENGTH && nameKeys.includes(prefix),
  );
  return {
    key,
    itemIds: new Set(items.map(({ id }) => id)),
    purposes: purposes.map(({ purpose }) => purpose),
    isNameOfUse: index.useNameKeys.has(key),
  };
}

/** Splits `query` at spaces and commas. A blank query has no terms. */
export function parseSearchTerms(query: string): SearchTerm[] {
  const keys = new Set(query.split(/[\s、，,､]+/).map(toSearchKey));
  keys.delete('');
  return Array.from(keys, buildSearchTerm);
}
