import { type Purpose, PURPOSES } from './purpose';
import type { DictionaryItem } from './searchDictionary';

export type DictionaryScope = 'everything' | 'additives';

export type DictionaryFilter = 'all' | 'allergen' | 'collective' | Purpose;

export const FILTERS_BY_SCOPE: Record<DictionaryScope, DictionaryFilter[]> = {
  everything: ['all', 'allergen', 'collective', ...PURPOSES],
  additives: ['all', ...PURPOSES],
};

export function isPurposeFilter(filter: DictionaryFilter): filter is Purpose {
  return PURPOSES.some((purpose) => purpose === filter);
}

export function matchesFilter(item: DictionaryItem, filter: DictionaryFilter): boolean {
  switch (filter) {
    case 'all':
      return true;
    case 'allergen':
      return item.type === 'allergen';
    case 'collective':
      return item.type === 'entry' && item.entry.isCollective;
    default:
      return item.type === 'entry' && item.entry.purpose === filter;
  }
}
