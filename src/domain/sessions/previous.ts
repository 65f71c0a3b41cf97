import type { LogEntry, VariationHistory } from '../history/types';
import type { SetKind, SetValues } from './types';

/** The routine's own workout comes first: another routine may train this at a different load. */
export function previousEntry(
  history: VariationHistory | undefined,
  routineId: string | null,
): LogEntry | undefined {
  const own = routineId === null ? undefined : history?.lastByRoutine[routineId];
  return own ?? history?.recent.at(-1);
}

/** The done sets of the same block last time, in row order, or else those of its first block. */
export function previousSets(entry: LogEntry | undefined, occurrence: number): SetValues[] {
  const sets = [...(entry?.sets ?? [])].sort((a, b) => a.block - b.block || a.row - b.row);
  const block = sets.some((set) => set.block === occurrence) ? occurrence : sets[0]?.block;
  return sets.filter((set) => set.block === block);
}

/** A set taken to failure is still one of the work sets. */
function isSameKind(a: SetKind, b: SetKind): boolean {
  return (a === 'failure' ? 'work' : a) === (b === 'failure' ? 'work' : b);
}

export function setsOfKind(sets: readonly SetValues[], kind: SetKind): SetValues[] {
  return sets.filter((set) => isSameKind(set.kind, kind));
}

/** For each row, the previous set in the same place among those of its kind. */
export function matchPrevious(
  rows: readonly SetValues[],
  previous: readonly SetValues[],
): (SetValues | undefined)[] {
  return rows.map(
    ({ kind }, index) => setsOfKind(previous, kind)[setsOfKind(rows.slice(0, index), kind).length],
  );
}
