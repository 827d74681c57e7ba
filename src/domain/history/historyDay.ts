import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameYear } from 'date-fns/isSameYear';

export type DayRecency = 'today' | 'yesterday' | 'thisYear' | 'otherYear';

/** Compares calendar days in the device's time zone. */
export function getDayRecency(date: Date, today: Date): DayRecency {
  const dayCount = differenceInCalendarDays(today, date);
  if (dayCount === 0) {
    return 'today';
  }
  if (dayCount === 1) {
    return 'yesterday';
  }
  return isSameYear(date, today) ? 'thisYear' : 'otherYear';
}
