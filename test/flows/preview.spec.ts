import { readFile } from 'node:fs/promises';
import { expect, test } from './support/fixtures';

/** Opens the app with its services on `window`, to try the stand-ins apart from any screen. */
async function openWithServices({ page, preview }) {
  await page.addInitScript(() =>
    addEventListener('phone-started', ({ detail }) => (window.services = detail.services)),
  );
  await preview.open();
}

async function choose(page, buffer, pick) {
  page.once('filechooser', (chooser) =>
    chooser.setFiles({ name: 'a.png', mimeType: 'image/png', buffer }),
  );
  await page.keyboard.press('Shift');
  return page.evaluate(pick);
}

test('a wide window shows a phone-sized app, which the panel steers', async ({ page, preview }) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await preview.open({ permissions: { photos: 'denied' } });
  expect(await page.getByTitle('Rung').boundingBox()).toEqual({
    x: 445,
    y: 28,
    width: 390,
    height: 844,
  });
  await expect(page.getByRole('switch', { name: 'Photos' })).not.toBeChecked();

  await page.getByRole('switch', { name: 'App in the background' }).check();
  await page.getByRole('button', { name: 'Back to Rung' }).click();
  await expect(page.getByRole('switch', { name: 'App in the background' })).not.toBeChecked();

  await page.getByRole('switch', { name: 'Notifications' }).check();
  await preview.advanceClock(3_600_000);
  await page.reload();
  await expect(page.getByRole('switch', { name: 'Notifications' })).toBeChecked();
  expect(await preview.now()).toBeGreaterThan(Date.now() + 3_500_000);
});

test('a history loaded from the panel survives a killed browser', async ({ launchKillable }) => {
  const first = await launchKillable();
  await first.page.setViewportSize({ width: 1280, height: 900 });
  await first.preview.open();
  await first.page.getByRole('button', { name: 'Twelve weeks' }).click();
  await first.page.getByRole('button', { name: 'Replace' }).click();
  await expect(first.page.getByRole('status')).toHaveText('Loaded.');
  await first.kill();

  const { page } = await launchKillable();
  await expect(page.getByText('Push and balance').first()).toBeVisible();
});

test('a second tab is told of the first, and opens once that closes', async ({ page, preview }) => {
  await preview.open();
  const second = await page.context().newPage();
  await second.goto('./');
  await expect(second.getByText('Rung is open in another tab')).toBeVisible();
  await page.close();
  await second.getByRole('button', { name: 'Retry' }).click();
  await expect(second.getByText('No workouts yet')).toBeVisible();
});

test('a picked photo is shrunk, and survives a killed browser', async ({ launchKillable }) => {
  const first = await launchKillable();
  await openWithServices(first);
  await first.page.setViewportSize({ width: 400, height: 2560 });
  const pick = () => window.services.photos.pick('one');
  expect(await choose(first.page, Buffer.from('text'), pick)).toEqual({ outcome: 'unreadable' });
  expect(await choose(first.page, await first.page.screenshot(), pick)).toEqual({
    outcome: 'picked',
    name: 'photos/one.jpg',
  });
  await first.kill();

  // With no database, the app does not sweep the photo away as unused.
  const { page } = await launchKillable({ faults: { openError: 'Closed for this test' } });
  const size = await page.evaluate(async () => {
    const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('photos');
    const image = await createImageBitmap(await (await folder.getFileHandle('one.jpg')).getFile());
    return [image.width, image.height];
  });
  expect(size).toEqual([200, 1280]);
});

test('files are read from a file input and saved as downloads', async ({ page, preview }) => {
  await openWithServices({ page, preview });
  const downloading = page.waitForEvent('download');
  await choose(page, Buffer.from('0123456789'), async () => {
    const picked = await window.services.files.pick();
    await window.services.files.save({
      name: 'parts.txt',
      mimeType: 'text/plain',
      async produce(append) {
        await append(await picked.read(8, 5));
        await append(await picked.read(1, 2));
      },
    });
  });
  const download = await downloading;
  expect(download.suggestedFilename()).toBe('parts.txt');
  expect(await readFile(await download.path(), 'utf8')).toBe('8912');
});

test('console errors and uncaught errors count as problems', async ({ page, problems }) => {
  await page.setContent('<script>console.error("Logged"); throw new Error("Thrown");</script>');
  await expect.poll(() => problems.length).toBe(2);
  expect(problems.splice(0)).toEqual(['Console error: Logged', expect.stringContaining('Thrown')]);
});
