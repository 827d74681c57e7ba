import type { Purpose } from '@/domain/dictionary/purpose';
import type { TextRange } from '@/domain/text/textRange';

/** Strongest first. */
export const ALLERGEN_MATCH_TYPES = ['declared', 'uncertain', 'implied', 'precautionary'] as const;

export type AllergenMatchType = (typeof ALLERGEN_MATCH_TYPES)[number];

export type LabelWarning =
  'noIngredientList' | 'truncated' | 'allergenGrid' | 'unknownDeclaredName' | 'illegibleText';

/** Words of the label: `text` is as printed, less line breaks; `range` is in the original text. */
export interface LabelToken {
  text: string;
  range: TextRange;
}

/** One dictionary entry found on the label, however often it is printed. */
export interface AdditiveMatch {
  entryId: string;
  /** The first occurrence as printed: the substance in `保存料(ソルビン酸K)`. */
  matchedText: string;
  /** The purpose printed on the label, otherwise the entry's main use. */
  purpose: Purpose;
  /** The entries of the uses printed before it: `glazing_agent` for `光沢剤(シェラック)`. */
  useEntryIds: string[];
  ranges: TextRange[];
}

export interface AllergenOccurrence extends LabelToken {
  matchType: AllergenMatchType;
}

/** One allergen found on the label, however often it is printed. */
export interface AllergenMatch {
  allergenId: string;
  /** The strongest match type among `occurrences`. */
  matchType: AllergenMatchType;
  /** The words behind the strongest occurrence: `全粉乳`, `乳化剤（大豆由来）`. */
  matchedText: string;
  occurrences: AllergenOccurrence[];
}

/** A food that is related to an allergen but outside its legal scope: 山羊乳, 大麦, 魚介類. */
export interface RelatedFood extends LabelToken {
  allergenId: string;
}

/** A probable misread. Replacing `range` with `replacement` accepts it. */
export interface SpellingSuggestion extends LabelToken {
  replacement: string;
}

export interface LabelAnalysis {
  /** The analyzed text, to which every range refers. */
  text: string;
  productName: string | null;
  additives: AdditiveMatch[];
  allergens: AllergenMatch[];
  relatedFoods: RelatedFood[];
  /**
   * Every item of the ingredient list at any bracket depth, additives and declared names included.
   * Origins, free-from claims and the other fields of the panel are excluded.
   */
  ingredients: LabelToken[];
  /** What the list affirms of its ingredients: 中国産 or 遺伝子組換え, but not 遺伝子組換えでない. */
  ingredientNotes: LabelToken[];
  unmatchedTokens: LabelToken[];
  suggestions: SpellingSuggestion[];
  warnings: LabelWarning[];
}
