import { sumBy } from '../../collections';
import type { NewId } from '../../new-id';
import type { FinishedSession } from '../../sessions/types';
import type { Question } from '../questions';
import type { ImportChoices } from '../types';
import { countChanges, type Comparison } from './compare';
import { merge } from './merge';

/** A workout of the log as an import would leave it, and how many sets it gains and loses. */
export interface Update {
  importKey: string;
  session: FinishedSession;
  added: number;
  removed: number;
}

/**
 * Sets that were only added need no question. A set that is gone may have been corrected, or be
 * in another sheet for the same day. And the app's own export may be older than the log.
 */
export function planUpdates(
  comparisons: readonly Comparison[],
  { exact, differences }: { exact: boolean } & ImportChoices,
  newId: NewId,
): Update[] | Question {
  const differing = comparisons.filter((comparison) => countChanges(comparison) > 0);
  const isDoubtful = ({ goneIds }: Comparison): boolean => exact || goneIds.size > 0;
  const doubtful = differing.filter(isDoubtful);
  if (doubtful.length > 0 && !differences) {
    return {
      about: 'differences',
      days: doubtful.map(({ stored }) => stored.day),
      added: sumBy(doubtful, ({ added }) => added),
      gone: sumBy(doubtful, ({ goneIds }) => goneIds.size),
    };
  }
  return differing.flatMap((comparison) => {
    const { added, incoming } = comparison;
    const goneIds = differences === 'follow' ? comparison.goneIds : new Set<string>();
    if (added + goneIds.size === 0 || (differences === 'keep' && isDoubtful(comparison))) return [];
    const session = merge({ ...comparison, goneIds }, newId);
    return { importKey: incoming.importKey, session, added, removed: goneIds.size };
  });
}
