import type { Movement } from '../catalogue/catalogue';
import { loadingMethod } from '../catalogue/loading-method';
import type { SkillStep } from '../catalogue/types';
import { clamp, LIMITS } from '../limits';
import { BARS, PLATES } from '../units/plates';
import type { Unit } from '../units/types';
import { roundTo, toShown, toStoredKg } from '../units/weight';

// Loads are worked out in the unit shown, because that is the unit of the trainee's plates.

export interface Lifter {
  bodyWeightKg: number | null;
  unit: Unit;
}

const smallestPlate = (unit: Unit): number => Math.min(...PLATES[unit]);

/** One of the smallest plates on each side: 2.5 kg or 5 lb. */
const smallestJump = (unit: Unit): number => 2 * smallestPlate(unit);

function floorTo(value: number, step: number): number {
  return Math.floor(roundTo(value / step, 1000)) * step;
}

function store(shown: number, unit: Unit): number {
  const most = floorTo(toShown(LIMITS.weightKg.max, unit), smallestJump(unit));
  return toStoredKg(Math.min(shown, most), unit);
}

/** The least that plates on a belt can make and the step accepts. Null when it cannot be known. */
export function stepLoadKg(
  { bodyWeightShare }: Pick<SkillStep, 'bodyWeightShare'>,
  { bodyWeightKg, unit }: Lifter,
): number | null {
  if (bodyWeightShare === null || bodyWeightKg === null) return null;
  return store(-floorTo(-bodyWeightShare * toShown(bodyWeightKg, unit), smallestPlate(unit)), unit);
}

/** The empty bar, or the smallest jump for anything else. */
export function lightestLoadKg(movement: Movement, unit: Unit): number {
  return store(loadingMethod(movement) === 'barbell' ? BARS[unit][0] : smallestJump(unit), unit);
}

/** Dumbbells and kettlebells that weigh an even number of kilograms come in even steps. */
function jumpFrom(shown: number, { variation }: Movement, unit: Unit): number {
  const [usual] = variation.equipment.flat();
  const even = usual === 'dumbbell' ? 2 : usual === 'kettlebell' ? 4 : null;
  return unit === 'kg' && even && shown % even === 0 ? even : smallestJump(unit);
}

/** The next load up. Assistance shrinks to none before any weight is added. */
export function heavierKg(weightKg: number, movement: Movement, unit: Unit): number {
  const shown = toShown(weightKg, unit);
  const jump = jumpFrom(shown, movement, unit);
  return store(floorTo(shown, jump) + jump * (movement.exercise.id === 'deadlift' ? 2 : 1), unit);
}

/** At most that share of the load, but no less than the lightest there is. */
export function lighterKg(weightKg: number, share: number, movement: Movement, unit: Unit): number {
  const shown = toShown(weightKg, unit);
  const cut = store(floorTo(shown * share, jumpFrom(shown, movement, unit)), unit);
  return clamp(cut, { min: lightestLoadKg(movement, unit), max: weightKg });
}

/** A load logged in the other unit, such as 220.5 lb, becomes the nearest that plates can make. */
export function platedKg(weightKg: number, movement: Movement, unit: Unit): number {
  const method = loadingMethod(movement);
  if (method === null || weightKg < lightestLoadKg(movement, unit) / 2) return weightKg;
  const step = method === 'barbell' ? smallestJump(unit) : smallestPlate(unit);
  return store(Math.round(toShown(weightKg, unit) / step) * step, unit);
}
