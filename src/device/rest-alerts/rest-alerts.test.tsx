import fc from 'fast-check';
import { createPhone, PLATFORMS } from '../../../test/phone/phone';

const START = Date.UTC(2027, 0, 8, 18);
const END = START + 90_000;
const rest = (endsAt = END) => ({ endsAt, body: 'Next: Pull-up' });
const waitUntil = (instant) => jest.advanceTimersByTimeAsync(instant - Date.now());

function setUp(os, options) {
  const phone = createPhone(os, options);
  return { phone, system: phone.notifications, alerts: phone.startServices().restAlerts };
}

beforeEach(() => jest.useFakeTimers({ now: START }));
afterEach(() => jest.useRealTimers());

describe.each(PLATFORMS)('on %s', (os) => {
  test('the alert arrives once and on time after the app is killed', async () => {
    const { phone, system, alerts } = setUp(os);
    await alerts.schedule(rest());
    await alerts.schedule(rest(END + 15_000));
    phone.kill();
    jest.setSystemTime(END + 60_000);
    expect(system.alerted).toEqual([END + 15_000]);
    expect(system.showing).toMatchObject([{ title: 'Rest is over', body: 'Next: Pull-up' }]);
  });

  test('nothing is shown over the open app', async () => {
    const { system, alerts } = setUp(os);
    await alerts.schedule(rest());
    await waitUntil(END + 5000);
    expect([...system.alerted, ...system.showing]).toEqual([]);
  });

  test('leaving in the last second still alerts', async () => {
    const { phone, system, alerts } = setUp(os);
    await alerts.schedule(rest());
    await waitUntil(END - 400);
    await phone.setAppState('background');
    jest.setSystemTime(END);
    expect(system.alerted).toEqual([END]);
  });

  test('returning in the last second leaves the buzz to the app', async () => {
    const { phone, system, alerts } = setUp(os);
    await alerts.schedule(rest());
    await phone.setAppState('background');
    jest.setSystemTime(END - 400);
    await phone.setAppState('active');
    await waitUntil(END);
    expect(system.alerted).toEqual([]);
  });

  test('a glance at the app after the alert does not repeat it', async () => {
    const { phone, system, alerts } = setUp(os);
    await alerts.schedule(rest());
    await phone.setAppState('background');
    jest.setSystemTime(END + 3000);
    await phone.setAppState('active');
    await jest.runOnlyPendingTimersAsync();
    await phone.setAppState('background');
    await jest.advanceTimersByTimeAsync(5000);
    expect(system.alerted).toEqual([END]);
  });

  test('a new process can cancel what an earlier one scheduled', async () => {
    const { phone, system, alerts } = setUp(os);
    await alerts.schedule(rest());
    await phone.startServices().restAlerts.cancel();
    expect([...system.pending, ...system.showing]).toEqual([]);
  });

  test.each([
    ['cancelling', (alerts) => alerts.cancel()],
    ['the next rest', (alerts) => alerts.schedule(rest(END + 90_000))],
  ])('%s removes an alert that is showing', async (_, act) => {
    const { phone, system, alerts } = setUp(os);
    await alerts.schedule(rest());
    await phone.setAppState('background');
    jest.setSystemTime(END);
    expect(system.showing.map(({ id }) => id)).toEqual(['rest-over']);
    await act(alerts);
    expect(system.showing.map(({ id }) => id)).not.toContain('rest-over');
  });

  test.each([0, -15_000])('a time %d ms from now only cancels', async (offset) => {
    const { system, alerts } = setUp(os);
    await alerts.schedule(rest());
    await alerts.schedule(rest(START + offset));
    expect([...system.pending, ...system.showing]).toEqual([]);
  });

  test('the last of any quick calls wins, however slow the earlier ones are', async () => {
    const { system, alerts } = setUp(os);
    const create = system.native.createTriggerNotification;
    const createAtOnce = create.getMockImplementation();
    const call = fc.option(fc.integer({ min: 600, max: 900 }), { freq: 3 });
    await fc.assert(
      fc.asyncProperty(fc.array(call, { minLength: 2 }), async (calls) => {
        let delay = 100;
        create.mockImplementation(async (...args) => {
          await new Promise((resolve) => setTimeout(resolve, (delay /= 2)));
          return createAtOnce(...args);
        });
        const ends = calls.map((seconds) => seconds && START + seconds * 1000);
        for (const end of ends) {
          if (end) alerts.schedule(rest(end));
          else alerts.cancel();
          await jest.advanceTimersByTimeAsync(1);
        }
        await jest.advanceTimersByTimeAsync(200);
        const pending = system.pending.map(({ trigger }) => trigger.timestamp);
        expect(pending).toEqual(ends.slice(-1).filter(Boolean));
      }),
      { seed: 1, numRuns: 25 },
    );
  });

  test('a failure is reported and does not block the next call', async () => {
    const { system, alerts } = setUp(os);
    system.native.createTriggerNotification.mockRejectedValueOnce(new Error('Disk full'));
    await expect(alerts.schedule(rest())).rejects.toThrow('Disk full');
    await alerts.schedule(rest());
    expect(system.pending).toHaveLength(1);
  });
});

describe('on iOS', () => {
  test.each([1, 400, 1000])('an end %d ms away is rounded up to the second', async (offset) => {
    const { system, alerts } = setUp('ios');
    await alerts.schedule(rest(START + offset));
    expect(system.pending).toMatchObject([{ trigger: { timestamp: START + 1000 } }]);
  });

  test('the alert sounds, gets through a Focus, and has no countdown beside it', async () => {
    const { system, alerts } = setUp('ios');
    await alerts.schedule({ endsAt: END, body: 'Clean & jerk' });
    expect(system.pending).toMatchObject([
      { body: 'Clean & jerk', ios: { sound: 'default', interruptionLevel: 'timeSensitive' } },
    ]);
    expect(system.showing).toEqual([]);
  });
});

describe('on Android', () => {
  const opensTheApp = { pressAction: { launchActivity: 'default' } };
  const sounds = { importance: 4, sound: 'default', vibrationPattern: [100, 400, 200, 400] };

  test('the alert is an alarm clock on a channel that sounds, and opens the app', async () => {
    const { system, alerts } = setUp('android');
    const { AlarmType } = jest.requireActual('react-native-notify-kit');
    await alerts.schedule(rest(END + 123));
    const [{ android, trigger }] = system.pending;
    expect(trigger.timestamp).toBe(END + 123);
    expect(trigger.alarmManager.type).toBe(AlarmType.SET_ALARM_CLOCK);
    expect(android).toMatchObject(opensTheApp);
    expect(system.channels[android.channelId]).toMatchObject(sounds);
  });

  test('a silent countdown runs until zero, with buttons that leave the phone locked', async () => {
    const { system, alerts } = setUp('android');
    await alerts.schedule(rest());
    const [{ android }] = system.showing;
    expect(android).toMatchObject({
      ...opensTheApp,
      showChronometer: true,
      chronometerDirection: 'down',
      timestamp: END,
      timeoutAfter: 90_000,
      autoCancel: false,
    });
    expect(android.actions).toEqual([
      { title: '+15 s', pressAction: { id: 'extend' } },
      { title: 'Skip', pressAction: { id: 'skip' } },
    ]);
    expect(system.channels[android.channelId]).toMatchObject({ importance: 3, vibration: false });
    expect(system.channels[android.channelId].sound).toBeUndefined();
  });

  test.each([
    ['alerts if the app has not buzzed yet', false, 1],
    ['is quiet once the app has buzzed', true, 0],
  ])('leaving just after zero %s', async (_, buzzed, count) => {
    const { phone, system, alerts } = setUp('android');
    await alerts.schedule(rest());
    await waitUntil(END + 5);
    if (buzzed) alerts.cancel();
    await phone.setAppState('background');
    jest.setSystemTime(END + 1000);
    expect(system.alerted).toHaveLength(count);
  });

  test('+15 s in the last second brings the alert back', async () => {
    const { system, alerts } = setUp('android');
    await alerts.schedule(rest());
    await waitUntil(END - 400);
    expect(system.pending).toEqual([]);
    await alerts.schedule(rest(END + 15_000));
    expect(system.pending).toMatchObject([{ trigger: { timestamp: END + 15_000 } }]);
  });

  test("an exercise's name is not read as HTML", async () => {
    const { system, alerts } = setUp('android');
    await alerts.schedule({ endsAt: END, body: 'Dip <slow> & hold' });
    const body = 'Dip &lt;slow> &amp; hold';
    expect([...system.pending, ...system.showing]).toMatchObject([{ body }, { body }]);
  });

  test('Android 7 sounds without channels, and has no countdown to outlive the rest', async () => {
    const { system, alerts } = setUp('android', { apiLevel: 24 });
    await alerts.schedule(rest());
    expect(system.pending).toMatchObject([{ android: sounds }]);
    expect(system.showing).toEqual([]);
  });
});
