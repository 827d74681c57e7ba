import type { Point } from '@/domain/image/geometry';

/** One line of text from a recognizer. */
export interface RecognizedLine {
  text: string;
  /** The line's box in image pixels, clockwise from the top left of the text. */
  corners: readonly [Point, Point, Point, Point];
}
