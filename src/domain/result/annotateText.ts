import type { AvoidHit } from '@/domain/avoidList/avoidHit';
import type { Purpose } from '@/domain/dictionary/purpose';
import type { LabelAnalysis } from '@/domain/label/labelAnalysis';
import { listUnwrappedCharacters } from '@/domain/scan/wrappedLines';
import type { TextRange } from '@/domain/text/textRange';

/** A purpose marks an additive. */
export type TextMark = 'avoided' | 'allergen' | 'indirect' | Purpose;

export interface TextSegment {
  text: string;
  mark: TextMark | null;
}

/** Later marks replace earlier ones: カゼインNa shows as an allergen rather than an additive. */
function markCharacters(analysis: LabelAnalysis, hits: AvoidHit[]): (TextMark | null)[] {
  const marks = new Array<TextMark | null>(analysis.text.length).fill(null);
  function markRange({ start, end }: TextRange, mark: TextMark): void {
    marks.fill(mark, start, end);
  }
  const occurrences = analysis.allergens.flatMap((match) => match.occurrences);

  for (const { ranges, purpose } of analysis.additives) {
    ranges.forEach((range) => markRange(range, purpose));
  }
  occurrences.forEach(({ range }) => markRange(range, 'indirect'));
  occurrences
    .filter(({ matchType }) => matchType === 'declared')
    .forEach(({ range }) => markRange(range, 'allergen'));
  hits.flatMap(({ ranges }) => ranges).forEach((range) => markRange(range, 'avoided'));
  return marks;
}

/** Splits the label's text into runs of one mark. */
export function annotateText(analysis: LabelAnalysis, hits: AvoidHit[]): TextSegment[] {
  const marks = markCharacters(analysis, hits);
  const segments: TextSegment[] = [];
  listUnwrappedCharacters(analysis).forEach((character, index) => {
    const mark = marks[index] ?? null;
    const lastSegment = segments.at(-1);
    if (lastSegment?.mark === mark) {
      lastSegment.text += character;
    } else {
      segments.push({ text: character, mark });
    }
  });
  return segments;
}
