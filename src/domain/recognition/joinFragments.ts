import { getHeadingPrefix, hasListSeparator, isHeading, isSplitHeading } from './headingText';
import {
  findNearbyBoxes,
  getHorizontalOverlap,
  isRightOf,
  sortByCenterY,
  type TextBox,
} from './textBox';

// Distances are in box heights.
const ALIGNMENT_TOLERANCE = 0.5;
const MAX_WORD_GAP = 1.5;
const GUTTER_SEARCH_DISTANCE = 5;

const AMOUNT_PATTERN = /^[\d\s.,~〜]+(?:kcal|[mμ]?g)/;

function findRightNeighbor(sortedBoxes: TextBox[], box: TextBox): TextBox | undefined {
  return findNearbyBoxes(sortedBoxes, box, ALIGNMENT_TOLERANCE)
    .filter((other) => isRightOf(other, box))
    .sort((first, second) => first.left - second.left)[0];
}

function countRows(sortedBoxes: TextBox[]): number {
  return sortedBoxes.filter(
    ({ centerY, height }, index) =>
      centerY - (sortedBoxes[index - 1]?.centerY ?? -Infinity) > height * ALIGNMENT_TOLERANCE,
  ).length;
}

/** A gutter between columns continues through other rows; a gap inside a line does not. */
function isGutter(sortedBoxes: TextBox[], leftBox: TextBox, rightBox: TextBox): boolean {
  const { centerY, height } = leftBox;
  const tolerance = height * ALIGNMENT_TOLERANCE;
  const otherRowBoxes = findNearbyBoxes(sortedBoxes, leftBox, GUTTER_SEARCH_DISTANCE).filter(
    (box) => Math.abs(box.centerY - centerY) > tolerance,
  );
  const crossingYs = otherRowBoxes
    .filter(({ left, right }) => left < leftBox.right - tolerance && right > rightBox.left)
    .map((box) => box.centerY);
  const gapTop = Math.max(...crossingYs.filter((y) => y < centerY));
  const gapBottom = Math.min(...crossingYs.filter((y) => y > centerY));
  const borderingBoxes = otherRowBoxes.filter(
    (box) =>
      box.centerY > gapTop + tolerance &&
      box.centerY < gapBottom - tolerance &&
      (getHorizontalOverlap(box, rightBox) > 0 || Math.abs(box.right - leftBox.right) < tolerance),
  );
  const gap = rightBox.left - leftBox.right;
  if (gap < tolerance) {
    // Two lines of a list can break at the same position by chance.
    return countRows(borderingBoxes) >= 2;
  }
  return borderingBoxes.length > 0 || (gap > height * MAX_WORD_GAP && crossingYs.length === 0);
}

/** Returns the text to put between `line` and `next`, or null when they are separate lines. */
function findSeparator(sortedBoxes: TextBox[], line: TextBox, next: TextBox): string | null {
  if (isSplitHeading(line.text, next.text)) {
    return '';
  }
  // Its amount is what tells the nutrient ビタミンC from the additive.
  if (AMOUNT_PATTERN.test(next.text) && !hasListSeparator(line.text)) {
    return ' ';
  }
  const bordersHeading = isHeading(line.text) || getHeadingPrefix(next.text) !== '';
  if (bordersHeading || isGutter(sortedBoxes, line, next)) {
    return null;
  }
  return next.left - line.right < line.height * ALIGNMENT_TOLERANCE ? '' : ' ';
}

/** Joins the boxes that are parts of one printed line. */
export function joinFragments(sortedBoxes: TextBox[]): TextBox[] {
  const remainingBoxes = new Set(
    [...sortedBoxes].sort((first, second) => first.left - second.left),
  );
  const lines: TextBox[] = [];
  for (let line of remainingBoxes) {
    let next = findRightNeighbor(sortedBoxes, line);
    while (next && remainingBoxes.has(next)) {
      const separator = findSeparator(sortedBoxes, line, next);
      if (separator === null) {
        break;
      }
      const widerBox = next.right - next.left > line.right - line.left ? next : line;
      const text = line.text + separator + next.text;
      line = { ...widerBox, text, left: line.left, right: next.right };
      remainingBoxes.delete(next);
      next = findRightNeighbor(sortedBoxes, next);
    }
    lines.push(line);
  }
  return sortByCenterY(lines);
}
