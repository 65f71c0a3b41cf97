import { customAlphabet } from 'nanoid';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Services } from '../../src/ports/services';
import type { TimeSource } from '../stand-ins/clock';
import { createPhone, type PhoneStandIn } from '../stand-ins/phone';
import { actOutDeviceEvents } from './act-out';
import { browserFiles } from './browser-files';
import { createBrowserPhotos } from './browser-photos';
import { rememberConditions, takeConditions, type Permissions } from './conditions';

export type BrowserServices = Services &
  PhoneStandIn & {
    photoPermission: StoreApi<Permissions['photos']>;
    setPermissions: (permissions: Partial<Permissions>) => void;
  };

const randomId = customAlphabet('abcdefghijklmnopqrstuvwxyz0123456789', 10);

export function createBrowserServices({
  openSql,
  region,
}: Pick<Services, 'openSql' | 'region'>): BrowserServices {
  const conditions = takeConditions();
  const stoppedAt = conditions.at(-1)?.stoppedAt;
  const time = createRealTime(stoppedAt);
  const phone = createPhone(openSql, time);
  const { clock, presence, restAlerts, sql } = phone;
  const photoPermission = createStore<Permissions['photos']>(() => 'granted');

  function setPermissions({ photos, ...alerts }: Partial<Permissions>): void {
    if (photos) photoPermission.setState(photos);
    restAlerts.setPermissions(alerts);
  }

  for (const { permissions = {}, faults = {}, clockOffsetMs } of conditions) {
    setPermissions(permissions);
    sql.setFaults(faults);
    if (clockOffsetMs) clock.set(time.now() + clockOffsetMs);
  }
  addEventListener('pagehide', () =>
    rememberConditions({
      permissions: { ...restAlerts.permissions.getState(), photos: photoPermission.getState() },
      clockOffsetMs: clock.offsetMs(),
      stoppedAt,
    }),
  );

  followVisibility(presence);
  actOutDeviceEvents(phone);

  return {
    ...phone,
    newId: () => randomId(),
    photos: createBrowserPhotos(() => photoPermission.getState() === 'granted'),
    files: browserFiles,
    region,
    photoPermission,
    setPermissions,
  };
}

function followVisibility(presence: PhoneStandIn['presence']): void {
  const follow = (): void => presence.setForeground(!document.hidden);
  document.addEventListener('visibilitychange', follow);
  follow();
}

function createRealTime(stoppedAt: number | undefined): TimeSource {
  let timeout: number | undefined;
  return {
    now: () => stoppedAt ?? Date.now(),
    wakeAfter(delayMs, wake) {
      window.clearTimeout(timeout);
      timeout = window.setTimeout(wake, delayMs);
    },
  };
}
