import { EQUIPMENT } from '../../src/domain/catalogue/types';
import { standingOf } from '../../src/domain/skills/standing';
import { catalogue, MONDAY_NOON } from './workouts';

/** A trainee who has marked each named skill up to that step, as in `{ 'pull-up': 4 }`. */
export function traineeAt(reached = {}, more = {}) {
  const progress = Object.entries(reached).map(([skillId, count]) => {
    const marked = catalogue.findSkill(skillId).steps.slice(0, count);
    const decisions = marked.map(({ id }) => [id, { mastered: true, decidedAt: 0 }]);
    return { skillId, goal: null, decisions: Object.fromEntries(decisions) };
  });
  const sources = { catalogue, progress, histories: new Map() };
  const standings = new Map(
    catalogue.skills.map((skill) => [skill.id, standingOf(skill, sources)]),
  );
  const setting = { equipment: EQUIPMENT, minutes: 60, bodyWeightKg: 80, unit: 'kg', bands: [] };
  return { catalogue, standings, now: MONDAY_NOON, ...setting, ...more };
}
