import { type Allergen, findAllergen } from '@/domain/dictionary/allergens';
import type { DictionaryEntry } from '@/domain/dictionary/dictionaryEntry';
import { getEntry } from '@/domain/dictionary/entries';
import type { Purpose } from '@/domain/dictionary/purpose';
import type { AdditiveMatch, AllergenMatch, LabelAnalysis } from '@/domain/label/labelAnalysis';

export interface EntrySubject {
  type: 'entry';
  id: string;
  entry: DictionaryEntry;
  /** The purpose printed on the label, otherwise the entry's main use. */
  purpose: Purpose;
  match: AdditiveMatch | undefined;
}

export interface AllergenSubject {
  type: 'allergen';
  id: string;
  allergen: Allergen;
  match: AllergenMatch | undefined;
}

/** What a card is about. It has a `match` when it is on the label that the card was opened from. */
export type CardSubject = EntrySubject | AllergenSubject;

export function getCardSubject(id: string, analysis?: LabelAnalysis): CardSubject {
  const allergen = findAllergen(id);
  if (allergen) {
    const match = analysis?.allergens.find(({ allergenId }) => allergenId === id);
    return { type: 'allergen', id, allergen, match };
  }
  const entry = getEntry(id);
  const match = analysis?.additives.find(({ entryId }) => entryId === id);
  return { type: 'entry', id, entry, purpose: (match ?? entry).purpose, match };
}
