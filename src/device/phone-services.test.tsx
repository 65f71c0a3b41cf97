import { readFileSync } from 'node:fs';
import { name } from '../../app.json';
import { createPhone, PLATFORMS } from '../../test/phone/phone';

test.each([
  ['android', 'android/app/src/main/java/app/rung/tracker/MainActivity.kt'],
  ['ios', 'ios/Rung/SceneDelegate.swift'],
])('index.js registers the component that %s starts', (os, nativeEntry) => {
  expect(createPhone(os).launch()).toEqual(expect.any(Function));
  expect(readFileSync(nativeEntry, 'utf8')).toContain(`"${name}"`);
});

test.each(PLATFORMS)('on %s the splash stays until the app hides it', (os) => {
  const phone = createPhone(os);
  const { hideSplash } = phone.startServices();
  expect(phone.splashShowing).toBe(true);
  hideSplash();
  expect(phone.splashShowing).toBe(false);
});

test('ids are ten letters and digits, and do not repeat', () => {
  const ids = Array.from({ length: 1000 }, createPhone('ios').startServices().newId);
  expect(ids.filter((id) => !/^[A-Za-z0-9]{10}$/.test(id))).toEqual([]);
  expect(new Set(ids).size).toBe(1000);
});

test.each([
  ['Pacific/Kiritimati', new Date(2027, 0, 9, 0, 30, 15)],
  ['Pacific/Pago_Pago', new Date(2027, 0, 7, 23, 30, 15)],
])('the wall time follows the phone to %s', (timeZone, shown) => {
  const moment = Date.parse('2027-01-08T10:30:15Z');
  const phone = createPhone('android');
  const { clock } = phone.startServices();
  expect(clock.wallTime(moment)).toEqual(new Date(moment));
  phone.timeZone = timeZone;
  expect(clock.wallTime(moment)).toEqual(shown);
});

test('an inactive iOS app is still in the foreground', async () => {
  const phone = createPhone('ios');
  const changes = [];
  const stop = phone
    .startServices()
    .presence.onChange((inForeground) => changes.push(inForeground));
  for (const state of ['inactive', 'active', 'inactive', 'background', 'active']) {
    await phone.setAppState(state);
  }
  stop();
  await phone.setAppState('background');
  expect(changes).toEqual([false, true]);
});

test.each([true, false])('keep-awake set to %s outlasts a replaced activity', async (awake) => {
  const phone = createPhone('android');
  const { keepAwake } = phone.startServices();
  keepAwake.set(!awake);
  keepAwake.set(awake);
  expect(phone.keptAwake).toBe(awake);
  await phone.setAppState('background');
  phone.keptAwake = false;
  await phone.setAppState('active');
  expect(phone.keptAwake).toBe(awake);
});

test("each event has its own haptic, and respects Android's silent mode", () => {
  const phone = createPhone('android');
  const { haptics } = phone.startServices();
  ['set-done', 'record', 'selection'].forEach((event) => haptics.signal(event));
  expect(new Set(phone.haptics.map(({ type }) => type)).size).toBe(3);
  expect(phone.haptics.filter((haptic) => haptic.ignoreAndroidSystemSettings)).toEqual([]);
});

test.each([
  ['android', { vibrate: [], vibrateByPattern: [[[100, 400, 200, 400], -1]] }],
  ['ios', { vibrate: [[400], [400]], vibrateByPattern: [] }],
])('on %s the end of a rest is two buzzes', (os, calls) => {
  jest.useFakeTimers();
  const phone = createPhone(os);
  phone.startServices().haptics.vibrate();
  jest.advanceTimersByTime(5000);
  jest.useRealTimers();
  expect(phone.vibrator.vibrate.mock.calls).toEqual(calls.vibrate);
  expect(phone.vibrator.vibrateByPattern.mock.calls).toEqual(calls.vibrateByPattern);
});
