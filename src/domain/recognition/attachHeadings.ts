import { getHeadingPrefix, hasListSeparator, isHeading } from './headingText';
import { findNearbyBoxes, getHorizontalOverlap, isRightOf, type TextBox } from './textBox';

const MAX_UNKNOWN_HEADING_LENGTH = 8;

// Distances are in box heights.
const MAX_VALUE_GAP = 10;
const MAX_VALUE_OFFSET = 1.1;
const ADJACENT_ROW_DISTANCE = 2;
/** Makes a heading that is halfway between two lines select the upper one. */
const UPWARD_BIAS = 0.15;

function canBeHeading({ text }: TextBox): boolean {
  return text.replace(/\s/g, '').length <= MAX_UNKNOWN_HEADING_LENGTH && !hasListSeparator(text);
}

/** Returns the known headings, then the unlisted or misread ones that share their column. */
function findHeadings(sortedLines: TextBox[]): Set<TextBox> {
  const knownHeadings = sortedLines.filter(({ text }) => isHeading(text));
  const alignedLines = sortedLines.filter(
    (line) =>
      canBeHeading(line) && knownHeadings.some((known) => getHorizontalOverlap(known, line) > 0),
  );
  return new Set([...knownHeadings, ...alignedLines.filter(({ text }) => !getHeadingPrefix(text))]);
}

function findValueLine(sortedLines: TextBox[], heading: TextBox): TextBox | undefined {
  const candidates = findNearbyBoxes(sortedLines, heading, MAX_VALUE_OFFSET).filter(
    (line) =>
      isRightOf(line, heading) && line.left - heading.right < heading.height * MAX_VALUE_GAP,
  );
  // A heading above its list has no value beside it: text past the list's edge is another column.
  const adjacentLines = findNearbyBoxes(sortedLines, heading, ADJACENT_ROW_DISTANCE).filter(
    (line) => getHorizontalOverlap(line, heading) > 0 && hasListSeparator(line.text),
  );
  const columnRight = Math.min(...[...candidates, ...adjacentLines].map(({ right }) => right));
  const targetY = heading.centerY - heading.height * UPWARD_BIAS;
  return candidates
    .filter(({ left }) => left < columnRight)
    .sort((first, second) => Math.abs(first.centerY - targetY) - Math.abs(second.centerY - targetY))
    .at(0);
}

/** Prefixes each table heading to the line beside it, which turns a table into one column. */
export function attachHeadings(sortedLines: TextBox[]): TextBox[] {
  const headings = findHeadings(sortedLines);
  const headingsByValueLine = new Map<TextBox, TextBox>();
  const attachedHeadings = new Set<TextBox>();
  for (const heading of headings) {
    const valueLine = findValueLine(sortedLines, heading);
    if (
      valueLine &&
      !getHeadingPrefix(valueLine.text) &&
      !headingsByValueLine.has(valueLine) &&
      !attachedHeadings.has(valueLine)
    ) {
      headingsByValueLine.set(valueLine, heading);
      attachedHeadings.add(heading);
      headings.delete(valueLine);
    }
  }
  return sortedLines
    .filter((line) => !attachedHeadings.has(line))
    .map((line) => {
      const heading = headingsByValueLine.get(line);
      return heading
        ? { ...line, heading, text: `${heading.text} ${line.text}`, left: heading.left }
        : line;
    });
}
