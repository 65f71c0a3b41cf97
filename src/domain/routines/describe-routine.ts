import type { Catalogue } from '../catalogue/catalogue';
import type { Exercise } from '../catalogue/types';
import { unique } from '../collections';
import type { Format } from '../format/format';
import { atLoad, describeTargets } from '../sessions/describe-set';
import type { SetKind, SetValues, Targets } from '../sessions/types';
import { countOf, factLine } from '../words';
import { estimateMinutes } from './duration';
import type { RoutineItem } from './types';

/** "9 exercises · about 50 min". */
export function describeLength(items: readonly RoutineItem[], catalogue: Catalogue): string {
  if (items.length === 0) return 'No exercises yet';
  return factLine(
    countOf(items.length, 'exercise'),
    `about ${estimateMinutes(items, catalogue)}\u00A0min`,
  );
}

/** "3 × 5–8 at +20 kg". */
export function describeDose(targets: Targets, exercise: Exercise, format: Format): string {
  return describeTargets(targets) + atLoad(targets.targetWeightKg, exercise, format);
}

/** What the saved rows hold that targets cannot say. */
export function describeSetPlan(plan: readonly SetValues[]): string[] {
  const counted = (kind: SetKind, singular: string, plural?: string): string[] => {
    const { length } = plan.filter((set) => set.kind === kind);
    return length > 0 ? [countOf(length, singular, plural)] : [];
  };
  return [
    ...counted('warmup', 'warm-up'),
    ...counted('drop', 'drop set'),
    ...counted('failure', 'set to failure', 'sets to failure'),
    ...unique(plan.flatMap(({ band }) => (band ? `Band: ${band.name}` : []))),
    ...(plan.some((set) => set.sides) ? ['Left and right'] : []),
  ];
}
