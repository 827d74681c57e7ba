import type { cards as japanese } from '../ja/cards';

export const cards: typeof japanese = {
  sentenceSeparator: ' ',
  backToCard: 'Back to {{name}}',
  allergen: 'Allergen',
  collectiveName: 'Collective name',
  printedAs: 'On this label',
  otherNames: 'Also called',
  insNumber: 'INS number',
  delisted: "Removed from Japan's list of existing additives on {{date}}",
  collective: {
    title: 'One name for several substances',
    detail: "This name doesn't say which of them was used, so there is no daily guide.",
  },
  members: {
    complete: 'What this name can cover',
    examples: 'Examples of what it can cover',
    differ: 'Each substance has its own evaluation of acceptable daily intake (ADI)',
  },
  showAll: 'Show all ({{total}})',
  showMore: 'Show more ({{remaining}} left)',
  guide: {
    title: "Guide for {{name}}'s weight",
    title_me: 'Guide for my weight',
    subtitle: 'A reference from the ADI',
    perMemberSubtitle: 'A reference for each substance is listed below',
    needsWeight: 'Add weight to see a guide',
    addWeight: 'Add weight',
    infantTitle: 'No guide under 16 weeks of age',
    infantDetail:
      '{{name}} may be under 16 weeks old. The ADI does not apply as it stands to babies this young.',
    adi: 'Acceptable daily intake',
    adiValue: 'ADI {{value}} mg/kg/day',
    weight: 'Weight',
    units: { mgPerDay: 'mg/day', adi: 'mg/kg/day', weight: 'kg' },
    adiNote:
      "The ADI is the amount estimated to have no adverse effect if eaten daily for life; it is not a target. The label doesn't say how much this product contains.",
    infantNote: 'It does not apply as it stands under 16 weeks of age.',
    notInDictionary: 'This dictionary has no ADI for it',
    conclusions: {
      notSpecified: 'No numerical limit considered necessary',
      notAllocated: 'No ADI allocated',
      notAnAdi: 'Has a measure other than an ADI',
      otherConclusion: 'No numerical ADI',
    },
    origin: '{{body}} {{year}}',
    basis: ', as {{substance}}',
    evaluatedIn: 'Evaluated in {{year}}.',
    expressedAs: 'The amount is expressed as {{substance}}.',
    group: 'The amount is the total for a group of substances.',
    groupWithNames: 'The amount is the total for a group that also includes {{names}}.',
    counterpart: "The closest material was evaluated; Japan's specification can differ.",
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
    precautionary: 'Shared equipment',
  },
  labelNames: 'How labels can print it',
  ownScans: {
    title: 'In your scans',
    otherTitle: 'In your other scans',
    loadFailed: "Couldn't load your history",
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
