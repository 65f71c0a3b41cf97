import { block, DAY, reps, workout } from '../support/workouts';
import { expect, test } from './support/fixtures';
import { button, checkbox, field, heading, logSet, tap, text } from './support/steps';

/** Tabs to the control. Each stop on the way has to show that it has the focus. */
async function reach(target, key = 'Tab') {
  const page = target.page();
  await target.waitFor();
  for (let presses = 0; presses < 40; presses++) {
    const { arrived, unmarked } = await target.evaluate((element) => {
      const focused = document.activeElement;
      const marked = focused === document.body || getComputedStyle(focused).outlineStyle !== 'none';
      return { arrived: focused === element, unmarked: marked ? null : focused.outerHTML };
    });
    expect(unmarked).toBeNull();
    if (arrived) return;
    await page.keyboard.press(key);
  }
  throw new Error(`The keyboard does not reach ${target}.`);
}

test('a whole workout by keyboard alone', async ({ page, preview }) => {
  await page.emulateMedia({ reducedMotion: 'no-preference' });
  const { keyboard } = page;
  async function press(target, key = 'Enter') {
    await reach(target);
    await keyboard.press(key);
  }

  // After an earlier flow's presses, Home's title would take the focus at launch.
  await page.reload();
  await preview.open();
  await press(button(page, 'Start Workout'));
  await expect(heading(page, 'Start Workout')).toBeFocused();
  await press(button(page, 'Empty session'));
  await expect(heading(page, /workout$/)).toBeFocused();
  await press(button(page, 'Add exercise'));
  await expect(heading(page, 'Add exercise')).toBeFocused();
  await reach(page.getByRole('searchbox'));
  await keyboard.type('pullup neg');
  await press(button(page, /^Pull-up \(negative\)/));
  await expect(button(page, 'Add exercise')).toBeFocused();

  await reach(field(page, 'Set 1 reps'), 'Shift+Tab');
  await keyboard.type('5');
  await press(checkbox(page, 'Set 1 done'), 'Space');
  await expect(button(page, 'Minimise')).toBeFocused();
  await keyboard.press('Escape');
  await expect(checkbox(page, 'Set 1 done')).toBeFocused();

  await press(button(page, 'Add set'));
  await reach(button(page, /^Set 2 options/), 'Shift+Tab');
  await keyboard.press('Enter');
  await press(button(page, 'Effort (RPE)'));
  await press(page.getByRole('radio', { name: '6.5' }), 'Space');
  await expect(button(page, /^Set 2 options/)).toBeFocused();
  await press(button(page, 'One rep fewer, set 2'));
  await press(checkbox(page, 'Set 2 done'), 'Space');

  await reach(button(page, 'Finish'), 'Shift+Tab');
  await keyboard.press('Enter');
  await expect(heading(page, 'Session Summary')).toBeFocused();
  await expect(page.getByRole('group').last()).toContainText(/5 reps.*4 reps\s*RPE 6.5/);
  await press(button(page, 'Done'));
  await expect(heading(page, 'Recent workouts')).toBeVisible();
  await expect(page.locator(':focus')).toBeVisible();
});

/** Notes what a screen reader would say: new words in a live region that was there before them. */
function listen() {
  const known = new WeakMap();
  window.spoken = [];
  function look() {
    for (const region of document.querySelectorAll('[role=status], [role=alert], [aria-live]')) {
      const words = region.textContent;
      const changed = known.has(region) && known.get(region) !== words;
      if (words && changed && words !== window.spoken.at(-1)) window.spoken.push(words);
      known.set(region, words);
    }
  }
  look();
  const observer = new MutationObserver(look);
  observer.observe(document.body, { subtree: true, childList: true, characterData: true });
  return observer;
}

test('a record and the end of a rest are spoken, and the countdown is not', async ({
  page,
  preview,
}) => {
  const sets = [block('pull-up.negative', [reps(5), reps(5)])];
  const spoken = () => page.evaluate(() => window.spoken);
  await preview.open({ stoppedAt: Date.now() });
  await preview.loadSample({
    sessions: [workout(sets, { title: 'Earlier', startedAt: Date.now() - DAY })],
  });
  await tap(page, 'Repeat Earlier');
  const listener = await page.evaluateHandle(listen);

  await logSet(page, 'Set 1', { reps: 6 });
  await expect(page.getByRole('dialog').getByRole('status')).toContainText('New record');
  await preview.advanceClock(40_000);
  await expect(page.getByRole('timer')).toHaveText(/^0:50/);
  await preview.advanceClock(50_000);
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect
    .poll(spoken)
    .toEqual([expect.stringMatching(/^New record/), expect.stringMatching(/^Rest is over/)]);

  await logSet(page, 'Set 2', { reps: 7 });
  await tap(page, 'Skip rest');
  await expect(text(page, /^New record/)).toBeVisible();
  await tap(page, 'Finish');
  await expect(heading(page, 'Session Summary')).toBeVisible();
  expect(await page.getByRole('status').textContent()).toBe('');
  await listener.evaluate((observer) => observer.disconnect());
});
