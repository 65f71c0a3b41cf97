import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { observeRecentSessions } from '../../data/sessions';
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
                <RowGroup>
                  {sessions.map((session) => (
                    <SessionRow
                      key={session.id}
                      session={session}
                      listsExercises
                      onPress={() => start({ from: 'clone', sessionId: session.id })}
                    />
                  ))}
                </RowGroup>
              )
            }
          </Loaded>
        </Section>
      </Scroll>
    </Screen>
  );
}
