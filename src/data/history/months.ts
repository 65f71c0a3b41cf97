import { map, type Observable } from 'rxjs';
import { groupBy, unique } from '../../domain/collections';
import type { FinishedSession } from '../../domain/sessions/types';
import { digestOf, type SessionDigest } from '../../domain/stats/session-digest';
import { byDay } from '../../domain/time/day';
import type { Day } from '../../domain/time/types';
import type { Database } from '../database';
import { getByIds, observeAll, observeByIds } from '../documents';
import { idsFrom, isMonth, monthId, type Replacement } from './cache-documents';

function newestFirst(a: SessionDigest, b: SessionDigest): number {
  return byDay(b, a) || b.startedAt - a.startedAt || (a.id < b.id ? 1 : -1);
}

/** The digests of the months that these sessions leave or enter. */
export async function reviseMonths(
  db: Database,
  removed: readonly FinishedSession[],
  added: readonly FinishedSession[],
): Promise<Replacement> {
  const changed = [...removed, ...added];
  const changedIds = new Set(changed.map(({ id }) => id));
  const ids = unique(changed.map(({ day }) => monthId(day)));
  const old = (await getByIds(db.cache, ids)).filter(isMonth);
  const kept = old.flatMap(({ sessions }) => sessions).filter(({ id }) => !changedIds.has(id));
  const digests = [...kept, ...added.map(digestOf)].sort(newestFirst);
  const months = groupBy(digests, ({ day }) => monthId(day));
  return { old, fresh: [...months].map(([id, sessions]) => ({ id, sessions })) };
}

function observeInOrder(
  db: Database,
  order: 'asc' | 'desc',
  limit: number | null,
): Observable<SessionDigest[][]> {
  return observeAll(db.cache, {
    selector: idsFrom('month'),
    sort: [{ id: order }],
    ...(limit !== null && { limit }),
  }).pipe(map((months) => months.filter(isMonth).map(({ sessions }) => sessions)));
}

/** Enough to fill a list's first screen. */
export const FIRST_MONTHS = 3;

/** The latest months that have workouts, or all of them. Months and workouts run newest first. */
export function observeMonths(db: Database, limit: number | null): Observable<SessionDigest[][]> {
  return observeInOrder(db, 'desc', limit);
}

/** The workouts of the day's month, newest first. */
export function observeMonth(db: Database, day: Day): Observable<SessionDigest[]> {
  return observeByIds(db.cache, [monthId(day)]).pipe(map(([month]) => month?.sessions ?? []));
}

export function observeFirstDay(db: Database): Observable<Day | null> {
  return observeInOrder(db, 'asc', 1).pipe(map(([month]) => month?.at(-1)?.day ?? null));
}
