import type { Point } from '@/domain/image/geometry';

import { isHeading } from './headingText';
import type { RecognizedLine } from './recognizedLine';

/** A box of several characters that is this many times taller than wide is vertical writing. */
const MIN_VERTICAL_ASPECT_RATIO = 1.5;
const MAX_ANGLE_DIFFERENCE = Math.PI / 4;

/** The center line of a recognized line, in image pixels. */
export interface LineAxis {
  text: string;
  center: Point;
  /** The reading direction in radians, clockwise from the image's x axis. */
  angle: number;
  length: number;
  thickness: number;
}

/** Vertical writing runs down and then leftward, exactly as a page that is turned clockwise. */
export function toLineAxis({ text, corners }: RecognizedLine): LineAxis {
  const [topLeft, topRight, bottomRight, bottomLeft] = corners;
  const acrossX = (topRight.x + bottomRight.x - topLeft.x - bottomLeft.x) / 2;
  const acrossY = (topRight.y + bottomRight.y - topLeft.y - bottomLeft.y) / 2;
  const downX = (bottomLeft.x + bottomRight.x - topLeft.x - topRight.x) / 2;
  const downY = (bottomLeft.y + bottomRight.y - topLeft.y - topRight.y) / 2;
  const width = Math.hypot(acrossX, acrossY);
  const height = Math.hypot(downX, downY);
  const center = {
    x: (topLeft.x + bottomLeft.x + acrossX) / 2,
    y: (topLeft.y + bottomLeft.y + acrossY) / 2,
  };
  return text.trim().length > 1 && height > width * MIN_VERTICAL_ASPECT_RATIO
    ? { text, center, angle: Math.atan2(downY, downX), length: height, thickness: width }
    : { text, center, angle: Math.atan2(acrossY, acrossX), length: width, thickness: height };
}

export function hasArea({ length, thickness }: LineAxis): boolean {
  return length * thickness > 0;
}

function hasSameDirection(first: LineAxis, second: LineAxis): boolean {
  return Math.cos(first.angle - second.angle) > Math.cos(MAX_ANGLE_DIFFERENCE);
}

/** Separates text that runs in different directions. The longest line's group comes first. */
export function groupByDirection(axes: LineAxis[]): LineAxis[][] {
  const groups: [LineAxis, ...LineAxis[]][] = [];
  for (const axis of [...axes].sort((first, second) => second.text.length - first.text.length)) {
    const group = groups.find(([reference]) => hasSameDirection(axis, reference));
    const [mainGroup] = groups;
    if (group) {
      group.push(axis);
    } else if (mainGroup && (axis.text.length === 1 || isHeading(axis.text))) {
      // One character shows no direction, and a narrow table prints its headings vertically.
      mainGroup.push({ ...axis, angle: mainGroup[0].angle, length: axis.thickness });
    } else {
      groups.push([axis]);
    }
  }
  return groups;
}
