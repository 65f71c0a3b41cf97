import { loadSample } from '../../dev/sample/load-sample';
import { launch, logSets, look } from '../../test/support/app';
import {
  block,
  catalogue,
  DAY,
  hold,
  inKg,
  MONDAY_NOON,
  reps,
  workout,
} from '../../test/support/workouts';
import { savePastSession } from '../actions/past-sessions';
import { journeySeries } from '../domain/stats/journey';
import { describeBalance, overviewOf } from '../domain/stats/overview';
import { dayOf } from '../domain/time/day';
import { observeAllBests, observeCharted, observeJourney, observeTraining } from './stats';

const TUCK = 'front-lever.tuck';
const ADVANCED = 'front-lever.advanced-tuck';
const FULL = 'front-lever.full';

const ago = (days, blocks, more) =>
  workout(blocks, { startedAt: MONDAY_NOON - days * DAY, ...more });

async function launchWith(sample) {
  const app = await launch({ path: ':memory:' });
  await loadSample(app, sample);
  return app;
}

describe('a journey, by default the front lever’s, whose first steps ask for 3 × 20 s and 3 × 15 s', () => {
  const { steps } = catalogue.findSkill('front-lever');

  /** One workout a day for each `[variation, ...sets]`, up to yesterday. */
  async function journey(efforts, decisions = {}, skillId = 'front-lever') {
    const sessions = efforts.map(([id, ...sets], at) =>
      ago(efforts.length - at, [block(id, sets)]),
    );
    const skillProgress = [{ skillId, goal: null, decisions }];
    const sources = await look(
      await launchWith({ sessions, skillProgress }),
      observeJourney,
      skillId,
    );
    const { data, describe } = journeySeries(sources, catalogue, dayOf(MONDAY_NOON), inKg);
    return data.map((datum) => describe(datum).value);
  }
  const thrice = (seconds, weightKg) => Array(3).fill(hold(seconds, weightKg));

  test('rises from a 30 s tuck to a 6 s advanced tuck, and a weak day does not lower it', async () => {
    const efforts = [
      [TUCK, ...thrice(10)],
      [TUCK, ...thrice(30)],
      [ADVANCED, ...thrice(6)],
      [ADVANCED, hold(3)],
    ];
    expect(await journey(efforts)).toEqual([
      'Step 1 · 50%',
      'Step 1 mastered',
      'Step 2 · 40%',
      'Step 2 · 40%',
    ]);
  });

  test('follows a trainee who moves on early, but not assisted sets', async () => {
    const efforts = [
      [TUCK, hold(30)],
      [ADVANCED, ...thrice(15, -20)],
      [ADVANCED, hold(6)],
    ];
    expect(await journey(efforts)).toEqual(['Step 1 · 33%', 'Step 2 · 13%']);
  });

  test('skips ahead only from the third workout with a far step', async () => {
    const efforts = [
      [TUCK, hold(12)],
      [FULL, hold(1)],
      [FULL, hold(2)],
      [TUCK, hold(18)],
      [FULL, hold(3)],
    ];
    expect(await journey(efforts)).toEqual(['Step 1 · 20%', 'Step 1 · 30%', 'Step 5 · 50%']);
  });

  test('takes steps that share a variation in turn: 5, 15 and 30 s of handstand', async () => {
    const efforts = [2, 6, 15].map((seconds) => ['handstand.freestanding', ...thrice(seconds)]);
    expect(await journey(efforts, {}, 'handstand')).toEqual([
      'Step 5 · 40%',
      'Step 6 · 40%',
      'Step 7 · 50%',
    ]);
  });

  test('follows what the trainee marked and unmarked', async () => {
    const decisions = {
      [steps[0].id]: { mastered: false, decidedAt: MONDAY_NOON },
      [steps[2].id]: { mastered: true, decidedAt: MONDAY_NOON },
    };
    const efforts = [
      [TUCK, ...thrice(10)],
      [TUCK, ...thrice(30)],
    ];
    expect(await journey(efforts, decisions)).toEqual(['Step 1 · 50%', 'Step 3 mastered']);
  });
});

test('the overview adds up each week, and shows an imbalance', async () => {
  const pull = block('pull-up.standard', [reps(9, null, { kind: 'warmup' }), reps(5, 10), reps(5)]);
  const sessions = [
    ago(90, [pull]),
    ago(12, [pull, block(TUCK, [hold(20)])], { bodyWeightKg: 80 }),
    ago(11, [block('push-up.standard', [reps(10, 5)])]),
  ];
  const training = await look(
    await launchWith({ sessions }),
    observeTraining,
    '4 weeks',
    '2026-06-16',
  );
  const overview = overviewOf(training, catalogue, inKg);
  expect(overview.weeks.map(({ totals }) => totals.workouts)).toEqual([0, 2, 0, 0]);
  expect(overview.weeks[1]).toMatchObject({
    day: '2026-06-01',
    totals: { sets: 4, reps: 20, holdSec: 20, volume: 5 * 90 + 5 * 80 + 10 * 5 },
    setsByCategory: { push: 1, pull: 3, legs: 0 },
  });
  expect(overview.workoutsWithoutBodyWeight).toBe(1);
  expect(describeBalance(overview.setsByCategory, inKg)).toBe('3 pull sets for each push set.');
});

test('a range from 1 January has the workout that began in the old year in UTC', async () => {
  const newYear = { startedAt: Date.UTC(2023, 11, 31, 20), day: '2024-01-01' };
  const app = await launchWith({ sessions: [workout([block(TUCK, [hold(9)])], newYear)] });
  const training = await look(app, observeTraining, '4 weeks', '2024-01-28');
  expect(overviewOf(training, catalogue, inKg).weeks[0].totals.holdSec).toBe(9);
});

test('Stats opens on a variation that has a chart, however many were tried since', async () => {
  const app = await launchWith({ sessions: [] });
  expect(await look(app, observeCharted, null)).toBeNull();
  const tried = catalogue.variations.slice(0, 12).map(({ id }) => block(id, [reps(5)]));
  const staple = [block(TUCK, [hold(9)])];
  for (const session of [ago(9, staple), ago(8, staple), ago(1, tried)])
    await savePastSession(app, session);
  expect((await look(app, observeCharted, null)).variationId).toBe(TUCK);
});

test('the records include the workout under way, and the charts do not', async () => {
  const app = await launchWith({ sessions: [ago(2, [block('pull-up.standard', [reps(8)])])] });
  await logSets(app, 'pull-up.standard', [reps(5, 20)]);
  await logSets(app, 'dip.standard', [reps(5, null, { kind: 'warmup' })]);
  const all = await look(app, observeAllBests);
  expect([...all.keys()]).toEqual(['pull-up.standard']);
  expect(all.get('pull-up.standard').bests.repsByLoad).toMatchObject([
    { value: 5, weightKg: 20 },
    { value: 8, weightKg: 0 },
  ]);
  expect((await look(app, observeCharted, 'pull-up.standard')).points).toHaveLength(1);
});
