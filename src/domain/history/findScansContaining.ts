import type { DictionaryItem } from '@/domain/dictionary/searchDictionary';
import type { Scan } from '@/domain/scan/scan';

/**
 * A class or use name also finds its members: 着色料 finds 着色料(赤102). A collective name does
 * not, because its members have other uses: クエン酸 on a label is seldom a 膨張剤.
 */
export function findScansContaining(item: DictionaryItem, scans: Scan[]): Scan[] {
  if (item.type === 'allergen') {
    return scans.filter(({ allergenIds }) => allergenIds.includes(item.id));
  }
  const entryIds = new Set([item.id, ...(item.entry.isCollective ? [] : item.entry.covers)]);
  return scans.filter(
    ({ matchedAdditiveIds, useEntryIds }) =>
      useEntryIds.includes(item.id) || matchedAdditiveIds.some((id) => entryIds.has(id)),
  );
}
