import type { Exercise } from '../catalogue/types';
import { formatClock } from '../format/durations';
import type { Format } from '../format/format';
import { isUnloaded, toShown } from '../units/weight';
import { countOf } from '../words';
import { isWarmUp, mainMeasure, otherMeasure, setNumber, type Measure } from './sets';
import type { SetKind, SetValues, Targets } from './types';

export const SET_KIND_NAMES: Record<SetKind, string> = {
  work: 'Work set',
  warmup: 'Warm-up',
  drop: 'Drop set',
  failure: 'To failure',
};

/** "Set 2" or "Warm-up 1". */
export function setName(sets: readonly SetValues[], index: number): string {
  const set = sets[index];
  return `${set && isWarmUp(set) ? 'Warm-up' : 'Set'} ${setNumber(sets, index)}`;
}

const KIND_LETTERS: Partial<Record<SetKind, string>> = { warmup: 'W', drop: 'D', failure: 'F' };

/** "2" for a work set, and a letter for the other kinds. */
export function setMark(sets: readonly SetValues[], index: number): string {
  return KIND_LETTERS[sets[index]?.kind ?? 'work'] ?? String(setNumber(sets, index));
}

export function describeRest(restSec: number): string {
  return restSec === 0 ? 'no rest' : `rest ${formatClock(restSec)}`;
}

export function describeAmount(value: number, measure: Measure): string {
  return measure === 'reps' ? countOf(value, 'rep') : `${value} s`;
}

/** " at +20 kg", or nothing without a load. */
export function atLoad(weightKg: number | null, exercise: Exercise, format: Format): string {
  return isUnloaded(weightKg) ? '' : ` at ${format.load(weightKg ?? 0, exercise.usesBodyWeight)}`;
}

/** "5 reps", "+17.5 kg × 5 reps", "−25 kg × 12 s" or "L 6 / R 5 reps". */
export function describeSet(set: SetValues, exercise: Exercise, format: Format): string {
  const amounts = (['reps', 'holdSec'] as const).flatMap((measure) => {
    const value = set[measure];
    if (value === null) return [];
    if (!set.sides || measure !== mainMeasure(exercise)) return describeAmount(value, measure);
    return `L ${set.sides.left ?? 0} / R ${describeAmount(set.sides.right ?? 0, measure)}`;
  });
  const load = !isUnloaded(set.weightKg) && format.load(set.weightKg ?? 0, exercise.usesBodyWeight);
  return [load, amounts.join(', ')].filter(Boolean).join(' × ');
}

/** For the narrow Previous column: "5", "11 s" or "+17.5 × 5". */
export function abbreviateSet(set: SetValues, exercise: Exercise, format: Format): string {
  const main = mainMeasure(exercise);
  const measure = set[main] === null ? otherMeasure(exercise) : main;
  const number = set.sides ? `${set.sides.left ?? 0}/${set.sides.right ?? 0}` : set[measure];
  const amount = `${number ?? 0}${measure === 'holdSec' ? '\u00A0s' : ''}`;
  if (isUnloaded(set.weightKg)) return amount;
  const write = exercise.usesBodyWeight ? format.signed : format.plain;
  return `${write(toShown(set.weightKg ?? 0, format.unit))} ×\u00A0${amount}`;
}

/** "3 × 5–8", "3 × 15 s" or "3 sets". */
export function describeTargets(targets: Targets): string {
  const { targetSets, targetReps, targetRepsMax, targetHoldSec } = targets;
  if (targetHoldSec !== null) return `${targetSets} × ${targetHoldSec} s`;
  if (targetReps === null) return countOf(targetSets, 'set');
  const top = targetRepsMax !== null && targetRepsMax > targetReps ? `–${targetRepsMax}` : '';
  return `${targetSets} × ${targetReps}${top}`;
}
