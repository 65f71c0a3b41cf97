import type { Observable } from 'rxjs';
import type { Database } from '../../data/database';

export type Query<Data> =
  | { status: 'loading'; data?: undefined }
  | { status: 'failed'; data?: undefined; error: unknown }
  | { status: 'ready'; data: Data };

export type Observe<Args extends unknown[], Data> = (
  db: Database,
  ...args: Args
) => Observable<Data>;

/** Arguments are plain data, compared by value. */
export const keyOf = (args: readonly unknown[]): string => JSON.stringify(args);
