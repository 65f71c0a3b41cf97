import { map, switchMap, type Observable } from 'rxjs';
import { unique } from '../../domain/collections';
import { emptyHistory, fold } from '../../domain/history/fold';
import { compareEntries, type LogPosition } from '../../domain/history/log-entries';
import type { Histories, LogEntry, Surroundings } from '../../domain/history/types';
import { getCatalogue } from '../catalogue';
import type { Database } from '../database';
import { observeAll, observeByIds } from '../documents';
import { entriesIn, getSummaries, getYears, isSummary, summaryId, yearOf } from './cache-documents';
import type { CacheDocument, SummaryDocument } from './cache-documents';

// These read finished sessions only. `live-queries.ts` adds the active session.

export function historiesOf(documents: readonly CacheDocument[]): Histories {
  return new Map(documents.filter(isSummary).map(({ history }) => [history.variationId, history]));
}

/** Every change to a variation's log rewrites its summary, so this emits for each of them. */
export function observeSummaries(
  db: Database,
  variationIds: readonly string[],
): Observable<SummaryDocument[]> {
  const ids = unique(variationIds).map(summaryId);
  return observeByIds(db.cache, ids).pipe(map((documents) => documents.filter(isSummary)));
}

export async function getHistories(
  db: Database,
  variationIds: readonly string[],
): Promise<Histories> {
  return historiesOf(await getSummaries(db, unique(variationIds)));
}

export function observeHistories(
  db: Database,
  variationIds: readonly string[],
): Observable<Histories> {
  return observeSummaries(db, variationIds).pipe(map(historiesOf));
}

/** The variations that have been trained, the most recent first. */
export function observeTrainedHistories(db: Database, limit?: number): Observable<Histories> {
  return observeAll(db.cache, {
    selector: { trainedAt: { $gt: Number.MIN_SAFE_INTEGER } },
    sort: [{ trainedAt: 'desc' }, { id: 'desc' }],
    ...(limit !== undefined && { limit }),
  }).pipe(map(historiesOf));
}

/** The variation's entries, oldest first, from the start of a UTC year on. */
export function observeLog(
  db: Database,
  variationId: string,
  fromYear = -Infinity,
): Observable<LogEntry[]> {
  return observeSummaries(db, [variationId]).pipe(
    switchMap(([summary]) => getYears(db, summary, fromYear)),
    map(entriesIn),
  );
}

async function surroundingsIn(
  db: Database,
  summary: SummaryDocument,
  position: LogPosition,
): Promise<Surroundings> {
  const last = summary.history.recent.at(-1);
  if (!last || compareEntries(last, position) < 0) return { before: summary.history, later: [] };

  const years = await getYears(db, summary, yearOf(position.startedAt));
  const entries = entriesIn(years);
  const earlier = entries.filter((entry) => compareEntries(entry, position) < 0);
  const movement = (await getCatalogue(db)).movement(summary.history.variationId);
  return {
    before: fold(years[0]?.opening ?? summary.history, earlier, movement).history,
    later: entries.filter((entry) => compareEntries(entry, position) > 0),
  };
}

/** Each variation's history on either side of a session. Every id asked for gets an answer. */
export async function getSurroundings(
  db: Database,
  position: LogPosition,
  variationIds: readonly string[],
): Promise<Map<string, Surroundings>> {
  const surroundings = new Map<string, Surroundings>(
    variationIds.map((id) => [id, { before: emptyHistory(id), later: [] }]),
  );
  for (const summary of await getSummaries(db, unique(variationIds))) {
    surroundings.set(summary.history.variationId, await surroundingsIn(db, summary, position));
  }
  return surroundings;
}

export function observeSurroundings(
  db: Database,
  position: LogPosition,
  variationIds: readonly string[],
): Observable<Map<string, Surroundings>> {
  return observeSummaries(db, variationIds).pipe(
    switchMap(() => getSurroundings(db, position, variationIds)),
  );
}

export function historiesBefore(surroundings: ReadonlyMap<string, Surroundings>): Histories {
  return new Map([...surroundings].map(([variationId, { before }]) => [variationId, before]));
}

export function observeHistoriesBefore(
  db: Database,
  position: LogPosition,
  variationIds: readonly string[],
): Observable<Histories> {
  return observeSurroundings(db, position, variationIds).pipe(map(historiesBefore));
}
