import type { Item } from '../items/parseItems';
import type { AllergenMatchType } from '../labelAnalysis';
import type { AllergenTerm } from '../lexicon/allergenTerms';
import type { Span } from '../text/normalizedText';

/** One occurrence of an allergen term. `related` is a food outside the allergen's legal scope. */
export interface AllergenHit extends Span {
  term: AllergenTerm;
  matchType: AllergenMatchType | 'related';
}

/** A hit in the ingredient list. */
export interface ItemHit extends AllergenHit {
  item: Item;
}
