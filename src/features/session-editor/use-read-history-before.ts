import { readHistoriesBefore } from '../../actions/active-session';
import { observeHistoriesBefore } from '../../data/history/surroundings';
import { positionOf } from '../../domain/history/log-entries';
import type { Histories, VariationHistory } from '../../domain/history/types';
import { variationsIn } from '../../domain/sessions/sets';
import type { Session } from '../../domain/sessions/types';
import type { Query } from '../app-state/query';
import { useQuery } from '../app-state/use-query';
import { useRun } from '../app-state/use-run';

/** What came before the session, for each variation in it. */
export function useHistoriesBefore(session: Session): Query<Histories> {
  return useQuery(observeHistoriesBefore, positionOf(session), variationsIn(session));
}

/** The same for a variation that is about to join the session. Undefined if it cannot be read. */
export function useReadHistoryBefore(): (
  session: Session,
  variationId: string,
) => Promise<VariationHistory | undefined> {
  const run = useRun('Your previous sets could not be read');
  return async (session, variationId) =>
    (await run(readHistoriesBefore, positionOf(session), [variationId])).value?.get(variationId);
}
