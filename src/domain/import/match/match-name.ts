import type { Catalogue, Movement } from '../../catalogue/catalogue';
import type { Exercise, Variation } from '../../catalogue/types';
import { usualVariation } from '../../catalogue/usual-variation';
import type { Origin, SourceName } from '../types';
import { areSameWords, findByWords, nameWords } from './name-index';
import { isNamedAtAnyStep } from './unspecified';

const ASSISTANCE = /^(band|banded|ass?ist\w*|unterstutzt)$/;
const LOADING = /^(weighted|bodyweight|body|weight|bw)$/;

export function mentionsAssistance(text: string): boolean {
  return nameWords(text).some((word) => ASSISTANCE.test(word));
}

/** The exercise that a row of the app's own export belongs to on this phone. */
export function findOriginExercise(origin: Origin, catalogue: Catalogue): Exercise | undefined {
  return (
    catalogue.findExercise(origin.exerciseId) ??
    catalogue.exercises.find(({ builtIn, name }) => !builtIn && name === origin.exerciseName)
  );
}

function findOrigin(origin: Origin, catalogue: Catalogue): Movement | null {
  const same = catalogue.findMovement(origin.variationId);
  const exercise = findOriginExercise(origin, catalogue);
  if (same || !exercise) return same ?? null;
  const variation = catalogue
    .variationsOf(exercise.id)
    .find(({ builtIn, name }) => !builtIn && name === origin.variationName);
  return variation ? { exercise, variation } : null;
}

/** Only a sure match: every word of the name is accounted for. A wrong one is worse than none. */
export function matchName(
  { text, origin }: Pick<SourceName, 'text' | 'origin'>,
  catalogue: Catalogue,
): Movement | null {
  if (origin) return findOrigin(origin, catalogue);
  const words = nameWords(text);
  const exact = findByWords(catalogue, words);
  if (exact && !exact.exercise.builtIn) return exact;

  // Help and added weight are a set's weight here, where other apps make them exercises.
  const assisted = mentionsAssistance(text);
  const bare = words.filter(
    (word) => !ASSISTANCE.test(word) && !LOADING.test(word) && !(assisted && word === 'machine'),
  );
  const ordinary = findByWords(catalogue, bare);
  if (ordinary?.exercise.usesBodyWeight) return ordinary;
  if (exact) return exact;

  const unheld = bare.filter((word) => word !== 'hold');
  const held = findByWords(catalogue, unheld);
  return held?.exercise.type === 'hold' ? held : null;
}

/** "Front Lever Hold" may be any step on the way to one, where "Full front lever" says which. */
export function leavesStepOpen({ text, origin }: SourceName, exercise: Exercise): boolean {
  if (origin || !isNamedAtAnyStep(exercise)) return false;
  const bare = (name: string): string[] =>
    nameWords(name.replace(/holds?\b/i, '')).filter((word) => !LOADING.test(word));
  return [exercise.name, ...exercise.aliases].some((name) => areSameWords(bare(name), bare(text)));
}

/** The variation for doing this movement with help that is not measured, if it has one. */
export function assistedTwin(
  { exercise, variation }: Movement,
  catalogue: Catalogue,
): Variation | undefined {
  const form = ({ name }: Variation): string =>
    nameWords(name)
      .filter((word) => !ASSISTANCE.test(word))
      .join(' ');
  const forms = [
    form(variation),
    ...(variation === usualVariation(catalogue, exercise) ? [''] : []),
  ];
  return catalogue
    .variationsOf(exercise.id)
    .find((other) => other.assisted && forms.includes(form(other)));
}
