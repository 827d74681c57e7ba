import type { Point, Rect } from '@/domain/image/geometry';

/** One line of text from a recognizer. */
export interface RecognizedLine {
  text: string;
  /** The line's box in image pixels, clockwise from the top left of the text. */
  corners: readonly [Point, Point, Point, Point];
}

export function getRectCorners({ x, y, width, height }: Rect): RecognizedLine['corners'] {
  return [
    { x, y },
    { x: x + width, y },
    { x: x + width, y: y + height },
    { x, y: y + height },
  ];
}
