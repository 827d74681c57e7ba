import { getAllergen } from '@/domain/dictionary/allergens';

import { getLongestWords, type ScannedText, type WordMatch } from '../lexicon/scanWords';
import { toKeyPattern } from '../text/characterFolding';
import type { Span } from '../text/normalizedText';
import type { Field } from './findFields';

/** Few products contain this many, and every grid prints at least the 7 oldest mandatory names. */
const MIN_MANDATORY_COUNT = 6;
const MIN_ALLERGEN_COUNT = 16;
/** Room between two cells for marks and for a cell that OCR misread. */
const MAX_CELL_DISTANCE = 8;

const STATEMENT_END_PATTERN = toKeyPattern(/^(?:\)?(?:等|など)?[をがはと不]|含|由来)/);
const DECLARATION_START_PATTERN = toKeyPattern(/部に$/);

function getNamedAllergenId({ word }: WordMatch): string | undefined {
  return word.allergenTerms.find(({ kind }) => kind === 'name' || kind === 'alternative')
    ?.allergenId;
}

function findCellRuns(text: ScannedText, field: Field): WordMatch[][] {
  // Outside an allergen field, a name beside a comma is an item of the list.
  const isCell = ({ start, end }: Span): boolean =>
    field.kind === 'allergens' ||
    (text.key.charAt(start - 1) !== ',' && text.key.charAt(end) !== ',');
  const runs: WordMatch[][] = [];
  let run: WordMatch[] = [];
  for (const match of getLongestWords(text, field)) {
    if (getNamedAllergenId(match) !== undefined && isCell(match)) {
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

function isGrid(text: ScannedText, cells: WordMatch[]): boolean {
  const allergenIds = [...new Set(cells.flatMap((cell) => getNamedAllergenId(cell) ?? []))];
  const mandatoryIds = allergenIds.filter((id) => getAllergen(id).tier === 'mandatory');
  const start = cells[0]?.start ?? 0;
  const end = cells.at(-1)?.end ?? 0;
  return (
    (mandatoryIds.length >= MIN_MANDATORY_COUNT || allergenIds.length >= MIN_ALLERGEN_COUNT) &&
    !DECLARATION_START_PATTERN.test(text.key.slice(Math.max(0, start - 2), start)) &&
    !STATEMENT_END_PATTERN.test(text.key.slice(end, end + MAX_CELL_DISTANCE))
  );
}

/**
 * Finds the cells of a table that prints every allergen and colors the present ones. The text has
 * lost the colors, so a cell means neither "contains" nor "absent".
 */
export function findAllergenGridCells(text: ScannedText, fields: Field[]): Span[] {
  return fields
    .flatMap((field) => findCellRuns(text, field))
    .filter((cells) => cells.length >= MIN_MANDATORY_COUNT && isGrid(text, cells))
    .flat();
}
