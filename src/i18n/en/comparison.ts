import type { comparison as japanese } from '../ja/comparison';

export const comparison: typeof japanese = {
  noHits: '0 matches',
  dash: '—',
  dashNote: '“—” means not found in the text we read. The product may still contain it.',
  tables: { allergen: 'Allergens', word: '$t(common.avoidWords)', additive: 'Additives' },
  nothingFound: 'None found in the text we read from either label',
  presence: {
    declared: 'Listed',
    uncertain: 'Check',
    implied: 'Implied',
    precautionary: 'Shared facility',
    possible: 'Possible',
    notFound: 'Not found',
  },
  spokenCell: 'Product {{number}}: {{presence}}',
};
