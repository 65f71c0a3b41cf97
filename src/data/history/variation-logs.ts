import type { Catalogue } from '../../domain/catalogue/catalogue';
import { groupBy } from '../../domain/collections';
import { emptyHistory, fold, openSteps } from '../../domain/history/fold';
import { compareEntries } from '../../domain/history/log-entries';
import type { LogEntry } from '../../domain/history/types';
import type { SkillProgress } from '../../domain/skills/types';
import { pointOf } from '../../domain/stats/session-point';
import { entriesIn, isYear, pointsId, summaryId, yearId, yearOf } from './cache-documents';
import type { CacheDocument, Replacement, SummaryDocument } from './cache-documents';
import { packEntry, packPoint } from './packing';

/** What changes in one variation's log. */
export interface Revision {
  variationId: string;
  /** −∞ has the whole log judged again. */
  fromYear: number;
  removedIds: Set<string>;
  added: LogEntry[];
}

/** Finishing a workout only adds to the end, which leaves all that is stored as it was. */
function onlyAppends(
  { fromYear, removedIds, added }: Revision,
  summary?: SummaryDocument,
): boolean {
  const last = summary?.history.recent.at(-1);
  if (!last || fromYear === -Infinity || removedIds.size > 0) return false;
  return added.every((entry) => compareEntries(entry, last) > 0);
}

/** The stored log and chart points that a revision replaces, oldest first. */
export function idsToRevise(
  { variationId, fromYear }: Revision,
  summary?: SummaryDocument,
): string[] {
  return (summary?.years ?? [])
    .filter((year) => year >= fromYear)
    .flatMap((year) => [yearId(variationId, year), pointsId(variationId, year)]);
}

interface Sources {
  catalogue: Catalogue;
  progress: readonly SkillProgress[];
  /** It holds at least the documents of `idsToRevise`. */
  cached: ReadonlyMap<string, CacheDocument>;
}

/** The variation's summary, and its log and chart points from the revision's year on. */
export function reviseLog(
  revision: Revision,
  summary: SummaryDocument | undefined,
  { catalogue, progress, cached }: Sources,
): Replacement {
  const { variationId, fromYear, removedIds, added } = revision;
  const movement = catalogue.movement(variationId);
  const steps = openSteps(variationId, catalogue, progress);
  const knownYears = summary?.years ?? [];
  const stored = idsToRevise(revision, summary).flatMap((id) => cached.get(id) ?? []);
  const years = stored.filter(isYear);

  const appends = onlyAppends(revision, summary);
  const settled = new Map(appends ? stored.map((document) => [document.id, document]) : []);
  const replayed = appends ? [] : years;
  const kept = entriesIn(replayed).filter(({ sessionId }) => !removedIds.has(sessionId));
  const byYear = groupBy([...kept, ...added].sort(compareEntries), (e) => yearOf(e.startedAt));

  let history = replayed[0]?.opening ?? summary?.history ?? emptyHistory(variationId);
  const fresh: CacheDocument[] = [];
  for (const [year, unjudged] of byYear) {
    const folded = fold(history, unjudged, movement, steps);
    const points = folded.entries.flatMap((entry) => pointOf(entry, movement.exercise) ?? []);
    const [logId, chartId] = [yearId(variationId, year), pointsId(variationId, year)];
    const { opening = history, entries = [] } = settled.get(logId) ?? {};
    const plotted = settled.get(chartId)?.points ?? [];
    fresh.push(
      { id: logId, year, opening, entries: [...entries, ...folded.entries.map(packEntry)] },
      { id: chartId, year, variationId, points: [...plotted, ...points.map(packPoint)] },
    );
    history = folded.history;
  }

  const last = history.recent.at(-1);
  if (last) {
    fresh.push({
      id: summaryId(variationId),
      history,
      years: [...knownYears.filter((year) => year < fromYear), ...byYear.keys()],
      trainedAt: last.startedAt,
      recordDay: history.latestRecords.at(-1)?.day ?? '',
    } satisfies SummaryDocument);
  }
  return { old: summary ? [summary, ...stored] : [], fresh };
}
