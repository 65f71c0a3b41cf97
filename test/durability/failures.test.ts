import { execFileSync } from 'node:child_process';
import { switchMap } from 'rxjs';
import { createNodeServices } from '../../dev/node/node-services';
import { finishSession } from '../../src/actions/active-session';
import { deleteAllData } from '../../src/actions/delete-all-data';
import { savePastSession } from '../../src/actions/past-sessions';
import { reopenDatabase } from '../../src/actions/reopen-database';
import { observeDamage } from '../../src/data/damage';
import { observeMonths } from '../../src/data/history/months';
import { putStoredValues } from '../../src/data/preferences';
import { observeRoutines } from '../../src/data/routines';
import { observeRecentSessions } from '../../src/data/sessions';
import { createStore } from '../../src/data/store';
import { explainFailure } from '../../src/features/app-state/explain-failure';
import { databasePath, launch, look, settle } from '../support/app';
import { backedUp, restore, userData } from '../support/transfer';
import { block, reps, workout } from '../support/workouts';
import { derivedByApp, expectTrueToRules } from './support/derived';
import { launchUsed } from './support/releases';
import { breakPages, onFile, pagesOf, spoil, tableFor } from './support/tamper';
import { watch } from './support/watch';

describe('on a full disk', () => {
  let app, hasRoom;
  afterEach(() => app?.store.close());

  /** SQLite itself then refuses to make the file any longer. */
  async function launchFull(earlier, tamper?, tamperOnceCompact?) {
    await earlier.store.close();
    tamper?.();
    onFile('VACUUM');
    tamperOnceCompact?.();
    hasRoom = false;
    const services = createNodeServices({ path: databasePath() });
    const store = createStore(async () => {
      const driver = await services.openSql();
      async function execute(sql, params) {
        const limit = `PRAGMA max_page_count = ${hasRoom ? 1e9 : 1}`;
        if (sql.startsWith('BEGIN')) await driver.execute(limit);
        return driver.execute(sql, params);
      }
      return { ...driver, execute };
    });
    app = { services, store };
    await store.open();
  }

  async function expectSavedOnlyWithRoom() {
    const long = workout([block('pull-up.standard', Array(200).fill(reps(30)))]);
    const before = await derivedByApp(app);
    expect(await savePastSession(app, long).catch(explainFailure)).toContain('out of storage');
    expect(await derivedByApp(app)).toEqual(before);
    await expectTrueToRules(app);

    hasRoom = true;
    await savePastSession(app, long);
    await app.store.close();
    const later = await launch();
    expect((await userData(later)).sessions).toContainEqual(long);
    await expectTrueToRules(later);
  }

  test('the app opens, a save says why it failed, and works once there is room', async () => {
    await launchFull(await launchUsed());
    await expectSavedOnlyWithRoom();
  });

  test('an update that cannot be stored yet does not keep the trainee out', async () => {
    const earlier = await launchUsed();
    await earlier.store.write(async (db) => {
      await db.variations.find({ selector: { builtIn: true } }).remove();
      await db.variations.storageInstance.cleanup(0);
      await putStoredValues(db, { installed: { catalogue: 0, cache: 0 } });
    });
    await launchFull(earlier);
    expect(await look(app, observeDamage)).toBeNull();
    await expectSavedOnlyWithRoom();
  });

  test('a damaged cache is rebuilt in memory', async () => {
    await launchFull(await launchUsed(), () => spoil('cache', 'TRUE', null));
    expect(await look(app, observeDamage)).not.toBeNull();
    await app.store.close();
    expect(onFile(`SELECT id FROM ${tableFor('cache')}`)).toEqual([]);
    await expectSavedOnlyWithRoom();
  });

  test.each(['table', 'index'])('so is one whose %s pages are broken', async (type) => {
    const earlier = await launchUsed();
    await launchFull(earlier, undefined, () => breakPages(pagesOf('cache', type)));
    await expectSavedOnlyWithRoom();
  });

  test('History shows even when not a byte can be written', async () => {
    await (await launchUsed()).store.close();
    const script = require.resolve('./support/launch-without-room');
    const command = [process.execPath, '--import', 'tsx', script, databasePath()];
    const env = { ...process.env, TSX_DISABLE_CACHE: '1' };
    const listed = execFileSync('sh', ['-c', 'ulimit -f 0 && exec "$@"', 'sh', ...command], {
      env,
    });
    expect(String(listed)).toBe('3');
  });

  test('a backup still counts as saved, a restore changes nothing, and all data can be deleted', async () => {
    const used = await launchUsed();
    const before = await userData(used);
    used.services.sql.setFaults({ diskFull: true });
    await expect(restore(used, await backedUp(used))).rejects.toThrow('disk is full');
    expect(await userData(used)).toEqual(before);

    await deleteAllData(used);
    expect(used.services.photos.stored.size).toBe(0);
    expect((await userData(await launch())).sessions).toEqual([]);
  });
});

describe('a rollback by SQLite that the action is not told of leaves none of its writes', () => {
  test('when a screen’s read causes it', async () => {
    const app = await launchUsed();
    const before = await userData(app);
    watch(app, (db) => db.sessions.$.pipe(switchMap(() => observeRecentSessions(db, 1))));
    app.services.sql.failNext({ matching: 'startedAt" DESC', rollsBack: true });
    await expect(finishSession(app)).rejects.toThrow();
    expect(await userData(app)).toEqual(before);
    await expectTrueToRules(app);
    expect(await look(app, observeDamage)).toBeNull();
  });

  test.each([0, 1])('when RxDB’s own write %i causes it during a restore', async (after) => {
    const app = await launchUsed();
    const backup = await backedUp(app);
    await finishSession(app);
    const before = await userData(app);
    app.services.sql.failNext({ matching: 'INTO "_rxdb_internal', after, rollsBack: true });
    await expect(restore(app, backup)).rejects.toThrow();
    expect(await userData(app)).toEqual(before);
  });
});

describe('a failed read', () => {
  const failRead = (app, table) =>
    app.services.sql.failNext({ matching: `_json FROM "${table}`, message: 'disk I/O error' });

  test('fails only its own screen, which Retry brings back', async () => {
    const app = await launchUsed();
    failRead(app, 'cache');
    const history = watch(app, observeMonths, null);
    const routines = watch(app, observeRoutines);
    await settle(app);
    expect([...history, ...routines]).toMatchObject([{ status: 'failed' }, { status: 'ready' }]);

    await reopenDatabase(app);
    await settle(app);
    expect(history.at(-1).data.flat()).toHaveLength(3);
  });

  test('fails an action once, and not again when that is retried', async () => {
    const app = await launchUsed();
    failRead(app, 'sessions');
    await expect(backedUp(app)).rejects.toThrow('disk I/O error');
    await restore(app, await backedUp(app));
    expect((await userData(app)).sessions).toHaveLength(4);
  });

  test('of the whole file leaves screens as they are, and tells new ones', async () => {
    const app = await launchUsed();
    const shown = watch(app, observeRoutines);
    await settle(app);
    app.services.sql.setFaults({ openError: 'unable to open database file' });
    await expect(reopenDatabase(app)).rejects.toThrow('unable to open');
    expect([...shown, ...watch(app, observeRoutines)]).toMatchObject([
      { status: 'ready' },
      { status: 'failed' },
    ]);
  });
});
