import { readdirSync, readFileSync } from 'node:fs';
import { faultsOn, loadAxe } from './support/faults';
import { expect, test } from './support/fixtures';
import { TOURS } from './support/tour';

const NARROW = { width: 320, height: 700 };

test.use({ viewport: NARROW });

for (const [subject, tour] of Object.entries(TOURS)) {
  test(`${subject}: accessible in both themes, and within 320 pt`, async ({ page, preview }) => {
    test.slow();
    await preview.open();
    await preview.loadSample('twelve-weeks');
    await loadAxe(page);
    await tour(page, async (name, sign) => {
      await sign.first().waitFor();
      expect.soft(await faultsOn(page), name).toEqual([]);
    });
  });
}

test('the tours pass every route', () => {
  const routes = readdirSync('src/features', { recursive: true })
    .filter((path) => path.endsWith('routes.ts'))
    .flatMap((path) => readFileSync(`src/features/${path}`, 'utf8').match(/\w+(?=: async)/g) ?? []);
  const visited = Object.values(TOURS)
    .join()
    .match(/(?<=look\(')\w+(?=')/g);
  expect(routes).toContain('ActiveSession');
  expect(routes.filter((route) => !visited.includes(route))).toEqual([]);
});

test('the checks find a nameless button, faint text in one theme and overflow', async ({
  context,
}) => {
  const page = await context.newPage();
  await page.setViewportSize(NARROW);
  await page.setContent(`<html lang="en" style="color-scheme: light dark"><title>Faulty</title>
    <main style="background: white"><button></button><p style="width: 400px; color: light-dark(black, #eee)">Wide`);
  await loadAxe(page);
  expect(await faultsOn(page)).toEqual(
    [/^too wide/, /^light button-name/, /^dark color-contrast/].map((one) =>
      expect.stringMatching(one),
    ),
  );
});
