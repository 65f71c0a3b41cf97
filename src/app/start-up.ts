import { combineLatest, defer, distinctUntilChanged, Observable, switchMap } from 'rxjs';
import { shallow } from 'zustand/shallow';
import { watchRest } from '../actions/watch-rest';
import { getCatalogue, observeCatalogue } from '../data/catalogue';
import { observeGuidance, outlineOf } from '../data/guidance';
import { observeHome } from '../data/home';
import { observePreferences } from '../data/preferences';
import { observeActiveSession } from '../data/sessions';
import { createFormat } from '../domain/format/format';
import { dateOf, dayOf, shiftDay } from '../domain/time/day';
import type { Runtime } from '../features/app-state/app-state';
import { readAhead } from '../features/app-state/read-ahead';
import { screens } from './screens';

function followCalendar({ services: { clock, presence }, state }: Runtime): () => void {
  let cancelTimer: (() => void) | undefined;
  function turnDay(): void {
    const wallTime = clock.wallTime(clock.now());
    const today = dayOf(wallTime);
    state.setState({ today });
    cancelTimer?.();
    cancelTimer = clock.after(dateOf(shiftDay(today, 1)).getTime() - wallTime.getTime(), turnDay);
  }
  turnDay();
  const stopListening = presence.onChange(turnDay);
  return () => {
    stopListening();
    cancelTimer?.();
  };
}

function followRest(runtime: Runtime): () => void {
  const { setState } = runtime.state;
  return watchRest(runtime, {
    onRest: (rest) => setState({ rest }),
    onRestOver: () => setState({ bulletin: { kind: 'rest-over' } }),
    onPermissions: (alertPermissions) =>
      setState((old) =>
        shallow(old.alertPermissions, alertPermissions) ? old : { alertPermissions },
      ),
    onAlertFailed: () => setState({ bulletin: { kind: 'alert-failed' } }),
  });
}

function mirror(runtime: Runtime): Observable<void> {
  const {
    store,
    state,
    services: { region },
  } = runtime;
  const essentials$ = store.observe((db) =>
    combineLatest({
      catalogue: observeCatalogue(db),
      preferences: observePreferences(db, region),
      activeSession: observeActiveSession(db),
    }),
  );
  return new Observable((subscriber) => {
    subscriber.add(followCalendar(runtime));
    subscriber.add(followRest(runtime));
    return essentials$.subscribe((outcome) => {
      if (outcome.status === 'failed') return subscriber.error(outcome.error);
      const { unit } = outcome.data.preferences.settings;
      state.setState(({ format }) => ({
        ...outcome.data,
        format: format.unit === unit ? format : createFormat(unit, region),
      }));
      subscriber.next();
    });
  });
}

/** So that the splash screen gives way to a screen that is ready to use. */
async function prepareFirstScreen({ store, state }: Runtime): Promise<void> {
  const { activeSession, today } = state.getState();
  if (!activeSession) return readAhead(store, observeHome, today);
  await Promise.all([
    readAhead(store, observeGuidance, outlineOf(activeSession)),
    screens.get('ActiveSession')?.preload(),
  ]);
}

/** Opens the database and keeps the app's state current. It emits once screens can be shown. */
export function startUp(runtime: Runtime, isRetry: boolean): Observable<void> {
  const { store } = runtime;
  return defer(() => (isRetry ? store.open() : store.read(getCatalogue))).pipe(
    switchMap(() => mirror(runtime)),
    distinctUntilChanged(),
    switchMap(() => prepareFirstScreen(runtime)),
  );
}
