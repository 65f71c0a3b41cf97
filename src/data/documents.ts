import { rxStorageWriteErrorToRxError } from 'rxdb';
import type { MangoQuery, RxCollection, RxDocument, RxStorageWriteError } from 'rxdb';
import { map, type Observable } from 'rxjs';

/** The document without RxDB's own fields. Nested values are shared, so never mutate them. */
export function plain<Document>(document: RxDocument<Document>): Document {
  return document.toJSON() as Document;
}

export async function getAll<Document>(
  collection: RxCollection<Document>,
  query?: MangoQuery<Document>,
): Promise<Document[]> {
  return (await collection.find(query).exec()).map(plain);
}

export function observeAll<Document>(
  collection: RxCollection<Document>,
  query?: MangoQuery<Document>,
): Observable<Document[]> {
  return collection.find(query).$.pipe(map((documents) => documents.map(plain)));
}

export async function getByIds<Document>(
  collection: RxCollection<Document>,
  ids: readonly string[],
): Promise<Document[]> {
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

/** Inserts each document, or replaces the one with its id. */
export async function putAll<Document>(
  collection: RxCollection<Document>,
  documents: readonly NoInfer<Document>[],
): Promise<void> {
  if (documents.length > 0) throwFirst(await collection.bulkUpsert([...documents]));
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
