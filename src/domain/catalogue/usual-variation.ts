import type { Catalogue } from './catalogue';
import { STANDARD_VARIATION, type Exercise, type Variation } from './types';

/**
 * What the exercise's name means by itself: its only variation, the standard one, or the one that
 * has that name as an alias. Where the name does not tell, as with "V-sit", there is none.
 */
export function usualVariation(catalogue: Catalogue, exercise: Exercise): Variation | undefined {
  // A user's additions to a bundled exercise do not change what its name means.
  const variations = catalogue
    .variationsOf(exercise.id)
    .filter(({ builtIn, archived }) => builtIn === exercise.builtIn && !archived);
  if (variations.length === 1) return variations[0];
  return variations.find(
    ({ name, aliases }) => name === STANDARD_VARIATION || aliases.includes(exercise.name),
  );
}
