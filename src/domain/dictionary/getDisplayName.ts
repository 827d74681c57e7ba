import type { Language } from '@/domain/language';

import type { Allergen } from './allergens';
import type { DictionaryEntry } from './dictionaryEntry';

export function getDisplayName(item: Allergen | DictionaryEntry, language: Language): string {
  return language === 'ja' ? (item.names[0] ?? item.englishName) : item.englishName;
}
