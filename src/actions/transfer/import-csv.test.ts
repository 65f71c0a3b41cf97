import { launch } from '../../../test/support/app';
import { fixture, importCsv, outline, preview, userData } from '../../../test/support/transfer';
import { block, hold, reps, workout } from '../../../test/support/workouts';
import { getHistories } from '../../data/history/queries';
import { savePastSession } from '../past-sessions';
import { commitImport, openCsv } from './import-csv';
import { undoImport } from './undo-import';

const HEVY = fixture('hevy.csv');
const LATER = `${HEVY}"Casa","2 dic 2025, 07:00","2 dic 2025, 07:20","","Plancha",,"",0,"normal",,,,50,\n`;

test('an import ends with the records and skill steps that it earned', async () => {
  const app = await launch();
  await savePastSession(app, workout([block('pull-up.standard', [reps(3, 30)])]));
  const { workouts, sets, records, steps } = await importCsv(app, HEVY);

  expect([workouts, sets]).toEqual([2, 5]);
  expect(
    records.map(({ movement, bests }) => [movement.exercise.name, bests.map(({ value }) => value)]),
  ).toEqual([
    ['Pull-up', [9]],
    ['Plancha', [40]],
  ]);
  expect(steps.at(-1)).toMatchObject({ skill: { name: 'Pull-up' }, day: '2025-08-21' });
});

test('the same file adds nothing, and a later one only its new workouts, even after edits', async () => {
  const app = await launch();
  const plan = await preview(app, HEVY);
  await commitImport(app, 'log.csv', plan);
  await expect(commitImport(app, 'log.csv', plan)).rejects.toThrow('already');
  const [first] = (await userData(app)).sessions;
  await savePastSession(app, { ...first, title: 'Renamed', startedAt: first.startedAt - 1e9 });

  expect(await preview(app, HEVY)).toMatchObject({ sessions: [], alreadyThere: 2 });
  expect(await importCsv(app, LATER)).toMatchObject({ workouts: 1, madeVariationIds: [] });
});

test('nothing is asked about workouts that are there already', async () => {
  const app = await launch();
  expect(await preview(app, fixture('strong-ios.csv'))).toMatchObject({ about: 'unit' });
  await importCsv(app, fixture('strong-ios.csv'), { unit: 'lb' });
  expect(await preview(app, fixture('strong-ios.csv'))).toMatchObject({ alreadyThere: 2 });
});

test('a changed match is remembered, with what its weights mean', async () => {
  const sheet = (day) => `Date,Exercise,Reps,kg\n${day},Dominadas con goma,6,20`;
  const match = { target: { variationId: 'pull-up.standard' }, weights: 'assistance' };
  let app = await launch();
  const [{ name }] = (await preview(app, sheet('2026-03-01'))).names;
  await importCsv(app, sheet('2026-03-01'), { matches: new Map([[name.key, match]]) });

  app = await launch();
  expect(outline(await preview(app, sheet('2026-03-02')))).toEqual(['pull-up.standard: 6@-20']);
});

describe('a name that does not say its step', () => {
  const holds = (day, name) => `Date,Exercise,Sets,Hold\n${day},${name},5,60`;

  test('keeps its sets and masters nothing, in this file or a later one', async () => {
    const app = await launch();
    const first = await importCsv(app, holds('2026-03-01', 'Front Lever Hold'));
    expect(first).toMatchObject({ sets: 5, steps: [], madeVariationIds: [expect.any(String)] });
    const later = await importCsv(app, holds('2026-03-02', 'Front lever'));
    expect(later).toMatchObject({ sets: 5, steps: [], madeVariationIds: [] });
  });

  test('masters the step that the trainee chooses', async () => {
    const matches = new Map([
      ['front lever hold', { target: { variationId: 'front-lever.tuck' } }],
    ]);
    const { steps } = await importCsv(await launch(), holds('2026-03-01', 'Front Lever Hold'), {
      matches,
    });
    expect(steps).toMatchObject([{ skill: { id: 'front-lever' }, number: 1 }]);
  });
});

test('a failure at any write leaves nothing of the import', async () => {
  const app = await launch();
  const before = await userData(app);
  const plan = await preview(app, HEVY);
  let failures = 0;
  for (;;) {
    app.services.sql.failNext({ matching: '^INSERT', after: failures });
    if (await commitImport(app, 'log.csv', plan).catch(() => null)) break;
    failures++;
    expect(await userData(app)).toEqual(before);
  }
  expect(failures).toBeGreaterThanOrEqual(5);
});

test('an import can be undone after a restart, records and exercises included', async () => {
  let app = await launch();
  await savePastSession(app, workout([block('pull-up.standard', [reps(3)])]));
  const state = async () => [
    await userData(app),
    await app.store.read((db) => getHistories(db, ['pull-up.standard', 'push-up.diamond'])),
  ];
  const before = await state();
  const { id } = await importCsv(app, HEVY);

  app = await launch();
  await undoImport(app, id);
  expect(await state()).toEqual(before);
});

test('undoing keeps an exercise that something else has come to use', async () => {
  const app = await launch();
  const { id, madeVariationIds } = await importCsv(app, HEVY);
  await savePastSession(
    app,
    workout([block(madeVariationIds[0], [hold(9, null, { done: false })])]),
  );
  await undoImport(app, id);
  expect(await userData(app)).toMatchObject({ exercises: [{ name: 'Plancha' }], sessions: [{}] });
});

test.each([
  ['Latin-1', Buffer.from(fixture('strong-german.csv'), 'latin1')],
  ['UTF-16', Buffer.from(`\uFEFF${fixture('spreadsheet.csv')}`, 'utf16le')],
  ['UTF-16 with no byte-order mark', Buffer.from(fixture('spreadsheet.csv'), 'utf16le')],
  ['big-endian UTF-16 with none', Buffer.from(fixture('spreadsheet.csv'), 'utf16le').swap16()],
])('a file in %s is refused with advice', async (_, bytes) => {
  const app = await launch();
  await expect(preview(app, bytes)).rejects.toThrow('save it as “CSV UTF-8”');
  expect(app.services.files.unreleased.size).toBe(0);
});

test('a limit is written as the trainee’s region writes thousands', async () => {
  const app = await launch({ region: { groupingSeparator: '.' } });
  const rows = Array.from({ length: 2001 }, (_, number) => `2026-03-01,Drill ${number},5\n`);
  await expect(preview(app, `Date,Exercise,Reps\n${rows.join('')}`)).rejects.toThrow(
    '2.000 exercise names',
  );
});

test('a file past the limit is refused before any of it is read', async () => {
  const file = { name: 'film.mp4', sizeBytes: 50_000_001, read: jest.fn(), release: jest.fn() };
  const services = { files: { pick: async () => file } };
  await expect(openCsv({ services })).rejects.toThrow('up to 50 MB');
  expect(file.read).not.toHaveBeenCalled();
});
