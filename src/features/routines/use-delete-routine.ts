import { deleteRoutine } from '../../actions/routines/edit-routines';
import type { Routine } from '../../domain/routines/types';
import { useSheets } from '../../ui/sheets/sheets';
import { useRun } from '../app-state/use-run';

/** Asks first, and resolves to whether the routine is gone. */
export function useDeleteRoutine(): (routine: Routine) => Promise<boolean> {
  const run = useRun('The routine was not deleted');
  const sheets = useSheets();
  return async ({ id, name }) =>
    (await sheets.confirm({
      title: `Delete ${name}?`,
      message: 'The routine goes for good. The workouts you did with it stay in your history.',
      confirmLabel: 'Delete',
    })) && (await run(deleteRoutine, id)).ok;
}
