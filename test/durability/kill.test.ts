import { execFile, execFileSync } from 'node:child_process';
import { cpSync, writeFileSync } from 'node:fs';
import { availableParallelism } from 'node:os';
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
import { scenarios } from './kill/scenarios';
import { expectTrueToRules } from './support/derived';

const BUNDLE = join(__dirname, '../../.output/kill');
const VITE = join(dirname(require.resolve('vite/package.json')), 'bin/vite.js');

beforeAll(() => {
  const config = join(__dirname, 'kill/vite.config.mts');
  execFileSync(process.execPath, [VITE, 'build', '--config', config, '--outDir', BUNDLE]);
});

let lastVisit = Promise.resolve();

/** One at a time, since RxDB allows a process only so many collections. */
function inFolder(folder, work) {
  const visit = lastVisit.then(() => {
    const app = folderApp(folder);
    return work(app).finally(app.store.close);
  });
  lastVisit = Promise.allSettled([visit]);
  return visit;
}

function runVictim(...args) {
  return new Promise((resolve, reject) =>
    execFile(
      process.execPath,
      [join(BUNDLE, 'victim.cjs'), ...args],
      { env: { TZ: process.env.TZ } },
      (error, lastWords) =>
        error?.signal === 'SIGKILL'
          ? resolve(lastWords)
          : reject(error ?? new Error('It was not killed.')),
    ),
  );
}

async function prepare(folder, scenario) {
  const data = await inFolder(folder, async (app) => {
    await tryEveryFeature(app);
    const made = await userData(app);
    const openSetId = allSets(made.sessions.at(-1)).find(({ done }) => !done).id;
    return { ...made, openSetId, ...(await scenario.prepare?.(app, made)) };
  });
  writeFileSync(join(folder, 'data.json'), JSON.stringify(data));
  return data;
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
  });
}

/** The state that is reached with no kill, which has to equal a fresh replay. */
async function soundState(app) {
  await app.store.open();
  const state = await stateOf(app);
  await expectTrueToRules(app);
  await rebuildCache(app);
  expect(JSON.parse(state)).toEqual({ ...JSON.parse(await stateOf(app)), damage: null });
  return state;
}

test.each(Object.entries(scenarios))(
  '%s: a kill before any write leaves the data wholly old or wholly new',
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
        return soundState(app);
      });
    const states = { old: await stateAfter('old'), new: await stateAfter('new', scenario.act) };

    async function killAt(write) {
      const folder = copy(write);
      const lastWords = await runVictim(folder, name, write);
      const state = await inFolder(folder, stateOf);
      const label = ['new', 'old'].find((one) => states[one] === state);
      return { lastWords, label: label ?? `mixed at ${lastWords}` };
    }

    const acknowledged = await killAt(Infinity);
    const writes = Array(Number(acknowledged.lastWords)).keys();
    const found = [];
    const killers = Array.from({ length: Math.min(2, availableParallelism()) }, async () => {
      for (const write of writes) found[write] = (await killAt(write)).label;
    });
    await Promise.all(killers);
    found.push(acknowledged.label);
    // The next launch finishes what an interrupted launch began.
    expect(found.join(' ')).toMatch(scenario.isLaunch ? /^new( new){3,}$/ : /^old( old)*( new)+$/);
  },
  120_000,
);
