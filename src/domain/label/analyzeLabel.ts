import { classifyItems } from './additives/classifyItems';
import { collectAdditives } from './additives/collectAdditives';
import { collectAllergens, collectRelatedFoods } from './allergens/collectAllergens';
import { matchListAllergens } from './allergens/matchListAllergens';
import { matchPanelAllergens } from './allergens/matchPanelAllergens';
import { findDeclarations } from './items/findDeclarations';
import { isTruncated } from './items/isTruncated';
import { parseItems } from './items/parseItems';
import type { LabelAnalysis, LabelWarning } from './labelAnalysis';
import { scanWords, type ScannedText } from './lexicon/scanWords';
import { findSections } from './sections/findSections';
import { collectSuggestions } from './suggestions/collectSuggestions';
import { resolveUnknownNames } from './suggestions/resolveUnknownNames';
import { joinSpans, type PrefixedSpan } from './text/joinSpans';
import { getPrintedText, toLabelToken } from './text/labelToken';
import { normalizeText } from './text/normalizeText';

/** Scans the joined text again, since a word can run across a heading that was in the list. */
function extractList(panel: ScannedText, listSpans: PrefixedSpan[]): ScannedText {
  const [firstSpan] = listSpans;
  const isWholePanel = firstSpan?.start === 0 && firstSpan.end === panel.key.length;
  return isWholePanel ? panel : scanWords(joinSpans(panel, listSpans));
}

/** Finds the additives and allergens in the text of a Japanese food label. It accepts any string. */
export function analyzeLabel(text: string): LabelAnalysis {
  const panel = scanWords(normalizeText(text));
  const sections = findSections(panel);

  const list = extractList(panel, sections.listSpans);
  const declarations = findDeclarations(list);
  const tree = parseItems(list, declarations);

  const ingredients = classifyItems(list, tree);
  const listAllergens = matchListAllergens(list, tree.items);
  const { unmatched, nearMisses, hits } = resolveUnknownNames(
    list,
    ingredients,
    listAllergens.hits,
  );

  const warnings: (LabelWarning | false)[] = [
    isTruncated(list, declarations, tree.unclosedBracketIndexes) && 'truncated',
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
    unmatchedTokens: unmatched.map((name) => toLabelToken(list, name)),
    suggestions: collectSuggestions(list, nearMisses, listAllergens.hits),
    warnings: warnings.filter((warning) => warning !== false),
  };
}
