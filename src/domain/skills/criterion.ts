import type { SkillStep, Variation } from '../catalogue/types';
import type { LogEntry } from '../history/types';
import { isWarmUp } from '../sessions/sets';
import type { SetValues } from '../sessions/types';
import { compareWeights, isAssistance } from '../units/weight';
import type { Evidence } from './types';

/** Whether a done set counts towards a step, or the first reason why not. */
export type Verdict = 'counts' | 'warm-up' | 'assisted' | 'no-body-weight' | 'too-light' | 'short';

export function criterionAmount(set: SetValues, step: SkillStep): number {
  return (step.criterionType === 'hold' ? set.holdSec : set.reps) ?? 0;
}

/** Pounds are rounded for storage twice here, once for the load and once for the body. */
const ROUNDING_ALLOWANCE_KG = 0.05;

export function isHeavyEnough(
  weightKg: number | null,
  share: number,
  bodyWeightKg: number,
): boolean {
  return compareWeights(weightKg, share * (bodyWeightKg - ROUNDING_ALLOWANCE_KG)) >= 0;
}

export function judgeSet(
  set: SetValues,
  step: SkillStep,
  variation: Variation,
  bodyWeightKg: number | null,
): Verdict {
  if (isWarmUp(set)) return 'warm-up';
  if (isAssistance(set.weightKg) && !variation.assisted) return 'assisted';
  if (step.bodyWeightShare !== null) {
    if (bodyWeightKg === null) return 'no-body-weight';
    if (!isHeavyEnough(set.weightKg, step.bodyWeightShare, bodyWeightKg)) return 'too-light';
  }
  return criterionAmount(set, step) >= step.criterionValue ? 'counts' : 'short';
}

/** The sets that master the step, when this one workout has enough of them. */
export function findEvidence(
  entry: LogEntry,
  step: SkillStep,
  variation: Variation,
): Evidence | null {
  const sets = entry.sets
    .filter((set) => judgeSet(set, step, variation, entry.bodyWeightKg) === 'counts')
    .map((set) => ({ id: set.id, value: criterionAmount(set, step), weightKg: set.weightKg }));
  if (sets.length < step.criterionSets) return null;
  return { sessionId: entry.sessionId, day: entry.day, startedAt: entry.startedAt, sets };
}
