import { getBodyWeightOn } from '../data/body-weights';
import { putFinishedSessions, removeFinishedSessions } from '../data/history/finished-sessions';
import { rememberDeletion } from '../data/imports';
import type { Schedule } from '../domain/sessions/past';
import type { FinishedSession } from '../domain/sessions/types';
import type { AppContext } from './context';

/** Stores an edited workout, or one that is logged after the fact. */
export function savePastSession({ store }: AppContext, draft: FinishedSession): Promise<void> {
  return store.write((db) => putFinishedSessions(db, [draft]));
}

export function deleteSession({ store }: AppContext, sessionId: string): Promise<void> {
  return store.write(async (db) => {
    await rememberDeletion(db, sessionId);
    await removeFinishedSessions(db, [sessionId]);
  });
}

/** The draft at its new time. A body weight that came from the log follows it to the new date. */
export function reschedule(
  { store }: AppContext,
  draft: FinishedSession,
  schedule: Schedule,
): Promise<FinishedSession> {
  return store.read(async (db) => {
    const fromLog =
      draft.bodyWeightKg === null || draft.bodyWeightKg === (await getBodyWeightOn(db, draft.day));
    const logged = fromLog ? await getBodyWeightOn(db, schedule.day) : null;
    return { ...draft, ...schedule, bodyWeightKg: logged ?? draft.bodyWeightKg };
  });
}
