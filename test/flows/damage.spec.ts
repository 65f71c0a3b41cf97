import { block, DAY, reps, workout } from '../support/workouts';
import { expect, test } from './support/fixtures';
import { button, heading, sheet, tap, text } from './support/steps';

test('a damaged workout is announced on Home and by a backup, and the rest stays usable', async ({
  page,
  preview,
}) => {
  const sessions = ['Dips', 'More dips'].map((title, at) =>
    workout([block('dip.standard', [reps(8 + at)])], {
      title,
      startedAt: Date.now() - (2 - at) * DAY,
    }),
  );
  await preview.open();
  await preview.loadSample({ sessions });
  await expect(text(page, '9 reps').first()).toBeVisible();

  await preview.open({ faults: { damagedId: sessions[1].id } });
  await expect(page.getByRole('alert')).toContainText('1 workout on this phone is damaged');
  await expect(button(page, 'Repeat Dips')).toBeVisible();
  await expect(text(page, '9 reps')).toHaveCount(0);
  await tap(page, 'Dismiss');
  await expect(page.getByRole('alert')).toBeHidden();

  await tap(page, 'Settings', /^Backup, import and export/, 'Back up now');
  await expect(sheet(page)).toContainText('leaves out 1 workout');
});

test('an old workout that proves damaged when opened says so, and leaves History', async ({
  page,
  preview,
}) => {
  const sessions = ['Oldest', 'Second', 'Third', 'Newest'].map((title, at) =>
    workout([block('dip.standard', [reps(8)])], { title, startedAt: Date.now() - (9 - at) * DAY }),
  );
  await preview.open();
  await preview.loadSample({ sessions });
  await preview.open({ faults: { damagedId: sessions[0].id } });
  await tap(page, 'History', /Oldest/);
  await expect(heading(page, 'This workout is damaged')).toBeVisible();
  await tap(page, 'Back');
  await expect(button(page, /Second/)).toBeVisible();
  await expect(button(page, /Oldest/)).toBeHidden();
});
