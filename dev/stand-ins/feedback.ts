import type { AppPresence } from '../../src/ports/app-presence';
import type { Beep, Beeper, Haptics, KeepAwake } from '../../src/ports/feedback';
import type { DeviceLog } from './device-log';

export interface HapticsStandIn extends Haptics {
  readonly vibrations: number;
}

export interface BeeperStandIn extends Beeper {
  readonly played: Beep[];
}

export interface KeepAwakeStandIn extends KeepAwake {
  readonly isAwake: boolean;
}

/** Nothing is felt while the app is away. */
export function createHaptics(presence: AppPresence, log: DeviceLog): HapticsStandIn {
  return {
    signal(event) {
      if (presence.isInForeground()) log.record({ type: 'haptic', event });
    },
    vibrate() {
      if (presence.isInForeground()) log.record({ type: 'vibration' });
    },
    get vibrations() {
      return log.ofType('vibration').length;
    },
  };
}

/** Nothing is heard before `prepare`, after `release` or while the app is away. */
export function createBeeper(presence: AppPresence, log: DeviceLog): BeeperStandIn {
  let isPrepared = false;
  return {
    prepare: () => void (isPrepared = true),
    release: () => void (isPrepared = false),
    play(beep) {
      if (isPrepared && presence.isInForeground()) log.record({ type: 'beep', beep });
    },
    get played() {
      return log.ofType('beep').map(({ beep }) => beep);
    },
  };
}

/** The last call wins, whoever made it. */
export function createKeepAwake(log: DeviceLog): KeepAwakeStandIn {
  let isAwake = false;
  return {
    set(awake) {
      if (awake === isAwake) return;
      isAwake = awake;
      log.record({ type: 'keep-awake', awake });
    },
    get isAwake() {
      return isAwake;
    },
  };
}
