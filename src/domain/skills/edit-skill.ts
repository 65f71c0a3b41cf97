import { describeClash, nameKey } from '../catalogue/names';
import type { Skill, SkillStep } from '../catalogue/types';
import type { NewId } from '../new-id';
import { findPrerequisiteCycle } from './prerequisite-cycle';
import type { SkillProgress } from './types';

const MAX_STEPS = 30;

/** What a copy was made from. */
interface SkillOrigin {
  skillId: string;
  /** The original's step id for each of the copy's. */
  stepIds: Record<string, string>;
}

export interface SkillDraft {
  skill: Skill;
  origin?: SkillOrigin;
}

const USER_MADE = { aliases: [], builtIn: false, archived: false };

export function newSkill(id: string): Skill {
  return {
    ...USER_MADE,
    id,
    name: '',
    category: 'push',
    level: null,
    explanation: '',
    imageUri: null,
    steps: [],
    requiredStepIds: [],
  };
}

export function duplicateSkill(original: Skill, newId: NewId): Required<SkillDraft> {
  const origin: SkillOrigin = { skillId: original.id, stepIds: {} };
  const steps = original.steps.map((step): SkillStep => {
    const id = newId();
    origin.stepIds[id] = step.id;
    return { ...step, id };
  });
  const name = `${original.name} copy`;
  return { origin, skill: { ...original, ...USER_MADE, id: newId(), name, level: null, steps } };
}

/** The progress of a saved skill, from its own earlier progress or from its original's. */
export function carryProgress(from: SkillProgress, { skill, origin }: SkillDraft): SkillProgress {
  const decisions = skill.steps.flatMap(({ id }) => {
    const decision = from.decisions[origin?.stepIds[id] ?? id];
    return decision ? [[id, decision] as const] : [];
  });
  return { skillId: skill.id, goal: from.goal, decisions: Object.fromEntries(decisions) };
}

export function describeNameClash(
  name: string,
  skillId: string,
  skills: readonly Skill[],
): string | undefined {
  const named = skills.filter((skill) => !skill.archived && nameKey(skill.name) === nameKey(name));
  // A skill keeps its name even when an update brings a bundled one that has it too.
  if (named.some(({ id }) => id === skillId)) return undefined;
  return named[0] && describeClash(named[0].name, named[0].archived);
}

export function describeStepsProblem({ length }: readonly SkillStep[]): string | undefined {
  if (length === 0) return 'Add at least one step.';
  return length > MAX_STEPS ? `Use at most ${MAX_STEPS} steps.` : undefined;
}

/** Names the cycle that saving the skill among the stored ones would make, if any. */
export function describeCycle(skill: Skill, stored: readonly Skill[]): string | undefined {
  const cycle = findPrerequisiteCycle([skill, ...stored.filter(({ id }) => id !== skill.id)]);
  if (!cycle) return undefined;
  const [first, ...others] = cycle.map(({ name }) => name);
  const chain = [...others, first].join(', which needs ');
  return `Prerequisites cannot go round in a circle: ${first} needs ${chain}.`;
}

export function skillsRequiring(stepIds: readonly string[], skills: readonly Skill[]): Skill[] {
  return skills.filter(({ requiredStepIds }) => requiredStepIds.some((id) => stepIds.includes(id)));
}

export const stepIdsOf = ({ steps }: Skill): string[] => steps.map(({ id }) => id);

/** The trainee's deleted skills that nothing rests on any more, apart from each other. */
export function unneededSkills(skills: readonly Skill[]): Skill[] {
  const unneeded = skills.filter(
    (skill) =>
      skill.archived && !skill.builtIn && skillsRequiring(stepIdsOf(skill), skills).length === 0,
  );
  if (unneeded.length === 0) return [];
  return [...unneeded, ...unneededSkills(skills.filter((skill) => !unneeded.includes(skill)))];
}
