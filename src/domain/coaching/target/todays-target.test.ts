import fc from 'fast-check';
import { traineeAt } from '../../../../test/support/placed';
import {
  activeWorkout,
  block,
  catalogue,
  DAY,
  hold,
  inKg,
  inLb,
} from '../../../../test/support/workouts';
import { MONDAY_NOON, newId, reps, routine, workout } from '../../../../test/support/workouts';
import { emptyHistory, fold } from '../../history/fold';
import { logEntriesOf } from '../../history/log-entries';
import { OPEN_TARGETS } from '../../routines/items';
import { valuesOf } from '../../sessions/sets';
import { dayOf } from '../../time/day';
import { loadPlates } from '../../units/plates';
import { toShown } from '../../units/weight';
import { doseFor } from '../hold-dose';
import { applyTarget, statusOf } from './apply-target';
import { describeTarget } from './describe-target';
import { todaysTarget } from './todays-target';

const [ROW, PULL_UP, SQUAT] = [
  'australian-pull-up.standard',
  'pull-up.standard',
  'back-squat.barbell',
];
const [LEVER, PLANK] = ['front-lever.tuck', 'plank.standard'];
const RANGE = { targetReps: 5, targetRepsMax: 8 };
const FIVES = { targetReps: 5 };

const counted = (amounts, kg = null, more) => amounts.map((amount) => reps(amount, kg, more));
const held = (amounts, kg = null) => amounts.map((amount) => hold(amount, kg));
const times = (count, sets) => Array(count).fill(sets);

/** The workouts are two days apart, oldest first. */
function targetAfter(
  variationId,
  workouts,
  { targets, reached, daysAway = 2, routines = [], ...more } = {},
) {
  const entries = workouts.map((sets, index) => {
    const startedAt = MONDAY_NOON - (daysAway + 2 * (workouts.length - 1 - index)) * DAY;
    const done = workout([block(variationId, sets)], {
      startedAt,
      sourceRoutineId: routines[index] ?? 'own',
    });
    return logEntriesOf(done).get(variationId);
  });
  const movement = catalogue.movement(variationId);
  const { history } = fold(emptyHistory(variationId), entries, movement);
  const occasion = traineeAt(reached, { day: dayOf(MONDAY_NOON), sourceRoutineId: 'own', ...more });
  const planned = targets ? { ...OPEN_TARGETS, ...targets } : null;
  const target = todaysTarget(
    { variationId, targets: planned, routineItemId: 'item' },
    history,
    0,
    occasion,
  );
  const format = occasion.unit === 'kg' ? inKg : inLb;
  return (
    target && {
      ...target,
      line: `${target.kind}: ${describeTarget(target, movement.exercise, format)}`,
    }
  );
}

test('there is no target without an earlier work set', () => {
  expect(targetAfter(ROW, [], { targets: RANGE })).toBeNull();
  expect(targetAfter(ROW, [counted([5], null, { kind: 'warmup' })])).toBeNull();
});

test.each([
  ['add: 3 × 6', ROW, [counted([5, 5, 5])], { targets: RANGE }],
  ['add: 8, 7, 7', ROW, [counted([8, 7, 6])], { targets: RANGE }],
  ['attempt: 3 × 8', ROW, [counted([8, 7, 7])], { targets: RANGE }],
  ['add: 3 × 8', ROW, [counted([8, 7, 7])], { targets: RANGE, reached: { row: 5 } }],
  ['stay: 3 × 8', ROW, times(5, counted([8, 8, 8])), { targets: RANGE, reached: { row: 4 } }],
  ['add: 3 × 9', 'arch-raise.standard', [counted([8, 8, 8])], { targets: RANGE }],
  [
    'load: 3 × 5 at +2.5 kg',
    PULL_UP,
    [counted([8, 8, 8])],
    { targets: RANGE, reached: { 'pull-up': 6 } },
  ],
  ['load: 3 × 5 at −27.5 kg', PULL_UP, [counted([8, 8, 8], -30)], { targets: RANGE }],
  ['load: 3 × 5', PULL_UP, [counted([8, 8, 8], -1)], { targets: RANGE }],
  [
    'attempt: 3 × 5 at +20 kg',
    PULL_UP,
    [counted([5, 5, 5], 17.5)],
    { targets: FIVES, reached: { 'pull-up': 6, 'weighted-pull-up': 1 } },
  ],
  ['load: 3 × 5 at 102.5 kg', SQUAT, [counted([5, 5, 5], 100)], { targets: FIVES }],
  ['load: 3 × 5 at 225 lb', SQUAT, [counted([5, 5, 5], 100)], { targets: FIVES, unit: 'lb' }],
  ['load: 5 reps at 105 kg', 'deadlift.barbell', [counted([5], 100)], {}],
  ['load: 2 × 10 at 14 kg', 'biceps-curl.dumbbell', [counted([10, 10], 12)], {}],
  ['add: 3 × 5 at 100 kg', SQUAT, times(2, counted([5, 4, 3], 100)), { targets: FIVES }],
  ['easier: 3 × 5 at 90 kg', SQUAT, times(3, counted([5, 4, 3], 100)), { targets: FIVES }],
  ['add: 3 × 6', ROW, times(3, counted([6, 6, 5])), { targets: RANGE }],
  ['easier: 2 × 5', ROW, times(4, counted([6, 6, 5])), { targets: RANGE }],
  ['add: 3 × 6', ROW, [...times(4, counted([6, 6, 5])), counted([5, 5])], {}],
  ['easier: 3 × 5 at 90 kg', SQUAT, [counted([5, 5, 5], 100)], { daysAway: 21 }],
  ['easier: 3 × 5 at 80 kg', SQUAT, [counted([5, 5, 5], 100)], { daysAway: 90 }],
  ['test: 12 s, then 4 × 7 s', LEVER, [held([10, 10, 10])], {}],
  ['dose: 5 × 8 s', LEVER, [held([12, 11, 10])], {}],
  ['test: 14 s, then 4 × 8 s', LEVER, [held([12, 11, 10]), ...times(2, held([8, 8, 8, 8, 8]))], {}],
  ['attempt: 3 × 20 s', LEVER, [held([25, 17, 17, 17])], { targets: { targetSets: 5 } }],
  ['attempt: 3 × 20 s', LEVER, [held([20, 19, 19])], {}],
  ['dose: 7 × 3 s', LEVER, [held([25, 25, 25], -25), held([4])], {}],
  ['easier: 9, 8 s', LEVER, times(4, held([12, 11, 10])), {}],
  ['add: 3 × 21 s', PLANK, [held([18, 18, 18])], {}],
  ['attempt: 3 × 30 s', PLANK, [held([30, 28, 26])], {}],
])('%s (%s, case %#)', (line, variationId, workouts, given) => {
  expect(targetAfter(variationId, workouts, given).line).toBe(line);
});

test.each([
  [62.5, 'load: 3 × 5 at 65 kg'],
  [100, 'load: 3 × 5 at 62.5 kg'],
])('after 60 kg here and %d kg in another routine: %s', (kg, line) => {
  const workouts = [counted([5, 5, 5], 60), counted([5, 5, 5], kg)];
  expect(targetAfter(SQUAT, workouts, { targets: FIVES, routines: ['own', 'other'] }).line).toBe(
    line,
  );
});

test.each([
  [1, 'stay: 3 × 5 at 80 kg'],
  [3, 'load: 3 × 5 at 102.5 kg'],
])('with targets edited %i days ago, and 100 kg lifted 2 days ago: %s', (days, line) => {
  const item = { id: 'item', variationId: SQUAT, ...FIVES, targetWeightKg: 80 };
  const at = MONDAY_NOON - days * DAY;
  const edited = routine([{ ...item, targetsEditedAt: at, weightEditedAt: at }]);
  expect(
    targetAfter(SQUAT, [counted([5, 5, 5], 100)], { targets: FIVES, routine: edited }).line,
  ).toBe(line);
});

test('less assistance means the next lighter band, and then none', () => {
  const bands = [10, 20, 35].map((kg) => ({ name: `Band ${kg}`, colour: 'red', assistanceKg: kg }));
  const after = ({ assistanceKg, ...band }) =>
    targetAfter(PULL_UP, [counted([8, 8, 8], -assistanceKg, { band })], { targets: RANGE, bands })
      .line;
  expect(bands.map(after)).toEqual([
    'load: 3 × 5',
    'load: 3 × 5 with Band 10',
    'load: 3 × 5 with Band 20',
  ]);
});

test('holds are dosed by the table, and between its rows', () => {
  const doses = [1, 2, 6, 10, 15, 18, 30]
    .map(doseFor)
    .map(({ sets, holdSec }) => `${sets}×${holdSec}`);
  expect(doses).toEqual(['7×1', '7×2', '6×5', '5×7', '5×10', '5×12', '3×20']);
});

test('whatever was lifted, in whichever unit, the barbell target can be loaded', () => {
  const lifted = fc.tuple(
    fc.array(fc.integer({ min: 1, max: 9 }), { minLength: 1, maxLength: 5 }),
    fc.integer({ min: 2100, max: 50_000 }),
  );
  fc.assert(
    fc.property(
      lifted,
      fc.integer({ min: 1, max: 5 }),
      fc.nat(70),
      fc.constantFrom(['kg', 20], ['lb', 45]),
      ([amounts, hundredths], count, daysAway, [unit, bar]) => {
        const workouts = times(count, counted(amounts, hundredths / 100));
        for (const { weightKg } of targetAfter(SQUAT, workouts, { targets: RANGE, daysAway, unit })
          .sets) {
          expect(loadPlates(toShown(weightKg, unit), unit, bar).remainder).toBe(0);
          expect(weightKg).toBeLessThanOrEqual(500);
        }
      },
    ),
    { seed: 3 },
  );
});

test('accepting fills the open work sets, and leaves warm-ups, drop sets and done sets alone', () => {
  const [warmUp, drop] = [hold(5, null, { kind: 'warmup' }), hold(9, -20, { kind: 'drop' })];
  const open = (set) => ({ ...set, done: false });
  const before = block(LEVER, [open(warmUp), hold(11), open(hold(12)), open(drop)]);
  const target = { sets: held([8, 8, 8]) };

  const [after] = applyTarget(before.id, target, newId)(activeWorkout([before])).blocks;

  expect(after.sets.map(valuesOf)).toEqual([warmUp, ...held([11, 8, 8]), drop]);
  const allDone = after.sets.map((set) => ({ ...set, done: true }));
  expect([before.sets, after.sets, allDone].map((sets) => statusOf(target, sets))).toEqual([
    'offered',
    'accepted',
    'met',
  ]);
});
