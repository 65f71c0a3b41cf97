import { block, DAY, reps, workout } from '../support/workouts';
import { expect, test } from './support/fixtures';
import {
  addExercise,
  button,
  checkbox,
  chooseFromMenu,
  control,
  exercise,
  field,
  logSet,
  sheet,
  tap,
  text,
} from './support/steps';

const GROUPS = [
  { 'Pull-up': 'pull-up.standard', 'Squat (full)': 'squat.full' },
  { Dip: 'dip.standard', 'Nordic curl': 'nordic-curl.standard' },
  { 'Australian pull-up': 'australian-pull-up.standard', 'Push-up': 'push-up.standard' },
  {
    'Ab wheel (kneeling)': 'ab-wheel.kneeling',
    'Hollow rock': 'hollow-rock.standard',
    'Arch raise': 'arch-raise.standard',
  },
];

/** Where a finger can land on it, once it is at rest and uncovered. Playwright's own click would scroll. */
function reachablePoint(element) {
  return new Promise((resolve) => {
    let lastY;
    requestAnimationFrame(function look() {
      const { left, top, width, height } = element.getBoundingClientRect();
      const [x, y] = [left + width / 2, top + height / 2];
      if (y === lastY && element.contains(document.elementFromPoint(x, y))) return resolve([x, y]);
      lastY = y;
      setTimeout(look, 80);
    });
  });
}

test('three pairs and a triplet take 27 taps, one Minimise and no scrolling', async ({
  page,
  preview,
}) => {
  const blocks = GROUPS.flatMap((group, index) =>
    Object.values(group).map((id) =>
      block(id, [reps(6), reps(6), reps(5)], { groupId: `g${index}` }),
    ),
  );
  await preview.open();
  await preview.loadSample({
    sessions: [workout(blocks, { title: 'Full body', startedAt: Date.now() - DAY })],
  });
  await tap(page, 'Repeat Full body');
  await expect(text(page, /^(Pair|Circuit)/)).toHaveText([/Pair/, /Pair/, /Pair/, /Circuit/]);

  const boxes = GROUPS.flatMap((group) =>
    [1, 2, 3].flatMap((round) =>
      Object.keys(group).map((name) => checkbox(exercise(page, name), `Set ${round} done`)),
    ),
  );
  for (const box of boxes) {
    await page.touchscreen.tap(...(await box.evaluate(reachablePoint)));
    if (box === boxes[0]) await tap(page, 'Minimise');
    await expect(box).toBeChecked();
  }
  await expect(text(page, '27 of 27 sets')).toBeVisible();
  await tap(page, 'Finish');
  await expect(button(page, 'Done')).toBeVisible();
  await expect(text(page, /^(Pair|Circuit)/)).toHaveCount(4);
});

test('a front-lever workout with timed and banded holds', async ({ page, preview }) => {
  const TUCK = 'Front lever (tuck)';
  const HARDER = 'Front lever (advanced tuck)';
  await preview.open({ stoppedAt: Date.now() });
  await tap(page, 'Start Workout', 'Empty session');
  const tuck = await addExercise(page, TUCK);
  await chooseFromMenu(tuck, TUCK, 'Notes');
  await field(page, 'Note for every time').fill('Rings at mark 12');
  await tap(page, 'Done', 'Add set', 'Time');
  await expect(text(page, 'Get ready')).toBeVisible();
  expect(await preview.isKeptAwake()).toBe(true);
  await preview.advanceClock(5000);
  await expect
    .poll(() => preview.events('beep'))
    .toContainEqual(expect.objectContaining({ beep: 'start' }));

  await preview.advanceClock(22_000);
  await page.reload();
  await tap(page, 'Stop the hold');
  await expect(page.getByRole('status')).toContainText(/20 s logged\s*22 s timed, less 2 s/);
  await tap(page, 'Minimise');
  await expect(checkbox(tuck, 'Set 1 done')).toBeChecked();

  await chooseFromMenu(tuck, TUCK, 'Harder');
  const harder = exercise(page, HARDER);
  await chooseFromMenu(harder, HARDER, 'Band', 'Add a band');
  await field(page, 'Name').fill('Thick green');
  await control(page, 'radio', 'Green').click();
  await field(page, 'Assistance (kg)').fill('25');
  await tap(page, 'Save');
  await expect(field(harder, 'Set 1 weight')).toHaveValue('−25');
  await expect(tuck.getByRole('checkbox')).toHaveCount(1);
  await logSet(harder, 'Set 1', { hold: 12 });
  await tap(page, 'Finish', 'Done', 'Settings', /^Bands/, /^Thick green/);
  await field(page, 'Name').fill('Worn out');
  await field(page, 'Assistance (kg)').fill('15');
  await tap(page, 'Save', 'Back', 'Back', /workout Today/);
  await expect(harder).toContainText(/−25 kg × 12 s\s*Thick green/);

  await tap(page, 'Clone');
  await expect(field(harder, 'Set 1 weight')).toHaveValue('−25');
  await expect(harder).toContainText('Thick green');
  await expect(tuck).toContainText('Rings at mark 12');
});

test('weighted pull-ups and squats in pounds, with warm-ups, plates, effort and sides', async ({
  page,
  preview,
}) => {
  const SQUAT = 'Back squat (barbell)';
  await preview.open();
  await tap(page, 'Settings');
  await control(page, 'radio', 'lb').click();
  await field(page, 'Body weight (lb)').fill('155');
  await tap(page, 'Back', 'Start Workout', 'Empty session');

  const pullUps = await addExercise(page, 'Pull-up');
  await chooseFromMenu(pullUps, 'Pull-up', 'Add warm-up');
  await logSet(pullUps, 'Warm-up 1', { reps: 10 });
  await tap(page, 'Minimise');
  await logSet(pullUps, 'Set 1', { weight: 70, reps: 4 });
  await chooseFromMenu(pullUps, 'Set 1', 'Effort (RPE)', '8.5');
  await chooseFromMenu(pullUps, 'Set 1', 'Plates');
  await expect(sheet(page)).toContainText('On the belt: 45 + 25 lb');
  await tap(page, 'Close');

  const squats = await addExercise(page, SQUAT);
  await logSet(squats, 'Set 1', { weight: 135, reps: 5 });
  await chooseFromMenu(squats, 'Set 1', 'Set kind', 'Warm-up');
  await tap(squats, 'Add set');
  await expect(squats.getByRole('checkbox')).toHaveCount(2);
  await logSet(squats, 'Set 1', { weight: 225, reps: 5 });
  await expect(checkbox(squats, 'Set 1 done')).toBeChecked();
  await chooseFromMenu(squats, 'Set 1', 'Plates');
  await expect(sheet(page)).toContainText('Each side: 45 + 45 lb');
  await tap(page, 'Close');

  const pistols = await addExercise(page, 'Pistol squat');
  await chooseFromMenu(pistols, 'Pistol squat', 'Left and right');
  await logSet(pistols, 'Set 1', { 'left reps': 3, 'right reps': 1 });
  await tap(page, 'Finish');
  await expect(text(page, '2,180 lb')).toBeVisible();
  await expect(pullUps).toContainText(/\+70 lb × 4 reps\s*RPE 8.5/);
  await expect(pistols).toContainText('L 3 / R 1');

  await tap(page, 'Done', /workout Today/, 'Edit');
  await expect(field(squats, 'Warm-up 1 weight')).toHaveValue('135');
  await expect(field(pistols, 'Set 1 left reps')).toHaveValue('3');
  await expect(pullUps).toContainText('RPE 8.5');
});
