import { groupBy, maxBy } from '../collections';
import { isAssistance } from '../units/weight';
import type { Best, Bests, Performance, PersonalRecord, RecordMetric } from './types';

/** The highest value, taken from unassisted sets where there are any. */
export function headlineOf<Mark extends Performance>(marks: readonly Mark[]): Mark | undefined {
  const heaviestFirst = [...marks].sort((a, b) => b.weightKg - a.weightKg);
  const unassisted = heaviestFirst.filter((mark) => !isAssistance(mark.weightKg));
  return maxBy(unassisted.length > 0 ? unassisted : heaviestFirst, (mark) => mark.value);
}

export interface HeadlineBest extends Best {
  metric: RecordMetric;
}

/** A variation's standing best for each metric that it has one for, baselines included. */
export function headlineBests(bests: Bests): HeadlineBest[] {
  const candidates: [RecordMetric, Best | null | undefined][] = [
    ['maxReps', headlineOf(bests.repsByLoad)],
    ['maxWeight', bests.weight],
    ['e1rm', bests.e1rm],
    ['maxHold', headlineOf(bests.holdsByLoad)],
  ];
  return candidates.flatMap(([metric, best]) => (best ? [{ ...best, metric }] : []));
}

/** One record for each variation and metric. */
export function bestRecords(records: readonly PersonalRecord[]): PersonalRecord[] {
  const groups = groupBy(records, (record) => `${record.metric} ${record.variationId}`);
  return [...groups.values()].flatMap((group) => headlineOf(group) ?? []);
}
