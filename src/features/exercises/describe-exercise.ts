import { describeEquipment } from '../../domain/catalogue/equipment';
import { CATEGORY_LABELS, EXERCISE_TYPE_LABELS } from '../../domain/catalogue/labels';
import type { Exercise, Variation } from '../../domain/catalogue/types';
import { factLine } from '../../domain/words';

/** "Pull · Reps", and "Yours" for one that the trainee made. */
export function describeExercise({ category, type, builtIn }: Exercise): string {
  return factLine(CATEGORY_LABELS[category], EXERCISE_TYPE_LABELS[type], !builtIn && 'Yours');
}

/** What it needs, and how it is logged. */
export function variationFacts({ equipment, assisted, perSide }: Variation): string[] {
  return [
    ...describeEquipment(equipment),
    ...(assisted ? ['Assisted'] : []),
    ...(perSide ? ['Per side'] : []),
  ];
}
