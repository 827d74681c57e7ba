import type { AllergenHit, ItemHit } from './allergenHit';
import { matchTerms } from './matchTerms';
import { findNearLegalNames, readDeclaredNames } from './readDeclaredNames';
import type { Item } from '../items/parseItems';
import { isLegalName } from '../lexicon/allergenTerms';
import { isUse } from '../lexicon/lexicon';
import type { ScannedText } from '../lexicon/scanWords';
import { toKeyPattern } from '../text/characterFolding';
import { createMask } from '../text/normalizedText';

export interface ListAllergens {
  hits: ItemHit[];
  hasUnknownDeclaredName: boolean;
}

/** 鶏肉 or 若どり, but not 果肉. */
const MEAT_PATTERN = toKeyPattern(/(?:[^果]肉|鶏|豚|牛|どり|チキン|ポーク|ビーフ)$/);

/** Tests for the もも of 鶏肉(もも), which is a cut of meat. */
function isMeatCut({ term, item }: ItemHit): boolean {
  return (
    term.allergenId === 'peach' &&
    item.declaration === null &&
    item.parent !== null &&
    MEAT_PATTERN.test(item.parent.key)
  );
}

function toItemHit({ start, end, term, matchType }: AllergenHit, item: Item): ItemHit {
  return { start, end, term, matchType, item };
}

function findTermHits(list: ScannedText, items: Item[]): ItemHit[] {
  const itemByIndex = new Array<Item | undefined>(list.key.length);
  items.forEach((item) => itemByIndex.fill(item, item.start, item.end));
  const hits: ItemHit[] = [];
  matchTerms(list, list.words, (index) => itemByIndex[index - 1] !== itemByIndex[index]).forEach(
    (hit) => {
      const item = itemByIndex[hit.start];
      if (item !== undefined) {
        hits.push(toItemHit(hit, item));
      }
    },
  );
  return hits.filter((hit) => !isMeatCut(hit));
}

function needsSegmentation({ declaration, word }: Item): boolean {
  return declaration !== null && !word?.allergenTerms.some(isLegalName);
}

/** 由来 follows any source (紅藻由来), and 魚介類 marks a food from an unsorted catch. */
function mustNameAllergen({ declaration, children }: Item): boolean {
  return declaration?.form !== 'derived' && children[0]?.key !== '魚介類';
}

/** A collective declaration has only allergens, so even a known food is unexpected there. */
function isUnexpectedFood({ declaration, word }: Item): boolean {
  return declaration?.form === 'collective' && declaration.isComplete && word !== undefined;
}

/** Reads the names in the declarations, where text that is near a legal name is a probable misread. */
function matchDeclarations(list: ScannedText, items: Item[], termHits: ItemHit[]): ListAllergens {
  const itemsWithTerm = new Set(
    termHits
      .filter(({ term }) => term.kind !== 'misread' && term.kind !== 'outOfScope')
      .map(({ item }) => item),
  );
  const declared: ListAllergens = { hits: [], hasUnknownDeclaredName: false };
  for (const item of items.filter(needsSegmentation)) {
    const { hits, unknownSpans } = readDeclaredNames(list, item);
    const nearHits = unknownSpans.flatMap((span) => findNearLegalNames(list, span));
    hits.concat(nearHits).forEach((hit) => declared.hits.push(toItemHit(hit, item)));
    const isExplained = itemsWithTerm.has(item) && hits.length === 0;
    const isUnknown =
      !isExplained && (unknownSpans.length > 0 || (hits.length === 0 && isUnexpectedFood(item)));
    declared.hasUnknownDeclaredName ||=
      nearHits.length > 0 || (isUnknown && mustNameAllergen(item));
  }
  return declared;
}

/** A collective declaration is about the whole product, even in the bracket after an item. */
function describesParent({ declaration, isNote }: Item): boolean {
  return declaration?.form !== 'collective' && !isNote;
}

function isInferred({ term: { kind } }: ItemHit): boolean {
  return kind === 'typical' || kind === 'unspecified';
}

/** In しょうゆ乳化剤(大豆由来), which lost its slash, the bracket is not that of しょうゆ. */
function endsWithUse(list: ScannedText, { end }: Item): boolean {
  const lastWord = list.wordByEnd[end]?.word;
  return lastWord?.ambiguity === 'none' && isUse(lastWord.entry);
}

/** Drops what an item implies if its bracket says what is in it: しょうゆ(大豆), but not しょうゆ(濃口). */
function dropSupersededHits(list: ScannedText, hits: ItemHit[]): ItemHit[] {
  const itemsWithAllergen = new Set(
    hits
      .filter(({ item, matchType }) => matchType === 'declared' && describesParent(item))
      .map(({ item }) => item.parent),
  );
  const implyingItems = new Set(hits.filter(isInferred).map(({ item }) => item));
  const itemsWithBreakdown = new Set(
    [...implyingItems].filter(
      (item) =>
        !endsWithUse(list, item) &&
        (itemsWithAllergen.has(item) || item.children.filter(describesParent).length > 1),
    ),
  );
  return hits.filter((hit) => !(isInferred(hit) && itemsWithBreakdown.has(hit.item)));
}

export function matchListAllergens(list: ScannedText, items: Item[]): ListAllergens {
  const termHits = findTermHits(list, items);
  const { hits, hasUnknownDeclaredName } = matchDeclarations(list, items, termHits);
  // The 牛 of a misread 落花牛 is not beef.
  const misreadMask = createMask(
    list,
    hits.filter(({ matchType }) => matchType === 'uncertain'),
  );
  const validTermHits = termHits.filter(
    ({ start, end }) => end - start > 1 || misreadMask[start] === 0,
  );
  return { hits: dropSupersededHits(list, validTermHits.concat(hits)), hasUnknownDeclaredName };
}
