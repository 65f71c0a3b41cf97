import type { Unit } from './types';

const POUNDS_PER_KG = 2.20462;

/** A typed pound value and the same value imported in kilograms can differ by this much. */
const SAME_WEIGHT_KG = 0.05;

export const WEIGHT_STEP = 2.5;

/** Rounds to the nearest 1/`parts`, treating assistance and added weight alike. */
export function roundTo(value: number, parts: number): number {
  // Adding 0 turns −0 into 0.
  return (Math.sign(value) * Math.round(Math.abs(value) * parts)) / parts + 0;
}

export function toStoredKg(shown: number, unit: Unit): number {
  return unit === 'kg' ? roundTo(shown, 100) : roundTo(roundTo(shown, 4) / POUNDS_PER_KG, 10);
}

/** Quarter pounds are coarser than the stored 0.1 kg, so every typed value reads back. */
export function toShown(weightKg: number, unit: Unit): number {
  return unit === 'kg' ? roundTo(weightKg, 100) : roundTo(weightKg * POUNDS_PER_KG, 4);
}

/** For a computed weight such as a one-rep max, which nobody typed. */
export function toShownEstimate(weightKg: number, unit: Unit): number {
  return roundTo(unit === 'kg' ? weightKg : weightKg * POUNDS_PER_KG, 10);
}

/** Negative, zero or positive, as for sorting. A blank weight is 0. */
export function compareWeights(aKg: number | null, bKg: number | null): number {
  const difference = roundTo((aKg ?? 0) - (bKg ?? 0), 1000);
  return Math.abs(difference) <= SAME_WEIGHT_KG ? 0 : difference;
}

export function isAssistance(weightKg: number | null): boolean {
  return compareWeights(weightKg, 0) < 0;
}

export function isUnloaded(weightKg: number | null): boolean {
  return compareWeights(weightKg, 0) === 0;
}
