import type { MangoQuerySelector } from 'rxdb';
import type { LogEntry, VariationHistory } from '../../domain/history/types';
import type { SessionDigest } from '../../domain/stats/session-digest';
import { monthOf } from '../../domain/time/day';
import type { Day, Instant } from '../../domain/time/types';
import type { Database } from '../database';
import { getByIds } from '../documents';
import { unpackEntry, type PackedEntry, type PackedPoint } from './packing';

/** Raise it when these documents, or a rule that they are derived by, change. */
export const CACHE_VERSION = 2;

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
interface YearDocument {
  id: string;
  year: number;
  opening: VariationHistory;
  entries: PackedEntry[];
}

/** The same year without its sets, which is all that a chart has to read. */
interface PointsDocument {
  id: string;
  year: number;
  variationId: string;
  points: PackedPoint[];
}

/** A calendar month's workouts without their sets, newest first. */
interface MonthDocument {
  id: string;
  sessions: SessionDigest[];
}

export type CacheDocument = { id: string } & Partial<
  SummaryDocument & YearDocument & PointsDocument & MonthDocument
>;

/** Old documents go, unless a fresh one has their id. */
export interface Replacement {
  old: CacheDocument[];
  fresh: CacheDocument[];
}

export const summaryId = (variationId: string): string => `summary/${variationId}`;

export const yearId = (variationId: string, year: number): string => `log/${variationId}/${year}`;

/** The year comes first, so that every variation's points since some year are one run of ids. */
export const pointsId = (variationId: string, year: number): string =>
  `points/${year}/${variationId}`;

export const monthId = (day: Day): string => `month/${monthOf(day)}`;

/** Selects the documents of one kind. Their ids go on with a digit, and "~" sorts after those. */
export function idsFrom(kind: 'points' | 'month', first = ''): MangoQuerySelector<CacheDocument> {
  return { id: { $gte: `${kind}/${first}`, $lt: `${kind}/~` } };
}

/** In UTC, so that the years cut the log in the order it is replayed. */
export const yearOf = (startedAt: Instant): number => new Date(startedAt).getUTCFullYear();

export const isSummary = (document: CacheDocument): document is SummaryDocument =>
  document.history !== undefined;

export const isYear = (document: CacheDocument): document is YearDocument =>
  document.entries !== undefined;

export const isPoints = (document: CacheDocument): document is PointsDocument =>
  document.points !== undefined;

export const isMonth = (document: CacheDocument): document is MonthDocument =>
  document.sessions !== undefined;

export function entriesIn(years: readonly YearDocument[]): LogEntry[] {
  return years.flatMap(({ entries }) => entries.map(unpackEntry));
}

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
