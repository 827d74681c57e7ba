import { isListField, type Field } from './findFields';
import { findStrayList, type StrayList } from './findStrayList';
import type { ScannedText } from '../lexicon/scanWords';
import type { PrefixedSpan } from '../text/joinSpans';
import { findUnmaskedSpans, isLineStart, splitSpan, type Span } from '../text/normalizedText';

export type ListSpan = PrefixedSpan & Partial<StrayList>;

const END_LENGTH = 60;
/** A separator or an open bracket at the end: 砂糖、 or たれ(みそ. */
const UNFINISHED_END_PATTERN = /(?:[,・/]|[([][^()[\]]*)$/;

function endsUnfinished(text: ScannedText, span: Span | undefined): boolean {
  return (
    span !== undefined &&
    UNFINISHED_END_PATTERN.test(
      text.key.slice(Math.max(span.start, span.end - END_LENGTH), span.end),
    )
  );
}

function startsUnfinished(text: ScannedText, listStart: number | undefined): boolean {
  return listStart !== undefined && /[,/()]/.test(text.key.charAt(listStart));
}

function followsWeight(key: string, index: number): boolean {
  return (
    key[index - 1] === 'g' &&
    !')×'.includes(key.charAt(index)) &&
    /\d[mμk]?g$/.test(key.slice(Math.max(0, index - 3), index))
  );
}

/** A blank line can start another photo, and the g of a weight ends a row of a nutrition table. */
function splitIntoPassages(text: ScannedText, span: Span): Span[] {
  return splitSpan(
    span,
    (index) => text.gaps[index] === 'blankLine' || followsWeight(text.key, index),
  );
}

/** Returns where the line of the heading ends. What stands on it is the field's own value. */
function findValueEnd(text: ScannedText, field: Field): number {
  let end = field.start;
  while (field.kind === 'other' && end < field.end && !isLineStart(text, end)) {
    end += 1;
  }
  return end;
}

/** A 添加物 heading means what a slash means, and a repeated 原材料名 starts another part. */
function getHeadingPrefix(field: Field, isFirstListField: boolean): string {
  if (field.kind === 'additives') {
    return '/';
  }
  return isFirstListField ? '' : ':';
}

/** Collects the pieces of the list from the text that `mask` leaves, whichever field they are in. */
export function findListSpans(text: ScannedText, fields: Field[], mask: Uint8Array): ListSpan[] {
  const firstListField = fields.find(isListField);
  const hasIngredientsHeading = fields.some(({ kind }) => kind === 'ingredients');
  const listSpans: ListSpan[] = [];
  // OCR can return the column of headings before the column of values.
  let isListFieldEmpty = false;

  for (const [fieldIndex, field] of fields.entries()) {
    const spans = findUnmaskedSpans(field, mask);
    const isList = isListField(field) || (field.kind === 'preamble' && !hasIngredientsHeading);
    if (isList) {
      const firstSpan = spans.shift();
      isListFieldEmpty = firstSpan === undefined && isListField(field);
      if (firstSpan) {
        listSpans.push({
          ...firstSpan,
          prefix: getHeadingPrefix(field, field === firstListField || field.kind === 'preamble'),
        });
      }
    }
    const valueEnd = findValueEnd(text, field);
    const nextField = fields[fieldIndex + 1];
    const nextListStart = nextField && isListField(nextField) ? nextField.start : undefined;
    for (const passage of spans.flatMap((span) =>
      isList ? span : splitIntoPassages(text, span),
    )) {
      const isListUnfinished =
        isListFieldEmpty ||
        endsUnfinished(text, listSpans.at(-1)) ||
        startsUnfinished(text, nextListStart) ||
        startsUnfinished(text, isList ? passage.start : undefined);
      const isListExpected =
        isListUnfinished ||
        isList ||
        field.kind === 'allergens' ||
        text.gaps[passage.start] === 'blankLine';
      const strayList = findStrayList(text, passage, {
        valueEnd,
        isListExpected,
        isListUnfinished,
        previousListEnd: listSpans.at(-1)?.end,
        nextListStart,
      });
      if (strayList) {
        listSpans.push(strayList);
        isListFieldEmpty = false;
      }
    }
  }
  return listSpans;
}
