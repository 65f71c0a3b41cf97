import { firstValueFrom } from 'rxjs';
import { contentsOf, type Contents } from '../domain/backup/contents';
import { isShipped, withLostEntries } from '../domain/backup/references';
import type { Library, UserData } from '../domain/backup/types';
import type { Pace } from '../domain/pace';
import type { Region } from '../domain/settings/types';
import { addManySessions, countFinishedSessions, getEverySession } from './bulk-sessions';
import { getCatalogue } from './catalogue';
import type { Database } from './database';
import { getAll, putAll } from './documents';
import { getDeletedWorkouts, getPastImports } from './imports';
import { getPreferences, putStoredValues } from './preferences';
import type { CollectionName, Documents } from './schemas';
import { isFinished, observeRecentSessions, getActiveSession } from './sessions';

/** A new collection fails the type check here until backups hold it. */
type EveryCollection = {
  [Name in Exclude<CollectionName, 'sessions' | 'keyed' | 'cache'>]: Documents[Name][];
};

async function getLibrary(db: Database, region: Region): Promise<Library & EveryCollection> {
  const { exercises, variations, skills } = await getCatalogue(db);
  return {
    exercises: exercises.filter((entry) => !isShipped(entry)),
    variations: variations.filter((entry) => !isShipped(entry)),
    skills: skills.filter((entry) => !isShipped(entry)),
    routines: await getAll(db.routines),
    progress: await getAll(db.progress),
    weights: await getAll(db.weights),
    preferences: await getPreferences(db, region),
    imports: await getPastImports(db),
    deletedWorkouts: await getDeletedWorkouts(db),
  };
}

export async function getUserData(db: Database, region: Region, pace: Pace): Promise<UserData> {
  const data = { ...(await getLibrary(db, region)), sessions: await getEverySession(db, pace) };
  return withLostEntries(data, await getCatalogue(db));
}

export async function getContents(db: Database, region: Region): Promise<Contents> {
  const [last] = await firstValueFrom(observeRecentSessions(db, 1));
  return contentsOf(await getLibrary(db, region), {
    workouts: await countFinishedSessions(db),
    lastWorkout: last?.day ?? null,
    workoutInProgress: (await getActiveSession(db)) !== null,
  });
}

/** Fills a database that holds nothing but the bundled catalogue. */
export async function putUserData(db: Database, data: UserData, pace: Pace): Promise<void> {
  await putAll(db.exercises, data.exercises);
  await putAll(db.variations, data.variations);
  await putAll(db.skills, data.skills);
  await putAll(db.routines, data.routines);
  await putAll(db.progress, data.progress);
  await putAll(db.weights, data.weights);
  const { preferences, imports, deletedWorkouts } = data;
  await putStoredValues(db, { ...preferences, imports, deletedWorkouts });
  const active = data.sessions.filter((session) => !isFinished(session));
  await putAll(db.sessions, active);
  await addManySessions(db, data.sessions.filter(isFinished), pace);
}
