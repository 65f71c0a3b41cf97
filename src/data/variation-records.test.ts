import { launch, logSets, look } from '../../test/support/app';
import { block, DAY, hold, MONDAY_NOON, reps, workout } from '../../test/support/workouts';
import { savePastSession } from '../actions/past-sessions';
import { observeVariationReport } from './variation-records';

let app;

beforeEach(async () => {
  app = await launch({ now: MONDAY_NOON });
});

const train = (daysAgo, sets, { id = 'dip.standard', ...more } = {}) =>
  savePastSession(
    app,
    workout([block(id, sets)], { startedAt: MONDAY_NOON - daysAgo * DAY, ...more }),
  );

async function standing(id = 'dip.standard') {
  const { bests, noEstimate } = await look(app, observeVariationReport, id);
  const describe = (best) =>
    `${best.metric} ${Math.round(best.value)}${best.isBaseline ? ' baseline' : ''}`;
  return [...bests.map(describe), noEstimate].filter(Boolean);
}

test('the first set stands as the baseline, however long ago, until the active workout beats it', async () => {
  expect(await standing()).toEqual([]);
  await train(800, [reps(12, null, { kind: 'warmup' }), reps(5)]);
  for (let daysAgo = 1; daysAgo < 12; daysAgo++) await train(daysAgo, [reps(5)]);
  expect(await standing()).toEqual(['maxReps 5 baseline', 'no-body-weight']);

  await logSets(app, 'dip.standard', [reps(6)]);
  expect(await standing()).toEqual(['maxReps 6', 'no-body-weight']);
  const { recent } = await look(app, observeVariationReport, 'dip.standard');
  expect(recent[0]).toMatchObject({ endedAt: null, sets: [{ reps: 6 }] });
});

test.each([2, 400])('the first estimate is a baseline of its own, %i days on', async (days) => {
  await train(days, [reps(15)], { bodyWeightKg: 80 });
  expect(await standing()).toEqual(['maxReps 15 baseline', 'no-fitting-set']);
  await train(1, [reps(6, 20)], { bodyWeightKg: 80 });
  expect(await standing()).toEqual(['maxReps 15 baseline', 'maxWeight 20', 'e1rm 120 baseline']);
});

test('a first hold in the active workout is a baseline, and asks for no body weight', async () => {
  await logSets(app, 'support-hold.rings', [hold(20)]);
  expect(await standing('support-hold.rings')).toEqual(['maxHold 20 baseline']);
  expect(await standing()).toEqual([]);
});
