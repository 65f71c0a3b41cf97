import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { observeRecentSessions } from '../../data/sessions';
import { groupBy } from '../../domain/collections';
import { Button } from '../../ui/button';
import { RowGroup } from '../../ui/card';
import { List } from '../../ui/list';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { EmptyState } from '../../ui/states';
import { useFormat } from '../app-state/hooks';
import { Loaded } from '../app-state/loaded';
import { useQuery } from '../app-state/use-query';
import { useAppNavigation } from '../navigation/routes';
import { SessionRow } from '../past-session/session-row';

const PAGE = 20;

export function HistoryScreen(): ReactNode {
  const navigation = useAppNavigation();
  const format = useFormat();
  const [limit, setLimit] = useState(PAGE);
  const query = useQuery(observeRecentSessions, limit);
  return (
    <Screen
      title="History"
      footer={
        <Button
          label="Log past workout"
          icon={Plus}
          onPress={() => navigation.navigate('EditSession', {})}
        />
      }
    >
      <Loaded query={query}>
        {(sessions) => (
          <List
            data={[...groupBy(sessions, ({ day }) => format.month(day))].flat(2)}
            keyExtractor={(row) => (typeof row === 'string' ? row : row.id)}
            getItemType={(row) => typeof row}
            onEndReached={() => setLimit(sessions.length + PAGE)}
            renderItem={({ item }) =>
              typeof item === 'string' ? (
                <Section title={item} />
              ) : (
                <RowGroup>
                  <SessionRow
                    session={item}
                    listsExercises
                    onPress={() => navigation.navigate('SessionDetail', { sessionId: item.id })}
                  />
                </RowGroup>
              )
            }
            ListEmptyComponent={
              <EmptyState
                icon={CalendarDays}
                title="No workouts yet"
                message="Each workout that you finish is listed here. You can also log one that you did earlier."
              />
            }
          />
        )}
      </Loaded>
    </Screen>
  );
}
