import './browser/report-react-native-version';
import { createRoot } from 'react-dom/client';
import { createApp } from '../src/app/create-app';
import { regionOf } from './browser/browser-region';
import { createBrowserServices } from './browser/browser-services';
import { createPreviewControls } from './browser/preview-controls';
import { startBrowserSql } from './browser/sql/browser-sql';
import { lendSql } from './browser/sql/lend-sql';

// The flows' entry point. It installs the app again and again in one page, whose code stays loaded.

declare global {
  interface Window {
    installer?: { install: typeof install; stop: () => Promise<void> };
  }
}

const openSql = startBrowserSql();
let stop = (): Promise<void> => Promise.resolve();

/** A fresh install, up to its first screen. A reload then launches the preview at `address`. */
async function install(address: string, language: string): Promise<void> {
  localStorage.clear();
  history.replaceState(null, '', address);
  const sql = lendSql(openSql);
  const services = createBrowserServices({ openSql: sql.open, region: regionOf(language) });
  await Promise.all([(await openSql()).destroy(), services.photos.removeAll()]);

  const root = createRoot(document.getElementById('root') as HTMLElement);
  stop = () => {
    root.unmount();
    return sql.takeBack();
  };
  const app = createApp(services);
  root.render(<app.Root />);
  window.preview = createPreviewControls(app, services);

  const { log } = services;
  await new Promise<void>((shown) =>
    log.store.subscribe(() => log.ofType('splash-hidden').length > 0 && shown()),
  );
}

window.installer = { install, stop: () => stop() };
