import { cpSync, readFileSync, writeSync } from 'node:fs';
import { join } from 'node:path';
import { completeSet } from '../../../src/actions/active-session';
import { folderApp } from './folder-app';
import { scenarios } from './scenarios';

// Ticks a set, and then runs a scenario until the write with the given number. It prints the
// writes that it came to, and never closes the database. Given "none", it runs to the end, and
// copies its folder before each write: the files that a kill there would have left.

let writes = null;

function die() {
  writeSync(1, JSON.stringify(writes));
  process.kill(process.pid, 'SIGKILL');
}

export async function run([folder, name, fatalWrite], onceThrough) {
  const data = JSON.parse(readFileSync(join(folder, 'data.json'), 'utf8'));
  const app = folderApp(folder, (what) => {
    if (writes === null) return;
    const at = writes.push(what) - 1;
    if (fatalWrite === 'none') cpSync(folder, `${folder}-${at}`, { recursive: true });
    else if (at === Number(fatalWrite)) die();
  });
  if (!scenarios[name].isLaunch) await completeSet(app, data.openSetId);
  writes = [];
  await scenarios[name].act(app, data);
  onceThrough();
  die();
}
