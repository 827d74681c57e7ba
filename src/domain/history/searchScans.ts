import { memoizeByIdentity } from '@/domain/avoidList/memoizeByIdentity';
import { getScanText, type Scan } from '@/domain/scan/scan';

import { joinSearchKeys, type SearchTerm } from './searchTerms';

/** Normalizing a scan's text costs far more than searching it, so loading calls this in advance. */
export const indexScan = memoizeByIdentity((scan: Scan) => ({
  textKeys: joinSearchKeys([scan.productName ?? '', getScanText(scan)]),
  itemIds: scan.allergenIds.concat(scan.matchedAdditiveIds),
}));

function createTermFilter(term: SearchTerm): (scan: Scan) => boolean {
  const { key, itemIds, purposes, isNameOfUse } = term;
  const isNamedItem = (itemId: string): boolean => itemIds.has(itemId);

  return (scan) => {
    const index = indexScan(scan);
    // The name of a use counts as text only within an ingredient: 発酵調味料, but not 着色料不使用.
    const isInText =
      index.textKeys.includes(key) &&
      (!isNameOfUse || scan.unmatchedTokens.some((token) => token.includes(key)));
    return (
      isInText ||
      (purposes.length > 0 &&
        purposes.some((purpose) => scan.additivePurposes.includes(purpose))) ||
      (itemIds.size > 0 && index.itemIds.some(isNamedItem))
    );
  };
}

/** Returns the scans that match every term, in their given order. */
export function searchScans(scans: Scan[], terms: SearchTerm[]): Scan[] {
  return terms.reduce((matches, term) => matches.filter(createTermFilter(term)), scans);
}
