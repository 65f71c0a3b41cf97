import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { backUp } from '../../src/actions/transfer/back-up';
import { exportCsv } from '../../src/actions/transfer/export-csv';
import { commitImport, openCsv, previewImport } from '../../src/actions/transfer/import-csv';
import { openBackup, restoreBackup } from '../../src/actions/transfer/restore';
import { getUserData } from '../../src/data/user-data';
import { dateWorkouts, findDateOrder } from '../../src/domain/import/date-workouts';
import { planImport } from '../../src/domain/import/plan';
import { readLog } from '../../src/domain/import/read/read-log';
import { FULL_SPEED } from '../../src/domain/pace';
import { catalogue, inKg, MONDAY_NOON, newId } from './workouts';

const FIXTURES = join(__dirname, '../fixtures/imports');

export const fixtureNames = readdirSync(FIXTURES);
export const fixture = (name) => readFileSync(join(FIXTURES, name), 'utf8');

/** The plan or question that a file gives on a fresh install, with no database. */
export async function planFor(text, choices = {}, known = {}) {
  const log = await readLog(text, { today: '2026-06-15', format: inKg, catalogue }, FULL_SPEED);
  const order = findDateOrder(log, choices.dateOrder);
  if (typeof order !== 'string') return order;
  const context = {
    catalogue,
    knownSessions: new Map(),
    deletedKeys: new Set(),
    remembered: [],
    bodyWeights: [],
    ...known,
  };
  const dated = { ...log, workouts: dateWorkouts(log, order) };
  return planImport(dated, choices, { ...context, newId, now: MONDAY_NOON }, FULL_SPEED);
}

/** Each block as "pull-up.standard: warmup 5, 8@10, 20s". A new exercise goes by its name. */
export function outline({ sessions, exercises, variations }) {
  const nameOf = (id) => {
    const made = variations.find((variation) => variation.id === id);
    return made ? (exercises.find((one) => one.id === made.exerciseId)?.name ?? made.name) : id;
  };
  const write = ({ kind, reps, holdSec, weightKg }) =>
    `${kind === 'work' ? '' : `${kind} `}${reps ?? `${holdSec}s`}${weightKg === null ? '' : `@${weightKg}`}`;
  return sessions
    .flatMap(({ blocks }) => blocks)
    .map(({ variationId, sets }) => `${nameOf(variationId)}: ${sets.map(write).join(', ')}`);
}

export async function preview(app, content, choices = {}) {
  app.services.files.willPick('log.csv', content);
  return previewImport(app, await openCsv(app), choices);
}

export async function importCsv(app, content, choices = {}) {
  return commitImport(app, 'log.csv', await preview(app, content, choices));
}

export async function exported(app) {
  await exportCsv(app);
  return Buffer.from(app.services.files.saved.at(-1).bytes).toString();
}

export async function backedUp(app) {
  await backUp(app);
  return app.services.files.saved.at(-1).bytes;
}

export function check(app, bytes) {
  app.services.files.willPick('backup.zip', bytes);
  return openBackup(app);
}

export const restore = async (app, bytes) => restoreBackup(app, await check(app, bytes));

export const userData = (app) =>
  app.store.read((db) => getUserData(db, app.services.region, FULL_SPEED));
