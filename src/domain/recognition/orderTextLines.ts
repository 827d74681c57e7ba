import { attachHeadings } from './attachHeadings';
import { deskewLines } from './deskewLines';
import { findBlocks } from './findBlocks';
import { joinFragments } from './joinFragments';
import { groupByDirection, hasArea, toLineAxis } from './lineAxis';
import { moveCenteredHeadings } from './moveCenteredHeadings';
import type { RecognizedLine } from './recognizedLine';

/**
 * Returns the text of `lines` in reading order, one printed line to a line. The result has no
 * blank line, which `analyzeLabel` would take for the start of another photo.
 */
export function orderTextLines(lines: RecognizedLine[]): string {
  const axes = lines.filter(({ text }) => text.trim() !== '').map(toLineAxis);
  const positionedTexts = groupByDirection(axes.filter(hasArea))
    .map(deskewLines)
    .map(joinFragments)
    .map(attachHeadings)
    .flatMap(findBlocks)
    .flatMap(moveCenteredHeadings);
  const unpositionedTexts = axes.filter((axis) => !hasArea(axis)).map(({ text }) => text);
  return [...positionedTexts, ...unpositionedTexts].join('\n');
}
