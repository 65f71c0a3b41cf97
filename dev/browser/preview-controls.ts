import type { App } from '../../src/app/create-app';
import type { Instant } from '../../src/domain/time/types';
import type { RestAlert, RestAlertAction } from '../../src/ports/rest-alerts';
import type { Sample } from '../sample/samples';
import type { DeviceEvent, LoggedEvent } from '../stand-ins/device-log';
import type { SqlFaults, StatementFault } from '../stand-ins/watched-sql';
import type { BrowserServices } from './browser-services';
import type { Permissions } from './conditions';

/** `window.preview`. Everything in and out is plain data, so that Playwright can call it. */
export interface PreviewControls {
  /** Replaces all of the trainee's data, settings included. */
  loadSample(sample: Sample): Promise<void>;

  /** What the phone would have done since launch, oldest first. */
  events(type?: DeviceEvent['type']): LoggedEvent[];
  pendingAlert(): RestAlert | null;
  pressAlertAction(action: RestAlertAction): Promise<void>;
  isKeptAwake(): boolean;

  setPermissions(permissions: Partial<Permissions>): void;
  setForeground(inForeground: boolean): void;

  now(): Instant;
  /** Skips ahead, running each timer and alarm on the way. The clock then keeps running. */
  advanceClock(ms: number): void;

  setSqlFaults(faults: Partial<SqlFaults>): void;
  failNextStatement(fault?: StatementFault): void;
}

export interface RunningPhone {
  controls: PreviewControls;
  services: BrowserServices;
}

declare global {
  interface Window {
    preview: PreviewControls;
  }
  interface WindowEventMap {
    'phone-started': CustomEvent<RunningPhone>;
  }
}

export function createPreviewControls(app: App, services: BrowserServices): PreviewControls {
  const { clock, keepAwake, log, presence, restAlerts, sql } = services;
  return {
    async loadSample(sample) {
      const { loadSample } = await import('../sample/load-sample');
      await loadSample(app.context, sample);
    },

    events: (type) => (type ? log.ofType(type) : log.store.getState()),
    pendingAlert: () => restAlerts.pending,
    pressAlertAction: (action) => app.handleRestAlertAction(action),
    isKeptAwake: () => keepAwake.isAwake,

    setPermissions: services.setPermissions,
    setForeground: (inForeground) => presence.setForeground(inForeground),

    now: () => clock.now(),
    advanceClock: (ms) => clock.advance(ms),

    setSqlFaults: (faults) => sql.setFaults(faults),
    failNextStatement: (fault) => sql.failNext(fault),
  };
}
