import type { Catalogue } from '../catalogue/catalogue';
import { maxBy } from '../collections';
import type { BodyWeightEntry, RememberedMatch } from '../settings/types';
import type { Unit } from '../units/types';
import { roundTo } from '../units/weight';
import type { DatedWorkout } from './date-workouts';
import { matchNames, type MatchedName } from './match/match-names';
import type { MovementMaker } from './match/new-movements';
import type { Question } from './questions';
import type { ImportChoices, WeightMeaning, WrittenWeight } from './types';
import { believableBodyWeight, mayIncludeBody, startsAtBodyWeight } from './weights';

export type SettledName = MatchedName & { weights: WeightMeaning };
export type SettledWorkout = DatedWorkout & { bodyWeightKg: number | null };

interface Settled {
  unit: Unit;
  names: SettledName[];
  workouts: SettledWorkout[];
}

/** What the phone can tell where the file does not. */
export interface Known {
  catalogue: Catalogue;
  remembered: readonly RememberedMatch[];
  /** Oldest first. */
  bodyWeights: readonly BodyWeightEntry[];
}

const lacksUnit = (weight: WrittenWeight | null): weight is WrittenWeight =>
  weight !== null && weight.unit === null && Boolean(weight.value);

/** Its example is a middling weight of the most loaded exercise, which the trainee will know. */
function askUnit(names: MatchedName[], workouts: readonly DatedWorkout[]): Question | null {
  const lifts = names.map(({ name, sets }) => ({
    name: name.text,
    weights: sets.map(({ weight }) => weight).filter(lacksUnit),
  }));
  const body = {
    name: 'your body weight',
    weights: workouts.map(({ bodyWeight }) => bodyWeight).filter(lacksUnit),
  };
  const { name, weights } = maxBy([...lifts, body], (one) => one.weights.length) ?? body;
  const example = weights[Math.floor(weights.length / 2)];
  return example ? { about: 'unit', name, value: roundTo(example.value, 100) } : null;
}

/** The file's own, or else the one logged by that day, or else the one given for the import. */
function withBodyWeights(
  workouts: readonly DatedWorkout[],
  logged: readonly BodyWeightEntry[],
  unit: Unit,
  givenKg: number | null,
): SettledWorkout[] {
  let passed = 0;
  return workouts.map((workout) => {
    while ((logged[passed]?.day ?? '9999') <= workout.day) passed++;
    const knownKg = logged[passed - 1]?.weightKg ?? givenKg;
    const nearestKg = knownKg ?? logged[0]?.weightKg ?? null;
    const ownKg = workout.bodyWeight && believableBodyWeight(workout.bodyWeight, unit, nearestKg);
    return { ...workout, bodyWeightKg: ownKg ?? knownKg };
  });
}

/** Decides what the fresh workouts' names and weights mean, or asks the next thing it needs to. */
export function settle(
  dated: Record<'fresh' | 'all', readonly DatedWorkout[]>,
  choices: ImportChoices,
  known: Known,
  maker: MovementMaker,
): Settled | Question {
  const matched = matchNames(dated, choices, known, maker);
  const unitQuestion = choices.unit ? null : askUnit(matched, dated.fresh);
  if (unitQuestion) return unitQuestion;
  const unit = choices.unit ?? 'kg';

  const heavy = mayIncludeBody(matched, unit);
  if (heavy.length > 0 && choices.weightsIncludeBody === undefined) {
    return { about: 'weightsIncludeBody', names: heavy.map(({ name }) => name.text) };
  }

  const workouts = withBodyWeights(
    dated.fresh,
    known.bodyWeights,
    unit,
    choices.bodyWeightKg ?? null,
  );
  const latestKg = workouts.at(-1)?.bodyWeightKg;
  const includesBody = (name: MatchedName) =>
    choices.weightsIncludeBody &&
    (heavy.includes(name) || (latestKg && startsAtBodyWeight(name, unit, latestKg)));
  const names = matched.map((name): SettledName => ({
    ...name,
    weights: name.weights ?? (includesBody(name) ? 'total' : 'added'),
  }));

  const totals = new Set(
    names.filter(({ weights }) => weights === 'total').map(({ name }) => name),
  );
  const lacksBodyWeight = workouts.some(
    ({ bodyWeightKg, blocks }) =>
      bodyWeightKg === null && blocks.some(({ name }) => totals.has(name)),
  );
  return lacksBodyWeight ? { about: 'bodyWeightKg' } : { unit, names, workouts };
}
