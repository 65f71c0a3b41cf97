import type { Exercise } from '../catalogue/types';
import type { FinishedSession, SetEntry } from '../sessions/types';
import type { Day, Instant } from '../time/types';
import type { Unit } from '../units/types';

export const DATE_ORDERS = ['dmy', 'mdy'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** The day under each order, or null where that order gives none. One at least is a day. */
export interface WrittenDate extends Record<DateOrder, Day | null> {
  text: string;
  secondOfDay: number | null;
  /** Null for local time. */
  offsetMinutes: number | null;
}

export interface WrittenWeight {
  value: number;
  unit: Unit | null;
  /** "BW + 50" and "+50" cannot include the body. */
  isAdded: boolean;
}

export interface SkippedRow {
  line: number;
  /** The row's exercise as written, or empty. */
  name: string;
  reason: string;
}

export type Traits = Pick<Exercise, 'type' | 'usesBodyWeight' | 'category'>;

/** What the app's own export says about an exercise, so that it can be made again. */
export interface Origin {
  exerciseId: string;
  variationId: string;
  exerciseName: string;
  variationName: string;
  assisted: boolean;
}

/** An exercise as the file names it. */
export interface SourceName {
  key: string;
  text: string;
  traits: Partial<Traits>;
  origin: Origin | null;
  /** Its sheet has one column for reps and seconds alike. */
  repsMayBeSeconds: boolean;
}

export interface SourceSet {
  line: number;
  number: number | null;
  weight: WrittenWeight | null;
  doneAfterSec: number | null;
  values: Omit<SetEntry, 'id' | 'weightKg' | 'doneAt'>;
}

export interface SourceBlock {
  name: SourceName;
  number: number | null;
  group: string | null;
  restSec: number | null;
  notes: string[];
  sets: SourceSet[];
}

export interface SourceWorkout {
  id: string | null;
  title: string;
  start: WrittenDate;
  end: WrittenDate | null;
  /** Where the file gives the day apart from the start. */
  date: WrittenDate | null;
  durationSec: number | null;
  bodyWeight: WrittenWeight | null;
  notes: string[];
  blocks: SourceBlock[];
}

/** All that a file says, before any question is answered or any name matched. */
export interface SourceLog {
  /** "Strong" or "a spreadsheet". */
  source: string;
  /** The app's own export, whose values need no second opinion. */
  exact: boolean;
  workouts: SourceWorkout[];
  skipped: SkippedRow[];
}

export const WEIGHT_MEANINGS = ['added', 'assistance', 'total'] as const;
/** What the file's weights are on an exercise that moves the body. */
export type WeightMeaning = (typeof WEIGHT_MEANINGS)[number];

/** A variation of the catalogue, or only its exercise where the step is not known. */
export type KnownTarget = { variationId: string } | { exerciseId: string };

export interface Match {
  /** Traits make it a new exercise. */
  target: KnownTarget | Traits;
  weights?: WeightMeaning;
}

/** The trainee's answers, and the matches that they changed. */
export interface ImportChoices {
  dateOrder?: DateOrder;
  unit?: Unit;
  weightsIncludeBody?: boolean;
  bodyWeightKg?: number;
  /** For workouts that the file and the log both have, with different sets or notes. */
  differences?: 'follow' | 'add' | 'keep';
  /** The keys of deleted workouts that are to be imported again. */
  broughtBack?: readonly string[];
  /** By the key of the name. */
  matches?: ReadonlyMap<string, Match>;
}

export type ImportedSession = FinishedSession &
  Required<Pick<FinishedSession, 'importKey' | 'importId' | 'importMarks'>>;

/** An import that can still be undone. */
export interface PastImport {
  id: string;
  fileName: string;
  importedAt: Instant;
  workouts: number;
  /** How many of the log's workouts it changed. */
  updated: number;
  sets: number;
  /** The imports whose workouts it changed, which cannot be undone before it is. */
  buildsOnIds: string[];
  madeVariationIds: string[];
}
