import { deepEqual } from 'rxdb';
import { combineLatest, distinctUntilChanged, map, of, switchMap, type Observable } from 'rxjs';
import { fold, newRecordsFrom } from '../../domain/history/fold';
import { logEntriesOf, positionOf } from '../../domain/history/log-entries';
import type { Histories } from '../../domain/history/types';
import type { PersonalRecord } from '../../domain/records/types';
import { variationsIn } from '../../domain/sessions/sets';
import type { FinishedSession } from '../../domain/sessions/types';
import { byDay } from '../../domain/time/day';
import type { Day } from '../../domain/time/types';
import { observeCatalogue } from '../catalogue';
import type { Database } from '../database';
import { observeAll, observeByIds } from '../documents';
import { observeActiveSession, observeFinishedSession } from '../sessions';
import { isLog, logId, quarterOf } from './cache-documents';
import { unpackEntry } from './packing';
import { historiesOf } from './queries';
import { observeSurroundings } from './surroundings';

// The cache leaves the active session out, so that a tick is one write. These queries replay it
// on top, in its place by start time.

const distinctByValue = <Value>() => distinctUntilChanged<Value>(deepEqual);

type ActiveReplay = Map<string, ReturnType<typeof fold>>;

function observeActiveReplay(db: Database): Observable<ActiveReplay> {
  const surroundings$ = observeActiveSession(db).pipe(
    map((session) => session && { ...positionOf(session), variationIds: variationsIn(session) }),
    distinctByValue(),
    switchMap((place) => (place ? observeSurroundings(db, place, place.variationIds) : of(null))),
  );
  return combineLatest([observeActiveSession(db), surroundings$, observeCatalogue(db)]).pipe(
    map(([session, surroundings, catalogue]) => {
      const replay: ActiveReplay = new Map();
      for (const [variationId, entry] of session ? logEntriesOf(session) : []) {
        const around = surroundings?.get(variationId);
        const movement = catalogue.movement(variationId);
        if (around)
          replay.set(variationId, fold(around.before, [entry, ...around.later], movement));
      }
      return replay;
    }),
  );
}

/** Also adds the variations that only the active session has done sets of. */
export function includingActive(
  db: Database,
  finished$: Observable<Histories>,
): Observable<Histories> {
  return combineLatest([finished$, observeActiveReplay(db)]).pipe(
    map(([finished, replay]) => {
      const live = [...replay].map(([variationId, { history }]) => [variationId, history] as const);
      return new Map([...finished, ...live]);
    }),
  );
}

/** The records of the last seven days, newest first. */
export function observeNewRecords(db: Database, today: Day): Observable<PersonalRecord[]> {
  const since = newRecordsFrom(today);
  const finished$ = observeAll(db.cache, {
    selector: { recordDay: { $gte: since } },
    sort: [{ recordDay: 'asc' }, { id: 'asc' }],
  }).pipe(map(historiesOf));
  return includingActive(db, finished$).pipe(
    map((histories) =>
      [...histories.values()]
        .flatMap((history) => history.latestRecords)
        .filter((record) => record.day >= since)
        .sort((a, b) => byDay(b, a)),
    ),
    distinctByValue(),
  );
}

export interface JudgedSession {
  session: FinishedSession;
  records: PersonalRecord[];
}

function observeRecordsOf(db: Database, session: FinishedSession): Observable<JudgedSession> {
  const variationIds = variationsIn(session);
  const logIds = variationIds.map((id) => logId(id, quarterOf(session.startedAt)));
  return combineLatest([observeByIds(db.cache, logIds), observeActiveReplay(db)]).pipe(
    map(([logs, replay]) => {
      const records = variationIds.flatMap((variationId, index) => {
        const stored = logs.filter(isLog).find(({ id }) => id === logIds[index]);
        const own = stored?.entries.filter(([sessionId]) => sessionId === session.id) ?? [];
        const entries = [...(replay.get(variationId)?.entries ?? []), ...own.map(unpackEntry)];
        return entries.find(({ sessionId }) => sessionId === session.id)?.records ?? [];
      });
      return { session, records };
    }),
  );
}

/** A finished session with the records that it set, or null once it is deleted. */
export function observeJudgedSession(db: Database, id: string): Observable<JudgedSession | null> {
  return observeFinishedSession(db, id).pipe(
    switchMap((session) => (session ? observeRecordsOf(db, session) : of(null))),
  );
}
