import { audit, BehaviorSubject, catchError, defer, filter, map, NEVER, of, switchMap } from 'rxjs';
import type { Observable } from 'rxjs';
import { Refusal } from '../domain/refusal';
import type { OpenSql, SqlDriver } from '../ports/sql';
import { dropTables, openDatabase, prepareFile, type Database } from './database';
import { bringUpToDate } from './up-to-date';

export type Outcome<Data> = { status: 'ready'; data: Data } | { status: 'failed'; error: unknown };

export interface Unreadable {
  collection: string;
  id: string;
}

/** The one way to the database. Its calls run one at a time, in the order they were made. */
export interface Store {
  /** One transaction: all of it is on disk when this resolves, and none of it if it rejects. */
  write: <Result>(work: (db: Database) => Promise<Result>) => Promise<Result>;
  read: <Result>(work: (db: Database) => Promise<Result>) => Promise<Result>;
  /** Emits committed data only, and carries on after a reopening. */
  observe: <Data>(query: (db: Database) => Observable<Data>) => Observable<Outcome<Data>>;
  /** The documents that were found damaged, and are left out of every result. */
  unreadable$: Observable<Unreadable[]>;
  /** Opens the database, afresh if it is open. A failed read needs this to be tried again. */
  open: () => Promise<void>;
  /**
   * A write that starts from a fresh install's data. Nothing of what was there stays in the file,
   * damaged documents included, and all of it stays if this rejects.
   */
  replace: (fill: (db: Database) => Promise<void>) => Promise<void>;
  /** Deletes the file and opens an empty one. */
  erase: () => Promise<void>;
  close: () => Promise<void>;
}

interface Connection {
  driver: SqlDriver;
  db: Database;
}

export function createStore(openSql: OpenSql): Store {
  const connection$ = new BehaviorSubject<Connection | null>(null);
  const writing$ = new BehaviorSubject(false);
  const unreadable$ = new BehaviorSubject<Unreadable[]>([]);
  let queue: Promise<unknown> = Promise.resolve();

  function enqueue<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = queue.then(task);
    queue = Promise.allSettled([result]);
    return result;
  }

  function onUnreadable(collection: string, id: string): void {
    const known = unreadable$.value;
    if (known.some((one) => one.collection === collection && one.id === id)) return;
    unreadable$.next([...known, { collection, id }]);
  }

  async function connect(replacement?: (db: Database) => Promise<void>): Promise<Connection> {
    if (connection$.value) return connection$.value;
    const driver = await openSql();
    let db: Database | undefined;
    try {
      await prepareFile(driver);
      await driver.execute('BEGIN IMMEDIATE');
      if (replacement) await dropTables(driver);
      db = await openDatabase(driver, { onUnreadable });
      await bringUpToDate(db);
      await replacement?.(db);
      await driver.execute('COMMIT');
    } catch (error) {
      await db?.close();
      await driver.close();
      throw error;
    }
    const connection = { driver, db };
    connection$.next(connection);
    return connection;
  }

  /** Closing the connection also rolls back an open transaction. */
  async function disconnect(end: 'close' | 'destroy'): Promise<void> {
    const connection = connection$.value;
    connection$.next(null);
    await connection?.db.close();
    await connection?.driver[end]();
  }

  async function transact<Result>(work: (db: Database) => Promise<Result>): Promise<Result> {
    const { driver, db } = await connect();
    let changed = false;
    const changes = db.eventBulks$.subscribe(() => (changed = true));
    writing$.next(true);
    try {
      await driver.execute('BEGIN IMMEDIATE');
      const result = await work(db);
      await driver.execute('COMMIT');
      return result;
    } catch (error) {
      if (error instanceof Refusal && !changed) {
        await driver.execute('ROLLBACK');
      } else {
        // RxDB's caches still hold what was rolled back. If reopening fails too, the next call
        // tries again, and the first error is the one to report.
        await Promise.allSettled([disconnect('close').then(() => connect())]);
      }
      throw error;
    } finally {
      changes.unsubscribe();
      writing$.next(false);
    }
  }

  async function replace(fill: (db: Database) => Promise<void>): Promise<void> {
    await disconnect('close');
    const { driver } = await connect(fill).catch(async (error: unknown) => {
      await Promise.allSettled([connect()]);
      throw error;
    });
    unreadable$.next([]);
    // Until a checkpoint the old pages stay in the file and its log. If this one finds no room,
    // the data is replaced all the same, and SQLite makes its own later.
    await Promise.allSettled([driver.execute('PRAGMA wal_checkpoint(TRUNCATE)')]);
  }

  function observeCommitted<Data>(query: () => Observable<Data>): Observable<Outcome<Data>> {
    return defer(query).pipe(
      audit(() => writing$.pipe(filter((writing) => !writing))),
      map((data) => ({ status: 'ready', data }) as const),
      catchError((error: unknown) => of({ status: 'failed', error } as const)),
    );
  }

  return {
    unreadable$,
    write: (work) => enqueue(() => transact(work)),
    read: (work) => enqueue(async () => work((await connect()).db)),
    observe: (query) =>
      connection$.pipe(
        switchMap((open) => (open ? observeCommitted(() => query(open.db)) : NEVER)),
      ),
    open: () =>
      enqueue(async () => {
        await disconnect('close');
        await connect();
      }),
    replace: (fill) => enqueue(() => replace(fill)),
    erase: () =>
      enqueue(async () => {
        await connect();
        await disconnect('destroy');
        unreadable$.next([]);
        await connect();
      }),
    close: () => enqueue(() => disconnect('close')),
  };
}
