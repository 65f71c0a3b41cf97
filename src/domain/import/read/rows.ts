import Papa from 'papaparse';
import type { Pace } from '../../pace';
import { Refusal } from '../../refusal';
import { checkCount } from '../limits';
import { createDaySplitter } from './exercise-columns';
import type { Header } from './header';
import type { Column, Columns, Field, Row } from './layouts';

/** How much text is parsed between pauses, and so the most that one row can hold. */
const WINDOW = 100_000;
const MAX_BROKEN_ROWS = 200;
const BROKEN = 'A quotation mark is not closed, or the row is too long.';
const TOO_WIDE = 'It has more cells than the header, so a separator is inside a value.';
const NO_HEADING = 'The number after its reps has no heading. For more sets, use Set 1, Set 2.';
const TOTAL =
  /^((grand|sub|daily|weekly|monthly|day|week|month)[ \d-]{0,4})?(totals?|totaal|totale|sum|summe|suma|gesamt|average|avg)( (reps|sets|volume|time|week|month)[ \d]{0,3})?[:.]?$/i;

/** Totals, repeated headers and stray captions were never meant as sets, so they are not listed. */
function isFurniture(row: Row, cells: readonly string[], header: Header): boolean {
  const { exercise, start = '' } = row;
  if (!exercise) {
    const says =
      row.note ??
      row.workoutNote ??
      /\d/.test(`${start}${row.reps}${row.hold}${row.time}${row.duration}${row.weight}`);
    return !says || cells.some((cell) => TOTAL.test(cell.trim()));
  }
  if (TOTAL.test(start) || start === header.cells[header.columns.start?.index ?? 0]?.trim())
    return true;
  // An exercise may be called "Total" too, and then its sets are numbered.
  return TOTAL.test(exercise) && !(start && row.order);
}

const listed = (columns: Columns) =>
  (Object.entries(columns) as [Field, Column | undefined][]).flatMap(([field, column]) =>
    column ? [{ field, index: column.index }] : [],
  );

/** The rows below the header that hold something, each with the line that it starts on. */
export async function readRows(text: string, header: Header, pace: Pace): Promise<Row[]> {
  const columns = listed(header.columns);
  const furtherSets = header.furtherSets.map(listed);
  const splitDay = header.exercises && createDaySplitter(header.exercises);
  const afterReps = (header.columns.reps?.index ?? NaN) + 1;
  const isMerged = header.cells[afterReps] === '' && !header.columns.sets;
  const width = header.cells.length;
  const rows: Row[] = [];
  let position = header.end;
  let line = header.line + 1;
  let brokenRows = 0;

  function take(cells: readonly string[]): void {
    let row: Row | undefined;
    for (const { field, index } of columns) {
      const cell = cells[index]?.trim();
      if (cell) (row ??= { line })[field] = cell;
    }
    if (splitDay) for (const one of splitDay(row ?? { line }, cells)) takeRow(one, cells);
    else if (row) takeRow(row, cells);
  }

  function takeRow(row: Row, cells: readonly string[]): void {
    if (isFurniture(row, cells, header)) return;
    if (cells.length > width && cells.slice(width).join('').trim()) row.problem = TOO_WIDE;
    if (isMerged && Number(cells[afterReps])) row.problem = NO_HEADING;
    if (furtherSets.length === 0) rows.push(row);
    else rows.push(...setsAcross(row, cells));
  }

  function setsAcross(first: Row, cells: readonly string[]): Row[] {
    const further = furtherSets.flatMap((set) => {
      const own: Partial<Row> = {};
      for (const { field, index } of set) own[field] = cells[index]?.trim() || undefined;
      return /\w/.test(own.reps ?? own.hold ?? own.time ?? own.weight ?? '')
        ? { ...first, ...own }
        : [];
    });
    return further.length === 0
      ? [first]
      : [first, ...further].map((row) => ({ ...row, sets: '' }));
  }

  /** Stops short of a row that the window cuts off or that a stray quotation mark runs on from. */
  function readWindow(): void {
    const from = position;
    const window = text.slice(from, from + WINDOW);
    const isLast = from + WINDOW >= text.length;
    Papa.parse<string[]>(window, {
      delimiter: header.delimiter,
      newline: '\n',
      step({ data: cells, errors, meta: { cursor } }, parser) {
        const isCutOff = cursor >= window.length && !isLast;
        const runsOn = errors.length > 0 && (cells.length < width || cells.join().includes('\n'));
        if (isCutOff || runsOn) return parser.abort();
        take(cells);
        line += countBreaks(window, position - from, cursor);
        position = from + cursor;
      },
    });
  }

  function skipBrokenLine(): void {
    if (++brokenRows > MAX_BROKEN_ROWS) {
      throw new Refusal(`Too many rows are broken, such as line ${line}. ${BROKEN}`);
    }
    rows.push({ line: line++, problem: BROKEN });
    position = text.indexOf('\n', position) + 1 || text.length;
  }

  while (position < text.length) {
    const before = position;
    readWindow();
    if (position === before) skipBrokenLine();
    checkCount('lines', line);
    checkCount('sets', rows.length);
    await pace(position / text.length);
  }
  return rows;
}

function countBreaks(text: string, from: number, to: number): number {
  let breaks = 0;
  for (let at = text.indexOf('\n', from); at >= 0 && at < to; at = text.indexOf('\n', at + 1)) {
    breaks++;
  }
  return breaks;
}
