import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import type { ExerciseFilter } from '../../../domain/catalogue/browse';
import { NO_EQUIPMENT } from '../../../domain/catalogue/equipment';
import { EQUIPMENT_LABELS } from '../../../domain/catalogue/labels';
import { EQUIPMENT } from '../../../domain/catalogue/types';
import { Chip, ChipChoice } from '../../../ui/choices';
import { useSheets } from '../../../ui/sheets/sheets';

type Choice = ExerciseFilter['equipment'];

const OPTIONS: { value: Choice; label: string }[] = [
  { value: null, label: 'Any equipment' },
  { value: 'none', label: NO_EQUIPMENT },
  ...EQUIPMENT.map((value) => ({ value, label: EQUIPMENT_LABELS[value] })),
];

interface EquipmentFilterProps {
  value: Choice;
  onChange: (equipment: Choice) => void;
}

export function EquipmentFilter({ value, onChange }: EquipmentFilterProps): ReactNode {
  const sheets = useSheets();
  const open = (): void =>
    sheets.open({
      title: 'Equipment',
      render: (close) => (
        <ChipChoice
          label="Equipment"
          options={OPTIONS}
          value={value}
          onChange={(choice) => {
            close();
            onChange(choice);
          }}
        />
      ),
    });
  return (
    <Chip
      role="button"
      label={OPTIONS.find((option) => option.value === value)?.label ?? ''}
      accessibilityHint="Filters by equipment"
      icon={ChevronDown}
      selected={value !== null}
      onPress={open}
    />
  );
}
