import { classifyItems, type Ingredient } from './additives/classifyItems';
import { collectAdditives } from './additives/collectAdditives';
import { collectAllergens, collectRelatedFoods } from './allergens/collectAllergens';
import { matchListAllergens, type ItemHit } from './allergens/matchListAllergens';
import { matchPanelAllergens } from './allergens/matchPanelAllergens';
import { findDeclarations } from './items/findDeclarations';
import { isTruncated } from './items/isTruncated';
import { parseItems } from './items/parseItems';
import type { LabelAnalysis, LabelWarning } from './labelAnalysis';
import { scanWords } from './lexicon/scanWords';
import { findSections } from './sections/findSections';
import { collectSuggestions } from './suggestions/collectSuggestions';
import { findNearMisses, toUncertainHits } from './suggestions/findNearMisses';
import { joinSpans } from './text/joinSpans';
import { getPrintedText, toLabelToken } from './text/labelToken';
import { createMask, getKey, type NormalizedText } from './text/normalizedText';
import { normalizeText } from './text/normalizeText';

/** Returns the first occurrence of each name that is no additive and shows no allergen. */
function findUnmatched(
  list: NormalizedText,
  ingredients: Ingredient[],
  hits: ItemHit[],
): Ingredient[] {
  const hitMask = createMask(
    list,
    hits.filter(({ matchType }) => matchType !== 'related'),
  );
  const ingredientsByKey = new Map<string, Ingredient>();
  for (const ingredient of ingredients) {
    const key = getKey(list, ingredient);
    const isMatched =
      ingredient.entry !== null || hitMask.subarray(ingredient.start, ingredient.end).includes(1);
    if (!isMatched && !ingredientsByKey.has(key)) {
      ingredientsByKey.set(key, ingredient);
    }
  }
  return [...ingredientsByKey.values()];
}

/** Finds the additives and allergens in the text of a Japanese food label. It accepts any string. */
export function analyzeLabel(text: string): LabelAnalysis {
  const panel = scanWords(normalizeText(text));
  const sections = findSections(panel);

  const list = scanWords(joinSpans(panel, sections.listSpans));
  const declarations = findDeclarations(list);
  const tree = parseItems(list, declarations);

  const ingredients = classifyItems(list, tree);
  const listAllergens = matchListAllergens(list, tree.items);
  const unmatched = findUnmatched(list, ingredients, listAllergens.hits);
  const nearMisses = unmatched.flatMap((ingredient) => findNearMisses(list, ingredient));
  const hits = [...listAllergens.hits, ...nearMisses.flatMap(toUncertainHits)];

  const warnings: (LabelWarning | false)[] = [
    isTruncated(list, declarations, tree.unpairedBrackets) && 'truncated',
    sections.hasAllergenGrid && 'allergenGrid',
    listAllergens.hasUnknownDeclaredName && 'unknownDeclaredName',
  ];
  const [productName] = sections.productNames;

  return {
    text,
    productName: productName ? getPrintedText(panel, productName) : null,
    additives: collectAdditives(list, ingredients),
    allergens: collectAllergens(list, hits, panel, matchPanelAllergens(panel, sections)),
    relatedFoods: collectRelatedFoods(list, hits),
    ingredients: ingredients.map((ingredient) => toLabelToken(list, ingredient)),
    unmatchedTokens: unmatched.map((ingredient) => toLabelToken(list, ingredient)),
    suggestions: collectSuggestions(list, nearMisses, listAllergens.hits),
    warnings: warnings.filter((warning) => warning !== false),
  };
}
