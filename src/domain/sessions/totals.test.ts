import { block, catalogue, hold, inLb, reps, workout } from '../../../test/support/workouts';
import { toStoredKg } from '../units/weight';
import { totalsOf } from './totals';

const totals = (blocks, bodyWeightKg, unit = 'kg') =>
  totalsOf(workout(blocks, { bodyWeightKg }), catalogue, unit);

test('5 × 5 × 225 lb is 5,625 lb, whatever the lifter weighs', () => {
  const sets = Array(5).fill(reps(5, toStoredKg(225, 'lb')));
  expect(inLb.number(totals([block('back-squat.barbell', sets)], 80, 'lb').volume)).toBe('5,625');
});

test('the load of a bodyweight exercise is the body plus the added weight, never below 0', () => {
  const sets = [reps(5, 20), reps(10, -30), reps(10, -100)];
  expect(totals([block('pull-up.standard', sets)], 80).volume).toBe(1000);
});

test('with no body weight, only added weight counts, and the totals say so', () => {
  const blocks = [block('pull-up.standard', [reps(5, 20), reps(5), reps(5, -10)])];
  expect(totals(blocks, null)).toMatchObject({ volume: 100, lacksBodyWeight: true });
});

test('holds add time but no volume, and warm-ups and open sets add nothing', () => {
  const ignored = [reps(5, 60, { kind: 'warmup' }), reps(5, 100, { done: false })];
  const blocks = [block('plank.standard', [hold(30, 10)]), block('back-squat.barbell', ignored)];
  expect(totals(blocks, null)).toEqual({
    sets: 1,
    reps: 0,
    holdSec: 30,
    volume: 0,
    lacksBodyWeight: false,
  });
});
