import type { Point, Rect } from '@/domain/image/geometry';

import { INK_THRESHOLD } from './extractInk';
import type { GrayImage } from './grayImage';

const MIN_PIXEL_COUNT = 8;
/** A thin curve covers little of its bounds, unlike a row of characters that touch. */
const MAX_CURVE_FILL = 0.2;

export function getCenter({ x, y, width, height }: Rect): Point {
  return { x: x + width / 2, y: y + height / 2 };
}

/** Returns the bounds of each connected area of ink: a character or a part of one. */
export function findComponents({ width, height, pixels }: GrayImage): Rect[] {
  const unvisitedInk = pixels.slice();
  const components: Rect[] = [];
  for (let startIndex = 0; startIndex < pixels.length; startIndex += 1) {
    if ((unvisitedInk[startIndex] ?? 0) < INK_THRESHOLD) {
      continue;
    }
    let [left, right, top, bottom] = [width, 0, height, 0];
    const queue = [startIndex];
    unvisitedInk[startIndex] = 0;
    for (const index of queue) {
      const x = index % width;
      const y = (index - x) / width;
      left = Math.min(left, x);
      right = Math.max(right, x + 1);
      top = Math.min(top, y);
      bottom = Math.max(bottom, y + 1);
      for (const offset of [-width, width, x > 0 ? -1 : 0, x < width - 1 ? 1 : 0]) {
        if ((unvisitedInk[index + offset] ?? 0) >= INK_THRESHOLD) {
          unvisitedInk[index + offset] = 0;
          queue.push(index + offset);
        }
      }
    }
    const area = (right - left) * (bottom - top);
    const isCurvedRule = right - left > (bottom - top) * 3 && queue.length < area * MAX_CURVE_FILL;
    if (queue.length >= MIN_PIXEL_COUNT && !isCurvedRule) {
      components.push({ x: left, y: top, width: right - left, height: bottom - top });
    }
  }
  return components;
}
