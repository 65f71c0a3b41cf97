import SearchX from 'lucide-react-native/icons/search-x';
import { memo, useMemo, type ReactNode } from 'react';
import { observeMonths } from '../../data/history/months';
import { historySearch } from '../../domain/stats/history-search';
import { EmptyState } from '../../ui/states';
import { Text } from '../../ui/text';
import { useCatalogue, useFormat } from '../app-state/hooks';
import { Loaded } from '../app-state/loaded';
import { useQuery } from '../app-state/use-query';
import { WorkoutList } from './workout-list';

export const SearchResults = memo(function SearchResults({
  search,
}: {
  search: string;
}): ReactNode {
  const catalogue = useCatalogue();
  const format = useFormat();
  const query = useQuery(observeMonths, null);
  const find = useMemo(
    () => historySearch(query.data?.flat() ?? [], catalogue),
    [query.data, catalogue],
  );
  const found = useMemo(() => find(search), [find, search]);
  const count = (
    <Text role="status" variant="detail">
      {format.count(found.length, 'workout')} found
    </Text>
  );
  return (
    <Loaded query={query}>
      {() => (
        <WorkoutList
          workouts={found}
          key={search}
          header={found.length > 0 ? count : undefined}
          empty={
            <EmptyState
              icon={SearchX}
              title="No workout matches"
              message="Try an exercise, a workout’s title or a word from a note."
            />
          }
        />
      )}
    </Loaded>
  );
});
