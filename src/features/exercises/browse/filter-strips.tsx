import Archive from 'lucide-react-native/icons/archive';
import { memo, type ReactNode } from 'react';
import { archivedMovements, type ExerciseFilter } from '../../../domain/catalogue/browse';
import { Chip, ChipStrip } from '../../../ui/choices';
import { Stack } from '../../../ui/layout';
import { useCatalogue } from '../../app-state/hooks';
import { useAppNavigation } from '../../navigation/routes';
import { CategoryFilter } from '../category-filter';
import { EquipmentFilter } from './equipment-filter';

interface FilterStripsProps {
  filter: ExerciseFilter;
  onChange: (filter: ExerciseFilter) => void;
}

export const FilterStrips = memo(function FilterStrips({
  filter,
  onChange,
}: FilterStripsProps): ReactNode {
  const navigation = useAppNavigation();
  const catalogue = useCatalogue();
  const { onlyOwn } = filter;
  const hasOwn = catalogue.variations.some(({ builtIn }) => !builtIn);
  return (
    <Stack>
      <ChipStrip>
        <CategoryFilter
          value={filter.category}
          onChange={(category) => onChange({ ...filter, category })}
        />
      </ChipStrip>
      <ChipStrip>
        <EquipmentFilter
          value={filter.equipment}
          onChange={(equipment) => onChange({ ...filter, equipment })}
        />
        {(hasOwn || onlyOwn) && (
          <Chip
            label="Yours"
            selected={onlyOwn}
            onPress={() => onChange({ ...filter, onlyOwn: !onlyOwn })}
          />
        )}
        {archivedMovements(catalogue).length > 0 && (
          <Chip
            role="button"
            label="Archived"
            icon={Archive}
            selected={false}
            onPress={() => navigation.navigate('ArchivedExercises')}
          />
        )}
      </ChipStrip>
    </Stack>
  );
});
