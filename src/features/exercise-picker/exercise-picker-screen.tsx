import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { observeTrainedHistories } from '../../data/history/queries';
import type { Category } from '../../domain/catalogue/types';
import { countOf } from '../../domain/words';
import { Button } from '../../ui/button';
import { CreateButton } from '../../ui/header-buttons';
import { Screen } from '../../ui/screen';
import { SearchField } from '../../ui/search-field';
import { Section } from '../../ui/section';
import { useCatalogue } from '../app-state/hooks';
import { Loaded } from '../app-state/loaded';
import { useQuery } from '../app-state/use-query';
import { useStableCallback } from '../app-state/use-stable-callback';
import { CategoryFilter } from '../exercises/category-filter';
import { SearchResults } from '../exercises/search-results';
import { useAppNavigation } from '../navigation/routes';
import { MovementRow } from './movement-row';
import { pickerRows, type PickerRow } from './picker-rows';
import type { PickerRoutes } from './routes';
import { answerPicker } from './use-exercise-picker';

const RECENT_COUNT = 15;

const typeOf = (row: PickerRow): string => typeof row;

const keyOf = (row: PickerRow): string => (typeof row === 'string' ? row : row.variation.id);

export function ExercisePickerScreen({
  title,
  multiple,
}: PickerRoutes['ExercisePicker']): ReactNode {
  const navigation = useAppNavigation();
  const catalogue = useCatalogue();
  const recent = useQuery(observeTrainedHistories, RECENT_COUNT);
  const [search, setSearch] = useState('');
  const [category, setCategory] = useState<Category | null>(null);
  const [selected, setSelected] = useState<string[]>([]);
  const rows = useMemo(
    () => pickerRows(catalogue, search, category, [...(recent.data?.keys() ?? [])]),
    [catalogue, search, category, recent.data],
  );

  function choose(variationIds: string[]): void {
    answerPicker(variationIds);
    if (navigation.isFocused()) navigation.goBack();
  }
  const create = (): void =>
    navigation.navigate('PickNewExercise', { name: search, category, selected });
  const toggle = useStableCallback((id: string) =>
    setSelected(
      selected.includes(id) ? selected.filter((other) => other !== id) : [...selected, id],
    ),
  );
  const press = useStableCallback((id: string) =>
    selected.length > 0 ? toggle(id) : choose([id]),
  );

  const renderRow = useCallback(
    ({ item }: { item: PickerRow }) =>
      typeof item === 'string' ? (
        <Section title={item} />
      ) : (
        <MovementRow
          movement={item}
          checked={selected.includes(item.variation.id)}
          onPress={press}
          onToggle={multiple ? toggle : undefined}
        />
      ),
    [selected, multiple, press, toggle],
  );

  return (
    <Screen
      avoidsKeyboard
      title={title}
      actions={<CreateButton onPress={create} />}
      toolbar={
        <>
          <SearchField label="Search exercises" value={search} onChange={setSearch} />

          <CategoryFilter value={category} onChange={setCategory} />
        </>
      }
      footer={
        selected.length > 0 && (
          <Button
            kind="primary"
            label={`Add ${countOf(selected.length, 'exercise')}`}
            onPress={() => choose(selected)}
          />
        )
      }
    >
      <Loaded query={recent}>
        {() => (
          <SearchResults
            data={rows}
            search={search}
            filterKey={String(category)}
            getItemType={typeOf}
            keyExtractor={keyOf}
            renderItem={renderRow}
            onCreate={create}
            onClearFilters={category ? () => setCategory(null) : undefined}
          />
        )}
      </Loaded>
    </Screen>
  );
}
