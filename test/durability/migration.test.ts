import { createNodeServices } from '../../dev/node/node-services';
import { readContents } from '../../scripts/fixtures/contents';
import { observeDamage } from '../../src/data/damage';
import { putAll } from '../../src/data/documents';
import { observeMonths } from '../../src/data/history/months';
import { createStore } from '../../src/data/store';
import { readBackup } from '../../src/domain/backup/read-backup';
import { formatVersion, MIGRATIONS } from '../../src/domain/migrations';
import { FULL_SPEED } from '../../src/domain/pace';
import { shiftDay } from '../../src/domain/time/day';
import { databasePath, launch, look } from '../support/app';
import { stored } from '../support/own-exercises';
import { userData } from '../support/transfer';
import { contentsOf, fixtureOf, installDatabase, installPhotos } from './support/releases';
import { breakPages, onFile, pagesOf, tableFor } from './support/tamper';

const FORMAT = formatVersion();

const shout = (session) => ({ ...session, title: session.title.toUpperCase() });
const sign = (session) => ({ ...session, title: `${session.title} (old)` });
const MADE_UP = [
  ...MIGRATIONS,
  (document, collection) => (collection === 'sessions' ? shout(document) : document),
  (document, collection) => {
    if (collection === 'sessions') return sign(document);
    return document.key === 'seenHints' ? { ...document, value: [] } : document;
  },
];

let later;
afterEach(() => later.store.close());

function laterRelease() {
  const services = createNodeServices({ path: databasePath() });
  later = { services, store: createStore(services.openSql, MADE_UP) };
  installPhotos(later, FORMAT);
  return later;
}

test('a database and a backup take each migration once, in order, to the same result', async () => {
  installDatabase(FORMAT);
  const app = laterRelease();
  await app.store.open();
  await app.store.open();

  const old = contentsOf(FORMAT);
  expect(await readContents(app)).toEqual({
    ...old,
    sessions: old.sessions.map(shout).map(sign),
    preferences: { ...old.preferences, seenHints: [] },
  });
  expect((await look(app, observeMonths, 1))[0][0].title).toBe('PULL DAY (old)');
  expect(await look(app, observeDamage)).toBeNull();
  expect(onFile("SELECT name FROM sqlite_schema WHERE name GLOB 'sessions_v?'")).toHaveLength(1);

  const { data } = await readBackup(fixtureOf(FORMAT, 'backup.zip'), FULL_SPEED, MADE_UP);
  expect(data).toEqual(await userData(app));

  await app.store.close();
  await expect(launch()).rejects.toThrow('newer version');
});

test.each(['INTO "sessions', 'DROP TABLE weights', 'COMMIT'])(
  'a migration that fails at %s leaves the old format whole',
  async (matching) => {
    installDatabase(FORMAT);
    laterRelease().services.sql.failNext({ matching });
    await expect(later.store.open()).rejects.toThrow('disk is full');
    const app = await launch();
    expect(await readContents(app)).toEqual(contentsOf(FORMAT));
  },
);

test('a long table is moved whole, apart from a damaged row, which is kept and reported', async () => {
  const weights = Array.from({ length: 1200 }, (_, at) => ({
    day: shiftDay('2020-01-01', at),
    weightKg: 70,
  }));
  const earlier = await launch();
  await earlier.store.write((db) => putAll(db.weights, weights));
  await earlier.store.close();
  const table = tableFor('weights');
  onFile(`UPDATE ${table} SET _json = '{' WHERE day = '2020-01-01'`);

  const app = laterRelease();
  expect(await stored(app, 'weights')).toEqual(weights.slice(1));
  const { unreadable } = await look(app, observeDamage);
  expect(unreadable).toEqual([{ collection: 'weights', id: '2020-01-01' }]);
  expect(onFile(`SELECT _json FROM ${table}`)).toEqual([{ _json: '{' }]);
});

test('broken pages in the old cache do not stop a migration', async () => {
  installDatabase(FORMAT);
  breakPages(pagesOf('cache', 'table'));
  expect((await look(laterRelease(), observeMonths, 1))[0][0].title).toBe('PULL DAY (old)');
});
