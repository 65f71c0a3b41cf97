import { block, DAY, reps, routine, workout } from '../support/workouts';
import { expect, test } from './support/fixtures';
import {
  addExercise,
  button,
  checkbox,
  control,
  exercise,
  field,
  heading,
  logSet,
  pickExercise,
  sheet,
  startingWith,
  tap,
  text,
} from './support/steps';

const ROW = 'Australian pull-up';
const step = (page, number) => control(page, 'group', `Step ${number}`);
const mastered = (page, number) => checkbox(page, `Step ${number} mastered`);

async function findSkill(page, name) {
  await page.getByRole('searchbox').fill(name);
  await tap(page, startingWith(`${name} step`));
  await expect(step(page, 1)).toBeVisible();
}

async function openSkill(page, name) {
  await tap(page, 'Skills');
  await findSkill(page, name);
}

async function beginSkill(page, name, firstStep) {
  await tap(page, 'Create');
  await field(page, 'Name').fill(name);
  await tap(page, 'Add step');
  await pickExercise(page, firstStep);
}

async function askForPrerequisite(page, name) {
  await tap(page, 'Add prerequisite');
  await sheet(page).getByRole('searchbox').fill(name);
  await tap(sheet(page), name);
}

test('check 2: a goal shows on Home at step 0, with its prerequisites unmet', async ({
  page,
  preview,
}) => {
  await preview.open();
  await openSkill(page, 'Handstand');
  await tap(page, 'Set as Goal', 'Back', 'Back', /^Handstand step 0 of 7/);
  await expect(button(page, /met$/)).toHaveText([
    /^Plank.*unmet/,
    /^Hollow.*unmet/,
    /^Push-up.*unmet/,
  ]);

  await tap(page, 'Skill options', /^Remove goal/, 'Back');
  await expect(heading(page, 'No workouts yet')).toBeVisible();
  await expect(heading(page, 'Goals')).toBeHidden();
});

test('check 3: Import into Routine appends the first two steps', async ({ page, preview }) => {
  await preview.open();
  await preview.loadSample({ routines: [routine([{ variationId: 'pull-up.standard' }])] });
  await openSkill(page, 'Front lever');
  await tap(page, 'Import into Routine', /^Pull day/, 'Open');
  await expect(exercise(page, /Pull-up|Front lever/)).toHaveText([
    /Pull-up/,
    /tuck/i,
    /advanced tuck/i,
  ]);
  await expect(field(exercise(page, 'Front lever (tuck)'), /^Hold/)).toHaveValue('20');
});

test('check 9: three sets of 8 master the step, with the evidence', async ({ page, preview }) => {
  await preview.open();
  await openSkill(page, ROW);
  await tap(page, 'Set as Goal');
  await mastered(page, 3).click();
  await tap(page, 'Mark earlier steps too');
  await expect(mastered(page, 1)).toBeChecked();
  await tap(page, 'Back', 'Back', 'Start Workout', 'Empty session');

  const rows = await addExercise(page, ROW);
  await tap(rows, 'Add set', 'Add set');
  await expect(checkbox(rows, 'Set 3 done')).toBeVisible();
  await expect(rows).toContainText('Needs 3 × 8');
  const { height } = await rows.boundingBox();
  await logSet(rows, 'Set 1', { reps: 8 });
  await tap(page, 'Minimise');
  await expect(rows).toContainText('Today 8 of 3 × 8');
  await logSet(rows, 'Set 2', { reps: 8 });
  await logSet(rows, 'Set 3', { reps: 8 });
  await expect(rows).toContainText(`Finishing masters step 4 of ${ROW}`);
  expect(await rows.boundingBox()).toMatchObject({ height });

  await tap(page, 'Finish', /step 4 of 5 8, 8, 8 reps/);
  await expect(step(page, 4)).toContainText('mastered (auto)');
  await tap(page, 'Earned with 8, 8, 8 reps');
  await expect(button(page, 'Clone')).toBeVisible();
});

test('assisted pull-ups master nothing, and the step says why', async ({ page, preview }) => {
  const assisted = block('pull-up.standard', [reps(8, -30), reps(8, -30), reps(8, -30)]);
  await preview.open();
  await preview.loadSample({ sessions: [workout([assisted], { startedAt: Date.now() - DAY })] });
  await openSkill(page, 'Pull-up');
  await expect(text(page, 'step 0 of 6')).toBeVisible();
  await mastered(page, 4).click();
  await tap(page, 'Only this step');
  await expect(step(page, 5)).toContainText('3 sets did not count: assisted');
  await expect(mastered(page, 3)).not.toBeChecked();
  await mastered(page, 4).click();
  await expect(text(page, 'step 0 of 6')).toBeVisible();
});

test('two taps place an athlete in a skill and all beneath it, with Undo', async ({
  page,
  preview,
}) => {
  await preview.open();
  await openSkill(page, 'Front lever');
  await tap(page, 'I can already do this', /^Straddle/);
  await expect(text(page, 'step 3 of 5')).toBeVisible();
  await expect(button(page, / met$/)).toHaveCount(4);
  await tap(page, 'Undo');
  await expect(button(page, / unmet$/)).toHaveCount(4);

  await tap(page, 'I can already do this', /^Tuck/, 'Path map');
  await expect(button(page, 'Front lever, 1 of 5 needed steps, to train now')).toBeVisible();
  await tap(page, 'Skin the cat, 3 of 3 needed steps, done');
  await expect(heading(page, 'Skin the cat')).toBeVisible();
});

test('a user-made skill goes from creation to an achieved goal', async ({ page, preview }) => {
  await preview.open();
  await preview.loadSample({ bodyWeights: [{ day: '2020-01-01', weightKg: 80 }] });
  await tap(page, 'Skills');
  await beginSkill(page, 'Heavy dip', 'Dip');
  await tap(page, /^1\. Dip/);
  await field(page, 'Sets').fill('1');
  await field(page, 'Reps').fill('5');
  await field(page, /^Added weight/).fill('25');
  await tap(page, 'Done', 'Add step');
  await pickExercise(page, 'Push-up');
  await tap(page, 'Step 2 options', 'Move up', 'Back', 'Keep editing', 'Save');
  await expect(step(page, 2)).toContainText('1 × 5 at +25% body weight');

  await tap(page, 'Set as Goal', 'Back', 'Back');
  await expect(button(page, /^Heavy dip step 0 of 2/)).toBeVisible();
  await tap(page, 'Start Workout', 'Empty session');
  await logSet(await addExercise(page, 'Dip'), 'Set 1', { weight: 20, reps: 5 });
  await tap(page, 'Skip rest', 'Finish');
  await expect(button(page, 'Goal achieved Heavy dip')).toBeVisible();
});

test('the editor refuses an empty skill, and names a cycle', async ({ page, preview }) => {
  await preview.open();
  await tap(page, 'Skills', 'Create', 'Save');
  await expect(page.getByRole('alert')).toHaveText(['Enter a name.', 'Add at least one step.']);
  await field(page, 'Name').fill('planche');
  await expect(text(page, '“Planche” already exists')).toBeVisible();
  await tap(page, 'Back', 'Discard changes');

  await beginSkill(page, 'Hen', 'Dip');
  await tap(page, 'Save', 'Skill options', /^Duplicate to edit/);
  await field(page, 'Name').fill('Egg');
  await askForPrerequisite(page, 'Hen');
  await tap(sheet(page), /^Dip/);
  await tap(page, 'Save', 'Dip 3 × 8 unmet', 'Skill options', 'Edit');
  await askForPrerequisite(page, 'Egg');
  await expect(page.getByRole('alert')).toContainText('Hen needs Egg, which needs Hen.');

  await tap(page, 'OK', 'Close', 'Back', 'Skill options', 'Delete');
  await expect(sheet(page)).toContainText('kept as a prerequisite of Egg');
  await tap(page, 'Delete');
  await expect(button(page, 'Dip 3 × 8 unmet')).toBeVisible();
});
