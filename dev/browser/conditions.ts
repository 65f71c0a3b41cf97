import type { AlertPermissions } from '../../src/ports/rest-alerts';
import type { SqlFaults } from '../stand-ins/watched-sql';
import { outerWindow } from './outer-window';

export interface Permissions extends AlertPermissions {
  photos: 'granted' | 'denied';
}

/** What the phone is like when the app starts. */
export interface Conditions {
  permissions?: Partial<Permissions>;
  faults?: Partial<SqlFaults>;
  /** How far the phone's clock is ahead of the computer's. */
  clockOffsetMs?: number;
  /** Stops the computer's clock there, so that the phone's time passes only when it is told to. */
  stoppedAt?: number;
}

/** The query parameter that gives one launch its conditions, as JSON. */
export const CONDITIONS_PARAMETER = 'conditions';
const STORAGE_KEY = 'rung-preview';

/** The remembered conditions and then those in the address, which a reload will not see again. */
export function takeConditions(): Conditions[] {
  const { location, history } = outerWindow();
  const address = new URL(location.href);
  const given = address.searchParams.get(CONDITIONS_PARAMETER);
  if (given !== null) {
    address.searchParams.delete(CONDITIONS_PARAMETER);
    history.replaceState(null, '', address);
  }
  return [localStorage.getItem(STORAGE_KEY), given]
    .filter((json) => json !== null)
    .map((json) => JSON.parse(json) as Conditions);
}

/** Permissions and the time outlast a launch, as on a phone. Faults do not. */
export function rememberConditions(conditions: Omit<Conditions, 'faults'>): void {
  localStorage.setItem(STORAGE_KEY, JSON.stringify(conditions));
}
