import { catalogue } from '../../../test/support/workouts';
import { browseExercises, NO_FILTER } from './browse';
import { describeEquipment, toggleEquipment } from './equipment';
import { movementName } from './movement-name';

const browse = (search, filter) =>
  browseExercises(catalogue, search, { ...NO_FILTER, ...filter }).map(({ movement }) =>
    movementName(movement),
  );

test('each exercise is listed once, under the variation that its name means', () => {
  expect(browse('')).toHaveLength(catalogue.exercises.length);
  expect(browse('')).toEqual(
    expect.arrayContaining(['Pull-up', 'Front lever (full)', 'Bridge (full)']),
  );
  expect(browse('bridge')[0]).toBe('Bridge (full)');
});

test('a search or a filter leads to the variation that answers it', () => {
  expect(browse('negative pullups')[0]).toBe('Pull-up (negative)');
  const dumbbellPushes = browse('', { category: 'push', equipment: 'dumbbell' });
  expect(dumbbellPushes).toContain('Bench press (dumbbell)');
  expect(dumbbellPushes.join()).not.toMatch(/curl|barbell|Push-up/);
  expect(browse('', { equipment: 'none' })).toContain('Push-up');
  expect(browse('pull-up', { equipment: 'none' })).toEqual([]);
  expect(browse('', { onlyOwn: true })).toEqual([]);
});

test('editing equipment keeps the alternatives that were not touched', () => {
  const banded = toggleEquipment([['bar', 'rings']], 'band');
  expect(describeEquipment(banded)).toEqual(['Pull-up bar or rings', 'Band']);
  expect(['bar', 'band'].reduce(toggleEquipment, banded)).toEqual([['rings']]);
});
