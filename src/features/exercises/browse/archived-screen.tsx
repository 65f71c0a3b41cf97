import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import type { ReactElement, ReactNode } from 'react';
import { bringBack } from '../../../actions/exercises/remove-entry';
import { archivedMovements } from '../../../domain/catalogue/browse';
import type { Movement } from '../../../domain/catalogue/catalogue';
import { movementName } from '../../../domain/catalogue/movement-name';
import { Button, IconButton } from '../../../ui/button';
import { RowGroup } from '../../../ui/card';
import { useIsCramped } from '../../../ui/layout';
import { List } from '../../../ui/list';
import { ListRow } from '../../../ui/list-row';
import { Screen } from '../../../ui/screen';
import { EmptyState } from '../../../ui/states';
import { useToast } from '../../../ui/toasts';
import { useCatalogue } from '../../app-state/hooks';
import { useRun } from '../../app-state/use-run';
import { useAppNavigation } from '../../navigation/routes';
import { MovementThumbnail } from '../movement-thumbnail';

export function ArchivedScreen(): ReactNode {
  const navigation = useAppNavigation();
  const archived = archivedMovements(useCatalogue());
  const cramped = useIsCramped();
  const run = useRun();
  const toast = useToast();

  function renderRow({ item: movement }: { item: Movement }): ReactElement {
    const { exercise, variation } = movement;
    const ids = { exerciseId: exercise.id, variationId: variation.id };
    const name = exercise.archived ? exercise.name : movementName(movement);
    async function restore(): Promise<void> {
      if ((await run(bringBack, variation.id)).ok) toast({ title: `${name} is back in Exercises` });
    }
    return (
      <RowGroup>
        <ListRow
          title={name}
          detail={exercise.archived ? 'Exercise' : 'Variation'}
          leading={!cramped && <MovementThumbnail movement={movement} />}
          onPress={() => navigation.navigate('ExerciseDetail', ids)}
          action={
            cramped ? (
              <IconButton label={`Bring back ${name}`} icon={ArchiveRestore} onPress={restore} />
            ) : (
              <Button
                label="Bring back"
                aria-label={`Bring back ${name}`}
                small
                onPress={restore}
              />
            )
          }
        />
      </RowGroup>
    );
  }

  return (
    <Screen title="Archived">
      <List
        data={archived}
        keyExtractor={({ variation }) => variation.id}
        renderItem={renderRow}
        ListEmptyComponent={
          <EmptyState
            icon={Archive}
            title="Nothing is archived"
            message="What you delete while a workout, routine or skill uses it is kept here."
          />
        }
      />
    </Screen>
  );
}
