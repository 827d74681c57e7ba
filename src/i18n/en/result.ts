import type { result as japanese } from '../ja/result';

export const result: typeof japanese = {
  title: 'Result',
  editText: 'Edit text',
  savedAt: 'Saved {{time}}',
  rename: 'Rename',
  productName: 'Product name',
  saveFailed: {
    title: "Couldn't save to History",
    detail: 'This result stays until you close the app. Check the storage on your phone.',
  },
  missing: {
    title: "Couldn't find this scan",
    message: 'It was deleted, or its saved data can no longer be read.',
    openHistory: 'Open History',
  },
  loadFailed: {
    title: "Couldn't load this result",
    message: 'Everything you saved is still here.',
  },
  profileSelector: 'Whose avoid list to show',
  banner: {
    title: "On {{name}}'s avoid list",
    title_me: 'On my avoid list',
    unit_one: 'item',
    unit_other: 'items',
    noHits: "Nothing in the text we read matched {{name}}'s avoid list",
    noHits_me: 'Nothing in the text we read matched your avoid list',
    noHitsDetail: 'The product may still contain those items.',
    emptyList: 'Add things to avoid, and any matches will show here',
    register: 'Add items',
  },
  hitLabels: {
    uncertain: '{{name}} (possible misread)',
    implied: '{{name}} (implied)',
    precautionary: '{{name}} (shared facility)',
    possible: '{{name}} (possible)',
  },
  notes: {
    mentionedWord: 'The label mentions “{{printedText}}”: check the text around it',
    collectiveName: '“{{printedText}}” is a label name that can also stand for {{names}}',
    relatedFood: '“{{printedText}}” is not an allergen statement, but may be related to {{names}}',
  },
  honey: {
    title: 'No honey before age 1',
    infants: 'Under 12 months: {{names}}',
    found: 'The label mentions honey: {{printedText}}',
    guidance:
      "To prevent infant botulism, Japan's health ministry advises giving babies under 12 months no honey, and no food or drink that contains it. Ordinary cooking does not remove the risk.",
  },
  nothingFound: 'None found in the text we read',
  allergens: {
    title: 'Allergens',
    count_one: '{{count}} found',
    count_other: '{{count}} found',
    precautionaryStatement: 'Advisory',
    tierNote:
      'These are labelling tiers. Where labelling is only recommended, an allergen may be present but not listed.',
  },
  additives: {
    title: 'Additives',
    count_one: '{{count}} found',
    count_other: '{{count}} found, by purpose',
    collective: 'Collective',
    possible: 'Possible',
  },
  readText: {
    legend: {
      avoided: 'To avoid',
      allergen: 'Allergen',
      indirect: 'Implied or shared facility',
      additive: 'Additive',
    },
  },
  unmatched: {
    title: 'Not in dictionary',
    count_one: '{{count}} word',
    count_other: '{{count}} words',
    note: 'Includes ordinary foods and misreads.',
    suggestion: 'Should “{{printedText}}” be “{{replacement}}”?',
    omitted: 'and {{omittedCount}} more',
    fix: 'Fix',
    fixed: 'Changed to “{{replacement}}”',
  },
  scanAnother: 'Scan another',
};
