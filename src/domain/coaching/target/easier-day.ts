import { sumBy } from '../../collections';
import type { SetValues } from '../../sessions/types';
import { compareWeights } from '../../units/weight';
import { lighterKg } from '../loads';
import type { Situation, Target } from './types';
import { raiseTo, resize, topAmounts, topLoadKg, withAmount, withLoad } from './work-sets';

export const LONG_BREAK_DAYS = 21;
const VERY_LONG_BREAK_DAYS = 56;
export const STALLED_WORKOUTS = 3;

/** A workout this far below the one before was meant to be easy, which is no stall. */
const EASY_SHARE = 0.8;

function easier({ last, measure, movement, unit }: Situation, loadShare: number): SetValues[] {
  const lighter = last.map((set) =>
    (set.weightKg ?? 0) > 0
      ? withLoad(set, lighterKg(set.weightKg ?? 0, loadShare, movement, unit))
      : set,
  );
  if (topLoadKg(lighter) < topLoadKg(last)) return lighter;
  return resize(last, Math.max(1, last.length - 1)).map((set) =>
    withAmount(set, measure, Math.max(1, Math.round((set[measure] ?? 0) * 0.75))),
  );
}

function atOneLoad(workouts: readonly SetValues[][]): boolean {
  const loads = workouts.map(topLoadKg);
  return compareWeights(Math.max(...loads), Math.min(...loads)) === 0;
}

/** A load that has fallen short of its reps three times running. */
function keepsMissing({ workouts, measure, targets }: Situation): boolean {
  const latest = workouts.slice(-STALLED_WORKOUTS);
  const missed = (sets: SetValues[]): boolean =>
    topLoadKg(sets) > 0 && Math.min(...topAmounts(sets, measure)) < (targets?.targetReps ?? 0);
  return latest.length === STALLED_WORKOUTS && atOneLoad(latest) && latest.every(missed);
}

/** Three workouts in a row that did not beat the one before them. */
function hasLevelledOff({ workouts, measure }: Situation): boolean {
  const latest = workouts.slice(-STALLED_WORKOUTS - 1);
  const [first = 0, ...since] = latest.map((sets) => sumBy(topAmounts(sets, measure), Number));
  const level = (total: number): boolean => total <= first && total > first * EASY_SHARE;
  return since.length === STALLED_WORKOUTS && atOneLoad(latest) && since.every(level);
}

export function afterBreak(situation: Situation): Target | null {
  const { daysAway } = situation;
  if (daysAway < LONG_BREAK_DAYS) return null;
  const veryLong = daysAway >= VERY_LONG_BREAK_DAYS;
  const away = veryLong ? 'a long break' : `${Math.floor(daysAway / 7)} weeks away`;
  return {
    kind: 'easier',
    sets: easier(situation, veryLong ? 0.8 : 0.9),
    reason: `Easing back in after ${away}`,
  };
}

export function afterStall(situation: Situation): Target | null {
  if (!keepsMissing(situation) && !hasLevelledOff(situation)) return null;
  const { last, measure, targets } = situation;
  const eased = easier(situation, 0.9);
  // A single rep cannot be made any easier.
  if (eased.length === last.length && eased.every((set, index) => set === last[index])) return null;
  const reps = topLoadKg(eased) < topLoadKg(last) && measure === 'reps' && targets?.targetReps;
  const sets = reps ? raiseTo(eased, measure, reps) : eased;
  return { kind: 'easier', sets, reason: 'An easier day after three without progress' };
}
