import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Plus from 'lucide-react-native/icons/plus';
import { memo, useDeferredValue, useState, type ReactNode } from 'react';
import { FIRST_MONTHS, observeMonths } from '../../data/history/months';
import { searchWords } from '../../domain/catalogue/search-words';
import { Button } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { SearchField } from '../../ui/search-field';
import { EmptyState } from '../../ui/states';
import { Loaded } from '../app-state/loaded';
import { useQuery } from '../app-state/use-query';
import { useAppNavigation } from '../navigation/routes';
import { SearchResults } from './search-results';
import { WorkoutList } from './workout-list';

export function HistoryScreen(): ReactNode {
  const navigation = useAppNavigation();
  const [typed, setTyped] = useState('');
  const search = useDeferredValue(typed);
  const searching = searchWords(search).length > 0;
  return (
    <Screen
      title="History"
      actions={
        <Button
          label="Calendar"
          icon={CalendarDays}
          small
          onPress={() => navigation.navigate('Calendar')}
        />
      }
      toolbar={<SearchField label="Search workouts" value={typed} onChange={setTyped} />}
      footer={
        !searching && (
          <Button
            label="Log past workout"
            icon={Plus}
            onPress={() => navigation.navigate('EditSession', {})}
          />
        )
      }
    >
      {searching ? <SearchResults search={search} /> : <LatestWorkouts />}
    </Screen>
  );
}

const LatestWorkouts = memo(function LatestWorkouts(): ReactNode {
  const [limit, setLimit] = useState(FIRST_MONTHS);
  const query = useQuery(observeMonths, limit);
  return (
    <Loaded query={query}>
      {(months) => (
        <WorkoutList
          workouts={months.flat()}
          // Doubling keeps the reading in proportion to the scrolling, though each read starts over.
          onEndReached={() => months.length === limit && setLimit(limit * 2)}
          empty={
            <EmptyState
              icon={CalendarDays}
              title="No workouts yet"
              message="Each workout that you finish is listed here. You can also log one that you did earlier."
            />
          }
        />
      )}
    </Loaded>
  );
});
