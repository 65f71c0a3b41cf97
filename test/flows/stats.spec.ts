import { block, DAY, MINUTE, MONDAY_NOON, reps, workout } from '../support/workouts';
import { loadAxe } from './support/faults';
import { expect, test } from './support/fixtures';
import {
  addExercise,
  button,
  control,
  field,
  heading,
  logSet,
  pickExercise,
  sheet,
  tap,
  text,
  visit,
} from './support/steps';

const chart = (page) => page.getByRole('img', { name: /chart of/ });
const readout = (page, words) => page.getByRole('status').filter({ hasText: words });
const choose = (page, name) => control(page, 'radio', name).click();

const done = (title, agoMs, variationId, sets, more) =>
  workout([block(variationId, sets)], { title, startedAt: MONDAY_NOON - agoMs, ...more });

async function openWith(preview, sample) {
  await preview.open({ now: MONDAY_NOON });
  await preview.loadSample(sample);
}

/** The whole page, down to axe's minor findings. */
async function expectAccessible(page) {
  await loadAxe(page);
  const violations = await page.evaluate(
    async () => (await window.axe.run({ resultTypes: ['violations'] })).violations,
  );
  expect(violations).toEqual([]);
}

test('check 10: two sessions of a variation are two points of best reps', async ({
  page,
  preview,
}) => {
  const sessions = [
    done('First', DAY + 10 * MINUTE, 'pull-up.negative', [reps(5)]),
    done('Second', DAY, 'pull-up.negative', [reps(6)]),
    ...[40, 50, 60].map((days) => done('Dips', days * DAY, 'dip.standard', [reps(8)])),
  ];
  await openWith(preview, { sessions });
  await tap(page, 'Stats');
  await choose(page, '4 weeks');
  await expect(text(page, 'All of this history lies outside the range.')).toBeVisible();

  await tap(page, /Change exercise/);
  await pickExercise(page, 'Pull-up (negative)');
  await choose(page, 'Best reps');
  await expect(chart(page)).toHaveAccessibleName(/^Best reps, line chart of 2 points/);
  const dots = chart(page).locator('circle');
  await expect(dots).toHaveCount(2);
  const [first, second] = [await dots.first().boundingBox(), await dots.last().boundingBox()];
  expect(second.x - first.x).toBeGreaterThan(44);
  expect(second.y).toBeLessThan(first.y);
  await expect(button(page, '14 Jun 6 reps Record')).toBeVisible();
  await expectAccessible(page);

  await page.touchscreen.tap(first.x, first.y);
  await expect(readout(page, '5 reps')).toBeVisible();
  await tap(page, 'Open workout');
  await expect(heading(page, 'First')).toBeVisible();
});

test('Stats asks for a missing body weight, which the log can move and delete', async ({
  page,
  preview,
}) => {
  const sessions = [9, 2].map((days) => done('Pull', days * DAY, 'pull-up.standard', [reps(6)]));
  await openWith(preview, { sessions });
  await tap(page, 'Stats');
  await choose(page, 'Estimated one-rep max');
  await tap(page, 'Add body weight');
  await field(page, 'Body weight (kg)').fill('80');
  await tap(page, 'Save', 'Fill it in');
  await expect(readout(page, '96 kg')).toBeVisible();

  await tap(page, 'Body weight', 'Log body weight');
  await field(page, 'Body weight (kg)').fill('81,5');
  await tap(page, 'Monday 15 June', 'Monday 1 June 2026', 'Save');
  await expect(chart(page)).toHaveAccessibleName(/from 81.5 kg \(1 Jun\) to 80 kg \(15 Jun\)/);
  await tap(page, /^1 Jun/);
  await field(page, 'Body weight (kg)').fill('82');
  await tap(page, 'Monday 1 June', 'Wednesday 3 June 2026', 'Save', 'Delete 15 Jun', 'Delete');
  await expect(chart(page)).toHaveAccessibleName(/of 1 point, at 82 kg \(3 Jun\)/);
  await tap(page, 'Back');
  await expect(readout(page, '96 kg')).toBeVisible();
  await tap(page, 'Back', 'Settings');
  await expect(field(page, 'Body weight (kg)')).toHaveValue('82');
});

test('History is searched, and its calendar opens and logs workouts', async ({ page, preview }) => {
  const sessions = [
    done('Park', 3 * DAY, 'pull-up.standard', [reps(5)]),
    done('Garage', 400 * DAY, 'dip.standard', [reps(8)], { notes: 'Sore elbow' }),
  ];
  const bodyWeights = [
    { day: '2026-06-01', weightKg: 82 },
    { day: '2026-06-14', weightKg: 80 },
  ];
  await openWith(preview, { sessions, bodyWeights });
  await visit(page, 'History');
  const rows = button(page, /^(Park|Garage) /);
  for (const [query, found] of [
    ['pullups', [/Park/]],
    ['elbow', [/Sore elbow/]],
    ['burpee', []],
  ]) {
    await page.getByRole('searchbox').fill(query);
    await expect(rows).toHaveText(found);
  }
  await expect(heading(page, 'No workout matches')).toBeVisible();

  await tap(page, 'Calendar', 'Friday 12 June 2026, trained');
  await tap(sheet(page), /^Park/);
  await expect(heading(page, 'Park')).toBeVisible();
  await tap(page, 'Back', 'Wednesday 10 June 2026', 'Log past workout');
  await expect(button(page, /^Wednesday 10 June/)).toBeVisible();
  await logSet(await addExercise(page, 'Dip'), 'Set 1', { reps: 9 });
  await tap(page, 'Save', /^Workout /);
  await expect(text(page, /at 82 kg/)).toBeVisible();
});

test('History scrolls back to the first workout', async ({ page, preview }) => {
  const sessions = Array.from({ length: 20 }, (_, at) =>
    done(`Workout ${20 - at}`, (1 + at * 31) * DAY, 'dip.standard', [reps(8)]),
  );
  await openWith(preview, { sessions });
  await visit(page, 'History');
  await button(page, /^Workout 20 /).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(button(page, /^Workout 1 /)).toBeVisible({ timeout: 100 });
  }).toPass({ intervals: [50] });
});

test('the overview, the records and a skill’s journey are a tap from Stats', async ({
  page,
  preview,
}) => {
  await openWith(preview, { workouts: 150, seed: 1 });
  await tap(page, 'Stats');
  await choose(page, 'All');
  await expect(chart(page)).toHaveAccessibleName(/150 points/);

  await tap(page, 'Weekly overview');
  await choose(page, '4 weeks');
  await expect(chart(page)).toHaveAccessibleName(/^Sets, bar chart of 4 bars/);
  await expect(text(page, /pull sets for each push set/)).toBeVisible();

  await tap(page, 'Back', 'Records');
  await button(control(page, 'group', 'Pull-up'), /^\+[\d.]+ kg \d+ reps/)
    .first()
    .click();
  await expect(button(page, 'Clone')).toBeVisible();

  await tap(page, 'Back', 'Back', 'Skill journeys', /^Front lever Goal/);
  await expect(chart(page)).toHaveAccessibleName(
    /^Skill journey, line chart of 50 points, from Step 1/,
  );
  await expectAccessible(page);
  await tap(page, /^1\. Tuck/);
  await expect(chart(page)).toHaveAccessibleName(/^Best hold/);
});
