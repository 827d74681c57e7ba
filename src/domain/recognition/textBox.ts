import { findPartitionIndex } from '@/domain/findPartitionIndex';

/** Text in page coordinates, in which lines run left to right and follow each other downward. */
export interface TextBox {
  text: string;
  left: number;
  right: number;
  centerY: number;
  /** Also the unit of every distance threshold, since a Japanese character is about square. */
  height: number;
  /** Set when `text` starts with a heading that was a box of its own. */
  heading?: TextBox;
}

export function sortByCenterY(boxes: TextBox[]): TextBox[] {
  return [...boxes].sort(
    (first, second) => first.centerY - second.centerY || first.left - second.left,
  );
}

/** Returns a negative number when there is a gap between the two. */
export function getHorizontalOverlap(
  first: Pick<TextBox, 'left' | 'right'>,
  second: Pick<TextBox, 'left' | 'right'>,
): number {
  return Math.min(first.right, second.right) - Math.max(first.left, second.left);
}

/** Tolerates an overlap, because a recognizer pads its boxes. */
export function isRightOf(box: TextBox, reference: TextBox): boolean {
  return box.left > Math.max(reference.right - reference.height, reference.left + box.height / 4);
}

function countBoxesAbove(sortedBoxes: TextBox[], y: number): number {
  return findPartitionIndex(sortedBoxes.length, (index) => (sortedBoxes[index]?.centerY ?? y) < y);
}

/** Returns the other boxes whose centers are within `maxDistance` heights above or below `box`. */
export function findNearbyBoxes(
  sortedBoxes: TextBox[],
  box: TextBox,
  maxDistance: number,
): TextBox[] {
  const startIndex = countBoxesAbove(sortedBoxes, box.centerY - maxDistance * box.height);
  const endIndex = countBoxesAbove(sortedBoxes, box.centerY + maxDistance * box.height);
  return sortedBoxes.slice(startIndex, endIndex).filter((other) => other !== box);
}
