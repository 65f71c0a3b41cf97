import type { Catalogue } from '../../domain/catalogue/catalogue';
import type { Exercise, Variation } from '../../domain/catalogue/types';
import { Refusal } from '../../domain/refusal';

/** An exercise or, with a `variationId`, one of its variations. */
export interface EntryIds {
  exerciseId: string;
  variationId?: string;
}

/** The entry, provided that it is the trainee's to change. */
export function own<Entry extends Exercise | Variation>(entry: Entry | undefined): Entry {
  if (!entry) throw new Refusal('It has been deleted.');
  if (entry.builtIn) throw new Refusal('It comes with Rung. Use Duplicate to edit.');
  return entry;
}

export function variationIdsOf(catalogue: Catalogue, exerciseId: string): string[] {
  return catalogue.variationsOf(exerciseId).map(({ id }) => id);
}
