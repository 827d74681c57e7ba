import { getAllergen } from '@/domain/dictionary/allergens';
import { getEntry } from '@/domain/dictionary/entries';
import { getDisplayName } from '@/domain/dictionary/getDisplayName';
import { analyzeLabel } from '@/domain/label/analyzeLabel';
import type { LabelWarning } from '@/domain/label/labelAnalysis';

import type { LabelRow } from './labelRow';

/** These describe the input text. The other warnings describe the list or its allergen statements. */
const READABILITY_WARNINGS: LabelWarning[] = ['noIngredientList', 'illegibleText'];

/** Analyzes one row and returns the result as one line of JSON. */
export function formatAnalysis({ id, text }: LabelRow): string {
  const analysis = analyzeLabel(text);
  return JSON.stringify({
    id,
    additives: analysis.additives.map(({ entryId, matchedText, purpose }) => {
      const entry = getEntry(entryId);
      return {
        id: entryId,
        name: getDisplayName(entry, 'ja'),
        matchedText,
        purpose,
        isCollective: entry.isCollective,
      };
    }),
    allergens: analysis.allergens.map(({ allergenId, matchType, matchedText }) => ({
      id: allergenId,
      tier: getAllergen(allergenId).tier,
      matchType,
      matchedText,
    })),
    unmatchedTokens: analysis.unmatchedTokens.map((token) => token.text),
    warnings: analysis.warnings.filter((warning) => !READABILITY_WARNINGS.includes(warning)),
    readabilityWarnings: analysis.warnings.filter((warning) =>
      READABILITY_WARNINGS.includes(warning),
    ),
    productName: analysis.productName,
    suggestions: analysis.suggestions.map((suggestion) => ({
      text: suggestion.text,
      replacement: suggestion.replacement,
    })),
  });
}
