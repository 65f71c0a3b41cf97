import Archive from 'lucide-react-native/icons/archive';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { archivedMovements, type ExerciseFilter } from '../../../domain/catalogue/browse';
import { Chip } from '../../../ui/choices';
import { Row } from '../../../ui/layout';
import { space } from '../../../ui/tokens';
import { useCatalogue } from '../../app-state/hooks';
import { useAppNavigation } from '../../navigation/routes';
import { EquipmentFilter } from './equipment-filter';

interface FurtherFiltersProps {
  filter: ExerciseFilter;
  onChange: (filter: ExerciseFilter) => void;
}

export const FurtherFilters = memo(function FurtherFilters({
  filter,
  onChange,
}: FurtherFiltersProps): ReactNode {
  const navigation = useAppNavigation();
  const catalogue = useCatalogue();
  const { onlyOwn } = filter;
  const hasOwn = catalogue.variations.some(({ builtIn }) => !builtIn);
  return (
    <Row wrap style={styles.chips}>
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
    </Row>
  );
});

const styles = StyleSheet.create({ chips: { columnGap: 6, rowGap: 0, paddingBottom: space.sm } });
