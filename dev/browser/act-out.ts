import type { DeviceEvent } from '../stand-ins/device-log';
import type { PhoneStandIn } from '../stand-ins/phone';

const TAP_MS = 15;
const BUZZ_PATTERN_MS = [400, 200, 400];

/** Does what the phone would, with whichever of these features the browser has and allows. */
export function actOutDeviceEvents({ log, presence, keepAwake }: PhoneStandIn): void {
  const hasNotifications = 'Notification' in window;
  let notification: Notification | null = null;
  let wakeLock: Promise<WakeLockSentinel | null> | null = null;

  function renewWakeLock(): void {
    void wakeLock?.then((lock) => lock?.release());
    const isWanted = keepAwake.isAwake && presence.isInForeground() && 'wakeLock' in navigator;
    wakeLock = isWanted ? navigator.wakeLock.request().catch(() => null) : null;
  }

  function actOut(event: DeviceEvent): void {
    switch (event.type) {
      case 'haptic':
        return vibrate(TAP_MS);
      case 'vibration':
        return vibrate(BUZZ_PATTERN_MS);
      case 'beep':
        return void import('./play-beep').then(({ playBeep }) => playBeep(event.beep));
      case 'keep-awake':
        return renewWakeLock();
      case 'permission-asked':
        if (hasNotifications) void Notification.requestPermission();
        return;
      case 'alert-delivered':
        notification = notify(event.alert.body);
        return;
      case 'alert-cancelled':
        return notification?.close();
      default:
    }
  }

  log.store.subscribe((events, earlier) => events.slice(earlier.length).forEach(actOut));
  // A browser drops the wake lock of a hidden page.
  presence.onChange(renewWakeLock);
}

function vibrate(pattern: VibratePattern): void {
  // Before the first tap, Chromium refuses with a console error.
  if ('vibrate' in navigator && navigator.userActivation.hasBeenActive) navigator.vibrate(pattern);
}

function notify(body: string): Notification | null {
  try {
    return new Notification('Rest is over', { body });
  } catch {
    // Browsers on phones notify only from a service worker.
    return null;
  }
}
