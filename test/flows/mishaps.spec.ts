import { block, DAY, reps, workout } from '../support/workouts';
import { expect, test } from './support/fixtures';
import { button, checkbox, heading, logSet, tap, text } from './support/steps';

test.use({ contextOptions: { reducedMotion: 'no-preference' } });

test.beforeEach(async ({ preview }) => {
  const earlier = workout([block('dip.standard', [reps(8)])], {
    title: 'Dips',
    startedAt: Date.now() - DAY,
  });
  await preview.open();
  await preview.loadSample({ sessions: [earlier] });
});

/** Both taps land before the first has had any effect. */
const doubleTap = (locator) => locator.evaluate((element) => [element.click(), element.click()]);

test('a double tap starts one workout and finishes it once', async ({ page }) => {
  await doubleTap(button(page, 'Repeat Dips'));
  await logSet(page, 'Set 1');
  await tap(page, 'Skip rest');
  await doubleTap(button(page, 'Finish'));
  await tap(page, 'Done');
  await expect(button(page, 'Repeat Dips')).toHaveCount(2);
  await expect(button(page, /^Resume/)).toBeHidden();
});

test('a double tap does not answer the question that it brings up', async ({ page }) => {
  await tap(page, 'Repeat Dips');
  await logSet(page, 'Set 1');
  await tap(page, 'Skip rest', 'Back', 'Repeat Dips');
  await button(page, 'Discard it').dblclick({ delay: 40 });
  await tap(page, 'Cancel', 'Repeat Dips', 'Finish it first');
  await expect(heading(page, 'Session Summary')).toBeVisible();
  await tap(page, 'Done');
  await expect(checkbox(page, 'Set 1 done')).not.toBeChecked();
});

test('a failed write offers Retry and never looks saved', async ({ page, preview }) => {
  await tap(page, 'Repeat Dips');
  await expect(checkbox(page, 'Set 1 done')).toBeVisible();
  await preview.failNextStatement({ matching: 'COMMIT' });
  await logSet(page, 'Set 1');
  await expect(page.getByRole('alert')).toContainText('out of storage');
  await expect(checkbox(page, 'Set 1 done')).not.toBeChecked();
  expect(await preview.pendingAlert()).toBeNull();
  await tap(page, 'Retry', 'Minimise');
  await expect(checkbox(page, 'Set 1 done')).toBeChecked();
});

test('a database that will not open is kept, and opens on Retry', async ({ page, preview }) => {
  await preview.open({ faults: { openError: 'unable to open database file' } });
  await expect(heading(page, 'Your log could not be opened')).toBeVisible();
  expect(await preview.events('splash-hidden')).toHaveLength(1);
  await preview.setSqlFaults({ openError: null });
  await tap(page, 'Retry');
  await expect(button(page, 'Repeat Dips')).toBeVisible();
});

test('a rest that ends in the background notifies, and Settings explains a refusal', async ({
  page,
  preview,
}) => {
  await tap(page, 'Repeat Dips', 'Add set');
  await logSet(page, 'Set 1');
  await expect.poll(preview.pendingAlert).not.toBeNull();
  await preview.setForeground(false);
  await preview.advanceClock(100_000);
  expect(await preview.events('alert-delivered')).toMatchObject([
    { alert: { body: expect.stringMatching(/Dip · set\s2/) } },
  ]);

  await preview.setPermissions({ notifications: 'denied' });
  await preview.setForeground(true);
  await logSet(page, 'Set 2');
  await expect(text(page, 'only vibrates while the app is open')).toBeVisible();
  await preview.advanceClock(90_000);
  expect(await preview.events('vibration')).toHaveLength(1);
  await tap(page, 'Back', 'Settings', /^Notifications Off.*To allow notifications/);
  expect(await preview.events('settings-opened')).toHaveLength(1);
});
