import { placedSteps, type PlacedStep } from '../catalogue/catalogue';
import type { SkillStep } from '../catalogue/types';
import type { SkillStanding, Standings } from './standing';

/** The current step and the next, or the final step once all are mastered. */
export function stepsToImport({ skill, reached, current }: SkillStanding): SkillStep[] {
  return current ? skill.steps.slice(reached, reached + 2) : skill.steps.slice(-1);
}

/** The steps up to and including this number that are not mastered. */
export function unmasteredUpTo({ skill, masteries }: SkillStanding, number: number): PlacedStep[] {
  return placedSteps(skill).filter((_, index) => index < number && !masteries[index]);
}

/** What being able to do a step implies: it, its earlier steps, and all that they rest on. */
export function stepsImpliedBy(placed: PlacedStep, standings: Standings): PlacedStep[] {
  return [...stepsNeededFor(placed, standings)].flatMap(([standing, number]) =>
    unmasteredUpTo(standing, number),
  );
}

/** The step's skill and every skill beneath it, each with the highest step that is asked of it. */
export function stepsNeededFor(
  target: Pick<PlacedStep, 'skill' | 'number'>,
  standings: Standings,
): Map<SkillStanding, number> {
  const needed = new Map<SkillStanding, number>();
  const visit = ({ skill, number }: typeof target): void => {
    const standing = standings.get(skill.id);
    if (!standing) return;
    const known = needed.get(standing);
    needed.set(standing, Math.max(known ?? 0, number));
    if (known === undefined) standing.prerequisites.forEach(visit);
  };
  visit(target);
  return needed;
}

/** For each variation, the current step that training it works towards. Goals come first. */
export function currentStepsByVariation(
  standings: readonly SkillStanding[],
  loadedVariationIds: readonly string[] = [],
): Map<string, PlacedStep> {
  const interest = ({ goalStatus, reached, current }: SkillStanding): number => {
    if (current?.step.bodyWeightShare && loadedVariationIds.includes(current.step.variationId))
      return 3;
    return goalStatus === 'active' ? 2 : Math.sign(reached);
  };
  const steps = new Map<string, PlacedStep>();
  for (const standing of [...standings].sort((a, b) => interest(b) - interest(a))) {
    const { current, skill } = standing;
    if (!current || skill.archived || steps.has(current.step.variationId)) continue;
    // Plain pull-ups are no attempt at weighted ones, until that skill is a goal or begun.
    if (current.step.bodyWeightShare !== null && interest(standing) === 0) continue;
    steps.set(current.step.variationId, current);
  }
  return steps;
}
