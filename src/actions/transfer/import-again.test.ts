import fc from 'fast-check';
import { launch } from '../../../test/support/app';
import { backedUp, exported, fixture, importCsv, outline } from '../../../test/support/transfer';
import { planFor, preview, restore, userData } from '../../../test/support/transfer';
import { block, reps, workout } from '../../../test/support/workouts';
import { deleteSession, savePastSession } from '../past-sessions';
import { commitImport } from './import-csv';
import { undoImport } from './undo-import';

const NOTHING_NEW = { sessions: [], updates: [], alreadyThere: 1 };

const sheet = (...rows) =>
  `Date,Exercise,Reps,Notes\n${rows.map((row) => `2026-03-02,${row}\n`).join('')}`;
const logged = async (app) => outline(await userData(app));

async function launchWith(file) {
  const app = await launch();
  await importCsv(app, file);
  return app;
}

async function edit(app, change) {
  const draft = JSON.parse(JSON.stringify((await userData(app)).sessions[0]));
  change(draft.blocks[0].sets, draft);
  await savePastSession(app, draft);
}

test('rows added to an imported day join its workout, once', async () => {
  const app = await launchWith(sheet('Dip,8', 'Dip,8'));
  const later = sheet('Pull-up,5', 'Dip,8', 'Dip,8', 'Dip,8,Slow', 'Plank,60');
  const plan = await preview(app, later);
  expect(plan).toMatchObject({
    sessions: [],
    updates: [{ added: 3, removed: 0 }],
    alreadyThere: 0,
  });

  const done = await commitImport(app, 'log.csv', plan);
  expect(done).toMatchObject({ workouts: 0, updated: 1, sets: 3 });
  expect(done.steps).toContainEqual(
    expect.objectContaining({
      step: expect.objectContaining({ variationId: 'dip.standard', criterionSets: 3 }),
    }),
  );
  expect(await logged(app)).toEqual([
    'pull-up.standard: 5',
    'dip.standard: 8, 8, 8',
    'plank.standard: 60s',
  ]);
  expect((await userData(app)).sessions).toMatchObject([{ blocks: [{}, { note: 'Slow' }, {}] }]);
  expect(await preview(app, later)).toMatchObject(NOTHING_NEW);
  await expect(commitImport(app, 'log.csv', plan)).rejects.toThrow('already');
});

test('so does a set added to a timed workout in another app', async () => {
  const app = await launchWith(fixture('hevy.csv'));
  const row = '"Casa","14 ene 2025, 07:00","14 ene 2025, 07:20","","Plancha",,"",1,"normal",,,,50,';
  await importCsv(app, fixture('hevy.csv') + row);
  expect((await logged(app))[0]).toBe('Plancha: 40s, 50s');
});

test('edits in the app stay, and a set typed in both places is there once', async () => {
  const app = await launchWith(sheet('Dip,8/7/6'));
  await edit(app, (sets, draft) => {
    sets[0].reps = 9;
    sets.splice(1, 1);
    sets.push(reps(5, null, { id: 'own', done: true }));
    draft.title = 'Renamed';
  });
  expect(await preview(app, sheet('Dip,8/7/6'))).toMatchObject(NOTHING_NEW);
  expect(await preview(app, await exported(app))).toMatchObject(NOTHING_NEW);

  await importCsv(app, sheet('Dip,8/7/6/5/4'));
  expect(await logged(app)).toEqual(['dip.standard: 9, 6, 5, 4']);
  expect((await userData(app)).sessions).toMatchObject([{ title: 'Renamed' }]);
});

describe('a corrected row', () => {
  const corrected = sheet('Dip,8/7/8');

  test.each([
    ['follow', 'dip.standard: 8, 7, 8, 3'],
    ['add', 'dip.standard: 8, 77, 7, 8, 3'],
  ])('is asked about, and the answer %s gives %s', async (differences, sets) => {
    const app = await launchWith(sheet('Dip,8/77/8'));
    await edit(app, (own) => own.push(reps(3, null, { id: 'own', done: true })));
    expect(await preview(app, corrected)).toEqual({
      about: 'differences',
      days: ['2026-03-02'],
      added: 1,
      gone: 1,
      addedLines: [],
      goneLines: [],
    });
    expect(await preview(app, corrected, { differences: 'keep' })).toMatchObject(NOTHING_NEW);

    await importCsv(app, corrected, { differences });
    expect(await logged(app)).toEqual([sets]);
    expect(await preview(app, corrected)).toMatchObject(NOTHING_NEW);
  });

  test('is nothing new when it was corrected in the app too', async () => {
    const app = await launchWith(sheet('Dip,8/77/8'));
    await edit(app, (sets) => (sets[1].reps = 7));
    expect(await preview(app, corrected)).toMatchObject(NOTHING_NEW);
  });
});

test('an export is nothing new where an edit gave one set another’s old value', async () => {
  const app = await launchWith(sheet('Dip,8/7'));
  await edit(app, (sets) => sets.forEach((set) => set.reps++));
  expect(await preview(app, await exported(app))).toMatchObject(NOTHING_NEW);
  await edit(app, (sets) => sets.shift());
  expect(await preview(app, await exported(app))).toMatchObject(NOTHING_NEW);
});

test('an export that is older than the log brings a set back only when told to', async () => {
  const app = await launch();
  await savePastSession(app, workout([block('dip.standard', [reps(8), reps(7)])]));
  const older = await exported(app);
  await edit(app, (sets) => sets.pop());
  const before = await userData(app);
  expect(await preview(app, older)).toMatchObject({ about: 'differences', added: 1, gone: 0 });

  const { id } = await importCsv(app, older, { differences: 'follow' });
  expect(await logged(app)).toEqual(['dip.standard: 8, 7']);
  await undoImport(app, id);
  expect(await userData(app)).toEqual(before);
});

describe('a workout deleted in the app', () => {
  const file = `${sheet('Dip,8')}2026-03-04,Keg toss,3\n`;
  const days = async (app) => (await userData(app)).sessions.map(({ day }) => day);

  async function deleteAll(app) {
    for (const { id } of (await userData(app)).sessions) await deleteSession(app, id);
  }

  test('stays deleted, also after a restore, and the preview lists it', async () => {
    const app = await launchWith(file);
    await deleteAll(app);
    await restore(app, await backedUp(app));
    const later = `${file}2026-03-04,Keg toss,2\n2026-03-06,Dip,9`;
    expect(await preview(app, later)).toMatchObject({
      deleted: ['2026-03-02', '2026-03-04'].map((day) => ({ workout: { day }, isBack: false })),
      names: [{ name: { text: 'Dip' } }],
      alreadyThere: 0,
    });
    await importCsv(app, later);
    expect(await days(app)).toEqual(['2026-03-06']);
  });

  test('comes back alone when it is chosen, until that import is undone', async () => {
    const app = await launchWith(file);
    await deleteAll(app);
    const { importKey } = (await preview(app, file)).deleted[1].workout;
    const { id } = await importCsv(app, file, { broughtBack: [importKey] });
    expect(await days(app)).toEqual(['2026-03-04']);
    expect(await preview(app, file)).toMatchObject({ ...NOTHING_NEW, deleted: [{}] });
    await undoImport(app, id);
    expect(await preview(app, file)).toMatchObject({ sessions: [], deleted: [{}, {}] });
  });

  test('is not brought back by the app’s own export either', async () => {
    const app = await launch();
    await savePastSession(app, workout([block('dip.standard', [reps(8)])]));
    const older = await exported(app);
    await deleteAll(app);
    expect(await preview(app, older)).toMatchObject({ sessions: [], deleted: [{ isBack: false }] });
  });
});

test('updates are undone latest first, also from a backup', async () => {
  const app = await launchWith(sheet('Dpi,8', 'Pull-up,5'));
  const before = await userData(app);
  const { id } = await importCsv(app, sheet('Dip,8', 'Pull-up,5', 'Keg toss,3'), {
    differences: 'follow',
  });
  expect(await logged(app)).toEqual(['dip.standard: 8', 'pull-up.standard: 5', 'Keg toss: 3']);
  await restore(app, await backedUp(app));

  await expect(undoImport(app, before.imports[0].id)).rejects.toThrow('Undo that one first');
  await undoImport(app, id);
  expect(await userData(app)).toEqual({ ...before, preferences: expect.anything() });
  await undoImport(app, before.imports[0].id);
  expect(await userData(app)).toMatchObject({ sessions: [], exercises: [] });
});

test('however a day is rewritten, following gives the file’s sets, and adding loses none', async () => {
  const row = fc.tuple(
    fc.constantFrom('Dip', 'Pull-up', 'Push-up'),
    fc.integer({ min: 1, max: 3 }),
  );
  const rows = fc.array(row.map(String), { minLength: 1, maxLength: 7 });
  const setsOf = ({ blocks }) =>
    blocks
      .flatMap(({ variationId, sets }) => sets.map((set) => `${variationId} ${set.reps}`))
      .sort();
  const property = fc.asyncProperty(
    rows,
    fc.array(rows, { maxLength: 3 }),
    async (first, laters) => {
      let [stored] = (await planFor(sheet(...first))).sessions;
      for (const later of laters) {
        const knownSessions = new Map([[stored.importKey, stored]]);
        const after = async (differences) =>
          (await planFor(sheet(...later), { differences }, { knownSessions })).updates[0]
            ?.session ?? stored;
        const [old, written] = [
          setsOf(stored),
          setsOf((await planFor(sheet(...later))).sessions[0]),
        ];
        const extra = written.filter(
          (set, at) => at - written.indexOf(set) >= old.filter((one) => one === set).length,
        );
        expect(setsOf(await after('add'))).toEqual([...old, ...extra].sort());
        stored = await after('follow');
        expect(setsOf(stored)).toEqual(written);
      }
    },
  );
  await fc.assert(property, { seed: 8, numRuns: 60 });
});
