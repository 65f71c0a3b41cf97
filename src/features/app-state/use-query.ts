import { NavigationContext } from '@react-navigation/native';
import { use, useEffectEvent, useLayoutEffect, useState } from 'react';
import type { Observable, Subscription } from 'rxjs';
import type { Database } from '../../data/database';
import { useRuntime } from './hooks';

export type Query<Data> =
  | { status: 'loading'; data?: undefined }
  | { status: 'failed'; data?: undefined; error: unknown }
  | { status: 'ready'; data: Data };

/**
 * Follows an `observeX` query. Its arguments are plain data, compared by value. When they change,
 * the old answer stays up until the new one is read.
 */
export function useQuery<Args extends unknown[], Data>(
  observe: (db: Database, ...args: Args) => Observable<Data>,
  ...args: Args
): Query<Data> {
  const { store } = useRuntime();
  const screen = use(NavigationContext);
  const key = JSON.stringify(args);
  const [answer, setAnswer] = useState<Query<Data>>({ status: 'loading' });

  const subscribe = useEffectEvent(() =>
    store.observe((db) => observe(db, ...args)).subscribe(setAnswer),
  );
  // A layout effect sends the read on its way before the screen is first painted.
  useLayoutEffect(() => {
    let subscription: Subscription | null = screen?.isFocused() === false ? null : subscribe();
    // A covered screen keeps its last answer, so that it costs the screen in front nothing.
    const listeners = [
      screen?.addListener('focus', () => (subscription ??= subscribe())),
      screen?.addListener('blur', () => {
        subscription?.unsubscribe();
        subscription = null;
      }),
    ];
    return () => {
      subscription?.unsubscribe();
      for (const remove of listeners) remove?.();
    };
  }, [key, screen]);

  return answer;
}
