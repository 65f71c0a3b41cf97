import AxeBuilder from '@axe-core/playwright';

/** Once for each page. `analyze` would send all of axe again, and open a tab, for every screen. */
export async function loadAxe(page) {
  if (await page.evaluate(() => 'axe' in window)) return;
  await new AxeBuilder({ page }).setLegacyMode().withRules('html-has-lang').analyze();
}

/** Runs in the page, on the sheet, timer or screen in front. */
async function inspect({ theme, coloursOnly }) {
  await new Promise((drawn) => requestAnimationFrame(() => requestAnimationFrame(drawn)));
  const front = [...document.querySelectorAll('main, [role=dialog]')].findLast((one) =>
    one.checkVisibility(),
  );

  function sticksOut(element) {
    const { left, right, width } = element.getBoundingClientRect();
    if (width === 0 || (left > -1 && right < innerWidth + 1)) return false;
    for (let parent = element; parent !== front; parent = parent.parentElement) {
      const { overflowX, overflowY } = getComputedStyle(parent);
      const scrollsSideways = overflowX === 'auto' && overflowY === 'hidden';
      if (scrollsSideways || parent.parentElement.matches('svg, [role=img]')) return false;
    }
    return true;
  }

  const wide = coloursOnly ? [] : [...front.querySelectorAll('*')].filter(sticksOut);
  const { violations } = await window.axe.run(front, {
    ...(coloursOnly && { runOnly: ['color-contrast'] }),
    resultTypes: ['violations'],
    selectors: false,
  });
  return [
    ...wide.map((element) => `too wide: ${element.textContent || element.outerHTML}`),
    ...violations
      .filter(({ impact }) => ['serious', 'critical'].includes(impact))
      .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${theme} ${id}: ${html}`)),
  ];
}

/** Serious axe findings and sideways overflow. Only colours differ in the theme that it turns to. */
export async function faultsOn(page) {
  const dark = await page.evaluate(() => matchMedia('(prefers-color-scheme: dark)').matches);
  const [theme, other] = dark ? ['dark', 'light'] : ['light', 'dark'];
  const faults = await page.evaluate(inspect, { theme });
  await page.emulateMedia({ colorScheme: other });
  return [...faults, ...(await page.evaluate(inspect, { theme: other, coloursOnly: true }))];
}
