import type { Movement } from './catalogue';

/** How plates get onto it, if they do. */
export function loadingMethod({ exercise, variation }: Movement): 'barbell' | 'belt' | null {
  if (variation.equipment.some((options) => options.includes('barbell'))) return 'barbell';
  return exercise.usesBodyWeight ? 'belt' : null;
}
