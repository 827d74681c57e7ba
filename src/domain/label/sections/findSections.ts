import { findAllergenGridCells } from './findAllergenGrid';
import { findFields } from './findFields';
import { findListSpans } from './findListSpans';
import { findProductName } from './findProductName';
import { extendToSentence, findProse } from './findProse';
import { findStatements, type Statement } from './findStatements';
import { isUse } from '../lexicon/lexicon';
import type { ScannedText } from '../lexicon/scanWords';
import type { PrefixedSpan } from '../text/joinSpans';
import {
  findMatches,
  createMask,
  findUnmaskedSpans,
  getMatchSpan,
  type Span,
} from '../text/normalizedText';

export interface LabelSections {
  productNames: Span[];
  /** The pieces of the ingredient list, in the order of the text. */
  listSpans: PrefixedSpan[];
  /** The list spans that are far from the rest of the list, and may be other text of the pack. */
  doubtfulSpans: Span[];
  statements: Statement[];
  /** The list spans under アレルギー物質, where bare names say what 含む says. */
  summaries: Span[];
  hasIngredientsField: boolean;
  hasAllergenGrid: boolean;
}

const NEGATING_PREFIX_PATTERN = /[,・]?無/g;
/** The (28品目中) after アレルギー物質. */
const SCOPE_NOTE_PATTERN = /\(?\d{1,2}品(?:目中|目対象|目|中)\)?/g;

/** Finds the claims that put the negation first: 無香料. */
function findNegatedUses(text: ScannedText): Span[] {
  return findMatches(text.key, NEGATING_PREFIX_PATTERN)
    .map(getMatchSpan)
    .flatMap(({ start, end }) => {
      const match = text.wordByStart[end];
      return match && isUse(match.word.entry) ? { start, end: match.end } : [];
    });
}

/** Flags the text that is no part of the list, whichever field it is in. */
function createNonListMask(
  text: ScannedText,
  statements: Statement[],
  gridCells: Span[],
): Uint8Array {
  const mask = createMask(text, [
    ...findProse(text),
    ...gridCells,
    ...findNegatedUses(text),
    ...findMatches(text.key, SCOPE_NOTE_PATTERN).map(getMatchSpan),
    ...statements
      .filter(({ kind }) => kind !== 'contains')
      .map((statement) => extendToSentence(text, statement)),
  ]);
  statements
    .filter(({ kind }) => kind === 'contains')
    .forEach(({ start, end }) => mask.fill(0, start, end));
  return mask;
}

/** Separates the ingredient list from the other fields, from prose and from allergen statements. */
export function findSections(text: ScannedText): LabelSections {
  const fields = findFields(text);
  const statements = findStatements(text, fields);
  const gridCells = findAllergenGridCells(text, fields, statements);
  const productNames = fields
    .filter(({ kind }) => kind === 'name')
    .flatMap((field) => findProductName(text, field) ?? []);
  const mask = createNonListMask(text, statements, gridCells);

  // A food with one ingredient may omit 原材料名, and then its name is the list.
  const hasIngredientsField = fields.some(
    ({ kind, start, end }) => kind === 'ingredients' && start < end,
  );
  const nameSpans = hasIngredientsField
    ? []
    : productNames.flatMap((name) => findUnmaskedSpans(name, mask));
  productNames.forEach(({ start, end }) => mask.fill(1, start, end));
  const listSpans = findListSpans(text, fields, mask);
  const summaryMask = createMask(
    text,
    fields.filter(({ kind }) => kind === 'allergens'),
  );

  return {
    productNames,
    listSpans: [...nameSpans, ...listSpans].sort((first, second) => first.start - second.start),
    doubtfulSpans: hasIngredientsField ? listSpans.filter(({ isDoubtful }) => isDoubtful) : [],
    statements,
    summaries: listSpans.filter(({ start }) => summaryMask[start] === 1),
    hasIngredientsField,
    hasAllergenGrid: gridCells.length > 0,
  };
}
