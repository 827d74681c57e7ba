import { isNote } from '../items/isNote';
import type { Item } from '../items/parseItems';
import type { ScannedText } from '../lexicon/scanWords';
import { toKeyPattern } from '../text/characterFolding';
import { getKey } from '../text/normalizedText';
import type { AllergenHit } from './allergenHit';
import { matchTerms } from './matchTerms';
import { findNearLegalNames, readDeclaredNames } from './readDeclaredNames';

export interface ItemHit extends AllergenHit {
  item: Item;
}

export interface ListAllergens {
  hits: ItemHit[];
  hasUnknownDeclaredName: boolean;
}

const MEAT_PATTERN = toKeyPattern(/(?:(?<!果)肉|鶏|豚|牛|どり|チキン|ポーク|ビーフ)$/);

/** Tests for the もも of 鶏肉(もも), which is a cut of meat. */
function isMeatCut(list: ScannedText, { term, item }: ItemHit): boolean {
  return (
    term.allergenId === 'peach' &&
    item.declaration === null &&
    item.parent !== null &&
    MEAT_PATTERN.test(getKey(list, item.parent))
  );
}

function findTermHits(list: ScannedText, items: Item[]): ItemHit[] {
  const itemByIndex = new Array<Item | undefined>(list.key.length);
  items.forEach((item) => itemByIndex.fill(item, item.start, item.end));
  return matchTerms(list, (index) => itemByIndex[index - 1] !== itemByIndex[index]).flatMap(
    (hit) => {
      const item = itemByIndex[hit.start];
      return item ? { ...hit, item } : [];
    },
  );
}

/** Finds the items whose bracket says what is in them: しょうゆ(大豆を含む), but not しょうゆ(濃口). */
function findItemsWithBreakdown(
  list: ScannedText,
  items: Item[],
  hits: ItemHit[],
): Set<Item | null> {
  const itemsWithSeveralParts = items.filter(
    ({ children }) =>
      children.length > 1 &&
      children.filter(
        (child) => child.declaration?.form !== 'collective' && !isNote(getKey(list, child)),
      ).length > 1,
  );
  const itemsWithAllergen = hits
    .filter(
      ({ item, matchType }) => matchType === 'declared' && item.declaration?.form !== 'collective',
    )
    .map(({ item }) => item.parent);
  return new Set([...itemsWithSeveralParts, ...itemsWithAllergen]);
}

export function matchListAllergens(list: ScannedText, items: Item[]): ListAllergens {
  const hits = findTermHits(list, items).filter((hit) => !isMeatCut(list, hit));
  const itemsWithTerm = new Set(
    hits.filter(({ matchType }) => matchType !== 'uncertain').map(({ item }) => item),
  );
  let hasUnknownDeclaredName = false;

  for (const item of items) {
    // A declared name with a bracket of its own is a food from an unsorted catch: 魚醤(魚介類).
    if (item.declaration === null || item.children.length > 0) {
      continue;
    }
    const names = readDeclaredNames(list, item);
    const nearHits = names.unknownSpans.flatMap((span) => findNearLegalNames(list, span));
    [...names.hits, ...nearHits].forEach((hit) => hits.push({ ...hit, item }));
    // 由来 follows any source (紅麹由来), so an unknown name there is a warning only if it is near one.
    const expectsAllergen =
      item.declaration.form !== 'derived' && (names.hits.length > 0 || !itemsWithTerm.has(item));
    hasUnknownDeclaredName ||=
      nearHits.length > 0 || (expectsAllergen && names.unknownSpans.length > 0);
  }

  const itemsWithBreakdown = findItemsWithBreakdown(list, items, hits);
  const isSuperseded = ({ term, item }: ItemHit): boolean =>
    (term.kind === 'typical' || term.kind === 'unspecified') && itemsWithBreakdown.has(item);
  return { hits: hits.filter((hit) => !isSuperseded(hit)), hasUnknownDeclaredName };
}
