import { formatISO } from 'date-fns/formatISO';
import Papa from 'papaparse';
import type { Catalogue, Movement } from '../catalogue/catalogue';
import { runsOf } from '../sessions/groups';
import type { FinishedSession, SetEntry } from '../sessions/types';
import type { Instant } from '../time/types';
import { roundTo, toShown } from '../units/weight';
import { EXPORT_COLUMNS, FORMULA, type ExportField } from './columns';

type Cell = string | number | null | undefined;
type Cells = Partial<Record<ExportField, Cell>>;

const FIELDS = Object.keys(EXPORT_COLUMNS) as ExportField[];

/** Without it Excel reads the file in the computer's own code page. */
const BYTE_ORDER_MARK = '\uFEFF';

const yesOrNo = (flag: boolean): string => (flag ? 'yes' : 'no');

function lines(rows: Cell[][]): string {
  return rows.length === 0 ? '' : `${Papa.unparse(rows, { escapeFormulae: FORMULA })}\r\n`;
}

function workoutCells(session: FinishedSession): Cells {
  return {
    date: session.day,
    title: session.title,
    bodyWeight: session.bodyWeightKg,
    start: formatISO(session.startedAt),
    end: formatISO(session.endedAt),
    // An imported workout keeps its first identity, however many phones it passes through.
    workoutId: session.importKey ?? session.id,
  };
}

function movementCells({ exercise, variation }: Movement): Cells {
  return {
    exercise: exercise.name,
    variation: variation.name,
    category: exercise.category,
    type: exercise.type,
    usesBodyWeight: yesOrNo(exercise.usesBodyWeight),
    assisted: yesOrNo(variation.assisted),
    exerciseId: exercise.id,
    variationId: variation.id,
  };
}

function setCells(set: SetEntry, index: number, startedAt: Instant): Cells {
  return {
    order: index + 1,
    kind: set.kind,
    reps: set.reps,
    weight: set.weightKg,
    otherWeight: set.weightKg === null ? null : toShown(set.weightKg, 'lb'),
    hold: set.holdSec,
    left: set.sides?.left,
    right: set.sides?.right,
    rpe: set.rpe,
    band: set.band?.name,
    bandColour: set.band?.colour,
    status: yesOrNo(set.done),
    doneAfter: set.doneAt === undefined ? null : roundTo((set.doneAt - startedAt) / 1000, 100),
  };
}

function rowsOf(session: FinishedSession, catalogue: Catalogue): Cell[][] {
  const workout = workoutCells(session);
  const blocks = session.blocks.filter(({ sets }) => sets.length > 0);
  const runs = runsOf(blocks).filter((run) => run.length > 1);
  const groups = new Map(runs.flatMap((run, index) => run.map((block) => [block, index + 1])));
  return blocks.flatMap((block, position) => {
    const shared: Cells = {
      ...workout,
      ...movementCells(catalogue.movement(block.variationId)),
      block: position + 1,
      group: groups.get(block),
      rest: block.restSec,
    };
    return block.sets.map((set, index) => {
      const own = setCells(set, index, session.startedAt);
      if (index === 0) own.note = block.note;
      if (index === 0 && position === 0) own.workoutNote = session.notes;
      return FIELDS.map((field) => own[field] ?? shared[field]);
    });
  });
}

export function csvHeader(): string {
  return BYTE_ORDER_MARK + lines([Object.values(EXPORT_COLUMNS)]);
}

/** One line for each set of these workouts. */
export function csvLines(sessions: readonly FinishedSession[], catalogue: Catalogue): string {
  return lines(sessions.flatMap((session) => rowsOf(session, catalogue)));
}
