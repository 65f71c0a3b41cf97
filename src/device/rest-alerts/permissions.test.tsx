import { createPhone, PLATFORMS } from '../../../test/phone/phone';

function setUp(os, state, options) {
  const phone = createPhone(os, options);
  const system = Object.assign(phone.notifications, state);
  return { phone, system, alerts: phone.startServices().restAlerts };
}

const startRest = (alerts) => alerts.schedule({ endsAt: Date.now() + 90_000, body: 'Next: Dip' });

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe.each(PLATFORMS)('on %s', (os) => {
  test('the rest during which permission is granted gets its alert', async () => {
    const { system, alerts } = setUp(os, { permission: 'unasked' });
    await startRest(alerts);
    expect(await alerts.getPermissions()).toMatchObject({ notifications: 'unasked' });
    expect(await alerts.requestPermission()).toMatchObject({ notifications: 'granted' });
    expect(system.pending).toHaveLength(1);
    expect(system.showing).toHaveLength(os === 'android' ? 1 : 0);
  });

  test("so does a rest during which it is granted in the system's settings", async () => {
    const { phone, system, alerts } = setUp(os, { permission: 'denied' });
    await startRest(alerts);
    expect(system.pending).toEqual([]);
    await phone.setAppState('background');
    system.permission = 'granted';
    await phone.setAppState('active');
    expect(system.pending).toHaveLength(1);
  });

  test('a trainee who refused is not asked again', async () => {
    const { system, alerts } = setUp(os, { permission: 'unasked', answer: 'denied' });
    await alerts.requestPermission();
    expect(await alerts.requestPermission()).toMatchObject({ notifications: 'denied' });
    expect(system.native.requestPermission).toHaveBeenCalledTimes(1);
  });
});

test("a request that rejects still reports the trainee's answer", async () => {
  const { system, alerts } = setUp('android', { permission: 'unasked' });
  system.native.requestPermission.mockImplementation(async () => {
    system.permission = 'granted';
    throw new Error('The callback was lost.');
  });
  expect(await alerts.requestPermission()).toMatchObject({ notifications: 'granted' });
});

test("switching off the alert's own channel counts as denied", async () => {
  const { alerts } = setUp('android', { blockedChannels: ['rest-over'] });
  expect(await alerts.getPermissions()).toMatchObject({ notifications: 'denied' });
});

test.each([
  ['ios', undefined, false, 'not-needed'],
  ['android', 30, true, 'not-needed'],
  ['android', 31, true, 'granted'],
  ['android', 34, false, 'denied'],
])('on %s %s, exact alarms set to %s are %s', async (os, apiLevel, exactAlarms, state) => {
  const { system, alerts } = setUp(os, { exactAlarms }, { apiLevel });
  expect(await alerts.getPermissions()).toEqual({ notifications: 'granted', exactAlarms: state });
  await startRest(alerts);
  expect(system.pending).toHaveLength(1);
});

test('Android has a settings page for each permission', async () => {
  const { system, alerts } = setUp('android');
  await alerts.openSystemSettings('exactAlarms');
  expect(system.native.openNotificationSettings).not.toHaveBeenCalled();
  await alerts.openSystemSettings('notifications');
  expect(system.native.openAlarmPermissionSettings).toHaveBeenCalledTimes(1);
  expect(system.native.openNotificationSettings).toHaveBeenCalledTimes(1);
});

test("iOS opens the app's own settings", async () => {
  const { phone, alerts } = setUp('ios');
  await alerts.openSystemSettings('notifications');
  expect(phone.process.reactNative.Linking.openSettings).toHaveBeenCalledTimes(1);
});
