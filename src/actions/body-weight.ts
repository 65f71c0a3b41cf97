import { getBodyWeightOn } from '../data/body-weights';
import type { Database } from '../data/database';
import { getAll, getByIds, putAll, removeByIds } from '../data/documents';
import { putFinishedSessions } from '../data/history/finished-sessions';
import { isFinished } from '../data/sessions';
import type { Session } from '../domain/sessions/types';
import type { BodyWeightEntry } from '../domain/settings/types';
import type { Day } from '../domain/time/types';
import type { AppContext } from './context';

const WITHOUT_BODY_WEIGHT = { selector: { bodyWeightKg: { $eq: null } } };

async function putSessions(db: Database, sessions: readonly Session[]): Promise<void> {
  const active = sessions.filter((session) => !isFinished(session));
  await putAll(db.sessions, active);
  await putFinishedSessions(db, sessions.filter(isFinished));
}

/** Changes no workout. Resolves to how many have no body weight, so that filling can be offered. */
export function logBodyWeight({ store }: AppContext, entry: BodyWeightEntry): Promise<number> {
  return store.write(async (db) => {
    await putAll(db.weights, [entry]);
    return db.sessions.count(WITHOUT_BODY_WEIGHT).exec();
  });
}

/** Corrects an entry, which takes the place of any on its new day. Changes no workout. */
export function editBodyWeight(
  { store }: AppContext,
  day: Day,
  entry: BodyWeightEntry,
): Promise<void> {
  return store.write(async (db) => {
    if (day !== entry.day) await removeByIds(db.weights, [day]);
    await putAll(db.weights, [entry]);
  });
}

export function deleteBodyWeight({ store }: AppContext, day: Day): Promise<void> {
  return store.write((db) => removeByIds(db.weights, [day]));
}

/** Each workout without a body weight takes that of its date, or else the first one logged. */
export function fillMissingBodyWeights({ store }: AppContext): Promise<void> {
  return store.write(async (db) => {
    const newestFirst = await getAll(db.weights, { sort: [{ day: 'desc' }] });
    const filled = (await getAll(db.sessions, WITHOUT_BODY_WEIGHT)).map((session) => {
      const entry = newestFirst.find(({ day }) => day <= session.day) ?? newestFirst.at(-1);
      return { ...session, bodyWeightKg: entry?.weightKg ?? null };
    });
    await putSessions(db, filled);
  });
}

/** The first body weight that the trainee gives also enters the log, so it is asked for once. */
export function giveSessionBodyWeight(
  { store }: AppContext,
  sessionId: string,
  weightKg: number,
): Promise<void> {
  return store.write(async (db) => {
    const [session] = await getByIds(db.sessions, [sessionId]);
    if (!session) return;
    await putSessions(db, [{ ...session, bodyWeightKg: weightKg }]);
    const { day } = session;
    if ((await getBodyWeightOn(db, day)) === null) await putAll(db.weights, [{ day, weightKg }]);
  });
}
