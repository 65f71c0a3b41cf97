import fc from 'fast-check';
import { createRxDatabase, randomToken } from 'rxdb';
import { getRxStorageMemory } from 'rxdb/plugins/storage-memory';
import { createNodeSql } from '../../../dev/node/node-sql';
import { createSqliteStorage } from './sqlite-storage';

const unindexed = {
  version: 0,
  primaryKey: 'id',
  type: 'object',
  properties: {
    id: { type: 'string', maxLength: 4 },
    status: { type: 'string', maxLength: 4 },
    score: { type: 'number', minimum: -10, maximum: 10, multipleOf: 0.1 },
    parent: { type: ['string', 'null'] },
    rank: { type: 'integer' },
    note: { type: 'string' },
  },
  required: ['id', 'status', 'score'],
};
const indexed = {
  ...unindexed,
  indexes: [['status', 'score']],
  internalIndexes: [
    ['parent', 'id'],
    ['rank', 'id'],
  ],
};

const values = {
  id: fc.constantFrom('a', 'A', 'a.b', 'a-b', 'b', '1', '01', '10', '2', 'z'),
  status: fc.constantFrom('', 'new', 'New', 'old', '1'),
  score: fc.constantFrom(-2.5, 0, 0.1, 1, 2, 10),
  parent: fc.constantFrom(null, 'a', 'b'),
  rank: fc.constantFrom(0, 1, 2),
  note: fc.constantFrom('x', 'y', 'é'),
};
const field = fc.constantFrom(...Object.keys(values));
const document = fc.record(values, { requiredKeys: ['id', 'status', 'score', 'parent'] });
const documents = fc.uniqueArray(document, { selector: ({ id }) => id, maxLength: 8 });

const condition = field.chain((name) => {
  const operand = fc.oneof({ arbitrary: values[name], weight: 6 }, fc.constantFrom(null, 1, '1'));
  const test = fc.oneof(
    fc.tuple(fc.constantFrom('$eq', '$ne', '$gt', '$gte', '$lt', '$lte'), operand),
    fc.tuple(fc.constantFrom('$in', '$nin'), fc.array(operand, { maxLength: 4 })),
  );
  return fc
    .array(test, { minLength: 1, maxLength: 2 })
    .map((tests) => ({ [name]: Object.fromEntries(tests) }));
});
const branches = fc
  .tuple(fc.constantFrom('$and', '$or', '$nor'), fc.tuple(condition, condition))
  .map(([joiner, pair]) => ({ [joiner]: pair }));

const query = fc.record(
  {
    selector: fc
      .array(fc.oneof(condition, condition, branches), { maxLength: 2 })
      .map((parts) => Object.assign({}, ...parts)),
    sort: fc
      .uniqueArray(fc.tuple(field, fc.constantFrom('asc', 'desc')), {
        selector: ([name]) => name,
        maxLength: 2,
      })
      .map((parts) => parts.map(([name, direction]) => ({ [name]: direction }))),
    skip: fc.nat(2),
    limit: fc.integer({ min: 1, max: 5 }),
  },
  { requiredKeys: ['selector', 'sort'] },
);

const write = fc.oneof(
  fc.tuple(fc.constantFrom('bulkInsert', 'bulkUpsert'), documents),
  fc.tuple(fc.constant('bulkUpsert'), documents),
  fc.tuple(fc.constant('bulkRemove'), fc.uniqueArray(values.id, { maxLength: 3 })),
);
const step = fc.record({ write, cleansUp: fc.boolean(), queries: fc.array(query) });

const plain = (value) => JSON.parse(JSON.stringify(value));
const content = ({ _meta, _rev, ...fields }) => ({ ...fields, height: parseInt(_rev) });
const byId = (a, b) => (a.id < b.id ? -1 : 1);

/** Everything that a storage lets RxDB see while it takes these steps. */
async function observe(storage, schema, steps) {
  const database = await createRxDatabase({ name: randomToken(), storage, multiInstance: false });
  try {
    const { items } = await database.addCollections({ items: { schema } });
    const instance = items.storageInstance;
    const seen = [];
    const events = [];
    items.$.subscribe(({ operation, documentData }) =>
      events.push({ operation, ...content(documentData) }),
    );

    for (const { write, cleansUp, queries } of plain(steps)) {
      const { error } = await items[write[0]](write[1]);
      seen.push(error.map(({ documentInDb }) => content(documentInDb)).sort(byId));
      seen.push(events.splice(0).sort(byId));
      if (cleansUp) await instance.cleanup(0);

      for (const withDeleted of [true, false]) {
        const found = await instance.findDocumentsById(['a', 'b', '1', '01'], withDeleted);
        seen.push(found.map(content).sort(byId));
      }
      for (const { selector, ...page } of queries) {
        const found = await instance.query(prepare(items.find(page), selector));
        const counted = await instance.count(prepare(items.count(), selector));
        seen.push(found.documents.map(content), counted.count);
      }
    }
    return seen;
  } finally {
    await database.close();
  }
}

/** The plan is made without the selector, so the memory storage tries it on every document. */
function prepare(rxQuery, selector) {
  const { query, queryPlan } = rxQuery.getPreparedQuery();
  return {
    query: { ...query, selector: { ...query.selector, ...selector } },
    queryPlan: { ...queryPlan, selectorSatisfiedByIndex: false },
  };
}

it("agrees with RxDB's memory storage on random writes and queries", async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 3 }), async (steps) => {
      const driver = await createNodeSql(':memory:')();
      const seen = await observe(createSqliteStorage(driver), indexed, steps);
      await driver.close();
      expect(seen).toEqual(await observe(getRxStorageMemory(), unindexed, steps));
    }),
    { seed: 17, numRuns: 60 },
  );
});
