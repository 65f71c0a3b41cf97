import type { Skill } from '../../catalogue/types';
import { unique } from '../../collections';
import { stepsNeededFor } from '../choose-steps';
import type { SkillStanding, Standings } from '../standing';

type PathState = 'done' | 'now' | 'ahead';

export interface PathNode {
  /** The skill's. */
  id: string;
  standing: SkillStanding;
  /** The highest of its steps that the path asks for. */
  needed: number;
  state: PathState;
  /** The skills it needs, less those that it needs through another anyway. */
  restsOn: string[];
}

/** Whoever is past a step is never sent back to it, even if it was skipped. */
function stateOf(standing: SkillStanding, needed: number, standings: Standings): PathState {
  if (standing.reached >= needed) return 'done';
  const open = standing.prerequisites.every(
    ({ skill, number }) => (standings.get(skill.id)?.reached ?? 0) >= number,
  );
  return open || standing.reached > 0 ? 'now' : 'ahead';
}

/** The goal, and then every skill that it rests on. */
export function pathTo(goal: Skill, standings: Standings): PathNode[] {
  const whole = (skill: Skill) => stepsNeededFor({ skill, number: skill.steps.length }, standings);
  return [...whole(goal)].map(([standing, needed]) => {
    const required = unique(standing.prerequisites.map(({ skill }) => skill));
    const indirect = new Set(
      required.flatMap((skill) => [...whole(skill).keys()].slice(1)).map(({ skill }) => skill),
    );
    return {
      id: standing.skill.id,
      standing,
      needed,
      state: stateOf(standing, needed, standings),
      restsOn: required.filter((skill) => !indirect.has(skill)).map(({ id }) => id),
    };
  });
}
