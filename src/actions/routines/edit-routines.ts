import type { Database } from '../../data/database';
import { putAll, removeByIds } from '../../data/documents';
import { getRoutines } from '../../data/routines';
import { Refusal } from '../../domain/refusal';
import { copyRoutine, freeName } from '../../domain/routines/items';
import type { Routine } from '../../domain/routines/types';
import type { AppContext } from '../context';

export async function requireRoutine(db: Database, id: string): Promise<Routine> {
  const routine = (await getRoutines(db)).find((one) => one.id === id);
  if (!routine) throw new Refusal('That routine has been deleted.');
  return routine;
}

export function readRoutines({ store }: AppContext): Promise<Routine[]> {
  return store.read(getRoutines);
}

export function saveRoutine({ store, services }: AppContext, routine: Routine): Promise<void> {
  return store.write((db) =>
    putAll(db.routines, [{ ...routine, updatedAt: services.clock.now() }]),
  );
}

/** The change is made to the routine as it stands when its turn comes. */
export function changeRoutine(
  { store, services }: AppContext,
  id: string,
  change: (routine: Routine, db: Database) => Routine | Promise<Routine>,
): Promise<Routine> {
  return store.write(async (db) => {
    const changed = {
      ...(await change(await requireRoutine(db, id), db)),
      updatedAt: services.clock.now(),
    };
    await putAll(db.routines, [changed]);
    return changed;
  });
}

export function duplicateRoutine({ store, services }: AppContext, id: string): Promise<Routine> {
  return store.write(async (db) => {
    const source = await requireRoutine(db, id);
    const name = freeName(`${source.name} copy`, await getRoutines(db));
    const copy = copyRoutine(source, name, services.clock.now(), services.newId);
    await putAll(db.routines, [copy]);
    return copy;
  });
}

/** Its workouts stay as they are. */
export function deleteRoutine({ store }: AppContext, id: string): Promise<void> {
  return store.write((db) => removeByIds(db.routines, [id]));
}
