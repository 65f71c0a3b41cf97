import { eachWeekOfInterval } from 'date-fns/eachWeekOfInterval';
import { startOfWeek } from 'date-fns/startOfWeek';
import { dateOf, dayNumber, dayOf } from '../time/day';
import type { Dated, Day, Weekday } from '../time/types';

export interface Week<Item> {
  /** Its first day. */
  day: Day;
  items: Item[];
}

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
