import { findNearMisses, type NearMiss } from './findNearMisses';
import type { Ingredient } from '../additives/ingredient';
import type { ItemHit } from '../allergens/allergenHit';
import { isDefiniteTerm, type AllergenTerm } from '../lexicon/allergenTerms';
import type { ScannedText } from '../lexicon/scanWords';
import { createMask, getKey } from '../text/normalizedText';
import { normalizeText } from '../text/normalizeText';

export interface UnknownNames {
  /** The first occurrence of each name that is no additive and shows no allergen. */
  unmatched: Ingredient[];
  nearMisses: NearMiss[];
  /** The given hits, revised by the near misses. */
  hits: ItemHit[];
}

function getDistinctNames(ingredients: Ingredient[]): Ingredient[] {
  const ingredientsByKey = new Map<string, Ingredient>();
  for (const ingredient of ingredients) {
    if (!ingredientsByKey.has(ingredient.key)) {
      ingredientsByKey.set(ingredient.key, ingredient);
    }
  }
  return [...ingredientsByKey.values()];
}

function findTerm({ word }: NearMiss, { term }: ItemHit): AllergenTerm | undefined {
  return word.allergenTerms.find(({ allergenId }) => allergenId === term.allergenId);
}

/** An additive waits for the user to accept its suggestion, but an allergen must not. */
function toUncertainHits({ start, end, item, word }: NearMiss): ItemHit[] {
  return word.allergenTerms
    .filter(isDefiniteTerm)
    .map((term) => ({ start, end, item, term, matchType: 'uncertain' }));
}

/** Finds the names that nothing has matched, and what each is probably a misread of. */
export function resolveUnknownNames(
  list: ScannedText,
  ingredients: Ingredient[],
  hits: ItemHit[],
): UnknownNames {
  const hitMask = createMask(
    list,
    hits.filter(({ matchType }) => matchType !== 'related'),
  );
  const isUnmatched = ({ start, end }: Ingredient): boolean =>
    !hitMask.subarray(start, end).includes(1);
  const names = getDistinctNames(ingredients.filter(({ entry }) => entry === null));
  const nearMisses = new Set(
    names
      .filter((name) => name.isAdditiveExpected || isUnmatched(name))
      .flatMap((name) => findNearMisses(list, name)),
  );

  const nearMissByIndex = new Array<NearMiss | undefined>(list.key.length);
  nearMisses.forEach((nearMiss) => nearMissByIndex.fill(nearMiss, nearMiss.start, nearMiss.end));
  const revisedHits = hits.map((hit): ItemHit => {
    const nearMiss = hit.matchType === 'declared' ? nearMissByIndex[hit.start] : undefined;
    const intendedTerm = nearMiss && findTerm(nearMiss, hit);
    if (
      nearMiss &&
      !intendedTerm &&
      !normalizeText(nearMiss.replacement).key.includes(getKey(list, hit))
    ) {
      // Accepting コラーゲン for 豚コラーゲン would delete an allergen.
      nearMisses.delete(nearMiss);
    }
    // The 乳 of 乳剤 is probably that of 乳化剤.
    return intendedTerm?.kind === 'unrelated' ? { ...hit, matchType: 'uncertain' } : hit;
  });

  return {
    unmatched: names.filter(isUnmatched),
    nearMisses: [...nearMisses],
    hits: revisedHits.concat([...nearMisses].flatMap(toUncertainHits)),
  };
}
