import type { LabelAnalysis } from '@/domain/label/labelAnalysis';
import type { AvoidList } from '@/domain/profile/profile';

import { getAdditiveAvoidance } from './avoidedAdditives';
import {
  findWordHits,
  getAvoidedAllergenIds,
  isNameOfItem,
  isOnlyInAdditives,
} from './avoidedWords';
import type { AdditiveAvoidHit, AllergenAvoidHit, AvoidHit } from './avoidHit';

function findAllergenHits(analysis: LabelAnalysis, avoidList: AvoidList): AllergenAvoidHit[] {
  return analysis.allergens
    .filter(({ allergenId }) => getAvoidedAllergenIds(avoidList).has(allergenId))
    .map((match) => ({
      type: 'allergen',
      id: match.allergenId,
      match,
      ranges: match.occurrences.map(({ range }) => range),
    }));
}

function findAdditiveHits(analysis: LabelAnalysis, avoidList: AvoidList): AdditiveAvoidHit[] {
  return analysis.additives.flatMap((match) => {
    const avoidance = getAdditiveAvoidance(match, avoidList);
    const isCertain = avoidance === 'certain';
    return avoidance === 'none'
      ? []
      : { type: 'additive', id: match.entryId, match, isCertain, ranges: match.ranges };
  });
}

/**
 * Returns the highlighted items of a label: allergens, then additives, then the user's own words.
 * Its length is the count that every screen shows. Indexes are cached by the identity of both
 * arguments, so neither may be mutated.
 */
export function findAvoidHits(analysis: LabelAnalysis, avoidList: AvoidList): AvoidHit[] {
  const additiveHits = findAdditiveHits(analysis, avoidList);
  const itemHits = [...findAllergenHits(analysis, avoidList), ...additiveHits];
  const hits: AvoidHit[] = [...itemHits];
  for (const wordHit of findWordHits(analysis, avoidList.avoidWords)) {
    const namedHit = itemHits.find((itemHit) => isNameOfItem(wordHit, itemHit));
    if (namedHit) {
      namedHit.ranges = [...namedHit.ranges, ...wordHit.ranges];
    } else if (!isOnlyInAdditives(wordHit, additiveHits)) {
      hits.push(wordHit);
    }
  }
  return hits;
}
