import { createPhone } from '../../../test/phone/phone';

async function restingPhone() {
  const phone = createPhone('android');
  await phone.startServices().restAlerts.schedule({ endsAt: Date.now() + 60_000, body: 'Dip' });
  return phone;
}

function listen(handle) {
  jest.requireActual('./actions').onRestAlertAction(handle);
  return handle;
}

beforeEach(() => jest.useFakeTimers({ advanceTimers: true }));
afterEach(() => jest.useRealTimers());

test.each(['active', 'background'])('each button reaches the %s app once', async (state) => {
  const phone = await restingPhone();
  const handle = listen(jest.fn());
  await phone.setAppState(state);
  await phone.pressNotificationButton('+15 s');
  await phone.tapNotification(phone.notifications.showing[0]);
  await phone.pressNotificationButton('Skip');
  expect(handle.mock.calls).toEqual([['extend'], ['skip']]);
});

test('a background task lasts until the app has dealt with the press', async () => {
  const phone = await restingPhone();
  let dealtWith = false;
  listen(async () => {
    await new Promise((resolve) => setTimeout(resolve, 20));
    dealtWith = true;
  });
  await phone.setAppState('background');
  await phone.pressNotificationButton('+15 s');
  expect(dealtWith).toBe(true);
});

test('Skip works through index.js in a process with no screen', async () => {
  const phone = await restingPhone();
  phone.kill();
  await phone.pressNotificationButton('Skip');
  expect([...phone.notifications.pending, ...phone.notifications.showing]).toEqual([]);
});
