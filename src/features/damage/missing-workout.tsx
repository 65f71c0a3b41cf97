import type { ReactNode } from 'react';
import { observeDamage } from '../../data/damage';
import { DeletedState, ErrorState } from '../../ui/states';
import { Loaded } from '../app-state/loaded';
import { useQuery } from '../app-state/use-query';

/** Says why a workout that was asked for is not there. */
export function MissingWorkout({ sessionId }: { sessionId: string }): ReactNode {
  return (
    <Loaded query={useQuery(observeDamage)}>
      {(damage) =>
        damage?.unreadable.some(({ id }) => id === sessionId) ? (
          <ErrorState
            title="This workout is damaged"
            message="It cannot be read, so Rung now leaves it out. Your other workouts are safe, and an earlier backup may still hold this one."
          />
        ) : (
          <DeletedState noun="workout" />
        )
      }
    </Loaded>
  );
}
