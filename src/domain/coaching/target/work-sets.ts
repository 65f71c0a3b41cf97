import type { Measure } from '../../sessions/sets';
import type { SetValues } from '../../sessions/types';
import { compareWeights } from '../../units/weight';

export function topLoadKg(sets: readonly SetValues[]): number {
  return Math.max(...sets.map((set) => set.weightKg ?? 0));
}

/** The sets at the heaviest load. Progress is made on these, and lighter ones stay as they were. */
export function topSets(sets: readonly SetValues[]): SetValues[] {
  const loadKg = topLoadKg(sets);
  return sets.filter((set) => compareWeights(set.weightKg, loadKg) === 0);
}

export function topAmounts(sets: readonly SetValues[], measure: Measure): number[] {
  return topSets(sets).map((set) => set[measure] ?? 0);
}

export function changeTopSets(
  sets: readonly SetValues[],
  change: (set: SetValues) => SetValues,
): SetValues[] {
  const top = topSets(sets);
  return sets.map((set) => (top.includes(set) ? change(set) : set));
}

export function withAmount(set: SetValues, measure: Measure, amount: number): SetValues {
  if (set[measure] === amount) return set;
  return {
    ...set,
    [measure]: amount,
    ...(set.sides && { sides: { left: amount, right: amount } }),
  };
}

/** Brings the weaker of the top sets up to `amount`. */
export function raiseTo(sets: readonly SetValues[], measure: Measure, amount: number): SetValues[] {
  return changeTopSets(sets, (set) =>
    withAmount(set, measure, Math.max(set[measure] ?? 0, amount)),
  );
}

export function withLoad({ band, ...set }: SetValues, weightKg: number): SetValues {
  return { ...set, weightKg: weightKg === 0 ? null : weightKg };
}

/** Cuts the sets short, or repeats the last. */
export function resize(sets: readonly SetValues[], count: number): SetValues[] {
  return Array.from({ length: count }).flatMap((_, index) => sets[index] ?? sets.at(-1) ?? []);
}
