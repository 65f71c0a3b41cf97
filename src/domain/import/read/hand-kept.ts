import { checkCount } from '../limits';
import type { Columns } from './header';
import type { Row } from './layouts';
import { spellOutSets } from './set-lists';
import { KINDS } from './sets';
import { keyword } from './text';

const HOUR_OF_DAY = /^((0?[4-9]|1\d|2[0-3])(:\d\d){1,2}|\d\d?(:\d\d){1,2} ?[ap]m)$/i;

const hasAmount = (row: Row): boolean => /\d/.test(`${row.reps}${row.hold}`);

/** A blank date or title repeats the one above, and so does a blank exercise right below its own. */
function fillDown(rows: readonly Row[]): Row[] {
  let above: Row | undefined;
  return rows.map((written) => {
    const row = { ...written, start: written.start ?? above?.start };
    if (above && row.start === above.start) {
      row.title ??= above.title;
      if (!row.exercise && hasAmount(row) && row.line === above.line + 1) {
        row.exercise = above.exercise;
        row.equipment ??= above.equipment;
      }
    }
    return (above = row);
  });
}

/** Whether the sets column runs 1, 2, 3 down an exercise, rather than saying how many. */
function numbersItsSets(rows: readonly Row[]): boolean {
  const latest = new Map<string, number>();
  let balance = 0;
  for (const row of rows) {
    const key = `${row.start} ${row.exercise?.toLowerCase()}`;
    const number = Number(row.sets);
    if (latest.get(key) === number - 1) balance++;
    else if (number > 1) balance--;
    latest.set(key, number);
  }
  return balance > 0;
}

/**
 * A column such as "Time" or "Duration" can be about the workout: it then stands beside reps, and
 * either gives an hour of the day or never stands alone and never changes within a day.
 */
function withWorkoutTimes(rows: Row[]): Row[] {
  const timed = rows.filter(({ hold }) => hold);
  const isCounted = ({ reps }: Row): boolean => /[2-9]|\d\d/.test(reps ?? '');
  if (timed.some(isCounted) && timed.every(({ hold = '' }) => HOUR_OF_DAY.test(hold))) {
    const hours = new Map<string | undefined, string>();
    return rows.map(({ hold, ...row }) => {
      if (hold) hours.set(row.start, ` ${hold}`);
      return { ...row, start: row.start && row.start + (hours.get(row.start) ?? '') };
    });
  }
  const lengths = new Map(timed.map(({ start, hold }) => [start, hold]));
  const isLength = timed.every((row) => isCounted(row) && lengths.get(row.start) === row.hold);
  return isLength ? rows.map(({ hold, ...row }) => ({ ...row, duration: hold })) : rows;
}

/** Turns a sheet as people keep it into one complete row for each set, as apps write. */
export function spellOutSheet(written: readonly Row[], { hold }: Columns): Row[] {
  const filled = fillDown(written);
  const rows = hold && !/hold|held|se[ck]/.test(hold.name) ? withWorkoutTimes(filled) : filled;
  const numbered = numbersItsSets(rows);
  let count = 0;
  return rows
    .filter((row) => row.exercise ?? row.problem ?? hasAmount(row))
    .flatMap(({ sets, ...row }) => {
      const label = sets && keyword(sets);
      const isLabel = numbered || !label || KINDS.has(label);
      const spelt = isLabel ? spellOutSets({ ...row, order: sets }) : spellOutSets(row, sets);
      checkCount('sets', (count += spelt.length));
      return spelt;
    });
}
