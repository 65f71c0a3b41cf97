import type { Catalogue } from '../../catalogue/catalogue';
import type { LogEntry, VariationHistory } from '../../history/types';
import type { Routine } from '../../routines/types';
import { hasNewerTargets, startingRows } from '../../sessions/plan-routine';
import { previousEntry, previousSets, setsOfKind } from '../../sessions/previous';
import { mainMeasure, valuesOf } from '../../sessions/sets';
import type { Block, Session, SetValues } from '../../sessions/types';
import type { Band } from '../../settings/types';
import type { Standings } from '../../skills/standing';
import { daysBetween } from '../../time/day';
import type { Unit } from '../../units/types';
import { isPassed } from '../ladder';
import { platedKg } from '../loads';
import { afterBreak } from './easier-day';
import { holdTarget } from './hold-target';
import { repTarget } from './rep-target';
import type { Situation, Target } from './types';
import { resize } from './work-sets';
import { workoutsToFollow } from './workouts-to-follow';

type TargetedBlock = Pick<Block, 'variationId' | 'targets' | 'routineItemId'>;

/** What is the same for every block of a workout. Nothing in it changes when a set is ticked. */
export interface Occasion extends Pick<Session, 'day' | 'bodyWeightKg' | 'sourceRoutineId'> {
  catalogue: Catalogue;
  routine: Routine | null;
  standings: Standings;
  bands: readonly Band[];
  unit: Unit;
}

/** Targets that the trainee changed since last time stand as they are for one workout. */
function newTargets(
  { variationId, routineItemId }: TargetedBlock,
  history: VariationHistory | undefined,
  occurrence: number,
  { routine, catalogue, sourceRoutineId }: Occasion,
): Target | null {
  const item = routine?.items.find(({ id }) => id === routineItemId);
  const previous = previousEntry(history, sourceRoutineId);
  if (item?.variationId !== variationId || !hasNewerTargets(item, previous)) return null;
  const rows = startingRows(item, catalogue.movement(variationId).exercise, previous, occurrence);
  const sets = setsOfKind(rows, 'work');
  return sets.length > 0 ? { kind: 'stay', sets, reason: 'The routine’s new targets' } : null;
}

/** Null until the variation has been trained. It never depends on the block's rows. */
export function todaysTarget(
  block: TargetedBlock,
  history: VariationHistory | undefined,
  occurrence: number,
  occasion: Occasion,
): Target | null {
  const { variationId, targets } = block;
  const { catalogue, unit } = occasion;
  const movement = catalogue.movement(variationId);
  const measure = mainMeasure(movement.exercise);
  const workOf = (entry: LogEntry): SetValues[] =>
    setsOfKind(previousSets(entry, occurrence), 'work').filter((set) => set[measure]);
  const workouts = history ? workoutsToFollow(history, occasion.sourceRoutineId, workOf) : [];
  const [lastSets, lastEntry] = [workouts.at(-1), history?.recent.at(-1)];
  if (!lastSets || !lastEntry) return null;

  // Without targets, the workout before last counts too, since an easier day has a set fewer.
  const setCount =
    targets?.targetSets ?? Math.max(...workouts.slice(-2).map(({ length }) => length));
  const dropSets = targets ? setsOfKind(previousSets(lastEntry, occurrence), 'drop').length : 0;
  const situation: Situation = {
    ...occasion,
    movement,
    measure,
    targets,
    workouts,
    last: resize(lastSets, Math.max(1, setCount - dropSets)).map((set) => ({
      ...valuesOf(set),
      weightKg: set.weightKg && platedKg(set.weightKg, movement, unit),
    })),
    daysAway: daysBetween(lastEntry.day, occasion.day),
    openSteps: catalogue
      .stepsUsing(variationId)
      .filter(
        (placed) =>
          occasion.standings.has(placed.skill.id) &&
          !placed.skill.archived &&
          !isPassed(placed, occasion),
      ),
  };
  return (
    newTargets(block, history, occurrence, occasion) ??
    afterBreak(situation) ??
    (measure === 'reps' ? repTarget(situation) : holdTarget(situation))
  );
}
