import { findWordHits } from '@/domain/avoidList/avoidedWords';
import { findAvoidHits } from '@/domain/avoidList/findAvoidHits';
import { getAllAllergens } from '@/domain/dictionary/allergens';
import { type Purpose, PURPOSES } from '@/domain/dictionary/purpose';
import type { AllergenMatchType, LabelAnalysis } from '@/domain/label/labelAnalysis';
import type { AvoidList } from '@/domain/profile/profile';

export interface ComparisonCell {
  /** `possible`: a printed class name that may stand for an avoided additive. */
  presence: AllergenMatchType | 'possible';
  isAvoided: boolean;
}

export type ComparedItem =
  | { type: 'allergen'; id: string }
  | { type: 'additive'; id: string; purpose: Purpose }
  | { type: 'word'; id: string; word: string };

export interface ComparisonRow {
  item: ComparedItem;
  /** One for each label; null where its text does not show the item. */
  cells: (ComparisonCell | null)[];
  isAvoided: boolean;
}

interface LabelItem {
  item: ComparedItem;
  cell: ComparisonCell;
}

function listLabelItems(analysis: LabelAnalysis, avoidList: AvoidList): LabelItem[] {
  const hits = findAvoidHits(analysis, avoidList);

  function toLabelItem(item: ComparedItem, matchType: AllergenMatchType = 'declared'): LabelItem {
    const hit = hits.find(({ id }) => id === item.id);
    const presence = hit?.type === 'additive' && !hit.isCertain ? 'possible' : matchType;
    return { item, cell: { presence, isAvoided: hit !== undefined } };
  }

  return [
    ...analysis.allergens.map(({ allergenId, matchType }) =>
      toLabelItem({ type: 'allergen', id: allergenId }, matchType),
    ),
    ...analysis.additives.map(({ entryId, purpose }) =>
      toLabelItem({ type: 'additive', id: entryId, purpose }),
    ),
    // Includes a word that is counted as one of the items above, since a dash would deny it.
    ...findWordHits(analysis, avoidList.avoidWords).map(({ id, word }) =>
      toLabelItem({ type: 'word', id, word }),
    ),
  ];
}

function getDisplayIndex(item: ComparedItem): number {
  return item.type === 'additive'
    ? PURPOSES.indexOf(item.purpose)
    : getAllAllergens().findIndex(({ id }) => id === item.id);
}

/**
 * Returns a row for each item on any of the labels: avoided ones first, then allergens in the
 * dictionary's order and additives by purpose. A label's avoided cells are exactly its avoid hits.
 */
export function compareLabels(analyses: LabelAnalysis[], avoidList: AvoidList): ComparisonRow[] {
  const columns = analyses.map((analysis) => listLabelItems(analysis, avoidList));
  const itemsById = new Map(columns.flat().map(({ item }) => [item.id, item]));

  return [...itemsById.values()]
    .map((item) => {
      const cells = columns.map(
        (column) => column.find((other) => other.item.id === item.id)?.cell ?? null,
      );
      return { item, cells, isAvoided: cells.some((cell) => cell?.isAvoided) };
    })
    .filter(({ item, isAvoided }) => item.type !== 'word' || isAvoided)
    .sort(
      (first, second) =>
        Number(second.isAvoided) - Number(first.isAvoided) ||
        getDisplayIndex(first.item) - getDisplayIndex(second.item),
    );
}
