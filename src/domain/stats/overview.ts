import type { Catalogue } from '../catalogue/catalogue';
import type { Category } from '../catalogue/types';
import { formatHoldTime } from '../format/durations';
import type { Format } from '../format/format';
import { byDay } from '../time/day';
import type { Day } from '../time/types';
import type { Unit } from '../units/types';
import { roundTo } from '../units/weight';
import { factLine, unbroken } from '../words';
import { weeksWithin, type TimeRange } from './ranges';
import { describeAverage, describeVolume, describeWeek, type Datum, type Series } from './series';
import type { SessionPoint } from './session-point';

export const TOTALS = ['workouts', 'sets', 'reps', 'holdSec', 'volume'] as const;
export type Total = (typeof TOTALS)[number];

export const TOTAL_LABELS: Record<Total, string> = {
  workouts: 'Workouts',
  sets: 'Sets',
  reps: 'Reps',
  holdSec: 'Hold time',
  volume: 'Volume',
};

export type SetsByCategory = Record<Category, number>;

/** Every variation's points, of at least the range. */
export interface Training {
  range: TimeRange;
  today: Day;
  /** Of the very first workout, however long ago. */
  firstDay: Day;
  variations: { variationId: string; points: SessionPoint[] }[];
}

interface Tally {
  totals: Record<Total, number>;
  setsByCategory: SetsByCategory;
  workouts: SessionPoint[];
}

interface Overview {
  /** None when the range holds no workout. */
  weeks: (Tally & { day: Day })[];
  setsByCategory: SetsByCategory;
  workoutsWithoutBodyWeight: number;
}

type WeekDatum = Datum & Tally;

type Categorised = readonly { point: SessionPoint; category: Category }[];

function setsByCategoryOf(items: Categorised): SetsByCategory {
  const sets = { push: 0, pull: 0, core: 0, balance: 0, legs: 0 };
  for (const { point, category } of items) sets[category] += point.sets;
  return sets;
}

function tally(items: Categorised, unit: Unit): Tally {
  const sums = { sets: 0, reps: 0, holdSec: 0, volume: 0 };
  const sessions = new Map<string, SessionPoint>();
  for (const { point } of items) {
    sessions.set(point.sessionId, point);
    sums.sets += point.sets;
    sums.reps += point.reps;
    sums.holdSec += point.holdSec;
    sums.volume += point.volume[unit];
  }
  const workouts = [...sessions.values()].sort(byDay);
  const totals = { ...sums, workouts: workouts.length };
  return { totals, setsByCategory: setsByCategoryOf(items), workouts };
}

export function overviewOf(
  { range, today, firstDay, variations }: Training,
  catalogue: Catalogue,
  format: Format,
): Overview {
  const items = variations.flatMap(({ variationId, points }) => {
    const { category } = catalogue.movement(variationId).exercise;
    return points.map((point) => ({ day: point.day, point, category }));
  });
  const { weekStartsOn } = format.region;
  const weeks = weeksWithin(items, firstDay, { range, today, weekStartsOn });
  const inRange = weeks.flatMap((week) => week.items);
  const tallies = weeks.map((week) => ({ ...tally(week.items, format.unit), day: week.day }));
  const lacking = inRange.filter(({ point }) => point.lacksBodyWeight);
  return {
    weeks: inRange.length > 0 ? tallies : [],
    setsByCategory: setsByCategoryOf(inRange),
    workoutsWithoutBodyWeight: new Set(lacking.map(({ point }) => point.sessionId)).size,
  };
}

function describeTotal(total: Total, value: number, format: Format): string {
  if (total === 'volume') return describeVolume(value, format);
  if (total === 'holdSec') return `${formatHoldTime(value)} held`;
  return `${format.number(value)} ${value === 1 ? total.slice(0, -1) : total}`;
}

export function overviewSeries(
  { weeks }: Overview,
  total: Total,
  today: Day,
  format: Format,
): Series<WeekDatum> {
  // Time held is plotted in minutes.
  const scale = total === 'holdSec' ? 60 : 1;
  const data = weeks.map((week) => ({ ...week, key: week.day, value: week.totals[total] / scale }));
  const average = describeAverage(data, (mean) =>
    describeTotal(total, roundTo(mean * scale, total === 'workouts' ? 10 : 1), format),
  );
  return {
    name: TOTAL_LABELS[total],
    caption: factLine(total === 'holdSec' && 'In minutes', average),
    whole: total !== 'holdSec',
    data,
    describe({ day, totals }) {
      const words = (one: Total): string => describeTotal(one, totals[one], format);
      const others = TOTALS.filter((other) => other !== total && totals[other] > 0);
      const more = factLine(...others.map((other) => unbroken(words(other))));
      return { when: describeWeek(day, today, format), value: words(total), more };
    },
  };
}

/** Up to this many sets of the one for each of the other counts as even. */
const EVEN_RATIO = 1.2;

export function describeBalance({ push, pull }: SetsByCategory, format: Format): string {
  if (push + pull === 0) return 'No push or pull sets.';
  const [more, fewer] = push > pull ? ['push', 'pull'] : ['pull', 'push'];
  if (push === 0 || pull === 0)
    return `${format.count(push + pull, `${more} set`)} and no ${fewer} sets.`;
  const ratio = roundTo(Math.max(push, pull) / Math.min(push, pull), 10);
  if (ratio <= EVEN_RATIO) return 'Push and pull are about even.';
  return `${format.plain(ratio)} ${more} sets for each ${fewer} set.`;
}
