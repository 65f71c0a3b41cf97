import type { Movement } from '../catalogue/catalogue';
import { estimateMaxKg } from '../sessions/load';
import { isWarmUp, mainMeasure } from '../sessions/sets';
import type { SetValues } from '../sessions/types';
import type { Day } from '../time/types';
import { compareWeights, isUnloaded } from '../units/weight';
import type { Best, Bests, PersonalRecord, RecordMetric } from './types';

/** Estimates from different rep counts land a hair apart when they are really equal. */
const SMALLEST_E1RM_GAIN_KG = 0.15;

export const NO_BESTS: Bests = { repsByLoad: [], holdsByLoad: [], weight: null, e1rm: null };

/** One workout's done sets of one variation, in the order they were ticked. */
interface Effort {
  sessionId: string;
  day: Day;
  bodyWeightKg: number | null;
  sets: readonly (SetValues & { id: string })[];
}

/** The most reps or seconds at this weight or heavier. */
export function bestAtLoad(byLoad: readonly Best[], weightKg: number | null): Best | undefined {
  return byLoad.filter((best) => compareWeights(best.weightKg, weightKg) >= 0).at(-1);
}

function withBest(byLoad: readonly Best[], best: Best): Best[] {
  const heavier = byLoad.filter((other) => compareWeights(other.weightKg, best.weightKg) > 0);
  return [...heavier, best, ...byLoad.filter((other) => other.value > best.value)];
}

/** The one place that decides what a record is. */
export function replay(
  before: Bests,
  effort: Effort,
  { exercise, variation }: Movement,
): { bests: Bests; records: PersonalRecord[] } {
  const bests = { ...before };
  const records: PersonalRecord[] = [];
  const { sessionId, day } = effort;

  for (const set of effort.sets) {
    const amount = set[mainMeasure(exercise)] ?? 0;
    if (isWarmUp(set) || amount < 1) continue;
    const weightKg = set.weightKg ?? 0;

    // With nothing to beat, the new best is a baseline and no record.
    const achieve = (metric: RecordMetric, value: number, old: Best | null | undefined): Best => {
      const best = { value, weightKg, sessionId, setEntryId: set.id, day };
      if (old) {
        const beaten = { value: old.value, weightKg: old.weightKg };
        records.push({ ...best, variationId: variation.id, metric, beaten });
      }
      return best;
    };

    if (exercise.type === 'hold') {
      const rival = bestAtLoad(bests.holdsByLoad, weightKg);
      if (amount > (rival?.value ?? 0)) {
        const best = achieve('maxHold', amount, rival ?? bests.holdsByLoad[0]);
        bests.holdsByLoad = withBest(bests.holdsByLoad, best);
      }
      continue;
    }

    const rival = bestAtLoad(bests.repsByLoad, weightKg);
    if (!rival) bests.weight = achieve('maxWeight', weightKg, bests.weight);
    if (amount > (rival?.value ?? 0)) {
      bests.repsByLoad = withBest(bests.repsByLoad, achieve('maxReps', amount, rival));
    }

    const estimate = estimateMaxKg(set, exercise, effort.bodyWeightKg);
    if (estimate !== null && estimate - (bests.e1rm?.value ?? -Infinity) >= SMALLEST_E1RM_GAIN_KG) {
      // Without added weight, a higher estimate only repeats the rep record or a heavier body.
      bests.e1rm = achieve('e1rm', estimate, isUnloaded(weightKg) ? null : bests.e1rm);
    }
  }
  return { bests, records };
}

/** Whether it was set with more weight, or less assistance, than the best that it beat. */
export function isHeavier({ metric, weightKg, beaten }: PersonalRecord): boolean {
  return metric !== 'e1rm' && compareWeights(weightKg, beaten.weightKg) > 0;
}
