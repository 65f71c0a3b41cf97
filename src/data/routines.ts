import { combineLatest, map, of, switchMap, type Observable } from 'rxjs';
import { dueRoutine, type ListedRoutine } from '../domain/routines/due';
import type { Routine } from '../domain/routines/types';
import type { Database } from './database';
import { getAll, observeAll } from './documents';

/** Oldest first, which keeps the days of a programme in their order. */
function inOrder(routines: Routine[]): Routine[] {
  return routines.sort(
    (a, b) => a.createdAt - b.createdAt || Number(a.name > b.name) - Number(a.name < b.name),
  );
}

export async function getRoutines(db: Database): Promise<Routine[]> {
  return inOrder(await getAll(db.routines));
}

export function observeRoutines(db: Database): Observable<Routine[]> {
  return observeAll(db.routines).pipe(map(inOrder));
}

export function observeRoutine(db: Database, id: string | null): Observable<Routine | null> {
  return observeRoutines(db).pipe(map((all) => all.find((routine) => routine.id === id) ?? null));
}

function observeListed(db: Database, routine: Routine): Observable<ListedRoutine> {
  return observeAll(db.sessions, {
    selector: { sourceRoutineId: routine.id, status: 'finished' },
    sort: [{ startedAt: 'desc' }, { id: 'desc' }],
    limit: 1,
  }).pipe(map(([lastDone = null]) => ({ routine, lastDone })));
}

export function observeListedRoutines(db: Database): Observable<ListedRoutine[]> {
  return observeRoutines(db).pipe(
    switchMap((routines) =>
      routines.length === 0 ? of([]) : combineLatest(routines.map((one) => observeListed(db, one))),
    ),
  );
}

export function observeDueRoutine(db: Database): Observable<Routine | null> {
  return observeListedRoutines(db).pipe(map(dueRoutine));
}
