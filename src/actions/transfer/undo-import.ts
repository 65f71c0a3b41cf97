import { addManySessions, getEverySession, removeManySessions } from '../../data/bulk-sessions';
import { getCatalogue } from '../../data/catalogue';
import { getUnreadable } from '../../data/damage';
import type { Database } from '../../data/database';
import { getAll, removeByIds } from '../../data/documents';
import { getImportedSessions, getPastImports } from '../../data/imports';
import { putStoredValues } from '../../data/preferences';
import { neededVariationIds } from '../../domain/backup/references';
import { unmerge } from '../../domain/import/repeat/merge';
import type { PastImport } from '../../domain/import/types';
import { FULL_SPEED, stage, type Pace } from '../../domain/pace';
import { Refusal } from '../../domain/refusal';
import type { AppContext } from '../context';
import { deleteVariations } from '../exercises/delete-variations';
import { sweepPhotos } from '../photos';

/** Removes the entries that the import made and that nothing uses now. */
async function removeUnused(db: Database, made: PastImport, pace: Pace): Promise<void> {
  if (made.madeVariationIds.length === 0) return;
  const catalogue = await getCatalogue(db);
  const needed = neededVariationIds({
    sessions: await getEverySession(db, pace),
    routines: await getAll(db.routines),
    skills: catalogue.skills,
  });
  // What cannot be read may use them too.
  if ((await getUnreadable(db)).length > 0) return;
  const unused = made.madeVariationIds.filter(
    (id) => !needed.has(id) && catalogue.findMovement(id),
  );
  const emptied = catalogue.exercises.filter(
    ({ id, builtIn }) =>
      !builtIn && catalogue.variationsOf(id).every((one) => unused.includes(one.id)),
  );
  await deleteVariations(db, unused);
  await removeByIds(
    db.exercises,
    emptied.map(({ id }) => id),
  );
}

/**
 * Removes an import's workouts, edited or not, and the exercises that only they used. Those that it
 * updated go back to what they were.
 */
export async function undoImport(
  app: AppContext,
  importId: string,
  pace = FULL_SPEED,
): Promise<void> {
  await app.store.write(async (db) => {
    const imports = await getPastImports(db);
    const undone = imports.find(({ id }) => id === importId);
    if (!undone) return;
    const later = imports.find(({ buildsOnIds }) => buildsOnIds.includes(importId));
    if (later) {
      throw new Refusal(
        `A later import, of ${later.fileName}, updated its workouts. Undo that one first.`,
      );
    }
    const catalogue = await getCatalogue(db);
    const sessions = await getImportedSessions(db, importId);
    const restored = sessions.flatMap((session) => unmerge(session, catalogue) ?? []);
    const added = sessions.filter(({ beforeImports }) => !beforeImports?.length);
    await removeManySessions(db, added, stage(pace, 0, 0.6));
    await addManySessions(db, restored, stage(pace, 0.6, 0.7));
    await removeUnused(db, undone, stage(pace, 0.7, 1));
    await putStoredValues(db, { imports: imports.filter((one) => one !== undone) });
  });
  await sweepPhotos(app);
}
