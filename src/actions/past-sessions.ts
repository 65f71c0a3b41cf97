import { putFinishedSessions, removeFinishedSessions } from '../data/history/finished-sessions';
import type { FinishedSession } from '../domain/sessions/types';
import type { AppContext } from './context';

/** Stores an edited workout, or one that is logged after the fact. */
export function savePastSession({ store }: AppContext, draft: FinishedSession): Promise<void> {
  return store.write((db) => putFinishedSessions(db, [draft]));
}

export function deleteSession({ store }: AppContext, sessionId: string): Promise<void> {
  return store.write((db) => removeFinishedSessions(db, [sessionId]));
}
