import { startBrowserSql } from './browser/sql/browser-sql';

const root = document.getElementById('root') as HTMLElement;
const isWide = matchMedia('(min-width: 760px) and (min-height: 500px)').matches;

if (isWide && !new URLSearchParams(location.search).has('phone')) {
  void import('./panel/show-stage').then(({ showStage }) => showStage(root));
} else {
  // This file stays tiny, so that SQLite loads in its worker while the app's bundle does.
  const openSql = startBrowserSql();
  void import('./main').then(({ startApp }) => startApp(root, openSql));
}
