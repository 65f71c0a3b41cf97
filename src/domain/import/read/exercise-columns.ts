import type { Catalogue } from '../../catalogue/catalogue';
import { exerciseNameClash } from '../../catalogue/names';
import { matchName } from '../match/match-name';
import type { Column, Row } from './layouts';
import { SECONDS_IN } from './numbers';
import { quoted } from './text';

const MEASURE = /[ _([]+(reps?|s|secs?|seconds|mins?|minutes)[)\]]?$/i;
/** "Total reps" and "Dip weight" are about exercises, and are none. */
const ABOUT_EXERCISES = /\b(total|sum|average|avg|target|goal)\b|weight\W*$/i;
const NOT_TRAINED = /^([-–—0]*|n\/?a|rest|off)$/i;
export const NO_EXERCISE =
  'This column is not known as an exercise. If it is one, end its heading with “reps” or “(s)”.';

/** A column of a sheet that has one for each exercise. */
export interface ExerciseColumn {
  index: number;
  exercise: string;
  /** Under a lift, a bare number could also be the weight. Null for a column that is no exercise. */
  holds: 'sets' | 'sets or weights' | null;
  /** The heading's unit of time, or empty. */
  unit: string;
}

/** What these columns hold, or none of them where no heading is an exercise. */
export function exerciseColumns(
  columns: readonly Column[],
  headings: readonly string[],
  catalogue: Catalogue,
): ExerciseColumn[] {
  const named = columns.map(({ index, unit }) => {
    const heading = headings[index]?.normalize('NFKC').trim() ?? '';
    const exercise = heading.replace(MEASURE, '');
    const movesBody = matchName({ text: exercise, origin: null }, catalogue)?.exercise
      .usesBodyWeight;
    return { index, exercise, unit, movesBody, isMeasured: exercise !== heading };
  });
  const hasLifts = named.some(({ movesBody }) => movesBody === false);
  const read = named.map(({ index, exercise, unit, movesBody, isMeasured }): ExerciseColumn => {
    const isKnown = isMeasured || movesBody !== undefined || exerciseNameClash(catalogue, exercise);
    // "Squat" is a lift only among lifts.
    const holds = isMeasured || (movesBody ?? !hasLifts) ? 'sets' : 'sets or weights';
    return {
      index,
      exercise,
      holds: isKnown && !ABOUT_EXERCISES.test(exercise) ? holds : null,
      unit: SECONDS_IN.has(unit) ? unit : '',
    };
  });
  return read.some(({ holds }) => holds) ? read : [];
}

/** Turns a day's row into one for each exercise. Any other column of numbers is listed once. */
export function createDaySplitter(
  columns: readonly ExerciseColumn[],
): (day: Row, cells: readonly string[]) => Row[] {
  const listed = new Set<number>();
  return (day, cells) => {
    const rows = columns.flatMap(({ index, exercise, holds, unit }): Row[] => {
      const cell = cells[index]?.trim() ?? '';
      const hasNumber = /\d/.test(cell);
      if (NOT_TRAINED.test(cell) || !(hasNumber || (holds && day.start))) return [];
      const row: Row = { ...day, exercise };
      row[unit ? 'hold' : 'reps'] =
        SECONDS_IN.get(unit) === 1 ? cell : cell.replace(/^[^:]*\d$/, `$&${unit}`);
      if (!holds) {
        if (listed.has(index)) return [];
        listed.add(index);
        row.problem = NO_EXERCISE;
      }
      // Here a row with no date is as likely to be the totals as more of the day above.
      if (!day.start) row.problem ??= 'It has no date.';
      if (holds === 'sets or weights' && !/[x×*@]/i.test(cell)) {
        row.problem ??= `${quoted(cell)} could be reps or a weight. Write it as “3x8 @ 60kg”, or end the heading with “reps”.`;
      }
      return [row];
    });
    return rows.length > 0 ? rows : [day];
  };
}
