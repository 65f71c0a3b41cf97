import { observeHistoriesBefore } from '../../data/history/surroundings';
import { positionOf } from '../../domain/history/log-entries';
import type { Histories } from '../../domain/history/types';
import { variationsIn } from '../../domain/sessions/sets';
import type { Session } from '../../domain/sessions/types';
import type { Query } from '../app-state/query';
import { useQuery } from '../app-state/use-query';

/** What came before the session, for each variation in it. */
export function useHistoriesBefore(session: Session): Query<Histories> {
  return useQuery(observeHistoriesBefore, positionOf(session), variationsIn(session));
}
