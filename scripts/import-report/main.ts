import { closeSync, openSync, readSync, statSync } from 'node:fs';
import { basename, resolve } from 'node:path';
import { createNodeServices } from '../../dev/node/node-services';
import { promised } from '../../dev/stand-ins/promised';
import { createStore } from '../../src/data/store';
import { Refusal } from '../../src/domain/refusal';
import type { PickedFile } from '../../src/ports/files';
import { readOptions } from './options';
import { importAndReport } from './report';

function pickFromDisk(path: string): PickedFile {
  const stats = statSync(path, { throwIfNoEntry: false });
  if (!stats?.isFile()) throw new Refusal(`There is no file at ${path}.`);
  const descriptor = openSync(path, 'r');
  return {
    name: basename(path),
    sizeBytes: stats.size,
    read: (position, length) =>
      promised(() => {
        const bytes = new Uint8Array(length);
        return bytes.subarray(0, readSync(descriptor, bytes, { position }));
      }),
    release: () => promised(() => closeSync(descriptor)),
  };
}

async function main(): Promise<void> {
  const { path, choices } = readOptions(process.argv.slice(2));
  const standIns = createNodeServices({ path: ':memory:', now: Date.now() });
  // npm runs a script from the project's root, and says here where it was called from.
  const file = pickFromDisk(resolve(process.env.INIT_CWD ?? '', path));
  const pick = () => Promise.resolve(file);
  const services = { ...standIns, files: { ...standIns.files, pick } };
  const store = createStore(services.openSql);
  try {
    console.log(JSON.stringify(await importAndReport({ store, services }, choices), null, 2));
  } finally {
    await store.close();
  }
}

main().catch((error: unknown) => {
  console.error(error instanceof Refusal ? error.message : error);
  process.exitCode = 1;
});
