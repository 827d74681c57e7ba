import { getAllAllergens } from '@/domain/dictionary/allergens';
import { type Purpose, PURPOSES } from '@/domain/dictionary/purpose';
import type { AdditiveMatch, AllergenMatch } from '@/domain/label/labelAnalysis';

export interface AdditiveGroup {
  purpose: Purpose;
  matches: AdditiveMatch[];
}

function moveToFront<Item>(items: Item[], isFirst: (item: Item) => boolean): Item[] {
  return [...items.filter(isFirst), ...items.filter((item) => !isFirst(item))];
}

/** Avoided allergens come first, then mandatory ones. */
export function sortAllergens(matches: AllergenMatch[], hitIds: string[]): AllergenMatch[] {
  const matchesByTier = getAllAllergens().flatMap(({ id }) =>
    matches.filter(({ allergenId }) => allergenId === id),
  );
  return moveToFront(matchesByTier, ({ allergenId }) => hitIds.includes(allergenId));
}

/** Avoided additives and their groups come first. Within a group the label's order holds. */
export function groupAdditives(matches: AdditiveMatch[], hitIds: string[]): AdditiveGroup[] {
  const isHit = ({ entryId }: AdditiveMatch): boolean => hitIds.includes(entryId);
  const sortedMatches = moveToFront(matches, isHit);
  const groups = PURPOSES.map((purpose) => ({
    purpose,
    matches: sortedMatches.filter((match) => match.purpose === purpose),
  })).filter((group) => group.matches.length > 0);
  return moveToFront(groups, (group) => group.matches.some(isHit));
}
