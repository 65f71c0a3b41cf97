import { defineConfig } from '@playwright/test';
import { availableParallelism } from 'node:os';
import { PHONE } from './scripts/preview/chromium-options';

export default defineConfig({
  testDir: 'test/flows',
  testMatch: '*.spec.ts',
  globalSetup: './test/flows/support/serve.ts',
  fullyParallel: true,
  workers: Math.max(2, availableParallelism() - 1),
  // A toast can come and go while a starved machine looks away. A retried flow is listed as flaky.
  retries: process.env.CI ? 2 : 0,
  forbidOnly: Boolean(process.env.CI),
  // Only a failure waits this long, and a shared machine can be ten times slower than usual.
  timeout: 300_000,
  expect: { timeout: 45_000 },
  reporter: 'list',
  use: {
    ...PHONE,
    // Each tap waits for animations to end, so flows have them only where they ask.
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 60_000,
    screenshot: 'only-on-failure',
  },
});
