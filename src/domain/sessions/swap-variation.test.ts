import { activeWorkout, block, catalogue, newId, reps } from '../../../test/support/workouts';
import { neighbourOf } from '../catalogue/neighbours';
import { swapVariation } from './swap-variation';

const open = reps(6, 10, { done: false });

function swap(session, index, variationId) {
  const swapped = swapVariation(
    session.blocks[index].id,
    { variationId },
    catalogue,
    newId,
  )(session);
  return swapped.blocks.map((one) => [
    one.variationId,
    one.groupId,
    one.sets.map((set) => set.reps),
  ]);
}

test.each([
  ['front-lever.tuck', 1, 'front-lever.advanced-tuck'],
  ['pull-up.standard', -1, 'pull-up.negative'],
  ['push-up.standard', 1, 'push-up.diamond'],
  ['dip.negative', -1, 'support-hold.parallel-bars'],
  ['bench-press.barbell', 1, undefined],
])('the neighbour of %s towards %d is %s', (id, towards, expected) => {
  expect(neighbourOf(id, towards, catalogue)?.variation.id).toBe(expected);
});

test('done sets stay with their variation, and the pair goes on with the new one', () => {
  const session = activeWorkout([
    block('dip.standard', [reps(8), open], { groupId: 'g' }),
    block('pull-up.standard', [reps(3), open], { groupId: 'g' }),
  ]);
  expect(swap(session, 1, 'pull-up.negative')).toEqual([
    ['pull-up.standard', null, [3]],
    ['dip.standard', 'g', [8, 6]],
    ['pull-up.negative', 'g', [6]],
  ]);
});

test('reps are not carried over into a hold', () => {
  const session = activeWorkout([block('dip.standard', [open, open])]);
  expect(swap(session, 0, 'plank.standard')).toEqual([['plank.standard', null, [null, null]]]);
});
