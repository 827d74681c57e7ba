import {
  ALLERGEN_MATCH_TYPES,
  type AllergenMatch,
  type AllergenOccurrence,
  type RelatedFood,
} from '../labelAnalysis';
import { isClosingBracket } from '../text/characterFolding';
import { getPrintedText, toLabelToken } from '../text/labelToken';
import type { NormalizedText, Span } from '../text/normalizedText';
import type { AllergenHit } from './allergenHit';
import type { ItemHit } from './matchListAllergens';

interface Evidence extends AllergenOccurrence {
  allergenId: string;
  matchedText: string;
}

/** A longer item has lost its separators, and then the term alone is the better quotation. */
const MAX_QUOTED_LENGTH = 24;

function getOccurrenceSpan(hit: ItemHit): Span {
  const { item } = hit;
  return item.declaration !== null ||
    item.end - item.start > MAX_QUOTED_LENGTH ||
    hit.end > item.end
    ? hit
    : item;
}

/** Quotes an individual declaration with its ingredient: 乳化剤(大豆由来). */
function getQuotedSpan(list: NormalizedText, hit: ItemHit): Span {
  const { declaration, parent } = hit.item;
  const isQuotable =
    declaration !== null &&
    parent !== null &&
    declaration.form !== 'collective' &&
    declaration.end - parent.start < MAX_QUOTED_LENGTH &&
    isClosingBracket(list.key.charAt(declaration.end));
  return isQuotable ? { start: parent.start, end: declaration.end + 1 } : getOccurrenceSpan(hit);
}

function toEvidence(
  text: NormalizedText,
  { term, matchType }: AllergenHit,
  span: Span,
  quotedSpan: Span,
): Evidence | [] {
  return matchType === 'related'
    ? []
    : {
        ...toLabelToken(text, span),
        matchType,
        allergenId: term.allergenId,
        matchedText: getPrintedText(text, quotedSpan),
      };
}

function getRank({ matchType }: Pick<Evidence, 'matchType'>): number {
  return ALLERGEN_MATCH_TYPES.indexOf(matchType);
}

function groupByAllergen(evidenceList: Evidence[]): AllergenMatch[] {
  const matchesById = new Map<string, AllergenMatch>();
  evidenceList.sort(
    (first, second) => first.range.start - second.range.start || getRank(first) - getRank(second),
  );
  for (const { allergenId, matchedText, text, range, matchType } of evidenceList) {
    const match = matchesById.get(allergenId) ?? {
      allergenId,
      matchType,
      matchedText,
      occurrences: [],
    };
    matchesById.set(allergenId, match);
    if (getRank({ matchType }) < getRank(match)) {
      match.matchType = matchType;
      match.matchedText = matchedText;
    }
    const previous = match.occurrences.at(-1);
    if (previous === undefined || previous.range.end <= range.start) {
      match.occurrences.push({ text, range, matchType });
    } else if (getRank({ matchType }) < getRank(previous)) {
      previous.matchType = matchType;
    }
  }
  return [...matchesById.values()];
}

/** Groups the hits by allergen, in the order of the text. */
export function collectAllergens(
  list: NormalizedText,
  listHits: ItemHit[],
  panel: NormalizedText,
  panelHits: AllergenHit[],
): AllergenMatch[] {
  return groupByAllergen([
    ...listHits.flatMap((hit) =>
      toEvidence(list, hit, getOccurrenceSpan(hit), getQuotedSpan(list, hit)),
    ),
    ...panelHits.flatMap((hit) => toEvidence(panel, hit, hit, hit)),
  ]);
}

export function collectRelatedFoods(list: NormalizedText, listHits: ItemHit[]): RelatedFood[] {
  const foodsByKey = new Map<string, RelatedFood>();
  for (const hit of listHits.filter(({ matchType }) => matchType === 'related')) {
    const food = { ...toLabelToken(list, getOccurrenceSpan(hit)), allergenId: hit.term.allergenId };
    const key = `${food.allergenId} ${food.text}`;
    foodsByKey.set(key, foodsByKey.get(key) ?? food);
  }
  return [...foodsByKey.values()];
}
