import { firstValueFrom } from 'rxjs';
import { getEverySession, removeManySessions } from '../../data/bulk-sessions';
import { getCatalogue } from '../../data/catalogue';
import type { Database } from '../../data/database';
import { getAll, removeByIds } from '../../data/documents';
import { getImportedSessions, getPastImports } from '../../data/imports';
import { getPreferences, putStoredValues } from '../../data/preferences';
import { neededVariationIds } from '../../domain/backup/references';
import type { PastImport } from '../../domain/import/types';
import { FULL_SPEED, stage, type Pace } from '../../domain/pace';
import type { AppContext } from '../context';
import { sweepPhotos } from '../photos';

/** Removes the entries that the import made and that nothing uses now. */
async function removeUnused(
  { store }: AppContext,
  db: Database,
  made: PastImport,
  pace: Pace,
): Promise<string[]> {
  if (made.madeVariationIds.length === 0) return [];
  const catalogue = await getCatalogue(db);
  const needed = neededVariationIds({
    sessions: await getEverySession(db, pace),
    routines: await getAll(db.routines),
    skills: catalogue.skills,
  });
  // What cannot be read may use them too.
  if ((await firstValueFrom(store.unreadable$)).length > 0) return [];
  const unused = made.madeVariationIds.filter((id) => !needed.has(id));
  const emptied = catalogue.exercises.filter(
    ({ id, builtIn }) =>
      !builtIn && catalogue.variationsOf(id).every((one) => unused.includes(one.id)),
  );
  await removeByIds(
    db.variations,
    unused.filter((id) => catalogue.findMovement(id)),
  );
  await removeByIds(
    db.exercises,
    emptied.map(({ id }) => id),
  );
  return unused;
}

/** Removes an import's workouts, edited or not, and the exercises that only they used. */
export async function undoImport(
  app: AppContext,
  importId: string,
  pace = FULL_SPEED,
): Promise<void> {
  await app.store.write(async (db) => {
    const imports = await getPastImports(db);
    const undone = imports.find(({ id }) => id === importId);
    if (!undone) return;
    await removeManySessions(db, await getImportedSessions(db, importId), stage(pace, 0, 0.7));
    const removed = await removeUnused(app, db, undone, stage(pace, 0.7, 1));
    const { importMatches, variationNotes } = await getPreferences(db, app.services.region);
    await putStoredValues(db, {
      imports: imports.filter((one) => one !== undone),
      importMatches: importMatches.filter(({ variationId }) => !removed.includes(variationId)),
      variationNotes: Object.fromEntries(
        Object.entries(variationNotes).filter(([variationId]) => !removed.includes(variationId)),
      ),
    });
  });
  await sweepPhotos(app);
}
