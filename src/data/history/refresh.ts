import { deepEqual } from 'rxdb';
import { logEntriesOf } from '../../domain/history/log-entries';
import type { FinishedSession } from '../../domain/sessions/types';
import { getCatalogue } from '../catalogue';
import type { Database } from '../database';
import { getAll, getByIds, putAll, removeByIds } from '../documents';
import { getSummaries, isPoints, quarterOf, summaryId, type Replacement } from './cache-documents';
import { reviseMonths } from './months';
import { idsToRevise, reviseLog, type Revision, type Sources } from './variation-logs';

interface HistoryChange {
  /** An edited session is in both lists: as it was, and as it is. */
  removed?: readonly FinishedSession[];
  added?: readonly FinishedSession[];
  /** Variations whose whole log needs judging again: their exercise, a step or a decision changed. */
  rejudge?: readonly string[];
}

/** A change to an old workout rarely has an effect for longer than this many quarters. */
const USUAL_REACH = 3;

function revisionsFor({ removed = [], added = [], rejudge = [] }: HistoryChange): Revision[] {
  const revisions = new Map<string, Revision>();
  const touch = (variationId: string, from: number, to = from): Revision => {
    const known = revisions.get(variationId);
    const revision = known ?? { variationId, from, to, removedIds: new Set(), added: [] };
    revision.from = Math.min(revision.from, from);
    revision.to = Math.max(revision.to, to);
    revisions.set(variationId, revision);
    return revision;
  };
  for (const variationId of rejudge) touch(variationId, -Infinity, Infinity);
  for (const { id, startedAt, blocks } of removed) {
    for (const { variationId } of blocks)
      touch(variationId, quarterOf(startedAt)).removedIds.add(id);
  }
  for (const session of added) {
    const quarter = quarterOf(session.startedAt);
    for (const [variationId, entry] of logEntriesOf(session)) {
      touch(variationId, quarter).added.push(entry);
    }
  }
  return [...revisions.values()];
}

async function reviseLogs(
  db: Database,
  revisions: readonly Revision[],
  sources: Sources,
  reach = USUAL_REACH,
): Promise<Replacement[]> {
  const ids = revisions.flatMap((revision) => idsToRevise(revision, reach));
  const cached = new Map((await getByIds(db.cache, ids)).map((found) => [found.id, found]));
  if (cached.size < ids.length) throw new Error('A part of the cache cannot be read.');
  const outcomes = revisions.map((revision) => reviseLog(revision, cached, sources));
  const unsettled = revisions.filter((_, index) => !outcomes[index]);
  const further = unsettled.length > 0 ? await reviseLogs(db, unsettled, sources, Infinity) : [];
  return [...outcomes.filter((outcome) => outcome !== null), ...further];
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
  for (const revision of revisions) {
    revision.summary = summaries.find(({ id }) => id === summaryId(revision.variationId));
  }
  const replacements = [months, ...(await reviseLogs(db, revisions, { catalogue, progress }))];

  const stale = new Map(replacements.flatMap(({ old }) => old).map((one) => [one.id, one]));
  const fresh = replacements.flatMap(({ fresh }) => fresh);
  // A new best changes how every later log opens, but few of their charts.
  const changed = fresh.filter((one) => !isPoints(one) || !deepEqual(one, stale.get(one.id)));
  for (const { id } of fresh) stale.delete(id);
  await putAll(db.cache, changed);
  await removeByIds(db.cache, [...stale.keys()]);
}
