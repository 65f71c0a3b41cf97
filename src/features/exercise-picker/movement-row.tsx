import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactNode } from 'react';
import type { Movement } from '../../domain/catalogue/catalogue';
import { movementName } from '../../domain/catalogue/movement-name';
import { RowGroup } from '../../ui/card';
import { Checkbox } from '../../ui/checkbox';
import { ListRow } from '../../ui/list-row';
import { describeExercise } from '../exercises/describe-exercise';
import { MovementThumbnail } from '../exercises/movement-thumbnail';

interface MovementRowProps {
  movement: Movement;
  checked: boolean;
  onPress: (variationId: string) => void;
  /** Given where several can be chosen. */
  onToggle?: (variationId: string) => void;
}

export const MovementRow = memo(function MovementRow({
  movement,
  checked,
  onPress,
  onToggle,
}: MovementRowProps): ReactNode {
  const { id } = movement.variation;
  const name = movementName(movement);
  return (
    <RowGroup>
      <ListRow
        title={name}
        detail={describeExercise(movement.exercise)}
        leading={<MovementThumbnail movement={movement} />}
        trailing={null}
        onPress={() => onPress(id)}
        action={
          onToggle && (
            <Checkbox
              label={`Select ${name}`}
              checked={checked}
              uncheckedIcon={Plus}
              onToggle={() => onToggle(id)}
            />
          )
        }
      />
    </RowGroup>
  );
});
