import { toSearchKey } from '@/domain/text/searchKey';

import { getAllAllergens, type Allergen } from './allergens';
import { createLazyGetter } from './createLazyGetter';
import type { DictionaryEntry } from './dictionaryEntry';
import { getAllEntries } from './entries';

/** `id` is unique across both types. */
export type DictionaryItem =
  | { type: 'entry'; id: string; entry: DictionaryEntry }
  | { type: 'allergen'; id: string; allergen: Allergen };

interface IndexRow {
  item: DictionaryItem;
  /** The item's search keys, each between two `KEY_SEPARATOR`s. */
  keys: string;
}

const KEY_SEPARATOR = '|';
const INS_QUERY_PATTERN = /^ins(?:no|番号)?:?(\d.*)$/;
// A Japanese keyboard types the hyphen of L-グルタミン酸 or β-カロテン as ー.
const PUNCTUATION_PATTERN = /[-‐‑–—−'’′.,、・()]|(?<=[a-z\dα-ω'’′])ー/g;
const VOICING_AND_LENGTH_MARK_PATTERN = /\u3099|\u309a|ー/g;
const SORTED_NUMBER_WIDTH = 3;

function toDictionaryKey(text: string): string {
  return toSearchKey(text).replace(PUNCTUATION_PATTERN, '');
}

/** Returns a key for kana dictionary order, in which が sorts with か and 2 sorts before 102. */
function getSortKey(item: DictionaryItem): string {
  const reading = (item.type === 'entry' ? item.entry : item.allergen).kanaAliases[0] ?? '';
  return reading
    .normalize('NFD')
    .replace(VOICING_AND_LENGTH_MARK_PATTERN, '')
    .replace(/\d+/, (digits) => digits.padStart(SORTED_NUMBER_WIDTH, '0'));
}

const getItemsInReadingOrder = createLazyGetter(() =>
  [
    ...getAllAllergens().map((allergen): DictionaryItem => ({
      type: 'allergen',
      id: allergen.id,
      allergen,
    })),
    ...getAllEntries().map((entry): DictionaryItem => ({ type: 'entry', id: entry.id, entry })),
  ]
    .map((item) => ({ item, key: getSortKey(item) }))
    .sort((first, second) => (first.key < second.key ? -1 : Number(first.key > second.key)))
    .map(({ item }) => item),
);

function listNames(item: DictionaryItem): readonly string[] {
  const subject = item.type === 'entry' ? item.entry : item.allergen;
  return subject.names.concat(
    subject.spellingVariants,
    subject.kanaAliases,
    subject.englishName,
    item.type === 'entry' ? item.entry.englishAliases : [],
  );
}

/** Lists 500(ii) and 150a under their base numbers too. */
function listInsNumbers(item: DictionaryItem): readonly string[] {
  return item.type === 'entry'
    ? item.entry.insNumbers.flatMap((insNumber) => [insNumber, String(parseInt(insNumber, 10))])
    : [];
}

function buildIndex(listTerms: (item: DictionaryItem) => readonly string[]): IndexRow[] {
  return getItemsInReadingOrder().map((item) => ({
    item,
    keys: KEY_SEPARATOR + toDictionaryKey(listTerms(item).join(KEY_SEPARATOR)) + KEY_SEPARATOR,
  }));
}

const getFullIndex = createLazyGetter(() =>
  buildIndex((item) => listNames(item).concat(listInsNumbers(item))),
);
const getInsIndex = createLazyGetter(() =>
  buildIndex((item) => listInsNumbers(item).map((insNumber) => `ins${insNumber}`)),
);

/** The entries that labels print most are the ones with a description of their own. */
function isCommonItem(item: DictionaryItem): boolean {
  return item.type === 'allergen' || item.entry.evidence.description !== null;
}

/** Ranks whole-key matches, then prefixes, then substrings, with common items first in each. */
function findRankedItems(index: IndexRow[], key: string): DictionaryItem[] {
  const rows = index
    .filter(({ keys }) => keys.includes(key))
    .sort((first, second) => Number(isCommonItem(second.item)) - Number(isCommonItem(first.item)));
  const wholeKey = KEY_SEPARATOR + key + KEY_SEPARATOR;
  const prefix = KEY_SEPARATOR + key;
  const rankedRows = new Set([
    ...rows.filter(({ keys }) => keys.includes(wholeKey)),
    ...rows.filter(({ keys }) => keys.includes(prefix)),
    ...rows,
  ]);
  return [...rankedRows].map(({ item }) => item);
}

/**
 * Finds entries and allergens by name, reading, English name or INS number, best match first.
 * A blank `query` lists everything in reading order.
 */
export function searchDictionary(query: string): DictionaryItem[] {
  if (query.trim() === '') {
    return [...getItemsInReadingOrder()];
  }
  const key = toDictionaryKey(query);
  if (key === '' || key.includes(KEY_SEPARATOR)) {
    return [];
  }
  const insNumber = INS_QUERY_PATTERN.exec(key)?.[1];
  return insNumber === undefined
    ? findRankedItems(getFullIndex(), key)
    : findRankedItems(getInsIndex(), `ins${insNumber}`);
}
