import type { BrowserContext } from '@playwright/test';

/** `blob:` and `data:` addresses have no host. */
const LOCAL_HOSTS = ['', '127.0.0.1', 'localhost', '[::1]'];

/** Reports console errors, uncaught errors and requests beyond loopback, on every page. */
export function watchForProblems(context: BrowserContext, report: (problem: string) => void): void {
  function checkAddress(request: { url(): string }): void {
    const url = request.url();
    if (!LOCAL_HOSTS.includes(new URL(url).hostname)) report(`Request beyond loopback: ${url}`);
  }

  context.on('console', (message) => {
    if (message.type() === 'error') report(`Console error: ${message.text()}`);
  });
  context.on('weberror', (failure) => {
    const error = failure.error();
    report(`Uncaught error: ${error.stack || error.message}`);
  });
  context.on('request', checkAddress);
  context.on('page', (page) => page.on('websocket', checkAddress));
  for (const page of context.pages()) page.on('websocket', checkAddress);
}
