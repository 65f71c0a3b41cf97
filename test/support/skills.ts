import { savePastSession } from '../../src/actions/past-sessions';
import { getStandings } from '../../src/data/skills';
import { newSkill } from '../../src/domain/skills/edit-skill';
import { newStep } from '../../src/domain/skills/edit-step';
import { standingOf } from '../../src/domain/skills/standing';
import { block, catalogue, workout } from './workouts';

/** The standings of someone who has marked these steps, set these goals and logged nothing. */
export function standingsWith(stepIds, { goals = [], within = catalogue } = {}) {
  const decisions = Object.fromEntries(stepIds.map((id) => [id, { mastered: true, decidedAt: 0 }]));
  const progress = within.skills.map(({ id }) => ({
    skillId: id,
    goal: goals.includes(id) ? { createdAt: 0, archived: false } : null,
    decisions,
  }));
  const sources = { catalogue: within, progress, histories: new Map() };
  return new Map(within.skills.map((skill) => [skill.id, standingOf(skill, sources)]));
}

/** A user-made skill named as its id, with steps `id:1`, `id:2` and so on, each of 3 × 8. */
export function ownSkill(id, variationIds, requiredStepIds = []) {
  const steps = variationIds.map((one, at) => newStep(`${id}:${at + 1}`, catalogue.movement(one)));
  return { ...newSkill(id), name: id, steps, requiredStepIds };
}

export async function standingIn(app, skillId) {
  return (await app.store.read(getStandings)).get(skillId);
}

/** Stores a finished workout of one variation, and resolves to it. */
export async function train(app, variationId, sets, more = {}) {
  const session = workout([block(variationId, sets)], more);
  await savePastSession(app, session);
  return session;
}
