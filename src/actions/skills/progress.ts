import { firstValueFrom } from 'rxjs';
import { getCatalogue } from '../../data/catalogue';
import type { Database } from '../../data/database';
import { getAll, putAll } from '../../data/documents';
import { observeLog } from '../../data/history/queries';
import { refreshHistory } from '../../data/history/refresh';
import { groupBy } from '../../domain/collections';
import type { MasteryDecision, SkillProgress } from '../../domain/skills/types';
import type { Instant } from '../../domain/time/types';
import type { AppContext } from '../context';

/** By step id. Null stands for no decision. */
type Decisions = Record<string, MasteryDecision | null>;

async function getProgress(db: Database, skillId: string): Promise<SkillProgress> {
  // RxDB keeps this whole result current, whereas looking up an id that is not there costs a read.
  const progress = (await getAll(db.progress)).find((one) => one.skillId === skillId);
  return progress ?? { skillId, goal: null, decisions: {} };
}

export function setGoal({ store, services }: AppContext, skillId: string): Promise<void> {
  return store.write(async (db) => {
    const progress = await getProgress(db, skillId);
    if (progress.goal && !progress.goal.archived) return;
    const goal = { createdAt: services.clock.now(), archived: false };
    await putAll(db.progress, [{ ...progress, goal }]);
  });
}

export async function archiveGoal(db: Database, skillId: string): Promise<void> {
  const { goal, ...progress } = await getProgress(db, skillId);
  if (goal) await putAll(db.progress, [{ ...progress, goal: { ...goal, archived: true } }]);
}

export function removeGoal({ store }: AppContext, skillId: string): Promise<void> {
  return store.write((db) => archiveGoal(db, skillId));
}

/** Resolves to the decisions that it replaced. Putting those back undoes it. */
export function putDecisions({ store }: AppContext, changes: Decisions): Promise<Decisions> {
  return store.write(async (db) => {
    const catalogue = await getCatalogue(db);
    const steps = Object.keys(changes).flatMap((id) => catalogue.findStep(id) ?? []);
    const replaced: Decisions = {};
    const revised: SkillProgress[] = [];
    for (const [skillId, own] of groupBy(steps, ({ skill }) => skill.id)) {
      const progress = await getProgress(db, skillId);
      const decisions = new Map(Object.entries(progress.decisions));
      for (const { step } of own) {
        const change = changes[step.id];
        replaced[step.id] = decisions.get(step.id) ?? null;
        if (change) decisions.set(step.id, change);
        else decisions.delete(step.id);
      }
      revised.push({ ...progress, decisions: Object.fromEntries(decisions) });
    }
    await putAll(db.progress, revised);

    // Only an unmastering, made or taken back, changes which workouts count.
    const rejudge = steps
      .filter(({ step }) => [changes, replaced].some((one) => one[step.id]?.mastered === false))
      .map(({ step }) => step.variationId);
    await refreshHistory(db, { rejudge });
    return replaced;
  });
}

/** An unmastering sets aside every workout so far, also one that the clock has been set back past. */
async function unmasteringTime(db: Database, stepId: string, now: Instant): Promise<Instant> {
  const placed = (await getCatalogue(db)).findStep(stepId);
  const log = placed ? await firstValueFrom(observeLog(db, placed.step.variationId)) : [];
  return log.reduce((latest, { endedAt }) => Math.max(latest, endedAt ?? latest), now);
}

/** Marks the steps as mastered or unmastered. `putDecisions` undoes it with the result. */
export async function markSteps(
  app: AppContext,
  stepIds: readonly string[],
  mastered: boolean,
): Promise<Decisions> {
  const now = app.services.clock.now();
  const decisions: Decisions = {};
  for (const id of stepIds) {
    const decidedAt = mastered ? now : await app.store.read((db) => unmasteringTime(db, id, now));
    decisions[id] = { mastered, decidedAt };
  }
  return putDecisions(app, decisions);
}
