import type { SetValues, Targets } from '../sessions/types';
import type { Instant } from '../time/types';

export interface RoutineItem extends Targets {
  id: string;
  variationId: string;
  restSec: number;
  /** Neighbouring items with the same id are a pair or circuit. */
  groupId: string | null;
  note: string;
  /** Targets edited after the routine's last workout win over that workout's values. */
  targetsEditedAt: Instant | null;
  /** The same for the weight alone, so that a change of sets or reps keeps the load reached. */
  weightEditedAt: Instant | null;
  /**
   * The rows of the workout that it was saved from, which carry what targets cannot: warm-ups,
   * set kinds, bands and sides. Empty for an item made any other way.
   */
  setPlan: SetValues[];
}

export interface Routine {
  id: string;
  name: string;
  notes: string;
  items: RoutineItem[];
  createdAt: Instant;
  updatedAt: Instant;
}
