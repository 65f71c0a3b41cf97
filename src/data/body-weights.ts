import { firstValueFrom, map, type Observable } from 'rxjs';
import type { BodyWeightEntry } from '../domain/settings/types';
import type { Day } from '../domain/time/types';
import type { Database } from './database';
import { observeAll } from './documents';

/** The weight of the latest entry on or before the day. */
export function observeBodyWeightOn(db: Database, day: Day): Observable<number | null> {
  return observeAll(db.weights, {
    selector: { day: { $lte: day } },
    sort: [{ day: 'desc' }],
    limit: 1,
  }).pipe(map(([entry]) => entry?.weightKg ?? null));
}

export function getBodyWeightOn(db: Database, day: Day): Promise<number | null> {
  return firstValueFrom(observeBodyWeightOn(db, day));
}

export function observeLatestBodyWeight(db: Database): Observable<BodyWeightEntry | null> {
  return observeAll(db.weights, { sort: [{ day: 'desc' }], limit: 1 }).pipe(
    map(([entry]) => entry ?? null),
  );
}

/** Oldest first. */
export function observeBodyWeights(db: Database): Observable<BodyWeightEntry[]> {
  return observeAll(db.weights, { sort: [{ day: 'asc' }] });
}
