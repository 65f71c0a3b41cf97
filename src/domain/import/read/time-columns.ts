import type { Columns, Row } from './layouts';
import { SECONDS_IN } from './numbers';

type Vague = 'time' | 'duration';

const ENDINGS = new Map([
  [60, 'min'],
  [3600, 'h'],
]);
const CLOCK = /^\d\d?((:\d\d){1,2}|(:\d\d){0,2} ?[ap]m)$/i;
const WAKING_HOUR = /^(0?[4-9]|1\d|2[0-3])(?!\d)|pm$/i;

const isCounted = ({ reps = '' }: Row): boolean => /[2-9]|\d\d/.test(reps);

/** An hour of the day stands beside another measure. */
function givesHours(timed: readonly Row[]): boolean {
  return (
    timed.every(({ time = '' }) => CLOCK.test(time)) &&
    timed.filter(({ time = '' }) => WAKING_HOUR.test(time)).length * 2 > timed.length &&
    timed.some((row) => isCounted(row) || (row.hold ?? row.duration))
  );
}

/** So does a workout's length, which opens its day and never changes within it. */
function givesLengths(field: Vague, rows: readonly Row[], isInMinutes: boolean): boolean {
  const opening = new Map([...rows].reverse().map((row) => [row.start, row[field]]));
  const timed = rows.filter((row) => row[field] && row.exercise);
  return (
    (isInMinutes || opening.size < rows.length) &&
    timed.every((row) => (row.reps ?? row.hold) && opening.get(row.start) === row[field]) &&
    (timed.length === 0 || timed.some(isCounted))
  );
}

function joinHoursToDates(rows: readonly Row[]): void {
  const hours = new Map<string | undefined, string>();
  for (const row of rows) {
    if (row.time) hours.set(row.start, ` ${row.time.replace(/^\d+(?= ?[ap])/i, '$&:00')}`);
    row.start &&= row.start + (hours.get(row.start) ?? '');
  }
}

/** Moves the cells of columns such as "Time" and "Duration" to the field that they turn out to be. */
export function sortTimeColumns(rows: readonly Row[], columns: Columns): void {
  const timed = rows.filter(({ time }) => time);
  const isHour = givesHours(timed);
  if (isHour) joinHoursToDates(rows);
  const isMeasure = !isHour && timed.some(({ time = '' }) => /\d/.test(time));

  for (const field of isMeasure ? (['duration', 'time'] as const) : (['duration'] as const)) {
    const column = columns[field];
    if (!column) continue;
    const seconds = SECONDS_IN.get(column.unit);
    const meaning = givesLengths(field, rows, (seconds ?? 1) > 1) ? 'duration' : 'hold';
    const ending = ENDINGS.get(seconds ?? (meaning === 'duration' ? 60 : 1)) ?? '';
    const isPartOfHold = meaning === 'hold' && column.name === 'minutes';
    for (const row of rows) {
      const cell = row[field]?.replace(/^[^:]*\d(?=\]?$)/, `$&${ending}`);
      row[field] = undefined;
      if (isPartOfHold && cell && row.hold) row.hold = `${cell} ${row.hold}s`;
      else row[meaning] ??= cell;
    }
  }
}
