import { getCatalogue } from '../../data/catalogue';
import type { Database } from '../../data/database';
import { getByIds, putAll, removeByIds } from '../../data/documents';
import { refreshHistory } from '../../data/history/refresh';
import type { Skill } from '../../domain/catalogue/types';
import { Refusal } from '../../domain/refusal';
import {
  carryProgress,
  describeCycle,
  describeStepsProblem,
  skillsRequiring,
  stepIdsOf,
  unneededSkills,
  type SkillDraft,
} from '../../domain/skills/edit-skill';
import type { AppContext } from '../context';
import { sweepPhotos } from '../photos';
import { archiveGoal } from './progress';

function refuseBundled(skill: Skill): void {
  if (skill.builtIn) throw new Refusal('Bundled skills cannot be changed. Use Duplicate to edit.');
}

/** Removes the deleted skills that are no longer needed, and judges every changed step again. */
async function settle(db: Database, changed: readonly Skill[]): Promise<void> {
  const unneeded = unneededSkills((await getCatalogue(db)).skills);
  const ids = unneeded.map(({ id }) => id);
  await removeByIds(db.skills, ids);
  const progress = await getByIds(db.progress, ids);
  await removeByIds(
    db.progress,
    progress.map(({ skillId }) => skillId),
  );
  const steps = [...changed, ...unneeded].flatMap((skill) => skill.steps);
  await refreshHistory(db, { rejudge: steps.map(({ variationId }) => variationId) });
}

/** A copy takes over its original's marks and goal. A removed step stops being a prerequisite. */
export function saveSkill({ store }: AppContext, draft: SkillDraft): Promise<void> {
  const { skill, origin } = draft;
  return store.write(async (db) => {
    const catalogue = await getCatalogue(db);
    const before = catalogue.findSkill(skill.id) ?? skill;
    refuseBundled(before);
    const problem = describeStepsProblem(skill.steps) ?? describeCycle(skill, catalogue.skills);
    if (problem) throw new Refusal(problem);

    const removedIds = stepIdsOf(before).filter((id) => !stepIdsOf(skill).includes(id));
    const released = skillsRequiring(removedIds, catalogue.skills).map((other) => ({
      ...other,
      requiredStepIds: other.requiredStepIds.filter((id) => !removedIds.includes(id)),
    }));
    await putAll(db.skills, [skill, ...released]);

    const [progress] = await getByIds(db.progress, [origin?.skillId ?? skill.id]);
    if (progress) await putAll(db.progress, [carryProgress(progress, draft)]);
    if (origin) await archiveGoal(db, origin.skillId);
    await settle(db, [before, skill]);
  });
}

/** A skill that another still rests on is archived instead, until that one lets go of it. */
export async function deleteSkill(app: AppContext, skillId: string): Promise<void> {
  await app.store.write(async (db) => {
    const skill = (await getCatalogue(db)).findSkill(skillId);
    if (!skill) return;
    refuseBundled(skill);
    await putAll(db.skills, [{ ...skill, archived: true }]);
    await archiveGoal(db, skillId);
    await settle(db, []);
  });
  await sweepPhotos(app);
}
