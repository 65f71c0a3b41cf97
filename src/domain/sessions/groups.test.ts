import { activeWorkout, block, newId, reps } from '../../../test/support/workouts';
import { tick } from '../timers/rest';
import { removeBlock, restoreBlock } from './edit-blocks';
import { groupWithNext, leaveGroup, moveKeepingGroups, runsOf } from './groups';
import { nextSet } from './next-set';

/** 'ab c' is the pair a and b, then c alone. */
const itemsOf = (text) =>
  text.split(' ').flatMap((run) => [...run].map((id) => ({ id, groupId: run[1] ? run : null })));
const textOf = (items) =>
  runsOf(items)
    .map((run) => run.map(({ id }) => id).join(''))
    .join(' ');

test('grouping joins whole runs', () => {
  expect(textOf(groupWithNext(itemsOf('a b c'), 'a', newId))).toBe('ab c');
  expect(textOf(groupWithNext(itemsOf('ab cd'), 'b', newId))).toBe('abcd');
  expect(textOf(groupWithNext(itemsOf('a b'), 'b', newId))).toBe('a b');
});

test('leaving keeps the others together, and ends a pair', () => {
  expect(textOf(leaveGroup(itemsOf('abc d'), 'b'))).toBe('ac b d');
  expect(leaveGroup(itemsOf('ab'), 'a')).toEqual(itemsOf('a b'));
});

test('a move never splits a group', () => {
  expect(textOf(moveKeepingGroups(itemsOf('ab c'), 'b', -1))).toBe('ba c');
  expect(textOf(moveKeepingGroups(itemsOf('ab c'), 'b', 1))).toBe('c ab');
  expect(textOf(moveKeepingGroups(itemsOf('ab c'), 'c', -1))).toBe('c ab');
  expect(textOf(moveKeepingGroups(itemsOf('ab c'), 'a', -1))).toBe('ab c');
});

const open = (more) => reps(5, null, { done: false, ...more });
const pairThenOne = () =>
  activeWorkout([
    block('a', [open(), open()], { groupId: 'g' }),
    block('b', [open({ kind: 'warmup' }), open(), open(), open()], { groupId: 'g' }),
    block('c', [open(), open()]),
  ]);

test('Undo puts a removed block back in its pair', () => {
  const session = pairThenOne();
  const { id } = session.blocks[0];
  expect(restoreBlock(session.blocks, id)(removeBlock(id)(session))).toEqual(session);
});

test('a pair takes its warm-ups first and then alternates', () => {
  let session = pairThenOne();
  let order = '';
  for (let next = nextSet(session); next; next = nextSet(session)) {
    order += next.block.variationId;
    session = tick(session, next.set.id, 0, 90);
  }
  expect(order).toBe('bababbcc');
});

test('the next set follows the one last ticked, and then returns to those passed over', () => {
  let session = pairThenOne();
  const [first, second] = session.blocks[2].sets;
  session = tick(session, first.id, 0, 90);
  expect(nextSet(session).set).toBe(second);
  expect(nextSet(tick(session, second.id, 0, 90)).block.variationId).toBe('b');
});
