import { map, type Observable } from 'rxjs';
import { unique } from '../domain/collections';
import type { PastImport } from '../domain/import/types';
import type { FinishedSession, Session } from '../domain/sessions/types';
import type { Database } from './database';
import { getAll, getByIds } from './documents';
import { getStoredValues, observeStoredValues, putStoredValues } from './preferences';
import { isFinished } from './sessions';

/** Newest first. */
export async function getPastImports(db: Database): Promise<PastImport[]> {
  return (await getStoredValues(db)).imports ?? [];
}

export function observePastImports(db: Database): Observable<PastImport[]> {
  return observeStoredValues(db).pipe(map(({ imports }) => imports ?? []));
}

/** The keys that a file would know them by. */
export async function getDeletedWorkouts(db: Database): Promise<string[]> {
  return (await getStoredValues(db)).deletedWorkouts ?? [];
}

/** Call it before the workout goes. */
export async function rememberDeletion(db: Database, sessionId: string): Promise<void> {
  const keys = (await getByIds(db.sessions, [sessionId]))
    .filter(isFinished)
    .map(({ importKey, id }) => importKey ?? id);
  await putStoredValues(db, {
    deletedWorkouts: unique([...(await getDeletedWorkouts(db)), ...keys]),
  });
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
