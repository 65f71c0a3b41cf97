import { addManySessions } from '../../data/bulk-sessions';
import { getCatalogue } from '../../data/catalogue';
import { getAll, putAll } from '../../data/documents';
import { getHistories } from '../../data/history/queries';
import { getDeletedWorkouts, getKnownSessions, getPastImports } from '../../data/imports';
import { getPreferences, putStoredValues } from '../../data/preferences';
import { unique } from '../../domain/collections';
import { createFormat } from '../../domain/format/format';
import { dateWorkouts, findDateOrder } from '../../domain/import/date-workouts';
import { earningsOfImport, type ImportEarnings } from '../../domain/import/earnings';
import { MAX_CSV_MEGABYTES } from '../../domain/import/limits';
import { planImport, type ImportContext, type ImportPlan } from '../../domain/import/plan';
import type { Question } from '../../domain/import/questions';
import { readLog } from '../../domain/import/read/read-log';
import { decodeCsv } from '../../domain/import/read/utf8';
import type { ImportChoices, PastImport, SourceLog } from '../../domain/import/types';
import { FULL_SPEED, stage } from '../../domain/pace';
import { Refusal } from '../../domain/refusal';
import { dayOf } from '../../domain/time/day';
import type { AppContext } from '../context';
import { readPickedFile } from './picked-file';

export interface OpenedCsv extends SourceLog {
  fileName: string;
}

export type Imported = PastImport & ImportEarnings;

/** Has the trainee choose a file, and reads it. Null on cancelling. */
export async function openCsv(
  { store, services }: AppContext,
  pace = FULL_SPEED,
): Promise<OpenedCsv | null> {
  const limit = { megabytes: MAX_CSV_MEGABYTES, kind: 'A CSV file' };
  const file = await readPickedFile(services.files, limit, stage(pace, 0, 0.1));
  if (!file) return null;
  const { region, clock } = services;
  const reading = await store.read(async (db) => ({
    today: dayOf(clock.now()),
    catalogue: await getCatalogue(db),
    format: createFormat((await getPreferences(db, region)).settings.unit, region),
  }));
  const log = await readLog(decodeCsv(file.bytes), reading, stage(pace, 0.1, 1));
  return { ...log, fileName: file.name };
}

/** What importing with these choices would store, or the next question. Changes nothing. */
export async function previewImport(
  { store, services }: AppContext,
  log: SourceLog,
  choices: ImportChoices,
  pace = FULL_SPEED,
): Promise<ImportPlan | Question> {
  const order = findDateOrder(log, choices.dateOrder);
  if (typeof order !== 'string') return order;
  const workouts = dateWorkouts(log, order);
  const keys = workouts.map(({ importKey }) => importKey);
  const context = await store.read(async (db): Promise<ImportContext> => ({
    catalogue: await getCatalogue(db),
    knownSessions: await getKnownSessions(db, keys),
    deletedKeys: new Set(await getDeletedWorkouts(db)),
    remembered: (await getPreferences(db, services.region)).importMatches,
    bodyWeights: await getAll(db.weights, { sort: [{ day: 'asc' }] }),
    newId: services.newId,
    now: services.clock.now(),
  }));
  return planImport({ ...log, workouts }, choices, context, pace);
}

export function commitImport(
  { store, services }: AppContext,
  fileName: string,
  plan: ImportPlan,
  pace = FULL_SPEED,
): Promise<Imported> {
  const updated = plan.updates.map(({ session }) => session);
  const sessions = [...plan.sessions, ...updated];
  const newKeys = plan.sessions.flatMap(({ importKey }) => importKey ?? []);
  return store.write(async (db) => {
    const imports = await getPastImports(db);
    const known = await getKnownSessions(db, newKeys);
    if (sessions.length === 0 || known.size > 0 || imports.some(({ id }) => id === plan.id)) {
      throw new Refusal('These workouts are in your log already.');
    }
    const before = await getHistories(db, plan.variationIds);
    await putAll(db.exercises, plan.exercises);
    await putAll(db.variations, plan.variations);
    await addManySessions(db, sessions, pace);

    const done: PastImport = {
      id: plan.id,
      fileName,
      importedAt: services.clock.now(),
      workouts: plan.sessions.length,
      updated: updated.length,
      sets: plan.sets,
      buildsOnIds: unique(
        updated.flatMap(({ beforeImports }) => beforeImports?.[0]?.importId ?? []),
      ),
      madeVariationIds: plan.variations.map(({ id }) => id),
    };
    const { importMatches } = await getPreferences(db, services.region);
    const matches = new Map([...importMatches, ...plan.remembered].map((one) => [one.name, one]));
    await putStoredValues(db, {
      importMatches: [...matches.values()],
      imports: [done, ...imports],
    });

    const histories = await getHistories(db, plan.variationIds);
    const sessionIds = new Set(sessions.map(({ id }) => id));
    return { ...done, ...earningsOfImport(sessionIds, histories, await getCatalogue(db), before) };
  });
}
