import { useState, type ReactNode } from 'react';
import { offersQuery } from '../../data/coaching';
import type { FinishedSession } from '../../domain/sessions/types';
import { Section } from '../../ui/section';
import { useServices } from '../app-state/hooks';
import { Loaded } from '../app-state/loaded';
import { useQuery } from '../app-state/use-query';
import { MoveUpCard } from './move-up-card';
import { RoutineUpdateCard } from './routine-update-card';

/** Summary's offers: moving up, the skills opened, and updating the routine. */
export function NextSteps({ session }: { session: FinishedSession }): ReactNode {
  const latest = useQuery(offersQuery(useServices()), session);
  // The first answer stays, so that taking one offer leaves the others where they are.
  const [query, setQuery] = useState(latest);
  if (query.status !== 'ready' && query.status !== latest.status) setQuery(latest);
  if (query.status === 'loading') return null;
  return (
    <Loaded query={query}>
      {(offers) =>
        (offers.moveUps.length > 0 || offers.update) && (
          <Section title="Next time">
            {offers.moveUps.map((offer) => (
              <MoveUpCard key={offer.mastered.step.id} {...offers} offer={offer} />
            ))}
            {offers.update && <RoutineUpdateCard update={offers.update} />}
          </Section>
        )
      }
    </Loaded>
  );
}
