import { addRxPlugin, createRxDatabase } from 'rxdb';
import { disableWarnings, RxDBDevModePlugin } from 'rxdb/plugins/dev-mode';
import { wrappedValidateAjvStorage } from 'rxdb/plugins/validate-ajv';
import { createNodeSql } from '../../dev/node/node-sql';
import { schemas } from '../../src/data/schemas';
import { createSqliteStorage } from '../../src/data/storage/sqlite-storage';
import { formatVersion } from '../../src/domain/migrations';
import { launch } from '../support/app';
import { stored } from '../support/own-exercises';
import { installDatabase } from './support/releases';

// In a file of its own, since a plugin cannot be taken out again.
test('the schemas and the documents of every feature pass RxDB’s own checks', async () => {
  installDatabase(formatVersion());
  const app = await launch();
  const documents = {};
  for (const name of Object.keys(schemas)) documents[name] = await stored(app, name);
  await app.store.close();

  disableWarnings();
  addRxPlugin(RxDBDevModePlugin);
  const driver = await createNodeSql(':memory:')();
  const storage = wrappedValidateAjvStorage({ storage: createSqliteStorage(driver) });
  const db = await createRxDatabase({ name: 'checked', multiInstance: false, storage });
  try {
    for (const [name, schema] of Object.entries(schemas)) {
      await db.addCollections({ [name]: { schema } });
      const { success, error } = await db[name].bulkInsert(documents[name]);
      expect(error).toEqual([]);
      expect(success).not.toHaveLength(0);
    }
    await expect(db.weights.insert({ day: 'a', weightKg: 'heavy' })).rejects.toThrow();
  } finally {
    await db.close();
    await driver.close();
  }
});
