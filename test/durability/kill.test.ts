import { execFile, execFileSync } from 'node:child_process';
import { cpSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { readContents } from '../../scripts/fixtures/contents';
import { tryEveryFeature } from '../../scripts/fixtures/try-every-feature';
import { completeSet } from '../../src/actions/active-session';
import { sweepPhotos } from '../../src/actions/photos';
import { observeDamage } from '../../src/data/damage';
import { allSets } from '../../src/domain/sessions/sets';
import { databasePath, look } from '../support/app';
import { stored } from '../support/own-exercises';
import { rebuildCache } from '../support/rebuild-cache';
import { userData } from '../support/transfer';
import { folderApp } from './kill/folder-app';
import { scenarios, smallScenarios } from './kill/scenarios';
import { expectTrueToRules } from './support/derived';
import { breakPages, pagesOf } from './support/tamper';

const BUNDLE = join(__dirname, '../../.output/kill');
const USED = join(BUNDLE, 'used');
const VITE = join(dirname(require.resolve('vite/package.json')), 'bin/vite.js');

/** For speed, `npm test` tries one of a row of table changes, and small actions at their commit. */
function isTried(name, writes, at) {
  if (process.env.KILL_EVERYWHERE) return true;
  if (name in smallScenarios) return ['COMMIT', 'VACUUM'].includes(writes[at]);
  return ![writes[at], writes[at + 1]].every((write) => /^(CREATE|DROP)/.test(write));
}

/** Elsewhere it opens a copy of the files from that moment, which spares starting a process. */
const isKilled = (name, write) =>
  process.env.KILL_EVERYWHERE || (write === 'COMMIT' && !(name in smallScenarios));

beforeAll(async () => {
  rmSync(BUNDLE, { recursive: true, force: true });
  const config = join(__dirname, 'kill/vite.config.mts');
  execFileSync(process.execPath, [VITE, 'build', '--config', config, '--outDir', BUNDLE]);
  await inFolder(USED, tryEveryFeature);
});

function inFolder(folder, work) {
  const app = folderApp(folder);
  return work(app).finally(app.store.close);
}

function runVictim(...args) {
  return new Promise((resolve, reject) =>
    execFile(
      process.execPath,
      [join(__dirname, 'kill/start-victim.mjs'), join(BUNDLE, 'victim.cjs'), ...args],
      { env: { TZ: process.env.TZ } },
      (error, writes) =>
        error?.signal === 'SIGKILL'
          ? resolve(JSON.parse(writes))
          : reject(error ?? new Error('It was not killed.')),
    ),
  );
}

async function prepare(folder, scenario) {
  cpSync(USED, folder, { recursive: true });
  const data = await inFolder(folder, async (app) => {
    const made = await userData(app);
    const openSetId = allSets(made.sessions.at(-1)).find(({ done }) => !done).id;
    return { ...made, openSetId, ...(await scenario.prepare?.(app, made)) };
  });
  if (scenario.breaksCache) {
    renameSync(join(folder, 'rung.db'), databasePath());
    breakPages(pagesOf('cache', 'index'));
    renameSync(databasePath(), join(folder, 'rung.db'));
  }
  writeFileSync(join(folder, 'data.json'), JSON.stringify(data));
  return data;
}

/** It also finds pages that no table owns. */
async function checkPages({ services }) {
  const driver = await services.openSql();
  const [verdict] = await driver.execute('PRAGMA quick_check').finally(driver.close);
  return verdict.quick_check;
}

/** Everything, as text. Reading the contents fails if a photo is missing. */
async function stateOf(app) {
  await sweepPhotos(app);
  return JSON.stringify({
    contents: await readContents(app),
    photos: await app.services.photos.list(),
    skills: await stored(app, 'skills'),
    cache: await stored(app, 'cache'),
    damage: await look(app, observeDamage),
    pages: await checkPages(app),
  });
}

/** The state that is reached with no kill, which has to equal a fresh replay. */
async function soundState(app, { breaksCache }) {
  await app.store.open();
  const state = await stateOf(app);
  await expectTrueToRules(app);
  await rebuildCache(app);
  const damage = breaksCache ? { unreadable: [], acknowledged: false } : null;
  expect(JSON.parse(state)).toEqual({ ...JSON.parse(await stateOf(app)), damage, pages: 'ok' });
  return state;
}

/** The old state of each scenario that changes nothing beforehand. */
let usualOld;

test.each(Object.entries(scenarios))(
  '%s: a kill before a write leaves the data wholly old or wholly new',
  async (name, scenario) => {
    const start = `${databasePath()}-start`;
    const data = await prepare(start, scenario);
    function copy(label) {
      cpSync(start, `${start}-${label}`, { recursive: true });
      return `${start}-${label}`;
    }
    const stateAfter = (label, act?) =>
      inFolder(copy(label), async (app) => {
        if (!scenario.isLaunch) await completeSet(app, data.openSetId);
        await act?.(app, data);
        return soundState(app, scenario);
      });
    const isUsual = !scenario.prepare && !scenario.isLaunch;
    const old = await (isUsual ? (usualOld ??= stateAfter('old')) : stateAfter('old'));
    const states = { old, new: await stateAfter('new', scenario.act) };

    async function labelOf(folder, when) {
      const state = await inFolder(folder, stateOf);
      return ['new', 'old'].find((one) => states[one] === state) ?? `mixed at ${when}`;
    }

    const through = copy('through');
    const writes = await runVictim(through, name, 'none');
    const found = [];
    for (const [at, write] of writes.entries()) {
      if (!isTried(name, writes, at)) continue;
      const folder = isKilled(name, write) ? copy(at) : `${through}-${at}`;
      if (isKilled(name, write)) await runVictim(folder, name, at);
      found.push(await labelOf(folder, write));
    }
    const onceAcknowledged = await labelOf(through, 'the end');
    // The next launch finishes what an interrupted launch began.
    const course = scenario.isLaunch ? /^(new )+new$/ : /^(old )+(new )*new$/;
    expect([...found, onceAcknowledged].join(' ')).toMatch(course);
  },
);
