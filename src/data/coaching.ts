import { combineLatest, map, type Observable } from 'rxjs';
import { offersAfter, type Offers } from '../domain/coaching/offers';
import type { Trainee } from '../domain/coaching/starting-targets';
import type { FinishedSession } from '../domain/sessions/types';
import type { Region } from '../domain/settings/types';
import { dayOf } from '../domain/time/day';
import type { Instant } from '../domain/time/types';
import type { Services } from '../ports/services';
import { getBodyWeightOn, observeBodyWeightOn } from './body-weights';
import { getCatalogue, observeCatalogue } from './catalogue';
import type { Database } from './database';
import { getPreferences, observePreferences } from './preferences';
import { getRoutines } from './routines';
import { getStandings, observeStandings } from './skills';

export function observeTrainee(db: Database, region: Region, now: Instant): Observable<Trainee> {
  return combineLatest({
    catalogue: observeCatalogue(db),
    standings: observeStandings(db),
    bodyWeightKg: observeBodyWeightOn(db, dayOf(now)),
    unit: observePreferences(db, region).pipe(map(({ settings }) => settings.unit)),
  }).pipe(map((trainee) => ({ ...trainee, now })));
}

export async function getTrainee(db: Database, region: Region, now: Instant): Promise<Trainee> {
  return {
    catalogue: await getCatalogue(db),
    standings: await getStandings(db),
    bodyWeightKg: await getBodyWeightOn(db, dayOf(now)),
    unit: (await getPreferences(db, region)).settings.unit,
    now,
  };
}

export async function getOffers(
  db: Database,
  session: FinishedSession,
  { region, clock, newId }: Services,
): Promise<Offers> {
  const trainee = await getTrainee(db, region, clock.now());
  const { defaultRestSec } = (await getPreferences(db, region)).settings;
  const routine = (await getRoutines(db)).find(({ id }) => id === session.sourceRoutineId) ?? null;
  return offersAfter(session, routine, { ...trainee, defaultRestSec, newId });
}
