import { isPunctuation } from './characterFolding';

/** Indexes into `NormalizedText.key`; `end` is exclusive. */
export interface Span {
  start: number;
  end: number;
}

/**
 * What normalization removed before a character. `omission` is text that belongs to another
 * section, such as a heading in the middle of the list.
 */
export type Gap = 'none' | 'space' | 'lineBreak' | 'omission' | 'blankLine';

/** Text without whitespace. `key`, `plain` and the arrays have one element for each character. */
export interface NormalizedText {
  source: string;
  /** The NFKC characters. */
  plain: string;
  /** The folded characters, which all matching compares. */
  key: string;
  gaps: Gap[];
  sourceStarts: number[];
  sourceEnds: number[];
}

export function getKey(text: NormalizedText, { start, end }: Span): string {
  return text.key.slice(start, end);
}

export function hasGapBefore(text: NormalizedText, index: number): boolean {
  return text.gaps[index] !== 'none';
}

export function isLineStart(text: NormalizedText, index: number): boolean {
  return hasGapBefore(text, index) && text.gaps[index] !== 'space';
}

/** Tests whether whitespace, punctuation or an end of the text lies just before `index`. */
export function isClauseBoundary(text: NormalizedText, index: number): boolean {
  return (
    index === 0 ||
    hasGapBefore(text, index) ||
    isPunctuation(text.key.charAt(index - 1)) ||
    isPunctuation(text.key.charAt(index))
  );
}

export function getMatchSpan(match: RegExpExecArray): Span {
  return { start: match.index, end: match.index + match[0].length };
}

/** Returns the maximal spans within `bounds` whose every index satisfies `isIncluded`. */
export function findSpans(bounds: Span, isIncluded: (index: number) => boolean): Span[] {
  const spans: Span[] = [];
  let start = bounds.start;
  for (let index = start; index <= bounds.end; index += 1) {
    if (index === bounds.end || !isIncluded(index)) {
      if (index > start) {
        spans.push({ start, end: index });
      }
      start = index + 1;
    }
  }
  return spans;
}

/** Returns one flag for each character of `text`: 1 inside any of `spans`, otherwise 0. */
export function createMask(text: NormalizedText, spans: Span[]): Uint8Array {
  const mask = new Uint8Array(text.key.length);
  for (const { start, end } of spans) {
    mask.fill(1, start, end);
  }
  return mask;
}
