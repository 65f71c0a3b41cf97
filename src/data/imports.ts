import { map, type Observable } from 'rxjs';
import type { PastImport } from '../domain/import/types';
import type { FinishedSession } from '../domain/sessions/types';
import type { Database } from './database';
import { getAll, getByIds } from './documents';
import { getStoredValues, observeStoredValues } from './preferences';
import { isFinished } from './sessions';

/** Newest first. */
export async function getPastImports(db: Database): Promise<PastImport[]> {
  return (await getStoredValues(db)).imports ?? [];
}

export function observePastImports(db: Database): Observable<PastImport[]> {
  return observeStoredValues(db).pipe(map(({ imports }) => imports ?? []));
}

/** The keys that the log has already. The app's export names a workout logged here by its id. */
export async function getKnownKeys(db: Database, keys: readonly string[]): Promise<Set<string>> {
  const imported = await getAll(db.sessions, { selector: { importKey: { $in: [...keys] } } });
  const logged = await getByIds(db.sessions, keys);
  return new Set([
    ...imported.filter(isFinished).flatMap(({ importKey }) => importKey ?? []),
    ...logged.map(({ id }) => id),
  ]);
}

export async function getImportedSessions(
  db: Database,
  importId: string,
): Promise<FinishedSession[]> {
  return (await getAll(db.sessions, { selector: { importId } })).filter(isFinished);
}
