import Papa from 'papaparse';
import type { Catalogue } from '../../catalogue/catalogue';
import { maxBy } from '../../collections';
import { Refusal } from '../../refusal';
import { remember } from '../../remember';
import { listOf } from '../../words';
import { lacksYear, readDate } from './dates';
import { exerciseColumns, type ExerciseColumn } from './exercise-columns';
import { LAYOUTS, SPREADSHEET, type Column, type Columns, type Layout } from './layouts';
import { SECONDS_IN, WEIGHT_UNITS } from './numbers';
import { furtherSets, NUMBERED_SET } from './set-columns';
import { keyword, plainWords } from './text';
import { notUtf8 } from './utf8';

const DELIMITERS = [',', ';', '\t', '|'];
const LINES_SEARCHED = 50;
const CHARACTERS_SEARCHED = 50_000;
const OTHER_UNITS = ['km', 'meters', 'metres', 'mi', 'miles', 'hh', 'mm', 'ss'];
const FILLERS = ['in', 'or'];

/** A line that may be the header, split by one of the separators. */
interface Candidate {
  delimiter: string;
  cells: string[];
  found: Column[];
  line: number;
  /** Where in the text the rows begin. */
  end: number;
}

export interface Header extends Candidate {
  layout: Layout;
  columns: Columns;
  furtherSets: Columns[];
  /** Where a sheet has a column for each exercise. */
  exercises?: ExerciseColumn[];
}

const isUnit = (word: string): boolean =>
  WEIGHT_UNITS.has(word) || SECONDS_IN.has(word) || OTHER_UNITS.includes(word);

/** "Reps 2" and "Set 2 reps" are both named "reps", and "Set 2" is named as "Set 1" is. */
function readHeading(cell: string, index = 0): Column {
  const words = plainWords(cell).filter((word) => !FILLERS.includes(word));
  const units = words.filter(isUnit);
  const name = (units.length < words.length ? words.filter((word) => !isUnit(word)) : words)
    .join('')
    .replace(/^(?:set|satz|serie|s)\d\d?(\D*)$|^(\D+)\d\d?$/, '$1$2');
  const unit = units.length === 1 ? units.join('') : '';
  const numbered = WEIGHT_UNITS.has(unit) ? 'weight' : SECONDS_IN.has(unit) ? 'hold' : NUMBERED_SET;
  return {
    index,
    unit,
    isNumbered: /\d/.test(cell),
    name: name || (words.length > 0 ? numbered : ''),
  };
}

const nameOfSpelling = remember((spelling: string) => readHeading(spelling).name);

function columnsFor({ headings }: Layout, found: readonly Column[]): Columns {
  const named = (spellings = ''): Column[] =>
    spellings.split('|').flatMap((spelling) => {
      const name = nameOfSpelling(spelling);
      return found.filter((column) => column.name === name);
    });
  const columns: Columns = Object.fromEntries(
    Object.entries(headings).map(([field, spellings]) => [field, named(spellings)[0]]),
  );
  // Kilograms are what is stored, so they win where a file gives both.
  const [kg, lb] = ['kg', 'lb'].map((unit) =>
    named(headings.weight).find((column) => WEIGHT_UNITS.get(column.unit) === unit),
  );
  // Beside a column for each set, a count of sets is only the plan.
  if (columns.reps?.name === NUMBERED_SET) columns.sets = undefined;
  return { ...columns, weight: (lb && kg) ?? columns.weight, otherWeight: kg && lb };
}

export function hasTimeColumn({ hold, time, duration }: Columns): boolean {
  return Boolean(hold ?? time ?? duration);
}

function missingFrom(columns: Columns): string[] {
  return [
    ...(columns.start ? [] : ['the date']),
    ...(columns.exercise ? [] : ['the exercise']),
    ...(columns.reps || hasTimeColumn(columns) ? [] : ['reps or time held']),
  ];
}

function withExerciseColumns(candidate: Candidate, catalogue: Catalogue): Header | null {
  const all = columnsFor(SPREADSHEET, candidate.found);
  const { start, title, sets, bodyWeight } = all;
  if (!start || all.exercise || all.reps) return null;
  const columns = { start, title, sets, bodyWeight, workoutNote: all.workoutNote ?? all.note };
  const others = candidate.found.filter((column) => !Object.values(columns).includes(column));
  const exercises = exerciseColumns(others, candidate.cells, catalogue);
  if (exercises.length === 0) return null;
  return { ...candidate, layout: SPREADSHEET, columns, furtherSets: [], exercises };
}

function hasDateColumns({ cells, found }: Candidate): boolean {
  const dates = cells.filter((cell) => readDate(cell) ?? lacksYear(cell));
  return dates.length > 1 && Boolean(!cells[0] || columnsFor(SPREADSHEET, found).exercise);
}

function refusalFor(candidates: readonly Candidate[]): Refusal {
  if (candidates.some(({ found }) => found.some(({ name }) => name === 'fatpercent'))) {
    return new Refusal(
      'This is Hevy’s measurements file, which has no workouts. In Hevy, choose Export Workouts.',
    );
  }
  const tries = candidates.map(({ found }) => columnsFor(SPREADSHEET, found));
  const best = maxBy(tries, (columns) => -missingFrom(columns).length) ?? {};
  if (!best.start && !best.reps && candidates.some(hasDateColumns)) {
    return new Refusal(
      'This sheet has a column for each date. Paste it transposed, so that each date has a row, ' +
        'and call the first column Date.',
    );
  }
  return new Refusal(
    `No column was found for ${listOf(missingFrom(best))}. Choose an export from Strong, Hevy or ` +
      'FitNotes, or give your spreadsheet headings such as Date, Exercise and Reps.' +
      (best.start && !best.exercise
        ? ' If each exercise has a column, head them as in “Dips reps” and “Plank (s)”.'
        : ''),
  );
}

/** Finds the row of headings, below any title, and with it the separator and the layout. */
export function findHeader(text: string, catalogue: Catalogue): Header {
  if (!/\S/.test(text)) throw new Refusal('This file is empty. Export it again.');
  const lines = text.slice(0, CHARACTERS_SEARCHED).split('\n', LINES_SEARCHED);
  const candidates: Candidate[] = [];
  let end = 0;
  for (const [index, line] of lines.entries()) {
    end = text.indexOf('\n', end) + 1 || text.length;
    for (const delimiter of DELIMITERS.filter((mark) => line.includes(mark))) {
      const split = (row = ''): string[] => Papa.parse<string[]>(row, { delimiter }).data[0] ?? [];
      const cells = split(line);
      const below = lines[index + 1] ?? '';
      const unitsBelow = /\d/.test(below) ? [] : split(below).map(keyword);
      const found = cells
        .map(readHeading)
        .map((column) => ({ ...column, unit: column.unit || (unitsBelow[column.index] ?? '') }));
      const candidate = { delimiter, cells, found, line: index + 1, end };
      // No app counts its sets, however much else a sheet has in common with one.
      for (const layout of found.some(({ name }) => name === 'sets') ? [SPREADSHEET] : LAYOUTS) {
        const columns = columnsFor(layout, found);
        if (missingFrom(columns).length === 0 && layout.marks.every((field) => columns[field])) {
          const further = layout.handKept ? furtherSets(columns, found) : [];
          return { ...candidate, layout, columns, furtherSets: further };
        }
      }
      candidates.push(candidate);
    }
  }
  for (const candidate of candidates) {
    const header = withExerciseColumns(candidate, catalogue);
    if (header) return header;
  }
  // Zero bytes are valid UTF-8, but it is they that hide the headings of a UTF-16 file.
  throw lines.some((line) => line.includes('\0')) ? notUtf8() : refusalFor(candidates);
}
