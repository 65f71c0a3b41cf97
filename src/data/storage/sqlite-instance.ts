import { categorizeBulkWriteRows, getPrimaryFieldOfPrimaryKey, now } from 'rxdb';
import type {
  BulkWriteRow,
  EventBulk,
  RxDocumentData,
  RxStorageBulkWriteResponse,
  RxStorageChangeEvent,
  RxStorageDefaultCheckpoint,
  RxStorageInstance,
  RxStorageInstanceCreationParams,
  StringKeys,
} from 'rxdb';
import { Subject } from 'rxjs';
import { createQueue } from '../../domain/queue';
import type { SqlDriver } from '../../ports/sql';
import { documentIn } from './row-json';
import { WRITTEN_AT_COLUMN, type Table } from './table';
import { createTableReader } from './table-reader';
import { replacedRowsStatement, upsertStatements } from './write-sql';

/** One collection on its table, which has to exist. */
export function createSqliteInstance<Doc>(
  driver: SqlDriver,
  table: Table,
  { databaseName, collectionName, schema, options }: RxStorageInstanceCreationParams<Doc, object>,
  onUnreadable: (id: string) => void,
): RxStorageInstance<Doc, Table, object> {
  const keyField = getPrimaryFieldOfPrimaryKey(schema.primaryKey) as StringKeys<Doc>;
  const idOf = (document: Doc): string => document[keyField] as string;
  const reader = createTableReader(driver, table, schema, onUnreadable);
  const changes = new Subject<EventBulk<RxStorageChangeEvent<Doc>, RxStorageDefaultCheckpoint>>();
  let lastStored: RxDocumentData<Doc> | undefined;

  // A write checks revisions and then stores, and no other write may come between the two.
  const inTurn = createQueue();

  async function findReplaced(
    writes: BulkWriteRow<Doc>[],
  ): Promise<Map<string, RxDocumentData<Doc>>> {
    // A workout is one document written over and over, and nothing else writes to this table.
    const [only] = writes.length === 1 ? writes : [];
    if (only && lastStored && idOf(only.document) === idOf(lastStored))
      return new Map([[idOf(lastStored), lastStored]]);

    const expected = new Map(writes.map(({ document, previous }) => [idOf(document), previous]));
    const { sql, params } = replacedRowsStatement(
      table,
      [...expected].map(([id, previous]) => [id, previous?._rev ?? null]),
    );
    const replaced = new Map<string, RxDocumentData<Doc>>();
    for (const row of await driver.execute(sql, params)) {
      const id = String(row._key);
      const document = row._json === null ? expected.get(id) : documentIn<Doc>(row);
      if (document) replaced.set(id, document);
    }
    return replaced;
  }

  async function write(
    writes: BulkWriteRow<Doc>[],
    context: string,
  ): Promise<RxStorageBulkWriteResponse<Doc>> {
    if (writes.length === 0) return { error: [] };
    const { bulkInsertDocs, bulkUpdateDocs, errors, eventBulk, newestRow } =
      categorizeBulkWriteRows(instance, keyField, await findReplaced(writes), writes, context);

    const documents = [...bulkInsertDocs, ...bulkUpdateDocs].map(({ document }) => document);
    // One at a time: a full disk can end the transaction, and a statement already sent would
    // then be stored on its own.
    for (const { sql, params } of upsertStatements(table, documents)) {
      await driver.execute(sql, params);
    }
    for (const document of documents) {
      reader.markRewritten(idOf(document));
      lastStored = document._deleted ? undefined : document;
    }

    if (newestRow && eventBulk.events.length > 0) {
      const { document } = newestRow;
      changes.next({ ...eventBulk, checkpoint: { id: idOf(document), lwt: document._meta.lwt } });
    }
    return { error: errors };
  }

  const instance: RxStorageInstance<Doc, Table, object> = {
    databaseName,
    collectionName,
    schema,
    options,
    internals: table,
    bulkWrite: (writes, context) => inTurn(() => write(writes, context)),
    findDocumentsById: (ids, withDeleted) => reader.byIds(ids, withDeleted),
    query: async ({ query }) => ({ documents: await reader.query(query) }),
    count: ({ query }) => reader.count(query),
    changeStream: () => changes.asObservable(),
    getAttachmentData: () => Promise.reject(new Error('This storage keeps no attachments.')),

    async cleanup(minimumAgeMs) {
      // With no minimum every tombstone goes, also one written before the clock was set back.
      const before = minimumAgeMs > 0 ? now() - minimumAgeMs : Number.MAX_SAFE_INTEGER;
      const sql = `DELETE FROM ${table.name} WHERE _deleted = 1 AND ${WRITTEN_AT_COLUMN} < ?`;
      await inTurn(() => driver.execute(sql, [before]));
      return true;
    },

    close: () => inTurn(() => changes.complete()),

    async remove() {
      await inTurn(() => driver.execute(`DROP TABLE IF EXISTS ${table.name}`));
      await instance.close();
    },
  };
  return instance;
}
