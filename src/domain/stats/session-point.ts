import type { Exercise } from '../catalogue/types';
import { maxBy, sumBy } from '../collections';
import type { LogEntry } from '../history/types';
import { headlineOf } from '../records/headline';
import { isHeavier } from '../records/replay';
import type { Performance, PersonalRecord } from '../records/types';
import { estimateMaxKg, lacksBodyWeight, volumeOf } from '../sessions/load';
import { isWarmUp, mainMeasure } from '../sessions/sets';
import type { Day } from '../time/types';
import type { Unit } from '../units/types';

/** A session's best set by one measure. */
export interface Peak extends Performance {
  record: boolean;
}

/** All that the charts need to know of what one session did of one variation. */
export interface SessionPoint {
  sessionId: string;
  day: Day;
  sets: number;
  reps: number;
  holdSec: number;
  /** Summed in each unit from the values as they are shown, so one is no multiple of the other. */
  volume: Record<Unit, number>;
  lacksBodyWeight: boolean;
  /** The most reps or seconds. */
  longest: Peak | null;
  /** Its value is the most reps or seconds at that weight. */
  heaviest: Peak | null;
  /** The estimated one-rep max, in kilograms. */
  strongest: Peak | null;
}

/** Null when it has nothing but warm-ups. */
export function pointOf(entry: LogEntry, exercise: Exercise): SessionPoint | null {
  const { sessionId, day, bodyWeightKg, records } = entry;
  const sets = entry.sets.filter((set) => !isWarmUp(set));
  if (sets.length === 0) return null;

  const amounts: Performance[] = [];
  const estimates: Performance[] = [];
  for (const set of sets) {
    const weightKg = set.weightKg ?? 0;
    const amount = set[mainMeasure(exercise)];
    const estimate = estimateMaxKg(set, exercise, bodyWeightKg);
    if (amount) amounts.push({ value: amount, weightKg });
    if (estimate !== null) estimates.push({ value: estimate, weightKg });
  }
  amounts.sort((a, b) => b.value - a.value);
  const heaviest = maxBy(amounts, ({ weightKg }) => weightKg);

  // A record at another load leaves the plotted set unmarked.
  const peak = (best: Performance | undefined, metric: PersonalRecord['metric']): Peak | null => {
    if (!best) return null;
    const { value, weightKg } = best;
    const record = records.some(
      (one) => one.metric === metric && one.value === value && one.weightKg === weightKg,
    );
    return { value, weightKg, record };
  };
  const volumeIn = (unit: Unit): number =>
    sumBy(sets, (set) => volumeOf(set, exercise, bodyWeightKg, unit));

  return {
    sessionId,
    day,
    sets: sets.length,
    reps: sumBy(sets, (set) => set.reps ?? 0),
    holdSec: sumBy(sets, (set) => set.holdSec ?? 0),
    volume: { kg: volumeIn('kg'), lb: volumeIn('lb') },
    lacksBodyWeight: lacksBodyWeight(exercise, bodyWeightKg),
    longest: peak(headlineOf(amounts), exercise.type === 'hold' ? 'maxHold' : 'maxReps'),
    heaviest: heaviest ? { ...heaviest, record: records.some(isHeavier) } : null,
    strongest: peak(headlineOf(estimates), 'e1rm'),
  };
}
