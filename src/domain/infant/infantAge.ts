import { addMonths } from 'date-fns/addMonths';
import { addWeeks } from 'date-fns/addWeeks';
import { lastDayOfMonth } from 'date-fns/lastDayOfMonth';

import { parseBirthMonth } from '@/domain/profile/birthMonth';

const HONEY_MIN_AGE_MONTHS = 12;
const ADI_MIN_AGE_WEEKS = 16;

/** Only the month is known, so every rule assumes the youngest possible age. */
function getLatestBirthDate(birthMonth: string): Date {
  return lastDayOfMonth(parseBirthMonth(birthMonth));
}

export function canBeTooYoungForHoney(birthMonth: string | null, now: Date): boolean {
  return (
    birthMonth !== null && now < addMonths(getLatestBirthDate(birthMonth), HONEY_MIN_AGE_MONTHS)
  );
}

export function canBeTooYoungForAdi(birthMonth: string | null, now: Date): boolean {
  return birthMonth !== null && now < addWeeks(getLatestBirthDate(birthMonth), ADI_MIN_AGE_WEEKS);
}
