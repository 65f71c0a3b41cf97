import { deepEqual } from 'rxdb';
import type { Catalogue } from '../../domain/catalogue/catalogue';
import { groupBy, sumBy, unique } from '../../domain/collections';
import { emptyHistory, fold, openSteps } from '../../domain/history/fold';
import { compareEntries } from '../../domain/history/log-entries';
import type { LogEntry, VariationHistory } from '../../domain/history/types';
import type { SkillProgress } from '../../domain/skills/types';
import { pointOf } from '../../domain/stats/session-point';
import { entriesIn, isLog, logId, pointsId, quarterOf, summaryId } from './cache-documents';
import type { CacheDocument, Replacement, SummaryDocument } from './cache-documents';
import { packEntry, packPoint } from './packing';

/** What changes in one variation's log. */
export interface Revision {
  variationId: string;
  summary?: SummaryDocument;
  /** The quarters that change. From −∞ to ∞ has the whole log judged again. */
  from: number;
  to: number;
  removedIds: Set<string>;
  added: LogEntry[];
}

export interface Sources {
  catalogue: Catalogue;
  progress: readonly SkillProgress[];
}

const ascending = (a: number, b: number): number => a - b;

/** The stored logs and chart points of the quarters that change, and of so many after them. */
export function idsToRevise({ variationId, summary, from, to }: Revision, more: number): string[] {
  const known = summary?.quarters ?? [];
  return [
    ...known.filter((quarter) => quarter >= from && quarter <= to),
    ...known.filter((quarter) => quarter > to).slice(0, more),
  ].flatMap((quarter) => [logId(variationId, quarter), pointsId(variationId, quarter)]);
}

/** Finishing a workout only adds to the end, which leaves all that is stored as it was. */
function onlyAppends({ summary, from, removedIds, added }: Revision): boolean {
  const last = summary?.history.recent.at(-1);
  if (!last || from === -Infinity || removedIds.size > 0) return false;
  return added.every((entry) => compareEntries(entry, last) > 0);
}

function withSummary(
  { variationId, summary }: Revision,
  history: VariationHistory,
  { old, fresh }: Replacement,
): Replacement {
  const [oldLogs, freshLogs] = [old.filter(isLog), fresh.filter(isLog)];
  const countIn = (logs: typeof oldLogs): number => sumBy(logs, ({ entries }) => entries.length);
  const untouched = summary?.quarters.filter((one) => !oldLogs.some((log) => log.quarter === one));
  const last = history.recent.at(-1);
  const renewed: SummaryDocument | undefined = last && {
    id: summaryId(variationId),
    history,
    sessionCount: (summary?.sessionCount ?? 0) - countIn(oldLogs) + countIn(freshLogs),
    quarters: [...(untouched ?? []), ...freshLogs.map(({ quarter }) => quarter)].sort(ascending),
    trainedAt: last.startedAt,
    recordDay: history.latestRecords.at(-1)?.day ?? '',
  };
  return { old: old.concat(summary ?? []), fresh: fresh.concat(renewed ?? []) };
}

/**
 * Replays the log from the first quarter that changes, until a later one opens as it did before.
 * Null if that takes a quarter which is not among the `cached` documents.
 */
export function reviseLog(
  revision: Revision,
  cached: ReadonlyMap<string, CacheDocument>,
  { catalogue, progress }: Sources,
): Replacement | null {
  const { variationId, summary, from, to, removedIds } = revision;
  const movement = catalogue.movement(variationId);
  const steps = openSteps(variationId, catalogue, progress);
  const known = summary?.quarters.filter((quarter) => quarter >= from) ?? [];
  const added = groupBy(revision.added, ({ startedAt }) => quarterOf(startedAt));
  const appends = onlyAppends(revision);

  const closing = summary?.history ?? emptyHistory(variationId);
  const [first] = appends ? [] : known;
  let history = (first && cached.get(logId(variationId, first))?.opening) || closing;
  const replacement: Replacement = { old: [], fresh: [] };

  for (const quarter of unique([...known, ...added.keys()]).sort(ascending)) {
    const ids = { log: logId(variationId, quarter), chart: pointsId(variationId, quarter) };
    const [log, chart] = [cached.get(ids.log), cached.get(ids.chart)];
    if (known.includes(quarter) && !(log && chart)) return null;
    if (quarter > to && deepEqual(log?.opening, history))
      return withSummary(revision, closing, replacement);

    const stored = log && chart ? [log, chart] : [];
    const unjudged = entriesIn(appends ? [] : stored.filter(isLog))
      .filter(({ sessionId }) => !removedIds.has(sessionId))
      .concat(added.get(quarter) ?? [])
      .sort(compareEntries);
    replacement.old.push(...stored);
    if (unjudged.length === 0) continue;

    const folded = fold(history, unjudged, movement, steps);
    const plotted = folded.entries.flatMap((entry) => pointOf(entry, movement.exercise) ?? []);
    const { opening = history, entries = [], points = [] } = appends ? { ...log, ...chart } : {};
    replacement.fresh.push(
      { id: ids.log, quarter, opening, entries: [...entries, ...folded.entries.map(packEntry)] },
      { id: ids.chart, quarter, variationId, points: [...points, ...plotted.map(packPoint)] },
    );
    history = folded.history;
  }
  return withSummary(revision, history, replacement);
}
