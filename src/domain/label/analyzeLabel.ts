import { classifyItems } from './additives/classifyItems';
import { collectAdditives } from './additives/collectAdditives';
import { collectAllergens, collectRelatedFoods } from './allergens/collectAllergens';
import { downgradeWeakHits } from './allergens/downgradeWeakHits';
import { matchListAllergens } from './allergens/matchListAllergens';
import { matchPanelAllergens } from './allergens/matchPanelAllergens';
import { findWarnings } from './findWarnings';
import { isNegatedNote } from './items/isNote';
import { parseItems } from './items/parseItems';
import type { LabelAnalysis } from './labelAnalysis';
import { scanWords, type ScannedText } from './lexicon/scanWords';
import { findSections } from './sections/findSections';
import { collectSuggestions } from './suggestions/collectSuggestions';
import { resolveUnknownNames } from './suggestions/resolveUnknownNames';
import { joinSpans, type PrefixedSpan } from './text/joinSpans';
import { getPrintedText, toLabelToken, toSourceRange } from './text/labelToken';
import { getKey } from './text/normalizedText';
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
  const tree = parseItems(list);

  const ingredients = classifyItems(list, tree);
  const { hits: listHits, hasUnknownDeclaredName } = matchListAllergens(list, tree.items);
  const doubtfulRanges = sections.doubtfulSpans.map((span) => toSourceRange(panel, span));
  const { unmatched, nearMisses, hits } = resolveUnknownNames(
    list,
    ingredients,
    downgradeWeakHits(list, ingredients, listHits, doubtfulRanges),
  );

  const [productName] = sections.productNames;
  const notes = tree.items.filter((item) => item.isNote && !isNegatedNote(getKey(list, item)));

  return {
    text,
    productName: productName ? getPrintedText(panel, productName) : null,
    additives: collectAdditives(list, ingredients),
    allergens: collectAllergens(list, hits, panel, matchPanelAllergens(panel, sections)),
    relatedFoods: collectRelatedFoods(list, hits),
    ingredients: ingredients.map((ingredient) => toLabelToken(list, ingredient)),
    ingredientNotes: notes.map((note) => toLabelToken(list, note)),
    unmatchedTokens: unmatched.map((name) => toLabelToken(list, name)),
    suggestions: collectSuggestions(list, nearMisses, listHits),
    warnings: findWarnings({
      sections,
      list,
      tree,
      ingredients,
      unmatched,
      hasUnknownDeclaredName,
    }),
  };
}
