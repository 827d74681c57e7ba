import type { DictionaryEntry } from '@/domain/dictionary/dictionaryEntry';
import { findEntry, getEntry } from '@/domain/dictionary/entries';
import type { Purpose } from '@/domain/dictionary/purpose';
import type { AdditiveMatch } from '@/domain/label/labelAnalysis';
import type { AvoidList } from '@/domain/profile/profile';

import { memoizeByIdentity } from './memoizeByIdentity';

/** `possible`: the name stands for several substances, of which only some are avoided. */
export type AdditiveAvoidance = 'certain' | 'possible' | 'none';

/** Tests for a name that says what a substance is for and not which it is: 乳化剤, 保存料. */
export function isNameOfUse({ kind }: DictionaryEntry): boolean {
  return kind === 'collective' || kind === 'useName';
}

/** Skips an id that this version of the dictionary lacks. */
export function getAvoidedEntries(avoidList: AvoidList): DictionaryEntry[] {
  return avoidList.avoidAdditiveIds.flatMap((entryId) => findEntry(entryId) ?? []);
}

const getAdditiveIndex = memoizeByIdentity((avoidList: AvoidList) => {
  const entries = getAvoidedEntries(avoidList);
  // `covers` of 着色料 holds only examples, so avoiding that name avoids its whole purpose.
  const namedPurposes = entries
    .filter((entry) => isNameOfUse(entry) && entry.purpose !== 'other')
    .map((entry) => entry.purpose);
  return {
    entryIds: new Set(entries.flatMap((entry) => [entry.id, ...entry.covers])),
    purposes: new Set([...avoidList.avoidPurposes, ...namedPurposes]),
  };
});

export function isPurposeAvoided(purpose: Purpose, avoidList: AvoidList): boolean {
  return getAdditiveIndex(avoidList).purposes.has(purpose);
}

export function getAdditiveAvoidance(
  { entryId, purpose }: Pick<AdditiveMatch, 'entryId' | 'purpose'>,
  avoidList: AvoidList,
): AdditiveAvoidance {
  const { entryIds, purposes } = getAdditiveIndex(avoidList);
  if (entryIds.has(entryId) || purposes.has(purpose)) {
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
