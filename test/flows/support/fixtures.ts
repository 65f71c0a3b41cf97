import { test as base, expect, type BrowserContext } from '@playwright/test';
import { rm } from 'node:fs/promises';
import { launchChromium, type LaunchedChromium } from '../../../scripts/preview/launch-chromium';
import { addressFor, remotePreview } from '../../../scripts/preview/remote-preview';
import type { RemotePreview } from '../../../scripts/preview/remote-preview';
import { watchForProblems } from '../../../scripts/preview/watch-for-problems';
import { LEAN_FLAGS } from './lean-flags';

interface Fixtures {
  /** Any that are left in this list fail the test. */
  problems: string[];
  /**
   * Steers the phone behind `page`. Start with `await preview.open()`, which is a fresh install.
   * A later call, like a reload, launches the app in a new document.
   */
  preview: RemotePreview;
  /** Starts a browser that can be killed. Each call in a test reopens the same profile. */
  launchKillable: () => Promise<LaunchedChromium & { preview: RemotePreview }>;
}

interface WorkerFixtures {
  /**
   * A worker's flows take turns in one page, so each has to undo what it patches there. Loading the
   * app and warming it up in a new context would be more work than the flow itself.
   */
  shared: { context: BrowserContext; problems: string[] };
}

const baseURL = process.env.PREVIEW_URL;
const SHARED_PAGE = `${baseURL}reinstall.html`;

export const test = base.extend<Fixtures, WorkerFixtures>({
  shared: [
    async ({ headless }, provide) => {
      const { context, close } = await launchChromium({ baseURL, headless, flags: LEAN_FLAGS });
      const problems: string[] = [];
      watchForProblems(context, (problem) => problems.push(problem));
      await provide({ context, problems });
      await close();
    },
    { scope: 'worker' },
  ],

  problems: [
    async ({ shared: { problems } }, provide) => {
      await provide(problems);
      expect(problems.splice(0)).toEqual([]);
    },
    { auto: true },
  ],

  context: async ({ shared: { context } }, provide) => {
    await provide(context);
    const [kept, ...others] = context.pages();
    for (const page of others) await page.close();
    await kept.evaluate(() => window.installer?.stop());
  },

  page: async ({ context, viewport, contextOptions: { reducedMotion } }, provide) => {
    const [page] = context.pages();
    if (page.url() !== SHARED_PAGE) await page.goto(SHARED_PAGE);
    await page.setViewportSize(viewport);
    await page.emulateMedia({ colorScheme: 'light', reducedMotion });
    await provide(page);
  },

  preview: async ({ page, locale }, provide) => {
    const remote = remotePreview(page, SHARED_PAGE);
    let isInstalled = false;
    async function open(options = {}) {
      if (isInstalled) return remote.open(options);
      isInstalled = true;
      const address = addressFor(SHARED_PAGE, options);
      await page.evaluate((given) => window.installer.reinstall(...given), [address, locale]);
    }
    await provide(Object.create(remote, { open: { value: open } }));
  },

  launchKillable: async ({ headless, problems }, provide, testInfo) => {
    const profile = testInfo.outputPath('profile');
    let browser: LaunchedChromium | undefined;

    await provide(async () => {
      browser = await launchChromium({ profile, headless, flags: LEAN_FLAGS });
      watchForProblems(browser.context, (problem) => problems.push(problem));
      return { ...browser, preview: remotePreview(browser.page, baseURL) };
    });

    await browser?.close();
    await rm(profile, { recursive: true, force: true });
  },
});

export { expect };
