import { join } from 'node:path';
import sharp from 'sharp';
import { expect, test } from './support/fixtures';
import { button, checkbox, chooseFile, control, field, heading, saveFile } from './support/steps';
import { pickExercise, sheet, tap, text } from './support/steps';

const fixture = (name) => join('test/fixtures/imports', name);
const openTransfer = (page) => tap(page, 'Settings', /^Backup, import and export/);

test('a backup brings everything back after Delete all data, a photo included', async ({
  page,
  preview,
}) => {
  test.slow();
  await preview.open();
  await preview.loadSample('twelve-weeks');
  const buffer = await sharp({ create: { width: 48, height: 32, channels: 3, background: 'teal' } })
    .png()
    .toBuffer();
  await tap(page, 'Exercises', 'Create');
  await field(page, 'Name').fill('Towel hang');
  await chooseFile(page, 'Choose photo', { name: 'towel.png', mimeType: 'image/png', buffer });
  await expect(button(page, 'Remove photo')).toBeVisible();
  await tap(page, 'Save');
  await expect(heading(page, 'Towel hang')).toBeVisible();
  await tap(page, 'Back', 'Back');

  await button(page, /^Repeat /)
    .first()
    .click();
  await checkbox(page, 'Set 1 done').first().click();
  await preview.pressAlertAction('skip');
  await tap(page, 'Back', 'Settings');
  await control(page, 'radio', 'lb').click();
  await tap(page, /^Backup, import and export/);
  const backup = await saveFile(page, 'Back up now');
  await expect(text(page, /^Backed up on/)).toBeVisible();
  await tap(page, 'Back', 'Back');
  const lists = () =>
    page
      .getByRole('button')
      .filter({ hasText: /\d sets$|step \d/, hasNotText: /^Resume/ })
      .allInnerTexts();
  const before = await lists();
  expect(before.length).toBeGreaterThanOrEqual(3);

  await tap(page, 'Settings', 'Delete all data');
  await field(page, 'Type DELETE to confirm').fill('DELETE');
  await tap(sheet(page), 'Delete all data');
  await expect(text(page, 'No workouts yet')).toBeVisible();

  await openTransfer(page);
  await chooseFile(page, /^Restore a backup/, {
    ...backup,
    buffer: backup.buffer.subarray(0, -50),
  });
  await expect(sheet(page).getByRole('alert')).toContainText('damaged');
  await tap(page, 'OK');
  await chooseFile(page, /^Restore a backup/, backup);
  await expect(control(page, 'group', 'Photos: 0 on this phone, 1 in the backup')).toBeVisible();
  await tap(page, 'Restore this backup');

  await expect.poll(lists).toEqual(before);
  await tap(page, /^Resume/);
  await expect(checkbox(page, 'Set 1 done').first()).toBeChecked();
  await tap(page, 'Back', 'Settings');
  await expect(control(page, 'radio', 'lb')).toBeChecked();
  await expect(text(page, /^Last backup/)).toBeVisible();
  await tap(page, 'Back', 'Exercises');
  await pickExercise(page, 'Towel hang');
  await expect(heading(page, 'Towel hang')).toBeVisible();
  await expect(page.locator('img').last()).toHaveJSProperty('naturalWidth', 48);
});

test('an import asks, previews, earns steps, adds nothing twice and can be undone', async ({
  page,
  preview,
}) => {
  await preview.open();
  await openTransfer(page);
  await chooseFile(page, /^Import workouts/, fixture('strong-ios.csv'));
  await tap(page, 'Pounds');
  await control(page, 'radio', '3 skipped').click();
  await expect(text(page, 'Line 8 · Cycling')).toBeVisible();
  await tap(page, 'Back');

  await chooseFile(page, /^Import workouts/, fixture('hevy.csv'));
  await tap(page, /^Plancha.*New exercise/, 'Match an existing exercise');
  await pickExercise(page, 'Plank');
  await expect(button(page, /^Plancha/)).toContainText('As Plank');
  await tap(page, 'Back', 'Keep editing', 'Import 2 workouts');
  await expect(button(page, /^Pull-up Step 6 of 6/)).toContainText('2025');
  await expect(button(page, /^Plank Longest hold/)).toContainText('40 s');
  await tap(page, 'Done');
  await expect(button(page, 'Repeat +Parque')).toBeVisible();

  await preview.open();
  await openTransfer(page);
  await chooseFile(page, /^Import workouts/, await saveFile(page, /^Export as CSV/));
  await expect(heading(page, 'Nothing new')).toBeVisible();
  await tap(page, 'Done', 'Undo hevy.csv', 'Remove workouts');
  await expect(heading(page, 'Earlier imports')).toBeHidden();
  await tap(page, 'Back', 'Back');
  await expect(text(page, 'No workouts yet')).toBeVisible();
});

test('a bare skill name takes a step, and a corrected sheet updates its workout', async ({
  page,
  preview,
}) => {
  const choose = (holds) =>
    chooseFile(page, /^Import workouts/, {
      name: 'log.csv',
      mimeType: 'text/csv',
      buffer: Buffer.from(`Date,Front Lever Hold,Dips\n2025-03-03,${holds},5`),
    });
  await preview.open();
  await openTransfer(page);
  await choose('30/3');
  await expect(button(page, /^Front Lever Hold/)).toContainText('Which step?');
  await tap(page, /^Front Lever Hold/);
  await control(page, 'radio', 'Tuck').click();
  await tap(page, 'Save');
  await expect(button(page, /^Front Lever Hold/)).toContainText('As Front lever (tuck)');
  await tap(page, 'Import 1 workout', 'Done');

  await openTransfer(page);
  await choose('3x30');
  await tap(page, 'The file: add 2 sets, remove 1 set');
  await control(page, 'radio', 'Workouts').click();
  await expect(text(page, '1 set removed')).toBeVisible();
  await tap(page, 'Update 1 workout');
  await expect(button(page, /^Front lever Step 1 of 5/)).toBeVisible();
  await tap(page, 'Undo import');
  await tap(page, 'Undo its changes');
  await expect(button(page, 'Undo log.csv')).toHaveCount(1);
});
