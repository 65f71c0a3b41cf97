import type { Catalogue, PlacedStep } from '../catalogue/catalogue';
import { movementName, variationLabel } from '../catalogue/movement-name';
import { STANDARD_VARIATION, type Exercise, type SkillStep } from '../catalogue/types';
import { unique } from '../collections';
import type { Format } from '../format/format';
import { atLoad } from '../sessions/describe-set';
import type { Day } from '../time/types';
import { roundTo } from '../units/weight';
import { unbroken } from '../words';
import type { SkillStanding } from './standing';
import type { Evidence, StepMastery } from './types';

export function toPercent(share: number): number {
  return roundTo(share * 100, 1);
}

/** "3 × 8", "3 × 15 s" or "3 × 5 at +25% body weight". */
export function describeCriterion(step: SkillStep): string {
  const sets = unbroken(`${step.criterionSets} × ${describeAmounts([step.criterionValue], step)}`);
  const share = step.bodyWeightShare;
  return share === null ? sets : `${sets} at +${toPercent(share)}% body weight`;
}

/** "8, 9, 8" or "12, 11, 10 s". */
export function describeAmounts(amounts: readonly number[], step: SkillStep): string {
  return `${amounts.join(', ')}${step.criterionType === 'hold' ? ' s' : ''}`;
}

/** "step 3 of 6". */
export function describeReached({ reached, skill }: SkillStanding): string {
  return `step ${reached} of ${skill.steps.length}`;
}

/** Its name under its skill's: "Advanced tuck" in Front lever, but "Bar hang (dead hang)" in Pull-up. */
export function stepName({ skill, step }: PlacedStep, catalogue: Catalogue): string {
  const movement = catalogue.movement(step.variationId);
  const { exercise, variation } = movement;
  return exercise.name === skill.name && variation.name !== STANDARD_VARIATION
    ? variationLabel(variation)
    : movementName(movement);
}

/** "mastered 12 Oct" or "mastered (auto) 30 Nov". */
export function describeMastery(mastery: StepMastery, format: Format, today: Day): string {
  const how = mastery.source === 'auto' ? 'mastered (auto)' : 'mastered';
  return `${how} ${unbroken(format.day(mastery.masteredOn, today))}`;
}

/** "8, 9, 8 reps", "5, 5 reps at +20 kg" or "5 reps at +20 kg, 6 reps at +25 kg". */
export function describeEvidence(
  { sets }: Evidence,
  step: SkillStep,
  exercise: Exercise,
  format: Format,
): string {
  const loads = sets.map(({ weightKg }) => atLoad(weightKg, exercise, format));
  return unique(loads)
    .map((load) => {
      const values = sets.filter((_, index) => loads[index] === load).map(({ value }) => value);
      const amounts = describeAmounts(values, step);
      if (step.criterionType === 'hold') return `${amounts}${load}`;
      return `${amounts} ${amounts === '1' ? 'rep' : 'reps'}${load}`;
    })
    .join(', ');
}
