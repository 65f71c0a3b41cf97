import { expect, test } from './support/fixtures';
import {
  button,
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

async function choosePhoto(page, label, buffer) {
  const chooser = page.waitForEvent('filechooser');
  await tap(page, label);
  await (await chooser).setFiles({ name: 'photo.png', mimeType: 'image/png', buffer });
}

const photoFolder = (page) =>
  page.evaluateHandle(async () =>
    (await navigator.storage.getDirectory()).getDirectoryHandle('photos', { create: true }),
  );

const storedPhotos = async (page) =>
  (await photoFolder(page)).evaluate((folder) => Array.fromAsync(folder.keys()));

const picture = (page, width) =>
  page.screenshot({ clip: { x: 0, y: 0, width, height: 90 }, scale: 'css' });

const expectPhoto = (page, name, width) =>
  expect(control(page, 'img', name).locator('img')).toHaveJSProperty('naturalWidth', width);

test('an exercise keeps exactly the photo that was saved with it', async ({ page, preview }) => {
  await preview.open({ permissions: { photos: 'denied' } });
  await tap(page, 'Exercises', 'Create');
  await field(page, 'Name').fill('pullups');
  await tap(page, 'Save', 'Choose photo');
  await expect(page.getByRole('alert')).toHaveText([
    /“Pull-up” already exists/,
    /Allow photo access/,
  ]);

  await preview.setPermissions({ photos: 'granted' });
  await field(page, 'Name').fill('Towel climb');
  await choosePhoto(page, 'Choose photo', await picture(page, 100));
  await choosePhoto(page, 'Replace photo', Buffer.from('not a picture'));
  await expect(page.getByRole('alert')).toHaveText(/could not be read/);
  await tap(page, 'Save');
  await expectPhoto(page, 'Photo of Towel climb', 100);

  for (const [width, leave, kept] of [
    [150, ['Back', 'Discard changes'], 100],
    [200, ['Save'], 200],
  ]) {
    await tap(page, 'Edit');
    await choosePhoto(page, 'Replace photo', await picture(page, width));
    await expectPhoto(page, 'Chosen photo', width);
    await tap(page, ...leave);
    await expectPhoto(page, 'Photo of Towel climb', kept);
    await expect.poll(() => storedPhotos(page)).toHaveLength(1);
  }

  await (
    await photoFolder(page)
  ).evaluate(async (folder) => {
    for await (const file of folder.values()) await (await file.createWritable()).close();
  });
  await preview.open();
  await tap(page, 'Exercises');
  await pickExercise(page, 'Towel climb');
  await expect(control(page, 'img', 'Photo unavailable')).toBeVisible();

  await tap(page, 'Delete');
  await tap(sheet(page), 'Delete');
  await expect(heading(page, 'No exercise matches')).toBeVisible();
  expect(await storedPhotos(page)).toEqual([]);
});

test('an exercise created in the picker joins the workout, which then keeps it', async ({
  page,
  preview,
}) => {
  await preview.open();
  await tap(page, 'Start Workout', startingWith('Empty session'), 'Add exercise');
  await page.getByRole('searchbox').fill('towel climb');
  await tap(page, 'Create “towel climb”', 'Save');
  const block = exercise(page, 'Towel climb');
  await logSet(block, 'Set 1', { reps: 6 });
  await tap(page, 'Skip rest');

  await block.getByText('Towel climb').click();
  await expect(button(page, /^6 reps at body weight.*Baseline/)).toBeVisible();
  await expect(button(page, 'This workout 6 reps')).toBeVisible();
  await tap(page, 'Add body weight');
  await sheet(page).getByRole('textbox').fill('100');
  await tap(page, 'Save', 'Fill it in');
  await expect(button(page, /^120 \w+ Estimated one-rep max/)).toBeVisible();

  await tap(page, 'Edit');
  await control(page, 'radio', 'Hold').click();
  await expect(page.getByRole('alert')).toHaveText(/It has logged sets/);
  await tap(page, 'Back', 'Delete', 'Archive');
  await expect(block).toBeVisible();

  await tap(page, 'Back', 'Exercises', 'Archived', 'Bring back Towel climb', 'Back');
  await control(page, 'checkbox', 'Yours').click();
  await expect(button(page, startingWith('Towel climb'))).toBeVisible();
});

test('a bundled exercise takes a variation, and its copy keeps the figures', async ({
  page,
  preview,
}) => {
  await page.emulateMedia({ reducedMotion: 'no-preference' });
  await preview.open();
  await preview.loadSample('twelve-weeks');
  await tap(page, 'Exercises', 'Any equipment');
  await control(page, 'radio', 'Barbell').click();
  await page.getByRole('searchbox').fill('pullups');
  await tap(page, 'Clear filters', startingWith('Pull-up'));
  await expect(heading(page, 'Recent sets')).toBeVisible();
  await tap(page, /Heaviest weight/);
  await expect(button(page, 'Clone')).toBeVisible();

  await tap(page, 'Back', 'Add variation');
  await field(page, 'Name').fill('towel');
  await field(page, 'Description').fill('A towel in each fist.');
  await tap(page, 'Save');
  await expect(button(page, startingWith('Towel Variation'))).toBeInViewport();
  await expect(text(page, 'None yet.')).toBeVisible();

  await tap(page, 'Duplicate to edit', 'Save');
  await expect(heading(page, 'Pull-up copy')).toBeVisible();
  await expect(text(page, 'A towel in each fist.')).toBeVisible();
  await control(page, 'radio', startingWith('Negative')).click();
  const figure = control(page, 'img', 'Figure of Pull-up copy (negative)');
  await expect(figure.locator('svg')).toBeInViewport();
});
