import type { Page } from '@playwright/test';
import { CONDITIONS_PARAMETER, type Conditions } from '../../dev/browser/conditions';
import type { PreviewControls } from '../../dev/browser/preview-controls';
import type { Instant } from '../../src/domain/time/types';

export interface OpenOptions extends Omit<Conditions, 'clockOffsetMs'> {
  /** Where the phone's clock starts. It runs on from there. */
  now?: Instant;
}

type Remote<Call> = Call extends (...args: infer Args) => infer Result
  ? (...args: Args) => Promise<Awaited<Result>>
  : never;

export type RemotePreview = { [Name in keyof PreviewControls]: Remote<PreviewControls[Name]> } & {
  /** Launches the app on whatever data it has, and waits for its first screen. */
  open: (options?: OpenOptions) => Promise<void>;
};

export function addressFor(url: string, { now, ...given }: OpenOptions): string {
  const conditions: Conditions =
    now === undefined ? given : { ...given, clockOffsetMs: now - Date.now() };
  const address = new URL(url);
  address.searchParams.set(CONDITIONS_PARAMETER, JSON.stringify(conditions));
  return address.href;
}

/** The page's `window.preview`, to call from Node. */
export function remotePreview(page: Page, url: string): RemotePreview {
  const started = (): Promise<unknown> => page.waitForFunction(() => 'preview' in window);

  async function open(options: OpenOptions = {}): Promise<void> {
    await page.goto(addressFor(url, options));
    await started();
    await page.waitForFunction(() => window.preview.events('splash-hidden').length > 0);
  }

  async function call(name: keyof PreviewControls, args: unknown[]): Promise<unknown> {
    await started();
    return page.evaluate(
      (sent) => (window.preview[sent.name] as (...args: unknown[]) => unknown)(...sent.args),
      { name, args },
    );
  }

  return new Proxy({} as RemotePreview, {
    get(_, name) {
      // With a `then`, it would be taken for a promise.
      if (typeof name === 'symbol' || name === 'then') return undefined;
      if (name === 'open') return open;
      return (...args: unknown[]) => call(name as keyof PreviewControls, args);
    },
  });
}
