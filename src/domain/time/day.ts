import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import type { Day, Instant } from './types';

/** The day on the phone's calendar at that moment, in its present time zone. */
export function dayOf(moment: Instant | Date): Day {
  return formatISO(moment, { representation: 'date' });
}

/** The day's local midnight, for date-fns. */
export function dateOf(day: Day): Date {
  return parseISO(day);
}

export function shiftDay(day: Day, days: number): Day {
  return dayOf(addDays(dateOf(day), days));
}

export function daysBetween(earlier: Day, later: Day): number {
  return differenceInCalendarDays(dateOf(later), dateOf(earlier));
}
