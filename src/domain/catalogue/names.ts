import { MAX_NAME_LENGTH } from '../limits';
import { rememberWhileKept } from '../remember';
import { isArchived, type Catalogue } from './catalogue';
import { movementName, variationLabel } from './movement-name';
import { searchWords } from './search-words';
import type { Exercise, Variation } from './types';

/** Names that search cannot tell apart are one name, but "Push-up+" is not "Push-up". */
export function nameKey(name: string): string {
  return searchWords(name.replaceAll('+', ' plus ')).join(' ') || name.trim();
}

/** A bundled entry that an update dropped cannot come back, so its name is free. */
function keepsItsName({ builtIn, archived }: Exercise | Variation): boolean {
  return !(builtIn && archived);
}

interface TakenName {
  name: string;
  exerciseId: string;
  archived: boolean;
}

const takenNames = rememberWhileKept(
  (catalogue: Catalogue) => new Map(namesIn(catalogue).map((one) => [nameKey(one.name), one])),
);

function namesIn(catalogue: Catalogue): TakenName[] {
  return catalogue.exercises.filter(keepsItsName).flatMap((exercise) => [
    ...catalogue
      .variationsOf(exercise.id)
      .filter(keepsItsName)
      .map((variation) => ({
        name: movementName({ exercise, variation }),
        exerciseId: exercise.id,
        archived: isArchived({ exercise, variation }),
      })),
    { name: exercise.name, exerciseId: exercise.id, archived: exercise.archived },
  ]);
}

export function describeClash(name: string, archived: boolean): string {
  return archived
    ? `“${name}” already exists, under Archived in Exercises. Bring it back, or choose another name.`
    : `“${name}” already exists. Choose another name.`;
}

/** Why the exercise, or a new one, cannot take this name. It may always keep the one it has. */
export function exerciseNameClash(
  catalogue: Catalogue,
  name: string,
  own?: Exercise,
): string | undefined {
  const key = nameKey(name);
  if (own && nameKey(own.name) === key) return undefined;
  const taken = takenNames(catalogue).get(key);
  if (!taken || taken.exerciseId === own?.id) return undefined;
  return describeClash(taken.name, taken.archived);
}

/** The same among one exercise's variations. */
export function variationNameClash(
  siblings: readonly Variation[],
  name: string,
  own?: Variation,
): string | undefined {
  const key = nameKey(name);
  if (own && nameKey(own.name) === key) return undefined;
  const taken = siblings.find((other) => keepsItsName(other) && nameKey(other.name) === key);
  return taken && describeClash(variationLabel(taken), taken.archived);
}

/** "Pull-up copy", then "Pull-up copy 2". */
export function nameForCopy(catalogue: Catalogue, original: Exercise): string {
  for (let count = 1; ; count++) {
    const ending = count === 1 ? ' copy' : ` copy ${count}`;
    const name = [...original.name].slice(0, MAX_NAME_LENGTH - ending.length).join('') + ending;
    if (!exerciseNameClash(catalogue, name)) return name;
  }
}

/** What else it is called, without respellings of the names that it is shown under. */
export function otherNames(exercise: Exercise, variation: Variation): string[] {
  const shown = [exercise.name, movementName({ exercise, variation })];
  const seen = new Set([...shown, `${variation.name} ${exercise.name}`].map(nameKey));
  return [...variation.aliases, ...exercise.aliases].filter(
    (alias) => !seen.has(nameKey(alias)) && seen.add(nameKey(alias)),
  );
}
