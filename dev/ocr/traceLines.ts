import type { Rect } from '@/domain/image/geometry';

import { getCenter } from './findComponents';
import { getQuantile } from './getQuantile';

const MAX_SLOPE = 0.25;

// Distances are in line heights.
const MAX_CHARACTER_GAP = 1.2;
const MAX_CENTER_OFFSET = 0.5;
const MAX_PART_OFFSET = 0.75;
const MAX_COMPONENT_HEIGHT = 1.5;
const MIN_FULL_HEIGHT = 0.65;
const SMOOTHING_DISTANCE = 3;

/** A row of components, which can slope and curve. */
export interface TracedLine {
  left: number;
  right: number;
  height: number;
  /** The components that are tall enough to show where the middle of the line is. */
  anchors: Rect[];
}

/** Returns the middle of the line at `x`, by a linear regression over the anchors near it. */
export function getCenterY({ anchors, height }: TracedLine, x: number): number {
  let [weightSum, sumX, sumY, sumXX, sumXY] = [0, 0, 0, 0, 0];
  for (const anchor of anchors) {
    const center = getCenter(anchor);
    const offset = (center.x - x) / height;
    const weight = anchor.height ** 4 / (1 + (offset / SMOOTHING_DISTANCE) ** 4);
    weightSum += weight;
    sumX += weight * offset;
    sumY += weight * center.y;
    sumXX += weight * offset ** 2;
    sumXY += weight * offset * center.y;
  }
  const meanX = sumX / weightSum;
  const meanY = sumY / weightSum;
  // Adding to the variance keeps the slope of one or two anchors near 0.
  const slope = (sumXY / weightSum - meanX * meanY) / (sumXX / weightSum - meanX ** 2 + 0.5);
  return meanY - slope * meanX;
}

function canExtendLine(line: TracedLine, component: Rect): boolean {
  const gap = Math.max(component.x - line.right, line.left - component.x - component.width);
  const center = getCenter(component);
  return (
    gap < line.height * MAX_CHARACTER_GAP &&
    component.height < line.height * MAX_COMPONENT_HEIGHT &&
    Math.abs(center.y - getCenterY(line, center.x)) < line.height * MAX_CENTER_OFFSET
  );
}

/** Grows a line from `seed` to both sides, removing its components from `unassigned`. */
function growLine(seed: Rect, unassigned: Set<Rect>): TracedLine {
  const line = { left: seed.x, right: seed.x + seed.width, height: seed.height, anchors: [seed] };
  unassigned.delete(seed);
  const getDistance = ({ x, width }: Rect): number => Math.max(x - seed.x, seed.x - x - width);
  const candidates = [...unassigned]
    .filter(
      (other) => Math.abs(other.y - seed.y) < seed.height * 2 + getDistance(other) * MAX_SLOPE,
    )
    .sort((first, second) => getDistance(first) - getDistance(second));
  for (const component of candidates) {
    if (canExtendLine(line, component)) {
      unassigned.delete(component);
      line.left = Math.min(line.left, component.x);
      line.right = Math.max(line.right, component.x + component.width);
      if (component.height > line.height * MIN_FULL_HEIGHT) {
        line.anchors.push(component);
        line.height = getQuantile(
          line.anchors.map(({ height }) => height),
          0.75,
        );
      }
    }
  }
  return line;
}

/** Tests for components that were not assigned to `other` but lie within its image. */
function isPartOfLine(line: TracedLine, other: TracedLine): boolean {
  const x = (line.left + line.right) / 2;
  return (
    line.anchors.length < other.anchors.length &&
    line.left > other.left - other.height / 2 &&
    line.right < other.right + other.height / 2 &&
    Math.abs(getCenterY(line, x) - getCenterY(other, x)) < other.height * MAX_PART_OFFSET
  );
}

/** Groups components into lines, starting from those that look most like a whole character. */
export function traceLines(components: Rect[], characterSize: number): TracedLine[] {
  const getSizeError = ({ width, height }: Rect): number =>
    Math.abs(height - characterSize) + Math.abs(width - characterSize) / 4;
  const seeds = components
    .filter(({ height }) => height > characterSize / 2 && height < characterSize * 2.5)
    .filter(({ width, height }) => width > height / 3)
    .sort((first, second) => getSizeError(first) - getSizeError(second));
  const unassigned = new Set(components);
  const lines = seeds.flatMap((seed) => (unassigned.has(seed) ? growLine(seed, unassigned) : []));
  return lines.filter((line) => !lines.some((other) => isPartOfLine(line, other)));
}
