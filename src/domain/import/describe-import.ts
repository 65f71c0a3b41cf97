import type { Format } from '../format/format';
import { listOf } from '../words';
import type { PastImport } from './types';

type Counts = Pick<PastImport, 'workouts' | 'updated'>;

/** "3 workouts imported", "1 workout updated" or "3 workouts imported, 1 updated". */
export function describeImport({ workouts, updated }: Counts, format: Format): string {
  if (workouts === 0) return `${format.count(updated, 'workout')} updated`;
  const imported = `${format.count(workouts, 'workout')} imported`;
  return updated === 0 ? imported : `${imported}, ${format.number(updated)} updated`;
}

export function describeUndo({ workouts, updated }: Counts, format: Format): string {
  const effects = [
    ...(workouts > 0 ? [`removes the ${format.count(workouts, 'workout')} that it added`] : []),
    ...(updated > 0 ? [`restores the ${format.count(updated, 'workout')} that it updated`] : []),
  ];
  return (
    `This ${listOf(effects)}. Changes you have made there since are lost, as are the exercises ` +
    'it added that nothing else uses. Your other workouts stay.'
  );
}
