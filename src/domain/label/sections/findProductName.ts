import type { Field } from './findFields';
import {
  getKey,
  hasGapBefore,
  isLineStart,
  type NormalizedText,
  type Span,
} from '../text/normalizedText';

/** A longer value has lines from another row in it. */
const MAX_WRAPPED_NAME_LENGTH = 24;
/** What a list has and a name lacks: a separator, an origin or an open bracket. */
const LIST_PATTERN = /[,/]|製造|[国県]産\)|\([^()]*$/;

function findEnd(field: Span, isEnd: (index: number) => boolean): number {
  let end = field.start + 1;
  while (end < field.end && !isEnd(end)) {
    end += 1;
  }
  return end;
}

/** Returns the product name in a name field: the whole value, its first line or its first word. */
export function findProductName(text: NormalizedText, field: Field): Span | null {
  if (field.start === field.end) {
    return null;
  }
  const { start } = field;
  const value = {
    start,
    end: findEnd(
      field,
      (index) => text.key.charAt(index) === '。' || text.gaps[index] === 'blankLine',
    ),
  };
  const isWrapped = field.end < text.key.length && value.end - start <= MAX_WRAPPED_NAME_LENGTH;
  const candidateEnds = [
    ...(isWrapped ? [value.end] : []),
    findEnd(value, (index) => isLineStart(text, index)),
    findEnd(value, (index) => hasGapBefore(text, index)),
  ];
  const end = candidateEnds.find(
    (candidate) => !LIST_PATTERN.test(getKey(text, { start, end: candidate })),
  );
  return end === undefined ? null : { start, end };
}
