import { launch } from '../../../test/support/app';
import { importCsv } from '../../../test/support/transfer';

const sheet = (...rows) =>
  `Date,Exercise,Reps\n${rows.map((row) => `2026-03-02,${row}\n`).join('')}`;

async function earnedByUpdate(...rows) {
  const app = await launch();
  const first = await importCsv(app, sheet('Dip,9/8/8'));
  expect(first.steps).not.toEqual([]);
  const { records, steps } = await importCsv(app, sheet(...rows), { differences: 'follow' });
  return {
    records: records.map(({ movement, bests }) => [movement.variation.id, bests[0].value]),
    steps: steps.map(({ step }) => step.variationId),
  };
}

test.each(['9/8/8/7', '9/9/8/8', '8/8/8'])(
  'updating a workout to %s lists nothing that it had earned already',
  async (sets) => {
    expect(await earnedByUpdate(`Dip,${sets}`)).toEqual({ records: [], steps: [] });
  },
);

test('an update lists what its new sets earn', async () => {
  expect(await earnedByUpdate('Dip,9/8/8/10', 'Pull-up,2')).toEqual({
    records: expect.arrayContaining([
      ['dip.standard', 10],
      ['pull-up.standard', 2],
    ]),
    steps: ['pull-up.standard'],
  });
});
