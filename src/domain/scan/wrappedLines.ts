import { analyzeLabel } from '@/domain/label/analyzeLabel';
import type { LabelAnalysis } from '@/domain/label/labelAnalysis';

const LINE_BREAK_PATTERN = /\r\n|[\r\n]/g;
const CONTINUES_LINE_PATTERN = /[、，,､・･／/（(]/;

/** Blanks the line breaks that only wrap the list on the pack, since the screen wraps elsewhere. */
export function listUnwrappedCharacters({ text, ingredients }: LabelAnalysis): string[] {
  const ingredientMask = new Uint8Array(text.length);
  ingredients.forEach(({ range }) => ingredientMask.fill(1, range.start, range.end));

  const characters = text.split('');
  for (const match of text.matchAll(LINE_BREAK_PATTERN)) {
    const start = match.index;
    const end = start + match[0].length;
    const neighbors = text.charAt(start - 1) + text.charAt(end);
    if (ingredientMask[start] === 1 || CONTINUES_LINE_PATTERN.test(neighbors)) {
      characters.fill('', start, end);
    }
  }
  return characters;
}

/** Omits the text and its ranges, which joining lines always changes. */
function serializeFindings(analysis: LabelAnalysis): string {
  return JSON.stringify({ ...analysis, text: undefined }, (key, value: unknown) =>
    key === 'range' || key === 'ranges' ? undefined : value,
  );
}

/** Joins the list's printed lines. Returns `text` unchanged when joining would change its analysis. */
export function unwrapListLines(text: string): string {
  const analysis = analyzeLabel(text);
  const unwrappedText = listUnwrappedCharacters(analysis).join('');
  const hasSameFindings =
    serializeFindings(analyzeLabel(unwrappedText)) === serializeFindings(analysis);
  return hasSameFindings ? unwrappedText : text;
}
