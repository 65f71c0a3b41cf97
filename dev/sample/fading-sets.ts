import type { Random } from './random';

/** The best set comes first, and the last is at most two under it, or four in a long set. */
export function fadingSets(best: number, count: number, random: Random): number[] {
  const drop = best > 15 ? 2 : 1;
  const lowest = Math.max(1, best - 2 * drop);
  let result = best;
  return Array.from({ length: count }, (_, index) => {
    if (index > 0) result = Math.max(lowest, result - random.between(0, drop));
    return result;
  });
}
