import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import type { Dated, Day, Instant } from './types';

const DAY_MS = 24 * 60 * 60 * 1000;

/** The day on the phone's calendar at that moment, in its present time zone. */
export function dayOf(moment: Instant | Date): Day {
  return formatISO(moment, { representation: 'date' });
}

/** The day's local midnight, for date-fns. */
export function dateOf(day: Day): Date {
  return new Date(`${day}T00:00:00`);
}

export function shiftDay(day: Day, days: number): Day {
  return dayOf(addDays(dateOf(day), days));
}

/** Days since 1970. A bare date is read as UTC, so no time zone or clock change enters into it. */
export const dayNumber = (day: Day): number => Date.parse(day) / DAY_MS;

export function daysBetween(earlier: Day, later: Day): number {
  return dayNumber(later) - dayNumber(earlier);
}

/** As `yyyy-MM`. */
export const monthOf = (day: Day): string => day.slice(0, 7);

export const byDay = (a: Dated, b: Dated): number => Number(a.day > b.day) - Number(a.day < b.day);
