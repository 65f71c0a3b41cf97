import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { observeRecentSessions } from '../../data/sessions';
import type { FinishedSession } from '../../domain/sessions/types';
import { useDrawnCount } from '../../ui/below-the-fold';
import { Button } from '../../ui/button';
import { RowGroup } from '../../ui/card';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { Scroll } from '../../ui/scroll';
import { Section } from '../../ui/section';
import { Loaded } from '../app-state/loaded';
import { useQuery } from '../app-state/use-query';
import { SessionRow } from '../past-session/session-row';
import { RoutineChoices } from '../routines/routine-choices';
import { useStartWorkout } from './use-start-workout';

const SESSIONS_TO_CLONE = 30;
const SESSIONS_IN_SIGHT = 7;

export function StartWorkoutScreen(): ReactNode {
  const start = useStartWorkout();
  const recent = useQuery(observeRecentSessions, SESSIONS_TO_CLONE);
  return (
    <Screen title="Start Workout">
      <Scroll>
        <Button
          label="Empty session"
          icon={Plus}
          kind="primary"
          onPress={() => start({ from: 'empty' })}
        />
        <RoutineChoices />
        <Section title="Clone past session">
          <Loaded query={recent}>
            {(sessions) =>
              sessions.length === 0 ? (
                <Notice message="Once you have finished a workout, you can repeat it from here." />
              ) : (
                <PastSessions
                  sessions={sessions}
                  onChoose={(sessionId) => start({ from: 'clone', sessionId })}
                />
              )
            }
          </Loaded>
        </Section>
      </Scroll>
    </Screen>
  );
}

interface PastSessionsProps {
  sessions: readonly FinishedSession[];
  onChoose: (sessionId: string) => unknown;
}

function PastSessions({ sessions, onChoose }: PastSessionsProps): ReactNode {
  const drawn = sessions.slice(0, useDrawnCount(SESSIONS_IN_SIGHT));
  return (
    <RowGroup>
      {drawn.map((session) => (
        <SessionRow
          key={session.id}
          session={session}
          listsExercises
          onPress={() => onChoose(session.id)}
        />
      ))}
    </RowGroup>
  );
}
