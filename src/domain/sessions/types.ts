import type { BandColour } from '../settings/types';
import type { Day, Instant } from '../time/types';

export const SET_KINDS = ['work', 'warmup', 'drop', 'failure'] as const;
export type SetKind = (typeof SET_KINDS)[number];

export interface Sides {
  left: number | null;
  right: number | null;
}

/** What a set is apart from having been done: the part that cloning and pre-filling copy. */
export interface SetValues {
  kind: SetKind;
  reps: number | null;
  /** Added weight, negative for assistance. Blank counts as 0. */
  weightKg: number | null;
  holdSec: number | null;
  /** Each side's own number. `reps`, or `holdSec` for a hold, then has the weaker one. */
  sides?: Sides;
  /** A copy, so that editing the band leaves history alone. */
  band?: { name: string; colour: BandColour };
}

export interface SetEntry extends SetValues {
  /** Unique within its session. */
  id: string;
  done: boolean;
  /** When it was ticked in a live workout. Sets without it count after those, in row order. */
  doneAt?: Instant;
  /** Effort from 1 to 10. */
  rpe?: number;
}

export interface Targets {
  targetSets: number;
  /** The bottom of the range, when there is a top. */
  targetReps: number | null;
  targetRepsMax: number | null;
  targetHoldSec: number | null;
  targetWeightKg: number | null;
}

export interface Block {
  /** Unique within its session. */
  id: string;
  variationId: string;
  /** Null follows the default in Settings, and 0 means no rest. */
  restSec: number | null;
  targets: Targets | null;
  note: string;
  /** Neighbouring blocks with the same id are a pair or circuit. */
  groupId: string | null;
  /** The routine item that it was started from. */
  routineItemId: string | null;
  sets: SetEntry[];
}

export interface Rest {
  endsAt: Instant;
  durationSec: number;
  /** The set whose tick started it. */
  afterSetId: string;
}

export interface HoldRun {
  setId: string;
  /** When the lead-in ends and the hold begins. */
  startsAt: Instant;
  targetSec: number | null;
  side: keyof Sides | null;
  /** The left side's result, while the right side is timed. */
  leftSec: number | null;
}

/** Stored in the session, so that a tick and the rest it starts are one write. */
export interface SessionTimers {
  rest: Rest | null;
  restMinimised: boolean;
  hold: HoldRun | null;
}

interface SessionBase {
  id: string;
  title: string;
  notes: string;
  startedAt: Instant;
  /** The local day on which it started, which a later change of time zone does not move. */
  day: Day;
  bodyWeightKg: number | null;
  sourceRoutineId: string | null;
  clonedFromSessionId: string | null;
  blocks: Block[];
}

export interface ActiveSession extends SessionBase {
  status: 'active';
  endedAt: null;
  timers: SessionTimers;
}

export interface FinishedSession extends SessionBase {
  status: 'finished';
  endedAt: Instant;
  /** Recognises an imported workout in a later file, whatever was edited since. ASCII. */
  importKey?: string;
  /** The import that brought it in or last updated it, for undoing that import. */
  importId?: string;
  importMarks?: ImportMarks;
  /** What it was before each import that updated it, latest first. */
  beforeImports?: EarlierVersion[];
}

/** What a file said of a workout, so that a later file shows what has changed. */
export interface ImportMarks {
  digest: string;
  /** By set id. */
  sets: Record<string, string>;
  /** One for each line. */
  notes: string[];
}

export type EarlierVersion = Pick<FinishedSession, 'notes' | 'blocks' | 'importId' | 'importMarks'>;

export type Session = ActiveSession | FinishedSession;
