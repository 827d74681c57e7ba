import type { Language } from '@/domain/language';

import { findAllergen, getAllergenName } from './allergens';
import { getEntry, getEntryName } from './entries';

/** Names an allergen or an entry. Their ids are unique across both. */
export function getItemName(itemId: string, language: Language): string {
  const allergen = findAllergen(itemId);
  return allergen ? getAllergenName(allergen, language) : getEntryName(getEntry(itemId), language);
}
