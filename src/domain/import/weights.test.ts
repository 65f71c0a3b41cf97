import { outline, planFor } from '../../../test/support/transfer';

const dips = (...weights) =>
  `Date,Exercise,Reps,kg\n${weights.map((kg, day) => `2026-03-1${day},Dip,5,${kg}\n`).join('')}`;

test('a leap from no weight to a whole person’s is asked about, and a climb is not', async () => {
  expect(await planFor(dips('', '', 75, 75, 80))).toMatchObject({ about: 'weightsIncludeBody' });
  expect(await planFor(dips('', '', 20, 55, 60))).toMatchObject({ sets: 5 });
});

test('a later export’s weights are judged with those imported before', async () => {
  const answers = { weightsIncludeBody: true, bodyWeightKg: 64 };
  const first = await planFor(dips(45, 50), answers);
  const knownSessions = new Map(first.sessions.map((session) => [session.importKey, session]));
  const later = await planFor(dips(45, 50, 35), answers, { knownSessions });
  expect(outline(later)).toEqual(['dip.standard: 5@-29']);
});
