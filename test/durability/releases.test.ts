import { existsSync, readFileSync } from 'node:fs';
import { readContents } from '../../scripts/fixtures/contents';
import { SHAPE_FILES } from '../../scripts/fixtures/places';
import { presentShapes } from '../../scripts/fixtures/shapes';
import { CATALOGUE_VERSION } from '../../src/catalogue/version';
import { observeDamage } from '../../src/data/damage';
import { CACHE_VERSION } from '../../src/data/history/cache-documents';
import { putStoredValues } from '../../src/data/preferences';
import { formatVersion } from '../../src/domain/migrations';
import { databasePath, launch, look } from '../support/app';
import { restore } from '../support/transfer';
import { contentsOf, fixtureOf, installDatabase, installPhotos } from './support/releases';

const FORMATS = Array.from({ length: formatVersion() }, (_, index) => index + 1);

describe.each(FORMATS)('what was stored in format %i', (format) => {
  test('opens whole as a database', async () => {
    installDatabase(format);
    const app = await launch();
    installPhotos(app, format);
    expect(await readContents(app)).toEqual(contentsOf(format));
    expect(await look(app, observeDamage)).toBeNull();
  });

  test('is restored whole from a backup', async () => {
    const app = await launch();
    await restore(app, fixtureOf(format, 'backup.zip'));
    expect(await readContents(app)).toEqual(contentsOf(format));
  });
});

const COMMAND = 'npx tsx scripts/fixtures/main.ts';
const FIRST_STEP = {
  format: 'Add a migration to src/domain/migrations.ts, which raises the format',
  cache: 'Raise CACHE_VERSION in src/data/history/cache-documents.ts',
};

test('no stored shape changes without a new version', async () => {
  for (const [kind, { version, lines }] of Object.entries(await presentShapes())) {
    const path = SHAPE_FILES[kind](version);
    if (!existsSync(path))
      throw new Error(`There is no record of ${kind} ${version}. Run \`${COMMAND}\`.`);
    const recorded = readFileSync(path, 'utf8').trimEnd().split(/\r?\n/);
    const changes = [
      ...recorded.filter((line) => !lines.includes(line)).map((line) => `- ${line}`),
      ...lines.filter((line) => !recorded.includes(line)).map((line) => `+ ${line}`),
    ];
    if (changes.length === 0) continue;
    throw new Error(
      `A stored shape differs from ${kind} ${version}:\n\n${changes.join('\n')}\n\n` +
        `${FIRST_STEP[kind]}, then run \`${COMMAND}\`. See docs/storage.md.\n` +
        `If no release has ${kind} ${version} yet, only run \`${COMMAND} --unreleased\`.`,
    );
  }
});

test('a database with a newer catalogue is refused untouched', async () => {
  const app = await launch();
  const installed = { catalogue: CATALOGUE_VERSION + 1, cache: CACHE_VERSION };
  await app.store.write((db) => putStoredValues(db, { installed }));
  await app.store.close();
  const before = readFileSync(databasePath());
  await expect(launch()).rejects.toThrow('newer version');
  expect(readFileSync(databasePath()).equals(before)).toBe(true);
});
