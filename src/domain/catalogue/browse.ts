import { groupBy } from '../collections';
import type { Catalogue, Movement } from './catalogue';
import { searchMovements } from './search';
import type { Category, Equipment, Exercise, Variation } from './types';
import { usualVariation } from './usual-variation';

export interface ExerciseFilter {
  category: Category | null;
  equipment: Equipment | 'none' | null;
  onlyOwn: boolean;
}

export const NO_FILTER: ExerciseFilter = {
  category: null,
  equipment: null,
  onlyOwn: false,
};

/** An exercise in a list, under the variation that answers the filter best. */
export interface ExerciseMatch {
  movement: Movement;
  matching: number;
  total: number;
}

export function listedVariations(catalogue: Catalogue, exerciseId: string): Variation[] {
  return catalogue.variationsOf(exerciseId).filter(({ archived }) => !archived);
}

/** The variation that stands for an exercise when none is asked for. */
export function coverOf(catalogue: Catalogue, exercise: Exercise): Movement | undefined {
  const listed = listedVariations(catalogue, exercise.id);
  const cover =
    usualVariation(catalogue, exercise) ??
    listed.find(({ name }) => name === 'full') ??
    listed[0] ??
    catalogue.variationsOf(exercise.id)[0];
  return cover && catalogue.findMovement(cover.id);
}

function passes({ exercise, variation }: Movement, filter: ExerciseFilter): boolean {
  const { category, equipment, onlyOwn } = filter;
  if ((category && exercise.category !== category) || (onlyOwn && variation.builtIn)) return false;
  if (equipment === 'none') return variation.equipment.length === 0;
  return !equipment || variation.equipment.some((options) => options.includes(equipment));
}

export function browseExercises(
  catalogue: Catalogue,
  search: string,
  filter: ExerciseFilter,
): ExerciseMatch[] {
  const found = searchMovements(catalogue, search).filter((one) => passes(one, filter));
  return [...groupBy(found, ({ exercise }) => exercise)].flatMap(([exercise, matches]) => {
    const listed = listedVariations(catalogue, exercise.id);
    // A search that leaves all variations in their own order prefers none of them.
    const tied = listed.every((variation, index) => variation === matches[index]?.variation);
    const cover = tied || !search.trim() ? coverOf(catalogue, exercise) : undefined;
    const movement = matches.find(({ variation }) => variation === cover?.variation) ?? matches[0];
    return movement ? [{ movement, matching: matches.length, total: listed.length }] : [];
  });
}

/** What the trainee can bring back: whole exercises under their cover, then single variations. */
export function archivedMovements(catalogue: Catalogue): Movement[] {
  const isOwnArchived = ({ builtIn, archived }: Exercise | Variation): boolean =>
    archived && !builtIn;
  return [
    ...catalogue.exercises
      .filter(isOwnArchived)
      .flatMap((exercise) => coverOf(catalogue, exercise) ?? []),
    ...catalogue.variations
      .filter(isOwnArchived)
      .flatMap(({ id }) => catalogue.findMovement(id) ?? [])
      .filter(({ exercise }) => !exercise.archived),
  ];
}
