import type { ReactNode } from 'react';
import { movementName } from '../../domain/catalogue/movement-name';
import { describeDose } from '../../domain/routines/describe-routine';
import type { RoutineItem } from '../../domain/routines/types';
import { describeRest } from '../../domain/sessions/describe-set';
import { runsOf } from '../../domain/sessions/groups';
import { factLine } from '../../domain/words';
import { RowGroup } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { useCatalogue, useFormat } from '../app-state/hooks';
import { MovementThumbnail } from '../exercises/movement-thumbnail';
import { useAppNavigation } from '../navigation/routes';
import { BlockGroup } from '../session-editor/block-group';

/** A routine's items to read. Each opens its exercise. */
export function RoutinePreview({ items }: { items: readonly RoutineItem[] }): ReactNode {
  const navigation = useAppNavigation();
  const catalogue = useCatalogue();
  const format = useFormat();
  return runsOf(items).map((run, index) => (
    <BlockGroup key={index} size={run.length}>
      <RowGroup>
        {run.map((item) => {
          const { variationId } = item;
          const movement = catalogue.movement(variationId);
          return (
            <ListRow
              key={variationId}
              title={movementName(movement)}
              detail={factLine(
                describeDose(item, movement.exercise, format),
                describeRest(item.restSec),
              )}
              leading={<MovementThumbnail movement={movement} />}
              onPress={() =>
                navigation.navigate('ExerciseDetail', {
                  exerciseId: movement.exercise.id,
                  variationId,
                })
              }
            />
          );
        })}
      </RowGroup>
    </BlockGroup>
  ));
}
