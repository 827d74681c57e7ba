import { memoizeByIdentity } from '@/domain/caching/memoizeByIdentity';
import type { Purpose } from '@/domain/dictionary/purpose';
import { getScanText, type Scan } from '@/domain/scan/scan';

import { joinSearchKeys, type SearchTerm } from './searchTerms';

/** The start of the private use area, whose characters mean nothing in a pattern. */
const FIRST_TAG_CODE = 0xe000;

const FREE_FROM_PATTERN = /無|不使用|なし|フリー|ゼロ/;

const charactersByTag = new Map<string, string>();

function getTagCharacter(tag: string): string {
  let character = charactersByTag.get(tag);
  if (character === undefined) {
    character = String.fromCharCode(FIRST_TAG_CODE + charactersByTag.size);
    charactersByTag.set(tag, character);
  }
  return character;
}

/**
 * Encodes each id and purpose as one character. A character class then tests all of a scan's ids in
 * one native call, which without a JIT compiler is several times faster than a loop.
 */
function encodeTags(itemIds: Iterable<string>, purposes: Purpose[]): string {
  return [...itemIds, ...purposes.map((purpose) => `purpose:${purpose}`)]
    .map(getTagCharacter)
    .join('');
}

/** The analysis has removed claims from the ingredients, but a product's name can also make one. */
function listFoodNames({ productName, unmatchedTokens }: Scan): string[] {
  return productName === null || FREE_FROM_PATTERN.test(productName)
    ? unmatchedTokens
    : [productName, ...unmatchedTokens];
}

/** Normalizing a scan's text costs far more than searching it, so loading calls this in advance. */
export const indexScan = memoizeByIdentity((scan: Scan) => ({
  textKeys: joinSearchKeys([scan.productName ?? '', getScanText(scan)]),
  foodNames: listFoodNames(scan).join('\n'),
  tags: encodeTags(
    scan.allergenIds.concat(scan.matchedAdditiveIds, scan.useEntryIds),
    scan.additivePurposes,
  ),
}));

type IndexPredicate = (index: ReturnType<typeof indexScan>) => boolean;

function createPredicate({ key, itemIds, purposes, isNameOfUse }: SearchTerm): IndexPredicate {
  const tags = encodeTags(itemIds, purposes);
  const tagPattern = tags === '' ? null : new RegExp(`[${tags}]`);
  // The name of a use counts as text only within a food's name: 発酵調味料, but not 着色料不使用.
  return (index) =>
    tagPattern?.test(index.tags) || (isNameOfUse ? index.foodNames : index.textKeys).includes(key);
}

/** Returns the scans that match every term, in their given order. */
export function searchScans(scans: Scan[], terms: SearchTerm[]): Scan[] {
  if (terms.length === 0) {
    return scans;
  }
  const predicates = terms.map(createPredicate);
  return scans.filter((scan) => {
    const index = indexScan(scan);
    return predicates.every((predicate) => predicate(index));
  });
}
