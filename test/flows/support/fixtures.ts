import { test as base, expect } from '@playwright/test';
import { rm } from 'node:fs/promises';
import { launchChromium, type LaunchedChromium } from '../../../scripts/preview/launch-chromium';
import { remotePreview } from '../../../scripts/preview/remote-preview';
import type { OpenOptions, RemotePreview } from '../../../scripts/preview/remote-preview';
import { watchForProblems } from '../../../scripts/preview/watch-for-problems';
import { LEAN_FLAGS } from './lean-flags';

interface Fixtures {
  /** Any that are left in this list fail the test. */
  problems: string[];
  /** Steers the phone behind `page`. Start with `await preview.open()`. */
  preview: RemotePreview;
  /** Opens the app in a browser that can be killed. Each call in a test reopens the same profile. */
  launchKillable: (options?: OpenOptions) => Promise<LaunchedChromium & { preview: RemotePreview }>;
}

export const test = base.extend<Fixtures>({
  baseURL: process.env.PREVIEW_URL,

  problems: [
    async ({ context }, provide) => {
      const problems: string[] = [];
      watchForProblems(context, (problem) => problems.push(problem));
      await provide(problems);
      expect(problems).toEqual([]);
    },
    { auto: true },
  ],

  preview: ({ page, baseURL }, provide) => provide(remotePreview(page, baseURL)),

  launchKillable: async ({ baseURL, problems }, provide, testInfo) => {
    const profile = testInfo.outputPath('profile');
    let browser: LaunchedChromium | undefined;

    await provide(async (options) => {
      browser = await launchChromium({ profile, flags: LEAN_FLAGS });
      watchForProblems(browser.context, (problem) => problems.push(problem));
      const preview = remotePreview(browser.page, baseURL);
      await preview.open(options);
      return { ...browser, preview };
    });

    await browser?.close();
    await rm(profile, { recursive: true, force: true });
  },
});

export { expect };
