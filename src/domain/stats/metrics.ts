import type { Exercise } from '../catalogue/types';
import type { TrainedHistories } from '../history/types';
import { isUnloaded } from '../units/weight';
import type { SessionPoint } from './session-point';

export const METRIC_LABELS = {
  reps: 'Best reps',
  weight: 'Best weight',
  e1rm: 'Estimated one-rep max',
  hold: 'Best hold',
  volume: 'Weekly volume',
};
export type Metric = keyof typeof METRIC_LABELS;

export const FEWEST_SESSIONS = 2;

export const isLoaded = ({ heaviest }: SessionPoint): boolean =>
  !isUnloaded(heaviest?.weightKg ?? 0);

/** A hold has no reps to count, and a weight only once one was logged with it. */
export function metricsFor({ type }: Exercise, points: readonly SessionPoint[]): Metric[] {
  if (type !== 'hold') return ['reps', 'weight', 'e1rm', 'volume'];
  return points.some(isLoaded) ? ['hold', 'weight'] : ['hold'];
}

/** Someone who trains with weight or assistance progresses by it, while their reps stay level. */
export function usefulMetric({ type }: Exercise, points: readonly SessionPoint[]): Metric {
  if (type === 'hold') return 'hold';
  const latest = points.slice(-FEWEST_SESSIONS);
  return latest.length > 0 && latest.every(isLoaded) ? 'weight' : 'reps';
}

/** The one with most sessions, and of those the one with most new records. */
export function usefulVariation(histories: TrainedHistories): string | null {
  const [staple] = [...histories.values()].sort(
    (a, b) => b.sessionCount - a.sessionCount || b.latestRecords.length - a.latestRecords.length,
  );
  return staple?.variationId ?? null;
}
