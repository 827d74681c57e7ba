import type { ScannedText } from '../lexicon/scanWords';
import { isListSeparator, isOpeningBracket, toKeyPattern } from '../text/characterFolding';
import type { PrefixedSpan } from '../text/joinSpans';
import { createMask, findSpans, getMatchSpan, type Span } from '../text/normalizedText';
import { findAllergenGridCells } from './findAllergenGrid';
import { findFields, type Field } from './findFields';
import { findProductName } from './findProductName';
import { findProse } from './findProse';
import { findStatements, type Statement } from './findStatements';
import { findStrayList } from './findStrayList';

export interface LabelSections {
  productNames: Span[];
  /** The pieces of the ingredient list, in the order of the text. */
  listSpans: PrefixedSpan[];
  statements: Statement[];
  hasAllergenGrid: boolean;
}

const SCOPE_NOTE_PATTERN = toKeyPattern(/\(?\d{1,2}品目(?:中|対象)?\)?/g);

function isListField({ kind }: Field): boolean {
  return kind === 'ingredients' || kind === 'additives';
}

/** Includes the comma before a statement, which would otherwise look like a cut in the list. */
function getStatementMask(text: ScannedText, { start, end }: Statement): Span {
  return { start: text.key.charAt(start - 1) === ',' ? start - 1 : start, end };
}

/** A blank line can start the text of another photo, which is judged apart from the field. */
function splitAtBlankLines(text: ScannedText, span: Span): Span[] {
  const paragraphs: Span[] = [];
  let { start } = span;
  for (let end = start + 1; end <= span.end; end += 1) {
    if (end === span.end || text.gaps[end] === 'blankLine') {
      paragraphs.push({ start, end });
      start = end;
    }
  }
  return paragraphs;
}

function endsUnfinished(text: ScannedText, span: Span | undefined): boolean {
  const lastCharacter = span ? text.key.charAt(span.end - 1) : '';
  return isListSeparator(lastCharacter) || isOpeningBracket(lastCharacter);
}

function findListSpans(text: ScannedText, fields: Field[], mask: Uint8Array): PrefixedSpan[] {
  const hasListHeading = fields.some(({ kind }) => kind === 'ingredients');
  const listSpans: PrefixedSpan[] = [];
  let previousListField: Field | undefined;
  let isListFieldEmpty = false;

  for (const field of fields) {
    const runs = findSpans(field, (index) => mask[index] === 0);
    if (isListField(field) || (field.kind === 'preamble' && !hasListHeading)) {
      // A 添加物 heading means what a slash means, and a repeated 原材料名 starts another part.
      const partPrefix = previousListField ? ':' : '';
      const prefix = field.kind === 'additives' ? '/' : partPrefix;
      runs.forEach((run, runIndex) => listSpans.push(runIndex === 0 ? { ...run, prefix } : run));
      previousListField = field;
      isListFieldEmpty = isListField(field) && runs.length === 0;
      continue;
    }
    for (const run of runs.flatMap((span) => splitAtBlankLines(text, span))) {
      const strayList = findStrayList(text, run, {
        valueStart: field.kind === 'other' ? field.start : -1,
        isListExpected:
          isListFieldEmpty ||
          field.kind === 'allergens' ||
          text.gaps[run.start] === 'blankLine' ||
          endsUnfinished(text, listSpans.at(-1)),
      });
      if (strayList) {
        listSpans.push(strayList);
        isListFieldEmpty = false;
      }
    }
  }
  return listSpans;
}

/** Separates the ingredient list from the other fields, from prose and from allergen statements. */
export function findSections(text: ScannedText): LabelSections {
  const fields = findFields(text);
  const listFields = fields.filter(isListField);
  const statements = findStatements(text, new Set(listFields.map(({ start }) => start)));
  const gridCells = findAllergenGridCells(text, fields);
  const productNames = fields.flatMap(
    (field) => (field.kind === 'name' && findProductName(text, field)) || [],
  );

  const nonListSpans = [
    ...statements
      .filter(({ kind }) => kind !== 'contains')
      .map((statement) => getStatementMask(text, statement)),
    ...gridCells,
    ...findProse(text),
    ...[...text.key.matchAll(SCOPE_NOTE_PATTERN)].map(getMatchSpan),
  ];
  const listSpans = findListSpans(
    text,
    fields,
    createMask(text, [...nonListSpans, ...productNames]),
  );

  // A food with one ingredient may omit 原材料名, and then its name is the list.
  const hasIngredientsField = listFields.some(
    ({ kind, start, end }) => kind === 'ingredients' && start < end,
  );
  const nonListMask = createMask(text, nonListSpans);
  const nameSpans = hasIngredientsField
    ? []
    : productNames.flatMap((name) => findSpans(name, (index) => nonListMask[index] === 0));

  return {
    productNames,
    listSpans: [...nameSpans, ...listSpans].sort((first, second) => first.start - second.start),
    statements,
    hasAllergenGrid: gridCells.length > 0,
  };
}
