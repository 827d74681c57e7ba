import { createLazyGetter } from '@/domain/caching/createLazyGetter';

import allergenRecords from './data/allergens.json';
import { parseEnumValue } from './parseEnumValue';
import { getSource, type Source } from './sources';

export const ALLERGEN_TIERS = ['mandatory', 'recommended', 'formerlyRecommended'] as const;

export type AllergenTier = (typeof ALLERGEN_TIERS)[number];

export interface Allergen {
  /** Permanent, because profiles and scans store it. */
  id: string;
  tier: AllergenTier;
  /** The Japanese display name, then `otherNames`. */
  names: readonly string[];
  /** The other names that a label may print for it. */
  otherNames: readonly string[];
  /** Everyday words for it, for search. They are not displayed. */
  spellingVariants: readonly string[];
  /** Hiragana readings, for search. The first reads the display name. */
  kanaAliases: readonly string[];
  englishName: string;
  sources: readonly Source[];
}

// The Food Labelling Standards list only the mandatory allergens; a notice lists the others.
const SOURCE_IDS_BY_TIER: Record<AllergenTier, string[]> = {
  mandatory: ['caa_allergy_portal', 'egov_labeling_standard'],
  recommended: ['caa_allergy_portal'],
  formerlyRecommended: ['caa_allergy_portal'],
};

/** Returns the allergens in display order, mandatory ones first. */
export const getAllAllergens = createLazyGetter((): readonly Allergen[] =>
  allergenRecords.map((record) => {
    const tier = parseEnumValue(ALLERGEN_TIERS, record.tier);
    return {
      ...record,
      tier,
      otherNames: record.names.slice(1),
      spellingVariants: record.spellingVariants ?? [],
      sources: SOURCE_IDS_BY_TIER[tier].map(getSource),
    };
  }),
);

const getAllergensById = createLazyGetter(
  () => new Map(getAllAllergens().map((allergen) => [allergen.id, allergen])),
);

export function findAllergen(allergenId: string): Allergen | undefined {
  return getAllergensById().get(allergenId);
}

export function getAllergen(allergenId: string): Allergen {
  const allergen = findAllergen(allergenId);
  if (allergen === undefined) {
    throw new Error(`allergenId=${allergenId} is not in the dictionary`);
  }
  return allergen;
}
