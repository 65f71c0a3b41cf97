import fc from 'fast-check';
import { catalogue, inKg, inLb, routine } from '../../../test/support/workouts';
import { runsOf } from '../sessions/groups';
import { dropItem } from './drop-item';
import { replaceVariation } from './items';
import { readItem, writeItem } from './typed-targets';

const { exercise } = catalogue.movement('pull-up.standard');
const pullUp = (more) =>
  routine([{ variationId: 'pull-up.standard', targetReps: 5, ...more }]).items[0];

function retype(item, typed, format) {
  const written = writeItem(item, exercise, format);
  return readItem({ ...written, typed: { ...written.typed, ...typed } }, exercise, format, 99);
}

test('an item that is saved untouched stays as it was, in either unit', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: -20_000, max: 50_000 }),
      fc.constantFrom(inKg, inLb),
      (hundredths, format) => {
        const item = pullUp({ targetWeightKg: hundredths / 100 });
        expect(retype(item, {}, format)).toEqual(item);
      },
    ),
    { seed: 1 },
  );
});

test.each([
  [{ restSec: '120' }, { restSec: 120, targetsEditedAt: null }],
  [{ targetWeightKg: '46,75' }, { targetWeightKg: 21.25, targetsEditedAt: null }],
  [{ targetRepsMax: '8' }, { targetRepsMax: 8, targetWeightKg: 21.25, targetsEditedAt: 99 }],
  [{ targetWeightKg: '−45' }, { targetWeightKg: -20.4, targetsEditedAt: 99 }],
])('typing %j in pounds gives %j', (typed, expected) => {
  expect(retype(pullUp({ targetWeightKg: 21.25 }), typed, inLb)).toMatchObject(expected);
});

test('replacing a counted exercise with a hold keeps its sets, but not its reps or load', () => {
  const replaced = replaceVariation(
    pullUp({ targetSets: 4, targetWeightKg: 20 }),
    'l-sit.full',
    catalogue,
  );
  expect(replaced).toMatchObject({
    targetSets: 4,
    targetReps: null,
    targetHoldSec: 10,
    targetWeightKg: null,
  });
});

test.each([
  ['ab c', 0, 1, 'ba c'],
  ['ab c', 0, 2, 'b c a'],
  ['ab c', 2, 1, 'acb'],
  ['abc d', 1, 3, 'ac d b'],
  ['ab cd e', 4, 2, 'ab e cd'],
  ['ab cd', 0, 2, 'b cad'],
])('in %s, dragging from %i to %i gives %s', (before, from, to, after) => {
  const items = before
    .split(' ')
    .flatMap((run) => [...run].map((id) => ({ id, groupId: run.length > 1 ? run : null })));
  const runs = runsOf(dropItem(items, from, to));
  expect(runs.map((run) => run.map(({ id }) => id).join('')).join(' ')).toBe(after);
});
