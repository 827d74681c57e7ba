import type { Ingredient } from './additives/ingredient';
import { isTruncated } from './items/isTruncated';
import type { ItemTree } from './items/parseItems';
import type { LabelWarning } from './labelAnalysis';
import { canStandAlone } from './lexicon/lexicon';
import { getLongestWords, type ScannedText } from './lexicon/scanWords';
import type { LabelSections } from './sections/findSections';
import { ILLEGIBLE_CHARACTER } from './text/characterFolding';

const JAPANESE_PATTERN = /[ァ-ヺ\u3400-\u9fff]/;
/** A list of a few foods can be unknown to the lexicon, but a longer one is not. */
const MAX_UNKNOWN_LIST_LENGTH = 7;
/** The length of 乳由来. */
const MIN_DECLARATION_LENGTH = 3;

interface WarningInput {
  sections: LabelSections;
  list: ScannedText;
  tree: ItemTree;
  ingredients: Ingredient[];
  unmatched: Ingredient[];
  hasUnknownDeclaredName: boolean;
}

/** Tests for unknown text where an emulsifier declares its source: レシチン(大5畏絵). */
function isIllegibleSource(list: ScannedText, name: Ingredient): boolean {
  return (
    name.parent?.entry?.purpose === 'emulsifier' &&
    name.key.length >= MIN_DECLARATION_LENGTH &&
    !getLongestWords(list, name).some(({ word }) => canStandAlone(word))
  );
}

/** An illegible name in a declaration has its own warning. */
function hasIllegibleText({ list, ingredients, unmatched }: WarningInput): boolean {
  return (
    ingredients.some(({ key, item }) => !item.declaration && key.includes(ILLEGIBLE_CHARACTER)) ||
    unmatched.some((name) => !name.item.declaration && isIllegibleSource(list, name))
  );
}

/** False for another side of the pack, a list in another language, or text that is all misread. */
function hasIngredientList({ sections, ingredients }: WarningInput): boolean {
  const canBeUnknown =
    sections.hasIngredientsField || ingredients.length <= MAX_UNKNOWN_LIST_LENGTH;
  return ingredients.some(
    ({ key, entry, item: { word } }) =>
      JAPANESE_PATTERN.test(key) &&
      (canBeUnknown || entry !== null || (word !== undefined && canStandAlone(word))),
  );
}

/** Returns the reasons why the label can have allergens that the analysis lacks. */
export function findWarnings(input: WarningInput): LabelWarning[] {
  const { sections, list, tree, hasUnknownDeclaredName } = input;
  const warnings: (LabelWarning | false)[] = [
    !hasIngredientList(input) && 'noIngredientList',
    isTruncated(list, tree.declarations, tree.bracketPairs) && 'truncated',
    sections.hasAllergenGrid && 'allergenGrid',
    hasUnknownDeclaredName && 'unknownDeclaredName',
    hasIllegibleText(input) && 'illegibleText',
  ];
  return warnings.filter((warning) => warning !== false);
}
