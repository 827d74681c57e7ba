import { createLazyGetter } from '@/domain/dictionary/createLazyGetter';
import type { LabelAnalysis } from '@/domain/label/labelAnalysis';
import { toKeyPattern } from '@/domain/label/text/characterFolding';
import { normalizeText } from '@/domain/label/text/normalizeText';
import type { Profile } from '@/domain/profile/profile';

import { canBeTooYoungForHoney } from './infantAge';

export interface HoneyGuidance {
  /** The first words of the label that name honey. */
  printedText: string;
  /** The children who can still be under 12 months. */
  infants: Profile[];
}

/** ハニーデュー is a melon and ハニーブッシュ a tea. */
const getHoneyPattern = createLazyGetter(() =>
  toKeyPattern(
    /(?:(?:はち|蜂)(?:みつ|蜜)|(?:百花|れんげ|アカシア|巣)蜜|ハニー(?!デュー|ブッシュ))(?!不使用)/,
  ),
);

/** The matcher's key also folds look-alike characters, so a misread 八チミツ is found. */
function mentionsHoney(text: string): boolean {
  return getHoneyPattern().test(normalizeText(text).key);
}

/**
 * Returns the guidance for the whole family, or null when it applies to nobody.
 * `productName` is the scan's name, which the user may have typed.
 */
export function findHoneyGuidance(
  analysis: LabelAnalysis,
  productName: string | null,
  profiles: Profile[],
  now: Date,
): HoneyGuidance | null {
  const infants = profiles.filter(({ birthMonth }) => canBeTooYoungForHoney(birthMonth, now));
  if (infants.length === 0) {
    return null;
  }
  const printedText = [
    ...analysis.ingredients.map(({ text }) => text),
    analysis.productName ?? '',
    productName ?? '',
  ].find(mentionsHoney);
  return printedText === undefined ? null : { printedText, infants };
}
