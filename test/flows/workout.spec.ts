import { block, DAY, reps, workout } from '../support/workouts';
import { expect, test } from './support/fixtures';
import {
  addExercise,
  button,
  checkbox,
  exercise,
  field,
  heading,
  logSet,
  sheet,
  tap,
  text,
  visit,
} from './support/steps';

test.use({ contextOptions: { reducedMotion: 'no-preference' } });

const NEGATIVE = 'Pull-up (negative)';
const yesterday = (blocks) => workout(blocks, { title: 'Earlier', startedAt: Date.now() - DAY });

async function startWithNegatives(page) {
  await tap(page, 'Start Workout', 'Empty session');
  return addExercise(page, NEGATIVE);
}

test('check 1: a fresh install shows the empty states', async ({ page, preview }) => {
  await preview.open();
  await expect(heading(page, 'No workouts yet')).toBeVisible();
  await expect(button(page, 'Start Workout')).toBeVisible();
  await expect(button(page, 'Browse Skills')).toBeVisible();
  await visit(page, 'History');
  await expect(heading(page, /^No workouts/)).toBeVisible();
  await tap(page, 'Back', 'Stats');
  await expect(text(page, 'Log at least two sessions with this exercise')).toBeVisible();
});

test('check 4: a ticked set is saved and starts a 90 s rest', async ({ page, preview }) => {
  await preview.open({ stoppedAt: Date.now() });
  await logSet(await startWithNegatives(page), 'Set 1', { reps: 5 });
  await expect(page.getByRole('timer')).toHaveText(/^1:30\s*of 1:30 rest$/);

  await page.reload();
  await tap(page, '+15 s');
  await expect(page.getByRole('timer')).toContainText('of 1:45 rest');
  await tap(page, 'Skip rest');
  await expect(field(page, 'Set 1 reps')).toHaveValue('5');
  await expect(checkbox(page, 'Set 1 done')).toBeChecked();
  await expect.poll(preview.pendingAlert).toBeNull();
});

test('check 5: the minimised timer counts down and vibrates at zero', async ({ page, preview }) => {
  await preview.open({ stoppedAt: Date.now() });
  const negatives = await startWithNegatives(page);
  await logSet(negatives, 'Set 1', { reps: 5 });
  await tap(page, 'Minimise', 'Add set');
  await logSet(negatives, 'Set 2');
  await expect(checkbox(page, 'Set 2 done')).toBeChecked();

  const pill = button(page, 'Expand rest timer');
  await preview.advanceClock(70_000);
  await expect(pill).toHaveText('0:20');
  expect(await preview.events('vibration')).toEqual([]);
  await preview.advanceClock(20_000);
  await expect(pill).toBeHidden();
  await expect(page.getByRole('status')).toContainText('Rest is over');
  expect(await preview.events('vibration')).toHaveLength(1);
});

async function beatFiveNegatives({ page, preview }) {
  await preview.open();
  await preview.loadSample({
    sessions: [yesterday([block('pull-up.negative', [reps(5)])])],
    bodyWeights: [{ day: '2020-01-01', weightKg: 70 }],
  });
  await tap(page, 'Start Workout', 'Empty session');
  await logSet(await addExercise(page, 'Pull-up'), 'Set 1', { reps: 3 });
  await tap(page, 'Minimise');
  await expect(page.getByRole('status')).toHaveText('');
  await logSet(await addExercise(page, NEGATIVE), 'Set 1', { reps: 6 });
  await expect(page.getByRole('status')).toContainText('6 reps at body weight, was 5 reps');
}

test('check 6: records are kept for each variation', async ({ page, preview }) => {
  await beatFiveNegatives({ page, preview });
  await expect(button(exercise(page, NEGATIVE), /Record\. Most reps/)).toBeVisible();
  await expect(button(exercise(page, 'Pull-up'), /Record/)).toBeHidden();
  await tap(page, 'Finish');
  await expect(text(page, '630 kg')).toBeVisible();
  await expect(text(page, /^was /)).toHaveText(['was 5 reps']);
});

test('check 7: deleting the session takes its record back', async ({ page, preview }) => {
  await beatFiveNegatives({ page, preview });
  await tap(page, 'Finish', 'Done');
  await visit(page, 'History');
  await tap(page, /workout Today/, 'Delete');
  await tap(sheet(page), 'Delete');
  await expect(heading(page, 'History')).toBeVisible();
  await tap(page, 'Back');
  await expect(heading(page, 'New records')).toBeHidden();

  await tap(page, 'Repeat Earlier');
  await logSet(page, 'Set 1', { reps: 6 });
  await expect(page.getByRole('status')).toContainText('was 5 reps');
});

test('check 8: a clone has the same exercises and set counts, none done', async ({
  page,
  preview,
}) => {
  const sets = (count) => Array(count).fill(reps(8));
  const blocks = [
    block('pull-up.standard', sets(3)),
    block('dip.standard', sets(2)),
    block('push-up.standard', sets(1)),
  ];
  await preview.open();
  await preview.loadSample({ sessions: [yesterday(blocks)] });
  await visit(page, 'History');
  await tap(page, /^Earlier/, 'Clone');
  for (const [name, count] of Object.entries({ 'Pull-up': 3, Dip: 2, 'Push-up': 1 })) {
    await expect(exercise(page, name).getByRole('checkbox')).toHaveCount(count);
  }
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(0);
});

test('check 12: a session resumes after the browser is killed', async ({ launchKillable }) => {
  const first = await launchKillable();
  await first.preview.open();
  const negatives = await startWithNegatives(first.page);
  await logSet(negatives, 'Set 1', { reps: 5 });
  await tap(first.page, 'Minimise', 'Add set');
  await logSet(negatives, 'Set 2', { reps: 4 });
  await expect(checkbox(negatives, 'Set 2 done')).toBeChecked();
  await first.kill();

  const { page, preview } = await launchKillable();
  await preview.open();
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(2);
  await expect(field(page, 'Set 1 reps')).toHaveValue('5');
  await expect(field(page, 'Set 2 reps')).toHaveValue('4');
  await expect(button(page, 'Expand rest timer')).toBeVisible();
  await tap(page, 'Back');
  await expect(button(page, /^Resume/)).toBeVisible();
});
