import type { ReactNode } from 'react';
import { observeBodyWeightOn } from '../../data/body-weights';
import { observeFinishedSession } from '../../data/sessions';
import { draftPastSession } from '../../domain/sessions/past';
import { shiftDay } from '../../domain/time/day';
import type { Day } from '../../domain/time/types';
import { Screen } from '../../ui/screen';
import { useServices, useToday } from '../app-state/hooks';
import { Loaded } from '../app-state/loaded';
import type { Query } from '../app-state/query';
import { useQuery } from '../app-state/use-query';
import { MissingWorkout } from '../damage/missing-workout';
import { DraftEditor } from './draft-editor';
import type { PastSessionRoutes } from './routes';

export function EditSessionScreen({ sessionId, day }: PastSessionRoutes['EditSession']): ReactNode {
  const yesterday = shiftDay(useToday(), -1);
  return sessionId ? (
    <StoredWorkout sessionId={sessionId} />
  ) : (
    <NewWorkout day={day ?? yesterday} />
  );
}

function StoredWorkout({ sessionId }: { sessionId: string }): ReactNode {
  const query = useQuery(observeFinishedSession, sessionId);
  const session = query.data;
  return session ? (
    <DraftEditor begin={() => session} />
  ) : (
    <Waiting query={query}>
      <MissingWorkout sessionId={sessionId} />
    </Waiting>
  );
}

function NewWorkout({ day }: { day: Day }): ReactNode {
  const { clock, newId } = useServices();
  const query = useQuery(observeBodyWeightOn, day);
  if (query.status !== 'ready') return <Waiting query={query} />;
  return (
    <DraftEditor
      begin={() => draftPastSession({ id: newId(), day, bodyWeightKg: query.data }, clock.now())}
    />
  );
}

function Waiting({ query, children }: { query: Query<unknown>; children?: ReactNode }): ReactNode {
  return (
    <Screen title="Workout">
      <Loaded query={query}>{() => children}</Loaded>
    </Screen>
  );
}
