import { inKg } from '../../../test/support/workouts';
import { summarise } from './series';

test('a chart’s summary groups the thousands of its points', () => {
  const series = {
    name: 'Best reps',
    data: Array.from({ length: 2000 }, (_, value) => ({ value })),
    describe: () => ({ value: '5 reps', when: '8 Jun' }),
  };
  expect(summarise(series, 'line', inKg)).toContain('line chart of 2,000 points');
});
