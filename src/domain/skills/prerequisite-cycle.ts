import type { Skill } from '../catalogue/types';

/**
 * Skills that require each other in a ring: each requires a step of the next, and the last a step
 * of the first. The search starts from the first skill given, so a cycle through it begins with it.
 */
export function findPrerequisiteCycle(skills: readonly Skill[]): Skill[] | null {
  const skillOfStep = new Map(
    skills.flatMap((skill) => skill.steps.map((step) => [step.id, skill] as const)),
  );
  const cleared = new Set<Skill>();

  function search(candidates: readonly Skill[], path: readonly Skill[]): Skill[] | null {
    for (const skill of candidates) {
      if (cleared.has(skill)) continue;
      if (path.includes(skill)) return path.slice(path.indexOf(skill));
      const required = skill.requiredStepIds.flatMap((id) => skillOfStep.get(id) ?? []);
      const cycle = search(required, [...path, skill]);
      if (cycle) return cycle;
      cleared.add(skill);
    }
    return null;
  }

  return search(skills, []);
}
