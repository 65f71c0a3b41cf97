import { memo, type ReactNode } from 'react';
import type { ExerciseMatch } from '../../../domain/catalogue/browse';
import { variationLabel } from '../../../domain/catalogue/movement-name';
import { countOf, factLine, unbroken } from '../../../domain/words';
import { RowGroup } from '../../../ui/card';
import { ListRow } from '../../../ui/list-row';
import { useAppNavigation } from '../../navigation/routes';
import { describeExercise } from '../describe-exercise';
import { MovementThumbnail } from '../movement-thumbnail';

/** "9 variations" or, where only some answer the filter, "Rings and 2 more". */
function describeMatches({ movement, matching, total }: ExerciseMatch): string | false {
  if (matching === total) return total > 1 && unbroken(countOf(total, 'variation'));
  const label = variationLabel(movement.variation);
  return matching > 1 ? `${label} and ${matching - 1} more` : label;
}

export const ExerciseRow = memo(function ExerciseRow(match: ExerciseMatch): ReactNode {
  const navigation = useAppNavigation();
  const { exercise, variation } = match.movement;
  return (
    <RowGroup>
      <ListRow
        title={exercise.name}
        detail={factLine(describeExercise(exercise), describeMatches(match))}
        leading={<MovementThumbnail movement={match.movement} size={56} />}
        onPress={() =>
          navigation.navigate('ExerciseDetail', {
            exerciseId: exercise.id,
            variationId: variation.id,
          })
        }
      />
    </RowGroup>
  );
});
