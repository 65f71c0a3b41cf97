import { isWithin, LIMITS } from '../limits';
import { UNITS, type Unit } from '../units/types';
import { roundTo, toStoredKg } from '../units/weight';
import type { MatchedName } from './match/match-names';
import type { WeightMeaning, WrittenWeight } from './types';

/** A number with no unit is taken for a body weight only in this range. */
const USUAL_BODY_KG = { min: 40, max: 130 };
const NEAR_ZERO_KG = 15;
/** Nobody adds this much without ever having added less. */
const UNLIKELY_FIRST_LOAD_KG = 55;

export function toKg(weight: WrittenWeight, fileUnit: Unit): number {
  return toStoredKg(weight.value, weight.unit ?? fileUnit);
}

const isNear = (kg: number, otherKg: number, share: number): boolean =>
  Math.abs(kg - otherKg) <= otherKg * share;

/** Lightest first, without those near zero. */
function loadsOf({ everySet }: MatchedName, unit: Unit): number[] {
  return everySet
    .map(({ weight }) => (weight && !weight.isAdded ? toKg(weight, unit) : 0))
    .filter((kg) => kg > NEAR_ZERO_KG)
    .sort((a, b) => a - b);
}

/**
 * The bodyweight exercises whose weights look like a whole person's, provided that one of them is
 * almost never near zero or leaps there from nothing. Legs are left out, as they really do carry that much.
 */
export function mayIncludeBody(names: readonly MatchedName[], unit: Unit): MatchedName[] {
  const heavy = names
    .filter(({ weights, movement }) => weights === null && movement.exercise.category !== 'legs')
    .map((name) => ({ name, loads: loadsOf(name, unit) }))
    .filter(({ loads }) => (loads[Math.floor(loads.length / 2)] ?? 0) >= USUAL_BODY_KG.min);
  const always = heavy.some(
    ({ name, loads }) =>
      loads.length >= name.everySet.length * 0.9 ||
      ((loads[0] ?? 0) >= UNLIKELY_FIRST_LOAD_KG && loads.length > 2),
  );
  return always ? heavy.map(({ name }) => name) : [];
}

/** Whether its lightest load is the trainee, as for a pistol squat logged at 72 kg. */
export function startsAtBodyWeight(name: MatchedName, unit: Unit, bodyWeightKg: number): boolean {
  return isNear(loadsOf(name, unit)[0] ?? 0, bodyWeightKg, 0.05);
}

/** With no unit of its own it may be in either, so it has to fit a known weight or a usual one. */
export function believableBodyWeight(
  written: WrittenWeight,
  fileUnit: Unit,
  knownKg: number | null,
): number | null {
  const kg = toKg(written, fileUnit);
  if (written.unit) return isWithin(kg, LIMITS.bodyWeightKg) ? kg : null;
  if (knownKg === null) return isWithin(kg, USUAL_BODY_KG) ? kg : null;
  const readings = UNITS.map((unit) => toKg(written, unit));
  const fits = (one: number) => isNear(one, knownKg, 0.3) && isWithin(one, LIMITS.bodyWeightKg);
  return readings.find(fits) ?? null;
}

/** The weight as the app keeps it: what was added to the body, or negative for help. */
export function addedKg(kg: number, meaning: WeightMeaning, bodyWeightKg: number | null): number {
  if (meaning === 'assistance') return 0 - Math.abs(kg);
  if (meaning === 'added' || kg <= NEAR_ZERO_KG) return kg;
  return roundTo(kg - (bodyWeightKg ?? 0), 100);
}
