import type { Catalogue } from '../catalogue/catalogue';
import type { Unit } from '../units/types';
import { lacksBodyWeight, volumeOf } from './load';
import { allSets, counts, isWarmUp } from './sets';
import type { FinishedSession, Session } from './types';

interface Totals {
  sets: number;
  reps: number;
  holdSec: number;
  /** In the unit asked for. */
  volume: number;
  /** The volume leaves out the body, because the session has no body weight. */
  lacksBodyWeight: boolean;
}

export function totalsOf(session: Session, catalogue: Catalogue, unit: Unit): Totals {
  const totals: Totals = { sets: 0, reps: 0, holdSec: 0, volume: 0, lacksBodyWeight: false };
  for (const block of session.blocks) {
    const { exercise } = catalogue.movement(block.variationId);
    for (const set of block.sets.filter(counts)) {
      totals.sets += 1;
      totals.reps += set.reps ?? 0;
      totals.holdSec += set.holdSec ?? 0;
      totals.volume += volumeOf(set, exercise, session.bodyWeightKg, unit);
      totals.lacksBodyWeight ||= lacksBodyWeight(exercise, session.bodyWeightKg);
    }
  }
  return totals;
}

/** Warm-ups are left out, as in every total. */
export function setProgress(session: Session): { done: number; planned: number } {
  const sets = allSets(session).filter((set) => !isWarmUp(set));
  return { done: sets.filter(counts).length, planned: sets.length };
}

export function durationSec(session: Pick<FinishedSession, 'startedAt' | 'endedAt'>): number {
  return Math.round((session.endedAt - session.startedAt) / 1000);
}

/** What deleting the workout would lose, so warm-ups count too. */
export const tickedCount = (session: Session): number =>
  allSets(session).filter(({ done }) => done).length;
