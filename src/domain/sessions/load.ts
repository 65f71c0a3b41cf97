import type { Exercise } from '../catalogue/types';
import type { Unit } from '../units/types';
import { toShown } from '../units/weight';
import type { SetValues } from './types';

type Lifted = Pick<SetValues, 'reps' | 'weightKg'>;
type Mover = Pick<Exercise, 'usesBodyWeight' | 'type'>;

const MOST_REPS_FOR_ESTIMATE = 12;

/** In `unit`, from the values as they are shown, so that totals match the trainee's own sums. */
function loadOf(set: Lifted, exercise: Mover, bodyWeightKg: number | null, unit: Unit): number {
  const bodyKg = exercise.usesBodyWeight ? (bodyWeightKg ?? 0) : 0;
  return Math.max(0, toShown(bodyKg, unit) + toShown(set.weightKg ?? 0, unit));
}

/** Reps × load in `unit`. A hold adds none. */
export function volumeOf(
  set: Lifted,
  exercise: Mover,
  bodyWeightKg: number | null,
  unit: Unit,
): number {
  return exercise.type === 'hold' ? 0 : (set.reps ?? 0) * loadOf(set, exercise, bodyWeightKg, unit);
}

/** Whether `volumeOf` leaves out a body that it would count if its weight were known. */
export function lacksBodyWeight(exercise: Mover, bodyWeightKg: number | null): boolean {
  return bodyWeightKg === null && exercise.usesBodyWeight && exercise.type !== 'hold';
}

/** Epley's estimated one-rep max, or null where it would mean nothing. */
export function estimateMaxKg(
  set: Lifted,
  exercise: Mover,
  bodyWeightKg: number | null,
): number | null {
  const reps = set.reps ?? 0;
  if (reps < 1 || reps > MOST_REPS_FOR_ESTIMATE || exercise.type === 'hold') return null;
  if (exercise.usesBodyWeight && bodyWeightKg === null) return null;
  const loadKg = loadOf(set, exercise, bodyWeightKg, 'kg');
  return loadKg > 0 ? loadKg * (1 + reps / 30) : null;
}
