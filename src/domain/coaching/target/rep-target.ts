import { movementName } from '../../catalogue/movement-name';
import { neighbourOf } from '../../catalogue/neighbours';
import { maxBy } from '../../collections';
import { LIMITS } from '../../limits';
import type { SetValues } from '../../sessions/types';
import { compareWeights } from '../../units/weight';
import { heavierKg } from '../loads';
import { attempt, cameWithin } from './attempt';
import { afterStall } from './easier-day';
import type { Situation, Target } from './types';
import { changeTopSets, raiseTo, topAmounts, topLoadKg, withAmount, withLoad } from './work-sets';

/** Where an assisted exercise without a range gives up some of its help. */
const ASSISTED_RANGE = { bottom: 5, top: 8 };

function rangeOf({ targets, last, openSteps }: Situation): { bottom: number; top: number } {
  const loadKg = topLoadKg(last);
  const bottom = targets?.targetReps || null;
  if (loadKg === 0) {
    // The range stretches to the criterion, or the step would never be mastered.
    const criterion = openSteps.find(({ step }) => step.bodyWeightShare === null)?.step
      .criterionValue;
    return {
      bottom: bottom ?? 1,
      top: Math.max(targets?.targetRepsMax ?? LIMITS.reps.max, criterion ?? 0),
    };
  }
  if (bottom !== null) return { bottom, top: targets?.targetRepsMax ?? bottom };
  const most = Math.max(...topAmounts(last, 'reps'));
  return loadKg < 0 ? ASSISTED_RANGE : { bottom: most, top: most };
}

/** A set with a band goes to the trainee's next lighter band, and from the lightest to none. */
export function nextLoad(set: SetValues, { bands, movement, unit }: Situation): SetValues {
  if (!set.band) return withLoad(set, heavierKg(set.weightKg ?? 0, movement, unit));
  const lighter = bands.filter((band) => compareWeights(-band.assistanceKg, set.weightKg) > 0);
  const band = maxBy(lighter, ({ assistanceKg }) => assistanceKg);
  if (!band) return withLoad(set, 0);
  return { ...set, weightKg: -band.assistanceKg, band: { name: band.name, colour: band.colour } };
}

function atTop(situation: Situation, { bottom, top }: ReturnType<typeof rangeOf>): Target | null {
  const { last, movement, catalogue } = situation;
  const loadKg = topLoadKg(last);
  const achieved = top > bottom ? 'Top of the range' : 'Every rep made';
  const takesWeight = catalogue
    .stepsUsing(movement.variation.id)
    .some(({ step }) => step.bodyWeightShare);
  if (loadKg !== 0 || takesWeight) {
    const sets = changeTopSets(last, (set) => withAmount(nextLoad(set, situation), 'reps', bottom));
    return {
      kind: 'load',
      sets,
      reason: `${achieved}, so ${loadKg < 0 ? 'less assistance' : 'more load'}`,
    };
  }
  const harder = neighbourOf(movement.variation.id, 1, catalogue);
  return harder ? { kind: 'stay', sets: last, reason: `Ready for ${movementName(harder)}` } : null;
}

/** Double progression: reps rise within the range, and at its top the exercise gets harder. */
export function repTarget(situation: Situation): Target {
  const { last } = situation;
  const range = rangeOf(situation);
  const amounts = topAmounts(last, 'reps');
  const weakest = Math.min(...amounts);
  const tryStep = attempt(situation, (step) => cameWithin(1, step, situation));
  const chosen =
    weakest >= range.top
      ? (tryStep ?? atTop(situation, range))
      : (afterStall(situation) ?? tryStep);
  if (chosen) return chosen;

  if (topLoadKg(last) > 0 && situation.targets?.targetReps === range.top) {
    return {
      kind: 'add',
      sets: raiseTo(last, 'reps', range.top),
      reason: 'The same load, until every rep is made',
    };
  }
  const weak = amounts.filter((amount) => amount === weakest).length;
  const where =
    weak === amounts.length ? 'than last time' : `on your weakest ${weak > 1 ? 'sets' : 'set'}`;
  const sets = raiseTo(last, 'reps', Math.min(weakest + 1, LIMITS.reps.max));
  return { kind: 'add', sets, reason: `One more rep ${where}` };
}
