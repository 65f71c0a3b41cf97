import { activeSession, launch, look } from '../../test/support/app';
import { block, DAY, MONDAY_NOON, reps, workout } from '../../test/support/workouts';
import { observeHistories } from '../data/history/queries';
import { observeRecentSessions } from '../data/sessions';
import { fillMissingBodyWeights, giveSessionBodyWeight, logBodyWeight } from './body-weight';
import { savePastSession } from './past-sessions';
import { changeSettings } from './preferences';
import { startSession } from './start-session';

const PULL_UP = 'pull-up.standard';
const pullUps = (daysAgo, bodyWeightKg) =>
  workout([block(PULL_UP, [reps(6, 10)])], {
    startedAt: MONDAY_NOON - daysAgo * DAY,
    bodyWeightKg,
  });
const bodyWeights = async (app) =>
  (await look(app, observeRecentSessions, 9)).map((session) => session.bodyWeightKg);

test('a new body weight rewrites no workout, and fills the empty ones only when asked', async () => {
  const app = await launch();
  for (const past of [pullUps(30, null), pullUps(20, 70), pullUps(1, null)]) {
    await savePastSession(app, past);
  }
  await logBodyWeight(app, { day: '2026-06-01', weightKg: 80 });
  expect(await logBodyWeight(app, { day: '2026-06-10', weightKg: 90 })).toBe(2);
  expect(await bodyWeights(app)).toEqual([null, 70, null]);

  await fillMissingBodyWeights(app);

  expect(await bodyWeights(app)).toEqual([90, 70, 80]);
  const histories = await look(app, observeHistories, [PULL_UP]);
  expect(histories.get(PULL_UP).bests.e1rm.value).toBeCloseTo(120);
});

test('a first body weight given for a workout is copied by the next one', async () => {
  const app = await launch();
  const past = pullUps(1, null);
  await savePastSession(app, past);
  await giveSessionBodyWeight(app, past.id, 72);
  await startSession(app, { from: 'empty' });
  expect(await bodyWeights(app)).toEqual([72]);
  expect((await activeSession(app)).bodyWeightKg).toBe(72);
});

test('switching units writes nothing but the setting', async () => {
  const app = await launch();
  await savePastSession(app, pullUps(1, 70));
  app.services.sql.startLog();
  await changeSettings(app, { unit: 'lb' });
  expect(app.services.sql.writes.map(({ sql }) => sql)).toEqual([expect.stringContaining('keyed')]);
});
