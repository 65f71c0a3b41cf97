import { outline, planFor } from '../../../test/support/transfer';

const sheet = (...lines) => planFor(lines.join('\n'));
const listed = ({ skipped }) =>
  skipped.map(({ line, name, reason }) => `${line} ${name}: ${reason}`);

test('a sheet with a column for each exercise gives a workout for each day', async () => {
  const plan = await sheet(
    'My year',
    'Day,Date,Pullups,Squats,Plank,Towel hang (min),Keg toss reps,Deadlift,Body weight (kg),Notes',
    'Mon,2026-03-02,"8,8,7",2x20,45/30,1.5,4,2x5 @ 100kg,71,Slept well',
    'Tue,2026-03-03,rest,-,,0,,,,',
    'Wed,2026-03-04,9,,1:05,,,,,',
    'Day,Date,Pullups,Squats,Plank,Towel hang (min),Keg toss reps,Deadlift,Body weight (kg),Notes',
    ',Total,32,40,,,,,,',
  );
  expect(outline(plan)).toEqual([
    'pull-up.standard: 8, 8, 7',
    'squat.full: 20, 20',
    'plank.standard: 45s, 30s',
    'Towel hang: 90s',
    'Keg toss: 4',
    'deadlift.barbell: 5@100, 5@100',
    'pull-up.standard: 9',
    'plank.standard: 65s',
  ]);
  expect(plan).toMatchObject({
    sessions: [{ day: '2026-03-02', bodyWeightKg: 71, notes: 'Slept well' }, { day: '2026-03-04' }],
    skipped: [],
  });
});

test.each([
  [['Date,Plank （s）', '2026-03-02,90']],
  [['Date,Plank (s)', '2026-03-02,9.0E+01']],
  [['Date,Plank', ',min', '2026-03-02,1.5']],
])('%j is a hold of 90 seconds', async (lines) => {
  const plan = await sheet(...lines);
  expect([outline(plan), plan.skipped]).toEqual([['plank.standard: 90s'], []]);
});

test.each(['Sleep', 'Weight', 'Dip weight', 'Target reps', ''])(
  'a column of numbers headed “%s” is no exercise, and is listed once',
  async (heading) => {
    const plan = await sheet(`Date,Dips,${heading}`, '2026-03-02,8,7', '2026-03-03,9,6');
    expect(outline(plan)).toEqual(['dip.standard: 8', 'dip.standard: 9']);
    expect(listed(plan)).toEqual([expect.stringContaining('not known as an exercise')]);
  },
);

test('each doubtful cell of a day is listed, and so are sums with no date', async () => {
  const plan = await sheet(
    'Date,Squat,Deadlift,Dips,Push-ups',
    '2026-03-02,100,120,8-12,20',
    ',,,,20',
  );
  expect(outline(plan)).toEqual(['push-up.standard: 20']);
  expect(listed(plan)).toEqual(
    [
      '2 Squat: “100” could be reps or a weight',
      '2 Deadlift: “120” could be reps or a weight',
      '2 Dips: “8-12” is not a number of reps',
      '3 Push-ups: It has no date',
    ].map((start) => expect.stringContaining(start)),
  );
});

test.each([
  [['Datum;Klimmzüge;Liegestütze', '02.03.2026;8;20'], 'If each exercise has a column'],
  [['Exercise,2 Mar,4 Mar', 'Dips,8,9'], 'a column for each date'],
  [[',2026-03-02,2026-03-04', 'Dips,8,9'], 'a column for each date'],
  [['Week,Date,Dips', '1,2 Mar,8'], '“2 Mar” has no year'],
])('%j is refused by its cause', (lines, cause) => expect(sheet(...lines)).rejects.toThrow(cause));
