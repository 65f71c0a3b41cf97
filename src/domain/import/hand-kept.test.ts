import { outline, planFor } from '../../../test/support/transfer';

/** Below a date column, with the date on the first row only. */
const sheet = (headings, first, ...rows) =>
  planFor([`Date,${headings}`, `2026-03-01,${first}`, ...rows.map((row) => `,${row}`)].join('\n'), {
    unit: 'kg',
  });

test.each([
  ['Exercise,Reps', 'Dip,"2x8, 1x6"', 'dip.standard: 8, 8, 6'],
  ['Exercise,Reps', 'Dip,2x8 @ 10kg', 'dip.standard: 8@10, 8@10'],
  ['Exercise,Sets,Reps', 'Pistol squat,2 sets,5/side', 'pistol-squat.standard: 5, 5'],
  ['Exercise,Reps,RPE', 'Dip,8,7/10', 'dip.standard: 8'],
  ['Exercise,Reps,Weight', 'Dip,8/8,11/22 lb', 'dip.standard: 8@5, 8@10'],
  ['Exercise,Reps,Weight (kg/lb)', 'Dip,8,BW+50', 'dip.standard: 8@50'],
  ['Exercise,Reps,Reps done', 'Dip,8,7/6', 'dip.standard: 7, 6'],
  ['Exercise,Category,Sets,Reps,Weight,Distance,Time', 'Dip,Chest,2,8,,,', 'dip.standard: 8, 8'],

  ['Exercise,Sets,Reps', 'Plank,2,60', 'plank.standard: 60s, 60s'],
  ['Exercise,Reps,Hold', 'Plank,30/20s,', 'plank.standard: 30s, 20s'],
  ['Exercise,Reps,Hold', 'Front lever,5,', 'Front lever (imported): 5'],
  ['Exercise,Time (m:ss)', 'Plank,1:30/45', 'plank.standard: 90s, 45s'],
  ['Exercise,Time (min)', 'Plank,"[1.5, 2]"', 'plank.standard: 90s, 120s'],
  ['Exercise,Minutes,Seconds', 'Plank,1,30', 'plank.standard: 90s'],
  ['Time,Exercise,Reps', '6pm,Dip,8', 'dip.standard: 8'],
  ['Time,Exercise,Reps', 'morning,Dip,8', 'dip.standard: 8'],
  ['Time,Exercise,Duration', '18:00,Plank,60', 'plank.standard: 60s'],

  ['Exercise,Sets,Set 1,Set 2,Set 3,Weight', 'Dip,3,8,7,,10', 'dip.standard: 8@10, 7@10'],
  ['Exercise,Reps,Weight,Reps,Weight', 'Dip,8,10,7,', 'dip.standard: 8@10, 7'],
  ['Exercise,Reps,Set 1 (kg),Set 2 (kg)', 'Dip,8,10,12', 'dip.standard: 8@10, 8@12'],

  ['Exercise,Reps,Assistance (kg)', 'Pull-up,8,20', 'pull-up.standard: 8@-20'],
  ['Exercise,Reps,Assisted', 'Pull-up,8,no', 'pull-up.standard: 8'],
  ['Exercise,Reps,Band', 'Pull-up,8,red', 'pull-up.band-assisted: 8'],
  ['Exercise,Reps,Weight', 'Pull-up,8,red band', 'pull-up.band-assisted: 8'],
  ['Exercise,Type,Reps', 'Pull-up,negative,8', 'pull-up.negative: 8'],
  [
    'Exercise,Level,Equipment,Hold',
    'Front lever,tuck,band,9',
    'front-lever.band-assisted-tuck: 9s',
  ],
])('under %s, the row %s is %s', async (headings, row, sets) => {
  const plan = await sheet(headings, row);
  expect([outline(plan), plan.skipped]).toEqual([[sets], []]);
});

test.each([
  ['Exercise,Reps', 'Bench press,60x5', 'with the sets or with a weight'],
  ['Exercise,Reps', 'Dip,3x8@9', '“9” is not a clear weight'],
  ['Exercise,Reps,Weight', 'Dip,8,(20)', '“(20)” is not a clear weight'],
  ['Exercise,Reps', 'Dip,08/07/2006', 'may have changed'],
  ['Exercise,Hold', 'L-sit,00:20:00', 'may have changed'],
  ['Exercise,Reps,,', 'Dip,8,7,6', 'has no heading'],
  ['Exercise,Reps,Set 1,Set 2', 'Bench press,8,60,60', 'reps or weights'],
  ['Weight,Exercise,Reps,Weight', '72,Dip,8,10', 'Two columns give a weight'],
  ['Exercise,Reps,Date,Exercise,Reps', 'Dip,8,2026-03-02,Dip,9', 'side by side'],
])('under %s, the row %s is not guessed at', (headings, row, message) =>
  expect(sheet(headings, row)).rejects.toThrow(message),
);

test('a top set and two lighter ones are counts, and a circuit’s set numbers are not', async () => {
  expect((await sheet('Exercise,Sets,Reps', 'Dip,1,3', 'Dip,2,8')).sets).toBe(3);
  expect((await sheet('Exercise,Set,Reps', 'Dip,1,3', 'Pull-up,2,8')).sets).toBe(2);
});

test('a workout’s length is no hold, even beside a single rep', async () => {
  const plan = await sheet('Duration,Exercise,Reps', '45,Muscle-up,1', '45,Plank,60');
  const [{ startedAt, endedAt, blocks }] = plan.sessions;
  expect(endedAt - startedAt).toBe(45 * 60_000);
  expect(blocks.map(({ sets }) => sets[0].holdSec)).toEqual([null, 60]);
});

test('totals are no sets, in any language or with no label', async () => {
  const totals = [',6,13', 'Total reps,,39', 'Summe,6,39'];
  const plan = await sheet('Exercise,Sets,Reps', 'Dip,3,8', 'Pull-up,3,5', ...totals);
  expect(plan).toMatchObject({ sets: 6, skipped: [{ line: 4, reason: 'It looks like a total.' }] });
});

test('a row without the tick that others have was never done', async () => {
  const plan = await sheet('Exercise,Reps,Done', 'Dip,8,✓', 'Dip,20,');
  expect(plan).toMatchObject({ sets: 1, skipped: [{ line: 3 }] });
});

test('a row with no set gives its day a note and a body weight, or is listed', async () => {
  const rows = [',,72,Slept badly', 'Dip,8,,', ',,,Better now\n2026-03-02,,,,Sore'];
  expect(await sheet('Exercise,Reps,Body weight,Notes', ...rows)).toMatchObject({
    sessions: [{ notes: 'Slept badly\nBetter now', bodyWeightKg: 72 }],
    skipped: [{ line: 5 }],
  });
});

const dated = (...dates) =>
  planFor(`Timestamp,Exercise,Reps\n${dates.map((date) => `"${date}",Dip,5\n`).join('')}`);

test('rows stamped minutes apart are one workout', async () => {
  const plan = await dated(...['7:00', '18:00', '18:04'].map((time) => `2026-03-01 ${time}`));
  expect(outline(plan)).toEqual(['dip.standard: 5', 'dip.standard: 5, 5']);
});

test.each([
  [['13-04-26', '15-04-26']],
  [['26/04/13', '26/04/15', '26/04/30']],
  [['Mon 13.04.26']],
  [['Apr 13, 26']],
  [['13th April 26']],
  [['13.4.2026 18.30']],
])('%j start on 13 April 2026', async (dates) => {
  expect((await dated(...dates)).sessions[0].day).toBe('2026-04-13');
});

test.each(['Mar 13/04', 'Week 1 13/04', '13 Apr (day 12)', '13/04 18h'])(
  '%s is given no year',
  (date) => expect(dated(date)).rejects.toThrow(/has no year|with its year/),
);

test.each(['3 Jan', 'Jan 3rd', '03/01', 'Sat 3.1.', '29-Feb', '3 Jan 18:00'])(
  '%s is said to lack its year',
  async (date) => {
    const cause = `“${date}” has no year. Give the dates a format that shows it`;
    await expect(dated(date)).rejects.toThrow(cause);
    expect((await dated('2026-01-01', date)).skipped[0].reason).toContain(cause);
  },
);
