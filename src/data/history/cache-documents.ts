import type { LogEntry, VariationHistory } from '../../domain/history/types';
import type { Day, Instant } from '../../domain/time/types';
import type { Database } from '../database';
import { getByIds } from '../documents';

/** Raise it when these documents, or a rule that they are derived by, change. */
export const CACHE_VERSION = 1;

/** What a variation's finished sessions amount to. */
export interface SummaryDocument {
  id: string;
  history: VariationHistory;
  /** The years that have a log, in order. */
  years: number[];
  trainedAt: Instant;
  /** The day of its newest record, or empty when its last week had none. */
  recordDay: Day;
}

/** One year of a variation's log. A change is replayed from its year's opening, not from the start. */
export interface YearDocument {
  id: string;
  year: number;
  opening: VariationHistory;
  entries: LogEntry[];
}

export type CacheDocument = { id: string } & Partial<SummaryDocument & YearDocument>;

export const summaryId = (variationId: string): string => `summary/${variationId}`;

export const yearId = (variationId: string, year: number): string => `log/${variationId}/${year}`;

/** In UTC, so that the years cut the log in the order it is replayed. */
export const yearOf = (startedAt: Instant): number => new Date(startedAt).getUTCFullYear();

export const isSummary = (document: CacheDocument): document is SummaryDocument =>
  document.history !== undefined;

export const isYear = (document: CacheDocument): document is YearDocument =>
  document.entries !== undefined;

export async function getSummaries(
  db: Database,
  variationIds: readonly string[],
): Promise<SummaryDocument[]> {
  return (await getByIds(db.cache, variationIds.map(summaryId))).filter(isSummary);
}

/** The variation's log from that year on, oldest first. */
export async function getYears(
  db: Database,
  summary: SummaryDocument | undefined,
  fromYear: number,
): Promise<YearDocument[]> {
  if (!summary) return [];
  const ids = summary.years
    .filter((year) => year >= fromYear)
    .map((year) => yearId(summary.history.variationId, year));
  return (await getByIds(db.cache, ids)).filter(isYear).sort((a, b) => a.year - b.year);
}
