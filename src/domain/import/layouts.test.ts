import { fixture, outline, planFor } from '../../../test/support/transfer';
import { MINUTE } from '../../../test/support/workouts';

const minutes = ({ startedAt, endedAt }) => (endedAt - startedAt) / MINUTE;

test('Strong on iOS', async () => {
  const plan = await planFor(fixture('strong-ios.csv'), { unit: 'lb' });
  expect(outline(plan)).toEqual([
    'chin-up.standard: warmup 3, 6@11.3, drop 4',
    'side-plank.standard: 35s',
    'chin-up.standard: 7',
    'overhead-press.barbell: 5@43.1',
  ]);
  const [early, late] = plan.sessions;
  expect(early).toMatchObject({ title: 'Bars, early', notes: 'Wet grass' });
  expect(early.startedAt).toBe(new Date(2025, 8, 15, 6, 45, 20).getTime());
  expect(early.blocks[0]).toMatchObject({ note: 'Slow down\npause at the top', restSec: 150 });
  expect(early.blocks[0].sets[1].rpe).toBe(7.5);
  expect([minutes(early), minutes(late), late.day]).toEqual([72, 40, '2025-09-18']);
  expect(plan.skipped.map(({ line, reason }) => [line, reason])).toEqual([
    [8, 'Distance work is not tracked.'],
    [10, 'A weight of 9500 lb is beyond the limit.'],
    [11, '“4444.0” is not a number of reps from 1 to 999.'],
  ]);
});

test('Strong from 2017 names its unit and counts from 0', async () => {
  expect(outline(await planFor(fixture('strong-2017.csv')))).toEqual([
    'front-squat.barbell: 5@60, 3@67.5',
  ]);
});

test('Strong in German, where help with no weight never passes for unassisted', async () => {
  const plan = await planFor(fixture('strong-german.csv'), { unit: 'kg' });
  expect(outline(plan)).toEqual([
    'pull-up.standard: 6@-30',
    'chin-up.band-assisted: 9',
    'Wandsitzen: 55s',
  ]);
  expect(plan.exercises).toMatchObject([{ type: 'hold', builtIn: false }]);
  expect(plan.skipped).toEqual([]);
});

test('Strong in French, where only a letter before the numbered sets is a warm-up', async () => {
  expect(outline(await planFor(fixture('strong-french.csv'), { unit: 'kg' }))).toEqual([
    'dip.standard: warmup 5, 8@12.5, 6@12.5',
  ]);
});

test('Strong on Android has a unit on each row, and lines are counted inside quotes', async () => {
  const plan = await planFor(fixture('strong-android.csv'));
  expect(outline(plan)).toEqual([
    'hip-thrust.barbell: 10@80',
    'unspecified: 25s',
    'hip-thrust.barbell: 8@83.9',
  ]);
  expect(plan.skipped).toEqual([
    { line: 6, name: 'Hollow Hold', reason: 'It has no reps or time.' },
  ]);
});

test('Strong 6, with weights that include the body and a workout left running', async () => {
  const file = fixture('strong-6.csv');
  expect(await planFor(file)).toEqual({ about: 'weightsIncludeBody', names: ['Chest Dip'] });
  expect(await planFor(file, { weightsIncludeBody: true })).toEqual({ about: 'bodyWeightKg' });

  const plan = await planFor(file, { weightsIncludeBody: true, bodyWeightKg: 68 });
  expect(outline(plan)).toEqual([
    'dip.standard: warmup 6@0, 7@15, failure 4@15',
    'shrug.dumbbell: 12@22.68',
  ]);
  expect(plan.sessions[0].blocks[0].note).toBe('Lean forward');
  expect(minutes(plan.sessions[0])).toBe(0);

  const bodyWeights = [{ day: '2026-01-01', weightKg: 70 }];
  const logged = await planFor(file, { weightsIncludeBody: true }, { bodyWeights });
  expect(outline(logged)[0]).toContain('7@13');
  expect(outline(await planFor(file, { weightsIncludeBody: false }))[0]).toContain('7@83');
});

test('Hevy, where superset 0 is a pair and a plancha is no planche', async () => {
  const plan = await planFor(fixture('hevy.csv'));
  expect(outline(plan)).toEqual([
    'Plancha: 40s',
    'pull-up.standard: 8@4.5, 8@4.5, drop 9@2.3',
    'push-up.diamond: warmup 10',
  ]);
  const { day, notes, blocks } = plan.sessions[1];
  expect([day, notes, blocks[0].note]).toEqual(['2025-08-21', 'Con Inés', 'Agarre ancho']);
  expect(blocks.map(({ groupId }) => groupId)).toEqual(['g0', 'g0']);
});

test('FitNotes on Android gathers alternating rows, and an inch mark swallows nothing', async () => {
  const plan = await planFor(fixture('fitnotes-android.csv'));
  expect(outline(plan)).toEqual([
    'Depth Drop 18": 5, 5',
    'push-up.standard: 12@10, 12@10',
    'bar-hang.dead-hang: 65s',
  ]);
  expect(plan.exercises).toMatchObject([{ type: 'reps', category: 'legs', usesBodyWeight: true }]);
});

test('FitNotes on iOS matches name and equipment together', async () => {
  const plan = await planFor(fixture('fitnotes-ios.csv'), { unit: 'kg' });
  expect(outline(plan)).toEqual([
    'overhead-press.barbell: warmup 10@20, failure 4@47.5',
    'overhead-press.dumbbell: 9@17.5',
    'push-up.standard: 20',
  ]);
  expect(plan.sessions).toMatchObject([
    { bodyWeightKg: 81.2, startedAt: Date.UTC(2025, 5, 24, 11, 30) },
  ]);
  expect(plan.sessions[0].blocks[1].sets[0].rpe).toBe(8);
  expect(plan.skipped).toMatchObject([{ line: 5, reason: 'The set was never done.' }]);
});

test.each([
  ['8120', undefined, null],
  ['179', undefined, null],
  ['179', 80, 81.2],
])('a body weight of %s with no unit, beside a known %s, is %s', async (written, given, kg) => {
  const file = fixture('fitnotes-ios.csv').replaceAll('81,2', written);
  const plan = await planFor(file, { unit: 'kg', bodyWeightKg: given });
  expect(plan.sessions[0].bodyWeightKg).toBe(kg);
});

test('a hand-kept spreadsheet', async () => {
  const plan = await planFor(fixture('spreadsheet.csv'));
  expect(outline(plan)).toEqual([
    'chin-up.standard: 7@2.5, 6@2.5, 6@2.5',
    'squat.full: 20, 20',
    'Wall sit: 45s, 45s',
    'ring-dip.standard: 4@-10, 4@-10, 4@-10',
    'Wall sit: 50s',
  ]);
  expect(plan.sessions.map(({ day }) => day)).toEqual(['2026-03-17', '2026-03-21']);
});

test('an app’s exercise may be called as a total or a heading is', async () => {
  const rows = ['Total', 'Exercise Name'].map((name) => `2026-03-01 09:00:00,${name},1,5\n`);
  const plan = await planFor(`Date,Exercise Name,Set Order,Reps\n${rows.join('')}`);
  expect(outline(plan)).toEqual(['Total: 5', 'Exercise Name: 5']);
});
