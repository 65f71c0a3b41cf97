import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { browseExercises, NO_FILTER, type ExerciseMatch } from '../../../domain/catalogue/browse';
import type { Category } from '../../../domain/catalogue/types';
import { CreateButton } from '../../../ui/header-buttons';
import { Screen } from '../../../ui/screen';
import { SearchField } from '../../../ui/search-field';
import { useCatalogue } from '../../app-state/hooks';
import { useStableCallback } from '../../app-state/use-stable-callback';
import { useAppNavigation } from '../../navigation/routes';
import { CategoryFilter } from '../category-filter';
import { SearchResults } from '../search-results';
import { ExerciseRow } from './exercise-row';
import { FurtherFilters } from './further-filters';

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
  const setCategory = useStableCallback((category: Category | null) =>
    setFilter({ ...filter, category }),
  );
  const create = (): void =>
    navigation.navigate('NewExercise', { name: search, category: filter.category });

  return (
    <Screen
      title="Exercises"
      actions={<CreateButton onPress={create} />}
      toolbar={
        <>
          <SearchField label="Search exercises" value={search} onChange={setSearch} />
          <CategoryFilter value={filter.category} onChange={setCategory} />
        </>
      }
    >
      <SearchResults
        data={matches}
        search={search}
        filterKey={JSON.stringify(filter)}
        ListHeaderComponent={<FurtherFilters filter={filter} onChange={setFilter} />}
        keyExtractor={keyOf}
        renderItem={renderRow}
        onCreate={create}
        onClearFilters={filtered ? () => setFilter(NO_FILTER) : undefined}
      />
    </Screen>
  );
}
