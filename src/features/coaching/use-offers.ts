import { useState } from 'react';
import { from } from 'rxjs';
import { getOffers } from '../../data/coaching';
import type { Offers } from '../../domain/coaching/offers';
import type { FinishedSession } from '../../domain/sessions/types';
import { useServices } from '../app-state/hooks';
import type { Query } from '../app-state/query';
import { useQuery } from '../app-state/use-query';

/** The first answer stays, so that taking one offer leaves the others where they are. */
export function useOffers(session: FinishedSession): Query<Offers> {
  const services = useServices();
  const latest = useQuery((db) => from(getOffers(db, session, services)));
  const [query, setQuery] = useState(latest);
  if (query.status !== 'ready' && query.status !== latest.status) setQuery(latest);
  return query;
}
