import { launch } from '../../test/support/app';
import { fixture } from '../../test/support/transfer';
import { readOptions } from './options';
import { importAndReport } from './report';

async function report(...args) {
  const { path, choices } = readOptions(args);
  const app = await launch();
  app.services.files.willPick(path, fixture(path));
  return importAndReport(app, choices);
}

test('the report reads back what the import stored', async () => {
  expect(await report('strong-german.csv', '--unit', 'kg')).toEqual({
    workouts: 1,
    sets: 3,
    reps: 15,
    holdSeconds: 55,
    firstDate: '2025-12-20',
    lastDate: '2025-12-20',
    skipped: [],
    unmatched: [{ name: 'Wandsitzen', sets: 1 }],
    records: expect.arrayContaining([
      { exercise: 'Pull-up', variation: 'standard', metric: 'maxWeight', value: -30 },
    ]),
    mastered: [],
  });
  expect((await report('hevy.csv')).mastered).toContainEqual({
    skill: 'Pull-up',
    step: 6,
    date: '2025-08-21',
  });
});

test.each([
  [['strong-ios.csv'], /kilograms or pounds[^]*--unit kg\|lb/],
  [['strong-6.csv', '--weights-include-body'], /--body-weight KG/],
  [['strong-ios.csv', '--unit', 'stone'], /not kg or lb/],
  [['strong-6.csv', '--body-weight', '7'], /from 20 to 400 kg/],
  [[], /Usage/],
])('%j is refused with what to do', (args, message) =>
  expect(report(...args)).rejects.toThrow(message),
);
