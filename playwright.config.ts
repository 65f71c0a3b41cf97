import { defineConfig } from '@playwright/test';
import { chromiumOptions, PHONE } from './scripts/preview/chromium-options';

export default defineConfig({
  testDir: 'test/flows',
  testMatch: '*.spec.ts',
  globalSetup: './test/flows/support/serve.ts',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  timeout: 60_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    ...PHONE,
    launchOptions: chromiumOptions(),
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
});
