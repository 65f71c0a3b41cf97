import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { observeHome } from '../../data/home';
import { IconButton } from '../../ui/button';
import { Row, Stack } from '../../ui/layout';
import { Screen, ScreenTitle } from '../../ui/screen';
import { Scroll } from '../../ui/scroll';
import { Text } from '../../ui/text';
import { space } from '../../ui/tokens';
import { useFormat, useToday } from '../app-state/hooks';
import { Loaded } from '../app-state/loaded';
import { useQuery } from '../app-state/use-query';
import { DamageNotice } from '../damage/damage-notice';
import { useAppNavigation } from '../navigation/routes';
import { ActiveSessionBanner } from './active-session-banner';
import { Destinations } from './destinations';
import { FirstVisit } from './first-visit';
import { Goals } from './goals';
import { NewRecords } from './new-records';
import { RecentWorkouts } from './recent-workouts';
import { StartButtons } from './start-buttons';
import { useActiveSession } from './use-active-session';

export function HomeScreen(): ReactNode {
  const navigation = useAppNavigation();
  const format = useFormat();
  const today = useToday();
  const home = useQuery(observeHome, today);
  return (
    <Screen>
      <Scroll>
        <Row style={styles.heading}>
          <Stack grow>
            <Text variant="detail" tone="muted">
              {format.longDay(today, today)}
            </Text>
            <ScreenTitle variant="display">
              <Greeting />
            </ScreenTitle>
          </Stack>
          <IconButton
            label="Settings"
            icon={Settings}
            onPress={() => navigation.navigate('Settings')}
          />
        </Row>
        <DamageNotice />
        <ActiveSessionBanner />
        <Loaded query={home}>
          {({ recent, records, goals, dueRoutine }) => (
            <>
              {recent.length > 0 ? (
                <StartButtons dueRoutine={dueRoutine} />
              ) : (
                <FirstVisit>
                  <StartButtons dueRoutine={dueRoutine} />
                </FirstVisit>
              )}
              <Destinations />
              {goals.length > 0 && <Goals goals={goals} />}
              <NewRecords records={records} />
              {recent.length > 0 && <RecentWorkouts sessions={recent} />}
            </>
          )}
        </Loaded>
      </Scroll>
    </Screen>
  );
}

const Greeting = (): ReactNode => (useActiveSession() ? 'Keep going' : 'Ready to train');

const styles = StyleSheet.create({ heading: { marginTop: space.xl, marginRight: -space.sm } });
