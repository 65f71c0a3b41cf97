import { capitalise } from '../words';
import type { Movement } from './catalogue';
import { STANDARD_VARIATION, type Variation } from './types';

/** "Pull-up (negative)", or plain "Pull-up" for the standard variation. */
export function movementName({ exercise, variation }: Movement): string {
  return variation.name === STANDARD_VARIATION
    ? exercise.name
    : `${exercise.name} (${variation.name})`;
}

/** The variation's name where it stands alone: "Advanced tuck". */
export function variationLabel(variation: Variation): string {
  return capitalise(variation.name);
}
