import type { Day } from '../time/types';

export type RecordMetric = 'maxReps' | 'maxWeight' | 'e1rm' | 'maxHold';

export interface Performance {
  /** Reps, seconds or kilograms, by metric. */
  value: number;
  /** The set's added weight. */
  weightKg: number;
}

/** A standing best, and the set that it comes from. */
export interface Best extends Performance {
  sessionId: string;
  setEntryId: string;
  day: Day;
}

/** All that later sets have to be compared with. */
export interface Bests {
  /** Heaviest first, each with more reps than every heavier one. */
  repsByLoad: Best[];
  /** The same for seconds held. */
  holdsByLoad: Best[];
  weight: Best | null;
  e1rm: Best | null;
}

/** A set that was a record at the time. */
export interface PersonalRecord extends Best {
  variationId: string;
  metric: RecordMetric;
  beaten: Performance;
}
