import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { deleteSession } from '../../actions/past-sessions';
import { observeJudgedSession } from '../../data/history/live-queries';
import { observeEarnings } from '../../data/skills';
import { setProgress } from '../../domain/sessions/totals';
import type { FinishedSession } from '../../domain/sessions/types';
import { countOf, factLine } from '../../domain/words';
import { Button, IconButton } from '../../ui/button';
import { Card } from '../../ui/card';
import { Screen } from '../../ui/screen';
import { Scroll } from '../../ui/scroll';
import { Section } from '../../ui/section';
import { useSheets } from '../../ui/sheets/sheets';
import { Text } from '../../ui/text';
import { useFormat, useToday } from '../app-state/hooks';
import { Loaded } from '../app-state/loaded';
import { useQuery } from '../app-state/use-query';
import { useRun } from '../app-state/use-run';
import { MissingWorkout } from '../damage/missing-workout';
import { useAppNavigation } from '../navigation/routes';
import { useStartWorkout } from '../session/use-start-workout';
import { EarnedSteps } from '../skills/earned-steps';
import type { PastSessionRoutes } from './routes';
import { SessionResults } from './session-results';
import { SessionTotals } from './session-totals';

export function SessionDetailScreen({ sessionId }: PastSessionRoutes['SessionDetail']): ReactNode {
  const navigation = useAppNavigation();
  const format = useFormat();
  const today = useToday();
  const run = useRun('The workout was not deleted');
  const sheets = useSheets();
  const start = useStartWorkout();
  const query = useQuery(observeJudgedSession, sessionId);
  const earnings = useQuery(observeEarnings, sessionId);
  const session = query.data?.session;

  async function remove(doomed: FinishedSession): Promise<void> {
    const confirmed = await sheets.confirm({
      title: `Delete ${doomed.title}?`,
      message: `This deletes the workout of ${format.day(doomed.day)} and its ${countOf(setProgress(doomed).done, 'set')}. Records and skill steps that it earned go with it.`,
      confirmLabel: 'Delete',
    });
    if (confirmed && (await run(deleteSession, sessionId)).ok) navigation.goBack();
  }

  return (
    <Screen
      title={session?.title ?? 'Workout'}
      subtitle={
        session &&
        factLine(
          format.day(session.day, today),
          format.time(session.startedAt),
          session.bodyWeightKg !== null && `at ${format.weight(session.bodyWeightKg)}`,
        )
      }
      actions={
        session && (
          <>
            <IconButton
              label="Edit"
              icon={Pencil}
              onPress={() => navigation.navigate('EditSession', { sessionId })}
            />
            <IconButton label="Delete" icon={Trash} onPress={() => remove(session)} />
          </>
        )
      }
      footer={
        session && (
          <Button
            label="Clone"
            icon={Copy}
            kind="primary"
            onPress={() => start({ from: 'clone', sessionId })}
          />
        )
      }
    >
      <Scroll>
        <Loaded query={query}>
          {(judged) =>
            judged ? (
              <>
                <SessionTotals session={judged.session} />
                {!!judged.session.notes && (
                  <Section title="Notes">
                    <Card>
                      <Text selectable>{judged.session.notes}</Text>
                    </Card>
                  </Section>
                )}
                <EarnedSteps query={earnings} />
                <SessionResults {...judged} />
              </>
            ) : (
              <MissingWorkout sessionId={sessionId} />
            )
          }
        </Loaded>
      </Scroll>
    </Screen>
  );
}
