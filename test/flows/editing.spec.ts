import { block, DAY, HOUR, reps, workout } from '../support/workouts';
import { expect, test } from './support/fixtures';
import {
  addExercise,
  button,
  checkbox,
  chooseFromMenu,
  control,
  exercise,
  field,
  heading,
  logSet,
  sheet,
  tap,
  text,
} from './support/steps';

const NOW = new Date(2026, 5, 17, 12).getTime();
const SQUAT = 'Back squat (barbell)';

test.beforeEach(async ({ preview }) => {
  const blocks = [
    block('back-squat.barbell', [reps(5, 100), reps(4, 100)]),
    block('dip.standard', [reps(8)]),
  ];
  await preview.open({ now: NOW });
  await preview.loadSample({
    sessions: [workout(blocks, { title: 'Legs', startedAt: NOW - DAY })],
  });
});

/** Keeps statements from the database, as a slow disk would, until the result is called. */
async function holdWrites(page) {
  await page.evaluate(() => {
    const { postMessage } = Worker.prototype;
    const held = [];
    Worker.prototype.postMessage = function (...message) {
      held.push(() => postMessage.apply(this, message));
    };
    window.releaseWrites = () => {
      Worker.prototype.postMessage = postMessage;
      for (const send of held) send();
    };
  });
  return () => page.evaluate(() => window.releaseWrites());
}

test('numbers are stored as typed, and one out of range is taken back', async ({ page }) => {
  await tap(page, 'Repeat Legs');
  const [squats, dips] = [exercise(page, SQUAT), exercise(page, 'Dip')];
  for (const typed of ['6', '60', '600']) await field(squats, 'Set 1 weight').fill(typed);
  await logSet(squats, 'Set 1');
  await expect(page.getByRole('alert')).toHaveText('Enter a number from 0 to 500 kg.');
  await tap(squats, 'Add set');
  await field(squats, 'Set 2 weight').fill('12,5');
  await tap(page, '+2.5 kg', 'Fill down', 'One rep more, set 2');
  const release = await holdWrites(page);
  await field(dips, 'Set 1 weight').fill('20');
  await tap(page, '± Assisted');
  await release();
  await logSet(dips, 'Set 1', { reps: '' });
  await expect(dips.getByRole('alert')).toContainText('at least 1 rep');
  // A field that was left shows what is stored, so the writes are through.
  await expect(field(dips, 'Set 1 weight')).toHaveValue('−20');

  await page.reload();
  await expect(field(squats, 'Set 1 weight')).toHaveValue('100');
  await expect(field(squats, 'Set 2 weight')).toHaveValue('15');
  await expect(field(squats, 'Set 3 weight')).toHaveValue('15');
  await expect(checkbox(squats, 'Set 1 done')).not.toBeChecked();
  await expect(field(squats, 'Set 2 reps')).toHaveValue('5');
  await expect(field(dips, 'Set 1 weight')).toHaveValue('−20');
});

test('a session can be rearranged, with Undo, and is finished with its open sets named', async ({
  page,
  preview,
}) => {
  await tap(page, 'Repeat Legs');
  const [squats, dips] = [exercise(page, SQUAT), exercise(page, 'Dip')];
  await chooseFromMenu(squats, 'Set 1', 'Remove set');
  await expect(field(squats, 'Set 1 reps')).toHaveValue('4');
  await tap(page, 'Undo');
  await expect(field(squats, 'Set 1 reps')).toHaveValue('5');
  await chooseFromMenu(dips, 'Dip', 'Remove exercise');
  await tap(page, 'Undo');
  await chooseFromMenu(dips, 'Dip', 'Move up');
  await expect(page.getByRole('group').first()).toHaveAccessibleName('Dip');
  await chooseFromMenu(dips, 'Dip', 'Rest', '3:00');
  await tap(page, 'Title and notes');
  await field(page, 'Title').fill('Park');
  await field(page, 'Notes').fill('Cold bars');
  await tap(page, 'Done');

  await logSet(dips, 'Set 1');
  await expect(page.getByRole('timer')).toContainText('of 3:00 rest');
  await expect(text(page, `${SQUAT} · set 1 of 2`)).toBeVisible();
  await preview.advanceClock(4 * HOUR);
  await tap(page, 'Finish');
  await expect(sheet(page)).toContainText(`${SQUAT}: set 1 and set 2`);
  await tap(page, 'Finish without them', /^At the last set/, 'Done', /^Park Today · \d+ s · 1 set/);
  await expect(text(page, 'Cold bars')).toBeVisible();
  await expect(text(page, 'Not done')).toHaveCount(2);
});

test('a past workout is edited as a draft, apart from the active one', async ({ page }) => {
  await tap(page, 'Repeat Legs', 'Back', /^Legs Yesterday/, 'Edit');
  const dipReps = field(exercise(page, 'Dip'), 'Set 1 reps');
  await dipReps.fill('11');
  await tap(page, 'Back', 'Discard changes');
  await expect(exercise(page, 'Dip')).toContainText('8 reps');
  await tap(page, 'Edit');
  await dipReps.fill('12');
  await tap(page, 'Save');
  await expect(exercise(page, 'Dip')).toContainText('12 reps');

  await tap(page, 'Clone', 'Resume');
  await expect(dipReps).toHaveValue('8');
  await expect(button(exercise(page, 'Dip'), /Previous 12/)).toBeVisible();
});

test('a past workout is logged with its own times and no timer', async ({ page, preview }) => {
  await tap(page, 'History', 'Log past workout', /^Tuesday 16 June/, 'Friday 12 June 2026');
  await field(page, 'Start time').fill('2330');
  await field(page, 'End time').fill('0:15');
  await tap(page, 'Done');
  await logSet(await addExercise(page, 'Dip'), 'Set 1', { reps: 6 });
  await expect(checkbox(page, 'Set 1 done')).toBeChecked();
  await tap(page, 'Save');
  await expect(button(page, /^Workout .*45 min · 1 set/)).toBeVisible();
  expect(await preview.events('alert-scheduled')).toEqual([]);
  await tap(page, /^Legs/);
  await expect(text(page, 'Most reps, was 6 reps')).toBeVisible();
});

test('Settings changes units, body weight and rest, and deletes all data', async ({
  page,
  preview,
}) => {
  await tap(page, 'Settings');
  await control(page, 'radio', 'lb').click();
  await field(page, 'Default rest (seconds)').fill('700');
  await field(page, 'Body weight (lb)').fill('165');
  await expect(page.getByRole('alert')).toContainText('0 to 600 s');
  await page.keyboard.press('Enter');
  await tap(page, 'Fill it in');
  await field(page, 'Default rest (seconds)').fill('120');
  await tap(page, 'Back', /^Legs Yesterday/);
  await expect(text(page, 'at 165 lb')).toBeVisible();
  await tap(page, 'Clone');
  await expect(field(exercise(page, SQUAT), 'Set 1 weight')).toHaveValue('220.5');
  await logSet(exercise(page, SQUAT), 'Set 1');
  await expect(page.getByRole('timer')).toContainText('of 2:00 rest');

  await tap(page, 'Minimise', 'Back', 'Settings', 'Delete all data');
  await expect(button(sheet(page), 'Delete all data')).toBeDisabled();
  await field(page, 'Type DELETE to confirm').fill('DELETE');
  await tap(sheet(page), 'Delete all data');
  await expect(heading(page, 'No workouts yet')).toBeVisible();
  await expect(button(page, /^Resume|rest timer/)).toHaveCount(0);
  expect(await preview.pendingAlert()).toBeNull();
});
