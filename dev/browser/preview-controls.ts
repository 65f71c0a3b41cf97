import type { App } from '../../src/app/create-app';
import type { Instant } from '../../src/domain/time/types';
import type { RestAlert, RestAlertAction } from '../../src/ports/rest-alerts';
import type { Sample } from '../sample/samples';
import type { DeviceEvent, LoggedEvent } from '../stand-ins/device-log';
import type { LoggedStatement, SqlFaults, StatementFault } from '../stand-ins/watched-sql';
import type { BrowserServices } from './browser-services';
import type { Permissions } from './conditions';

/** `window.preview`. Everything in and out is plain data, so that Playwright can call it. */
export interface PreviewControls {
  /** Replaces all of the trainee's data, settings included. */
  loadSample(sample: Sample): Promise<void>;

  /** What the phone would have done since launch, oldest first. */
  events(type?: DeviceEvent['type']): LoggedEvent[];
  clearEvents(): void;
  pendingAlert(): RestAlert | null;
  pressAlertAction(action: RestAlertAction): Promise<void>;
  isKeptAwake(): boolean;

  setPermissions(permissions: Partial<Permissions>): void;
  answerNotificationsWith(answer: 'granted' | 'denied'): void;
  setForeground(inForeground: boolean): void;

  now(): Instant;
  /** Skips ahead, running each timer and alarm on the way. The clock then keeps running. */
  advanceClock(ms: number): void;
  setClock(instant: Instant): void;

  setSqlFaults(faults: Partial<SqlFaults>): void;
  failNextStatement(fault?: StatementFault): void;
  startSqlLog(): void;
  sqlStatements(): LoggedStatement[] | null;
  sqlWrites(): LoggedStatement[] | null;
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
    clearEvents: () => log.clear(),
    pendingAlert: () => restAlerts.pending,
    pressAlertAction: (action) => app.handleRestAlertAction(action),
    isKeptAwake: () => keepAwake.isAwake,

    setPermissions: services.setPermissions,
    answerNotificationsWith: (answer) => restAlerts.answerWith(answer),
    setForeground: (inForeground) => presence.setForeground(inForeground),

    now: () => clock.now(),
    advanceClock: (ms) => clock.advance(ms),
    setClock: (instant) => clock.set(instant),

    setSqlFaults: (faults) => sql.setFaults(faults),
    failNextStatement: (fault) => sql.failNext(fault),
    startSqlLog: () => sql.startLog(),
    sqlStatements: () => sql.statements,
    sqlWrites: () => sql.writes,
  };
}
