import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliDecompressSync } from 'node:zlib';
import { releaseFolder } from '../../../scripts/fixtures/places';
import { formatVersion } from '../../../src/domain/migrations';
import { databasePath, launch } from '../../support/app';

export const fixtureOf = (format, name) => readFileSync(join(releaseFolder(format), name));

export const contentsOf = (format) => JSON.parse(fixtureOf(format, 'contents.json'));

export function installDatabase(format) {
  writeFileSync(databasePath(), brotliDecompressSync(fixtureOf(format, 'rung.db.br')));
}

export function installPhotos({ services }, format) {
  for (const file of readdirSync(join(releaseFolder(format), 'photos'))) {
    services.photos.stored.set(`photos/${file}`, fixtureOf(format, `photos/${file}`));
  }
}

/** The app on the data of every feature, after `tamper` has had its way with the closed file. */
export async function launchUsed(tamper = () => undefined) {
  installDatabase(formatVersion());
  const earlier = await launch();
  installPhotos(earlier, formatVersion());
  await earlier.store.close();
  tamper();
  return launch();
}
