import { mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { createNodeServices } from '../../../dev/node/node-services';
import { createStore } from '../../../src/data/store';

const CHANGES_FILE =
  /^(INSERT|UPDATE|DELETE|CREATE|DROP|COMMIT|VACUUM|PRAGMA (user_version|wal_check))/;

/** The app with its photos on disk too. `beforeWrite` hears of each change to the folder. */
export function folderApp(folder, beforeWrite = (what) => what) {
  mkdirSync(join(folder, 'photos'), { recursive: true });
  const services = createNodeServices({ path: join(folder, 'rung.db') });
  const { openSql, photos: library } = services;

  const photos = {
    ...library,
    list: async () => readdirSync(join(folder, 'photos')).map((file) => `photos/${file}`),
    read: async (name) => readFileSync(join(folder, name)),
    async pick(id) {
      const picked = await library.pick(id);
      await photos.write(picked.name, await library.read(picked.name));
      return picked;
    },
    async write(name, bytes) {
      beforeWrite('write photo');
      writeFileSync(join(folder, name), bytes, { flag: 'wx' });
    },
    async remove(name) {
      beforeWrite('remove photo');
      rmSync(join(folder, name));
    },
    removeAll: async () => Promise.all((await photos.list()).map(photos.remove)),
  };

  async function open() {
    const driver = await openSql();
    return {
      close: driver.close,
      async execute(sql, params) {
        // Uncommitted pages then reach the disk, as they do in a large import.
        if (sql.startsWith('BEGIN')) await driver.execute('PRAGMA cache_size = 1');
        if (CHANGES_FILE.test(sql)) beforeWrite(sql.slice(0, 60));
        return driver.execute(sql, params);
      },
      destroy() {
        beforeWrite('delete file');
        return driver.destroy();
      },
    };
  }
  return { services: { ...services, photos, openSql: open }, store: createStore(open) };
}
