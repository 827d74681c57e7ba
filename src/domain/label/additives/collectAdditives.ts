import type { DictionaryEntry } from '@/domain/dictionary/dictionaryEntry';

import type { AdditiveMatch } from '../labelAnalysis';
import { toLabelToken } from '../text/labelToken';
import type { NormalizedText } from '../text/normalizedText';
import type { Ingredient } from './classifyItems';

function isUse(entry: DictionaryEntry | null | undefined): boolean {
  return entry?.kind === 'useName' || entry?.kind === 'collective';
}

/** Tests for a bracket that only describes its substance: 水酸化Ca(凝固剤), 塩化Mg(にがり). */
function describesParent({ entry, parentAdditive }: Ingredient): boolean {
  const parentEntry = parentAdditive?.entry;
  return Boolean(
    parentEntry && !isUse(parentEntry) && (isUse(entry) || entry?.covers.includes(parentEntry.id)),
  );
}

/** Groups the additives by entry. In 保存料(ソルビン酸K) the substance stands for both names. */
export function collectAdditives(list: NormalizedText, ingredients: Ingredient[]): AdditiveMatch[] {
  const usesWithSubstance = new Set(
    ingredients
      .filter(({ entry, parentAdditive }) => entry && isUse(parentAdditive?.entry))
      .map(({ parentAdditive }) => parentAdditive),
  );
  const matchesByEntryId = new Map<string, AdditiveMatch>();
  const entryIdsWithPrintedPurpose = new Set<string>();

  for (const ingredient of ingredients) {
    const { entry, parentAdditive } = ingredient;
    if (entry === null || usesWithSubstance.has(ingredient) || describesParent(ingredient)) {
      continue;
    }
    const { text, range } = toLabelToken(list, ingredient);
    const match = matchesByEntryId.get(entry.id) ?? {
      entryId: entry.id,
      matchedText: text,
      purpose: entry.purpose,
      ranges: [],
    };
    match.ranges.push(range);
    if (
      parentAdditive?.entry &&
      isUse(parentAdditive.entry) &&
      !entryIdsWithPrintedPurpose.has(entry.id)
    ) {
      match.purpose = parentAdditive.entry.purpose;
      entryIdsWithPrintedPurpose.add(entry.id);
    }
    matchesByEntryId.set(entry.id, match);
  }
  return [...matchesByEntryId.values()];
}
