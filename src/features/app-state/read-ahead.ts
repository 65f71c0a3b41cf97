import { BehaviorSubject, finalize, firstValueFrom, skip } from 'rxjs';
import type { Observable, Subscription } from 'rxjs';
import type { Store } from '../../data/store';
import { rememberWhileKept } from '../../domain/remember';
import { keyOf, type Observe, type Query } from './query';

interface EarlyRead<Data> {
  key: string;
  answers$: BehaviorSubject<Query<Data>>;
  subscription: Subscription;
}

const LOADING = { status: 'loading' } as const;

const earlyReadsOf = rememberWhileKept<Store, Map<object, EarlyRead<unknown>>>(() => new Map());

/**
 * Starts the query of a screen that is about to open, and resolves at its first answer. The
 * screen's `useQuery` takes it over, so that the screen is drawn once, whole, and not empty first.
 */
export async function readAhead<Args extends unknown[]>(
  store: Store,
  observe: Observe<Args, unknown>,
  ...args: Args
): Promise<void> {
  const reads = earlyReadsOf(store);
  const answers$ = new BehaviorSubject<Query<unknown>>(LOADING);
  const answered = firstValueFrom(answers$.pipe(skip(1)), { defaultValue: null });
  const subscription = store.observe((db) => observe(db, ...args)).subscribe(answers$);
  subscription.add(() => answers$.complete());
  reads.get(observe)?.subscription.unsubscribe();
  reads.set(observe, { key: keyOf(args), answers$, subscription });
  await answered;
}

function findEarlyRead<Args extends unknown[], Data>(
  store: Store,
  observe: Observe<Args, Data>,
  args: Args,
): EarlyRead<Data> | undefined {
  const early = earlyReadsOf(store).get(observe);
  return early?.key === keyOf(args) ? (early as EarlyRead<Data>) : undefined;
}

export function answerSoFar<Args extends unknown[], Data>(
  store: Store,
  observe: Observe<Args, Data>,
  args: Args,
): Query<Data> {
  return findEarlyRead(store, observe, args)?.answers$.value ?? LOADING;
}

/** The query's answers, from the early read if there is one. */
export function takeAnswers<Args extends unknown[], Data>(
  store: Store,
  observe: Observe<Args, Data>,
  args: Args,
): Observable<Query<Data>> {
  const early = findEarlyRead(store, observe, args);
  if (!early) return store.observe((db) => observe(db, ...args));
  earlyReadsOf(store).delete(observe);
  return early.answers$.pipe(finalize(() => early.subscription.unsubscribe()));
}
