import type { NewId } from '../domain/new-id';
import type { Region } from '../domain/settings/types';
import type { AppPresence } from './app-presence';
import type { Clock } from './clock';
import type { Beeper, Haptics, KeepAwake } from './feedback';
import type { Files } from './files';
import type { Photos } from './photos';
import type { RestAlerts } from './rest-alerts';
import type { OpenSql } from './sql';

/** Everything outside the app. Each entry point builds one and hands it in. */
export interface Services {
  openSql: OpenSql;
  clock: Clock;
  newId: NewId;
  presence: AppPresence;
  restAlerts: RestAlerts;
  haptics: Haptics;
  beeper: Beeper;
  keepAwake: KeepAwake;
  photos: Photos;
  files: Files;
  region: Region;
  hideSplash: () => void;
}
