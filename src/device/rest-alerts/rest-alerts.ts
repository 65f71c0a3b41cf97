import { Platform } from 'react-native';
import notifee from 'react-native-notify-kit';
import type { AppPresence } from '../../ports/app-presence';
import type { Clock } from '../../ports/clock';
import type { RestAlert, RestAlerts } from '../../ports/rest-alerts';
import { createChannels, REST_OVER, scheduleRestOver, showCountdown } from './notifications';
import { askOnce, getPermissions, openSystemSettings } from './permissions';

/** Android would alert over the open app, which buzzes itself. The alert is withheld this early. */
const WITHHOLD_MS = 1000;

export function createRestAlerts(clock: Clock, presence: AppPresence): RestAlerts {
  let queue: Promise<unknown> = Promise.resolve();
  // Only queued steps touch these three.
  let current: RestAlert | null = null;
  let withheld = false;
  let stopWaiting: (() => void) | undefined;

  /** The library runs calls on a thread pool, so quick taps could finish out of order. */
  function inTurn(step: () => Promise<void>): Promise<void> {
    const done = queue.then(step);
    queue = done.catch(() => undefined);
    return done;
  }

  function withholdIfOpen(): void {
    if (presence.isInForeground()) void inTurn(repost);
  }

  async function scheduleOrWithhold(alert: RestAlert): Promise<void> {
    stopWaiting?.();
    if (Platform.OS === 'android') {
      const waitMs = alert.endsAt - WITHHOLD_MS - clock.now();
      withheld = waitMs <= 0 && presence.isInForeground();
      if (waitMs > 0) stopWaiting = clock.after(waitMs, withholdIfOpen);
    }
    if (withheld) await notifee.cancelTriggerNotification(REST_OVER);
    else await scheduleRestOver(alert, clock.now());
  }

  async function post(alert: RestAlert): Promise<void> {
    if ((await getPermissions()).notifications !== 'granted') return clear();
    await createChannels();
    await scheduleOrWithhold(alert);
    await showCountdown(alert, clock.now());
  }

  async function repost(): Promise<void> {
    if (current && current.endsAt > clock.now()) await post(current);
  }

  /** Also just after zero: had the app buzzed, it would have cancelled. */
  async function releaseWithheld(): Promise<void> {
    if (current && withheld) await scheduleOrWithhold(current);
  }

  function clear(): Promise<void> {
    stopWaiting?.();
    withheld = false;
    return notifee.cancelAllNotifications();
  }

  async function replaceWith(alert: RestAlert | null): Promise<void> {
    current = alert && alert.endsAt > clock.now() ? alert : null;
    if (!current) return clear();
    await notifee.cancelDisplayedNotification(REST_OVER);
    await post(current);
  }

  // A trainee who returns may have granted a permission in the system's settings.
  presence.onChange((inForeground) => void inTurn(inForeground ? repost : releaseWithheld));

  return {
    schedule: (alert) => inTurn(() => replaceWith(alert)),
    cancel: () => inTurn(() => replaceWith(null)),
    getPermissions,
    async requestPermission() {
      const permissions = await askOnce();
      // The question comes during the first rest, whose alert could not be posted yet.
      await inTurn(repost);
      return permissions;
    },
    openSystemSettings,
  };
}
