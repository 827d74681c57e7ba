import {
  ALLERGEN_MATCH_TYPES,
  type AllergenMatch,
  type AllergenMatchType,
  type AllergenOccurrence,
  type RelatedFood,
} from '../labelAnalysis';
import type { AllergenHit, ItemHit } from './allergenHit';
import { isClosingBracket } from '../text/characterFolding';
import { getPrintedText, toLabelToken } from '../text/labelToken';
import type { NormalizedText, Span } from '../text/normalizedText';

interface Evidence {
  allergenId: string;
  occurrence: AllergenOccurrence;
  matchedText: string;
}

/** A longer item has lost its separators, and then the term alone is the better quotation. */
const MAX_QUOTED_LENGTH = 24;

function getOccurrenceSpan(hit: ItemHit): Span {
  const { item } = hit;
  return item.declaration !== null || item.key.length > MAX_QUOTED_LENGTH || hit.end > item.end
    ? hit
    : item;
}

/** Returns an individual declaration with its ingredient, if that is short: 乳化剤(大豆由来). */
function findDeclarationSpan(
  list: NormalizedText,
  { item: { declaration, parent } }: ItemHit,
): Span | undefined {
  const isQuotable =
    declaration !== null &&
    parent !== null &&
    declaration.form !== 'collective' &&
    declaration.end - parent.start < MAX_QUOTED_LENGTH &&
    isClosingBracket(list.key.charAt(declaration.end));
  return isQuotable ? { start: parent.start, end: declaration.end + 1 } : undefined;
}

function toEvidence(
  source: NormalizedText,
  { term, matchType }: AllergenHit,
  span: Span,
  quotedSpan?: Span,
): Evidence | null {
  if (matchType === 'related') {
    return null;
  }
  const { text, range } = toLabelToken(source, span);
  const matchedText = quotedSpan ? getPrintedText(source, quotedSpan) : text;
  return { allergenId: term.allergenId, occurrence: { text, range, matchType }, matchedText };
}

function isStronger(matchType: AllergenMatchType, other: AllergenMatchType): boolean {
  return ALLERGEN_MATCH_TYPES.indexOf(matchType) < ALLERGEN_MATCH_TYPES.indexOf(other);
}

function addEvidence(match: AllergenMatch, { occurrence, matchedText }: Evidence): void {
  if (isStronger(occurrence.matchType, match.matchType)) {
    match.matchType = occurrence.matchType;
    match.matchedText = matchedText;
  }
  const previous = match.occurrences.at(-1);
  if (previous === undefined || previous.range.end <= occurrence.range.start) {
    match.occurrences.push(occurrence);
  } else if (isStronger(occurrence.matchType, previous.matchType)) {
    previous.matchType = occurrence.matchType;
  }
}

/** Groups the hits by allergen, in the order of the text. */
export function collectAllergens(
  list: NormalizedText,
  listHits: ItemHit[],
  panel: NormalizedText,
  panelHits: AllergenHit[],
): AllergenMatch[] {
  const matchesById = new Map<string, AllergenMatch>();
  listHits
    .map((hit) => toEvidence(list, hit, getOccurrenceSpan(hit), findDeclarationSpan(list, hit)))
    .concat(panelHits.map((hit) => toEvidence(panel, hit, hit)))
    .filter((evidence) => evidence !== null)
    .sort((first, second) => first.occurrence.range.start - second.occurrence.range.start)
    .forEach((evidence) => {
      const { allergenId, occurrence, matchedText } = evidence;
      const match = matchesById.get(allergenId);
      if (match) {
        addEvidence(match, evidence);
      } else {
        matchesById.set(allergenId, {
          allergenId,
          matchType: occurrence.matchType,
          matchedText,
          occurrences: [occurrence],
        });
      }
    });
  return [...matchesById.values()];
}

export function collectRelatedFoods(list: NormalizedText, listHits: ItemHit[]): RelatedFood[] {
  const foodsByKey = new Map<string, RelatedFood>();
  for (const hit of listHits.filter(({ matchType }) => matchType === 'related')) {
    const { allergenId } = hit.term;
    const { text, range } = toLabelToken(list, getOccurrenceSpan(hit));
    const key = `${allergenId} ${text}`;
    foodsByKey.set(key, foodsByKey.get(key) ?? { allergenId, text, range });
  }
  return [...foodsByKey.values()];
}
