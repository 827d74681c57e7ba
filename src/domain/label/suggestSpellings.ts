import type { Ingredient } from './additives/classifyItems';
import { findNearName } from './additives/findNearName';
import type { SpellingSuggestion } from './labelAnalysis';
import { toLabelToken } from './text/labelToken';
import { getKey, type NormalizedText } from './text/normalizedText';

export function suggestSpellings(
  list: NormalizedText,
  unmatched: Ingredient[],
): SpellingSuggestion[] {
  return unmatched
    .filter(({ position }) => position === 'afterSlash')
    .flatMap((ingredient) => {
      const word = findNearName(getKey(list, ingredient));
      return word ? { ...toLabelToken(list, ingredient), replacement: word.spelling } : [];
    });
}
