import { catalogue } from '../../../test/support/workouts';
import { createCatalogue } from './catalogue';
import { exerciseNameClash, nameForCopy, otherNames } from './names';
import { newExercise, newVariation } from './new-entries';

const withOwn = (exercise) =>
  createCatalogue({ ...catalogue, exercises: [exercise, ...catalogue.exercises] });

test.each(['pullups', ' PULL UP ', 'Púll-up', 'Pull-up (negative)'])('“%s” is taken', (name) => {
  expect(exerciseNameClash(catalogue, name)).toMatch(/^“Pull-up.*” already exists/);
});

test.each(['Push-up+', 'Pull-up 2', '懸垂', '???'])('“%s” is free, but only once', (name) => {
  expect(exerciseNameClash(catalogue, name)).toBeUndefined();
  expect(exerciseNameClash(withOwn(newExercise('own', name, 0)), name)).toContain(name);
});

test('an exercise keeps a name that the catalogue took later', () => {
  const own = newExercise('own', 'Dip', 0);
  expect(exerciseNameClash(withOwn(own), 'Dip', own)).toBeUndefined();
});

test('a copy gets a name that is free', () => {
  const dip = catalogue.findExercise('dip');
  expect(nameForCopy(catalogue, dip)).toBe('Dip copy');
  expect(nameForCopy(withOwn(newExercise('own', 'Dip copy', 0)), dip)).toBe('Dip copy 2');
});

test('other names leave out its own, however spelt', () => {
  const exercise = { ...newExercise('e', 'Push-up', 0), aliases: ['Press-up', 'Pressups'] };
  const aliases = ['Push-up', 'Diamond pushup', 'Triangle push-up'];
  const variation = { ...newVariation('v', 'e', 'diamond'), aliases };
  expect(otherNames(exercise, variation)).toEqual(['Triangle push-up', 'Press-up']);
});
