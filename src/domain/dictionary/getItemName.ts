import type { Language } from '@/domain/language';

import { findAllergen } from './allergens';
import { getEntry } from './entries';
import { getDisplayName } from './getDisplayName';

/** Names an allergen or an entry. Their ids are unique across both. */
export function getItemName(itemId: string, language: Language): string {
  return getDisplayName(findAllergen(itemId) ?? getEntry(itemId), language);
}
