import { memoizeByIdentity } from '@/domain/caching/memoizeByIdentity';
import { type DictionaryEntry, isNameOfUse } from '@/domain/dictionary/dictionaryEntry';
import { findEntry, getEntry } from '@/domain/dictionary/entries';
import { getDisplayName } from '@/domain/dictionary/getDisplayName';
import type { Purpose } from '@/domain/dictionary/purpose';
import { PURPOSE_NAMES } from '@/domain/dictionary/purposeNames';
import type { AdditiveMatch } from '@/domain/label/labelAnalysis';
import type { Language } from '@/domain/language';
import type { AvoidList } from '@/domain/profile/profile';

/** `possible`: the name stands for several substances, of which only some are avoided. */
export type AdditiveAvoidance = 'certain' | 'possible' | 'none';

export type AdditiveUsage = Pick<AdditiveMatch, 'entryId' | 'purpose' | 'useEntryIds'>;

/** `covers` of 着色料 holds only examples, so avoiding that name avoids its whole purpose. */
function isNameOfPurpose(entry: DictionaryEntry): boolean {
  return isNameOfUse(entry) && entry.purpose !== 'other';
}

/** Skips an id that this version of the dictionary lacks. */
function getAvoidedEntries(avoidList: AvoidList): DictionaryEntry[] {
  return avoidList.avoidAdditiveIds.flatMap((entryId) => findEntry(entryId) ?? []);
}

const getAdditiveIndex = memoizeByIdentity((avoidList: AvoidList) => {
  const entries = getAvoidedEntries(avoidList);
  const namedPurposes = entries.filter(isNameOfPurpose).map((entry) => entry.purpose);
  return {
    entryIds: new Set(entries.flatMap((entry) => [entry.id, ...entry.covers])),
    purposes: new Set([...avoidList.avoidPurposes, ...namedPurposes]),
  };
});

/** An additive that is printed twice can have two purposes: 酸化防止剤(V.C) and 酸味料(V.C). */
function listPurposes({ purpose, useEntryIds }: AdditiveUsage): Purpose[] {
  return [purpose, ...useEntryIds.map((useEntryId) => getEntry(useEntryId).purpose)];
}

export function getAdditiveAvoidance(
  usage: AdditiveUsage,
  avoidList: AvoidList,
): AdditiveAvoidance {
  const { entryIds, purposes } = getAdditiveIndex(avoidList);
  const { entryId, useEntryIds } = usage;
  if (
    entryIds.has(entryId) ||
    useEntryIds.some((useEntryId) => entryIds.has(useEntryId)) ||
    listPurposes(usage).some((purpose) => purposes.has(purpose))
  ) {
    return 'certain';
  }
  const entry = getEntry(entryId);
  if (isNameOfUse(entry) || !entry.covers.some((memberId) => entryIds.has(memberId))) {
    return 'none';
  }
  const isEveryMemberAvoided =
    entry.kind === 'class' &&
    entry.isCoversComplete &&
    entry.covers.every((memberId) => entryIds.has(memberId));
  return isEveryMemberAvoided ? 'certain' : 'possible';
}

/** Returns the other entries of `avoidList` that have a substance in common with `entry`. */
export function findOverlappingEntries(
  entry: DictionaryEntry,
  avoidList: AvoidList,
): DictionaryEntry[] {
  const substanceIds = new Set([entry.id, ...entry.covers]);
  return getAvoidedEntries(avoidList).filter(
    (other) => other !== entry && [other.id, ...other.covers].some((id) => substanceIds.has(id)),
  );
}

/** Returns the names of the purposes and other entries of `avoidList` that make `usage` a hit. */
export function listAvoidanceReasons(
  usage: AdditiveUsage,
  avoidList: AvoidList,
  language: Language,
): string[] {
  const entry = getEntry(usage.entryId);
  const purposes = listPurposes(usage);
  const overlappingEntries = isNameOfUse(entry) ? [] : findOverlappingEntries(entry, avoidList);
  const entries = getAvoidedEntries(avoidList).filter(
    (other) =>
      overlappingEntries.includes(other) ||
      usage.useEntryIds.includes(other.id) ||
      (isNameOfPurpose(other) && purposes.includes(other.purpose)),
  );
  const names = [
    ...avoidList.avoidPurposes
      .filter((purpose) => purposes.includes(purpose))
      .map((purpose) => PURPOSE_NAMES[purpose][language]),
    ...entries.map((other) => getDisplayName(other, language)),
  ];
  return [...new Set(names)];
}
