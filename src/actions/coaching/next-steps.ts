import { getTrainee } from '../../data/coaching';
import type { PlacedStep } from '../../domain/catalogue/catalogue';
import { moveItemUp } from '../../domain/coaching/move-up';
import type { RoutineUpdate } from '../../domain/coaching/offers';
import { mergeItems } from '../../domain/routines/differences';
import type { Routine } from '../../domain/routines/types';
import type { AppContext } from '../context';
import { changeRoutine } from '../routines/edit-routines';

export function moveUp(
  app: AppContext,
  routineId: string,
  itemId: string,
  to: PlacedStep,
): Promise<Routine> {
  const { region, clock } = app.services;
  return changeRoutine(app, routineId, async (routine, db) =>
    moveItemUp(routine, itemId, to, await getTrainee(db, region, clock.now())),
  );
}

export function updateRoutine(
  app: AppContext,
  { routine, items }: RoutineUpdate,
): Promise<Routine> {
  return changeRoutine(app, routine.id, (present) => ({
    ...present,
    items: mergeItems(routine.items, items, present.items),
  }));
}
