import type { LocalizedText } from '@/domain/language';

import type { Purpose } from './purpose';

/** Domain data rather than interface text, because history search matches these names. */
export const PURPOSE_NAMES: Record<Purpose, LocalizedText> = {
  preservative: { ja: '保存料', en: 'Preservatives' },
  colour: { ja: '着色料', en: 'Colourings' },
  seasoning: { ja: '調味料', en: 'Seasonings' },
  sweetener: { ja: '甘味料', en: 'Sweeteners' },
  emulsifier: { ja: '乳化剤', en: 'Emulsifiers' },
  flavouring: { ja: '香料', en: 'Flavourings' },
  thickener: { ja: '増粘剤', en: 'Thickeners' },
  antioxidant: { ja: '酸化防止剤', en: 'Antioxidants' },
  acidulant: { ja: '酸味料', en: 'Acidulants' },
  other: { ja: 'その他', en: 'Other' },
};
