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
