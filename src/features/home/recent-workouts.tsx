import Copy from 'lucide-react-native/icons/copy';
import { memo, type ReactNode } from 'react';
import type { FinishedSession } from '../../domain/sessions/types';
import { IconButton } from '../../ui/button';
import { RowGroup } from '../../ui/card';
import { Section } from '../../ui/section';
import { useAppNavigation } from '../navigation/routes';
import { SessionRow } from '../past-session/session-row';
import { useStartWorkout } from '../session/use-start-workout';

export const RecentWorkouts = memo(function RecentWorkouts({
  sessions,
}: {
  sessions: readonly FinishedSession[];
}): ReactNode {
  const navigation = useAppNavigation();
  const start = useStartWorkout();
  return (
    <Section title="Recent workouts">
      <RowGroup>
        {sessions.map((session) => (
          <SessionRow
            key={session.id}
            session={session}
            onPress={() => navigation.navigate('SessionDetail', { sessionId: session.id })}
            action={
              <IconButton
                label={`Repeat ${session.title}`}
                icon={Copy}
                onPress={() => start({ from: 'clone', sessionId: session.id })}
              />
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
});
