import * as z from 'zod/mini';

import { PURPOSES } from '@/domain/dictionary/purpose';
import { toSearchKey } from '@/domain/text/searchKey';

import { appendAvoidWords, MAX_AVOID_WORD_COUNT, MAX_AVOID_WORD_LENGTH } from './avoidWords';
import { isFutureMonth } from './birthMonth';
import type { ProfileDetails } from './profile';
import { parseWeightKg } from './weight';

export const MAX_NAME_LENGTH = 30;

/** The schema's messages. The interface translates them. */
export const PROFILE_ERROR_CODES = [
  'nameRequired',
  'nameTooLong',
  'weightInvalid',
  'birthMonthInFuture',
  'wordTooLong',
  'tooManyWords',
] as const;

type ProfileErrorCode = (typeof PROFILE_ERROR_CODES)[number];

export interface ProfileFormValues extends Omit<ProfileDetails, 'weightKg'> {
  weightText: string;
  /** Typed, but not yet added to `avoidWords`. Saving adds it. */
  pendingWordsText: string;
}

export function toProfileFormValues(details: ProfileDetails): ProfileFormValues {
  return {
    name: details.name,
    weightText: details.weightKg?.toString() ?? '',
    birthMonth: details.birthMonth,
    avoidAllergenIds: details.avoidAllergenIds,
    avoidAdditiveIds: details.avoidAdditiveIds,
    avoidPurposes: details.avoidPurposes,
    avoidWords: details.avoidWords,
    pendingWordsText: '',
  };
}

function trimName(name: string): string {
  return toSearchKey(name) === '' ? '' : name.trim();
}

function countCodePoints(text: string): number {
  return [...text].length;
}

function listAllWords({ avoidWords, pendingWordsText }: ProfileFormValues): string[] {
  return appendAvoidWords(avoidWords, pendingWordsText);
}

function toProfileDetails(values: ProfileFormValues): ProfileDetails {
  return {
    name: trimName(values.name),
    weightKg: parseWeightKg(values.weightText),
    birthMonth: values.birthMonth,
    avoidAllergenIds: values.avoidAllergenIds,
    avoidAdditiveIds: values.avoidAdditiveIds,
    avoidPurposes: values.avoidPurposes,
    avoidWords: listAllWords(values),
  };
}

function createRule(
  fieldName: keyof ProfileFormValues,
  errorCode: ProfileErrorCode,
  isValid: (values: ProfileFormValues) => boolean,
): z.core.$ZodCheck<ProfileFormValues> {
  return z.refine(isValid, { path: [fieldName], error: errorCode });
}

const formValuesSchema = z.object({
  name: z.string(),
  weightText: z.string(),
  birthMonth: z.nullable(z.string()),
  avoidAllergenIds: z.array(z.string()),
  avoidAdditiveIds: z.array(z.string()),
  avoidPurposes: z.array(z.enum(PURPOSES)),
  avoidWords: z.array(z.string()),
  pendingWordsText: z.string(),
});

/** Every rule of the profile form, for the editor and for onboarding. */
export function createProfileFormSchema({
  isSelf,
}: {
  isSelf: boolean;
}): z.ZodMiniType<ProfileDetails, ProfileFormValues> {
  return z.pipe(
    formValuesSchema.check(
      createRule('name', 'nameRequired', ({ name }) => isSelf || trimName(name) !== ''),
      createRule(
        'name',
        'nameTooLong',
        ({ name }) => countCodePoints(trimName(name)) <= MAX_NAME_LENGTH,
      ),
      createRule(
        'weightText',
        'weightInvalid',
        ({ weightText }) => weightText.trim() === '' || parseWeightKg(weightText) !== null,
      ),
      createRule(
        'birthMonth',
        'birthMonthInFuture',
        ({ birthMonth }) => birthMonth === null || !isFutureMonth(birthMonth, new Date()),
      ),
      createRule('pendingWordsText', 'wordTooLong', (values) =>
        listAllWords(values).every((word) => countCodePoints(word) <= MAX_AVOID_WORD_LENGTH),
      ),
      createRule(
        'pendingWordsText',
        'tooManyWords',
        (values) => listAllWords(values).length <= MAX_AVOID_WORD_COUNT,
      ),
    ),
    z.transform(toProfileDetails),
  );
}
