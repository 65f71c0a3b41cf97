import type { OpenSql } from '../../src/ports/sql';
import { createClock, type ClockStandIn, type TimeSource } from './clock';
import { createDeviceLog, type DeviceLog } from './device-log';
import { createBeeper, createHaptics, createKeepAwake } from './feedback';
import type { BeeperStandIn, HapticsStandIn, KeepAwakeStandIn } from './feedback';
import { createPresence, type PresenceStandIn } from './presence';
import { createRestAlerts, type RestAlertsStandIn } from './rest-alerts';
import { watchSql, type WatchedSql } from './watched-sql';

/** The services that are the same in Node and in the browser, with the means to steer them. */
export interface PhoneStandIn {
  openSql: OpenSql;
  clock: ClockStandIn;
  presence: PresenceStandIn;
  restAlerts: RestAlertsStandIn;
  haptics: HapticsStandIn;
  beeper: BeeperStandIn;
  keepAwake: KeepAwakeStandIn;
  hideSplash: () => void;
  sql: WatchedSql;
  log: DeviceLog;
}

export function createPhone(openSql: OpenSql, time: TimeSource): PhoneStandIn {
  const sql = watchSql(openSql);
  const presence = createPresence();
  const clock = createClock(time, presence);
  const log = createDeviceLog(() => clock.now());
  return {
    openSql: sql.open,
    clock,
    presence,
    restAlerts: createRestAlerts(clock, log),
    haptics: createHaptics(presence, log),
    beeper: createBeeper(presence, log),
    keepAwake: createKeepAwake(log),
    hideSplash: () => log.record({ type: 'splash-hidden' }),
    sql,
    log,
  };
}
