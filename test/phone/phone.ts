import { setImmediate as nextTurn } from 'node:timers/promises';
import { startProcess } from './app-process';
import { createDisk } from './disk';
import { createDocumentPicker } from './document-picker';
import { createNotificationCentre } from './notification-centre';
import { createPhotoLibrary } from './photo-library';
import { createSpeaker } from './speaker';

export const PLATFORMS = ['android', 'ios'];

const NOTIFICATION_EVENT = 'app.notifee.notification-event';
const PRESS = 1;
const ACTION_PRESS = 2;

const phones = [];

afterEach(() => {
  for (const phone of phones.splice(0)) {
    phone.kill();
    phone.disk.erase();
  }
});

/**
 * A phone whose notifications, files and database outlive the app's processes. Only native modules
 * are replaced, so each library's own JavaScript runs. It is thrown away after the test.
 *
 * Each start resets Jest's modules. To render, load `react` and
 * `@testing-library/react-native/pure` after it, not at the top of the test.
 */
export function createPhone(os, { apiLevel = 36 } = {}) {
  const disk = createDisk(os);

  const nativeModules = () => ({
    NotifeeApiModule: {
      ...phone.notifications.native,
      getConstants: () => ({ ANDROID_API_LEVEL: apiLevel }),
    },
    ReactNativeFs: disk.native,
    ImagePicker: phone.photoLibrary.native,
    RNDocumentPicker: phone.documentPicker.native,
    RNSound: phone.speaker.native,
    Vibration: phone.vibrator,
    RNHapticFeedback: { trigger: (type, options) => phone.haptics.push({ type, ...options }) },
    ReactNativeKCKeepAwake: {
      activate: () => (phone.keptAwake = true),
      deactivate: () => (phone.keptAwake = false),
    },
    RNBootSplash: { hide: async () => (phone.splashShowing = false) },
    RNLocalize: {
      getTimeZone: () => phone.timeZone,
      getCountry: () => phone.region.country,
      getNumberFormatSettings: () => phone.region.separators,
      uses24HourClock: () => phone.region.uses24HourClock,
      usesMetricSystem: () => phone.region.usesMetric,
    },
  });

  function start(appState, entry) {
    phone.kill();
    phone.notifications.appIsOpen = phone.splashShowing = appState === 'active';
    phone.process = startProcess({
      os,
      apiLevel,
      appState,
      nativeModules: nativeModules(),
      databaseFolder: disk.databases,
    });
    return jest.requireActual(entry);
  }

  async function sendNotificationEvent(type, notification, pressAction) {
    const event = { type, detail: { notification, pressAction } };
    if (!phone.process) start('background', '../../index.js');
    if (phone.notifications.appIsOpen) {
      phone.process.reactNative.DeviceEventEmitter.emit(NOTIFICATION_EVENT, event);
      await nextTurn();
    } else {
      await phone.process.runHeadlessTask(NOTIFICATION_EVENT, event);
    }
  }

  const phone = {
    disk,
    notifications: createNotificationCentre(os),
    photoLibrary: createPhotoLibrary(os, disk),
    documentPicker: createDocumentPicker(os, disk),
    speaker: createSpeaker(os),
    haptics: [],
    vibrator: { vibrate: jest.fn(), vibrateByPattern: jest.fn() },
    keptAwake: false,
    splashShowing: false,
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    region: {
      country: 'GB',
      separators: { decimalSeparator: '.', groupingSeparator: ',' },
      uses24HourClock: true,
      usesMetric: true,
    },
    process: null,

    /** Runs index.js in a new process, and returns the component that it registered. */
    launch() {
      start('active', '../../index.js');
      return phone.process.getComponent('Rung');
    },
    /** The adapters alone, in a new process. */
    startServices: (appState = 'active') =>
      start(appState, '../../src/device/phone-services').createPhoneServices(),
    /** Stops the clock's timers and closes the database. Unmount any screen first. */
    kill() {
      phone.notifications.catchUp();
      phone.notifications.appIsOpen = false;
      phone.process?.kill();
      phone.process = null;
    },
    async setAppState(state) {
      phone.notifications.catchUp();
      phone.notifications.appIsOpen = state !== 'background';
      phone.process.setAppState(state);
      await nextTurn();
    },
    /** On Android. It starts a process with no screen if the app is not running. */
    async pressNotificationButton(title) {
      for (const notification of phone.notifications.showing) {
        const button = notification.android.actions?.find((action) => action.title === title);
        if (button) return sendNotificationEvent(ACTION_PRESS, notification, button.pressAction);
      }
      throw new Error(`No notification has a "${title}" button.`);
    },
    tapNotification: (notification) =>
      sendNotificationEvent(PRESS, notification, notification.android.pressAction),
  };
  phones.push(phone);
  return phone;
}
