import fc from 'fast-check';
import Papa from 'papaparse';
import { fixture, fixtureNames, outline, planFor } from '../../../test/support/transfer';
import { sessionsSchema } from '../backup/schemas/sessions';
import { Refusal } from '../refusal';
import { readDate } from './read/dates';

const ANSWERS = { unit: 'kg', weightsIncludeBody: true, bodyWeightKg: 68, dateOrder: 'dmy' };

const rewrite = (change, options) => (text) =>
  Papa.unparse(change(Papa.parse(text.trim()).data), options);
const same = (rows) => rows;

describe.each([
  ['tabs', rewrite(same, { delimiter: '\t' })],
  ['semicolons and quotes everywhere', rewrite(same, { delimiter: ';', quotes: true })],
  ['old Mac line ends', rewrite(same, { newline: '\r' })],
  ['columns reversed', rewrite((rows) => rows.map((row) => row.reverse()))],
  [
    'loud headings',
    rewrite(([head, ...rows]) => [head.map((h) => ` ${h.toUpperCase()} `), ...rows]),
  ],
  [
    'a title, gaps and a total',
    rewrite(([head, ...rows]) => [['My log'], [], head, ['', ''], ...rows, ['Total', 5]]),
  ],
  ['its header repeated', rewrite((rows) => [...rows, rows[0]])],
])('a file with %s', (_, change) => {
  test.each(fixtureNames)('reads as %s does', async (name) => {
    const [clean, changed] = await Promise.all(
      [fixture(name), change(fixture(name))].map((text) => planFor(text, ANSWERS)),
    );
    const keys = ({ sessions }) => sessions.map(({ importKey }) => importKey);
    expect([outline(changed), keys(changed)]).toEqual([outline(clean), keys(clean)]);
    expect(changed.skipped).toHaveLength(clean.skipped.length);
  });
});

test.each([
  ['2026/2/3', '2026-02-03', null],
  ['20260203', '2026-02-03', null],
  ['46056.75', '2026-02-03', 18],
  ['Tuesday, 3rd February 2026', '2026-02-03', null],
  ['3-Feb-26', '2026-02-03', null],
  ['Feb 3, 2026, 12:00\u202fAM', '2026-02-03', 0],
  ['3 feb 2026, 6:00 p. m.', '2026-02-03', 18],
  ['3 Şub 2026, 07:00', '2026-02-03', 7],
  ['mar. 3 févr. 2026', '2026-02-03', null],
  ['3 мая 2026 г., 07:00', '2026-05-03', 7],
  ['3 2月 2026, 07:00', '2026-02-03', 7],
  ['3 mrt. 2026', '2026-03-03', null],
  ['3 juin 2026', '2026-06-03', null],
  ['3 juil. 2026', '2026-07-03', null],
  ['3 Ağu 2026', '2026-08-03', null],
  ['3 Set 2026', '2026-09-03', null],
  ['3 Out 2026', '2026-10-03', null],
  ['3 dic 2026', '2026-12-03', null],
])('%s is %s', (text, day, hour) => {
  expect(readDate(text)).toMatchObject({ dmy: day, mdy: day, secondOfDay: hour && hour * 3600 });
});

test.each(['3 Feb', '31/02/2026', '26-04-13', '2026-02-03 25:00', 'Week 3'])(
  '%s is no date',
  (text) => {
    expect(readDate(text)).toBeNull();
  },
);

test('the rest of the file settles the order of a date, and otherwise the trainee does', async () => {
  const sheet = (...dates) =>
    `Date,Exercise,Reps\n${dates.map((date) => `${date},Dip,5\n`).join('')}`;
  const first = async (...args) => (await planFor(...args)).sessions[0].day;
  expect(await first(sheet('02/03/2026', '25/03/2026'))).toBe('2026-03-02');
  expect(await first(sheet('02/03/2026', '03/25/2026'))).toBe('2026-02-03');
  expect(await first(sheet('03/03/2026'))).toBe('2026-03-03');
  expect(await planFor(sheet('02/03/2026'))).toMatchObject({ about: 'dateOrder' });
  expect(await first(sheet('02/03/2026'), { dateOrder: 'mdy' })).toBe('2026-02-03');
});

const dips = (...rows) =>
  planFor(
    ['Date;Exercise;Sets;Reps;Time;Weight (kg)', '2026-03-01;Plank;;;9;', ...rows].join('\n'),
  );

test.each([
  ['3;8, 7, 6;;10/5/0', '8@10, 7@5, 6'],
  ['2;8,7;;7,5', '8@7.5, 7@7.5'],
  ['2;8,0;;10,12', '8@10, 8@12'],
  [';8-7-6;;', '8, 7, 6'],
  ['2 x 8;;;', '8, 8'],
  ['1;8 reps;;BW + 22 lbs', '8@10'],
  ['1;８;;−1.25e1', '8@-12.5'],
  ['2;;1:05;n/a', '65s, 65s'],
  [';;2 × 1m 30s;', '90s, 90s'],
])('the cells %s are the sets %s', async (cells, sets) => {
  expect(outline(await dips(`;Dip;${cells}`))[1].split(': ')[1]).toBe(sets);
});

test.each([
  ['3;8-12;;', '“8-12” is not a number of reps'],
  ['3;8/7;;', 'It lists 2 values'],
  ['1;1,000;;', '“1,000” is not a number of reps'],
  ['1;;1.200;', '“1.200” is not a clear time'],
  ['1;8;;vest', '“vest” is not a clear weight'],
  ['#REF!;8;;', '“#REF!” is not a number of sets'],
  ['500;8;;', '“500” is not a number of sets'],
  ['1;8;;7;5', 'more cells than the header'],
  ['1;"8;;', 'quotation mark'],
])('the cells %s are skipped, and the next row is not', async (cells, reason) => {
  const plan = await dips(`;Dip;${cells}`, ';"Dip";1;3;;');
  expect(plan.skipped).toMatchObject([{ line: 3, reason: expect.stringContaining(reason) }]);
  expect(outline(plan)[1]).toBe('dip.standard: 3');
});

test('sets numbered down the rows are not counts, and a blank exercise repeats', async () => {
  expect(outline(await dips(';Dip;1;8;;', ';;2;7;;', ';;3;6;;'))[1]).toBe('dip.standard: 8, 7, 6');
});

test('a total that is labelled in an unknown column does not repeat the exercise above', async () => {
  const plan = await planFor('Week,Date,Exercise,Reps\n1,2026-03-01,Dip,5\nTotal,,,5');
  expect(outline(plan)).toEqual(['dip.standard: 5']);
});

test('a time of day beside reps is not a hold', async () => {
  const { sessions } = await planFor('Date,Time,Exercise,Reps\n2026-03-01,18:30,Dip,5');
  expect(sessions[0].startedAt).toBe(new Date(2026, 2, 1, 18, 30).getTime());
  expect(sessions[0].blocks[0].sets[0].holdSec).toBeNull();
});

test('nor is the length of the workout', async () => {
  const { sessions } = await planFor('Date,Duration (min),Exercise,Reps\n2026-03-01,40,Dip,5');
  expect(sessions[0].endedAt - sessions[0].startedAt).toBe(40 * 60_000);
  expect(sessions[0].blocks[0].sets[0].holdSec).toBeNull();
});

test('a long file loses no row and no line number where it is cut into pieces', async () => {
  const rows = '2026-03-01,Dip,5,"two\nlines"\n'.repeat(9000);
  const plan = await planFor(`Date,Exercise,Reps,Notes\n${rows}2026-03-01,Dip,many,`);
  expect([plan.sets, plan.skipped.map(({ line }) => line)]).toEqual([9000, [18_002]]);
});

test.each([
  [' \n', 'is empty'],
  ['Date,Exercise,Reps\n', 'no sets'],
  ['Exercise,Reps\nDip,5', 'No column was found for the date.'],
  ['Date,Exercise,Reps\nMonday,Dip,5', 'Line 2: “Monday” is not a clear date'],
  ['Date,Exercise,Reps\n2206-01-01,Dip,5', 'must be a typo'],
  ['"date","weight_kg","fat_percent"\n"1 Mar 2026, 00:00",70,', 'measurements'],
])('%j is refused', (text, cause) => expect(planFor(text)).rejects.toThrow(cause));

test('a file that stands for too many sets is refused', async () => {
  const rows = '2026-03-01,Dip,100,5\n'.repeat(5001);
  await expect(planFor(`Date,Exercise,Sets,Reps\n${rows}`)).rejects.toThrow('500,000 sets');
});

test('a mangled file ends in a refusal, or in workouts that a backup can hold', async () => {
  const junk = fc.oneof(
    fc.constantFrom(
      '"',
      ',',
      ';',
      '\n',
      '-',
      '0',
      '999',
      '1e400',
      ':',
      '/',
      'x',
      '[',
      '\0',
      '__proto__',
    ),
    fc.string({ unit: 'grapheme', maxLength: 4 }),
  );
  const edits = fc.array(fc.tuple(fc.nat(), fc.nat(6), junk), { minLength: 1, maxLength: 8 });
  const property = fc.asyncProperty(
    fc.constantFrom(...fixtureNames),
    edits,
    async (name, changes) => {
      const text = changes.reduce((file, [place, cut, added]) => {
        const at = place % file.length;
        return file.slice(0, at) + added + file.slice(at + cut);
      }, fixture(name));
      await planFor(text, ANSWERS).then(
        ({ sessions }) => expect(sessionsSchema.parse(sessions)).toEqual(sessions),
        (error) => expect(error).toBeInstanceOf(Refusal),
      );
    },
  );
  await fc.assert(property, { seed: 8, numRuns: 1500 });
});
