import type { dictionary as japanese } from '../ja/dictionary';

export const dictionary: typeof japanese = {
  title: 'Dictionary',
  searchPlaceholder: 'Name or INS number',
  filters: { all: 'All', allergen: 'Allergens', collective: 'Collective names' },
  allergenDetail: 'Allergen · {{tier}}',
  insNumbers: 'INS\u00a0{{insNumbers}}',
  noResults: 'Not found in the dictionary',
  noResultsHint: 'Try part of the name, in English or Japanese.',
  noResultsInFilter: 'No matching name in this group',
  otherResults_one: 'Showing {{count}} match from another group.',
  otherResults_other: 'Showing {{count}} matches from other groups.',
};
