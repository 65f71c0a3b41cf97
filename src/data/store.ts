import type { RxChangeEventBulk } from 'rxdb';
import { audit, BehaviorSubject, catchError, defer, filter, map, NEVER, of } from 'rxjs';
import { switchMap, tap, type Observable } from 'rxjs';
import type { Unreadable } from '../domain/damage';
import { MIGRATIONS } from '../domain/migrations';
import { createQueue } from '../domain/queue';
import { Refusal } from '../domain/refusal';
import type { OpenSql } from '../ports/sql';
import type { Database } from './database';
import { openConnection, type Connection } from './opening/connection';
import { emptyLog } from './opening/file';
import { addToTally, talliedRowsIn } from './opening/tally';

type Failure = { status: 'failed'; error: unknown };
type Outcome<Data> = { status: 'ready'; data: Data } | Failure;

type Work<Result> = (db: Database) => Promise<Result>;
type Query<Data> = (db: Database) => Observable<Data>;

/**
 * The one way to the database. Its calls run one at a time, in the order they were made. Work that
 * meets a damaged row is abandoned, and runs again after the repair.
 */
export interface Store {
  /** One transaction: all of it is on disk when this resolves, and none of it if it rejects. */
  write: <Result>(work: Work<Result>) => Promise<Result>;
  read: <Result>(work: Work<Result>) => Promise<Result>;
  /** Emits committed data only, and carries on after a reopening. */
  observe: <Data>(query: Query<Data>) => Observable<Outcome<Data>>;
  /** Opens the database, afresh if it is open. A failed query needs this to be tried again. */
  open: () => Promise<void>;
  /**
   * A write that starts from a fresh install's data. All that was there goes, damaged documents
   * included. All of it stays if this rejects.
   */
  replace: (fill: Work<void>) => Promise<void>;
  /** Deletes the file and opens an empty one. */
  erase: () => Promise<void>;
  close: () => Promise<void>;
}

/** Storage that keeps spoiling what is written must not have the screens repair it for ever. */
const MOST_UNASKED_REPAIRS = 3;

const failure = (error: unknown): Failure => ({ status: 'failed', error });

function trusted<Result>({ damage }: Connection, result: Result): Result {
  if (damage.hasNews()) throw new Error('A stored row is damaged.');
  return result;
}

const deletesDocument = ({ collectionName, events }: RxChangeEventBulk<unknown>): boolean =>
  collectionName !== 'cache' && events.some(({ operation }) => operation === 'DELETE');

/** If this finds no room, the deletion stands all the same, and SQLite catches up later. */
const wipeDeleted = ({ driver }: Connection): Promise<unknown> =>
  Promise.allSettled([emptyLog(driver)]);

export function createStore(openSql: OpenSql, migrations = MIGRATIONS): Store {
  const state$ = new BehaviorSubject<Outcome<Connection> | null>(null);
  const writing$ = new BehaviorSubject(false);
  const enqueue = createQueue();
  let suspects: Unreadable[] = [];
  let unaskedRepairs = 0;

  const current = (): Connection | null =>
    state$.value?.status === 'ready' ? state$.value.data : null;

  function adopt(connection: Connection): Connection {
    if (!connection.readOnly) suspects = [];
    state$.next({ status: 'ready', data: connection });
    return connection;
  }

  /** Closing the connection also rolls back an open transaction. */
  async function disconnect(end: 'close' | 'destroy' = 'close'): Promise<void> {
    const connection = current();
    state$.next(null);
    if (connection?.damage.hasNews()) suspects = connection.damage.all();
    await connection?.db.close();
    await connection?.driver[end]();
  }

  /** If the file cannot be opened for writing, this rejects, but leaves it open for reading. */
  async function reconnect(): Promise<Connection> {
    await disconnect();
    try {
      return adopt(await openConnection(openSql, { migrations, suspects }));
    } catch (error) {
      const fail = (): void => state$.next(failure(error));
      if (error instanceof Refusal) fail();
      else
        await openConnection(openSql, { migrations, suspects, readOnly: true }).then(adopt, fail);
      throw error;
    }
  }

  function reconnectToRead(): Promise<Connection> {
    return reconnect().catch((error: unknown) => {
      const readOnly = current();
      if (!readOnly) throw error;
      return readOnly;
    });
  }

  async function connect(purpose: 'read' | 'write'): Promise<Connection> {
    const open = current();
    const isSound = open && !open.damage.hasNews();
    if (purpose === 'read') return isSound ? open : reconnectToRead();
    return isSound && !open.readOnly ? open : reconnect();
  }

  async function attempt<Result>(
    purpose: 'read' | 'write',
    task: (connection: Connection) => Promise<Result>,
  ): Promise<Result> {
    const connection = await connect(purpose);
    try {
      return await task(connection);
    } catch (error) {
      if (!connection.damage.hasNews()) throw error;
      return task(await connect(purpose));
    }
  }

  /**
   * RxDB's caches still hold what was rolled back, and remember a failed read. If reopening fails
   * too, the next call tries again, and the first error is the one to report.
   */
  const startAfresh = (): Promise<unknown> => Promise.allSettled([reconnect()]);

  async function read<Result>(connection: Connection, work: Work<Result>): Promise<Result> {
    try {
      return trusted(connection, await work(connection.db));
    } catch (error) {
      if (!(error instanceof Refusal)) await startAfresh();
      throw error;
    }
  }

  async function transact<Result>(connection: Connection, work: Work<Result>): Promise<Result> {
    const { driver, db } = connection;
    let [changed, deleted, rowsAdded] = [false, false, 0];
    const changes = db.eventBulks$.subscribe((bulk) => {
      changed = true;
      deleted ||= deletesDocument(bulk);
      rowsAdded += talliedRowsIn(bulk);
    });
    writing$.next(true);
    try {
      // The work need not wait for this: if it fails, the driver refuses each write and the commit.
      void Promise.allSettled([driver.execute('BEGIN IMMEDIATE')]);
      const result = trusted(connection, await work(db));
      await addToTally(driver, rowsAdded);
      await driver.execute('COMMIT');
      if (deleted) void wipeDeleted(connection);
      return result;
    } catch (error) {
      const isUntouched = error instanceof Refusal && !changed;
      await (isUntouched ? driver.execute('ROLLBACK').catch(startAfresh) : startAfresh());
      throw error;
    } finally {
      changes.unsubscribe();
      writing$.next(false);
    }
  }

  async function replace(replacement: Work<void>): Promise<void> {
    await disconnect();
    try {
      await wipeDeleted(adopt(await openConnection(openSql, { migrations, replacement })));
    } catch (error) {
      await startAfresh();
      throw error;
    }
  }

  /** True when a repair is on its way, after which every query answers again. */
  function asksForRepair(connection: Connection): boolean {
    if (!connection.damage.hasNews() || unaskedRepairs >= MOST_UNASKED_REPAIRS) return false;
    void enqueue(async () => {
      if (current() !== connection) return;
      unaskedRepairs += 1;
      await startAfresh();
    });
    return true;
  }

  function observeOn<Data>(connection: Connection, query: Query<Data>): Observable<Outcome<Data>> {
    return defer(() => query(connection.db)).pipe(
      audit(() => writing$.pipe(filter((writing) => !writing))),
      map((data) => ({ status: 'ready', data: trusted(connection, data) }) as const),
      catchError((error: unknown) => (asksForRepair(connection) ? NEVER : of(failure(error)))),
    );
  }

  function observe<Data>(query: Query<Data>): Observable<Outcome<Data>> {
    let hasAnswered = false;
    return state$.pipe(
      switchMap((state) => {
        if (state?.status === 'ready') return observeOn(state.data, query);
        // While the file will not open, a screen keeps what it shows, and with it what was typed.
        return state && !hasAnswered ? of(state) : NEVER;
      }),
      tap(() => (hasAnswered = true)),
    );
  }

  return {
    write: (work) => enqueue(() => attempt('write', (open) => transact(open, work))),
    read: (work) => enqueue(() => attempt('read', (open) => read(open, work))),
    observe: (query) => defer(() => observe(query)),
    open: () =>
      enqueue(async () => {
        unaskedRepairs = 0;
        await reconnectToRead();
      }),
    replace: (fill) => enqueue(() => replace(fill)),
    erase: () =>
      enqueue(async () => {
        await connect('read');
        await disconnect('destroy');
        suspects = [];
        // The data is gone whether or not the empty file can be made yet.
        await startAfresh();
      }),
    close: () => enqueue(() => disconnect()),
  };
}
