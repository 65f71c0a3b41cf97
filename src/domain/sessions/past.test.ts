import { checkEnd, hasForgottenSets, readSchedule } from './past';

const at = (day, hour, minute) => new Date(2026, 5, day, hour, minute).getTime();

test.each(['18:30', '1830', '18.30', '6:30 pm', '6:30PM'])(
  '%s is half past six in the evening',
  (start) => {
    expect(readSchedule('2026-06-12', start, '19')).toEqual({
      day: '2026-06-12',
      startedAt: at(12, 18, 30),
      endedAt: at(12, 19, 0),
    });
  },
);

test('a workout that ends after midnight belongs to the day it started', () => {
  expect(readSchedule('2026-06-12', '23:30', '12:15 am')).toMatchObject({
    day: '2026-06-12',
    endedAt: at(13, 0, 15),
  });
});

test.each(['', '24:00', '9:75', '13 pm', 'noon'])('%j is not a time', (start) => {
  expect(readSchedule('2026-06-12', start, '19:00')).toBeNull();
});

test.each([
  ['18:30', '18:15', 'The end is before the start.'],
  ['6:00 pm', '7:15', 'The end is before the start.'],
  ['23:30', '1:30', 'This time is still to come.'],
  ['23:30', '0:15', undefined],
])('%s to %s, entered at one in the morning: %s', (start, end, message) => {
  expect(checkEnd(readSchedule('2026-06-12', start, end), at(13, 1, 0))).toBe(message);
});

test.each([
  ['a filled set that was added', { id: 'new', reps: 5 }, true],
  ['an empty set that was added', { id: 'new', reps: null }, false],
  ['a set that was left at Finish', { id: 'left', reps: 5 }, false],
])('whether an unticked set counts as forgotten: %s', (_, set, isForgotten) => {
  const workoutOf = (one) => ({ blocks: [{ sets: [{ done: false, holdSec: null, ...one }] }] });
  expect(hasForgottenSets(workoutOf(set), workoutOf({ id: 'left', reps: 5 }))).toBe(isForgotten);
});
