import type { RecognizedLine } from './recognizedLine';

/** Joins the lines from top to bottom. */
export function orderTextLines(lines: RecognizedLine[]): string {
  return [...lines]
    .sort((first, second) => first.corners[0].y - second.corners[0].y)
    .map(({ text }) => text)
    .join('\n');
}
