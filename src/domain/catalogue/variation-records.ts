import type { LogEntry } from '../history/types';
import { headlineBests, type HeadlineBest } from '../records/headline';
import { NO_BESTS, replay } from '../records/replay';
import type { Bests, RecordMetric } from '../records/types';
import { isUnloaded } from '../units/weight';
import type { Movement } from './catalogue';

interface StandingBest extends HeadlineBest {
  /** It was the first of its kind, and nothing has beaten it yet. */
  isBaseline: boolean;
}

export interface VariationRecords {
  bests: StandingBest[];
  /** Why a counted exercise that has bests has no estimated one-rep max. */
  noEstimate: 'no-body-weight' | 'no-fitting-set' | null;
}

function baselineOf(
  metric: RecordMetric,
  log: readonly LogEntry[],
  movement: Movement,
): HeadlineBest | undefined {
  for (const entry of log) {
    for (const set of entry.sets) {
      const { bests } = replay(NO_BESTS, { ...entry, sets: [set] }, movement);
      const first = headlineBests(bests).find((best) => best.metric === metric);
      if (first) return first;
    }
  }
  return undefined;
}

/** Whether the start of a log already holds all that `variationRecordsOf` looks for in it. */
export function settlesRecords(
  start: readonly LogEntry[],
  all: Bests,
  movement: Movement,
): boolean {
  if (all.weight && !all.e1rm) return false;
  return headlineBests(all).every(({ metric }) => baselineOf(metric, start, movement));
}

/** `log` is what the bests come from, oldest first: all of it, or a start that settles them. */
export function variationRecordsOf(
  all: Bests,
  log: readonly LogEntry[],
  movement: Movement,
): VariationRecords {
  const bests = headlineBests(all)
    .map((best) => {
      const first = baselineOf(best.metric, log, movement);
      const isBaseline =
        first?.sessionId === best.sessionId && first.setEntryId === best.setEntryId;
      return { ...best, isBaseline };
    })
    // The heaviest weight says nothing until some set has had one.
    .filter((best) => !(best.metric === 'maxWeight' && best.isBaseline && isUnloaded(best.value)));

  if (all.e1rm || !all.weight) return { bests, noEstimate: null };
  const lacksBodyWeight =
    movement.exercise.usesBodyWeight && log.some(({ bodyWeightKg }) => bodyWeightKg === null);
  return { bests, noEstimate: lacksBodyWeight ? 'no-body-weight' : 'no-fitting-set' };
}
