import { getBodyWeightOn } from '../data/body-weights';
import { getCatalogue } from '../data/catalogue';
import type { Database } from '../data/database';
import { getByIds, putAll } from '../data/documents';
import { getHistories } from '../data/history/queries';
import { getActiveSession, getFinishedSession } from '../data/sessions';
import type { NewId } from '../domain/new-id';
import { Refusal } from '../domain/refusal';
import { planRoutine } from '../domain/sessions/plan-routine';
import { openSession, planClone, type SessionPlan } from '../domain/sessions/start';
import type { ActiveSession } from '../domain/sessions/types';
import { dayOf } from '../domain/time/day';
import type { AppContext } from './context';

export type SessionSource =
  { from: 'empty' } | { from: 'clone'; sessionId: string } | { from: 'routine'; routineId: string };

async function planFrom(db: Database, source: SessionSource, newId: NewId): Promise<SessionPlan> {
  if (source.from === 'empty') return {};
  if (source.from === 'clone') {
    const session = await getFinishedSession(db, source.sessionId);
    if (!session) throw new Refusal('That workout has been deleted.');
    return planClone(session, newId);
  }
  const [routine] = await getByIds(db.routines, [source.routineId]);
  if (!routine) throw new Refusal('That routine has been deleted.');
  const variationIds = routine.items.map((item) => item.variationId);
  return planRoutine(routine, await getCatalogue(db), await getHistories(db, variationIds), newId);
}

/** With a session already active, nothing starts and that one is returned. */
export function startSession(
  { store, services }: AppContext,
  source: SessionSource,
): Promise<{ started: boolean; session: ActiveSession }> {
  return store.write(async (db) => {
    const active = await getActiveSession(db);
    if (active) return { started: false, session: active };

    const startedAt = services.clock.now();
    const wallTime = services.clock.wallTime(startedAt);
    const [bodyWeightKg, plan] = await Promise.all([
      getBodyWeightOn(db, dayOf(wallTime)),
      planFrom(db, source, services.newId),
    ]);
    const session = openSession({ id: services.newId(), startedAt, wallTime, bodyWeightKg }, plan);
    await putAll(db.sessions, [session]);
    return { started: true, session };
  });
}
