import { storedRegionOf } from './browser/browser-region';
import { startBrowserSql } from './browser/sql/browser-sql';

const root = document.getElementById('root') as HTMLElement;
const isWide = matchMedia('(min-width: 760px) and (min-height: 500px)').matches;

if (isWide && !new URLSearchParams(location.search).has('phone')) {
  void import('./panel/show-stage').then(({ showStage }) => showStage(root));
} else {
  // This file stays tiny, so that SQLite loads while the app's bundle does.
  const openSql = startBrowserSql();
  const main = import('./main');
  const region = storedRegionOf(navigator.language);
  void main.then(({ startApp }) => startApp(root, { openSql, region }));
}
