import type { SkillStep } from '../../catalogue/types';
import { estimateMaxKg } from '../../sessions/load';
import type { SetValues } from '../../sessions/types';
import { judgeSet } from '../../skills/criterion';
import { stepLoadKg } from '../loads';
import type { Situation, Target } from './types';
import { resize, topLoadKg, topSets, withAmount, withLoad } from './work-sets';

/** Of the estimated one-rep max that a weighted step calls for. */
const STRENGTH_IN_REACH = 0.97;

/** Last time's sets, with the first of them raised to what the step asks for. */
function setsToPass(step: SkillStep, situation: Situation): SetValues[] {
  const { last, measure, movement } = situation;
  const loadKg = stepLoadKg(step, situation);
  const [best] = topSets(last);
  // Holds are paced: any second beyond the criterion is missing from the last set.
  if (best && measure === 'holdSec' && step.criterionSets > 1) {
    const spareTries = movement.exercise.category === 'balance' ? last.length : 0;
    return resize(
      [withAmount(best, measure, step.criterionValue)],
      Math.max(step.criterionSets, spareTries),
    );
  }
  return resize(last, Math.max(last.length, step.criterionSets)).map((set, index) => {
    if (index >= step.criterionSets || !best) return set;
    if (loadKg !== null) return withAmount(withLoad(set, loadKg), measure, step.criterionValue);
    const unaided = (set.weightKg ?? 0) < (best.weightKg ?? 0) ? best : set;
    return withAmount(unaided, measure, Math.max(unaided[measure] ?? 0, step.criterionValue));
  });
}

function isStrongEnough(step: SkillStep, situation: Situation): boolean {
  const { last, movement, bodyWeightKg } = situation;
  const maxOf = (set: Pick<SetValues, 'reps' | 'weightKg'>) =>
    estimateMaxKg(set, movement.exercise, bodyWeightKg);
  const needed = maxOf({ reps: step.criterionValue, weightKg: stepLoadKg(step, situation) });
  if (needed === null || topLoadKg(last) <= 0) return false;
  return (
    last.filter((set) => (maxOf(set) ?? 0) >= needed * STRENGTH_IN_REACH).length >=
    step.criterionSets
  );
}

/** An attempt at the first open step that is within reach. A weighted one goes by strength. */
export function attempt(situation: Situation, isNear: (step: SkillStep) => boolean): Target | null {
  const { openSteps, last, movement, bodyWeightKg } = situation;
  const found = openSteps.find(({ step }) => {
    if (step.bodyWeightShare !== null) return isStrongEnough(step, situation);
    const aided = topSets(last).some(
      (set) => judgeSet(set, step, movement.variation, bodyWeightKg) === 'assisted',
    );
    return !aided && isNear(step);
  });
  if (!found) return null;
  const reason = `In reach: masters ${found.skill.name} step ${found.number}`;
  return { kind: 'attempt', sets: setsToPass(found.step, situation), reason };
}

/** Whether each set that the step needs came within `gap` of it last time. */
export function cameWithin(gap: number, step: SkillStep, { last, measure }: Situation): boolean {
  const near = topSets(last).filter((set) => (set[measure] ?? 0) >= step.criterionValue - gap);
  return near.length >= Math.min(step.criterionSets, last.length);
}
