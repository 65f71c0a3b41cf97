import { clamp, LIMITS } from '../limits';
import { Refusal } from '../refusal';
import type { Routine } from '../routines/types';
import { mainMeasure, otherMeasure } from '../sessions/sets';
import type { Block, Session, SetValues, Targets } from '../sessions/types';
import { isAssistance } from '../units/weight';
import type { Exercise, Skill, SkillStep } from './types';

/** Everything that refers to some variations: by a block, ticked or not, an item or a step. */
export interface Uses {
  sessions: Session[];
  routines: Routine[];
  skills: Skill[];
}

type Kind = Pick<Exercise, 'type' | 'usesBodyWeight'>;

export interface KindChange {
  from: Kind;
  to: Kind;
}

export const MEASURE_IS_FIXED =
  'It has logged sets, so it cannot switch between reps and hold. Create another exercise instead.';

const BODY_IS_FIXED =
  'It has sets logged with assistance, which only an exercise that moves your body can have. Correct those sets first, or leave “Moves your body” on.';

export const switchesMeasure = (from: Pick<Kind, 'type'>, to: Pick<Kind, 'type'>): boolean =>
  mainMeasure(from) !== mainMeasure(to);

const losesBody = ({ from, to }: KindChange): boolean => from.usesBodyWeight && !to.usesBodyWeight;

export function needsRefit(change: KindChange): boolean {
  return switchesMeasure(change.from, change.to) || losesBody(change);
}

function carryOver(amount: number | null, to: Kind): number | null {
  return amount === null ? null : clamp(amount, LIMITS[mainMeasure(to)]);
}

function refitSet<Row extends SetValues>(set: Row, change: KindChange): Row {
  const { from, to } = change;
  const refitted = { ...set };
  if (switchesMeasure(from, to)) {
    refitted[mainMeasure(to)] = carryOver(set[mainMeasure(to)] ?? set[otherMeasure(to)], to);
    refitted[otherMeasure(to)] = null;
    delete refitted.sides;
  }
  if (losesBody(change) && isAssistance(set.weightKg)) {
    refitted.weightKg = null;
    delete refitted.band;
  }
  return refitted;
}

function refitTargets<Plan extends Targets>(plan: Plan, change: KindChange): Plan {
  const { from, to } = change;
  const { targetReps, targetHoldSec } = plan;
  const timed = to.type === 'hold';
  return {
    ...plan,
    ...(switchesMeasure(from, to) && {
      targetReps: timed ? null : carryOver(targetReps ?? targetHoldSec, to),
      targetRepsMax: null,
      targetHoldSec: timed ? (targetHoldSec ?? targetReps) : null,
    }),
    ...(losesBody(change) && isAssistance(plan.targetWeightKg) && { targetWeightKg: null }),
  };
}

function refitBlock(block: Block, change: KindChange): Block {
  const done = block.sets.filter((set) => set.done);
  if (switchesMeasure(change.from, change.to) && done.length > 0) {
    throw new Refusal(MEASURE_IS_FIXED);
  }
  if (losesBody(change) && done.some(({ weightKg }) => isAssistance(weightKg))) {
    throw new Refusal(BODY_IS_FIXED);
  }
  return {
    ...block,
    targets: block.targets && refitTargets(block.targets, change),
    sets: block.sets.map((set) => refitSet(set, change)),
  };
}

function refitStep(step: SkillStep, { from, to }: KindChange): SkillStep {
  if (!switchesMeasure(from, to)) return step;
  return {
    ...step,
    criterionType: to.type === 'hold' ? 'hold' : 'reps',
    criterionValue: clamp(step.criterionValue, LIMITS[mainMeasure(to)]),
  };
}

/**
 * Makes what is only planned fit the exercise's new kind: numbers move to the new measure, and
 * assistance goes. What was done is never rewritten, so a change that would need that is refused.
 */
export function refit(uses: Uses, variationIds: readonly string[], change: KindChange): Uses {
  const forThese = <Part extends { variationId: string }>(
    parts: readonly Part[],
    refitPart: (part: Part) => Part,
  ): Part[] =>
    parts.map((part) => (variationIds.includes(part.variationId) ? refitPart(part) : part));

  return {
    sessions: uses.sessions.map((session) => ({
      ...session,
      blocks: forThese(session.blocks, (block) => refitBlock(block, change)),
    })),
    routines: uses.routines.map((routine) => ({
      ...routine,
      items: forThese(routine.items, (item) => ({
        ...refitTargets(item, change),
        setPlan: item.setPlan.map((set) => refitSet(set, change)),
      })),
    })),
    skills: uses.skills.map((skill) => ({
      ...skill,
      steps: forThese(skill.steps, (step) => refitStep(step, change)),
    })),
  };
}
