import type { Day, Instant, Weekday } from '../time/types';
import type { Equipment } from '../catalogue/types';
import type { Unit } from '../units/types';

export const BAND_COLOURS = [
  'yellow',
  'orange',
  'red',
  'purple',
  'blue',
  'green',
  'grey',
  'black',
] as const;
export type BandColour = (typeof BAND_COLOURS)[number];

export interface Band {
  id: string;
  name: string;
  colour: BandColour;
  /** Positive. A set that uses the band gets it as negative weight. */
  assistanceKg: number;
}

export interface Settings {
  unit: Unit;
  defaultRestSec: number;
  restStartsMinimised: boolean;
  holdLeadInSec: number;
  /** Taken off a timed hold, for getting back to the phone. */
  holdReachSec: number;
  /** 0 leaves only the beeps for the start, the target and the previous best. */
  holdBeepEverySec: number;
}

/** At most one for each day. The latest is the body weight that Settings shows. */
export interface BodyWeightEntry {
  day: Day;
  weightKg: number;
}

/** The variation chosen for an exercise name in an imported file. */
export interface RememberedMatch {
  name: string;
  variationId: string;
  /** What the file's weights are, on an exercise that moves the body. */
  weights?: 'added' | 'assistance' | 'total';
}

/** The trainee's settings and small lists, each stored whole under its key. */
export interface Preferences {
  settings: Settings;
  bands: Band[];
  /** Notes that stay with a variation, by its id. */
  variationNotes: Record<string, string>;
  /** What the trainee last told the routine builder. */
  trainingSetup: { equipment: Equipment[]; minutes: number } | null;
  importMatches: RememberedMatch[];
  lastBackupAt: Instant | null;
  /** Explanations that are given only once. */
  seenHints: string[];
}

/** How the phone's region writes numbers and dates. */
export interface Region {
  decimalSeparator: string;
  groupingSeparator: string;
  weekStartsOn: Weekday;
  dateOrder: 'dmy' | 'mdy' | 'ymd';
  uses24HourClock: boolean;
  usesMetric: boolean;
}
