import { readFileSync, writeFileSync } from 'node:fs';
import Sqlite from 'better-sqlite3';
import {
  activeSession,
  addOpenSets,
  databasePath,
  launch,
  look,
  settle,
} from '../../test/support/app';
import { reps } from '../../test/support/workouts';
import { completeSet, finishSession } from '../actions/active-session';
import { formatVersion } from '../domain/migrations';
import { allSets } from '../domain/sessions/sets';
import { observeTrainedHistories } from './history/queries';
import { observeActiveSession } from './sessions';

test.each(['BEGIN', 'INSERT|UPDATE', 'COMMIT'])(
  'a tick that fails at %s never looks saved, and works when tried again',
  async (matching) => {
    const app = await launch();
    const [setId] = await addOpenSets(app, 'dip.standard', [reps(5)]);
    const seen = [];
    app.store
      .observe(observeActiveSession)
      .subscribe(({ data }) => seen.push(allSets(data)[0].done));
    await settle(app);

    app.services.sql.failNext({ matching });
    await expect(completeSet(app, setId)).rejects.toThrow('disk is full');
    await settle(app);
    expect(seen).not.toContain(true);

    await completeSet(app, setId);
    expect(seen.at(-1)).toBe(true);
  },
);

test('an action whose second write fails leaves nothing of its first', async () => {
  const app = await launch();
  await addOpenSets(app, 'dip.standard', [reps(5)]);
  app.services.sql.failNext({ after: 1 });
  await expect(finishSession(app, { tickOpenSets: true })).rejects.toThrow();
  expect(allSets(await activeSession(app))).toMatchObject([{ done: false }]);
  expect((await look(app, observeTrainedHistories)).size).toBe(0);
});

test('an ordinary launch writes nothing', async () => {
  const app = await launch();
  app.services.sql.startLog();
  await app.store.open();
  await settle(app);
  expect(app.services.sql.statements).not.toEqual([]);
  expect(app.services.sql.writes).toEqual([]);
});

describe('a file that will not open is left as it is', () => {
  async function expectRefused(message) {
    const before = readFileSync(databasePath());
    await expect(launch()).rejects.toThrow(message);
    expect(readFileSync(databasePath()).equals(before)).toBe(true);
  }

  test('when it is damaged', async () => {
    writeFileSync(databasePath(), 'These bytes are not a database. '.repeat(200));
    await expectRefused('not a database');
  });

  test('when a newer release wrote it', async () => {
    const file = new Sqlite(databasePath());
    file.pragma(`user_version = ${formatVersion() + 1}`);
    file.close();
    await expectRefused('newer version');
  });
});
