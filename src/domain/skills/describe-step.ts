import type { SkillStep } from '../catalogue/types';
import { roundTo } from '../units/weight';
import type { SkillStanding } from './standing';

export function toPercent(share: number): number {
  return roundTo(share * 100, 1);
}

/** "3 × 8", "3 × 15 s" or "3 × 5 at +25% body weight". */
export function describeCriterion(step: SkillStep): string {
  const { criterionSets, criterionValue, criterionType, bodyWeightShare } = step;
  const sets = `${criterionSets} × ${criterionValue}${criterionType === 'hold' ? ' s' : ''}`;
  return bodyWeightShare === null ? sets : `${sets} at +${toPercent(bodyWeightShare)}% body weight`;
}

/** "step 3 of 6". */
export function describeReached({ reached, skill }: SkillStanding): string {
  return `step ${reached} of ${skill.steps.length}`;
}
