import {
  block,
  catalogue,
  DAY,
  hold,
  inKg,
  inLb,
  MONDAY_NOON,
  reps,
  workout,
} from '../../../test/support/workouts';
import { emptyHistory, fold } from '../history/fold';
import { logEntriesOf } from '../history/log-entries';
import { dayOf } from '../time/day';
import { pointOf } from './session-point';
import { chartVariation } from './variation-chart';

const PULL_UP = 'pull-up.standard';
const SQUAT = catalogue.variationsOf('back-squat')[0].id;

/** One session for each list of sets, a week apart, the last of them today. */
function chart(
  variationId,
  sessions,
  chosen,
  { bodyWeightKg = null, format = inKg, daysAgo = 0 } = {},
) {
  const movement = catalogue.movement(variationId);
  const log = sessions.flatMap((sets, at) => {
    const startedAt = MONDAY_NOON - (daysAgo + (sessions.length - 1 - at) * 7) * DAY;
    const session = workout([block(variationId, sets)], { startedAt, bodyWeightKg });
    return logEntriesOf(session).get(variationId) ?? [];
  });
  const { entries } = fold(emptyHistory(variationId), log, movement);
  const points = entries.flatMap((entry) => pointOf(entry, movement.exercise) ?? []);
  return chartVariation(points, chosen, { movement, today: dayOf(MONDAY_NOON), format });
}

const plotted = ({ series }) =>
  series.data.map(({ value, record, assisted }) =>
    [value, record && 'record', assisted && 'assisted']
      .filter((part) => part || part === 0)
      .join(' '),
  );

test('a session’s best is unassisted where it can be, and warm-ups are left out', () => {
  const sessions = [
    [reps(12, -30)],
    [reps(20, null, { kind: 'warmup' })],
    [reps(3), reps(14, -30)],
    [reps(20, null, { kind: 'warmup' }), reps(4), reps(9, null, { done: false })],
  ];
  const shown = chart(PULL_UP, sessions, { metric: 'reps' });
  expect(plotted(shown)).toEqual(['12 assisted', '3', '4 record']);
  expect(shown.series.caption).toMatch(/^\+1 rep since/);
});

test('best weight runs from assistance through zero, and a blank weight alone is no value', () => {
  const sessions = [[reps(8, -30)], [reps(8, -20)], [reps(3)], [reps(3, 5), reps(8)]];
  expect(plotted(chart(PULL_UP, sessions, { metric: 'weight' }))).toEqual([
    '-30 assisted',
    '-20 record assisted',
    '0 record',
    '5 record',
  ]);
  expect(chart(PULL_UP, [[reps(5)], [reps(6)]], { metric: 'weight' }).lack).toBe('values');
  expect(plotted(chart(SQUAT, [[reps(5, 100)], [reps(5)]], { metric: 'weight' }))).toEqual(['100']);
});

test('an estimate needs 1 to 12 reps, and a body weight where the body is moved', () => {
  const sessions = [[reps(6)], [reps(13)], [reps(3, 20)]];
  const e1rm = { metric: 'e1rm' };
  expect(plotted(chart(PULL_UP, sessions, e1rm, { bodyWeightKg: 80 }))).toEqual([
    '96',
    '110 record',
  ]);
  expect(chart(PULL_UP, sessions, e1rm)).toMatchObject({
    lack: 'values',
    workoutsWithoutBodyWeight: 3,
  });
  expect(plotted(chart(SQUAT, [[reps(5, 100)]], e1rm, { bodyWeightKg: 80 }))).toEqual(['116.7']);
});

test('weekly volume adds up in the shown unit, with empty weeks as zero bars', () => {
  const fiveByFive = Array(5).fill(reps(5, 102.1));
  const shown = chart(SQUAT, [fiveByFive, [], fiveByFive], { metric: 'volume' }, { format: inLb });
  expect(plotted(shown)).toEqual(['5625', '0', '5625']);
  expect(shown.kind).toBe('bar');
});

test('only metrics that fit are offered, and the first shown is the one being trained', () => {
  const tuck = (sets) => chart('front-lever.tuck', [sets], { metric: 'volume' });
  expect(tuck([hold(10)])).toMatchObject({ metrics: ['hold'], metric: 'hold', lack: 'sessions' });
  expect(tuck([hold(10, -15)]).metrics).toEqual(['hold', 'weight']);
  expect(chart(PULL_UP, [[reps(5)], [reps(5, 10)]], {}).metric).toBe('reps');
  expect(chart(PULL_UP, [[reps(5, 5)], [reps(5, 10)]], {}).metric).toBe('weight');
});

test('history outside the range is told apart from having none', () => {
  const old = (chosen) => chart(PULL_UP, [[reps(5)], [reps(6)]], chosen, { daysAgo: 400 });
  expect(old({ range: '1 year' })).toMatchObject({ lack: null, series: { data: [] } });
  expect(plotted(old({}))).toEqual(['5', '6 record']);
});
