import './browser/report-react-native-version';
import { createRoot } from 'react-dom/client';
import { createApp } from '../src/app/create-app';
import type { SqlDriver } from '../src/ports/sql';
import { regionOf } from './browser/browser-region';
import { createBrowserServices, type BrowserServices } from './browser/browser-services';
import { createPreviewControls } from './browser/preview-controls';
import { startBrowserSql } from './browser/sql/browser-sql';

// The flows' entry point, which can install the app afresh while its code stays loaded.

declare global {
  interface Window {
    installer: { reinstall: typeof reinstall; stop: () => Promise<void> };
  }
}

const openSql = startBrowserSql();
let running = launch(navigator.language);

function launch(language: string): { services: BrowserServices; stop: () => Promise<void> } {
  let stopping: Promise<void> | undefined;
  let onClosed: (() => void) | undefined;

  /** Work that outlives the app waits for ever. A store closes the file before it opens it anew. */
  function openUntilStopped(): Promise<SqlDriver> {
    if (!onClosed) return openSql();
    onClosed();
    return new Promise(() => {});
  }

  const services = createBrowserServices({ openSql: openUntilStopped, region: regionOf(language) });
  const app = createApp(services);
  const root = createRoot(document.getElementById('root') as HTMLElement);
  root.render(<app.Root />);
  window.preview = createPreviewControls(app, services);
  return {
    services,
    stop: () =>
      (stopping ??= new Promise((resolve, reject) => {
        onClosed = resolve;
        root.unmount();
        app.context.store.close().then(resolve, reject);
      })),
  };
}

/** Resolves at the first screen. `address` holds the launch's conditions. */
async function reinstall(address: string, language: string): Promise<void> {
  await running.stop();
  await Promise.all([(await openSql()).destroy(), running.services.photos.removeAll()]);
  localStorage.clear();
  history.replaceState(null, '', address);

  running = launch(language);
  const { log } = running.services;
  await new Promise<void>((shown) =>
    log.store.subscribe(() => log.ofType('splash-hidden').length > 0 && shown()),
  );
}

window.installer = { reinstall, stop: () => running.stop() };
