import { addRxPlugin, createRxDatabase, randomToken } from 'rxdb';
import { disableWarnings, RxDBDevModePlugin } from 'rxdb/plugins/dev-mode';
import { RxDBMigrationSchemaPlugin } from 'rxdb/plugins/migration-schema';
import { wrappedValidateAjvStorage } from 'rxdb/plugins/validate-ajv';
import { createNodeSql } from '../../../dev/node/node-sql';
import { watchSql } from '../../../dev/stand-ins/watched-sql';
import { createSqliteStorage } from './sqlite-storage';

disableWarnings();
addRxPlugin(RxDBDevModePlugin);
addRxPlugin(RxDBMigrationSchemaPlugin);

const schema = {
  version: 0,
  primaryKey: 'id',
  type: 'object',
  properties: {
    id: { type: 'string', maxLength: 40 },
    status: { type: 'string', maxLength: 10 },
    startedAt: { type: 'integer', minimum: 0, maximum: 1e14, multipleOf: 1 },
    routineId: { type: ['string', 'null'] },
    importKey: { type: 'string' },
    notes: { type: 'string' },
  },
  required: ['id', 'status', 'startedAt'],
  indexes: [['status', 'startedAt']],
  internalIndexes: [
    ['routineId', 'startedAt', 'id'],
    ['importKey', 'id'],
  ],
};

const session = (n, fields = {}) => ({ id: `s${n}`, status: 'finished', startedAt: n, ...fields });
const many = (count) => Array.from({ length: count }, (_, n) => session(n));
const newestFirst = [{ startedAt: 'desc' }, { id: 'desc' }];

let sql, driver, database, sessions, onUnreadable;

async function open(collection = { schema }) {
  database = await createRxDatabase({
    name: randomToken(),
    multiInstance: false,
    allowSlowCount: true,
    storage: wrappedValidateAjvStorage({ storage: createSqliteStorage(driver, { onUnreadable }) }),
  });
  ({ sessions } = await database.addCollections({ sessions: collection, others: { schema } }));
}

async function reopen(collection?) {
  await database.close();
  sql.startLog();
  await open(collection);
}

const idsOf = async (query) => (await sessions.find(query).exec()).map(({ id }) => id);
const verbs = () => sql.statements.map((statement) => statement.sql.split(' ')[0]);

async function planOf(statement) {
  const steps = await driver.execute(`EXPLAIN QUERY PLAN ${statement.sql}`, statement.params);
  return steps.map(({ detail }) => detail).join('\n');
}

beforeEach(async () => {
  sql = watchSql(createNodeSql(':memory:'));
  driver = await sql.open();
  onUnreadable = jest.fn();
  await open();
  sql.startLog();
});

afterEach(async () => {
  await database.close();
  await driver.close();
});

describe('writing', () => {
  it('gives any text back after reopening', async () => {
    const stored = session(1, { id: `'?\\ é💪`, notes: `'); DROP TABLE x; --\u0000\ud83d 💪` });
    await (await sessions.insert(stored)).patch({ startedAt: 2 });
    await reopen();
    const found = await sessions.findByIds([stored.id, 'absent']).exec();
    expect([...found.values()].map((one) => one.toJSON())).toEqual([{ ...stored, startedAt: 2 }]);
    await expect(sessions.insert(stored)).rejects.toMatchObject({ code: 'CONFLICT' });
  });

  it('lets one of two writes to the same revision through', async () => {
    const document = await sessions.insert(session(1));
    const results = await Promise.allSettled(['a', 'b'].map((notes) => document.patch({ notes })));
    expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'rejected']);
    expect(results[1].reason.parameters.writeError.documentInDb.notes).toBe('a');
  });

  it('updates a document with one indexed read, and with none when it was the last written', async () => {
    const document = await sessions.insert(session(1));
    await sessions.insert(session(2));
    sql.startLog();
    await document.incrementalPatch({ notes: 'Good day' });
    await document.incrementalPatch({ notes: 'Very good day' });
    expect(verbs()).toEqual(['SELECT', 'INSERT', 'INSERT']);
    expect(await planOf(sql.statements[0])).toMatch(/SEARCH stored USING INDEX .*\(id=\?\)/);
  });

  it('writes and finds more documents than SQLite has variables for', async () => {
    await sessions.bulkInsert(many(4000));
    expect(sql.statements.length).toBeLessThan(20);
    const ids = many(40_000).map(({ id }) => id);
    expect(await sessions.storageInstance.findDocumentsById(ids, false)).toHaveLength(4000);
  });

  it('announces no failed write, and takes the next one', async () => {
    const announced = [];
    sessions.$.subscribe(({ documentId }) => announced.push(documentId));
    sql.failNext();
    await expect(sessions.insert(session(1))).rejects.toThrow('disk is full');
    await sessions.insert(session(2));
    expect(announced).toEqual(['s2']);
    expect(await idsOf({})).toEqual(['s2']);
  });

  it('keeps a query right, at whichever moment of a write it starts', async () => {
    for (let lead = -30; lead < 30; lead++) {
      const after = async (turns, start) => {
        for (let turn = 0; turn < turns; turn++) await null;
        return start();
      };
      const added = session(lead + 30);
      const query = sessions.find({ selector: { startedAt: added.startedAt } });
      await Promise.all([
        after(lead, () => query.exec()),
        after(-lead, () => sessions.insert(added)),
      ]);
      expect((await query.exec()).map(({ id }) => id)).toEqual([added.id]);
    }
  });

  it('cleans up tombstones once they are old enough, and all of them on request', async () => {
    await sessions.bulkInsert(many(3));
    await sessions.bulkRemove(['s0', 's1']);
    await driver.execute(`UPDATE sessions_v0 SET "_meta.lwt" = iif(id = 's1', 9e14, 1)`);
    const storedIds = async () =>
      (await driver.execute('SELECT id FROM sessions_v0 ORDER BY id')).map(({ id }) => id);

    await sessions.storageInstance.cleanup(60_000);
    expect(await planOf(sql.statements.at(-1))).toMatch(/^SEARCH/);
    expect(await storedIds()).toEqual(['s1', 's2']);
    await sessions.storageInstance.cleanup(0);
    expect(await storedIds()).toEqual(['s2']);
  });
});

describe('opening', () => {
  it('takes three reads of an existing file', async () => {
    await reopen();
    expect(verbs()).toEqual(['SELECT', 'SELECT', 'SELECT']);
  });

  it('migrates to a new schema version and drops the old table', async () => {
    await sessions.bulkInsert(many(450));
    await reopen({
      schema: { ...schema, version: 1 },
      migrationStrategies: { 1: (old) => ({ ...old, status: 'moved' }) },
    });
    expect(await sessions.count({ selector: { status: 'moved' } }).exec()).toBe(450);
    const tables = await driver.execute(
      "SELECT name FROM sqlite_schema WHERE type = 'table' AND name LIKE '%sessions%'",
    );
    expect(tables.map(({ name }) => name)).toEqual(['sessions_v1']);
  });
});

describe('query plans', () => {
  const finished = { status: 'finished' };

  it.each([
    ['the newest page', { selector: finished, sort: newestFirst, limit: 20 }, '(status=?)'],
    [
      'a skipped page',
      { selector: finished, sort: newestFirst, skip: 20, limit: 20 },
      '(status=?)',
    ],
    [
      'a time range',
      { selector: { ...finished, startedAt: { $gte: 1, $lt: 9 } }, sort: newestFirst },
      '(status=? AND startedAt>? AND startedAt<?)',
    ],
    [
      'a range of keys',
      { selector: { id: { $gte: 'a', $lt: 'b' } }, sort: [{ id: 'asc' }] },
      '(id>? AND id<?)',
    ],
    [
      'a field that may be null',
      { selector: { routineId: 'r' }, sort: newestFirst },
      '(routineId=?)',
    ],
    [
      'a list of values',
      { selector: { importKey: { $in: ['a', 'b'] } }, sort: [{ importKey: 'asc' }] },
      '(importKey=?)',
    ],
  ])('reads %s from an index, already in order', async (_, query, search) => {
    await sessions.find(query).exec();
    const plan = await planOf(sql.statements[0]);
    expect(sql.statements[0].sql).toContain('LIMIT');
    expect(plan).toContain(search);
    expect(plan).not.toMatch(/SCAN sessions|TEMP B-TREE/);
  });

  it('searches a range of keys in the default order too', async () => {
    await sessions.find({ selector: { id: { $gte: 'a', $lt: 'b' } } }).exec();
    expect(await planOf(sql.statements[0])).toContain('(id>? AND id<?)');
  });

  it('counts in an index', async () => {
    await sessions.count({ selector: finished }).exec();
    expect(sql.statements[0].sql).toContain('count(*)');
    expect(await planOf(sql.statements[0])).toContain('(status=?)');
  });
});

describe.each(['{"id":"s3","sta', 'null', '[]'])('a row that holds %s', (damage) => {
  beforeEach(async () => {
    await sessions.bulkInsert(many(5));
    await driver.execute("UPDATE sessions_v0 SET _json = ? WHERE id = 's3'", [damage]);
    await reopen();
  });

  it('is reported, kept, and left out of full pages', async () => {
    expect(await idsOf({ sort: newestFirst, limit: 2 })).toEqual(['s4', 's2']);
    expect(await idsOf({ sort: newestFirst, limit: 2, skip: 2 })).toEqual(['s1', 's0']);
    expect(onUnreadable.mock.calls).toEqual([['sessions', 's3']]);
    expect(await sessions.findOne('s3').exec()).toBeNull();

    await sessions.storageInstance.cleanup(0);
    const [row] = await driver.execute("SELECT _json FROM sessions_v0 WHERE id = 's3'");
    expect(row._json).toBe(damage);
  });

  it('gives way to a new document with its id', async () => {
    await idsOf({});
    await sessions.insert(session(3));
    expect(await idsOf({ sort: newestFirst, limit: 2 })).toEqual(['s4', 's3']);
    expect(onUnreadable).toHaveBeenCalledTimes(1);
  });
});
