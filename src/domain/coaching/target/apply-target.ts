import { insertAt } from '../../collections';
import type { NewId } from '../../new-id';
import { editBlock, type SessionEdit } from '../../sessions/edit-blocks';
import { newSet, valuesOf } from '../../sessions/sets';
import type { SetEntry, SetValues } from '../../sessions/types';
import { compareWeights } from '../../units/weight';
import type { Target } from './types';

const isWork = ({ kind }: SetValues): boolean => kind === 'work' || kind === 'failure';

/** Fills the open work sets, adding or dropping rows to match. Done sets are never touched. */
export function applyTarget(blockId: string, target: Target, newId: NewId): SessionEdit {
  return editBlock(blockId, ({ sets }) => {
    const work = sets.filter(isWork);
    const filled = sets.flatMap((set) => {
      if (set.done || !isWork(set)) return set;
      const { sides, band, ...row } = set;
      const values = target.sets[work.indexOf(set)];
      return values ? { ...row, ...valuesOf(values), kind: set.kind } : [];
    });
    const added = target.sets
      .slice(work.length)
      .map((values) => newSet(newId(), { ...values, kind: 'work' }));
    const afterWork = work.length > 0 ? filled.map(isWork).lastIndexOf(true) + 1 : filled.length;
    return { sets: insertAt<SetEntry | SetEntry[]>(filled, afterWork, added).flat() };
  });
}

export type TargetStatus = 'offered' | 'accepted' | 'met' | 'missed';

export function statusOf(target: Target, sets: readonly SetEntry[]): TargetStatus {
  const work = sets.filter(isWork);
  /** How far each number of the row is above its target. */
  const margins = (index: number): number[] => {
    const [set, wanted] = [work[index], target.sets[index]];
    if (!set || !wanted) return [-1];
    const amounts = (['reps', 'holdSec'] as const).map(
      (measure) => (set[measure] ?? 0) - (wanted[measure] ?? 0),
    );
    return [...amounts, compareWeights(set.weightKg, wanted.weightKg)];
  };
  if (work.length > 0 && work.every((set) => set.done)) {
    return target.sets.every((_, index) => Math.min(...margins(index)) >= 0) ? 'met' : 'missed';
  }
  const filled = work.every(
    (set, index) => set.done || margins(index).every((margin) => margin === 0),
  );
  return filled && work.length >= target.sets.length ? 'accepted' : 'offered';
}
