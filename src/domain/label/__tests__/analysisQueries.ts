import { analyzeLabel } from '../analyzeLabel';

export function getAdditiveIds(text: string) {
  return analyzeLabel(text).additives.map(({ entryId }) => entryId);
}

export function getAdditiveTexts(text: string) {
  return analyzeLabel(text).additives.map(({ matchedText }) => matchedText);
}

export function getAllergenIds(text: string) {
  return analyzeLabel(text).allergens.map(({ allergenId }) => allergenId);
}

export function getMatchTypes(text: string) {
  return Object.fromEntries(
    analyzeLabel(text).allergens.map(({ allergenId, matchType }) => [allergenId, matchType]),
  );
}

export function getIngredientTexts(text: string) {
  return analyzeLabel(text).ingredients.map((token) => token.text);
}

export function getUnmatchedTexts(text: string) {
  return analyzeLabel(text).unmatchedTokens.map((token) => token.text);
}

export function getReplacements(text: string) {
  return analyzeLabel(text).suggestions.map(({ replacement }) => replacement);
}
