import { block, DAY, reps, routine, workout } from '../support/workouts';
import { expect, test } from './support/fixtures';
import { checkbox, chooseFromMenu, exercise, field, heading, logSet } from './support/steps';
import { startingWith, tap, text } from './support/steps';

test('a fresh install logs a set of a starter programme in five taps', async ({
  page,
  preview,
}) => {
  await preview.open();
  await tap(
    page,
    'Start Workout',
    startingWith('Starter programmes'),
    startingWith('Foundations'),
    'Start',
  );
  await logSet(exercise(page, 'Bar hang (dead hang)'), 'Set 1');
  await expect(text(page, '1 of 27 sets')).toBeVisible();
});

test('an accepted target masters a step, and Summary moves the routine on', async ({
  page,
  preview,
}) => {
  const plan = routine([
    { variationId: 'push-up.wall', targetReps: 5, targetRepsMax: 8, restSec: 0 },
    { variationId: 'lunge.standard', targetReps: 5 },
  ]);
  const sevens = [block('push-up.wall', [reps(8), reps(7), reps(7)])];
  const earlier = workout(sevens, { sourceRoutineId: plan.id, startedAt: Date.now() - DAY });
  await preview.open();
  await preview.loadSample({ routines: [plan], sessions: [earlier] });
  await tap(page, plan.name);
  await chooseFromMenu(exercise(page, 'Lunge'), 'Lunge', 'Remove exercise');

  const pushUp = exercise(page, 'Push-up (wall)');
  const target = pushUp.getByLabel(/today’s target/i);
  await expect(target).toContainText('In reach: masters Push-up step 1');
  await expect(field(pushUp, 'Set 2 reps')).toHaveValue('7');
  const { height } = await target.boundingBox();
  await target.click();
  await expect(field(pushUp, 'Set 2 reps')).toHaveValue('8');
  for (const set of ['Set 1', 'Set 2', 'Set 3']) await logSet(pushUp, set);
  await expect(target).toHaveAccessibleName(/, met:/);
  expect((await target.boundingBox()).height).toBe(height);

  await tap(page, 'Finish', 'Move up', 'Update routine', 'Done', plan.name);
  await expect(exercise(page, 'Push-up (incline)')).toContainText('3 × 5–8');
  await expect(page.getByRole('group')).toHaveCount(1);
});

test('the builder says what equipment a goal lacks, and drafts into the editor', async ({
  page,
  preview,
}) => {
  const goal = { skillId: 'pull-up', goal: { createdAt: 0, archived: false }, decisions: {} };
  await preview.open();
  await preview.loadSample({ skillProgress: [goal] });
  await tap(page, 'Routines', startingWith('Build a routine from my goals'));
  await checkbox(page, 'Pull-up bar').uncheck();
  await expect(text(page, 'Pull-up cannot be trained with this equipment')).toBeVisible();

  await checkbox(page, 'Rings').check();
  await tap(page, 'Draft routine');
  await expect(exercise(page, 'Australian pull-up (upright)')).toContainText(
    'Pull-up rests on this.',
  );
  await tap(page, 'Back', 'Keep editing', 'Save');
  await expect(heading(page, 'Routines')).toBeVisible();
  await expect(exercise(page, 'Pull-up')).toContainText('Due');
});
