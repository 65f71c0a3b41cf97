import { clamp, LIMITS } from '../../limits';
import { compareWeights } from '../../units/weight';
import { doseFor, isStrengthHold, LONGEST_DOSED_SEC } from '../hold-dose';
import { attempt, cameWithin } from './attempt';
import { afterStall, STALLED_WORKOUTS } from './easier-day';
import { nextLoad } from './rep-target';
import type { Situation, Target } from './types';
import { raiseTo, resize, topAmounts, topLoadKg, topSets, withAmount } from './work-sets';

/** Doses stay below the best hold, so without a test now and then it could never rise. */
const DOSES_BETWEEN_TESTS = 2;

/** The share of a best hold that can be repeated for several sets. */
const REPEATABLE_SHARE = 0.8;

/** From this best hold on, an assisted one takes less help. */
const EASY_WITH_HELP_SEC = 20;

function strengthHold(situation: Situation): Target {
  const { workouts, last } = situation;
  const loadKg = topLoadKg(last);
  const holds = workouts
    .filter((sets) => compareWeights(topLoadKg(sets), topLoadKg(workouts.at(-1) ?? last)) === 0)
    .map((sets) => topAmounts(sets, 'holdSec'));
  const bestSec = Math.max(...holds.flat());
  const nextBestSec = bestSec + Math.max(1, Math.round(bestSec / 6));
  const dosed = ({ sets, holdSec }: ReturnType<typeof doseFor>) =>
    resize(topSets(last), sets).map((set) => withAmount(set, 'holdSec', holdSec));

  if (loadKg < 0 && bestSec >= EASY_WITH_HELP_SEC) {
    const sets = dosed(doseFor(EASY_WITH_HELP_SEC / 2)).map((set) => nextLoad(set, situation));
    return { kind: 'load', sets, reason: `You have held ${bestSec} s, so less assistance` };
  }

  const dose = doseFor(bestSec);
  const wasHard = (seconds: number[]): boolean =>
    Math.max(...seconds) >= Math.min(dose.holdSec + 1, bestSec);
  // Equal sets only show that a target was met, not how much was left.
  const foundLimit = (seconds: number[]): boolean =>
    wasHard(seconds) && (seconds.length === 1 || new Set(seconds).size > 1);
  const tryStep = attempt(situation, (step) =>
    step.criterionSets === 1
      ? nextBestSec >= step.criterionValue
      : bestSec * REPEATABLE_SHARE >= step.criterionValue || cameWithin(1, step, situation),
  );
  const chosen =
    (holds.slice(-STALLED_WORKOUTS).every(wasHard) ? afterStall(situation) : null) ?? tryStep;
  if (chosen) return chosen;

  if (holds.slice(-DOSES_BETWEEN_TESTS).some(foundLimit) && dose.holdSec < bestSec) {
    return {
      kind: 'dose',
      sets: dosed(dose),
      reason: `Short of failure, from your best of ${bestSec} s`,
    };
  }
  const sets = dosed(dose).map((set, index) =>
    index === 0 ? withAmount(set, 'holdSec', nextBestSec) : set,
  );
  return { kind: 'test', sets, reason: 'A test: hold set 1 for as long as your form lasts' };
}

/** A balance or a long hold grows by a sixth, from 1 to 5 seconds at a time. */
function growingHold(situation: Situation): Target {
  const { last } = situation;
  const weakest = Math.min(...topAmounts(last, 'holdSec'));
  const gain = clamp(Math.round(weakest / 6), { min: 1, max: 5 });
  return (
    afterStall(situation) ??
    attempt(situation, (step) => cameWithin(gain, step, situation)) ?? {
      kind: 'add',
      sets: raiseTo(last, 'holdSec', Math.min(weakest + gain, LIMITS.holdSec.max)),
      reason: `${gain} s more than last time’s shortest hold`,
    }
  );
}

export function holdTarget(situation: Situation): Target {
  const { movement, catalogue, last } = situation;
  const isShort = Math.min(...topAmounts(last, 'holdSec')) <= LONGEST_DOSED_SEC;
  return isShort && isStrengthHold(movement.variation.id, catalogue)
    ? strengthHold(situation)
    : growingHold(situation);
}
