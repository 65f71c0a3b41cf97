import type { Catalogue } from '../catalogue/catalogue';
import type { Exercise } from '../catalogue/types';
import type { Histories, LogEntry } from '../history/types';
import type { NewId } from '../new-id';
import type { Routine, RoutineItem } from '../routines/types';
import type { Instant } from '../time/types';
import { newBlock } from './add-exercise';
import { matchPrevious, previousEntry, previousSets, setsOfKind } from './previous';
import { isWarmUp, occurrenceOf } from './sets';
import type { SessionPlan } from './start';
import type { SetValues, Targets } from './types';

function targetsOf(source: Targets): Targets {
  const { targetSets, targetReps, targetRepsMax, targetHoldSec, targetWeightKg } = source;
  return { targetSets, targetReps, targetRepsMax, targetHoldSec, targetWeightKg };
}

/** The rows that the item asks for, before any history is taken into account. */
function plannedRows(item: RoutineItem): SetValues[] {
  const saved = item.setPlan.filter((set) => !isWarmUp(set));
  const workRows = Array.from({ length: item.targetSets }, (_, index): SetValues => {
    const row = saved[index];
    // A drop set is lighter than the targets by its nature.
    if (row && (item.targetsEditedAt === null || row.kind === 'drop')) return row;
    const amount = item.targetHoldSec ?? item.targetReps;
    return {
      kind: row?.kind ?? 'work',
      reps: item.targetReps,
      holdSec: item.targetHoldSec,
      weightKg: item.targetWeightKg,
      ...(row?.band && row.weightKg === item.targetWeightKg && { band: row.band }),
      ...(row?.sides && amount !== null && { sides: { left: amount, right: amount } }),
    };
  });
  return [...item.setPlan.filter(isWarmUp), ...workRows];
}

const isNewer = (editedAt: Instant | null, previous: LogEntry | undefined): boolean =>
  (editedAt ?? -Infinity) > (previous?.startedAt ?? -Infinity);

export function hasNewerTargets(item: RoutineItem, previous: LogEntry | undefined): boolean {
  return isNewer(item.targetsEditedAt, previous);
}

export function startingRows(
  item: RoutineItem,
  exercise: Exercise,
  entry: LogEntry | undefined,
  occurrence: number,
): SetValues[] {
  const rows = plannedRows(item);
  const previous = previousSets(entry, occurrence);
  const matched = matchPrevious(rows, previous);
  return rows.map((row, index) => {
    const last = matched[index] ?? setsOfKind(previous, row.kind).at(-1);
    if (!last) return row;
    if (!hasNewerTargets(item, entry) || isWarmUp(row)) return { ...last, kind: row.kind };
    // What the targets leave open comes from last time. For the body, no weight is a target too.
    const open = row.reps === null && row.holdSec === null;
    const { band, ...targeted } = {
      ...row,
      ...(open && { reps: last.reps, holdSec: last.holdSec }),
    };
    const hasWeight = row.weightKg !== null || (exercise.usesBodyWeight && !open);
    const load = hasWeight && isNewer(item.weightEditedAt, entry) ? row : last;
    return { ...targeted, weightKg: load.weightKg, ...(load.band && { band: load.band }) };
  });
}

export function planRoutine(
  routine: Routine,
  catalogue: Catalogue,
  histories: Histories,
  newId: NewId,
): SessionPlan {
  const blocks = routine.items.map((item, index) => {
    const { exercise } = catalogue.movement(item.variationId);
    const entry = previousEntry(histories.get(item.variationId), routine.id);
    const rows = startingRows(item, exercise, entry, occurrenceOf(routine.items, index));
    return {
      ...newBlock(item.variationId, rows, newId),
      restSec: item.restSec,
      targets: targetsOf(item),
      note: item.note,
      groupId: item.groupId,
      routineItemId: item.id,
    };
  });
  return { title: routine.name, sourceRoutineId: routine.id, blocks };
}
