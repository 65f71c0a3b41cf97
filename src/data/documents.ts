import { getDefaultRevision, getDefaultRxDocumentMeta, rxStorageWriteErrorToRxError } from 'rxdb';
import type { MangoQuery, RxCollection, RxDocument, RxDocumentData } from 'rxdb';
import type { RxQuery, RxStorageWriteError } from 'rxdb';
import { map, type Observable } from 'rxjs';
import { rememberWhileKept } from '../domain/remember';

const withoutBookkeeping = rememberWhileKept((document: RxDocument): object => {
  const { _rev, _meta, _deleted, _attachments, ...fields } = document.toJSON(true);
  return fields;
});

/** The document without RxDB's own fields. Every reader gets the same object, so never mutate it. */
export function plain<Document>(document: RxDocument<Document>): Document {
  return withoutBookkeeping(document as unknown as RxDocument) as Document;
}

const everything = rememberWhileKept((collection: RxCollection) => collection.find());

/** Building a query costs RxDB more than answering it from memory, so the commonest one is kept. */
function find<Document>(
  collection: RxCollection<Document>,
  query?: MangoQuery<Document>,
): RxQuery<Document, RxDocument<Document>[]> {
  return query ? collection.find(query) : everything(collection as RxCollection);
}

export async function getAll<Document>(
  collection: RxCollection<Document>,
  query?: MangoQuery<Document>,
): Promise<Document[]> {
  return (await find(collection, query).exec()).map(plain);
}

export function observeAll<Document>(
  collection: RxCollection<Document>,
  query?: MangoQuery<Document>,
): Observable<Document[]> {
  return find(collection, query).$.pipe(map((documents) => documents.map(plain)));
}

export async function getByIds<Document>(
  collection: RxCollection<Document>,
  ids: readonly string[],
): Promise<Document[]> {
  if (ids.length === 0) return [];
  return [...(await collection.findByIds([...ids]).exec()).values()].map(plain);
}

export function observeByIds<Document>(
  collection: RxCollection<Document>,
  ids: readonly string[],
): Observable<Document[]> {
  return collection.findByIds([...ids]).$.pipe(map((found) => [...found.values()].map(plain)));
}

/** RxDB's bulk writes return their errors instead of throwing them. */
function throwFirst<Document>({
  error: [first],
}: {
  error: RxStorageWriteError<Document>[];
}): void {
  if (first) throw rxStorageWriteErrorToRxError(first);
}

/**
 * Inserts each document, or replaces the one with its id. `bulkUpsert` would learn of the old ones
 * from a failed insert, and so read, parse and copy each of them although it has them in memory.
 */
export async function putAll<Document>(
  collection: RxCollection<Document>,
  documents: readonly NoInfer<Document>[],
): Promise<void> {
  if (documents.length === 0) return;
  const { schema, storageInstance } = collection;
  const idOf = (document: Document): string => schema.getPrimaryOfDocumentData(document);
  const stored = await collection.findByIds(documents.map(idOf)).exec();
  const writes = documents.map((document) => ({
    previous: stored.get(idOf(document))?.toJSON(true) as RxDocumentData<Document> | undefined,
    document: {
      ...document,
      _deleted: false,
      _attachments: {},
      _rev: getDefaultRevision(),
      _meta: getDefaultRxDocumentMeta(),
    },
  }));
  throwFirst(await storageInstance.bulkWrite(writes, 'put-all'));
}

export async function removeByIds<Document>(
  collection: RxCollection<Document>,
  ids: readonly string[],
): Promise<void> {
  if (ids.length === 0) return;
  throwFirst(await collection.bulkRemove([...ids]));
  // RxDB keeps a removed document whole, for replication. Its cleanup plugin would purge it
  // later and outside the transaction.
  await collection.storageInstance.cleanup(0);
}
