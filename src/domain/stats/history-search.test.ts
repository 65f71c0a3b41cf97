import { block, catalogue, reps, workout } from '../../../test/support/workouts';
import { historySearch } from './history-search';
import { digestOf } from './session-digest';

const of = (variationId, note = '') => block(variationId, [reps(5)], { note });
const search = historySearch(
  [
    workout([of('pull-up.negative'), of('dip.standard')], {
      title: 'Park',
      notes: 'Sore shoulder',
    }),
    workout([of('push-up.standard', 'Left elbow clicked')], { title: 'Pull day' }),
    workout([of('dip.standard'), of('front-lever.tuck')], { title: 'Séance légère' }),
  ].map(digestOf),
  catalogue,
);

test.each([
  ['pullups', ['Park']],
  ['negative pull', ['Park']],
  ['pull', ['Park', 'Pull day']],
  ['DIPS', ['Park', 'Séance légère']],
  ['frontlever', ['Séance légère']],
  ['seance', ['Séance légère']],
  ['shoulder', ['Park']],
  ['elbow', ['Pull day']],
  ['dips sore', ['Park']],
  ['burpee', []],
])('“%s” finds %j', (query, titles) => {
  expect(search(query).map(({ title }) => title)).toEqual(titles);
});

test('a match names the exercise and the note that it was found by', () => {
  expect(search('dips sore')[0].found).toEqual({
    variationIds: ['dip.standard'],
    notes: ['Sore shoulder'],
  });
});
