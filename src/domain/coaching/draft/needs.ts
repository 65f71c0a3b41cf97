import { placedSteps, type PlacedStep } from '../../catalogue/catalogue';
import { movementName } from '../../catalogue/movement-name';
import type { Category, Equipment } from '../../catalogue/types';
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
 * untouched skill at the root of the paths starts at the step that the trainee's progress rests on.
 */
export function withoutOutgrown(
  steps: readonly PlacedStep[],
  { standings }: Request,
): PlacedStep[] {
  const restedOn = [...standings.values()].flatMap(({ skill, reached, prerequisites }) =>
    prerequisites.filter(
      (required) => reached > (required.skill.category === skill.category ? 0 : 1),
    ),
  );
  const outgrownUpTo = steps.map(({ skill, step }) => {
    const standing = standings.get(skill.id);
    const untouched = standing?.reached === 0 && !standing.lastAttempt;
    return (
      untouched &&
      skill.requiredStepIds.length === 0 &&
      restedOn.some((placed) => placed.step.id === step.id)
    );
  });
  return steps.slice(Math.max(0, outgrownUpTo.lastIndexOf(true)));
}

function stepOf({ skill }: SkillStanding, request: Request): PlacedStep | undefined {
  return stepToTrain(withoutOutgrown(placedSteps(skill), request), request, request.equipment);
}

function isStuck(standing: SkillStanding, request: Request): boolean {
  const placed = stepOf(standing, request);
  return !placed || isPassed(placed, request);
}

/** The skills to train now for this one: itself once it is begun or ready, and what it still lacks. */
function frontier(standing: SkillStanding, request: Request, seen: Set<string>): SkillStanding[] {
  if (seen.has(standing.skill.id)) return [];
  seen.add(standing.skill.id);
  const lacking = standing.prerequisites
    .filter((required) => !isPassed(required, request))
    .flatMap(({ skill }) => request.standings.get(skill.id) ?? [])
    // With only a bar, hangs need not wait for rows that cannot be done.
    .filter((required) => standing.skill.level !== 'beginner' || !isStuck(required, request));
  const itself = standing.reached > 0 || lacking.length === 0 ? [standing] : [];
  return [...itself, ...lacking.flatMap((required) => frontier(required, request, seen))];
}

/** "Front lever (tuck) needs a pull-up bar or rings". */
function describeLack({ current }: SkillStanding, { catalogue, equipment }: Request): string | [] {
  const missing = current ? missingEquipment(current.step, equipment, catalogue) : [];
  if (!current || missing.length === 0) return [];
  return `${movementName(catalogue.movement(current.step.variationId))} needs ${describeMissing(missing)}`;
}

export function needsOf(goal: SkillStanding, request: Request): GoalNeeds {
  const { name, category } = goal.skill;
  const skills = frontier(goal, request, new Set());
  const closeness = ({ skill }: Candidate): number => Number(skill.category === category);
  const candidates = skills
    .flatMap((standing) => {
      const placed = stepOf(standing, request);
      const reason = standing === goal ? `For your goal: ${name}.` : `${name} rests on this.`;
      return placed ? { ...candidate(placed, reason, request), forGoal: true } : [];
    })
    .sort((a, b) => closeness(b) - closeness(a));
  const [lack] = [goal, ...skills]
    .filter((standing) => isStuck(standing, request))
    .flatMap((standing) => describeLack(standing, request));
  const trained = candidates.length > 0 ? 'trained in full' : 'trained';
  return {
    goal,
    candidates,
    gap: lack ? `${name} cannot be ${trained} with this equipment: ${lack}.` : null,
  };
}
