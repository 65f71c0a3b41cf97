import type { Catalogue } from '../catalogue/catalogue';
import { sumBy } from '../collections';
import { isWarmUp } from '../sessions/sets';
import type { RoutineItem } from './types';

const REP_SEC = 3;
const SET_UP_SEC = 10;
const USUAL_REPS = 8;

/** Every set at the top of its range, each followed by its rest. */
export function estimateMinutes(items: readonly RoutineItem[], catalogue: Catalogue): number {
  const seconds = sumBy(items, (item) => {
    const sides = catalogue.movement(item.variationId).variation.perSide ? 2 : 1;
    const reps = item.targetRepsMax ?? item.targetReps ?? USUAL_REPS;
    const sets = item.targetSets + item.setPlan.filter(isWarmUp).length;
    return sets * (SET_UP_SEC + sides * (item.targetHoldSec ?? reps * REP_SEC) + item.restSec);
  });
  return Math.ceil(seconds / 60);
}
