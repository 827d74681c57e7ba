import { isNameOfUse } from '@/domain/dictionary/dictionaryEntry';
import { getEntry } from '@/domain/dictionary/entries';
import { getDisplayName } from '@/domain/dictionary/getDisplayName';
import type { LabelAnalysis } from '@/domain/label/labelAnalysis';
import type { AvoidList } from '@/domain/profile/profile';

import { findOverlappingEntries } from './avoidedAdditives';
import { findMentionedWords, getAvoidedAllergenIds } from './avoidedWords';
import { findAvoidHits } from './findAvoidHits';

/** A printed name such as 乳化剤, which can stand for additives on the avoid list. */
export interface CollectiveNameNote {
  type: 'collectiveName';
  printedText: string;
  entryIds: string[];
}

/** A food outside the legal scope of avoided allergens, but related to them: 大麦, 魚介エキス. */
export interface RelatedFoodNote {
  type: 'relatedFood';
  printedText: string;
  allergenIds: string[];
}

/** One of the user's words in other text than the list, such as a shared-equipment statement. */
export interface MentionedWordNote {
  type: 'mentionedWord';
  printedText: string;
}

export type AvoidNote = MentionedWordNote | RelatedFoodNote | CollectiveNameNote;

function findMentionedWordNotes(
  analysis: LabelAnalysis,
  { avoidWords }: AvoidList,
): MentionedWordNote[] {
  return findMentionedWords(analysis, avoidWords).map((word) => ({
    type: 'mentionedWord',
    printedText: word,
  }));
}

function findRelatedFoodNotes(analysis: LabelAnalysis, avoidList: AvoidList): RelatedFoodNote[] {
  const allergenIdsByText = new Map<string, string[]>();
  for (const { text, allergenId } of analysis.relatedFoods) {
    if (getAvoidedAllergenIds(avoidList).has(allergenId)) {
      allergenIdsByText.set(text, [...(allergenIdsByText.get(text) ?? []), allergenId]);
    }
  }
  return Array.from(allergenIdsByText, ([printedText, allergenIds]) => ({
    type: 'relatedFood',
    printedText,
    allergenIds,
  }));
}

function findCollectiveNameNotes(
  analysis: LabelAnalysis,
  avoidList: AvoidList,
): CollectiveNameNote[] {
  const hitIds = new Set(findAvoidHits(analysis, avoidList).map(({ id }) => id));
  return analysis.additives
    .map(({ entryId }) => getEntry(entryId))
    .filter((entry) => isNameOfUse(entry) && !hitIds.has(entry.id))
    .flatMap((entry) => {
      const entryIds = findOverlappingEntries(entry, avoidList)
        .filter((avoidedEntry) => !isNameOfUse(avoidedEntry))
        .map(({ id }) => id);
      return entryIds.length === 0
        ? []
        : { type: 'collectiveName', printedText: getDisplayName(entry, 'ja'), entryIds };
    });
}

/** Returns what bears on `avoidList` without being a hit. Notes are neither highlighted nor counted. */
export function findAvoidNotes(analysis: LabelAnalysis, avoidList: AvoidList): AvoidNote[] {
  return [
    ...findMentionedWordNotes(analysis, avoidList),
    ...findRelatedFoodNotes(analysis, avoidList),
    ...findCollectiveNameNotes(analysis, avoidList),
  ];
}
