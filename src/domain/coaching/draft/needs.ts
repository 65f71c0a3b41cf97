import type { PlacedStep } from '../../catalogue/catalogue';
import { movementName } from '../../catalogue/movement-name';
import type { Category, Equipment } from '../../catalogue/types';
import { placedSteps } from '../../skills/choose-steps';
import type { SkillStanding } from '../../skills/standing';
import { describeMissing, missingEquipment } from '../equipment';
import { isPassed, stepToTrain } from '../ladder';
import type { Trainee } from '../starting-targets';

export interface Request extends Trainee {
  equipment: readonly Equipment[];
  minutes: number;
}

/** A step that could go into the routine, and why. */
export interface Candidate extends PlacedStep {
  category: Category;
  reason: string;
  forGoal?: boolean;
}

export interface GoalNeeds {
  goal: SkillStanding;
  /** The most important first. */
  candidates: Candidate[];
  /** What the equipment at hand does not allow. */
  gap: string | null;
}

export function candidate(placed: PlacedStep, reason: string, { catalogue }: Request): Candidate {
  return {
    ...placed,
    reason,
    category: catalogue.movement(placed.step.variationId).exercise.category,
  };
}

/**
 * Someone with a tuck front lever who never logged a row does not need the upright one. An
 * untouched beginner skill starts at the step that a skill in progress of its category rests on.
 */
export function withoutOutgrown(
  steps: readonly PlacedStep[],
  { standings }: Request,
): PlacedStep[] {
  const restedOn = [...standings.values()]
    .filter(({ reached }) => reached > 0)
    .flatMap(({ skill, prerequisites }) =>
      prerequisites.filter((step) => step.skill.category === skill.category),
    );
  const outgrownUpTo = steps.map(({ skill, step }) => {
    const standing = standings.get(skill.id);
    const untouched =
      skill.level === 'beginner' && standing?.reached === 0 && !standing.lastAttempt;
    return (
      untouched &&
      skill.requiredStepIds.length === 0 &&
      restedOn.some((placed) => placed.step.id === step.id)
    );
  });
  return steps.slice(Math.max(0, outgrownUpTo.lastIndexOf(true)));
}

/** The skills to train now for this one: itself once it is begun or ready, and what it still lacks. */
function frontier(standing: SkillStanding, request: Request, seen: Set<string>): SkillStanding[] {
  if (seen.has(standing.skill.id)) return [];
  seen.add(standing.skill.id);
  const lacking = standing.prerequisites
    .filter((required) => !isPassed(required, request))
    .flatMap(({ skill }) => request.standings.get(skill.id) ?? []);
  const itself = standing.reached > 0 || lacking.length === 0 ? [standing] : [];
  return [...itself, ...lacking.flatMap((required) => frontier(required, request, seen))];
}

function describeGap(
  goal: SkillStanding,
  stuck: readonly SkillStanding[],
  request: Request,
): string | null {
  const { catalogue, equipment } = request;
  for (const { current } of stuck) {
    const missing = current ? missingEquipment(current.step, equipment, catalogue) : [];
    if (!current || missing.length === 0) continue;
    const name = movementName(catalogue.movement(current.step.variationId));
    return `${goal.skill.name} cannot be trained with this equipment: ${name} needs ${describeMissing(missing)}.`;
  }
  return null;
}

export function needsOf(goal: SkillStanding, request: Request): GoalNeeds {
  const { name, category } = goal.skill;
  const skills = frontier(goal, request, new Set());
  const stepOf = (standing: SkillStanding): PlacedStep | undefined =>
    stepToTrain(withoutOutgrown(placedSteps(standing.skill), request), request, request.equipment);
  const candidates = skills.flatMap((standing) => {
    const placed = stepOf(standing);
    const reason = standing === goal ? `For your goal: ${name}.` : `${name} rests on this.`;
    return placed ? { ...candidate(placed, reason, request), forGoal: true } : [];
  });
  const stuck = [goal, ...skills].filter((standing) => {
    const placed = stepOf(standing);
    return !placed || isPassed(placed, request);
  });
  const closeness = ({ skill }: Candidate): number => Number(skill.category === category);
  return {
    goal,
    candidates: candidates.sort((a, b) => closeness(b) - closeness(a)),
    gap: describeGap(goal, stuck, request),
  };
}
