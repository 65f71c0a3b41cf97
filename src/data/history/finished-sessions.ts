import type { FinishedSession } from '../../domain/sessions/types';
import type { Database } from '../database';
import { getByIds, putAll, removeByIds } from '../documents';
import { isFinished } from '../sessions';
import { refreshHistory } from './refresh';

/** Adds or replaces finished sessions, and brings all that is derived from them up to date. */
export async function putFinishedSessions(
  db: Database,
  added: readonly FinishedSession[],
): Promise<void> {
  const ids = added.map(({ id }) => id);
  const removed = (await getByIds(db.sessions, ids)).filter(isFinished);
  await putAll(db.sessions, added);
  await refreshHistory(db, { removed, added });
}

export async function removeFinishedSessions(db: Database, ids: readonly string[]): Promise<void> {
  const removed = (await getByIds(db.sessions, ids)).filter(isFinished);
  const foundIds = removed.map(({ id }) => id);
  await removeByIds(db.sessions, foundIds);
  await refreshHistory(db, { removed });
}
