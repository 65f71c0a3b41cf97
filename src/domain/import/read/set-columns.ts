import { Refusal } from '../../refusal';
import { MAX_SETS_IN_A_ROW } from '../limits';
import type { Column, Columns, Field } from './layouts';

/** The name that "Set 1", "Set 2" and so on share. */
export const NUMBERED_SET = 'set#';

/** Where a sheet has a column for each set: the columns of the second set, the third and so on. */
export function furtherSets(columns: Columns, found: readonly Column[]): Columns[] {
  const like = (field: Field): Column[] =>
    found.filter(({ name, unit }) => name === columns[field]?.name && unit === columns[field].unit);
  if (like('exercise').length > 1) {
    throw new Refusal(
      'This sheet has several columns of exercises side by side. Put them below each other, ' +
        'under one row of headings.',
    );
  }
  const hasReps = found.some(({ name }) => name === 'reps');
  if (columns.reps?.name === NUMBERED_SET && hasReps && !columns.weight) {
    throw new Refusal(
      'Beside Reps, a column such as Set 1 could hold reps or weights. Call it Set 1 reps or ' +
        'Set 1 weight, and call a column of planned reps Target.',
    );
  }
  const sets: Columns[] = [];
  for (const field of ['reps', 'hold', 'time', 'weight', 'rpe'] as const) {
    for (const [index, column] of like(field).entries()) (sets[index] ??= {})[field] = column;
  }
  const { reps, hold, time, weight } = sets[1] ?? {};
  if (weight && !weight.isNumbered && !(reps ?? hold ?? time)) {
    throw new Refusal('Two columns give a weight. If one is yours, call it Body weight.');
  }
  return sets.slice(1, MAX_SETS_IN_A_ROW);
}
