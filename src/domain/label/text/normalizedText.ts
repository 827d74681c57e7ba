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

/** Both ends of the text count as gaps. */
export function hasGapBefore(text: NormalizedText, index: number): boolean {
  return index === 0 || text.gaps[index] !== 'none';
}

export function isLineStart(text: NormalizedText, index: number): boolean {
  return hasGapBefore(text, index) && text.gaps[index] !== 'space';
}

/** Tests whether whitespace, punctuation or an end of the text lies just before `index`. */
export function isClauseBoundary(text: NormalizedText, index: number): boolean {
  return (
    hasGapBefore(text, index) ||
    isPunctuation(text.key.charAt(index - 1)) ||
    isPunctuation(text.key.charAt(index))
  );
}

export function getMatchSpan(match: RegExpExecArray): Span {
  return { start: match.index, end: match.index + match[0].length };
}

/** Returns the maximal spans within `bounds` where `mask` is 0. */
export function findUnmaskedSpans(bounds: Span, mask: Uint8Array): Span[] {
  const flags = mask.subarray(0, bounds.end);
  const spans: Span[] = [];
  let start = flags.indexOf(0, bounds.start);
  while (start !== -1) {
    const maskedIndex = flags.indexOf(1, start);
    const end = maskedIndex === -1 ? bounds.end : maskedIndex;
    spans.push({ start, end });
    start = flags.indexOf(0, end);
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

/** Splits `span` before each index inside it that satisfies `isBoundary`. */
export function splitSpan(span: Span, isBoundary: (index: number) => boolean): Span[] {
  const pieces: Span[] = [];
  let { start } = span;
  for (let end = start + 1; end <= span.end; end += 1) {
    if (end === span.end || isBoundary(end)) {
      pieces.push({ start, end });
      start = end;
    }
  }
  return pieces;
}

/** Equals `matchAll` for a global pattern with no empty match, without compiling a copy of it. */
export function findMatches(characters: string, pattern: RegExp): RegExpExecArray[] {
  const matches: RegExpExecArray[] = [];
  for (let match = pattern.exec(characters); match !== null; match = pattern.exec(characters)) {
    matches.push(match);
  }
  return matches;
}
