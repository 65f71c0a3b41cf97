import type { ReactNode } from 'react';
import type { Offers } from '../../domain/coaching/offers';
import { Section } from '../../ui/section';
import { Loaded } from '../app-state/loaded';
import type { Query } from '../app-state/query';
import { MoveUpCard } from './move-up-card';
import { RoutineUpdateCard } from './routine-update-card';

/** Summary's offers: moving up, the skills opened, and updating the routine. */
export function NextSteps({ query }: { query: Query<Offers> }): ReactNode {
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
