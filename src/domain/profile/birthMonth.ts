import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

/** Returns the local month of `date` as `YYYY-MM`. */
export function toBirthMonth(date: Date): string {
  return format(date, 'yyyy-MM');
}

/** Returns the local midnight that starts `birthMonth`. */
export function parseBirthMonth(birthMonth: string): Date {
  return parseISO(birthMonth);
}

export function isFutureMonth(birthMonth: string, now: Date): boolean {
  return birthMonth > toBirthMonth(now);
}
