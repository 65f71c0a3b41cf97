import { logEntriesOf } from '../../domain/history/log-entries';
import type { FinishedSession } from '../../domain/sessions/types';
import { getCatalogue } from '../catalogue';
import type { Database } from '../database';
import { getAll, getByIds, putAll, removeByIds } from '../documents';
import { getSummaries, yearOf, type SummaryDocument } from './cache-documents';
import { reviseMonths } from './months';
import { idsToRevise, reviseLog, type Revision } from './variation-logs';

interface HistoryChange {
  /** An edited session is in both lists: as it was, and as it is. */
  removed?: readonly FinishedSession[];
  added?: readonly FinishedSession[];
  /** Variations whose whole log needs judging again: their exercise, a step or a decision changed. */
  rejudge?: readonly string[];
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

/** Call it in each transaction that changes what the cache is derived from. */
export async function refreshHistory(db: Database, change: HistoryChange): Promise<void> {
  const revisions = revisionsFor(change);
  const variationIds = revisions.map(({ variationId }) => variationId);
  const [catalogue, progress, summaries, months] = await Promise.all([
    getCatalogue(db),
    getAll(db.progress),
    getSummaries(db, variationIds),
    reviseMonths(db, change.removed ?? [], change.added ?? []),
  ]);
  const summaryOf = ({ variationId }: Revision): SummaryDocument | undefined =>
    summaries.find(({ history }) => history.variationId === variationId);

  const ids = revisions.flatMap((revision) => idsToRevise(revision, summaryOf(revision)));
  const cached = new Map((await getByIds(db.cache, ids)).map((found) => [found.id, found]));
  const replacements = [
    months,
    ...revisions.map((one) => reviseLog(one, summaryOf(one), { catalogue, progress, cached })),
  ];

  const documents = replacements.flatMap(({ fresh }) => fresh);
  const staleIds = new Set(replacements.flatMap(({ old }) => old.map(({ id }) => id)));
  for (const { id } of documents) staleIds.delete(id);
  await putAll(db.cache, documents);
  await removeByIds(db.cache, [...staleIds]);
}
