import { getCatalogue } from '../data/catalogue';
import type { Database } from '../data/database';
import { removeByIds } from '../data/documents';
import { putFinishedSessions } from '../data/history/finished-sessions';
import { getHistoriesBefore } from '../data/history/surroundings';
import { getPreferences } from '../data/preferences';
import { getActiveSession, updateActiveSession } from '../data/sessions';
import { positionOf, type LogPosition } from '../domain/history/log-entries';
import type { Histories } from '../domain/history/types';
import { recordsOfUnsaved } from '../domain/history/unsaved';
import type { PersonalRecord } from '../domain/records/types';
import { fillBlanksAfter } from '../domain/sessions/edit-sets';
import { finish } from '../domain/sessions/finish';
import { findSet } from '../domain/sessions/sets';
import type { ActiveSession, FinishedSession } from '../domain/sessions/types';
import type { Instant } from '../domain/time/types';
import { moveRest, tick, withTimers } from '../domain/timers/rest';
import type { AppContext } from './context';

type Change = (session: ActiveSession) => ActiveSession;

/** The change is made to the session as it stands when its turn comes, so quick edits add up. */
export async function editActiveSession({ store }: AppContext, change: Change): Promise<void> {
  await store.write((db) => updateActiveSession(db, change));
}

export function readActiveSession({ store }: AppContext): Promise<ActiveSession | null> {
  return store.read(getActiveSession);
}

/** What a session that starts at `position` takes its previous values from. */
export function readHistoriesBefore(
  { store }: AppContext,
  position: LogPosition,
  variationIds: readonly string[],
): Promise<Histories> {
  return store.read((db) => getHistoriesBefore(db, position, variationIds));
}

async function getRecordsOfSet(
  db: Database,
  session: ActiveSession,
  setId: string,
): Promise<PersonalRecord[]> {
  const placed = findSet(session, setId);
  if (!placed) return [];
  const before = await getHistoriesBefore(db, positionOf(session), [placed.block.variationId]);
  const records = recordsOfUnsaved(session, before, await getCatalogue(db));
  return records.filter((record) => record.setEntryId === setId);
}

/** Ticks the set and starts its rest, after any `prepare`. Resolves to the records that it set. */
export async function completeSet(
  { store, services }: AppContext,
  setId: string,
  prepare: Change = (session) => session,
): Promise<PersonalRecord[]> {
  const now = services.clock.now();
  const records = await store.write(async (db) => {
    const [catalogue, { settings }] = await Promise.all([
      getCatalogue(db),
      getPreferences(db, services.region),
    ]);
    const ticked = await updateActiveSession(db, (session) => {
      const changed = tick(prepare(session), setId, now, settings.defaultRestSec);
      return changed === session ? session : fillBlanksAfter(setId, catalogue)(changed);
    });
    return ticked && getRecordsOfSet(db, ticked, setId);
  });
  if (records) services.haptics.signal(records.length > 0 ? 'record' : 'set-done');
  return records ?? [];
}

export function adjustRest(app: AppContext, bySec: number): Promise<void> {
  return editActiveSession(app, (session) => moveRest(session, bySec, app.services.clock.now()));
}

export function skipRest(app: AppContext): Promise<void> {
  return editActiveSession(app, (session) => withTimers(session, { rest: null }));
}

/** Later rests of this session start minimised too. */
export function minimiseRest(app: AppContext): Promise<void> {
  return editActiveSession(app, (session) =>
    session.timers.restMinimised ? session : withTimers(session, { restMinimised: true }),
  );
}

/** Resolves to null when no session is active, as after a double tap. */
export function finishSession(
  { store, services }: AppContext,
  { endedAt, tickOpenSets = false }: { endedAt?: Instant; tickOpenSets?: boolean } = {},
): Promise<FinishedSession | null> {
  return store.write(async (db) => {
    const active = await getActiveSession(db);
    if (!active) return null;
    const finished = finish(active, { endedAt: endedAt ?? services.clock.now(), tickOpenSets });
    await putFinishedSessions(db, [finished]);
    return finished;
  });
}

export function discardSession({ store }: AppContext): Promise<void> {
  return store.write(async (db) => {
    const active = await getActiveSession(db);
    if (active) await removeByIds(db.sessions, [active.id]);
  });
}
