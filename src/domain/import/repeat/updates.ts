import { sumBy } from '../../collections';
import type { NewId } from '../../new-id';
import type { FinishedSession } from '../../sessions/types';
import type { Question } from '../questions';
import type { ImportChoices } from '../types';
import { countChanges, type Comparison } from './compare';
import { merge } from './merge';

/** A workout of the log as an import would leave it, with the sets and notes that it gains and loses. */
export interface Update {
  importKey: string;
  session: FinishedSession;
  added: number;
  removed: number;
  addedLines: string[];
  removedLines: string[];
}

/**
 * What was only added needs no question. A set or note that is gone may have been corrected, or
 * be in another sheet for the same day. And the app's own export may be older than the log.
 */
export function planUpdates(
  comparisons: readonly Comparison[],
  { exact, differences }: { exact: boolean } & ImportChoices,
  newId: NewId,
): Update[] | Question {
  const differing = comparisons.filter((comparison) => countChanges(comparison) > 0);
  const isDoubtful = ({ goneIds, goneLines }: Comparison): boolean =>
    exact || goneIds.size + goneLines.size > 0;
  const doubtful = differing.filter(isDoubtful);
  if (doubtful.length > 0 && !differences) {
    return {
      about: 'differences',
      days: doubtful.map(({ stored }) => stored.day),
      added: sumBy(doubtful, ({ added }) => added),
      gone: sumBy(doubtful, ({ goneIds }) => goneIds.size),
      addedLines: doubtful.flatMap(({ newLines }) => [...newLines.values()]),
      goneLines: doubtful.flatMap(({ goneLines }) => [...goneLines.values()]),
    };
  }
  return differing.flatMap((comparison) => {
    if (differences === 'keep' && isDoubtful(comparison)) return [];
    const applied: Comparison =
      differences === 'follow'
        ? comparison
        : { ...comparison, goneIds: new Set(), goneLines: new Map() };
    if (countChanges(applied) === 0) return [];
    return {
      importKey: applied.incoming.importKey,
      session: merge(applied, newId),
      added: applied.added,
      removed: applied.goneIds.size,
      addedLines: [...applied.newLines.values()],
      removedLines: [...applied.goneLines.values()],
    };
  });
}
