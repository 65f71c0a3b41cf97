import type { Columns } from './header';
import type { Row } from './layouts';
import { SECONDS_IN } from './numbers';

type Vague = 'time' | 'duration';

const ENDINGS = new Map([
  [60, 'min'],
  [3600, 'h'],
]);
const CLOCK = /^\d\d?(:\d\d){1,2}( ?[ap]m)?$/i;
const WAKING_HOUR = /^(0?[4-9]|1\d|2[0-3]):|pm$/i;

const isCounted = ({ reps = '' }: Row): boolean => /[2-9]|\d\d/.test(reps);

/** An hour of the day stands beside another measure. A length opens its day and never changes. */
function meaningOf(
  field: Vague,
  rows: readonly Row[],
  isLong: boolean,
): 'start' | 'duration' | 'hold' {
  const timed = rows.filter((row) => row[field]);
  const hours = timed.filter((row) => WAKING_HOUR.test(row[field] ?? ''));
  const isHour =
    timed.every((row) => CLOCK.test(row[field] ?? '')) &&
    hours.length * 2 > timed.length &&
    timed.some((row) => isCounted(row) || (row.hold ?? (row.time && row.duration)));
  if (isHour && field === 'time') return 'start';
  const opening = new Map([...rows].reverse().map((row) => [row.start, row[field]]));
  const isLength = (row: Row) =>
    (isCounted(row) || row.hold || !row.exercise) && opening.get(row.start) === row[field];
  return (isLong || opening.size < rows.length) && timed.every(isLength) ? 'duration' : 'hold';
}

/** Moves the cells of columns such as "Time" and "Duration" to the field that they turn out to be. */
export function sortTimeColumns(rows: readonly Row[], columns: Columns): void {
  for (const field of ['time', 'duration'] as const) {
    const unit = columns[field]?.unit;
    if (unit === undefined) continue;
    const seconds = SECONDS_IN.get(unit);
    const meaning = meaningOf(field, rows, (seconds ?? 1) > 1);
    const ending = ENDINGS.get(seconds ?? (meaning === 'duration' ? 60 : 1)) ?? '';
    const hours = new Map<string | undefined, string>();
    for (const row of rows) {
      const cell = row[field];
      row[field] = undefined;
      if (meaning !== 'start') row[meaning] ??= cell?.replace(/^[^:]*\d(?=\]?$)/, `$&${ending}`);
      else if (row.start) {
        if (cell) hours.set(row.start, ` ${cell}`);
        row.start += hours.get(row.start) ?? '';
      }
    }
  }
}
