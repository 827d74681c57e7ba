import type { comparison as japanese } from '../ja/comparison';

export const comparison: typeof japanese = {
  title: 'Compare',
  hitCount_one: '{{count}} to avoid',
  hitCount_other: '{{count}} to avoid',
  noHits: '0 matches',
  emptyAvoidList: 'No avoid list yet',
  dash: '—',
  dashNote: '“—” means not found in the text we read. The product may still contain it.',
  tables: { allergen: 'Allergens', word: 'Your words', additive: 'Additives' },
  nothingFound: 'None found in the text we read from either label',
  presence: {
    declared: 'Listed',
    uncertain: 'Check',
    implied: 'Implied',
    precautionary: 'Shared facility',
    possible: 'May be',
    notFound: 'Not found',
  },
  spokenCell: 'Product {{number}}: {{presence}}',
};
