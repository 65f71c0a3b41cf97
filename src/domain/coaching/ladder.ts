import { isArchived, placedSteps, type PlacedStep } from '../catalogue/catalogue';
import type { Equipment } from '../catalogue/types';
import { missingEquipment } from './equipment';
import type { Trainee } from './starting-targets';

/** Mastered, or left behind by a later step that is. */
export function isPassed(
  { skill, number }: PlacedStep,
  { standings }: Pick<Trainee, 'standings'>,
): boolean {
  return number <= (standings.get(skill.id)?.reached ?? 0);
}

/** Each entry is a skill's id, or a step's id for its skill as far as that step. */
export function stepsOfLadder(ladder: readonly string[], { catalogue }: Trainee): PlacedStep[] {
  return ladder.flatMap((id) => {
    const end = catalogue.findStep(id);
    const skill = end?.skill ?? catalogue.findSkill(id);
    return skill ? placedSteps(skill).slice(0, end?.number) : [];
  });
}

/**
 * The step after the highest one passed, or that one at the top. Without its equipment, a beginner
 * skill goes on to its next step that can be done, and any other stays at the highest passed.
 */
export function stepToTrain(
  steps: readonly PlacedStep[],
  trainee: Trainee,
  atHand: readonly Equipment[],
): PlacedStep | undefined {
  const highest = steps.map((step) => isPassed(step, trainee)).lastIndexOf(true);
  const [current, ...later] = steps.slice(highest + 1);
  const detours = later.filter(
    ({ skill }) => skill === current?.skill && skill.level === 'beginner',
  );
  return [current, ...detours, steps[highest]].find((placed) => {
    if (!placed) return false;
    const movement = trainee.catalogue.movement(placed.step.variationId);
    const missing = missingEquipment(placed.step, atHand, trainee.catalogue);
    return missing.length === 0 && !isArchived(movement);
  });
}
