import type { Unreadable } from '../../domain/damage';

/** Collects the damaged rows that one connection comes across. */
export interface DamageWatch {
  report: (row: Unreadable) => void;
  /** Takes these rows as dealt with: the cache leaves them out and the trainee has been told. */
  accept: (rows: readonly Unreadable[]) => void;
  all: () => Unreadable[];
  /** While this holds, whatever was read may be wrong. */
  hasNews: () => boolean;
  clear: () => void;
}

const keyOf = ({ collection, id }: Unreadable): string => `${collection}/${id}`;

export function createDamageWatch(): DamageWatch {
  const rows = new Map<string, Unreadable>();
  const accepted = new Set<string>();
  const report = (row: Unreadable): void => void rows.set(keyOf(row), row);
  return {
    report,
    accept(known) {
      known.forEach(report);
      for (const row of known) accepted.add(keyOf(row));
    },
    all: () => [...rows.values()],
    hasNews: () => rows.size > accepted.size,
    clear() {
      rows.clear();
      accepted.clear();
    },
  };
}
