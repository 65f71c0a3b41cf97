import { map, type Observable } from 'rxjs';
import type { BodyWeightEntry } from '../domain/settings/types';
import type { Day } from '../domain/time/types';
import type { Database } from './database';
import { getAll, observeAll } from './documents';

/** The latest entry on or before the day. */
export async function getBodyWeightOn(db: Database, day: Day): Promise<number | null> {
  const [entry] = await getAll(db.weights, {
    selector: { day: { $lte: day } },
    sort: [{ day: 'desc' }],
    limit: 1,
  });
  return entry?.weightKg ?? null;
}

export function observeLatestBodyWeight(db: Database): Observable<BodyWeightEntry | null> {
  return observeAll(db.weights, { sort: [{ day: 'desc' }], limit: 1 }).pipe(
    map(([entry]) => entry ?? null),
  );
}
