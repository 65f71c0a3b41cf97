import { getCatalogue } from '../../data/catalogue';
import { getUnreadable } from '../../data/damage';
import type { Database } from '../../data/database';
import { putAll, removeByIds } from '../../data/documents';
import { isReferredTo } from '../../data/variation-uses';
import { listedVariations } from '../../domain/catalogue/browse';
import type { Catalogue } from '../../domain/catalogue/catalogue';
import { Refusal } from '../../domain/refusal';
import type { AppContext } from '../context';
import { sweepPhotos } from '../photos';
import { deleteVariations } from './delete-variations';
import { own, variationIdsOf, type EntryIds } from './own-entries';

type Removal = 'delete' | 'archive';

/** The variations that would go. */
function affectedIds(catalogue: Catalogue, { exerciseId, variationId }: EntryIds): string[] {
  if (!variationId) return variationIdsOf(catalogue, own(catalogue.findExercise(exerciseId)).id);
  const { id } = own(catalogue.findMovement(variationId)?.variation);
  if (listedVariations(catalogue, exerciseId).every((listed) => listed.id === id)) {
    throw new Refusal(
      'An exercise needs one variation. Add another first, or delete the exercise.',
    );
  }
  return [id];
}

async function removalOf(db: Database, variationIds: string[]): Promise<Removal> {
  if (await isReferredTo(db, variationIds)) return 'archive';
  // What cannot be read may refer to it too.
  return (await getUnreadable(db)).length > 0 ? 'archive' : 'delete';
}

async function setArchived(db: Database, ids: EntryIds, archived: boolean): Promise<void> {
  const { findExercise, findMovement } = await getCatalogue(db);
  await (ids.variationId
    ? putAll(db.variations, [{ ...own(findMovement(ids.variationId)?.variation), archived }])
    : putAll(db.exercises, [{ ...own(findExercise(ids.exerciseId)), archived }]));
}

/** What removing would come to, so that the trainee can be asked the right question. */
export function planRemoval({ store }: AppContext, ids: EntryIds): Promise<Removal> {
  return store.read(async (db) => {
    const catalogue = await getCatalogue(db);
    const removal = await removalOf(db, affectedIds(catalogue, ids));
    const entry = ids.variationId
      ? catalogue.findMovement(ids.variationId)?.variation
      : catalogue.findExercise(ids.exerciseId);
    if (removal === 'archive' && entry?.archived) {
      throw new Refusal('A workout, routine or skill still uses it, so it stays archived.');
    }
    return removal;
  });
}

/** Whatever was agreed, anything that is referred to by now is archived. */
export async function removeEntry(app: AppContext, ids: EntryIds, agreed: Removal): Promise<void> {
  await app.store.write(async (db) => {
    const variationIds = affectedIds(await getCatalogue(db), ids);
    if (agreed === 'archive' || (await removalOf(db, variationIds)) === 'archive') {
      return setArchived(db, ids, true);
    }
    await deleteVariations(db, variationIds);
    if (!ids.variationId) await removeByIds(db.exercises, [ids.exerciseId]);
  });
  await sweepPhotos(app);
}

/** Lists the variation's exercise again if that is archived, and otherwise the variation. */
export function bringBack({ store }: AppContext, variationId: string): Promise<void> {
  return store.write(async (db) => {
    const { id: exerciseId, archived } = (await getCatalogue(db)).movement(variationId).exercise;
    await setArchived(db, archived ? { exerciseId } : { exerciseId, variationId }, false);
  });
}
