import { groupBy, sumBy } from '../../collections';
import { checkCount } from '../limits';
import type { Column, Columns, Row } from './layouts';
import { spellOutSets } from './set-lists';
import { KINDS, NO } from './sets';
import { keyword } from './text';
import { sortTimeColumns } from './time-columns';

const DITTO = /^(["”〃]|''|ditto|same)$/i;
const TICK = /^(y|yes|x|done|[✓✔✅].?)$/i;
const EASIER_FORM = /negative|eccentric|assist|band/i;

const hasAmount = (row: Row): boolean => /\d/.test(`${row.reps}${row.hold}${row.weight}`);
const isSet = (row: Row): boolean => Boolean(row.exercise ?? row.problem) || hasAmount(row);
const own = (cell?: string) => (cell && DITTO.test(cell) ? undefined : cell);

/** A blank date or title repeats the one above, and so does a blank exercise right below its own. */
function fillDown(rows: readonly Row[]): Row[] {
  let above: Row | undefined;
  return rows.map(({ start, exercise, ...rest }) => {
    const row: Row = { ...rest, start: own(start) ?? above?.start, exercise: own(exercise) };
    if (above && row.start === above.start) {
      row.title ??= above.title;
      if (!row.exercise && hasAmount(row) && row.line <= above.line + 1) {
        row.exercise = above.exercise;
        row.unnamed = true;
        row.variation ??= above.variation;
        row.equipment ??= above.equipment;
      }
    }
    return (above = row);
  });
}

/** A last row with no name, whose reps are those of several exercises added up, is no set. */
function markTotal(rows: readonly Row[]): void {
  const last = rows.at(-1);
  if (!last?.unnamed || rows.every(({ exercise }) => exercise === last.exercise)) return;
  const above = rows.slice(0, -1);
  const sums = [
    sumBy(above, ({ reps }) => Number(reps) || 0),
    sumBy(above, ({ reps, sets }) => Number(reps) * Number(sets) || 0),
  ];
  if (sums.includes(Number(last.reps) || NaN)) last.problem = 'It looks like a total.';
}

/** What a row with no set says is about its day. On a day with no set, its note is listed. */
function withoutCaptions(day: readonly Row[]): Row[] {
  const sets = day.filter(isSet);
  const [first] = sets;
  if (!first) return day.filter(({ start, note, workoutNote }) => start && (note ?? workoutNote));
  for (const { note, workoutNote, bodyWeight, duration } of day.filter((row) => !isSet(row))) {
    for (const text of [workoutNote, note]) {
      if (text) first.workoutNote = `${first.workoutNote ?? ''}\n${text}`;
    }
    first.bodyWeight ??= bodyWeight;
    first.duration ??= duration;
  }
  markTotal(sets);
  return sets;
}

/** Whether the sets column runs 1, 2, 3 down the rows, rather than saying how many. */
function numbersItsSets(rows: readonly Row[], heading = ''): boolean {
  const latest = new Map<string, number>();
  let balance = 0;
  // Under "Sets", a 1 and then a 2 are a top set and two lighter ones.
  let isRun = !heading.includes('sets');
  for (const [index, row] of rows.entries()) {
    const key = `${row.start} ${row.exercise?.toLowerCase()}`;
    const number = Number(row.sets);
    const followsAbove = /^set(n|$)/.test(heading) && Number(rows[index - 1]?.sets) === number - 1;
    if (latest.get(key) === number - 1 || followsAbove) {
      balance++;
      isRun ||= number > 2;
    } else if (number > 1) balance--;
    latest.set(key, number);
  }
  return isRun && balance > 0;
}

/** Help that another column gives joins the name, so that the set never passes for unassisted. */
function withHelpInName(row: Row, column?: Column): Row {
  const { band = '', kind = '', weight = '', note } = row;
  const named = (word: string, detail?: string): Row => ({
    ...row,
    equipment: `${row.equipment ?? ''} ${word}`,
    note: detail && note ? `${detail}\n${note}` : (detail ?? note),
  });
  if (/band/i.test(weight) && !/^no/i.test(weight)) return { ...named('band', weight), weight: '' };
  if (!column || !keyword(band) || NO.has(keyword(band))) {
    return EASIER_FORM.test(kind) ? named(kind) : row;
  }
  if (column.name.startsWith('band')) return named('band', `Band: ${band}`);
  const amount = /^-?\d/.test(band) ? band.replace(/\d$/, `$&${column.unit}`) : weight;
  return { ...named('assisted'), weight: amount };
}

/** "Set 2" is 2, "A1" is in superset A, and a row without the tick that others have was not done. */
function spellOutShorthand(rows: readonly Row[]): void {
  const isTicked = rows.some(({ status }) => status && TICK.test(status));
  for (const row of rows) {
    row.sets &&= row.sets.replace(/^set ?(?=\d)|(\d) ?(?:sets?|[x×])$/i, '$1');
    row.group &&= row.group.replace(/^([a-z])\d$|^(\d+)[a-z]$/i, '$1$2');
    if (row.reps && row.unit && /^(s$|sec|min)/i.test(row.unit)) row.reps += row.unit;
    if (isTicked) row.status ??= 'no';
  }
}

/** Turns a sheet as people keep it into one complete row for each set, as apps write. */
export function spellOutSheet(written: readonly Row[], columns: Columns): Row[] {
  const filled = fillDown(written);
  spellOutShorthand(filled);
  const numbered = numbersItsSets(filled, columns.sets?.name);
  markTotal(filled);
  sortTimeColumns(filled, columns);
  let count = 0;
  return [...groupBy(filled, ({ start }) => start).values()]
    .flatMap(withoutCaptions)
    .map((row) => withHelpInName(row, columns.band))
    .flatMap(({ sets, ...row }) => {
      const label = sets && keyword(sets);
      const isLabel = numbered || !label || KINDS.has(label);
      const spelt = isLabel ? spellOutSets({ ...row, order: sets }) : spellOutSets(row, sets);
      checkCount('sets', (count += spelt.length));
      return spelt;
    });
}
