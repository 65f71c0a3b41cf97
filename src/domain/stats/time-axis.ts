import { addMonths } from 'date-fns/addMonths';
import { format as formatDate } from 'date-fns/format';
import { startOfYear } from 'date-fns/startOfYear';
import { chunk, maxBy } from '../collections';
import type { Format } from '../format/format';
import { dateOf, dayNumber, dayOf } from '../time/day';
import type { Day } from '../time/types';
import type { Datum } from './series';

/** About `most` of the data: the highest of each run of neighbours, both ends, and the pinned. */
export function thin<Item extends Datum>(data: readonly Item[], most: number): readonly Item[] {
  if (data.length <= most) return data;
  const runs = chunk(data, Math.ceil(data.length / (most - 2)));
  const peaks = new Set(runs.map((run) => maxBy(run, ({ value }) => value)));
  const last = data.length - 1;
  return data.filter((datum, at) => at === 0 || at === last || datum.pinned || peaks.has(datum));
}

/**
 * Places ordered days between 0 and `length` by their real dates, and then parts any that are
 * nearer than `minGap`, or than an even spread would leave them.
 */
export function spreadByDate(days: readonly Day[], length: number, minGap: number): number[] {
  const numbers = days.map(dayNumber);
  const [first = 0] = numbers;
  const last = days.length - 1;
  const span = (numbers[last] ?? first) - first;
  if (span === 0) return numbers.map((_, at) => length * (last === 0 ? 0.5 : at / last));

  const gap = Math.min(minGap, length / last);
  let floor = 0;
  const pushed = numbers.map((number) => {
    const x = Math.max(floor, (length * (number - first)) / span);
    floor = x + gap;
    return x;
  });
  return pushed.map((x, at) => Math.min(x, length - (last - at) * gap));
}

export interface PlacedDay {
  day: Day;
  x: number;
}

interface DateTick {
  x: number;
  label: string;
}

/** Up to this many days, the labels name plotted days. Beyond it they name months or years. */
const LONGEST_BY_DAY = 120;
const MONTH_STEPS = [1, 2, 3, 6, 12, 24, 36, 60, 120, 240];

/** Between its neighbours, so that a label stays true where points were parted. */
function placeDay(day: Day, placed: readonly PlacedDay[]): number {
  const after = placed.findIndex((point) => point.day >= day);
  const [to, from] = [placed[after], placed[after - 1]];
  if (!to || !from) return to?.x ?? 0;
  const share = (dayNumber(day) - dayNumber(from.day)) / (dayNumber(to.day) - dayNumber(from.day));
  return from.x + share * (to.x - from.x);
}

function monthTicks(placed: readonly PlacedDay[], from: Day, to: Day, step: number): DateTick[] {
  const ticks: DateTick[] = [];
  for (let date = startOfYear(dateOf(from)); dayOf(date) <= to; date = addMonths(date, step)) {
    const day = dayOf(date);
    const pattern = date.getMonth() === 0 ? 'yyyy' : 'MMM';
    if (day >= from) ticks.push({ x: placeDay(day, placed), label: formatDate(date, pattern) });
  }
  return ticks;
}

/** Works back from the newest, which always stays. */
function apart<Item extends { x: number }>(items: readonly Item[], room: number): Item[] {
  return items.reduceRight<Item[]>(
    (kept, item) => ((kept[0]?.x ?? Infinity) - item.x >= room ? [item, ...kept] : kept),
    [],
  );
}

/** Labels that stand at least `room` apart. */
export function dateTicks(placed: readonly PlacedDay[], room: number, format: Format): DateTick[] {
  const [first, last] = [placed[0], placed.at(-1)];
  if (!first || !last) return [];
  const days = dayNumber(last.day) - dayNumber(first.day);
  if (days <= LONGEST_BY_DAY) {
    return apart(placed, room).map(({ day, x }) => ({ x, label: format.day(day, day) }));
  }
  // A month or a year is about two thirds as wide as a date.
  const narrow = (room * 2) / 3;
  const months = ((days / 30) * narrow * 1.1) / (last.x - first.x);
  const step = MONTH_STEPS.find((candidate) => candidate >= months) ?? 12 * Math.ceil(months / 12);
  return apart(monthTicks(placed, first.day, last.day, step), narrow);
}
