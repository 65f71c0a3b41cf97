import { getTrainee } from '../../data/coaching';
import { putAll } from '../../data/documents';
import { getRoutines } from '../../data/routines';
import { routinesOf, type Programme } from '../../domain/coaching/programme';
import { freeName } from '../../domain/routines/items';
import type { Routine } from '../../domain/routines/types';
import type { AppContext } from '../context';

export function copyProgramme(
  { store, services }: AppContext,
  programme: Programme,
): Promise<Routine[]> {
  return store.write(async (db) => {
    const existing = await getRoutines(db);
    const trainee = await getTrainee(db, services.region, services.clock.now());
    const copies = routinesOf(programme, trainee, services.newId).map((routine) => ({
      ...routine,
      name: freeName(routine.name, existing),
    }));
    await putAll(db.routines, copies);
    return copies;
  });
}
