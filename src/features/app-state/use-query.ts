import { useEffectEvent, useLayoutEffect, useState } from 'react';
import type { Observable } from 'rxjs';
import type { Database } from '../../data/database';
import { useRuntime } from './hooks';

export type Query<Data> =
  | { status: 'loading'; data?: undefined }
  | { status: 'failed'; data?: undefined; error: unknown }
  /** `stale` data answers the arguments from before, and stays up while the new ones are read. */
  | { status: 'ready'; data: Data; stale: boolean };

/** Follows an `observeX` query. Its arguments are plain data, and are compared by value. */
export function useQuery<Args extends unknown[], Data>(
  observe: (db: Database, ...args: Args) => Observable<Data>,
  ...args: Args
): Query<Data> {
  const { store } = useRuntime();
  const key = JSON.stringify(args);
  const [answer, setAnswer] = useState<{ key: string; query: Query<Data> } | null>(null);

  const subscribe = useEffectEvent(() =>
    store
      .observe((db) => observe(db, ...args))
      .subscribe((outcome) =>
        setAnswer({
          key,
          query: outcome.status === 'ready' ? { ...outcome, stale: false } : outcome,
        }),
      ),
  );
  // A layout effect sends the read on its way before the screen is first painted.
  useLayoutEffect(() => {
    const subscription = subscribe();
    return () => subscription.unsubscribe();
  }, [key]);

  if (!answer) return { status: 'loading' };
  const { query } = answer;
  return query.status === 'ready' && answer.key !== key ? { ...query, stale: true } : query;
}
