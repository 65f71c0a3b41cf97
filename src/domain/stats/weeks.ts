import { eachWeekOfInterval } from 'date-fns/eachWeekOfInterval';
import { startOfWeek } from 'date-fns/startOfWeek';
import { dateOf, dayOf } from '../time/day';
import type { Day, Weekday } from '../time/types';

export interface Dated {
  day: Day;
}

export interface Week<Item> {
  /** Its first day. */
  day: Day;
  items: Item[];
}

const DAY_MS = 24 * 60 * 60 * 1000;

/** Days since 1970. A bare date is read as UTC, so no time zone or clock change enters into it. */
export const dayNumber = (day: Day): number => Date.parse(day) / DAY_MS;

export const byDay = (a: Dated, b: Dated): number => Number(a.day > b.day) - Number(a.day < b.day);

export function weekOf(day: Day, weekStartsOn: Weekday): Day {
  return dayOf(startOfWeek(dateOf(day), { weekStartsOn }));
}

/** Every week from the one with `from` to the one with `to`, the empty ones too. */
export function groupByWeek<Item extends Dated>(
  items: readonly Item[],
  { from, to }: { from: Day; to: Day },
  weekStartsOn: Weekday,
): Week<Item>[] {
  const starts = eachWeekOfInterval({ start: dateOf(from), end: dateOf(to) }, { weekStartsOn });
  const weeks = starts.map((start): Week<Item> => ({ day: dayOf(start), items: [] }));
  const first = dayNumber(weekOf(from, weekStartsOn));
  for (const item of items) weeks[Math.floor((dayNumber(item.day) - first) / 7)]?.items.push(item);
  return weeks;
}
