import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AlertPermissions, RestAlert, RestAlerts } from '../../src/ports/rest-alerts';
import type { ClockStandIn } from './clock';
import type { DeviceLog } from './device-log';
import { promised } from './promised';

/** How late an alert comes without the permission for exact alarms. */
export const INEXACT_ALARM_DELAY_MS = 60_000;

export interface RestAlertsStandIn extends RestAlerts {
  readonly pending: RestAlert | null;
  /** The delivered alert that is still in the notification shade. */
  readonly showing: RestAlert | null;
  readonly delivered: RestAlert[];
  permissions: StoreApi<AlertPermissions>;
  setPermissions(permissions: Partial<AlertPermissions>): void;
  /** What the trainee will say to the system's question. They allow it unless told otherwise. */
  answerWith(answer: 'granted' | 'denied'): void;
}

/** As on Android, scheduling never fails, and an alert shows even while the app is open. */
export function createRestAlerts(clock: ClockStandIn, log: DeviceLog): RestAlertsStandIn {
  const permissions = createStore<AlertPermissions>(() => ({
    notifications: 'unasked',
    exactAlarms: 'granted',
  }));
  let answer: 'granted' | 'denied' = 'granted';
  let pending: { alert: RestAlert; cancelAlarm: () => void } | null = null;
  let showing: RestAlert | null = null;

  function deliver(alert: RestAlert): void {
    pending = null;
    if (permissions.getState().notifications !== 'granted') return;
    showing = alert;
    log.record({ type: 'alert-delivered', alert });
  }

  function cancel(): void {
    if (!pending && !showing) return;
    pending?.cancelAlarm();
    pending = showing = null;
    log.record({ type: 'alert-cancelled' });
  }

  function schedule(alert: RestAlert): void {
    if (alert.endsAt <= clock.now()) return cancel();
    pending?.cancelAlarm();
    const delayMs = permissions.getState().exactAlarms === 'denied' ? INEXACT_ALARM_DELAY_MS : 0;
    pending = { alert, cancelAlarm: clock.alarm(alert.endsAt + delayMs, () => deliver(alert)) };
    log.record({ type: 'alert-scheduled', alert });
  }

  function ask(): AlertPermissions {
    if (permissions.getState().notifications === 'unasked') {
      permissions.setState({ notifications: answer });
      log.record({ type: 'permission-asked' });
    }
    return permissions.getState();
  }

  return {
    schedule: (alert) => promised(() => schedule(alert)),
    cancel: () => promised(cancel),
    getPermissions: () => promised(permissions.getState),
    requestPermission: () => promised(ask),
    openSystemSettings: (permission) =>
      promised(() => log.record({ type: 'settings-opened', permission })),

    permissions,
    setPermissions: (changes) => permissions.setState(changes),
    answerWith: (next) => void (answer = next),
    get pending() {
      return pending?.alert ?? null;
    },
    get showing() {
      return showing;
    },
    get delivered() {
      return log.ofType('alert-delivered').map(({ alert }) => alert);
    },
  };
}
