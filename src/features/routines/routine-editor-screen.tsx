import { useState, type ReactNode } from 'react';
import { observeRoutine } from '../../data/routines';
import { newRoutine } from '../../domain/routines/items';
import { Screen } from '../../ui/screen';
import { Scroll } from '../../ui/scroll';
import { DeletedState } from '../../ui/states';
import { useServices } from '../app-state/hooks';
import { Loaded } from '../app-state/loaded';
import { useQuery } from '../app-state/use-query';
import type { RoutineRoutes } from './routes';
import { RoutineForm } from './routine-form';

export function RoutineEditorScreen({
  routineId,
  draft,
}: RoutineRoutes['RoutineEditor']): ReactNode {
  const { clock, newId } = useServices();
  const stored = useQuery(observeRoutine, routineId ?? null);

  // The form works on the routine as it was opened, also once that is saved or deleted.
  const [routine, setRoutine] = useState(() =>
    routineId ? null : (draft ?? newRoutine(newId(), clock.now())),
  );
  if (!routine && stored.data) setRoutine(stored.data);

  if (routine) return <RoutineForm routine={routine} isStored={!!routineId} isDraft={!!draft} />;
  return (
    <Screen title="Routine Editor">
      <Scroll>
        <Loaded query={stored}>{() => <DeletedState noun="routine" />}</Loaded>
      </Scroll>
    </Screen>
  );
}
