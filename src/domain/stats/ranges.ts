import { sub } from 'date-fns/sub';
import { dateOf, dayOf, shiftDay } from '../time/day';
import type { Dated, Day, Weekday } from '../time/types';
import { groupByWeek, weekOf, type Week } from './weeks';

export const TIME_RANGES = ['4 weeks', '3 months', '1 year', 'All'] as const;
export type TimeRange = (typeof TIME_RANGES)[number];

const LENGTHS = { '4 weeks': { weeks: 4 }, '3 months': { months: 3 }, '1 year': { years: 1 } };

/** The first day of the range that ends today. That of "All" sorts before every day. */
export function rangeStart(range: TimeRange, today: Day): Day {
  return range === 'All' ? '' : shiftDay(dayOf(sub(dateOf(today), LENGTHS[range])), 1);
}

export function within<Item extends Dated>(
  items: readonly Item[],
  range: TimeRange,
  today: Day,
): Item[] {
  const start = rangeStart(range, today);
  return items.filter(({ day }) => day >= start);
}

/** Three months, or as much more as it takes to have a line to draw. `items` run oldest first. */
export function usefulRange(items: readonly Dated[], today: Day): TimeRange {
  const lineFrom = (items.at(-2) ?? items.at(-1))?.day ?? today;
  const candidates: TimeRange[] = ['3 months', '1 year'];
  return candidates.find((range) => rangeStart(range, today) <= lineFrom) ?? 'All';
}

interface WeeklyView {
  range: TimeRange;
  today: Day;
  weekStartsOn: Weekday;
}

/**
 * The weeks that begin within the range, so that the first is as whole as the rest. There are none
 * from before `firstDay`, when the log began.
 */
export function weeksWithin<Item extends Dated>(
  items: readonly Item[],
  firstDay: Day,
  { range, today, weekStartsOn }: WeeklyView,
): Week<Item>[] {
  const start = rangeStart(range, today);
  const firstWeek = start && weekOf(shiftDay(start, 6), weekStartsOn);
  // A clock that was set back leaves workouts after today.
  const to = items.reduce((latest, { day }) => (day > latest ? day : latest), today);
  const from = firstDay > firstWeek ? firstDay : firstWeek;
  return groupByWeek(items, { from, to }, weekStartsOn);
}
