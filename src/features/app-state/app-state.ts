import { createStore, type StoreApi } from 'zustand';
import type { AppContext } from '../../actions/context';
import { createCatalogue, type Catalogue } from '../../domain/catalogue/catalogue';
import { createFormat, type Format } from '../../domain/format/format';
import type { ActiveSession, Rest } from '../../domain/sessions/types';
import { defaultPreferences } from '../../domain/settings/defaults';
import type { Preferences } from '../../domain/settings/types';
import { dayOf } from '../../domain/time/day';
import type { Day } from '../../domain/time/types';
import type { AlertPermissions } from '../../ports/rest-alerts';

/** What nearly every screen needs at once, mirrored from the database, and the timer's view state. */
export interface AppState {
  catalogue: Catalogue;
  preferences: Preferences;
  format: Format;
  today: Day;
  activeSession: ActiveSession | null;
  /** From the tap that starts a workout until its screen is in front. */
  isStartingWorkout: boolean;
  /** Only while it is running. */
  rest: Rest | null;
  /** The trainee's choice between overlay and pill, for the rest that this set started. */
  restView: { afterSetId: string; minimised: boolean } | null;
  alertPermissions: AlertPermissions | null;
  /** The latest thing to tell the trainee that no screen caused. */
  bulletin: { kind: 'rest-over' | 'alert-failed' } | null;
}

export interface Runtime extends AppContext {
  state: StoreApi<AppState>;
}

export function createAppState({ services }: AppContext): StoreApi<AppState> {
  const preferences = defaultPreferences(services.region);
  return createStore<AppState>(() => ({
    catalogue: createCatalogue({ exercises: [], variations: [], skills: [] }),
    preferences,
    format: createFormat(preferences.settings.unit, services.region),
    today: dayOf(services.clock.now()),
    activeSession: null,
    isStartingWorkout: false,
    rest: null,
    restView: null,
    alertPermissions: null,
    bulletin: null,
  }));
}
