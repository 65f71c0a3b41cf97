import { completeSet, finishSession } from '../../src/actions/active-session';
import { acknowledgeDamage, readUnreadable } from '../../src/actions/damage';
import { changeSettings } from '../../src/actions/preferences';
import { sweepPhotos } from '../../src/actions/photos';
import { countFinishedSessions } from '../../src/data/bulk-sessions';
import { observeDamage } from '../../src/data/damage';
import { observeJudgedSession } from '../../src/data/history/live-queries';
import { observeMonths } from '../../src/data/history/months';
import { observeLog } from '../../src/data/history/queries';
import { describeUnreadable } from '../../src/domain/damage';
import { formatVersion } from '../../src/domain/migrations';
import { activeSession, addOpenSets, launch, logSets, look, settle } from '../support/app';
import { stored } from '../support/own-exercises';
import { backedUp, restore, userData } from '../support/transfer';
import { reps } from '../support/workouts';
import { derivedByApp, expectTrueToRules } from './support/derived';
import { contentsOf, launchUsed } from './support/releases';
import { onFile, spoil, tableFor } from './support/tamper';
import { watch } from './support/watch';

const PULL_UP = 'pull-up.standard';
const UNPARSABLE = 'substr(_json, 1, 40)';
const [, , heaviest] = contentsOf(formatVersion()).sessions;

async function expectQuietLaunch(app) {
  app.services.sql.startLog();
  await app.store.open();
  await userData(app);
  await derivedByApp(app);
  expect(app.services.sql.writes).toEqual([]);
}

describe('a damaged cache', () => {
  describe.each(['summary', 'log', 'points', 'month'])('%s', (kind) => {
    test.each([
      ['unparsable', UNPARSABLE],
      [
        'wrongly shaped',
        `json_set(_json, '$.history', 1, '$.entries', 1, '$.points', 1, '$.sessions', 1)`,
      ],
      ['a digit out', `replace(_json, '5', '6')`],
      ['missing', null],
    ])('that is %s is rebuilt, which the trainee is told', async (_, json) => {
      const app = await launchUsed(() => spoil('cache', `id GLOB '${kind}/*'`, json));
      await expectTrueToRules(app);
      expect(await look(app, observeDamage)).toMatchObject({ unreadable: [] });
      await expectQuietLaunch(app);
    });
  });

  test('gives a tick the right records', async () => {
    const app = await launchUsed(() => spoil('cache', `id = 'summary/${PULL_UP}'`, UNPARSABLE));
    const [setId] = await addOpenSets(app, PULL_UP, [reps(1, 20)]);
    expect(await completeSet(app, setId)).toMatchObject([
      { metric: 'maxWeight', beaten: { value: 12.5 } },
    ]);
    await finishSession(app);
    await expectTrueToRules(app);
  });

  test('never reaches a screen, which gets the right answer by itself', async () => {
    const app = await launchUsed(() =>
      spoil('cache', `id LIKE 'log/${PULL_UP}/2025_'`, UNPARSABLE),
    );
    const shown = watch(app, observeLog, PULL_UP);
    await settle(app);
    expect(shown.map(({ data }) => data.length)).toEqual([3]);

    await acknowledgeDamage(app);
    expect(await look(await launch(), observeDamage)).toMatchObject({ acknowledged: true });
  });

  test('that is spoilt again by every repair ends in a failed read, not a loop', async () => {
    const cache = tableFor('cache');
    const app = await launchUsed(() => {
      spoil('cache', 'TRUE', UNPARSABLE);
      onFile(
        `CREATE TRIGGER rot AFTER INSERT ON ${cache} BEGIN UPDATE ${cache} SET _json = ''; END`,
      );
    });
    const shown = watch(app, observeMonths, null);
    while (shown.length === 0) await new Promise((resolve) => setTimeout(resolve));
    expect(shown).toMatchObject([{ status: 'failed' }]);
  });
});

describe.each([
  ['unparsable', UNPARSABLE],
  ['wrongly shaped', `json_set(_json, '$.blocks[0].sets', 7)`],
])('a workout that is %s', (_, json) => {
  const isIt = `id = '${heaviest.id}'`;
  const rowsWhere = (where) => onFile(`SELECT _json FROM ${tableFor('sessions')} WHERE ${where}`);

  test('leaves History, Stats and records together, and stays in the file', async () => {
    const app = await launchUsed(() => spoil('sessions', isIt, json));
    const row = rowsWhere(isIt);
    const history = watch(app, observeMonths, null);
    const opened = watch(app, observeJudgedSession, heaviest.id);
    await settle(app);
    expect(opened).toEqual([{ status: 'ready', data: null }]);
    expect(history.at(-1).data.flat()).toHaveLength(2);
    expect((await derivedByApp(app)).join()).not.toContain(heaviest.id);
    await expectTrueToRules(app);

    const later = await launch();
    expect(await later.store.read(countFinishedSessions)).toBe(2);
    expect(describeUnreadable((await look(later, observeDamage)).unreadable)).toBe('1 workout');
    await expectQuietLaunch(later);
    expect(rowsWhere(isIt)).toEqual(row);
  });

  test('is named as left out of a backup, which restores', async () => {
    const app = await launchUsed(() => spoil('sessions', isIt, json));
    const backup = await backedUp(app);
    await acknowledgeDamage(app);
    expect(await readUnreadable(app)).toEqual([{ collection: 'sessions', id: heaviest.id }]);
    await restore(app, backup);
    expect((await userData(app)).sessions).toHaveLength(3);
    expect(await readUnreadable(app)).toEqual([]);
  });

  test('and was in progress makes way for a new one', async () => {
    const app = await launchUsed(() => spoil('sessions', `status = 'active'`, json));
    expect(await activeSession(app)).toBeNull();
    expect((await look(app, observeDamage)).unreadable).toHaveLength(1);
    await logSets(app, PULL_UP, [reps(5)]);
    await finishSession(app);
    await expectTrueToRules(app);
    expect(rowsWhere(`status = 'active'`)).toHaveLength(1);
  });
});

test.each([
  ['exercises', UNPARSABLE],
  ['variations', null],
  ['skills', `json_set(_json, '$.steps', 1)`],
])('damaged bundled %s heal', async (collection, json) => {
  const app = await launchUsed(() => spoil(collection, `id GLOB 'pull-up*'`, json));
  expect((await stored(app, collection)).filter(({ id }) => id.startsWith('pull-up'))).not.toEqual(
    [],
  );
  await expectTrueToRules(app);
  expect(await look(app, observeDamage)).toMatchObject({ unreadable: [] });
  await expectQuietLaunch(app);
});

test('damaged bookkeeping is written again', async () => {
  const app = await launchUsed(() => {
    spoil('keyed', `key = 'installed'`, UNPARSABLE);
    onFile(`UPDATE _rxdb_internal_v0 SET _json = ${UNPARSABLE}`);
  });
  await expectTrueToRules(app);
  expect(await readUnreadable(app)).toEqual([]);
  await expectQuietLaunch(app);
});

test('damage of every other kind is listed, keeps its photo, and ends when it is written anew', async () => {
  const app = await launchUsed(() => {
    for (const collection of ['routines', 'weights']) spoil(collection, 'TRUE', UNPARSABLE);
    spoil('exercises', `_json LIKE '%photos/%'`, UNPARSABLE);
    spoil('progress', `skillId = 'rope'`, UNPARSABLE);
    spoil('keyed', `key = 'settings'`, UNPARSABLE);
  });
  expect(describeUnreadable(await readUnreadable(app))).toBe(
    '1 exercise, 2 routines, 1 entry of skill progress, 1 body weight and 1 group of settings',
  );
  await sweepPhotos(app);
  expect(app.services.photos.stored.size).toBe(1);

  await changeSettings(app, { unit: 'lb' });
  expect(describeUnreadable(await readUnreadable(app))).not.toContain('settings');
  await restore(app, await backedUp(app));
  expect((await userData(app)).sessions).toHaveLength(4);
});
