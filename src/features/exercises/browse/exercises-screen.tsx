import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { browseExercises, NO_FILTER, type ExerciseMatch } from '../../../domain/catalogue/browse';
import { Button } from '../../../ui/button';
import { Screen } from '../../../ui/screen';
import { SearchField } from '../../../ui/search-field';
import { useCatalogue } from '../../app-state/hooks';
import { useAppNavigation } from '../../navigation/routes';
import { SearchResults } from '../search-results';
import { ExerciseRow } from './exercise-row';
import { FilterStrips } from './filter-strips';

const keyOf = ({ movement }: ExerciseMatch): string => movement.exercise.id;

const renderRow = ({ item }: { item: ExerciseMatch }): ReactElement => <ExerciseRow {...item} />;

export function ExercisesScreen(): ReactNode {
  const navigation = useAppNavigation();
  const catalogue = useCatalogue();
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useState(NO_FILTER);
  const matches = useMemo(
    () => browseExercises(catalogue, search, filter),
    [catalogue, search, filter],
  );
  const filtered = Object.values(filter).some(Boolean);
  const create = (): void =>
    navigation.navigate('NewExercise', { name: search, category: filter.category });

  return (
    <Screen
      title="Exercises"
      actions={<Button label="Create" icon={Plus} small onPress={create} />}
      toolbar={
        <>
          <SearchField label="Search exercises" value={search} onChange={setSearch} />
          <FilterStrips filter={filter} onChange={setFilter} />
        </>
      }
    >
      <SearchResults
        data={matches}
        search={search}
        filterKey={JSON.stringify(filter)}
        keyExtractor={keyOf}
        renderItem={renderRow}
        onCreate={create}
        onClearFilters={filtered ? () => setFilter(NO_FILTER) : undefined}
      />
    </Screen>
  );
}
