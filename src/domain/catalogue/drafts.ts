import type { NewId } from '../new-id';
import { listedVariations } from './browse';
import type { Catalogue } from './catalogue';
import { newVariation } from './new-entries';
import { STANDARD_VARIATION, type Exercise, type Variation } from './types';

/** What a trainee can change. */
export type ExerciseDraft = Omit<Exercise, 'id' | 'aliases' | 'builtIn' | 'archived' | 'createdAt'>;

export type VariationDraft = Pick<
  Variation,
  'name' | 'description' | 'equipment' | 'assisted' | 'perSide'
>;

/** Far enough on that what a catalogue update adds still comes before the trainee's own. */
const FIRST_OWN_SORT_ORDER = 1000;

export function nextSortOrder(siblings: readonly Variation[]): number {
  return Math.max(FIRST_OWN_SORT_ORDER, ...siblings.map(({ sortOrder }) => sortOrder + 1));
}

/** A typed "Standard" is the standard variation, which goes by its exercise's name alone. */
export function variationName(typed: string): string {
  const name = typed.trim();
  return name.toLowerCase() === STANDARD_VARIATION ? STANDARD_VARIATION : name;
}

/**
 * The variations that a new exercise starts with. Copies keep their figures and leave the other
 * names behind, so that those still lead search and import to the original.
 */
export function firstVariations(
  exerciseId: string,
  originalId: string | undefined,
  catalogue: Catalogue,
  newId: NewId,
): [Variation, ...Variation[]] {
  const originals = originalId === undefined ? [] : listedVariations(catalogue, originalId);
  const [first = newVariation(newId(), exerciseId), ...others] = originals.map((original) => ({
    ...original,
    id: newId(),
    exerciseId,
    aliases: [],
    builtIn: false,
  }));
  return [first, ...others];
}
