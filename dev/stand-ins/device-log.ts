import type { Instant } from '../../src/domain/time/types';
import type { Beep, HapticEvent } from '../../src/ports/feedback';
import type { AlertPermissions, RestAlert } from '../../src/ports/rest-alerts';
import { createStore, type StoreApi } from 'zustand/vanilla';

/** Something that the phone would have done. */
export type DeviceEvent =
  | { type: 'haptic'; event: HapticEvent }
  | { type: 'vibration' }
  | { type: 'beep'; beep: Beep }
  | { type: 'keep-awake'; awake: boolean }
  | { type: 'alert-scheduled'; alert: RestAlert }
  | { type: 'alert-cancelled' }
  | { type: 'alert-delivered'; alert: RestAlert }
  | { type: 'permission-asked' }
  | { type: 'settings-opened'; permission: keyof AlertPermissions }
  | { type: 'splash-hidden' };

export type LoggedEvent<Type = DeviceEvent['type']> = Extract<DeviceEvent, { type: Type }> & {
  at: Instant;
};

export interface DeviceLog {
  store: StoreApi<LoggedEvent[]>;
  record(event: DeviceEvent): void;
  ofType<Type extends DeviceEvent['type']>(type: Type): LoggedEvent<Type>[];
}

export function createDeviceLog(now: () => Instant): DeviceLog {
  const store = createStore<LoggedEvent[]>(() => []);
  return {
    store,
    record: (event) => store.setState((events) => [...events, { ...event, at: now() }], true),
    ofType: <Type>(type: Type) =>
      store.getState().filter((event) => event.type === type) as LoggedEvent<Type>[],
  };
}
