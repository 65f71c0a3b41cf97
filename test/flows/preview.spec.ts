import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { expect, test } from './support/fixtures';
import { control, tap } from './support/steps';

async function choose(page, buffer, pick) {
  page.once('filechooser', (chooser) =>
    chooser.setFiles({ name: 'a.png', mimeType: 'image/png', buffer }),
  );
  await page.keyboard.press('Shift');
  return page.evaluate(pick);
}

test('the preview stands in for a phone', async ({ launchKillable }) => {
  const { page, preview, kill } = await launchKillable();
  // To try the stand-ins apart from any screen.
  await page.addInitScript(() =>
    addEventListener('phone-started', ({ detail }) => (window.services = detail.services)),
  );

  await test.step('a wide window shows a phone-sized app, which the panel steers', async () => {
    await page.setViewportSize({ width: 1280, height: 900 });
    await preview.open({ permissions: { photos: 'denied' } });
    const frame = await page.getByTitle('Rung').boundingBox();
    expect(frame).toEqual({ x: 445, y: 28, width: 390, height: 844 });
    await expect(control(page, 'switch', 'Photos')).not.toBeChecked();

    await control(page, 'switch', 'App in the background').check();
    await tap(page, 'Back to Rung');
    await expect(control(page, 'switch', 'App in the background')).not.toBeChecked();

    await control(page, 'switch', 'Notifications').check();
    await preview.advanceClock(3_600_000);
    await page.reload();
    await expect(control(page, 'switch', 'Notifications')).toBeChecked();
    expect(await preview.now()).toBeGreaterThan(Date.now() + 3_500_000);
  });

  await test.step('files are read from a file input and saved as downloads', async () => {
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

  await test.step('the panel loads a history', async () => {
    await tap(page, 'Twelve weeks', 'Replace');
    await expect(page.getByRole('status')).toHaveText('Loaded.');
  });

  await test.step('a photo is picked, unless it is no picture', async () => {
    const tall = sharp({ create: { width: 400, height: 2560, channels: 3, background: 'teal' } });
    const pick = () => window.services.photos.pick('one');
    await preview.setPermissions({ photos: 'granted' });
    expect(await choose(page, Buffer.from('text'), pick)).toEqual({ outcome: 'unreadable' });
    expect(await choose(page, await tall.png().toBuffer(), pick)).toEqual({
      outcome: 'picked',
      name: 'photos/one.jpg',
    });
  });

  await test.step('the history and the shrunken photo survive a killed browser', async () => {
    await kill();
    const next = await launchKillable();
    // With no database, the app does not sweep the photo away as unused.
    await next.preview.open({ faults: { openError: 'Closed for this test' } });
    const size = await next.page.evaluate(async () => {
      const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('photos');
      const file = await (await folder.getFileHandle('one.jpg')).getFile();
      const { width, height } = await createImageBitmap(file);
      return [width, height];
    });
    expect(size).toEqual([200, 1280]);

    await next.preview.setSqlFaults({ openError: null });
    await tap(next.page, 'Retry');
    await expect(next.page.getByText('Push and balance').first()).toBeVisible();
  });
});

test('a second tab is told of the first, and opens once that closes', async ({ page, preview }) => {
  await preview.open();
  const second = await page.context().newPage();
  await second.goto('./');
  await expect(second.getByText('Rung is open in another tab')).toBeVisible();
  await page.close();
  await tap(second, 'Retry');
  await expect(second.getByText('No workouts yet')).toBeVisible();
});

test('a flow that ends in the middle of a write leaves nothing to the next', async ({
  page,
  preview,
}) => {
  await preview.open();
  await page.evaluate(async () => {
    const { postMessage } = Worker.prototype;
    await new Promise((writing) => {
      Worker.prototype.postMessage = function (request) {
        if (/^INSERT INTO "sessions/.test(request.sql)) writing();
        postMessage.call(this, request);
      };
      void window.preview.loadSample('twelve-weeks');
    });
    Worker.prototype.postMessage = postMessage;
    await window.installer.reinstall(location.href, 'en-GB');
  });
  await expect(page.getByText('No workouts yet')).toBeVisible();
});

test('console errors and uncaught errors count as problems', async ({ page, problems }) => {
  await page.addScriptTag({ content: 'console.error("Logged"); throw new Error("Thrown");' });
  await expect.poll(() => problems.length).toBe(2);
  expect(problems.splice(0)).toEqual(['Console error: Logged', expect.stringContaining('Thrown')]);
});
