import { hasAndroidResource } from './resources';

const AUTHORISATION = { unasked: -1, denied: 0, granted: 1 };
const DISPLAYED_ONLY = 1;
const TRIGGER_ONLY = 2;

/** The system's notifications, and notify-kit's native module over them. */
export function createNotificationCentre(os) {
  const pending = new Map();
  const showing = new Map();
  const alerted = [];

  function show(notification, at) {
    if (centre.permission !== 'granted') return;
    const until = at + (notification.android?.timeoutAfter ?? Infinity);
    showing.set(notification.id, { ...notification, until });
  }

  function deliver({ trigger, ...notification }) {
    pending.delete(notification.id);
    const options = Object.values(notification.ios?.foregroundPresentationOptions ?? {});
    if (os === 'ios' && centre.appIsOpen && !options.includes(true)) return;
    show(notification, trigger.timestamp);
    if (showing.has(notification.id)) alerted.push(trigger.timestamp);
  }

  /** Reads the clock and sets no timer, as the system goes on while the app's timers are held. */
  function catchUp() {
    for (const entry of pending.values()) if (entry.trigger.timestamp <= Date.now()) deliver(entry);
    for (const { id, until } of showing.values()) if (until <= Date.now()) showing.delete(id);
  }

  function requireIcon({ android }) {
    if (os === 'android' && !hasAndroidResource(`drawable-mdpi/${android.smallIcon}.png`)) {
      throw new Error(`No drawable is called ${android.smallIcon}.`);
    }
  }

  /** A native call that changes what is pending or showing. */
  const change = (apply) =>
    jest.fn(async (...args) => {
      catchUp();
      apply(...args);
    });

  const settings = async () => ({
    authorizationStatus: AUTHORISATION[centre.permission],
    android: { alarm: centre.exactAlarms ? 1 : 0 },
    ios: {},
  });

  const centre = {
    permission: 'granted',
    /** What the trainee says when the system asks. */
    answer: 'granted',
    exactAlarms: true,
    blockedChannels: [],
    channels: {},
    appIsOpen: false,
    catchUp,
    /** Scheduled notifications, each with its `trigger`. */
    get pending() {
      catchUp();
      return [...pending.values()];
    },
    get showing() {
      catchUp();
      return [...showing.values()];
    },
    /** The times at which a scheduled notification reached the trainee. */
    get alerted() {
      catchUp();
      return alerted;
    },
    native: {
      addListener() {},
      removeListeners() {},
      getNotificationSettings: settings,
      requestPermission: jest.fn(() => {
        if (centre.permission === 'unasked') centre.permission = centre.answer;
        return settings();
      }),
      openNotificationSettings: jest.fn(async () => {}),
      openAlarmPermissionSettings: jest.fn(async () => {}),
      isChannelBlocked: async (id) => centre.blockedChannels.includes(id),
      createChannels: change((channels) => {
        for (const channel of channels) centre.channels[channel.id] ??= channel;
      }),
      createTriggerNotification: change((notification, trigger) => {
        requireIcon(notification);
        if (os === 'ios' && centre.permission !== 'granted') throw new Error('Not authorised.');
        const timestamp = trigger.timestamp - (os === 'ios' ? trigger.timestamp % 1000 : 0);
        pending.set(notification.id, { ...notification, trigger: { ...trigger, timestamp } });
      }),
      displayNotification: change((notification) => {
        requireIcon(notification);
        show(notification, Date.now());
      }),
      cancelDisplayedNotification: change((id) => showing.delete(id)),
      cancelAllNotificationsWithIds: change((ids, kind) => {
        if (kind !== TRIGGER_ONLY) ids.forEach((id) => showing.delete(id));
        if (kind !== DISPLAYED_ONLY) ids.forEach((id) => pending.delete(id));
      }),
      cancelAllNotifications: change(() => [pending, showing].forEach((map) => map.clear())),
    },
  };
  return centre;
}
