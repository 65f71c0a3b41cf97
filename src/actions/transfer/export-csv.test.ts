import fc from 'fast-check';
import Papa from 'papaparse';
import { launch, look } from '../../../test/support/app';
import { randomUserData } from '../../../test/support/random-user-data';
import { exported, fixture, importCsv, preview, userData } from '../../../test/support/transfer';
import { block, reps, workout } from '../../../test/support/workouts';
import { getCatalogue } from '../../data/catalogue';
import { observeTrainedHistories } from '../../data/history/queries';
import { isFinished } from '../../data/sessions';
import { putUserData } from '../../data/user-data';
import { FULL_SPEED } from '../../domain/pace';
import { runsOf } from '../../domain/sessions/groups';
import { deleteAllData } from '../delete-all-data';
import { savePastSession } from '../past-sessions';

/** The workouts and all that is derived from them, with names in place of ids. */
async function story(app) {
  const catalogue = await app.store.read(getCatalogue);
  const sessions = (await userData(app)).sessions.filter(isFinished);
  const histories = [...(await look(app, observeTrainedHistories)).values()];
  const tell = (value) =>
    JSON.stringify(value, (key, part) => {
      if (key !== 'variationId') return /^id$|Id$|^import|^own-step$/.test(key) ? undefined : part;
      const { exercise: e, variation: v } = catalogue.movement(part);
      return [e.name, e.builtIn, e.type, e.category, e.usesBodyWeight, v.name, v.assisted].join();
    });
  return {
    workouts: JSON.parse(tell(sessions.map((one) => ({ ...one, blocks: runsOf(one.blocks) })))),
    histories: JSON.parse(tell(histories)).sort((a, b) => (a.variationId < b.variationId ? -1 : 1)),
  };
}

test('an export adds nothing to its own app, and gives an empty one the same log', async () => {
  const app = await launch();
  const property = fc.asyncProperty(randomUserData, async (data) => {
    await app.store.replace((db) => putUserData(db, data, FULL_SPEED));
    const before = await story(app);
    const csv = await exported(app);
    expect(await preview(app, csv)).toMatchObject({ sessions: [], updates: [], names: [] });

    await deleteAllData(app);
    await importCsv(app, csv);
    expect(await story(app)).toEqual(before);
  });
  await fc.assert(property, { seed: 8, numRuns: 20, endOnFailure: true });
});

test('text stays text in a spreadsheet, and assistance stays a number', async () => {
  const app = await launch();
  const blocks = [block('dip.standard', [reps(5, -20)], { note: '-easy' })];
  await savePastSession(app, workout(blocks, { title: '=SUM(A1)', notes: '@home\n+1' }));
  const csv = await exported(app);

  expect(csv.startsWith('\uFEFFDate,')).toBe(true);
  expect(Papa.parse(csv, { header: true }).data[0]).toMatchObject({
    Workout: "'=SUM(A1)",
    'Workout notes': "'@home\n+1",
    'Exercise notes': "'-easy",
    'Weight (kg)': '-20',
    'Weight (lb)': '-44',
  });
});

test('another app’s workouts are still recognised after passing through an export', async () => {
  const app = await launch();
  await importCsv(app, fixture('hevy.csv'));
  const csv = await exported(app);
  await deleteAllData(app);
  await importCsv(app, csv);
  expect(await preview(app, fixture('hevy.csv'))).toMatchObject({ alreadyThere: 2 });
});

test('an empty log has nothing to export', async () => {
  await expect(exported(await launch())).rejects.toThrow('nothing to export');
});
