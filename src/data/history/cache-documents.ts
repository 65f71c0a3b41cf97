import type { MangoQuerySelector } from 'rxdb';
import type { LogEntry, VariationHistory } from '../../domain/history/types';
import type { SessionDigest } from '../../domain/stats/session-digest';
import { monthOf } from '../../domain/time/day';
import type { Day, Instant } from '../../domain/time/types';
import type { Database } from '../database';
import { getByIds } from '../documents';
import { unpackEntry, type PackedEntry, type PackedPoint } from './packing';

/** Raise it when these documents, or a rule that they are derived by, change. */
export const CACHE_VERSION = 3;

/** What a variation's finished sessions amount to. */
export interface SummaryDocument {
  id: string;
  history: VariationHistory;
  sessionCount: number;
  /** The quarters that have a log, in order. */
  quarters: number[];
  trainedAt: Instant;
  /** The day of its newest record, or empty when its last week had none. */
  recordDay: Day;
}

/** One quarter of a variation's log. A change is replayed from its quarter's opening, not from the start. */
interface LogDocument {
  id: string;
  quarter: number;
  opening: VariationHistory;
  entries: PackedEntry[];
}

/** The same quarter without its sets, which is all that a chart has to read. */
interface PointsDocument {
  id: string;
  quarter: number;
  variationId: string;
  points: PackedPoint[];
}

/** A calendar month's workouts without their sets, newest first. */
interface MonthDocument {
  id: string;
  sessions: SessionDigest[];
}

export type CacheDocument = { id: string } & Partial<
  SummaryDocument & LogDocument & PointsDocument & MonthDocument
>;

/** Old documents go, unless a fresh one has their id. */
export interface Replacement {
  old: CacheDocument[];
  fresh: CacheDocument[];
}

export const summaryId = (variationId: string): string => `summary/${variationId}`;

export const logId = (variationId: string, quarter: number): string =>
  `log/${variationId}/${quarter}`;

/** The quarter comes first, so that every variation's points since some quarter are one run of ids. */
export const pointsId = (variationId: string, quarter: number): string =>
  `points/${quarter}/${variationId}`;

export const monthId = (day: Day): string => `month/${monthOf(day)}`;

/** Selects the documents of one kind. Their ids go on with a digit, and "~" sorts after those. */
export function idsFrom(kind: 'points' | 'month', first = ''): MangoQuerySelector<CacheDocument> {
  return { id: { $gte: `${kind}/${first}`, $lt: `${kind}/~` } };
}

/** 20274 is the last quarter of 2027. In UTC, so that it cuts the log in the order it is replayed. */
export function quarterOf(moment: Instant): number {
  const date = new Date(moment);
  return date.getUTCFullYear() * 10 + Math.floor(date.getUTCMonth() / 3) + 1;
}

export const isSummary = (document: CacheDocument): document is SummaryDocument =>
  document.history !== undefined;

export const isLog = (document: CacheDocument): document is LogDocument =>
  document.entries !== undefined;

export const isPoints = (document: CacheDocument): document is PointsDocument =>
  document.points !== undefined;

export const isMonth = (document: CacheDocument): document is MonthDocument =>
  document.sessions !== undefined;

export function entriesIn(quarters: readonly LogDocument[]): LogEntry[] {
  return quarters.flatMap(({ entries }) => entries.map(unpackEntry));
}

export async function getSummaries(
  db: Database,
  variationIds: readonly string[],
): Promise<SummaryDocument[]> {
  return (await getByIds(db.cache, variationIds.map(summaryId))).filter(isSummary);
}

/** Oldest first. */
export async function getLogs(
  db: Database,
  variationId: string,
  quarters: readonly number[],
): Promise<LogDocument[]> {
  const ids = quarters.map((quarter) => logId(variationId, quarter));
  return (await getByIds(db.cache, ids)).filter(isLog).sort((a, b) => a.quarter - b.quarter);
}
