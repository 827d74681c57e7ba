import { getHeadingPrefix, hasListSeparator, isIngredientsHeading } from './headingText';
import type { TextBox } from './textBox';

// Distances are in box heights.
const MAX_WRAPPED_LINE_SHORTFALL = 2;
const MIN_CENTERED_OFFSET = 0.4;
const SYMMETRY_TOLERANCE = 0.4;

interface TableRow {
  /** With its trailing separator. Empty for the lines before the first heading. */
  headingText: string;
  headingBox: TextBox;
  lines: TextBox[];
}

function splitAtHeadings(block: TextBox[]): TableRow[] {
  const rows: TableRow[] = [];
  for (const line of block) {
    const headingText = line.heading ? `${line.heading.text} ` : getHeadingPrefix(line.text);
    if (headingText !== '' || rows.length === 0) {
      rows.push({ headingText, headingBox: line.heading ?? line, lines: [] });
    }
    rows.at(-1)?.lines.push({ ...line, text: line.text.slice(headingText.length) });
  }
  return rows;
}

/** Returns how far the heading is below the middle of `lines`, in box heights. */
function getHeadingOffset({ headingBox }: TableRow, lines: TextBox[]): number {
  const middleY = ((lines[0]?.centerY ?? 0) + (lines.at(-1)?.centerY ?? 0)) / 2;
  return (headingBox.centerY - middleY) / headingBox.height;
}

function isInValueColumn({ left, height }: TextBox, { headingBox }: TableRow): boolean {
  return left > headingBox.left + height;
}

/** Returns the first index in `previous.lines` from which all are in the value column of `row`. */
function findFirstMovableIndex(previous: TableRow, row: TableRow): number {
  const isIndented = previous.lines.map((line) => isInValueColumn(line, row));
  return Math.max(isIndented.lastIndexOf(false) + 1, previous.headingText === '' ? 0 : 1);
}

/**
 * Returns the index in `previous.lines` at which the cell of `row` starts, or -1 when it starts on
 * its heading's line. In doubt, a line goes to the ingredient list or stays in it.
 */
function findCellStartIndex(previous: TableRow, row: TableRow): number {
  const firstMovableIndex = findFirstMovableIndex(previous, row);
  const margin = Math.max(
    ...[...previous.lines, ...row.lines.slice(0, 1)].map(({ right }) => right),
  );
  const isWrapped = (line: TextBox | undefined): boolean =>
    line !== undefined && margin - line.right < line.height * MAX_WRAPPED_LINE_SHORTFALL;
  const isPreviousCentered =
    getHeadingOffset(previous, previous.lines.slice(0, 1)) > MIN_CENTERED_OFFSET;
  const hasValueBelow = row.lines.slice(1, 2).some((line) => isInValueColumn(line, row));

  return previous.lines.findIndex((line, index) => {
    if (index < firstMovableIndex) {
      return false;
    }
    if (isIngredientsHeading(row.headingText) && hasListSeparator(line.text)) {
      return !line.text.endsWith('。');
    }
    const startsParagraph =
      !isWrapped(previous.lines[index - 1]) && (isPreviousCentered || isWrapped(line));
    return (
      startsParagraph &&
      hasValueBelow &&
      (index === 0 ||
        getHeadingOffset(previous, previous.lines.slice(0, index)) < SYMMETRY_TOLERANCE) &&
      getHeadingOffset(row, [line, ...row.lines]) < SYMMETRY_TOLERANCE
    );
  });
}

/** Returns the text of each line, with every heading moved to the first line of its table cell. */
export function moveCenteredHeadings(block: TextBox[]): string[] {
  const rows = splitAtHeadings(block);
  rows.forEach((row, rowIndex) => {
    const previous = rows[rowIndex - 1];
    const startIndex =
      previous && row.lines[0]?.text !== '' ? findCellStartIndex(previous, row) : -1;
    if (previous && startIndex !== -1) {
      row.lines.unshift(...previous.lines.splice(startIndex));
    }
  });
  return rows.flatMap(({ headingText, lines }) =>
    lines.map(({ text }, index) => (index === 0 ? headingText + text : text)),
  );
}
