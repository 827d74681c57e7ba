import { isListField, type Field } from './findFields';
import { findNameRuns, isAllergenName, type RunName } from './findNameRuns';
import { findContainedNamesStart, findNamesStart } from './findNamesStart';
import {
  COLLECTIVE_LEAD_PATTERN,
  CONTAINS_PATTERN,
  DISTANT_FACILITY_LEAD_PATTERN,
  FACILITY_LEAD_PATTERN,
  MISREAD_PRECAUTION_PATTERN,
  NEGATION_PATTERN,
  NO_ADDITIVE_PATTERN,
  PRECAUTION_PATTERN,
} from './statementPatterns';
import { isUse } from '../lexicon/lexicon';
import type { ScannedText } from '../lexicon/scanWords';
import { createMask, hasGapBefore, type Span } from '../text/normalizedText';

export type StatementKind = 'contains' | 'precautionary' | 'freeFrom';

/** A sentence about named foods. The span covers the names and the words that classify them. */
export interface Statement extends Span {
  kind: StatementKind;
  names: Span;
}

const CONTEXT_LENGTH = 40;
const LEAD_LENGTH = 24;

/** The context of a name ends at a blank line, where the text of another photo can start. */
function getFollowingKey(text: ScannedText, start: number): string {
  const blankLineOffset = text.gaps.slice(start, start + CONTEXT_LENGTH).indexOf('blankLine');
  return text.key.slice(start, start + (blankLineOffset === -1 ? CONTEXT_LENGTH : blankLineOffset));
}

function getLeadingKey(text: ScannedText, end: number): string {
  return text.gaps[end] === 'blankLine' ? '' : text.key.slice(Math.max(0, end - LEAD_LENGTH), end);
}

function createStatement(
  kind: StatementKind,
  start: number,
  end: number,
  predicate = '',
): Statement {
  return { kind, start, end: end + predicate.length, names: { start, end } };
}

/** A run of names with the key on both sides of it. */
interface RunContext extends Span {
  run: RunName[];
  lastName: RunName;
  lead: string;
  following: string;
  /** True after 一部に, which always declares, whatever text from another row follows the names. */
  isCollective: boolean;
  /** Returns where the statement's own names start, after any items of an adjoining list. */
  findStart: () => number;
}

function readClaim({ lastName, following, end, findStart }: RunContext): Statement | null {
  const negation =
    NEGATION_PATTERN.exec(following) ??
    (isUse(lastName.word.entry) ? NO_ADDITIVE_PATTERN.exec(following) : null);
  return negation && createStatement('freeFrom', findStart(), end, negation[0]);
}

/** Reads a sentence that is cut off after its names: 本品製造工場では卵、乳. */
function readUnfinishedPrecaution({ run, start }: RunContext): Statement | null {
  const otherIndex = run.findIndex((name) => !isAllergenName(name));
  const lastName = otherIndex === -1 ? run.at(-1) : run[otherIndex - 1];
  return lastName ? createStatement('precautionary', start, lastName.end) : null;
}

/** Tests for legal names with a connector between each two: えび、かに・卵. */
function isEnumeration(run: RunName[]): boolean {
  return run.every(
    (name, index) => isAllergenName(name) && (index === 0 || name.connector !== 'none'),
  );
}

function readPrecaution(
  text: ScannedText,
  context: RunContext,
  isInOtherField: boolean,
): Statement | null {
  const { run, start, end, lead, following, isCollective, findStart } = context;
  if (isCollective) {
    return null;
  }
  const hasFacilityLead = FACILITY_LEAD_PATTERN.test(lead);
  const isApartFromList = hasFacilityLead || (isInOtherField && isEnumeration(run));
  const predicate = PRECAUTION_PATTERN.exec(following);
  if (predicate) {
    return createStatement(
      'precautionary',
      isApartFromList ? start : findStart(),
      end,
      predicate[0],
    );
  }
  // After whitespace, the run can be a summary that the next sentence follows.
  const canContinue = hasFacilityLead || (isApartFromList && !hasGapBefore(text, end));
  const misreadRest = canContinue ? MISREAD_PRECAUTION_PATTERN.exec(following) : null;
  if (misreadRest) {
    return createStatement('precautionary', start, end + misreadRest[0].length);
  }
  return hasFacilityLead ? readUnfinishedPrecaution(context) : null;
}

function readContainment(text: ScannedText, context: RunContext): Statement | null {
  const { run, lastName, start, end, lead, following, isCollective, findStart } = context;
  const predicate = lastName.word.allergenTerms.length > 0 && CONTAINS_PATTERN.exec(following);
  if (!predicate) {
    return null;
  }
  if (isCollective) {
    return createStatement('contains', start, end, predicate[0]);
  }
  // Text from a neighboring column can come between 工場では and the names, and cut off the rest.
  return DISTANT_FACILITY_LEAD_PATTERN.test(lead)
    ? createStatement('precautionary', findStart(), end, predicate[0])
    : createStatement('contains', findContainedNamesStart(text, run), end, predicate[0]);
}

function getRunContext(
  text: ScannedText,
  run: RunName[],
  listStarts: Set<number>,
): RunContext | null {
  const firstName = run[0];
  const lastName = run.at(-1);
  if (firstName === undefined || lastName === undefined) {
    return null;
  }
  const lead = getLeadingKey(text, firstName.start);
  const isCollective = COLLECTIVE_LEAD_PATTERN.test(lead);
  return {
    run,
    lastName,
    start: firstName.start,
    end: lastName.end,
    lead,
    following: getFollowingKey(text, lastName.end),
    isCollective,
    findStart: () => (isCollective ? lastName.start : findNamesStart(text, run, listStarts)),
  };
}

/** Classifies each run of names by the words around it. Most runs are only items of the list. */
export function findStatements(text: ScannedText, fields: Field[]): Statement[] {
  const listStarts = new Set(fields.filter(isListField).map(({ start }) => start));
  const otherFieldMask = createMask(
    text,
    fields.filter(({ kind }) => kind === 'other' || kind === 'allergens'),
  );
  return findNameRuns(text).flatMap((run) => {
    const context = getRunContext(text, run, listStarts);
    if (context === null) {
      return [];
    }
    return (
      readClaim(context) ??
      readPrecaution(text, context, otherFieldMask[context.start] === 1) ??
      readContainment(text, context) ??
      []
    );
  });
}
