import type { AllergenHit } from '../allergens/allergenHit';
import type { SpellingSuggestion } from '../labelAnalysis';
import { toKey } from '../text/characterFolding';
import { toLabelToken } from '../text/labelToken';
import { getKey, type NormalizedText, type Span } from '../text/normalizedText';

interface Correction extends Span {
  replacement: string;
}

function hasSameSpan(first: Span, second: Span): boolean {
  return first.start === second.start && first.end === second.end;
}

/** Returns the corrections that can each be applied in one tap, in the order of the text. */
export function collectSuggestions(
  list: NormalizedText,
  nearMisses: Correction[],
  hits: AllergenHit[],
): SpellingSuggestion[] {
  const allergenCorrections = hits
    .filter(
      (hit) => hit.matchType === 'uncertain' && getKey(list, hit) !== toKey(hit.term.spelling),
    )
    .map(({ start, end, term }) => ({ start, end, replacement: term.spelling }));
  const corrections = [...nearMisses, ...allergenCorrections].sort(
    (first, second) => first.start - second.start || second.end - first.end,
  );

  const suggestions: SpellingSuggestion[] = [];
  let previousEnd = 0;
  corrections.forEach((correction, index) => {
    const { start, end, replacement } = correction;
    const next = corrections[index + 1];
    // 〓肉 can be any of three meats, and accepting one would drop the other two.
    const isAmbiguous =
      next !== undefined && hasSameSpan(correction, next) && next.replacement !== replacement;
    const wouldDeleteOtherText = list.gaps
      .slice(start + 1, end)
      .some((gap) => gap === 'omission' || gap === 'blankLine');
    if (start >= previousEnd && !isAmbiguous && !wouldDeleteOtherText) {
      suggestions.push({ ...toLabelToken(list, correction), replacement });
    }
    previousEnd = Math.max(previousEnd, end);
  });
  return suggestions;
}
