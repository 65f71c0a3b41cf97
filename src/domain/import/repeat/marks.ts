import { strToU8 } from 'fflate';
import { checksum } from '../../checksum';
import { remember } from '../../remember';
import type { Block, SetEntry } from '../../sessions/types';
import type { SourceSet, SourceWorkout } from '../types';

/** Gives sets short marks, which are equal where the sets are. */
export interface Marker {
  /** One for a workout's sets and notes as the file writes them, which needs no question answered. */
  written: (workout: SourceWorkout) => string;
  /** One for each set, by its id. */
  stored: (blocks: readonly Block[]) => Record<string, string>;
}

export const digestOf = (text: string): string => checksum(strToU8(text)).toString(36);

export function createMarker(): Marker {
  const digest = remember(digestOf);
  const mark = (name: string, set: SetEntry | SourceSet['values'], weight: string): string =>
    digest(`${name} ${set.kind} ${set.reps} ${set.holdSec} ${weight} ${set.rpe} ${set.done}`);
  return {
    written(workout) {
      let marks = workout.notes.join('\n');
      for (const { name, notes, sets } of workout.blocks) {
        marks += notes.join('\n');
        for (const { values, weight } of sets) {
          marks += mark(name.key, values, `${weight?.value} ${weight?.unit}`);
        }
      }
      return digestOf(marks);
    },

    stored(blocks) {
      const marks: Record<string, string> = {};
      for (const { variationId, sets } of blocks) {
        for (const set of sets) marks[set.id] = mark(variationId, set, String(set.weightKg ?? 0));
      }
      return marks;
    },
  };
}
