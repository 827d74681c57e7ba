import type { cards as japanese } from '../ja/cards';

export const cards: typeof japanese = {
  sentenceSeparator: ' ',
  backToCard: 'Back to {{name}}',
  allergen: 'Allergen',
  printedAs: 'On this label',
  otherNames: 'Also called',
  insNumber: 'INS number',
  delisted: "Removed from Japan's list of existing additives on {{date}}",
  collective: {
    title: 'One name for several substances',
    useNameTitle: 'The name of a use, not of a substance',
    detail: "This name doesn't say which substance was used, so there is no daily guide.",
  },
  members: {
    complete: 'What this name can cover',
    examples: 'Examples of what it can cover',
    useExamples: 'Examples with this use',
    differ: 'The ADI is evaluated separately for each substance',
  },
  showAll: 'Show all ({{total}})',
  showMore: 'Show more ({{remaining}} left)',
  guide: {
    title: "Guide for {{name}}'s weight",
    title_me: 'Guide for my weight',
    subtitle: 'Reference value from the ADI',
    perMemberSubtitle: 'Each substance has its own value, listed below',
    needsWeight: 'Add weight to see a guide',
    addWeight: 'Add weight',
    infantTitle: 'No guide under 16 weeks of age',
    infantDetail:
      '{{name}} may be under 16 weeks old. The ADI does not apply directly to babies this young.',
    adi: 'Acceptable daily intake',
    adiValue: 'ADI {{value}} mg/kg/day',
    weight: 'Weight',
    units: { mgPerDay: 'mg/day', adi: 'mg/kg/day', weight: 'kg' },
    adiNote:
      "The ADI is the amount estimated to have no adverse effect if eaten daily for life; it is not a target. The label doesn't say how much this product contains.",
    infantNote: 'The ADI does not apply directly to babies under 16 weeks.',
    notInDictionary: 'This dictionary has no ADI for it',
    conclusions: {
      notSpecified: 'No numerical limit considered necessary',
      notAllocated: 'No ADI allocated',
      notAnAdi: 'Has a tolerable intake, not an ADI',
      otherConclusion: 'Evaluated, with no figure to show',
    },
    origin: '{{body}} {{year}}',
    basis: ', as {{substance}}',
    evaluation: '{{body}} evaluation ({{year}})',
    expressedAs: 'The amount is expressed as {{substance}}.',
    group: 'The amount is the total for a group of substances.',
    groupWithNames: 'The amount is the total for a group that also includes {{names}}.',
    counterpart: "A closely related substance was evaluated; Japan's specification can differ.",
    foreignMemberValues: "Japan's own evaluation can differ from a foreign body's.",
    foreignBody: "Japan's own evaluation can differ.",
  },
  tierMeanings: {
    mandatory:
      'Japan requires packaged processed food to name this allergen when it is in an ingredient.',
    recommended:
      'Japan recommends naming this allergen but does not require it, so it may be present but not listed.',
    formerlyRecommended:
      'Japan used to recommend naming this allergen and no longer does, so it may be present but not listed.',
  },
  wordsFound: 'Found on this label',
  matchTypes: {
    declared: 'In the ingredients',
    uncertain: 'Possible misread',
    implied: 'Implied',
    precautionary: 'Shared facility',
  },
  labelNames: 'Other names on labels',
  ownScans: {
    title: 'In your scans',
    otherTitle: 'In your other scans',
  },
  sources: 'Sources',
  avoid: {
    add: "Add to {{name}}'s list",
    add_me: 'Add to my avoid list',
    added: "On {{name}}'s avoid list",
    added_me: 'On my avoid list',
    saveFailed: "Couldn't save. The avoid list is unchanged.",
    certain: 'Covered by “{{names}}” on the avoid list',
    possible: 'May be “{{names}}” on the avoid list',
  },
};
