import type { TextRange } from '@/domain/text/textRange';

import type { ItemHit } from './allergenHit';
import type { Ingredient } from '../additives/ingredient';
import { isLegalName } from '../lexicon/allergenTerms';
import { createMask, getKey, hasGapBefore, type NormalizedText } from '../text/normalizedText';

/** One kanji or up to three kana, which misread text can spell by chance. */
const SHORT_KEY_PATTERN = /^(?:.|[ァ-ー]{2,3})$/;

function isUnknownAdditive({ entry, item, position }: Ingredient): boolean {
  return position === 'afterSlash' && entry === null && item.word === undefined;
}

/**
 * Reports an allergen as uncertain if all its evidence is weak: a short name inside an unknown
 * additive (the 鶏 of pH調整鶏), or a word in one of `doubtfulRanges` of the source.
 */
export function downgradeWeakHits(
  list: NormalizedText,
  ingredients: Ingredient[],
  hits: ItemHit[],
  doubtfulRanges: TextRange[],
): ItemHit[] {
  const unknownAdditives = ingredients.filter(isUnknownAdditive);
  if (unknownAdditives.length + doubtfulRanges.length === 0) {
    return hits;
  }
  const unknownAdditiveMask = createMask(list, unknownAdditives);
  const doubtfulSourceMask = new Uint8Array(list.source.length);
  doubtfulRanges.forEach(({ start, end }) => doubtfulSourceMask.fill(1, start, end));

  function isWeak(hit: ItemHit): boolean {
    const isInUnknownAdditive =
      unknownAdditiveMask[hit.start - 1] === 1 &&
      !hasGapBefore(list, hit.start) &&
      isLegalName(hit.term) &&
      SHORT_KEY_PATTERN.test(getKey(list, hit));
    const isDoubtful = doubtfulSourceMask[list.sourceStarts[hit.start] ?? 0] === 1;
    return hit.item.declaration === null && (isInUnknownAdditive || isDoubtful);
  }

  const certainIds = new Set(
    hits
      .filter((hit) => hit.matchType === 'declared' && !isWeak(hit))
      .map(({ term }) => term.allergenId),
  );
  return hits.map((hit) =>
    hit.matchType === 'declared' && !certainIds.has(hit.term.allergenId)
      ? { ...hit, matchType: 'uncertain' }
      : hit,
  );
}
