import {
  chromium,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { chromiumOptions, PHONE } from './chromium-options';

export interface LaunchedChromium {
  context: BrowserContext;
  page: Page;
  close: () => Promise<void>;
  /** Ends all of this browser's processes with SIGKILL, so that none gets to save anything. */
  kill: () => Promise<void>;
}

interface ChromiumSettings extends BrowserContextOptions {
  /** A folder that keeps the browser's data for a later launch. By default, a temporary one. */
  profile?: string;
  flags?: string[];
  headless?: boolean;
}

/** A phone-sized Chromium whose storage is on disk, where Playwright's usual one is in memory. */
export async function launchChromium({
  profile = '',
  flags,
  ...options
}: ChromiumSettings = {}): Promise<LaunchedChromium> {
  const context = await chromium.launchPersistentContext(profile, {
    ...chromiumOptions(flags),
    ...PHONE,
    ...options,
  });
  const closed = new Promise((resolve) => context.once('close', resolve));
  const processId = await processIdOf(context);

  return {
    context,
    page: context.pages()[0] ?? (await context.newPage()),
    close: () => context.close(),
    async kill() {
      // Playwright makes the browser the leader of a process group of its own.
      process.kill(-processId, 'SIGKILL');
      await closed;
    },
  };
}

async function processIdOf(context: BrowserContext): Promise<number> {
  const session = await context.browser()?.newBrowserCDPSession();
  const processes = await session?.send('SystemInfo.getProcessInfo');
  const id = processes?.processInfo.find(({ type }) => type === 'browser')?.id;
  if (!id) throw new Error('Chromium did not tell its process id.');
  return id;
}
