import type { AllergenHit } from './allergenHit';
import { isAccidentalMatch } from './isAccidentalMatch';
import { isDefiniteTerm, type AllergenTerm, type TermKind } from '../lexicon/allergenTerms';
import type { WordMatch } from '../lexicon/scanWords';
import type { NormalizedText, Span } from '../text/normalizedText';

const MATCH_TYPE_BY_KIND: Partial<Record<TermKind, AllergenHit['matchType']>> = {
  misread: 'uncertain',
  typical: 'implied',
  unspecified: 'related',
  outOfScope: 'related',
};

function getMatchType(term: AllergenTerm): AllergenHit['matchType'] | undefined {
  return isDefiniteTerm(term) ? 'declared' : MATCH_TYPE_BY_KIND[term.kind];
}

/** The prose いから must not hide いかラー油, and a stray フ from OCR is not the food ふ. */
function needsExactSpelling({ kind, spelling, isWholeItem }: AllergenTerm): boolean {
  return kind === 'prose' || (kind !== 'misread' && isWholeItem && spelling.length === 1);
}

function crossesBoundary(
  { start, end }: Span,
  isItemBoundary: (index: number) => boolean,
): boolean {
  for (let index = start + 1; index < end; index += 1) {
    if (isItemBoundary(index)) {
      return true;
    }
  }
  return false;
}

/**
 * Matches allergen terms as substrings. A term is discarded only where a longer term for the same
 * allergen covers it, so 乳化剤 hides 乳 while 牛脂豚脂 keeps both meats.
 */
export function matchTerms(
  text: NormalizedText,
  words: WordMatch[],
  isItemBoundary: (index: number) => boolean,
): AllergenHit[] {
  const hits: AllergenHit[] = [];
  const coveredEndByAllergenId = new Map<string, number>();
  const disputedEndByAllergenId = new Map<string, number>();

  for (const match of words) {
    const { start, end, word } = match;
    if (word.allergenTerms.length === 0 || isAccidentalMatch(text, match)) {
      continue;
    }
    const isWholeItem = isItemBoundary(start) && isItemBoundary(end);
    const spansItems = crossesBoundary(match, isItemBoundary);
    for (const term of word.allergenTerms) {
      const { allergenId } = term;
      if (
        end <= (coveredEndByAllergenId.get(allergenId) ?? 0) ||
        (!isWholeItem && (term.isWholeItem || spansItems))
      ) {
        continue;
      }
      if (needsExactSpelling(term) && !text.plain.startsWith(term.spelling, start)) {
        continue;
      }
      const matchType = getMatchType(term);
      if (spansItems && matchType !== 'declared') {
        // ココア バター is either one item without milk or two items with it.
        disputedEndByAllergenId.set(allergenId, end);
        continue;
      }
      if (term.kind !== 'misread') {
        coveredEndByAllergenId.set(allergenId, end);
      }
      if (matchType !== undefined) {
        const isDisputed =
          matchType === 'declared' && end <= (disputedEndByAllergenId.get(allergenId) ?? 0);
        hits.push({ start, end, term, matchType: isDisputed ? 'uncertain' : matchType });
      }
    }
  }
  return hits;
}
