import { readHistoriesBefore } from '../../actions/active-session';
import { positionOf } from '../../domain/history/log-entries';
import type { VariationHistory } from '../../domain/history/types';
import type { Session } from '../../domain/sessions/types';
import { useRun } from '../app-state/use-run';

/** What came before the session, for a variation about to join it. Undefined if it cannot be read. */
export function useReadHistoryBefore(): (
  session: Session,
  variationId: string,
) => Promise<VariationHistory | undefined> {
  const run = useRun('Your previous sets could not be read');
  return async (session, variationId) =>
    (await run(readHistoriesBefore, positionOf(session), [variationId])).value?.get(variationId);
}
