import type { Purpose } from '@/domain/dictionary/purpose';

export interface AvoidList {
  avoidAllergenIds: string[];
  avoidAdditiveIds: string[];
  avoidPurposes: Purpose[];
  /** The user's own words, as typed. */
  avoidWords: string[];
}

export interface Profile extends AvoidList {
  id: string;
  /** ISO 8601 in UTC. */
  createdAt: string;
  /** Empty only when `isSelf` is true; the interface then shows its translation of "Me". */
  name: string;
  weightKg: number | null;
  /** `YYYY-MM`. */
  birthMonth: string | null;
  isSelf: boolean;
}

/** The fields that the user edits. */
export type ProfileDetails = Omit<Profile, 'id' | 'createdAt' | 'isSelf'>;

export const EMPTY_PROFILE_DETAILS: ProfileDetails = {
  name: '',
  weightKg: null,
  birthMonth: null,
  avoidAllergenIds: [],
  avoidAdditiveIds: [],
  avoidPurposes: [],
  avoidWords: [],
};

export function countAvoidedItems(avoidList: AvoidList): number {
  return (
    avoidList.avoidAllergenIds.length +
    avoidList.avoidAdditiveIds.length +
    avoidList.avoidPurposes.length +
    avoidList.avoidWords.length
  );
}
