import { getAllergen } from '@/domain/dictionary/allergens';

import { isListField, type Field } from './findFields';
import type { Statement } from './findStatements';
import { isLegalName } from '../lexicon/allergenTerms';
import { getLongestWords, type ScannedText, type WordMatch } from '../lexicon/scanWords';
import { toKeyPattern } from '../text/characterFolding';
import { createMask, hasGapBefore, isClauseBoundary, type Span } from '../text/normalizedText';

/** Few products contain this many, and every grid prints at least the 7 oldest mandatory names. */
const MIN_MANDATORY_COUNT = 6;
const MIN_ALLERGEN_COUNT = 16;
const RARE_ALLERGEN_IDS = [
  'crab',
  'buckwheat',
  'peanut',
  'walnut',
  'abalone',
  'salmon_roe',
  'kiwi',
  'matsutake',
];
const MIN_RARE_COUNT = 3;
/** Room between two cells for marks and for a cell that OCR misread. */
const MAX_CELL_DISTANCE = 8;

/** The symbols for "contained" and "absent". */
const SYMBOL_PATTERNS = [/[●○◯〇]/, /[×✕]/];
const CONTAINED_SYMBOL_PATTERN = /^:[●○◯〇]/;
/** Unlike a symbol, a word always follows its name: 卵あり, 乳:無. */
const CONTAINED_WORD_PATTERN = /^(?::?あり|:有)/;
const ABSENT_WORD_PATTERN = /^(?::?なし|:無)/;
const MAX_MARK_LENGTH = ':あり'.length;
const DECLARATION_END_PATTERN = toKeyPattern(/^(?:を?含|由来)/);
const DECLARATION_START_PATTERN = toKeyPattern(/部に$/);

function getNamedAllergenId({ word }: WordMatch): string | undefined {
  return word.allergenTerms.find((term) => isLegalName(term) || term.kind === 'synonym')
    ?.allergenId;
}

function findCellRuns(text: ScannedText, field: Field, statementMask: Uint8Array): WordMatch[][] {
  // Outside an allergen field, a name beside a comma is an item of the list.
  const isCell = ({ start, end }: Span): boolean =>
    field.kind === 'allergens' ||
    (text.key.charAt(start - 1) !== ',' && text.key.charAt(end) !== ',');
  const runs: WordMatch[][] = [];
  let run: WordMatch[] = [];
  for (const match of getLongestWords(text, field)) {
    if (
      statementMask[match.start] === 0 &&
      getNamedAllergenId(match) !== undefined &&
      isCell(match)
    ) {
      const between = text.key.slice(run.at(-1)?.end ?? match.start, match.start);
      if (run.length === 0 || between.length > MAX_CELL_DISTANCE || /含|由来/.test(between)) {
        run = [];
        runs.push(run);
      }
      run.push(match);
    }
  }
  return runs;
}

function hasMark(text: ScannedText, { end }: Span, markPattern: RegExp): boolean {
  return markPattern.test(text.plain.slice(end, end + MAX_MARK_LENGTH));
}

/** Every name needs its word, since なし is also a pear. */
function hasWordMarks(text: ScannedText, cells: Span[]): boolean {
  const otherCells = cells.filter((cell) => !hasMark(text, cell, CONTAINED_WORD_PATTERN));
  return (
    otherCells.length > 0 && otherCells.every((cell) => hasMark(text, cell, ABSENT_WORD_PATTERN))
  );
}

function isGrid(text: ScannedText, field: Field, cells: WordMatch[]): boolean {
  const allergenIds = [...new Set(cells.flatMap((cell) => getNamedAllergenId(cell) ?? []))];
  const mandatoryCount = allergenIds.filter((id) => getAllergen(id).tier === 'mandatory').length;
  const rareCount = allergenIds.filter((id) => RARE_ALLERGEN_IDS.includes(id)).length;
  const start = cells[0]?.start ?? 0;
  const end = cells.at(-1)?.end ?? 0;
  // OCR often drops the colored cells, which leaves the names that few products contain.
  const isPartialGrid =
    (field.kind === 'allergens' || field.kind === 'other') &&
    rareCount >= MIN_RARE_COUNT &&
    !/[,・]/.test(text.key.slice(start, end));
  // 卵○ 乳× 小麦○: the text does not show whether a mark is that of the name before or after it.
  const hasSymbols = SYMBOL_PATTERNS.every((pattern) =>
    pattern.test(text.plain.slice(start, end + 2)),
  );
  const hasMostNames =
    mandatoryCount >= MIN_MANDATORY_COUNT || allergenIds.length >= MIN_ALLERGEN_COUNT;
  const isInList =
    (isListField(field) && start === field.start) ||
    DECLARATION_START_PATTERN.test(text.key.slice(Math.max(0, start - 2), start)) ||
    DECLARATION_END_PATTERN.test(text.key.slice(end, end + MAX_CELL_DISTANCE));
  return (hasMostNames || isPartialGrid || hasSymbols || hasWordMarks(text, cells)) && !isInList;
}

/** Tests for names that nothing attaches to a list: no separator, and no ingredient around them. */
function isDetached(text: ScannedText, cells: WordMatch[]): boolean {
  const start = cells[0]?.start ?? 0;
  const end = cells.at(-1)?.end ?? 0;
  const outerStart = text.key.charAt(start - 1) === '(' ? start - 1 : start;
  return (
    hasGapBefore(text, outerStart) &&
    isClauseBoundary(text, end) &&
    !/[,・/]/.test(text.key.slice(Math.max(0, outerStart - 1), end + 2))
  );
}

/**
 * Finds the cells of a table that prints every allergen and colors the present ones. The text has
 * lost the colors, so a cell means neither "contains" nor "absent".
 */
export function findAllergenGridCells(
  text: ScannedText,
  fields: Field[],
  statements: Statement[],
): Span[] {
  const statementMask = createMask(text, statements);
  const runs = fields.flatMap((field) =>
    findCellRuns(text, field, statementMask).map((cells) => ({ field, cells })),
  );
  const gridRuns = runs.filter(
    ({ field, cells }) => cells.length >= MIN_RARE_COUNT && isGrid(text, field, cells),
  );
  // OCR scatters the cells of a grid among the other rows.
  const scatteredRuns =
    gridRuns.length > 0 && fields.some(isListField)
      ? runs.filter(({ field, cells }) => !isListField(field) && isDetached(text, cells))
      : [];
  // In 卵:○ 乳:× the colon ties each mark to its name, so 卵 is contained.
  const hasCrosses = /:[×✕]/.test(text.plain);
  const isMarkedAsContained = (cell: Span): boolean =>
    hasMark(text, cell, CONTAINED_WORD_PATTERN) ||
    (hasCrosses && hasMark(text, cell, CONTAINED_SYMBOL_PATTERN));
  return [...gridRuns, ...scatteredRuns]
    .flatMap(({ cells }) => cells)
    .filter((cell) => !isMarkedAsContained(cell));
}
