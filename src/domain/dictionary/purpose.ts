/** The display groups of additives, in display order. */
export const PURPOSES = [
  'preservative',
  'colour',
  'seasoning',
  'sweetener',
  'emulsifier',
  'flavouring',
  'thickener',
  'antioxidant',
  'acidulant',
  'other',
] as const;

export type Purpose = (typeof PURPOSES)[number];

/** The additives under `other` share no purpose, so that group cannot be avoided as a whole. */
export const AVOIDABLE_PURPOSES = PURPOSES.filter((purpose) => purpose !== 'other');
