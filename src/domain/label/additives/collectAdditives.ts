import type { AdditiveMatch } from '../labelAnalysis';
import type { Ingredient } from './ingredient';
import { isUse } from '../lexicon/lexicon';
import { getPrintedText, toSourceRange } from '../text/labelToken';
import type { NormalizedText } from '../text/normalizedText';

/** Tests for a bracket that only describes its substance: 水酸化Ca(凝固剤), 塩化Mg(にがり). */
function describesParent({ entry, parent }: Ingredient): boolean {
  const parentEntry = parent?.entry;
  return Boolean(
    parentEntry && !isUse(parentEntry) && (isUse(entry) || entry?.covers.includes(parentEntry.id)),
  );
}

/**
 * The law puts a substance in the bracket of 保存料 or 着色料. If it is not in the dictionary, it
 * gets the entry of that use, and is still the text to quote.
 */
function getQuotedName(ingredient: Ingredient, next: Ingredient | undefined): Ingredient {
  const hasUnknownSubstance =
    ingredient.entry?.kind === 'useName' &&
    next?.parent === ingredient &&
    next.item.declaration === null;
  return hasUnknownSubstance ? next : ingredient;
}

/** Groups the additives by entry. In 保存料(ソルビン酸K) the substance stands for both names. */
export function collectAdditives(list: NormalizedText, ingredients: Ingredient[]): AdditiveMatch[] {
  const usesWithSubstance = new Set(
    ingredients
      .filter(({ entry, parent }) => entry && !isUse(entry) && isUse(parent?.entry))
      .map(({ parent }) => parent),
  );
  // A use that one photo cuts off before its substance is whole in the other.
  const useNamesWithSubstance = new Set(
    [...usesWithSubstance].map((use) => use?.entry).filter((entry) => entry?.kind === 'useName'),
  );
  const matchesByEntryId = new Map<string, AdditiveMatch>();

  ingredients.forEach((ingredient, index) => {
    const { entry, parent } = ingredient;
    if (
      entry === null ||
      usesWithSubstance.has(ingredient) ||
      useNamesWithSubstance.has(entry) ||
      describesParent(ingredient)
    ) {
      return;
    }
    const match = matchesByEntryId.get(entry.id) ?? {
      entryId: entry.id,
      matchedText: getPrintedText(list, getQuotedName(ingredient, ingredients[index + 1])),
      purpose: entry.purpose,
      useEntryIds: [],
      ranges: [],
    };
    matchesByEntryId.set(entry.id, match);
    match.ranges.push(toSourceRange(list, ingredient));
    if (
      parent?.entry &&
      isUse(parent.entry) &&
      !isUse(entry) &&
      !match.useEntryIds.includes(parent.entry.id)
    ) {
      match.purpose = match.useEntryIds.length === 0 ? parent.entry.purpose : match.purpose;
      match.useEntryIds.push(parent.entry.id);
    }
  });
  return [...matchesByEntryId.values()];
}
