import type { SkillStep } from '../catalogue/types';
import { LIMITS } from '../limits';
import { PLATES } from '../units/plates';
import type { Unit } from '../units/types';
import { roundTo, toShown, toStoredKg } from '../units/weight';

export interface Lifter {
  bodyWeightKg: number | null;
  unit: Unit;
}

/** The least that plates on a belt can make and the step accepts. Null when it cannot be known. */
export function stepLoadKg(step: SkillStep, { bodyWeightKg, unit }: Lifter): number | null {
  if (step.bodyWeightShare === null || bodyWeightKg === null) return null;
  const plate = Math.min(...PLATES[unit]);
  const plates = roundTo((step.bodyWeightShare * toShown(bodyWeightKg, unit)) / plate, 1000);
  return Math.min(toStoredKg(Math.ceil(plates) * plate, unit), LIMITS.weightKg.max);
}
