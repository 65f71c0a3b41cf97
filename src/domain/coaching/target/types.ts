import type { Catalogue, Movement, PlacedStep } from '../../catalogue/catalogue';
import type { Measure } from '../../sessions/sets';
import type { SetValues, Targets } from '../../sessions/types';
import type { Band } from '../../settings/types';
import type { Lifter } from '../loads';

export interface Target {
  kind: 'add' | 'load' | 'stay' | 'dose' | 'test' | 'attempt' | 'easier';
  /** The work sets. Warm-ups and drop sets are left as they are. */
  sets: SetValues[];
  reason: string;
}

/** What the rules for one block go by. */
export interface Situation extends Lifter {
  catalogue: Catalogue;
  bands: readonly Band[];
  movement: Movement;
  measure: Measure;
  targets: Targets | null;
  /** The work sets of the workouts that today's follows on from, oldest first. */
  workouts: SetValues[][];
  /** The last of those, at loads that plates can make and with as many sets as today's. */
  last: SetValues[];
  daysAway: number;
  /** The steps on this variation that lie above the highest mastered one of their skill. */
  openSteps: PlacedStep[];
}
