import { inKg } from '../../../test/support/workouts';
import { describeLoss } from './contents';

test('what a restore replaces is counted with thousands grouped', () => {
  expect(describeLoss({ workouts: 2000, routines: 1, goals: 0 }, inKg)).toBe(
    '2,000 workouts and 1 routine',
  );
});
