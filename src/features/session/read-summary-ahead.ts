import type { AppContext } from '../../actions/context';
import { offersQuery } from '../../data/coaching';
import { observeJudgedSession } from '../../data/history/live-queries';
import { observeEarnings } from '../../data/skills';
import type { FinishedSession } from '../../domain/sessions/types';
import { readAhead } from '../app-state/read-ahead';

/** With all of these at hand, no section of Summary arrives late and moves the others. */
export async function readSummaryAhead(
  { store, services }: AppContext,
  session: FinishedSession,
): Promise<void> {
  await Promise.all([
    readAhead(store, observeJudgedSession, session.id),
    readAhead(store, observeEarnings, session.id),
    readAhead(store, offersQuery(services), session),
  ]);
}
