import { finishSession } from '../../src/actions/active-session';
import { deleteSession, savePastSession } from '../../src/actions/past-sessions';
import { observeDamage } from '../../src/data/damage';
import { observeMonths } from '../../src/data/history/months';
import { isOnDisk, launch, logSets, look, settle } from '../support/app';
import { backedUp, restore, userData } from '../support/transfer';
import { block, reps, workout } from '../support/workouts';
import { derivedByApp, expectTrueToRules } from './support/derived';
import { launchUsed } from './support/releases';
import { breakPages, onFile, pagesOf, tableFor } from './support/tamper';
import { watch } from './support/watch';

const breakTable = () => breakPages(pagesOf('cache', 'table'));
const breakRoot = () => breakPages(pagesOf('cache', 'table').slice(0, 1));
const sessionRows = () => onFile(`SELECT * FROM ${tableFor('sessions')}`);
const cacheIndexes = () => onFile('SELECT name FROM pragma_index_list(?)', tableFor('cache'));

const SECRET = 'Saw the physio';

async function launchWithSecret(tamper) {
  const app = await launchUsed();
  const backup = await backedUp(app);
  // Long notes overflow onto pages of their own, which outlast a broken leaf.
  const secret = workout([block('dip.standard', [reps(8)])], { notes: SECRET.repeat(350) });
  await savePastSession(app, secret);
  await app.store.close();
  tamper?.();
  return { app, backup, secretId: secret.id };
}

describe.each([
  ['its whole table', breakTable],
  ['one leaf', () => breakPages(pagesOf('cache', 'table').slice(-1))],
  ['its indexes', () => breakPages(pagesOf('cache', 'index'))],
  [
    'a root that leads to the workouts’ pages',
    () => breakPages(pagesOf('cache', 'table').slice(0, 1), pagesOf('sessions', 'table')[0]),
  ],
])('a cache that is broken in %s', (_, tamper) => {
  test('is rebuilt once, which the trainee is told, and no workout is touched', async () => {
    let before;
    const app = await launchUsed(() => {
      before = sessionRows();
      tamper();
    });
    await expectTrueToRules(app);
    expect(await look(app, observeDamage)).toEqual({ unreadable: [], acknowledged: false });
    expect(sessionRows()).toEqual(before);

    app.services.sql.startLog();
    await app.store.open();
    await derivedByApp(app);
    expect(app.services.sql.writes).toEqual([]);
  });

  test('lets a workout be ticked and finished', async () => {
    const app = await launchUsed(tamper);
    expect(await logSets(app, 'pull-up.standard', [reps(1, 20)])).toMatchObject([
      [{ metric: 'maxWeight', beaten: { value: 12.5 } }],
    ]);
    await finishSession(app);
    await expectTrueToRules(await launch());
  });

  test('keeps no text of a deleted workout, and leaves a sound file', async () => {
    const { app, secretId } = await launchWithSecret(tamper);
    await deleteSession(app, secretId);
    await settle(app);
    expect(isOnDisk(SECRET)).toBe(false);
    await derivedByApp(app);
    expect(onFile('PRAGMA integrity_check')).toEqual([{ integrity_check: 'ok' }]);
  });
});

test('a sound file keeps no text of a deleted workout either, while the app runs on', async () => {
  const { app, secretId } = await launchWithSecret();
  await deleteSession(app, secretId);
  await settle(app);
  expect(isOnDisk(SECRET)).toBe(false);
});

test('a restore leaves none of a broken cache’s text', async () => {
  const { app, backup } = await launchWithSecret(breakRoot);
  await restore(app, backup);
  expect(isOnDisk(SECRET)).toBe(false);
});

test('with no room to rewrite the file the app works, and a later launch rewrites it', async () => {
  const { app, backup } = await launchWithSecret(breakRoot);
  app.services.sql.failNext({ matching: 'VACUUM', times: Infinity });
  await expectTrueToRules(app);
  await restore(app, backup);
  await finishSession(app);
  const before = await userData(app);
  expect(isOnDisk(SECRET)).toBe(true);

  expect(await userData(await launch())).toEqual(before);
  expect(isOnDisk(SECRET)).toBe(false);
});

test('a screen that meets broken pages gets the right answer by itself', async () => {
  const app = await launchUsed(breakTable);
  const shown = watch(app, observeMonths, null);
  await settle(app);
  expect(shown.map(({ data }) => data.flat().length)).toEqual([3]);
});

test('the cache keeps its indexes through a second break and through restores', async () => {
  let app = await launchUsed();
  const { length } = cacheIndexes();
  const backup = await backedUp(app);
  for (const meetBreak of [derivedByApp, (broken) => restore(broken, backup)]) {
    await app.store.close();
    breakTable();
    await meetBreak((app = await launch()));
    expect(cacheIndexes()).toHaveLength(length);
  }
  await restore(app, backup);
  expect(cacheIndexes()).toHaveLength(length);
  await expectTrueToRules(app);
});

test('broken pages elsewhere fail their own reads, and the cache is not blamed', async () => {
  const app = await launchUsed(() => breakPages(pagesOf('routines', 'table')));
  await expect(userData(app)).rejects.toThrow('malformed');
  await finishSession(app);
  expect((await look(app, observeMonths, null)).flat()).toHaveLength(4);
  expect(await look(app, observeDamage)).toBeNull();
});

test('a broken page that launch meets outside the cache does not keep the trainee out', async () => {
  const app = await launchUsed(() => breakPages(pagesOf('skills', 'index')));
  expect((await look(app, observeMonths, null)).flat()).toHaveLength(3);
});
