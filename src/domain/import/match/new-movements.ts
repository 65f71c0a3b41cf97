import type { Catalogue, Movement } from '../../catalogue/catalogue';
import { exerciseNameClash, nameKey } from '../../catalogue/names';
import { newExercise, newVariation } from '../../catalogue/new-entries';
import { STANDARD_VARIATION, type Exercise, type Variation } from '../../catalogue/types';
import { usualVariation } from '../../catalogue/usual-variation';
import { MAX_NAME_LENGTH } from '../../limits';
import type { NewId } from '../../new-id';
import { remember } from '../../remember';
import type { Instant } from '../../time/types';
import { clip } from '../read/text';
import type { KnownTarget, SourceName, SourceSet, Traits } from '../types';
import { assistedTwin, findOriginExercise } from './match-name';
import { isUnspecified, UNSPECIFIED } from './unspecified';

/** Makes the user exercises and variations that one import needs, each once. */
export interface MovementMaker {
  make: (name: SourceName, sets: readonly SourceSet[], traits: Traits) => Movement;
  find: (target: KnownTarget) => Movement;
  /** Where an assisted set goes when it has no weight, so that it never passes for unassisted. */
  unmeasured: (movement: Movement) => Variation;
}

export function createMovementMaker(
  catalogue: Catalogue,
  newId: NewId,
  now: Instant,
): MovementMaker {
  const exercisesByOrigin = new Map<string, Exercise>();
  const twins = new Map<string, Variation>();
  const nextOrders = new Map<string, number>();
  const madeNames = new Set<string>();
  let lastNumber = 1;

  /** A loaded "Squat" matches nothing for sure, yet the catalogue has that name. */
  function freeName(wanted: string): string {
    for (let tries = 0; ; tries++) {
      const ending = ['', ' (imported)'][tries] ?? ` (imported ${++lastNumber})`;
      const name = clip(wanted, MAX_NAME_LENGTH - ending.length) + ending;
      if (madeNames.has(nameKey(name)) || exerciseNameClash(catalogue, name)) continue;
      madeNames.add(nameKey(name));
      return name;
    }
  }

  function addVariation({ id }: Exercise, name: string, more: Partial<Variation>): Variation {
    const sortOrder =
      nextOrders.get(id) ?? (catalogue.variationsOf(id).at(-1)?.sortOrder ?? -1) + 1;
    nextOrders.set(id, sortOrder + 1);
    return { ...newVariation(newId(), id, clip(name, MAX_NAME_LENGTH)), sortOrder, ...more };
  }

  function exerciseFor({ text, origin }: SourceName, traits: Traits): Exercise {
    const known =
      origin && (exercisesByOrigin.get(origin.exerciseId) ?? findOriginExercise(origin, catalogue));
    if (known?.type === traits.type && known.usesBodyWeight === traits.usesBodyWeight) return known;
    const name = freeName(origin?.exerciseName ?? text);
    const exercise = { ...newExercise(newId(), name, now), ...traits };
    if (origin) exercisesByOrigin.set(origin.exerciseId, exercise);
    return exercise;
  }

  const unspecified = remember((exerciseId: string): Movement => {
    const variations = catalogue.variationsOf(exerciseId);
    const { exercise, variation: first } = catalogue.movement(variations[0]?.id ?? '');
    const { figureId, equipment, perSide } = usualVariation(catalogue, exercise) ?? first;
    const variation =
      variations.find(isUnspecified) ??
      addVariation(exercise, UNSPECIFIED, { figureId, equipment, perSide });
    return { exercise, variation };
  });

  return {
    find: (target) =>
      'variationId' in target
        ? catalogue.movement(target.variationId)
        : unspecified(target.exerciseId),

    make(name, sets, traits) {
      const exercise = exerciseFor(name, traits);
      const variation = addVariation(exercise, name.origin?.variationName ?? STANDARD_VARIATION, {
        assisted: name.origin?.assisted ?? false,
        perSide: sets.some(({ values }) => values.sides),
      });
      return { exercise, variation };
    },

    unmeasured(movement) {
      const { id, name, assisted, figureId, equipment, perSide } = movement.variation;
      if (assisted) return movement.variation;
      const twinName = name === STANDARD_VARIATION ? 'assisted' : `assisted ${name}`;
      const twin =
        twins.get(id) ??
        assistedTwin(movement, catalogue) ??
        addVariation(movement.exercise, twinName, { assisted: true, figureId, equipment, perSide });
      twins.set(id, twin);
      return twin;
    },
  };
}
