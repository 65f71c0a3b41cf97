import type { SkillStep } from '../catalogue/types';
import { stepLoadKg, type Lifter } from '../coaching/loads';
import type { NewId } from '../new-id';
import { toPercent } from '../skills/describe-step';
import type { Instant } from '../time/types';
import { newItem, OPEN_TARGETS } from './items';
import type { RoutineItem } from './types';

interface Circumstances extends Lifter {
  restSec: number;
  now: Instant;
  newId: NewId;
}

export function loadNote({ bodyWeightShare }: SkillStep): string {
  return bodyWeightShare ? `Add ${toPercent(bodyWeightShare)}% of your body weight.` : '';
}

/** An item whose targets are the step's criterion. */
export function itemFromCriterion(
  step: SkillStep,
  { restSec, now, newId, ...lifter }: Circumstances,
): RoutineItem {
  const { variationId, criterionType, criterionValue, criterionSets } = step;
  const targetWeightKg = stepLoadKg(step, lifter);
  return newItem({
    id: newId(),
    variationId,
    restSec,
    targetSets: Math.max(criterionSets, OPEN_TARGETS.targetSets),
    [criterionType === 'hold' ? 'targetHoldSec' : 'targetReps']: criterionValue,
    targetWeightKg,
    // Otherwise the variation's unweighted history would fill the rows.
    targetsEditedAt: targetWeightKg === null ? null : now,
    weightEditedAt: now,
    note: loadNote(step),
  });
}
