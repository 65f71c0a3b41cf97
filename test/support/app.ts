import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { firstValueFrom } from 'rxjs';
import { createNodeServices } from '../../dev/node/node-services';
import { createNodeSql } from '../../dev/node/node-sql';
import { completeSet, editActiveSession } from '../../src/actions/active-session';
import { startSession } from '../../src/actions/start-session';
import { getActiveSession } from '../../src/data/sessions';
import { createStore } from '../../src/data/store';
import { block } from './workouts';

let folder;
let running;
let freshFile;

afterEach(async () => {
  await running?.store.close();
  if (folder) rmSync(folder, { recursive: true });
  folder = running = undefined;
});

export function databasePath() {
  folder ??= mkdtempSync(join(tmpdir(), 'rung-'));
  return join(folder, 'rung.db');
}

/** Whether the database's file or its log holds the text, in use or not. */
export const isOnDisk = (text) =>
  readdirSync(folder).some((name) => readFileSync(join(folder, name)).includes(text));

/** Only the first test of a file waits for the catalogue to be written. The others get a copy. */
async function install(path) {
  if (freshFile) return writeFileSync(path, freshFile);
  const store = createStore(createNodeSql(path));
  await store.open();
  await store.close();
  freshFile = readFileSync(path);
}

/** The app without screens, on a real file. A second call in one test is a restart. */
export async function launch(options = {}) {
  const now = running?.services.clock.now();
  await running?.store.close();
  if (!options.path && !existsSync(databasePath())) await install(databasePath());
  const services = createNodeServices({ path: databasePath(), now, ...options });
  running = { services, store: createStore(services.openSql) };
  await running.store.open();
  return running;
}

/** The present answer of an `observeX` query. */
export function look(app, observe, ...args) {
  return app.store.read((db) => firstValueFrom(observe(db, ...args)));
}

/** Lets what was started in the background, such as scheduling an alert, run to its end. */
export async function settle(app) {
  for (let turn = 0; turn < 3; turn++) {
    await app.store.read(() => new Promise((resolve) => setTimeout(resolve)));
  }
}

export const activeSession = (app) => app.store.read(getActiveSession);

/** Adds a block of open sets to the active session, starting one if need be. */
export async function addOpenSets(app, variationId, sets, more = {}) {
  await startSession(app, { from: 'empty' });
  const open = sets.map((set) => ({ ...set, done: false }));
  const added = block(variationId, open, more);
  await editActiveSession(app, (session) => ({ ...session, blocks: [...session.blocks, added] }));
  return added.sets.map((set) => set.id);
}

/** Adds the sets and ticks each. Resolves to the records of each tick. */
export async function logSets(app, variationId, sets, more = {}) {
  const records = [];
  for (const setId of await addOpenSets(app, variationId, sets, more)) {
    records.push(await completeSet(app, setId));
  }
  return records;
}
