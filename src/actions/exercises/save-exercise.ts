import { getCatalogue } from '../../data/catalogue';
import type { Database } from '../../data/database';
import { putAll } from '../../data/documents';
import { refreshHistory } from '../../data/history/refresh';
import { getUses } from '../../data/variation-uses';
import type { Catalogue, Movement } from '../../domain/catalogue/catalogue';
import { firstVariations, type ExerciseDraft } from '../../domain/catalogue/drafts';
import { exerciseNameClash } from '../../domain/catalogue/names';
import { newExercise } from '../../domain/catalogue/new-entries';
import { needsRefit, refit, type KindChange } from '../../domain/catalogue/refit';
import type { Exercise } from '../../domain/catalogue/types';
import { Refusal } from '../../domain/refusal';
import type { AppContext } from '../context';
import { sweepPhotos } from '../photos';
import { own, variationIdsOf } from './own-entries';

function checkedName(catalogue: Catalogue, name: string, before?: Exercise): string {
  const clash = exerciseNameClash(catalogue, name, before);
  if (clash) throw new Refusal(clash);
  return name.trim();
}

/** Resolves to its first variation: a standard one, or the first of those copied from the original. */
export function createExercise(
  { store, services: { clock, newId } }: AppContext,
  draft: ExerciseDraft,
  originalId?: string,
): Promise<Movement> {
  return store.write(async (db) => {
    const catalogue = await getCatalogue(db);
    const name = checkedName(catalogue, draft.name);
    const exercise = { ...newExercise(newId(), name, clock.now()), ...draft, name };
    const variations = firstVariations(exercise.id, originalId, catalogue, newId);
    await putAll(db.exercises, [exercise]);
    await putAll(db.variations, variations);
    return { exercise, variation: variations[0] };
  });
}

async function refitPlans(db: Database, variationIds: string[], change: KindChange): Promise<void> {
  const uses = await getUses(db, variationIds);
  const { sessions, routines, skills } = refit(uses, variationIds, change);
  // No done set differs, so these sessions' entries in the cache still hold.
  await putAll(db.sessions, sessions);
  await putAll(db.routines, routines);
  await putAll(db.skills, skills);
}

export async function editExercise(
  app: AppContext,
  exerciseId: string,
  changes: Partial<ExerciseDraft>,
): Promise<void> {
  await app.store.write(async (db) => {
    const catalogue = await getCatalogue(db);
    const from = own(catalogue.findExercise(exerciseId));
    const to = {
      ...from,
      ...changes,
      name: checkedName(catalogue, changes.name ?? from.name, from),
    };
    const variationIds = variationIdsOf(catalogue, exerciseId);
    if (needsRefit({ from, to })) await refitPlans(db, variationIds, { from, to });
    await putAll(db.exercises, [to]);
    await refreshHistory(db, { rejudge: variationIds });
  });
  await sweepPhotos(app);
}
