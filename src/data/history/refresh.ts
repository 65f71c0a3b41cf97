import type { Catalogue } from '../../domain/catalogue/catalogue';
import { groupBy } from '../../domain/collections';
import { emptyHistory, fold, openSteps } from '../../domain/history/fold';
import { compareEntries, logEntriesOf } from '../../domain/history/log-entries';
import type { LogEntry } from '../../domain/history/types';
import type { FinishedSession } from '../../domain/sessions/types';
import type { SkillProgress } from '../../domain/skills/types';
import { getCatalogue } from '../catalogue';
import type { Database } from '../database';
import { getAll, putAll, removeByIds } from '../documents';
import { scanFinishedSessions } from '../sessions';
import { getSummaries, getYears, summaryId, yearId, yearOf } from './cache-documents';
import type { CacheDocument, SummaryDocument, YearDocument } from './cache-documents';

export interface HistoryChange {
  /** An edited session is in both lists: as it was, and as it is. */
  removed?: readonly FinishedSession[];
  added?: readonly FinishedSession[];
  /** Variations whose whole log needs judging again: their exercise, a step or a decision changed. */
  rejudge?: readonly string[];
}

interface Revision {
  variationId: string;
  fromYear: number;
  removedIds: Set<string>;
  added: LogEntry[];
}

function revisionsFor({ removed = [], added = [], rejudge = [] }: HistoryChange): Revision[] {
  const revisions = new Map<string, Revision>();
  const touch = (variationId: string, year: number): Revision => {
    const known = revisions.get(variationId);
    const revision = known ?? { variationId, fromYear: year, removedIds: new Set(), added: [] };
    revision.fromYear = Math.min(revision.fromYear, year);
    revisions.set(variationId, revision);
    return revision;
  };
  for (const variationId of rejudge) touch(variationId, -Infinity);
  for (const { id, startedAt, blocks } of removed) {
    for (const { variationId } of blocks) touch(variationId, yearOf(startedAt)).removedIds.add(id);
  }
  for (const session of added) {
    const year = yearOf(session.startedAt);
    for (const [variationId, entry] of logEntriesOf(session)) {
      touch(variationId, year).added.push(entry);
    }
  }
  return [...revisions.values()];
}

/** The documents that take the place of `summary` and `years`. */
function revise(
  { variationId, fromYear, removedIds, added }: Revision,
  { summary, years }: { summary: SummaryDocument | undefined; years: YearDocument[] },
  catalogue: Catalogue,
  progress: readonly SkillProgress[],
): CacheDocument[] {
  const movement = catalogue.movement(variationId);
  const steps = openSteps(variationId, catalogue, progress);
  const kept = years.flatMap(({ entries }) => entries).filter((e) => !removedIds.has(e.sessionId));
  const byYear = groupBy([...kept, ...added].sort(compareEntries), (e) => yearOf(e.startedAt));

  let history = years[0]?.opening ?? summary?.history ?? emptyHistory(variationId);
  const logs: YearDocument[] = [];
  for (const [year, entries] of byYear) {
    const folded = fold(history, entries, movement, steps);
    logs.push({ id: yearId(variationId, year), year, opening: history, entries: folded.entries });
    history = folded.history;
  }

  const last = history.recent.at(-1);
  if (!last) return [];
  const revised: SummaryDocument = {
    id: summaryId(variationId),
    history,
    years: [...(summary?.years ?? []).filter((year) => year < fromYear), ...byYear.keys()],
    trainedAt: last.startedAt,
    recordDay: history.latestRecords.at(-1)?.day ?? '',
  };
  return [...logs, revised];
}

/** Every action that changes a finished session, an exercise or a step ends by calling this. */
export async function refreshHistory(db: Database, change: HistoryChange): Promise<void> {
  const revisions = revisionsFor(change);
  const variationIds = revisions.map(({ variationId }) => variationId);
  const [catalogue, progress, summaries] = await Promise.all([
    getCatalogue(db),
    getAll(db.progress),
    getSummaries(db, variationIds),
  ]);

  const staleIds = new Set(summaries.map(({ id }) => id));
  const revised = await Promise.all(
    revisions.map(async (revision) => {
      const summary = summaries.find(({ id }) => id === summaryId(revision.variationId));
      const years = await getYears(db, summary, revision.fromYear);
      for (const { id } of years) staleIds.add(id);
      return revise(revision, { summary, years }, catalogue, progress);
    }),
  );

  const documents = revised.flat();
  for (const { id } of documents) staleIds.delete(id);
  await putAll(db.cache, documents);
  await removeByIds(db.cache, [...staleIds]);
}

/** Throws the cache away and derives it again from the sessions. */
export async function rebuildHistory(db: Database): Promise<void> {
  const ids = (await getAll(db.cache)).map(({ id }) => id);
  await removeByIds(db.cache, ids);
  await scanFinishedSessions(db, (added) => refreshHistory(db, { added }));
}
