import { findAllergen, getAllAllergens, getAllergen } from '../allergens';
import { getDisplayName } from '../getDisplayName';

function getIdsOfTier(tier: string) {
  return getAllAllergens()
    .filter((allergen) => allergen.tier === tier)
    .map((allergen) => allergen.id);
}

describe('allergens', () => {
  it('lists the 9 mandatory allergens in display order', () => {
    expect(getIdsOfTier('mandatory')).toEqual([
      'egg',
      'milk',
      'wheat',
      'shrimp',
      'crab',
      'buckwheat',
      'peanut',
      'walnut',
      'cashew',
    ]);
  });

  it('has 20 recommended allergens', () => {
    expect(getIdsOfTier('recommended')).toHaveLength(20);
  });

  it('keeps matsutake as formerly recommended', () => {
    expect(getIdsOfTier('formerlyRecommended')).toEqual(['matsutake']);
  });

  it('excludes the display name from the other names', () => {
    expect(getAllergen('shrimp').otherNames).toEqual(['海老', 'エビ']);
  });

  it('links an allergen to the Consumer Affairs Agency', () => {
    expect(getAllergen('pistachio').sources).toMatchObject([{ body: { ja: '消費者庁' } }]);
  });

  it.each([
    ['ja', '落花生'],
    ['en', 'Peanut'],
  ] as const)('returns the %s display name', (language, expectedName) => {
    expect(getDisplayName(getAllergen('peanut'), language)).toBe(expectedName);
  });

  it('finds nothing for an unknown id', () => {
    expect(findAllergen('barley')).toBeUndefined();
  });

  it('throws when getting an unknown id', () => {
    expect(() => getAllergen('barley')).toThrow('allergenId=barley is not in the dictionary');
  });
});
