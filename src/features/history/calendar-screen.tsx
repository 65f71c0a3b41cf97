import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { observeMonth } from '../../data/history/months';
import { sumBy } from '../../domain/collections';
import { formatDuration } from '../../domain/format/durations';
import { describeDigest, type SessionDigest } from '../../domain/stats/session-digest';
import type { Day } from '../../domain/time/types';
import { Card } from '../../ui/card';
import { Stack, useIsCramped } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { useSheets } from '../../ui/sheets/sheets';
import { space } from '../../ui/tokens';
import { TotalsGrid } from '../../ui/totals-grid';
import { useFormat, useToday } from '../app-state/hooks';
import { Loaded } from '../app-state/loaded';
import { useQuery } from '../app-state/use-query';
import { MonthCalendar } from '../fields/month-calendar';
import { useAppNavigation } from '../navigation/routes';
import { WorkoutList } from './workout-list';

export function CalendarScreen(): ReactNode {
  const navigation = useAppNavigation();
  const sheets = useSheets();
  const format = useFormat();
  const today = useToday();
  const cramped = useIsCramped();
  const [month, setMonth] = useState(today);
  const query = useQuery(observeMonth, month);

  function showDay(day: Day, workouts: readonly SessionDigest[]): void {
    const done = workouts.filter((workout) => workout.day === day).reverse();
    sheets.menu({
      title: format.longDay(day, today),
      detail: done.length === 0 ? 'No workout on this day.' : undefined,
      items: [
        ...done.map((workout) => ({
          label: workout.title,
          detail: describeDigest(workout),
          icon: Dumbbell,
          onPress: () => navigation.navigate('SessionDetail', { sessionId: workout.id }),
        })),
        {
          label: 'Log past workout',
          icon: Plus,
          onPress: () => navigation.navigate('EditSession', { day }),
        },
      ],
    });
  }

  return (
    <Screen title="Calendar">
      <Loaded query={query}>
        {(workouts) => (
          <WorkoutList
            workouts={workouts}
            header={
              <Stack gap="sm" style={styles.header}>
                <Card style={[styles.calendar, cramped && styles.widened]}>
                  <MonthCalendar
                    month={month}
                    onTurn={setMonth}
                    marked={{ days: workouts.map(({ day }) => day), meaning: 'trained' }}
                    onSelect={(day) => showDay(day, workouts)}
                  />
                </Card>
                {workouts.length > 0 && <MonthTotals workouts={workouts} />}
              </Stack>
            }
            empty={<Notice message="No workouts in this month. Tap a day to log one." />}
          />
        )}
      </Loaded>
    </Screen>
  );
}

function MonthTotals({ workouts }: { workouts: readonly SessionDigest[] }): ReactNode {
  const format = useFormat();
  return (
    <TotalsGrid
      totals={[
        { label: 'Workouts', value: format.number(workouts.length) },
        { label: 'Sets', value: format.number(sumBy(workouts, ({ sets }) => sets)) },
        { label: 'Time', value: formatDuration(sumBy(workouts, (one) => one.durationSec)) },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: space.sm },
  calendar: { paddingHorizontal: 0, paddingVertical: space.xs },
  // Seven touch targets need nearly all the width that a small phone has.
  widened: { marginHorizontal: -space.md },
});
