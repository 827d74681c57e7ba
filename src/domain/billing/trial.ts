import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { daysInWeek, monthsInYear } from 'date-fns/constants';
import { subHours } from 'date-fns/subHours';

/** The App Store may charge this long before a period ends. Google Play charges no earlier. */
export const CANCELLATION_NOTICE_HOURS = 24;

export type PeriodUnit = 'day' | 'week' | 'month' | 'year';

export interface TrialPeriod {
  unit: 'day' | 'month';
  count: number;
}

export function createTrialPeriod(unit: PeriodUnit, count: number): TrialPeriod {
  switch (unit) {
    case 'week':
      return { unit: 'day', count: count * daysInWeek };
    case 'year':
      return { unit: 'month', count: count * monthsInYear };
    default:
      return { unit, count };
  }
}

/** The end of the trial. A month from January 31 ends on the last day of February. */
export function getFirstBillingDate(trialStart: Date, { unit, count }: TrialPeriod): Date {
  return unit === 'day' ? addDays(trialStart, count) : addMonths(trialStart, count);
}

export function getCancellationDeadline(firstBillingDate: Date): Date {
  return subHours(firstBillingDate, CANCELLATION_NOTICE_HOURS);
}
