import { map, switchMap, type Observable } from 'rxjs';
import { unique } from '../../domain/collections';
import type {
  Histories,
  LogEntry,
  TrainedHistories,
  VariationHistory,
} from '../../domain/history/types';
import type { Database } from '../database';
import { observeAll, observeByIds } from '../documents';
import { entriesIn, getSummaries, getLogs, isSummary, summaryId } from './cache-documents';
import type { CacheDocument, SummaryDocument } from './cache-documents';

// These read finished sessions only. `live-queries.ts` adds the active session.

const historyOf = ({ history, sessionCount }: SummaryDocument) => ({ ...history, sessionCount });

export function historiesOf(documents: readonly CacheDocument[]): TrainedHistories {
  const histories = documents.filter(isSummary).map(historyOf);
  return new Map(histories.map((history) => [history.variationId, history]));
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
): Promise<TrainedHistories> {
  return historiesOf(await getSummaries(db, unique(variationIds)));
}

export function observeHistories(
  db: Database,
  variationIds: readonly string[],
): Observable<Histories> {
  return observeSummaries(db, variationIds).pipe(map(historiesOf));
}

/** The variations that have been trained, the most recent first. */
export function observeTrainedHistories(
  db: Database,
  limit?: number,
): Observable<TrainedHistories> {
  return observeAll(db.cache, {
    selector: { trainedAt: { $gt: Number.MIN_SAFE_INTEGER } },
    sort: [{ trainedAt: 'desc' }, { id: 'desc' }],
    ...(limit !== undefined && { limit }),
  }).pipe(map(historiesOf));
}

/** The variation's entries, oldest first. Only the first of them are read, if those are enough. */
export function observeLog(
  db: Database,
  variationId: string,
  areEnough?: (first: LogEntry[], whole: VariationHistory) => boolean,
): Observable<LogEntry[]> {
  return observeSummaries(db, [variationId]).pipe(
    switchMap(async ([summary]) => {
      if (!summary) return [];
      const { quarters, history } = summary;
      const first = entriesIn(await getLogs(db, variationId, quarters.slice(0, 1)));
      if (areEnough?.(first, history)) return first;
      return first.concat(entriesIn(await getLogs(db, variationId, quarters.slice(1))));
    }),
  );
}
