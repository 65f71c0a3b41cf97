import { statSync } from 'node:fs';
import { createNodeServices } from '../../../dev/node/node-services';
import { databasePath } from '../../../test/support/app';
import { prepareFile } from './file';

let driver;

beforeEach(async () => {
  driver = await createNodeServices({ path: databasePath() }).openSql();
  await prepareFile(driver, 1);
});

afterEach(() => driver.close());

test('SQLite needs no folder for temporary files', async () => {
  const IN_MEMORY = 2;
  const [setting] = await driver.execute('SELECT * FROM pragma_temp_store');
  expect(setting).toEqual({ temp_store: IN_MEMORY });
});

test('the log gives back the room that a large write took', async () => {
  const logMb = () => statSync(`${databasePath()}-wal`).size / 1e6;
  await driver.execute('CREATE TABLE large AS SELECT zeroblob(10e6) AS content');
  expect(logMb()).toBeGreaterThan(10);
  await driver.execute('INSERT INTO large VALUES (1)');
  expect(logMb()).toBeLessThan(5);
});
