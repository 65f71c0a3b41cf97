import Papa from 'papaparse';
import { maxBy } from '../../collections';
import { Refusal } from '../../refusal';
import { listOf } from '../../words';
import { LAYOUTS, SPREADSHEET, type Field, type Layout } from './layouts';
import { SECONDS_IN, WEIGHT_UNITS } from './numbers';
import { keyword, plainWords } from './text';

const DELIMITERS = [',', ';', '\t', '|'];
const LINES_SEARCHED = 50;
const CHARACTERS_SEARCHED = 50_000;
const DISTANCE_UNITS = ['km', 'meters', 'metres', 'mi', 'miles'];

export interface Column {
  index: number;
  name: string;
  /** The last word of "Weight (kg)" or "duration_seconds", or empty. */
  unit: string;
}

export type Columns = Partial<Record<Field, Column>>;

export interface Header {
  layout: Layout;
  columns: Columns;
  delimiter: string;
  cells: string[];
  line: number;
  /** Where in the text the rows begin. */
  end: number;
}

const isUnit = (word: string): boolean =>
  WEIGHT_UNITS.has(word) || SECONDS_IN.has(word) || DISTANCE_UNITS.includes(word);

function readHeading(cell: string, index = 0): Column {
  const words = plainWords(cell).filter((word) => word !== 'in');
  const last = words.at(-1) ?? '';
  const unit = isUnit(last) ? last : '';
  return { index, unit, name: (unit && words.length > 1 ? words.slice(0, -1) : words).join('') };
}

function columnsFor({ headings }: Layout, found: readonly Column[]): Columns {
  const named = (spellings = ''): Column[] =>
    spellings.split('|').flatMap((spelling) => {
      const { name } = readHeading(spelling);
      return found.filter((column) => column.name === name);
    });
  const columns: Columns = Object.fromEntries(
    Object.entries(headings).map(([field, spellings]) => [field, named(spellings)[0]]),
  );
  // Kilograms are what is stored, so they win where a file gives both.
  const [kg, lb] = ['kg', 'lb'].map((unit) =>
    named(headings.weight).find((column) => WEIGHT_UNITS.get(column.unit) === unit),
  );
  return { ...columns, weight: (lb && kg) ?? columns.weight, otherWeight: kg && lb };
}

function missingFrom(columns: Columns): string[] {
  return [
    ...(columns.start ? [] : ['the date']),
    ...(columns.exercise ? [] : ['the exercise']),
    ...(columns.reps || columns.hold ? [] : ['reps or time held']),
  ];
}

function refusalFor(candidates: readonly Column[][]): Refusal {
  if (candidates.flat().some(({ name }) => name === 'fatpercent')) {
    return new Refusal(
      'This is Hevy’s measurements file, which has no workouts. In Hevy, choose Export Workouts.',
    );
  }
  const gaps = candidates.map((found) => missingFrom(columnsFor(SPREADSHEET, found)));
  const missing = maxBy(gaps, ({ length }) => -length) ?? missingFrom({});
  return new Refusal(
    `No column was found for ${listOf(missing)}. Choose an export from Strong, Hevy or ` +
      'FitNotes, or give your spreadsheet headings such as Date, Exercise and Reps.',
  );
}

/** Finds the row of headings, below any title, and with it the separator and the layout. */
export function findHeader(text: string): Header {
  if (!/\S/.test(text)) throw new Refusal('This file is empty. Export it again.');
  const lines = text.slice(0, CHARACTERS_SEARCHED).split('\n', LINES_SEARCHED);
  const candidates: Column[][] = [];
  let end = 0;
  for (const [index, line] of lines.entries()) {
    end += line.length + 1;
    for (const delimiter of DELIMITERS.filter((mark) => line.includes(mark))) {
      const split = (row = ''): string[] => Papa.parse<string[]>(row, { delimiter }).data[0] ?? [];
      const cells = split(line);
      const below = lines[index + 1] ?? '';
      const unitsBelow = /\d/.test(below) ? [] : split(below).map(keyword);
      const found = cells
        .map(readHeading)
        .map((column) => ({ ...column, unit: column.unit || (unitsBelow[column.index] ?? '') }));
      for (const layout of LAYOUTS) {
        const columns = columnsFor(layout, found);
        if (missingFrom(columns).length === 0 && layout.marks.every((field) => columns[field])) {
          return { layout, columns, delimiter, cells, line: index + 1, end };
        }
      }
      candidates.push(found);
    }
  }
  throw refusalFor(candidates);
}
