import type { Catalogue, PlacedStep } from '../catalogue/catalogue';
import { OPEN_TARGETS } from '../routines/items';
import type { RoutineItem } from '../routines/types';
import { setsOfKind } from '../sessions/previous';
import type { SetValues, Targets } from '../sessions/types';
import { criterionAmount } from '../skills/criterion';
import type { Standings } from '../skills/standing';
import type { Instant } from '../time/types';
import { isAssistance } from '../units/weight';
import { doseFor, isStrengthHold } from './hold-dose';
import { lightestLoadKg, platedKg, stepLoadKg, type Lifter } from './loads';

/** What every suggestion for a routine knows about the trainee. */
export interface Trainee extends Lifter {
  catalogue: Catalogue;
  standings: Standings;
  now: Instant;
}

const MOST_STARTING_SETS = 5;
const BRIEF_BALANCE_SEC = 15;
const FEWEST_REPS_AT_TOP = 3;

/** 8 gives 5–8, 12 gives 8–12, 5 gives 3–5, and a single gives 1–3. */
function repRange(criterion: number, done: readonly number[]): Partial<Targets> {
  const top = Math.max(criterion, FEWEST_REPS_AT_TOP);
  const bottom = top === FEWEST_REPS_AT_TOP ? 1 : Math.floor((top * 2) / 3);
  return { targetReps: Math.min(bottom, ...done), targetRepsMax: top };
}

/** From the load last lifted, or else the step before's, or else the smallest jump. */
function weighted(
  { skill, step, number }: PlacedStep,
  done: SetValues[],
  trainee: Trainee,
): Partial<Targets> {
  const movement = trainee.catalogue.movement(step.variationId);
  const targetReps = Math.max(step.criterionValue, FEWEST_REPS_AT_TOP);
  const proven = skill.steps
    .slice(0, number - 1)
    .filter(({ criterionValue }) => criterionValue >= targetReps);
  const loads = [
    ...proven.map((earlier) => stepLoadKg(earlier, trainee) ?? 0),
    ...done.filter((set) => (set.reps ?? 0) >= targetReps).map((set) => set.weightKg ?? 0),
  ];
  const load = Math.max(lightestLoadKg(movement, trainee.unit), ...loads);
  return { targetReps, targetWeightKg: platedKg(load, movement, trainee.unit) };
}

/** Where training a step begins. Its criterion is the test at the end, not the first workout. */
export function startingTargets(placed: PlacedStep, trainee: Trainee): Targets {
  const { skill, step } = placed;
  const standing = trainee.standings.get(skill.id);
  const attempt = standing?.current?.step.id === step.id ? standing.lastAttempt : null;
  const done = setsOfKind(attempt?.sets ?? [], 'work').filter((set) => !isAssistance(set.weightKg));
  const amounts = done.flatMap((set) => criterionAmount(set, step) || []);
  const base = {
    ...OPEN_TARGETS,
    targetSets: Math.max(step.criterionSets, OPEN_TARGETS.targetSets),
  };

  if (step.criterionType === 'reps') {
    const isWeighted = step.bodyWeightShare !== null;
    return {
      ...base,
      ...(isWeighted ? weighted(placed, done, trainee) : repRange(step.criterionValue, amounts)),
    };
  }
  const half = Math.ceil(step.criterionValue / 2);
  const held = { ...base, targetHoldSec: half, targetWeightKg: stepLoadKg(step, trainee) };
  // A brief balance is learnt by many tries.
  const isBalance = trainee.catalogue.movement(step.variationId).exercise.category === 'balance';
  if (isBalance && step.criterionValue <= BRIEF_BALANCE_SEC)
    return { ...held, targetSets: Math.max(base.targetSets, MOST_STARTING_SETS) };
  if (!isStrengthHold(step.variationId, trainee.catalogue)) return held;
  const { sets, holdSec } = doseFor(amounts.length > 0 ? Math.max(...amounts) : half);
  const targetSets = Math.max(base.targetSets, Math.min(sets, MOST_STARTING_SETS));
  return { ...held, targetSets, targetHoldSec: holdSec };
}

type Start = Targets & Pick<RoutineItem, 'variationId' | 'targetsEditedAt' | 'weightEditedAt'>;

/** The part of a routine item that a step decides. */
export function startOfStep(placed: PlacedStep, trainee: Trainee): Start {
  const targets = startingTargets(placed, trainee);
  // A load has to win over the variation's unweighted history.
  const targetsEditedAt = targets.targetWeightKg === null ? null : trainee.now;
  return {
    ...targets,
    variationId: placed.step.variationId,
    targetsEditedAt,
    weightEditedAt: trainee.now,
  };
}
