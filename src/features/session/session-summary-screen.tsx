import type { ReactNode } from 'react';
import { observeJudgedSession } from '../../data/history/live-queries';
import { Button } from '../../ui/button';
import { Stack } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Scroll } from '../../ui/scroll';
import { Text } from '../../ui/text';
import { useFormat, useToday } from '../app-state/hooks';
import { Loaded } from '../app-state/loaded';
import { useQuery } from '../app-state/use-query';
import { NextSteps } from '../coaching/next-steps';
import { useAppNavigation } from '../navigation/routes';
import { SessionResults } from '../past-session/session-results';
import { EarnedSteps } from '../skills/earned-steps';
import type { SessionRoutes } from './routes';

export function SessionSummaryScreen({ sessionId }: SessionRoutes['SessionSummary']): ReactNode {
  const navigation = useAppNavigation();
  const format = useFormat();
  const today = useToday();
  const query = useQuery(observeJudgedSession, sessionId);
  return (
    <Screen
      title="Session Summary"
      footer={
        <Button
          label="Done"
          kind="primary"
          onPress={() => navigation.isFocused() && navigation.goBack()}
        />
      }
    >
      <Scroll>
        <Loaded query={query}>
          {(judged) =>
            judged && (
              <>
                <Stack>
                  <Text variant="display">{judged.session.title}</Text>
                  <Text tone="muted">Saved · {format.longDay(judged.session.day, today)}</Text>
                </Stack>
                <SessionResults {...judged}>
                  <EarnedSteps sessionId={sessionId} />
                  {/* A body weight that is given here can master a weighted step. */}
                  <NextSteps key={judged.session.bodyWeightKg} session={judged.session} />
                </SessionResults>
              </>
            )
          }
        </Loaded>
      </Scroll>
    </Screen>
  );
}
