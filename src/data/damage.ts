import { combineLatest, firstValueFrom, map, of, switchMap, type Observable } from 'rxjs';
import type { Damage, Unreadable } from '../domain/damage';
import { COLLECTION_NAMES, collectionOf, type Database } from './database';
import { getStoredValues, observeStoredValues } from './preferences';

/** A row stops being unreadable when it is written anew, as a setting or a bundled entry can be. */
function observeUnreadable(db: Database, rows: readonly Unreadable[]): Observable<Unreadable[]> {
  if (rows.length === 0) return of([]);
  const lookUps = COLLECTION_NAMES.filter((name) => name !== 'cache').map((name) => {
    const own = rows.filter(({ collection }) => collection === name);
    const readable$ = collectionOf(db, name).findByIds(own.map(({ id }) => id)).$;
    return readable$.pipe(map((readable) => own.filter(({ id }) => !readable.has(id))));
  });
  return combineLatest(lookUps).pipe(map((lists) => lists.flat()));
}

export function stillUnreadable(db: Database, rows: readonly Unreadable[]): Promise<Unreadable[]> {
  return firstValueFrom(observeUnreadable(db, rows));
}

/** The trainee's rows that are known to be damaged, and that every result leaves out. */
export async function getUnreadable(db: Database): Promise<Unreadable[]> {
  return stillUnreadable(db, (await getStoredValues(db)).damage?.unreadable ?? []);
}

/** Null unless there has been a repair. */
export function observeDamage(db: Database): Observable<Damage | null> {
  return observeStoredValues(db).pipe(
    switchMap(({ damage }) => {
      if (!damage) return of(null);
      const unreadable$ = observeUnreadable(db, damage.unreadable);
      return unreadable$.pipe(map((unreadable) => ({ ...damage, unreadable })));
    }),
  );
}
