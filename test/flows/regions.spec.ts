import { block, reps, workout } from '../support/workouts';
import { expect, test } from './support/fixtures';
import { field, logSet, tap, text } from './support/steps';

const REGIONS = {
  'en-US': { began: 'Dec 30, 2025 · 6:05 PM', week: 'SuMoTu', typed: '102.5', volume: '1,025 lb' },
  'de-DE': { began: '30 Dec 2025 · 18:05', week: 'MoTuWe', typed: '102,5', volume: '1.025 kg' },
  'sv-SE': { began: '2025-12-30 · 18:05', week: 'MoTuWe', typed: '102,5', volume: '1 025 kg' },
};

for (const [locale, { began, week, typed, volume }] of Object.entries(REGIONS)) {
  test.describe(locale, () => {
    test.use({ locale });

    test('dates, weeks, numbers and the first unit follow the region', async ({
      page,
      preview,
    }) => {
      const startedAt = new Date(2025, 11, 30, 18, 5).getTime();
      const squats = workout([block('back-squat.barbell', [reps(10)])], {
        title: 'Legs',
        startedAt,
      });
      await preview.open({ now: new Date(2026, 0, 20, 12).getTime() });
      await preview.loadSample({ sessions: [squats] });

      await tap(page, 'History', 'Calendar');
      await expect(page.getByRole('main')).toContainText(`January 2026${week}`);
      await tap(page, 'Back', /^Legs/);
      await expect(text(page, began)).toBeVisible();

      await tap(page, 'Clone');
      await logSet(page, 'Set 1', { weight: typed });
      await tap(page, 'Skip rest');
      await expect(field(page, 'Set 1 weight')).toHaveValue(typed);
      await tap(page, 'Finish');
      await expect(text(page, volume)).toBeVisible();
    });
  });
}
