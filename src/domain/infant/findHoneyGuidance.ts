import { createLazyGetter } from '@/domain/caching/createLazyGetter';
import type { LabelAnalysis } from '@/domain/label/labelAnalysis';
import { toKeyPattern } from '@/domain/label/text/characterFolding';
import { getPrintedText } from '@/domain/label/text/labelToken';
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
const HONEY_PATTERN =
  /(?:(?:はち|蜂)(?:みつ|蜜)|(?:百花|れんげ|アカシア|巣)蜜|ハニー(?!デュー|ブッシュ))(?!不使用)/;
const USE_STATEMENT_PATTERN = /(?=(?:を使用し|を使っ|が入っ|が含まれ)て(?:います|いる|おります))/;

const getHoneyPattern = createLazyGetter(() => toKeyPattern(HONEY_PATTERN));
const getHoneyStatementPattern = createLazyGetter(() =>
  toKeyPattern(HONEY_PATTERN, USE_STATEMENT_PATTERN),
);

/** The matcher's key also folds look-alike characters, so a misread 八チミツ is found. */
function mentionsHoney(text: string): boolean {
  return getHoneyPattern().test(normalizeText(text).key);
}

/** Honey within a compound ingredient can appear only in a sentence outside the list. */
function findStatedHoney(labelText: string): string | undefined {
  const text = normalizeText(labelText);
  const match = getHoneyStatementPattern().exec(text.key);
  return match === null
    ? undefined
    : getPrintedText(text, { start: match.index, end: match.index + match[0].length });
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
  const names = [
    ...analysis.ingredients.map(({ text }) => text),
    analysis.productName ?? '',
    productName ?? '',
  ];
  const printedText = names.find(mentionsHoney) ?? findStatedHoney(analysis.text);
  return printedText === undefined ? null : { printedText, infants };
}
