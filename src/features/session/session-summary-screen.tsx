import type { ReactNode } from 'react';
import { observeJudgedSession, type JudgedSession } from '../../data/history/live-queries';
import { observeEarnings } from '../../data/skills';
import { BelowTheFold } from '../../ui/below-the-fold';
import { Button } from '../../ui/button';
import { Stack } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Scroll } from '../../ui/scroll';
import { Text } from '../../ui/text';
import { useFormat, useToday } from '../app-state/hooks';
import { Loaded } from '../app-state/loaded';
import { useQuery } from '../app-state/use-query';
import { NextSteps } from '../coaching/next-steps';
import { useOffers } from '../coaching/use-offers';
import { useAppNavigation } from '../navigation/routes';
import { SessionResults } from '../past-session/session-results';
import { SessionTotals } from '../past-session/session-totals';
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
                <SessionTotals session={judged.session} />
                <BelowTheFold>
                  {/* A body weight that is given here can master a weighted step. */}
                  <Outcome key={judged.session.bodyWeightKg} {...judged} />
                </BelowTheFold>
              </>
            )
          }
        </Loaded>
      </Scroll>
    </Screen>
  );
}

/** It waits for all of its parts, so that none arrives late and moves the others. */
function Outcome(judged: JudgedSession): ReactNode {
  const earnings = useQuery(observeEarnings, judged.session.id);
  const offers = useOffers(judged.session);
  if (earnings.status === 'loading' || offers.status === 'loading') return null;
  return (
    <>
      <EarnedSteps query={earnings} />
      <SessionResults {...judged}>
        <NextSteps query={offers} />
      </SessionResults>
    </>
  );
}
