import { block, DAY, reps, routine, workout } from '../support/workouts';
import { expect, test } from './support/fixtures';
import {
  addExercise,
  checkbox,
  chooseFromMenu,
  control,
  exercise,
  field,
  heading,
} from './support/steps';
import { pickExercise, sheet, startingWith, tap, text } from './support/steps';

const PULL_DAY = ['pull-up.standard', 'dip.standard', 'lunge.standard'];

const expectOrder = (page, names) =>
  expect
    .poll(() => page.getByRole('group').evaluateAll((all) => all.map((one) => one.ariaLabel)))
    .toEqual(names);

async function editPullDay({ page, preview }, variationIds = PULL_DAY) {
  const items = variationIds.map((variationId) => ({ variationId, targetReps: 5 }));
  await preview.open();
  await preview.loadSample({ routines: [routine(items)] });
  await tap(page, 'Routines', startingWith(`Pull day ${items.length} exercises`));
}

test('check 11: an empty name gets an inline error, and nothing is saved', async ({
  page,
  preview,
}) => {
  await preview.open();
  await tap(page, 'Routines', 'Create', 'Save');
  await expect(page.getByRole('alert')).toHaveText('Enter a name.');

  await field(page, 'Name').fill('   ');
  await tap(page, 'Save', 'Back', 'Keep editing');
  await expect(page.getByRole('alert')).toHaveText('Enter a name.');
  await tap(page, 'Back', 'Discard changes');
  await expect(heading(page, 'No routines yet')).toBeVisible();
});

test('a new routine is two taps from launch to its first logged set', async ({ page, preview }) => {
  await preview.open();
  await tap(page, 'Routines', 'Create');
  await field(page, 'Name').fill(' Bar work ');
  const pullUp = await addExercise(page, 'Pull-up');
  await field(pullUp, 'Reps').fill('6');
  await field(pullUp, 'Up to').fill('4');
  await field(pullUp, 'Weight (kg)').fill('12,5');
  await control(pullUp, 'radio', 'Assistance').click();
  await chooseFromMenu(await addExercise(page, 'Dip'), 'Dip', 'Move up');
  await tap(page, 'Save');
  await expect(pullUp.getByRole('alert')).toHaveText(
    'Up to: Enter 6 or more, or leave this empty.',
  );
  await field(pullUp, 'Up to').fill('9');
  await tap(page, 'Save');
  await expect(heading(page, 'Routines')).toBeVisible();

  await preview.open();
  await tap(page, 'Bar work');
  await checkbox(pullUp, 'Set 1 done').click();

  await tap(page, 'Minimise');
  await expect(checkbox(pullUp, 'Set 1 done')).toBeChecked();
  await expect(field(pullUp, 'Set 1 weight')).toHaveValue('−12.5');
  await expect(pullUp).toContainText('3 × 6–9');
  await expectOrder(page, ['Dip', 'Pull-up']);
});

test('a pointer drags an item of a scrolled list into a pair', async ({ page, preview }) => {
  await page.emulateMedia({ reducedMotion: 'no-preference' });
  // Reanimated reads that as it loads.
  await page.reload();
  const dragged = [...Array(4).fill('Crunch'), 'Dip', 'Pull-up', 'Lunge'];
  await editPullDay({ page, preview }, [...Array(4).fill('crunch.standard'), ...PULL_DAY]);
  await chooseFromMenu(exercise(page, 'Dip'), 'Dip', 'Pair with next');
  const handle = exercise(page, 'Pull-up').getByTestId('drag-handle');
  await handle.hover();
  const { x } = await handle.boundingBox();
  const { y } = await exercise(page, 'Dip').boundingBox();
  await page.mouse.down();
  await expect(exercise(page, 'Dip')).toHaveCSS('pointer-events', 'none');
  await page.mouse.move(x + 22, y + 50, { steps: 20 });
  await page.mouse.up();
  await expectOrder(page, dragged);

  await tap(page, 'Save', 'Start');
  await expect(heading(page, 'Pull day')).toBeVisible();
  await expectOrder(page, dragged);
  await expect(text(page, /^Circuit/)).toBeVisible();
});

test('replacing and removing can be undone, and deleting asks first', async ({ page, preview }) => {
  await editPullDay({ page, preview });
  await field(exercise(page, 'Dip'), 'Sets').fill('4');
  await chooseFromMenu(exercise(page, 'Dip'), 'Dip', 'Replace');
  await pickExercise(page, 'Plank');
  await expect(field(exercise(page, 'Plank'), 'Hold (s)')).toBeVisible();
  await tap(page, 'Undo');
  await chooseFromMenu(exercise(page, 'Dip'), 'Dip', 'Remove exercise');
  await expectOrder(page, ['Pull-up', 'Lunge']);
  await field(exercise(page, 'Lunge'), 'Sets').fill('2');
  await tap(page, 'Undo');
  await expect(field(exercise(page, 'Dip'), 'Sets')).toHaveValue('4');
  await expect(field(exercise(page, 'Lunge'), 'Sets')).toHaveValue('2');

  await tap(page, 'Save', 'Pull day options', 'Duplicate', startingWith('Pull day 3'), 'Delete');
  await expect(sheet(page)).toContainText('Delete Pull day?');
  await tap(sheet(page), 'Delete');
  await expectOrder(page, ['Pull day copy']);
});

test('a workout saved as a routine shows what it keeps', async ({ page, preview }) => {
  const banded = reps(6, -15, { band: { name: 'Thin red', colour: 'red' } });
  const blocks = [
    block('pull-up.standard', [reps(3, null, { kind: 'warmup' }), banded], { groupId: 'pair' }),
    block('lunge.standard', [reps(7, null, { sides: { left: 8, right: 7 } })], { groupId: 'pair' }),
  ];
  await preview.open();
  await preview.loadSample({
    sessions: [workout(blocks, { title: 'Park', startedAt: Date.now() - DAY })],
  });
  await tap(page, startingWith('Park'), 'Save as routine');
  await expect(field(page, 'Name')).toHaveValue('Park');
  for (const kept of [/^Pair/, '1 warm-up', 'Band: Thin red', 'Left and right']) {
    await expect(text(page, kept)).toBeVisible();
  }
  await tap(page, 'Save', 'Start');
  await expect(field(page, 'Warm-up 1 reps')).toHaveValue('3');
  await expect(field(page, 'Set 1 left reps')).toHaveValue('8');
});
