import type { Catalogue } from '../../catalogue/catalogue';
import { chunk } from '../../collections';
import type { Format } from '../../format/format';
import { eachAtPace, stage, type Pace } from '../../pace';
import { Refusal } from '../../refusal';
import type { Day } from '../../time/types';
import { checkCount, TooMany } from '../limits';
import type { SkippedRow, SourceLog, SourceWorkout, WrittenDate } from '../types';
import { addNote, addToBlock, type OpenWorkout } from './blocks';
import { createCells, type Cells } from './cells';
import { lacksYear } from './dates';
import { NO_EXERCISE } from './exercise-columns';
import { spellOutSheet } from './hand-kept';
import { findHeader } from './header';
import type { Row } from './layouts';
import { createNameReader } from './names';
import { readRows } from './rows';
import { foreignLabel, readSet } from './sets';
import { spellOutYears } from './short-years';
import { quoted } from './text';

const ROWS_BETWEEN_PAUSES = 1000;
const LONGEST_PAUSE_SEC = 3600;
const FIRST_DAY = '1970-01-01';

interface Reading {
  today: Day;
  format: Format;
  catalogue: Catalogue;
}

function whyNoDate(cell: string): string {
  return lacksYear(cell)
    ? `${quoted(cell)} has no year. Give the dates a format that shows it, such as 2026-04-13, and save the file again.`
    : `${quoted(cell)} is not a clear date with its year, such as 2026-04-13.`;
}

function newWorkout(row: Row, start: WrittenDate, cells: Cells): SourceWorkout {
  return {
    start,
    id: row.workoutId ?? null,
    title: cells.line(row.title),
    end: cells.date(row.end),
    date: cells.date(row.date),
    durationSec: cells.duration(row.duration),
    bodyWeight: null,
    notes: [],
    blocks: [],
  };
}

function createGatherer(cells: Cells, today: Day) {
  const nameOf = createNameReader(cells);
  const workouts = new Map<string, OpenWorkout>();
  // A phone's clock can be behind, so only a year that is far ahead is taken for a typo.
  const lastDay = `${Number(today.slice(0, 4)) + 1}-12-31`;
  let above: { row: Row; open: OpenWorkout; sitting: string; second: number } | undefined;

  function workoutOf(row: Row): OpenWorkout | string {
    if (!row.start) return 'It has no date.';
    if (above?.row.start === row.start && above.row.title === row.title) {
      if (above.row.workoutId === row.workoutId) return above.open;
    }
    const start = cells.date(row.start);
    if (!start) return whyNoDate(row.start);
    const day = start.dmy ?? start.mdy ?? '';
    if (day < FIRST_DAY || day > lastDay) return `The year of ${quoted(row.start)} must be a typo.`;
    const sitting = `${day} ${row.workoutId} ${cells.keyword(cells.line(row.title))}`;
    const second = start.secondOfDay ?? NaN;
    if (cells.layout.handKept && above?.sitting === sitting) {
      // A sheet that a form fills stamps each row with its own time.
      if (Math.abs(second - above.second) < LONGEST_PAUSE_SEC) {
        return (above = { ...above, row, second }).open;
      }
    }
    const key = `${sitting} ${second}`;
    const open = workouts.get(key) ?? { workout: newWorkout(row, start, cells), latest: new Map() };
    workouts.set(key, open);
    checkCount('workouts', workouts.size);
    above = { row, open, sitting, second };
    return open;
  }

  /** Returns the reason when the row is left out. */
  function add(row: Row): string | undefined {
    if (row.problem) return row.problem;
    if (!cells.line(row.exercise)) return 'It names no exercise.';
    // Sets are marked with a letter, and rest timers and notes with a word in the app's language.
    const isAside = (foreignLabel(row, cells)?.length ?? 0) > 1 && !cells.number(row.reps);
    const open = workoutOf(row);
    if (typeof open === 'string') return isAside ? undefined : open;
    if (row.workoutNote) addNote(open.workout.notes, cells.text(row.workoutNote));
    if (row.bodyWeight) open.workout.bodyWeight ??= cells.bodyWeight(row.bodyWeight);
    const set = isAside ? null : readSet(row, cells);
    if (typeof set === 'string') return set;
    addToBlock(open, { row, name: nameOf(row), set }, cells);
    return undefined;
  }

  function finish(): SourceWorkout[] {
    return [...workouts.values()]
      .map(({ workout }) => ({ ...workout, blocks: workout.blocks.filter(({ sets }) => sets[0]) }))
      .filter(({ blocks }) => blocks.length > 0);
  }

  return { add, finish };
}

async function read(file: string, { today, catalogue }: Reading, pace: Pace): Promise<SourceLog> {
  // Files that were joined or edited on two systems mix line ends and repeat the byte-order mark.
  const text = file.replace(/\r\n?/g, '\n').replaceAll('\uFEFF', '');
  const header = findHeader(text, catalogue);
  const { layout } = header;
  const written = await readRows(text, header, stage(pace, 0, 0.5));
  spellOutYears(written);
  const rows = layout.handKept ? spellOutSheet(written, header.columns) : written;

  const gatherer = createGatherer(createCells(header, rows), today);
  const skipped: SkippedRow[] = [];
  await eachAtPace(chunk(rows, ROWS_BETWEEN_PAUSES), stage(pace, 0.5, 1), (piece) => {
    for (const row of piece) {
      const reason = gatherer.add(row);
      if (reason) skipped.push({ line: row.line, name: row.exercise ?? '', reason });
    }
  });

  const workouts = gatherer.finish();
  if (workouts.length > 0) {
    return { source: layout.source, exact: layout.exact ?? false, workouts, skipped };
  }
  const first = skipped.find(({ reason }) => reason !== NO_EXERCISE) ?? skipped[0];
  throw new Refusal(
    first
      ? `No row of this file could be read as a set. Line ${first.line}: ${first.reason}`
      : 'This file has headings but no sets. Export it again.',
  );
}

/** Reads a CSV file of any known layout. A bad row is listed, and never fails the others. */
export function readLog(file: string, reading: Reading, pace: Pace): Promise<SourceLog> {
  return read(file, reading, pace).catch((error: unknown) => {
    throw error instanceof TooMany ? error.refusal(reading.format) : error;
  });
}
