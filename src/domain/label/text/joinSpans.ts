import { getKey, type Gap, type NormalizedText, type Span } from './normalizedText';

export interface PrefixedSpan extends Span {
  /** A key character to insert before the span, in place of a heading that has its meaning. */
  prefix?: string;
}

function getGapBetween(text: NormalizedText, previousEnd: number, start: number): Gap {
  if (start === previousEnd) {
    return text.gaps[start] ?? 'none';
  }
  return text.gaps.slice(previousEnd, start + 1).includes('blankLine') ? 'blankLine' : 'omission';
}

/** Concatenates `spans` into a text whose characters keep their offsets in the source. */
export function joinSpans(text: NormalizedText, spans: PrefixedSpan[]): NormalizedText {
  const joined: NormalizedText = {
    source: text.source,
    plain: '',
    key: '',
    gaps: [],
    sourceStarts: [],
    sourceEnds: [],
  };
  let previousEnd = 0;
  for (const span of spans) {
    const { start, end, prefix = '' } = span;
    if (prefix !== '') {
      const offset = text.sourceStarts[start] ?? 0;
      joined.gaps.push('none');
      joined.sourceStarts.push(offset);
      joined.sourceEnds.push(offset);
    }
    joined.plain += prefix + text.plain.slice(start, end);
    joined.key += prefix + getKey(text, span);
    for (let index = start; index < end; index += 1) {
      joined.gaps.push(
        index === start ? getGapBetween(text, previousEnd, start) : (text.gaps[index] ?? 'none'),
      );
      joined.sourceStarts.push(text.sourceStarts[index] ?? 0);
      joined.sourceEnds.push(text.sourceEnds[index] ?? 0);
    }
    previousEnd = end;
  }
  return joined;
}
