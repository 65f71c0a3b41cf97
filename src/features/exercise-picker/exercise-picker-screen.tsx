import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState, type ReactNode } from 'react';
import { observeTrainedHistories } from '../../data/history/queries';
import type { Movement } from '../../domain/catalogue/catalogue';
import { CATEGORY_LABELS, EXERCISE_TYPE_LABELS } from '../../domain/catalogue/labels';
import { movementName } from '../../domain/catalogue/movement-name';
import type { Category } from '../../domain/catalogue/types';
import { countOf, factLine } from '../../domain/words';
import { Button } from '../../ui/button';
import { RowGroup } from '../../ui/card';
import { Checkbox } from '../../ui/checkbox';
import { ChipStrip } from '../../ui/choices';
import { List } from '../../ui/list';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { SearchField } from '../../ui/search-field';
import { Section } from '../../ui/section';
import { EmptyState } from '../../ui/states';
import { useCatalogue } from '../app-state/hooks';
import { Loaded } from '../app-state/loaded';
import { useQuery } from '../app-state/use-query';
import { CategoryFilter } from '../exercises/category-filter';
import { MovementThumbnail } from '../exercises/movement-thumbnail';
import { useAppNavigation } from '../navigation/routes';
import { pickerRows } from './picker-rows';
import type { PickerRoutes } from './routes';
import { answerPicker } from './use-exercise-picker';

const RECENT_COUNT = 15;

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

  function renderMovement(movement: Movement): ReactNode {
    const {
      exercise,
      variation: { id },
    } = movement;
    const name = movementName(movement);
    const checked = selected.includes(id);
    const toggle = (): void =>
      setSelected(checked ? selected.filter((other) => other !== id) : [...selected, id]);
    return (
      <ListRow
        title={name}
        detail={factLine(CATEGORY_LABELS[exercise.category], EXERCISE_TYPE_LABELS[exercise.type])}
        leading={<MovementThumbnail movement={movement} />}
        trailing={null}
        onPress={selected.length > 0 ? toggle : () => choose([id])}
        action={
          multiple && (
            <Checkbox
              label={`Select ${name}`}
              checked={checked}
              uncheckedIcon={Plus}
              onToggle={toggle}
            />
          )
        }
      />
    );
  }

  return (
    <Screen
      title={title}
      toolbar={
        <>
          <SearchField label="Search exercises" value={search} onChange={setSearch} />
          <ChipStrip>
            <CategoryFilter value={category} onChange={setCategory} />
          </ChipStrip>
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
          <List
            data={rows}
            resetKey={`${category} ${search}`}
            getItemType={(row) => typeof row}
            keyExtractor={(row) => (typeof row === 'string' ? row : row.variation.id)}
            renderItem={({ item }) =>
              typeof item === 'string' ? (
                <Section title={item} />
              ) : (
                <RowGroup>{renderMovement(item)}</RowGroup>
              )
            }
            ListEmptyComponent={
              <EmptyState
                icon={SearchX}
                title="No exercise matches"
                message="Try another name or category."
              />
            }
          />
        )}
      </Loaded>
    </Screen>
  );
}
