import type { TextRange } from '@/domain/text/textRange';

import type { LabelToken } from '../labelAnalysis';
import type { NormalizedText, Span } from './normalizedText';
import { HTML_TAG_PATTERN, INVISIBLE_PATTERN } from './normalizeText';

export function toSourceRange(text: NormalizedText, { start, end }: Span): TextRange {
  return { start: text.sourceStarts[start] ?? 0, end: text.sourceEnds[end - 1] ?? 0 };
}

/** Returns the characters of `span` as printed, less line breaks, markup and omitted text. */
export function getPrintedText(text: NormalizedText, span: Span): string {
  let printedText = '';
  let lineStart = span.start;
  for (let index = span.start + 1; index <= span.end; index += 1) {
    const gap = text.gaps[index];
    if (index === span.end || (gap !== 'none' && gap !== 'space')) {
      printedText += text.source.slice(text.sourceStarts[lineStart], text.sourceEnds[index - 1]);
      lineStart = index;
    }
  }
  return printedText.length === span.end - span.start
    ? printedText
    : printedText.replace(HTML_TAG_PATTERN, '').replace(INVISIBLE_PATTERN, '');
}

export function toLabelToken(text: NormalizedText, span: Span): LabelToken {
  return { text: getPrintedText(text, span), range: toSourceRange(text, span) };
}
