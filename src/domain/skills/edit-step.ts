import type { Movement } from '../catalogue/catalogue';
import type { SkillStep } from '../catalogue/types';
import { HOLD_SECONDS, REPS, wholeQuantity, type Quantity } from '../units/quantities';
import { toPercent } from './describe-step';

export function newStep(id: string, { exercise, variation }: Movement): SkillStep {
  const timed = exercise.type === 'hold';
  return {
    id,
    variationId: variation.id,
    criterionType: timed ? 'hold' : 'reps',
    criterionValue: timed ? 20 : 8,
    criterionSets: 3,
    bodyWeightShare: null,
    note: '',
  };
}

export function criterionQuantity({ criterionType }: SkillStep): Quantity {
  return { ...(criterionType === 'hold' ? HOLD_SECONDS : REPS), min: 1 };
}

/** Typed as a percentage and stored as a share. */
export const BODY_WEIGHT_PERCENT: Quantity = {
  ...wholeQuantity({ min: 0, max: 400 }, '%'),
  toStored: (percent) => percent / 100,
  toShown: toPercent,
};
