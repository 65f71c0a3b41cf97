import type { Movement } from '../catalogue/catalogue';
import type { Format } from '../format/format';
import { describeAmount } from '../sessions/describe-set';
import { isAssistance, isUnloaded } from '../units/weight';
import { isHeavier } from './replay';
import type { Performance, PersonalRecord, RecordMetric } from './types';

export const METRIC_NAMES: Record<RecordMetric, string> = {
  maxReps: 'Most reps',
  maxWeight: 'Heaviest weight',
  e1rm: 'Estimated one-rep max',
  maxHold: 'Longest hold',
};

/** "+20 kg", "100 kg" or "body weight". */
export function describeLoad(weightKg: number, movement: Movement, format: Format): string {
  const { exercise, variation } = movement;
  if (!isUnloaded(weightKg)) return format.load(weightKg, exercise.usesBodyWeight);
  return exercise.usesBodyWeight && !variation.assisted ? 'body weight' : 'no added weight';
}

interface PerformanceWords {
  /** "6 reps", "+20 kg" or "12 s". */
  value: string;
  /** "at +20 kg", for reps and holds. */
  load: string | null;
}

export function describePerformance(
  { metric, value, weightKg }: Performance & { metric: RecordMetric },
  movement: Movement,
  format: Format,
): PerformanceWords {
  if (metric === 'e1rm') return { value: format.estimate(value), load: null };
  const load = describeLoad(weightKg, movement, format);
  if (metric === 'maxWeight') return { value: load, load: null };
  const amount = describeAmount(value, metric === 'maxReps' ? 'reps' : 'holdSec');
  return { value: amount, load: `at ${load}` };
}

interface RecordWords extends PerformanceWords {
  /** "Most reps", "Less assistance" or "First unassisted". */
  name: string;
  /** "was 5 reps". */
  was: string;
  /** All of it: "Most reps: 6 reps at +20 kg, was 5 reps". */
  sentence: string;
  /** "Best 1RM: 112 kg". */
  brief: string;
}

function recordName(record: PersonalRecord, { variation }: Movement): string {
  const { metric, weightKg, beaten } = record;
  if (!isHeavier(record)) return METRIC_NAMES[metric];
  if (!isAssistance(beaten.weightKg)) {
    return metric === 'maxHold' ? 'Heaviest hold' : METRIC_NAMES[metric];
  }
  return isAssistance(weightKg) || variation.assisted ? 'Less assistance' : 'First unassisted';
}

export function describeRecord(
  record: PersonalRecord,
  movement: Movement,
  format: Format,
): RecordWords {
  const now = describePerformance(record, movement, format);
  const before = describePerformance({ ...record, ...record.beaten }, movement, format);
  const name = recordName(record, movement);
  const was = `was ${before.value}${before.load === now.load ? '' : ` ${before.load}`}`;
  const result = now.load ? `${now.value} ${now.load}` : now.value;
  const brief = `${abbreviateRecord(record)}: ${result}`;
  return { ...now, name, was, sentence: `${name}: ${result}, ${was}`, brief };
}

/** Fits under a set's previous values. */
export function abbreviateRecord(record: PersonalRecord): string {
  const { metric, beaten } = record;
  if (metric === 'e1rm') return 'Best 1RM';
  if (!isHeavier(record)) {
    return metric === 'maxReps' ? 'Most reps' : 'Longest';
  }
  return isAssistance(beaten.weightKg) ? 'Less help' : 'Heaviest';
}
