import type { Catalogue, Movement } from '../../catalogue/catalogue';
import { groupBy } from '../../collections';
import type { RememberedMatch } from '../../settings/types';
import type { ImportChoices, Match, WeightMeaning } from '../types';
import type { SourceName, SourceSet, SourceWorkout } from '../types';
import { leavesStepOpen, matchName, mentionsAssistance } from './match-name';
import type { MovementMaker } from './new-movements';
import { suggestTraits } from './traits';

export interface MatchedName {
  name: SourceName;
  sets: SourceSet[];
  /** With those of workouts imported earlier, so that a later export is read as the first was. */
  everySet: SourceSet[];
  target: Match['target'];
  movement: Movement;
  /** How much it needed a look before the trainee changed anything: 0 for a sure match. */
  doubt: number;
  /** Null while only the answer about body weight can tell. */
  weights: WeightMeaning | null;
}

interface Known {
  catalogue: Catalogue;
  remembered: readonly RememberedMatch[];
}

function suggest(name: SourceName, sets: SourceSet[], { catalogue, remembered }: Known): Match {
  const earlier = remembered.find((match) => match.name === name.key);
  if (earlier && catalogue.findMovement(earlier.variationId)) {
    return { target: { variationId: earlier.variationId }, weights: earlier.weights };
  }
  // "Squats" could be a barbell's, but not when none of them has a weight.
  const unloaded = !name.origin && sets.every(({ weight, values }) => !weight && values.reps);
  const found =
    matchName(name, catalogue) ??
    (unloaded ? matchName({ ...name, text: `bodyweight ${name.text}` }, catalogue) : null);
  // A counted "Front lever" is another exercise than the hold, where its reps would never show.
  const measure = found?.exercise.type === 'hold' ? 'holdSec' : 'reps';
  const isMeasured =
    name.origin !== null ||
    (measure === 'holdSec' && name.repsMayBeSeconds) ||
    sets.some(({ values }) => values[measure]);
  if (!found || !isMeasured) return { target: suggestTraits(name, sets) };
  const { exercise, variation } = found;
  return {
    target: leavesStepOpen(name, exercise)
      ? { exerciseId: exercise.id }
      : { variationId: variation.id },
  };
}

function doubtOf({ target }: Match): number {
  if ('exerciseId' in target) return 2;
  return 'type' in target ? 1 : 0;
}

function meaningOf(name: SourceName, match: Match, movement: Movement): WeightMeaning | null {
  if (!movement.exercise.usesBodyWeight) return 'added';
  if (match.weights) return match.weights;
  // The word "assisted" in a name that nothing matched proves nothing.
  if (name.origin || 'type' in match.target) return 'added';
  return movement.variation.assisted || mentionsAssistance(name.text) ? 'assistance' : null;
}

function setsByName(workouts: readonly SourceWorkout[]): Map<SourceName, SourceSet[]> {
  const byName = groupBy(
    workouts.flatMap(({ blocks }) => blocks),
    ({ name }) => name,
  );
  return new Map([...byName].map(([name, blocks]) => [name, blocks.flatMap(({ sets }) => sets)]));
}

/** Each name with what it becomes: those that need a look first, and then the most used. */
export function matchNames(
  { fresh, all }: Record<'fresh' | 'all', readonly SourceWorkout[]>,
  choices: ImportChoices,
  known: Known,
  maker: MovementMaker,
): MatchedName[] {
  const inFile = setsByName(all);
  return [...(fresh.length === all.length ? inFile : setsByName(fresh))]
    .map(([name, sets]) => {
      const everySet = inFile.get(name) ?? sets;
      const suggested = suggest(name, everySet, known);
      const match = choices.matches?.get(name.key) ?? suggested;
      const { target } = match;
      const movement = 'type' in target ? maker.make(name, sets, target) : maker.find(target);
      return {
        name,
        sets,
        everySet,
        target,
        movement,
        doubt: doubtOf(suggested),
        weights: meaningOf(name, match, movement),
      };
    })
    .sort((a, b) => b.doubt - a.doubt || b.sets.length - a.sets.length);
}
