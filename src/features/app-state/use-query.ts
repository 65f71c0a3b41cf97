import { NavigationContext } from '@react-navigation/native';
import { use, useEffectEvent, useLayoutEffect, useState } from 'react';
import type { Subscription } from 'rxjs';
import { useRuntime } from './hooks';
import { keyOf, type Observe, type Query } from './query';
import { answerSoFar, takeAnswers } from './read-ahead';

/** Follows an `observeX` query. When its arguments change, the old answer stays until the new is read. */
export function useQuery<Args extends unknown[], Data>(
  observe: Observe<Args, Data>,
  ...args: Args
): Query<Data> {
  const { store } = useRuntime();
  const screen = use(NavigationContext);
  const key = keyOf(args);
  const [answer, setAnswer] = useState(() => answerSoFar(store, observe, args));

  const subscribe = useEffectEvent(() => takeAnswers(store, observe, args).subscribe(setAnswer));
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
