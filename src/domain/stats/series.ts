import { sumBy } from '../collections';
import type { Format } from '../format/format';
import { shiftDay } from '../time/day';
import type { Day } from '../time/types';
import { roundTo } from '../units/weight';

export type ChartKind = 'line' | 'bar';

/** One point or bar. Its value is in the unit that is shown. */
export interface Datum {
  key: string;
  day: Day;
  value: number;
  /** The workouts that it leads to. */
  workouts?: readonly { sessionId: string; day: Day }[];
  record?: boolean;
  assisted?: boolean;
  /** A step was mastered here. */
  milestone?: boolean;
  /** Thinning never leaves it out. */
  pinned?: boolean;
}

/** A datum in words: "9 reps", "5 Jan", "at +10 kg". */
export interface Reading {
  value: string;
  when: string;
  detail?: string;
  /** What only the list has room for. */
  more?: string;
}

export interface Series<Item extends Datum = Datum> {
  name: string;
  /** What the data add up to: "+3 reps since 22 Oct". */
  caption: string;
  /** Its axis has no fractions. */
  whole: boolean;
  /** Oldest first. */
  data: Item[];
  /** Words are made on demand, since only a screenful of thousands is ever read. */
  describe(datum: Item): Reading;
}

/** For screen readers: "Best reps, line chart of 2 points, from 5 reps (8 Jun) to 6 reps (12 Jun)". */
export function summarise(series: Series, kind: ChartKind, format: Format): string {
  const { name, data } = series;
  const ends = data
    .filter((_, index) => index === 0 || index === data.length - 1)
    .map((datum) => series.describe(datum))
    .map(({ value, when }) => `${value} (${when})`);
  const count = format.count(data.length, kind === 'bar' ? 'bar' : 'point');
  return `${name}, ${kind} chart of ${count}, ${ends.length > 1 ? 'from' : 'at'} ${ends.join(' to ')}`;
}

/** "This week", "Last week" or "Week of 14 Dec". */
export function describeWeek(firstDay: Day, today: Day, format: Format): string {
  if (firstDay > today || firstDay <= shiftDay(today, -14)) {
    return `Week of ${format.day(firstDay, today)}`;
  }
  return firstDay > shiftDay(today, -7) ? 'This week' : 'Last week';
}

/** "+2.5 kg since 22 Oct", where `write` gives the size of the change with its unit. */
export function describeChange(
  [from, to]: readonly (Pick<Datum, 'day' | 'value'> | undefined)[],
  write: (size: number) => string,
  { today, format }: { today: Day; format: Format },
): string {
  if (!from || !to || from === to) return '';
  const change = roundTo(to.value - from.value, 100);
  const words = change === 0 ? 'No change' : `${change > 0 ? '+' : '−'}${write(Math.abs(change))}`;
  return `${words} since ${format.day(from.day, today)}`;
}

/** The last week is left out, as it is still under way. */
export function describeAverage(weeks: readonly Datum[], write: (mean: number) => string): string {
  const past = weeks.slice(0, -1);
  if (past.length === 0) return '';
  return `Average ${write(sumBy(past, ({ value }) => value) / past.length)} a week`;
}

export function describeVolume(volume: number, format: Format): string {
  return `${format.number(Math.round(volume))} ${format.unit}`;
}
