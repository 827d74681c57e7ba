import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FieldError } from '@/components/fields/FieldError';
import { MAX_AVOID_WORD_COUNT, MAX_AVOID_WORD_LENGTH } from '@/domain/profile/avoidWords';
import {
  MAX_NAME_LENGTH,
  PROFILE_ERROR_CODES,
  type ProfileFormValues,
} from '@/domain/profile/profileForm';
import { MAX_WEIGHT_KG, MIN_WEIGHT_KG } from '@/domain/profile/weight';

const LIMITS = {
  maxNameLength: MAX_NAME_LENGTH,
  minWeightKg: MIN_WEIGHT_KG,
  maxWeightKg: MAX_WEIGHT_KG,
  maxWordCount: MAX_AVOID_WORD_COUNT,
  maxWordLength: MAX_AVOID_WORD_LENGTH,
};

export function FormFieldError({ name }: { name: keyof ProfileFormValues }): ReactElement | null {
  const { t } = useTranslation();
  const { errors } = useFormState<ProfileFormValues>({ name });
  const errorCode = PROFILE_ERROR_CODES.find((code) => code === errors[name]?.message);
  return errorCode ? <FieldError message={t(`profiles.errors.${errorCode}`, LIMITS)} /> : null;
}
