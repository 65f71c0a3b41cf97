import { block, DAY, reps, workout } from '../support/workouts';
import { expect, test } from './support/fixtures';
import { button, checkbox, field, heading, tap } from './support/steps';

/** The touches are stamped 150 ms apart, but the second is sent once the first has had its effect. */
async function doubleTap(control, effect) {
  const page = control.page();
  await control.tap({ trial: true });
  const { x, y, width, height } = await control.boundingBox();
  const touchPoints = [{ x: x + width / 2, y: y + height / 2 }];
  const input = await page.context().newCDPSession(page);
  async function touch(timestamp) {
    await input.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints, timestamp });
    await input.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [], timestamp });
  }
  const now = Date.now() / 1000;
  await touch(now);
  await expect(effect).toBeVisible();
  await touch(now + 0.15);
}

test('a double tap counts once, except on a stepper', async ({ page, preview }) => {
  const dips = block('dip.standard', [reps(8), reps(8)]);
  await preview.open();
  await preview.loadSample({
    sessions: [workout([dips], { title: 'Dips', startedAt: Date.now() - DAY })],
  });
  await tap(page, 'Repeat Dips');
  await checkbox(page, 'Set 1 done').click();
  await doubleTap(button(page, 'Minimise'), button(page, 'Expand rest timer'));

  await doubleTap(button(page, /more.*set 2$/i), button(page, 'Finish'));
  await expect(field(page, 'Set 2 reps')).toHaveValue('10');
  const box = checkbox(page, 'Set 2 done');
  await doubleTap(box, box.and(page.getByRole('checkbox', { checked: true })));
  await tap(page, 'Finish');
  await expect(heading(page, 'Session Summary')).toBeVisible();

  await doubleTap(button(page, 'Done'), button(page, 'Repeat Dips').nth(1));
  await tap(page, 'Settings', /^Backup/);
  await doubleTap(button(page, 'Back'), heading(page, 'Settings'));
  await tap(page, /^Backup/);
});
