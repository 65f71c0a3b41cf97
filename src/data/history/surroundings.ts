import { switchMap, type Observable } from 'rxjs';
import { unique } from '../../domain/collections';
import { emptyHistory, fold } from '../../domain/history/fold';
import { compareEntries, type LogPosition } from '../../domain/history/log-entries';
import type {
  Histories,
  LogEntry,
  Surroundings,
  VariationHistory,
} from '../../domain/history/types';
import { getCatalogue } from '../catalogue';
import type { Database } from '../database';
import { entriesIn, getLogs, getSummaries, quarterOf, summaryId } from './cache-documents';
import type { SummaryDocument } from './cache-documents';
import { observeSummaries } from './queries';

// Finished history as seen from one session, which is itself left out. Every variation that is
// asked for gets an answer.

/** Empty when the whole log lies before the position, as it does for nearly every active session. */
function quartersFrom({ history, quarters }: SummaryDocument, position: LogPosition): number[] {
  const last = history.recent.at(-1);
  if (!last || compareEntries(last, position) < 0) return [];
  return quarters.filter((quarter) => quarter >= quarterOf(position.startedAt));
}

async function getBefore(
  db: Database,
  summary: SummaryDocument,
  position: LogPosition,
): Promise<VariationHistory> {
  const { variationId } = summary.history;
  const [log] = await getLogs(db, variationId, quartersFrom(summary, position).slice(0, 1));
  if (!log) return summary.history;
  const earlier = entriesIn([log]).filter((entry) => compareEntries(entry, position) < 0);
  return fold(log.opening, earlier, (await getCatalogue(db)).movement(variationId)).history;
}

async function getLater(
  db: Database,
  summary: SummaryDocument,
  position: LogPosition,
): Promise<LogEntry[]> {
  const logs = await getLogs(db, summary.history.variationId, quartersFrom(summary, position));
  return entriesIn(logs).filter((entry) => compareEntries(entry, position) > 0);
}

export async function getHistoriesBefore(
  db: Database,
  position: LogPosition,
  variationIds: readonly string[],
): Promise<Histories> {
  const summaries = await getSummaries(db, unique(variationIds));
  const trained = await Promise.all(summaries.map((summary) => getBefore(db, summary, position)));
  const histories = [...variationIds.map(emptyHistory), ...trained];
  return new Map(histories.map((history) => [history.variationId, history]));
}

export function observeHistoriesBefore(
  db: Database,
  position: LogPosition,
  variationIds: readonly string[],
): Observable<Histories> {
  return observeSummaries(db, variationIds).pipe(
    switchMap(() => getHistoriesBefore(db, position, variationIds)),
  );
}

export function observeSurroundings(
  db: Database,
  position: LogPosition,
  variationIds: readonly string[],
): Observable<Map<string, Surroundings>> {
  return observeSummaries(db, variationIds).pipe(
    switchMap(async (summaries) => {
      const surroundings = new Map<string, Surroundings>();
      for (const [variationId, before] of await getHistoriesBefore(db, position, variationIds)) {
        const summary = summaries.find(({ id }) => id === summaryId(variationId));
        const later = summary ? await getLater(db, summary, position) : [];
        surroundings.set(variationId, { before, later });
      }
      return surroundings;
    }),
  );
}
