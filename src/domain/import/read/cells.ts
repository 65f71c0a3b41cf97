import { remember } from '../../remember';
import type { WrittenDate, WrittenWeight } from '../types';
import { readDate } from './dates';
import { hasTimeColumn, type Header } from './header';
import type { Field, Layout, Row } from './layouts';
import { findDecimalMark, readNumber, readSeconds, readWeight, WEIGHT_UNITS } from './numbers';
import { keyword, readLine, readText } from './text';

type Reader<Value> = (cell: string | undefined) => Value;

/** Reads the cells of one file, by its layout, its columns' units and its decimal mark. */
export interface Cells {
  layout: Layout;
  repsMayBeSeconds: boolean;
  text: Reader<string>;
  line: Reader<string>;
  keyword: Reader<string>;
  date: Reader<WrittenDate | null>;
  number: Reader<number | null>;
  hold: Reader<number | null>;
  rest: Reader<number | null>;
  duration: Reader<number | null>;
  weight: Reader<WrittenWeight | null>;
  otherWeight: Reader<WrittenWeight | null>;
  bodyWeight: Reader<WrittenWeight | null>;
}

/** A log repeats the same few cells thousands of times, so each is read once. */
function once<Value>(read: (cell: string) => Value): Reader<Value> {
  const remembered = remember(read);
  return (cell = '') => remembered(cell);
}

export function createCells({ layout, columns }: Header, rows: readonly Row[]): Cells {
  const findMark = once(() =>
    findDecimalMark(rows.flatMap(({ weight, reps, hold, rpe }) => [weight, reps, hold, rpe])),
  );
  const mark = () => findMark('');
  const unitOf = (field: Field): string => columns[field]?.unit ?? '';
  const secondsIn = (unit: string) => once((cell) => readSeconds(cell, unit, mark));
  const weightIn = (field: Field) =>
    once((cell) => {
      const weight = readWeight(cell, mark);
      return weight && { ...weight, unit: weight.unit ?? WEIGHT_UNITS.get(unitOf(field)) ?? null };
    });

  return {
    layout,
    repsMayBeSeconds:
      Boolean(layout.handKept) &&
      !columns.hold &&
      !(hasTimeColumn(columns) && rows.some(({ hold }) => hold)),
    text: once((cell) => readText(cell, layout)),
    line: once((cell) => readLine(cell, layout)),
    keyword: once(keyword),
    date: once(readDate),
    number: once((cell) => readNumber(cell, mark)),
    hold: secondsIn(unitOf('hold')),
    rest: secondsIn(unitOf('rest')),
    duration: secondsIn(unitOf('duration')),
    weight: weightIn('weight'),
    otherWeight: weightIn('otherWeight'),
    bodyWeight: weightIn('bodyWeight'),
  };
}
