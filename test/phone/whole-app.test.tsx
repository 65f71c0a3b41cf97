import { createPhone, PLATFORMS } from './phone';

async function launch(phone) {
  const Root = phone.launch();
  const { createElement } = jest.requireActual('react');
  const { configure, fireEvent, render, waitFor } = jest.requireActual(
    '@testing-library/react-native/pure',
  );
  configure({ asyncUtilTimeout: 240_000 });
  const screen = await render(createElement(Root));
  const press = async (name, role = 'button') =>
    fireEvent.press(await screen.findByRole(role, { name }));
  const type = async (label, text) =>
    fireEvent.changeText(await screen.findByLabelText(label), text);
  return { screen, press, type, waitFor };
}

describe.each(PLATFORMS)('index.js on %s', (os) => {
  test('logs a set, keeps its alert through a kill, and clears it at Finish', async () => {
    const phone = createPhone(os);
    const alertTimes = () => phone.notifications.pending.map(({ trigger }) => trigger.timestamp);

    const first = await launch(phone);
    await first.press('Start Workout');
    expect(phone.splashShowing).toBe(false);
    await first.press('Empty session');
    await first.press('Add exercise');
    await first.type('Search exercises', 'pull-up negative');
    await first.press(/^Pull-up \(negative\)/);
    await first.type('Set 1 reps', '5');
    const tickedAt = Date.now();
    await first.press('Set 1 done', 'checkbox');
    await first.waitFor(() => expect(alertTimes()).toHaveLength(1));
    const [endsAt] = alertTimes();
    expect(endsAt).toBeGreaterThanOrEqual(tickedAt + 90_000);
    expect(endsAt).toBeLessThanOrEqual(Date.now() + 91_000);
    expect(phone.haptics).toHaveLength(1);

    await first.screen.unmount();
    phone.kill();
    // Only Android has buttons on the lock screen. They start a process with no screen.
    if (os === 'android') await phone.pressNotificationButton('+15 s');
    expect(alertTimes()).toEqual([os === 'android' ? endsAt + 15_000 : endsAt]);

    const second = await launch(phone);
    await second.screen.findByText(os === 'android' ? 'of 1:45 rest' : 'of 1:30 rest');
    await second.press('Minimise');
    await second.screen.findByRole('checkbox', { name: 'Set 1 done', checked: true });
    await second.press('Finish');
    await second.screen.findByText('Total sets');
    await second.waitFor(() =>
      expect([...alertTimes(), ...phone.notifications.showing]).toEqual([]),
    );
    await second.screen.unmount();
  });
});
