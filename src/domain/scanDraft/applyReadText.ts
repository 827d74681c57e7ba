import { analyzeLabel } from '@/domain/label/analyzeLabel';
import { unwrapListLines } from '@/domain/scan/wrappedLines';

import { changePart, getDraftText, getPart, type PartText, type ScanDraft } from './scanDraft';

function findAllergenIds(text: string): string[] {
  return analyzeLabel(text).allergens.map(({ allergenId }) => allergenId);
}

export function findLostAllergenIds(earlierText: string, currentText: string): string[] {
  const earlierIds = findAllergenIds(earlierText);
  const currentIds = earlierIds.length === 0 ? [] : findAllergenIds(currentText);
  return earlierIds.filter((allergenId) => !currentIds.includes(allergenId));
}

/**
 * Replaces one part's text with newly read text. Of the replaced text and one kept from an earlier
 * read, the part keeps whichever has more allergens that the draft now lacks.
 */
export function applyReadText(draft: ScanDraft, partId: string, readText: string): ScanDraft {
  const { rawText, text, earlierText } = getPart(draft, partId);
  const unwrappedText = unwrapListLines(readText);
  const newDraft = changePart(draft, partId, {
    rawText: unwrappedText,
    text: unwrappedText,
    readStatus: 'idle',
  });

  let keptText: PartText | null = null;
  let maxLostCount = 0;
  for (const candidate of [{ rawText, text }, earlierText]) {
    const lostCount = candidate
      ? findLostAllergenIds(candidate.text, getDraftText(newDraft)).length
      : 0;
    if (lostCount > maxLostCount) {
      keptText = candidate;
      maxLostCount = lostCount;
    }
  }
  return changePart(newDraft, partId, { earlierText: keptText });
}
