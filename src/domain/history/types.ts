import type { Bests, PersonalRecord } from '../records/types';
import type { SetValues } from '../sessions/types';
import type { Evidence } from '../skills/types';
import type { Day, Instant } from '../time/types';

export interface LogSet extends SetValues {
  id: string;
  /** Which of the session's blocks of this variation it was in, from 0. */
  block: number;
  row: number;
}

/** What one session did of one variation. */
export interface LogEntry {
  sessionId: string;
  startedAt: Instant;
  /** Null for the active session. */
  endedAt: Instant | null;
  day: Day;
  routineId: string | null;
  bodyWeightKg: number | null;
  /** The done sets, warm-ups included, in the order they were ticked. */
  sets: LogSet[];
  records: PersonalRecord[];
}

/** All that a variation's log amounts to, up to some point. Its size does not grow with the log. */
export interface VariationHistory {
  variationId: string;
  bests: Bests;
  /** The last few entries, oldest first. */
  recent: LogEntry[];
  lastByRoutine: Record<string, LogEntry>;
  /** The records from the week up to the last entry. */
  latestRecords: PersonalRecord[];
  /** The earliest workout that masters each skill step, by step id. */
  earned: Record<string, Evidence>;
}

/** By variation id. A variation that was never trained has no entry. */
export type Histories = ReadonlyMap<string, VariationHistory>;

/** A variation's finished history as seen from one session, which is itself left out. */
export interface Surroundings {
  before: VariationHistory;
  /** The entries after it, which the active session seldom has. */
  later: LogEntry[];
}

export type TrainedHistory = VariationHistory & { sessionCount: number };
export type TrainedHistories = ReadonlyMap<string, TrainedHistory>;
