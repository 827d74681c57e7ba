import { createLazyGetter } from '@/domain/caching/createLazyGetter';
import { toKatakana } from '@/domain/text/kana';
import { toSearchKey } from '@/domain/text/searchKey';
import { sortByKey } from '@/domain/text/sortByKey';

import { getAllAllergens, type Allergen } from './allergens';
import type { DictionaryEntry } from './dictionaryEntry';
import { getAllEntries } from './entries';

/** `id` is unique across both types. */
export type DictionaryItem =
  | { type: 'entry'; id: string; entry: DictionaryEntry }
  | { type: 'allergen'; id: string; allergen: Allergen };

interface IndexRow {
  item: DictionaryItem;
  /** The item's search keys, display name first, each between two `KEY_SEPARATOR`s. */
  keys: string;
}

const KEY_SEPARATOR = '\n';
/** Longer than any name, and short enough to compile as a pattern. */
const MAX_KEY_LENGTH = 100;
const INS_QUERY_PATTERN = /^ins(?:no|番号)?:?(\d.*)$/;
const PUNCTUATION_PATTERN = /[-‐‑–—−'’′.,、・() ]/g;
// A Japanese keyboard types the hyphen of L-グルタミン酸 or β-カロテン as ー.
const TYPED_HYPHEN_PATTERN = /(?<=[a-z\dα-ω])ー/g;
const AMERICAN_SPELLING_PATTERN = /(col|flav)or/g;
const VOICING_AND_LENGTH_MARK_PATTERN = /[\u3099-\u309aー]/g;
const SORTED_NUMBER_WIDTH = 3;

function toQueryKey(query: string): string {
  return toSearchKey(query)
    .replace(AMERICAN_SPELLING_PATTERN, '$1our')
    .replace(PUNCTUATION_PATTERN, '')
    .replace(TYPED_HYPHEN_PATTERN, '');
}

/**
 * Returns a pattern that matches `key` in either kana script. Folding the kana of every name
 * instead would delay the first search.
 */
function toPatternSource(key: string): string {
  return key
    .replace(/[\\^$.*+?()[\]{}|]/g, '\\$&')
    .replace(/[ぁ-ゖ]/g, (hiragana) => `[${hiragana}${toKatakana(hiragana)}]`);
}

/** Returns a key for kana dictionary order, in which が sorts with か and 2 sorts before 102. */
function getSortKey(item: DictionaryItem): string {
  const reading = (item.type === 'entry' ? item.entry : item.allergen).kanaAliases[0] ?? '';
  return reading
    .normalize('NFD')
    .replace(VOICING_AND_LENGTH_MARK_PATTERN, '')
    .replace(/\d+/, (digits) => digits.padStart(SORTED_NUMBER_WIDTH, '0'));
}

const getItemsInReadingOrder = createLazyGetter(() => {
  const allergenItems = getAllAllergens().map((allergen): DictionaryItem => ({
    type: 'allergen',
    id: allergen.id,
    allergen,
  }));
  const entryItems = getAllEntries().map((entry): DictionaryItem => ({
    type: 'entry',
    id: entry.id,
    entry,
  }));
  return sortByKey([...allergenItems, ...entryItems], getSortKey);
});

function listInsNumbers(item: DictionaryItem): readonly string[] {
  return item.type === 'entry' ? item.entry.insNumbers : [];
}

function listAllTerms(item: DictionaryItem): readonly string[] {
  const subject = item.type === 'entry' ? item.entry : item.allergen;
  return subject.names.concat(
    subject.spellingVariants,
    subject.kanaAliases,
    [subject.englishName],
    item.type === 'entry' ? item.entry.englishAliases : [],
    listInsNumbers(item),
  );
}

function buildIndex(listTerms: (item: DictionaryItem) => readonly string[]): IndexRow[] {
  return getItemsInReadingOrder().map((item) => {
    const terms = KEY_SEPARATOR + listTerms(item).join(KEY_SEPARATOR) + KEY_SEPARATOR;
    return { item, keys: terms.toLowerCase().replace(PUNCTUATION_PATTERN, '') };
  });
}

const getFullIndex = createLazyGetter(() => buildIndex(listAllTerms));
const getInsIndex = createLazyGetter(() => buildIndex(listInsNumbers));

/** The entries that labels print most are the ones with a description of their own. */
function isCommonItem(item: DictionaryItem): boolean {
  return item.type === 'allergen' || item.entry.evidence.description !== null;
}

function filterRows(rows: IndexRow[], patternSource: string): IndexRow[] {
  const pattern = new RegExp(patternSource);
  return rows.filter(({ keys }) => pattern.test(keys));
}

/**
 * Ranks whole keys, then prefixes of the display name, other prefixes and substrings. Common items
 * come first within each rank.
 */
function findRankedItems(index: IndexRow[], key: string): DictionaryItem[] {
  const source = toPatternSource(key);
  const substringRows = filterRows(index, source).sort(
    (first, second) => Number(isCommonItem(second.item)) - Number(isCommonItem(first.item)),
  );
  const prefixRows = filterRows(substringRows, KEY_SEPARATOR + source);
  const wholeKeyRows = filterRows(prefixRows, KEY_SEPARATOR + source + KEY_SEPARATOR);
  const displayNameRows = filterRows(prefixRows, `^${KEY_SEPARATOR}${source}`);
  const rows = new Set([...wholeKeyRows, ...displayNameRows, ...prefixRows, ...substringRows]);
  return [...rows].map(({ item }) => item);
}

/**
 * Finds entries and allergens by name, reading, English name or INS number, best match first.
 * A blank `query` lists everything in reading order.
 */
export function searchDictionary(query: string): DictionaryItem[] {
  if (query.trim() === '') {
    return [...getItemsInReadingOrder()];
  }
  const key = toQueryKey(query);
  if (key === '' || key.length > MAX_KEY_LENGTH) {
    return [];
  }
  const insNumber = INS_QUERY_PATTERN.exec(key)?.[1];
  if (insNumber === undefined) {
    return findRankedItems(getFullIndex(), key);
  }
  const insRows = getInsIndex().filter(({ keys }) => keys.includes(KEY_SEPARATOR + insNumber));
  return findRankedItems(insRows, insNumber);
}
