import type { Catalogue } from '../../catalogue/catalogue';
import type { LogEntry, VariationHistory } from '../../history/types';
import { previousEntry, previousSets, setsOfKind } from '../../sessions/previous';
import { mainMeasure, valuesOf } from '../../sessions/sets';
import type { Block, Session, SetValues } from '../../sessions/types';
import type { Band } from '../../settings/types';
import type { Standings } from '../../skills/standing';
import { daysBetween } from '../../time/day';
import type { Unit } from '../../units/types';
import { isPassed } from '../ladder';
import { platedKg } from '../loads';
import { afterBreak, LONG_BREAK_DAYS } from './easier-day';
import { holdTarget } from './hold-target';
import { repTarget } from './rep-target';
import type { Situation, Target } from './types';
import { resize, topAmounts, topLoadKg } from './work-sets';

/** What is the same for every block of a workout. Nothing in it changes when a set is ticked. */
export interface Occasion extends Pick<Session, 'day' | 'bodyWeightKg' | 'sourceRoutineId'> {
  catalogue: Catalogue;
  standings: Standings;
  bands: readonly Band[];
  unit: Unit;
}

/** As far apart as a jump in load or an easier day, but not a light day and a heavy one. */
const NEAR_SHARE = 0.15;
const NEAR_KG = 5;

/** Whether two routines carry on one progression, as the two days of a 5 × 5 do with the squat. */
function isSameScheme(a: SetValues[], b: SetValues[]): boolean {
  if (a.length !== b.length || a.length === 0) return false;
  const [lighter = 0, heavier = 0] = [a, b].map(topLoadKg).sort((x, y) => x - y);
  const [repsA, repsB] = [a, b].map((sets) => Math.max(...topAmounts(sets, 'reps')));
  return (
    lighter > 0 && repsA === repsB && heavier - lighter <= Math.max(NEAR_KG, heavier * NEAR_SHARE)
  );
}

function sinceLongBreak(entries: readonly LogEntry[]): LogEntry[] {
  const returns = entries.map(
    ({ day }, index) => daysBetween(entries[index - 1]?.day ?? day, day) >= LONG_BREAK_DAYS,
  );
  return entries.slice(Math.max(0, returns.lastIndexOf(true)));
}

/** A routine follows its own workouts, and those elsewhere that had the same scheme. */
function workoutsToFollow(
  history: VariationHistory,
  routineId: string | null,
  workOf: (entry: LogEntry) => SetValues[],
): SetValues[][] {
  const previous = previousEntry(history, routineId);
  if (!previous) return [];
  const scheme = workOf(previous);
  const recent = sinceLongBreak(history.recent);
  const followed = recent.filter(
    (entry) => entry.routineId === previous.routineId || isSameScheme(workOf(entry), scheme),
  );
  // A routine last done before a break takes up from wherever the trainee has got back to.
  const fallback = recent.length < history.recent.length ? recent.slice(-1) : [previous];
  return (followed.length > 0 ? followed : fallback).map(workOf).filter((sets) => sets.length > 0);
}

/** Null until the variation has been trained. It never depends on the block's rows. */
export function todaysTarget(
  { variationId, targets }: Pick<Block, 'variationId' | 'targets'>,
  history: VariationHistory | undefined,
  occurrence: number,
  occasion: Occasion,
): Target | null {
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
    afterBreak(situation) ?? (measure === 'reps' ? repTarget(situation) : holdTarget(situation))
  );
}
