import { findNearbyBoxes, getHorizontalOverlap, type TextBox } from './textBox';

/** In box heights, from center to center. */
const MAX_LINE_PITCH = 2.8;
/** A neighbor that overlaps this many times less than another is a stray mark, not a column. */
const STRAY_OVERLAP_RATIO = 4;

/** Lines that follow each other in one column. */
interface Block {
  lines: TextBox[];
  left: number;
  right: number;
  top: number;
  bottom: number;
}

/** Returns the line directly above or below, or undefined where the column ends or divides. */
function findAdjacentLine(
  sortedLines: TextBox[],
  line: TextBox,
  side: 'above' | 'below',
): TextBox | undefined {
  const sign = side === 'below' ? 1 : -1;
  const getDistance = (other: TextBox): number => sign * (other.centerY - line.centerY);
  const getOverlap = (other: TextBox): number => getHorizontalOverlap(line, other);
  const candidates = findNearbyBoxes(sortedLines, line, MAX_LINE_PITCH).filter(
    (other) => getDistance(other) > line.height / 2 && getOverlap(other) > 0,
  );
  const rowDistance = Math.min(...candidates.map(getDistance)) + line.height * 0.75;
  const [widest, secondWidest] = candidates
    .filter((other) => getDistance(other) < rowDistance)
    .sort((first, second) => getOverlap(second) - getOverlap(first));
  const isDivided =
    widest && secondWidest && getOverlap(secondWidest) * STRAY_OVERLAP_RATIO > getOverlap(widest);
  return isDivided ? undefined : widest;
}

function groupIntoBlocks(sortedLines: TextBox[]): Block[] {
  const blocksByLine = new Map<TextBox, Block>();
  for (const line of sortedLines) {
    const { left, right, centerY, height } = line;
    const lineAbove = findAdjacentLine(sortedLines, line, 'above');
    const isContinuation = lineAbove && findAdjacentLine(sortedLines, lineAbove, 'below') === line;
    const continuedBlock = isContinuation ? blocksByLine.get(lineAbove) : undefined;
    const top = centerY - height / 2;
    const block: Block = continuedBlock ?? { lines: [], left, right, top, bottom: top };
    block.lines.push(line);
    block.left = Math.min(block.left, left);
    block.right = Math.max(block.right, right);
    block.bottom = top + height;
    blocksByLine.set(line, block);
  }
  return [...new Set(blocksByLine.values())];
}

function isReadBefore(first: Block, second: Block): boolean {
  const isSideBySide = first.top < second.bottom && second.top < first.bottom;
  const isLeft = (first.left + first.right) / 2 < second.left && first.right < second.right;
  return isSideBySide ? isLeft : first.top < second.top && getHorizontalOverlap(first, second) > 0;
}

/** Groups the lines into blocks, ordered from top to bottom and, side by side, from left to right. */
export function findBlocks(sortedLines: TextBox[]): TextBox[][] {
  const unvisitedBlocks = new Set(groupIntoBlocks(sortedLines));
  const orderedBlocks: TextBox[][] = [];

  function visitBlock(block: Block): void {
    unvisitedBlocks.delete(block);
    for (const other of unvisitedBlocks) {
      if (other.top < block.bottom && isReadBefore(other, block)) {
        visitBlock(other);
      }
    }
    orderedBlocks.push(block.lines);
  }

  unvisitedBlocks.forEach(visitBlock);
  return orderedBlocks;
}
