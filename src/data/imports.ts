import { map, type Observable } from 'rxjs';
import type { PastImport } from '../domain/import/types';
import type { FinishedSession, Session } from '../domain/sessions/types';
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

/** The log's workouts by these keys. The app's export names a workout logged here by its id. */
export async function getKnownSessions(
  db: Database,
  keys: readonly string[],
): Promise<Map<string, Session>> {
  const imported = await getAll(db.sessions, { selector: { importKey: { $in: [...keys] } } });
  const logged = await getByIds(db.sessions, keys);
  return new Map([
    ...imported.filter(isFinished).map((session) => [session.importKey ?? '', session] as const),
    ...logged.map((session) => [session.id, session] as const),
  ]);
}

export async function getImportedSessions(
  db: Database,
  importId: string,
): Promise<FinishedSession[]> {
  return (await getAll(db.sessions, { selector: { importId } })).filter(isFinished);
}
