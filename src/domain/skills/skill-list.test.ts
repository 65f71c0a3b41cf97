import { standingsWith } from '../../../test/support/skills';
import { catalogue } from '../../../test/support/workouts';
import { NO_FILTER, skillRows } from './skill-list';

const rows = (standings, filter) =>
  skillRows(catalogue, standings, { ...NO_FILTER, ...filter }).map((row) => row.skill?.id ?? row);

it('lists the skills of a category whose prerequisites are met, goals first and mastered ones last', () => {
  const filter = { category: 'legs', onlyMet: true };
  expect(rows(standingsWith([]), filter)).toEqual(['Beginner', 'squat']);

  const later = standingsWith(['squat:bulgarian'], { goals: ['shrimp'] });
  expect(rows(later, filter)).toEqual([
    'Goals',
    'shrimp',
    'Intermediate',
    'pistol',
    'Mastered',
    'squat',
  ]);
});

it('gives a search its best match first, with no heading', () => {
  expect(rows(standingsWith([]), { search: 'HSPU' })[0]).toBe('hspu');
  expect(rows(standingsWith([]), { search: 'HSPU', category: 'legs' })).toEqual([]);
});
