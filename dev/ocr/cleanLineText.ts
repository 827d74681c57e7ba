import type { OcrModel } from './ocrModels';

/** A speck or a crease reads as a line this short. */
const MAX_SHORT_LINE_LENGTH = 3;

const RULE_REMNANT_PATTERN = /[|_`\\]/g;
const SPACE_AT_PUNCTUATION_PATTERN = /\s*([、。・()/【】])\s*/g;
const LETTER_PATTERN = /[ぁ-んァ-ヶ\p{Script=Han}]|\w\w/u;

/** Returns what Tesseract read in a line without its artifacts, or '' when it is probably noise. */
export function cleanLineText(rawText: string, confidence: number, model: OcrModel): string {
  const text = rawText
    // One model writes digits in circles: ⑫ for 12.
    .normalize('NFKC')
    .replace(RULE_REMNANT_PATTERN, ' ')
    .replace(SPACE_AT_PUNCTUATION_PATTERN, '$1')
    .replace(/\s+/g, ' ')
    .trim();
  const minConfidence =
    text.length > MAX_SHORT_LINE_LENGTH ? model.minConfidence : model.minShortLineConfidence;
  return confidence >= minConfidence && LETTER_PATTERN.test(text) ? text : '';
}
