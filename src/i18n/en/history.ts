import type { history as japanese } from '../ja/history';

export const history: typeof japanese = {
  openDictionary: 'Open the dictionary',
  row: {
    allergenCount_zero: 'No allergens found,\u00a0',
    allergenCount_one: '{{count}} allergen,\u00a0',
    allergenCount_other: '{{count}} allergens,\u00a0',
    additiveCount_one: '{{count}} additive',
    additiveCount_other: '{{count}} additives',
    notSaved: 'Not saved',
  },
  profileMenu: {
    label: "{{name}}'s avoid list",
    label_me: 'My avoid list',
    title: 'Whose avoid list?',
  },
  search: {
    placeholder: 'Product, ingredient, additive',
    resultCount_one: '{{count}} result',
    resultCount_other: '{{count}} results',
    partialResultCount_one: '{{count}} so far…',
    partialResultCount_other: '{{count}} so far…',
    noResults: 'No scans match “{{query}}”',
    noResultsHint: 'Try a shorter word, or a purpose such as “colourings”.',
  },
  empty: {
    title: 'No scans yet',
    message: 'Labels you check are saved here,\nso you can search them later.',
  },
  scan: 'Scan a label',
  deletion: {
    deleted: 'Scan deleted',
  },
  loadFailed: {
    message: 'Your saved scans are still there.',
    partialMessage: 'This is only part of it. Your saved scans are still there.',
  },
  unreadable: {
    title_one: "{{count}} scan can't be opened",
    title_other: "{{count}} scans can't be opened",
    message: "The data and photos haven't been deleted. Your other scans aren't affected.",
  },
  saveFailed: {
    title_one: "{{count}} scan isn't saved",
    title_other: "{{count}} scans aren't saved",
    message: 'Anything unsaved is lost when the app closes. Check the storage on your phone.',
    retry: 'Save again',
  },
  selection: {
    title: 'Pick two',
    confirm: 'Compare these two',
    needsAnotherScan: 'You need one more scan to compare',
  },
};
