import { activeSession, launch, logSets, settle } from '../../test/support/app';
import { MONDAY_NOON, reps } from '../../test/support/workouts';
import { editSet } from '../domain/sessions/edit-sets';
import { allSets } from '../domain/sessions/sets';
import {
  adjustRest,
  discardSession,
  editActiveSession,
  finishSession,
  skipRest,
} from './active-session';
import { deleteAllData } from './delete-all-data';
import { changeSettings } from './preferences';
import { handleRestAlertAction } from './rest-alert';
import { watchRest } from './watch-rest';

const after = (seconds) => MONDAY_NOON + seconds * 1000;

async function launchWatched() {
  const app = await launch();
  const ignore = () => undefined;
  watchRest(app, {
    onRest: ignore,
    onRestOver: ignore,
    onPermissions: ignore,
    onAlertFailed: console.error,
  });
  const { clock, log, restAlerts } = app.services;
  await settle(app);
  return {
    ...app,
    ...app.services,
    tick: (more) => logSets(app, 'pull-up.standard', [reps(5)], more).then(() => settle(app)),
    alertAt: () => settle(app).then(() => restAlerts.pending?.endsAt),
    buzzes: () => log.ofType('vibration').length,
    wait(seconds) {
      clock.advance(seconds * 1000);
      return settle(app);
    },
  };
}

test("a rest is the block's, else the default, and 0 means none", async () => {
  const app = await launchWatched();
  await app.tick();
  expect(await app.alertAt()).toBe(after(90));
  await changeSettings(app, { defaultRestSec: 60 });
  await app.tick();
  expect(await app.alertAt()).toBe(after(60));
  await app.tick({ restSec: 180 });
  expect(await app.alertAt()).toBe(after(180));
  await app.tick({ restSec: 0 });
  expect(await app.alertAt()).toBeUndefined();
});

test('a tick restarts the rest, and a correction does not', async () => {
  const app = await launchWatched();
  await app.tick();
  await app.wait(30);
  const [{ id }] = allSets(await activeSession(app));
  await editActiveSession(
    app,
    editSet(id, (set) => ({ ...set, reps: 6 })),
  );
  expect(await app.alertAt()).toBe(after(90));
  await app.tick();
  expect(await app.alertAt()).toBe(after(120));
});

test('±15 s moves the alert, and ends the rest when it crosses zero', async () => {
  const app = await launchWatched();
  await app.tick();
  await Promise.all([adjustRest(app, 15), adjustRest(app, 15), adjustRest(app, -15)]);
  expect(await app.alertAt()).toBe(after(105));
  await app.wait(100);
  await adjustRest(app, -15);
  expect(await app.alertAt()).toBeUndefined();
});

test.each([skipRest, finishSession, discardSession, deleteAllData])(
  '%p cancels the alert',
  async (end) => {
    const app = await launchWatched();
    await app.tick();
    await end(app);
    expect(await app.alertAt()).toBeUndefined();
    await app.wait(120);
    expect(app.buzzes()).toBe(0);
  },
);

test('in the background the alert comes once, and the return brings no late buzz', async () => {
  const app = await launchWatched();
  await app.tick();
  app.presence.setForeground(false);
  await app.wait(200);
  app.presence.setForeground(true);
  await settle(app);
  expect(app.restAlerts.delivered).toHaveLength(1);
  expect(app.restAlerts.showing).toBeNull();
  expect(app.buzzes()).toBe(0);
});

test('permission is asked at the first rest, and a refusal still buzzes at zero', async () => {
  const app = await launchWatched();
  app.restAlerts.answerWith('denied');
  expect(app.log.ofType('permission-asked')).toHaveLength(0);
  await app.tick();
  expect(app.log.ofType('permission-asked')).toHaveLength(1);
  await app.wait(89);
  expect(app.buzzes()).toBe(0);
  await app.wait(1);
  expect(app.buzzes()).toBe(1);
});

test('the end time survives a restart', async () => {
  const first = await launchWatched();
  await first.tick();
  await first.wait(30);
  const second = await launchWatched();
  expect(await second.alertAt()).toBe(after(90));
  await second.wait(60);
  expect(second.buzzes()).toBe(1);
});

test('+15 s from the lock screen works in a fresh process', async () => {
  await (await launchWatched()).tick();
  const app = await launch();
  await handleRestAlertAction(app, 'extend');
  expect(app.services.restAlerts.pending.endsAt).toBe(after(105));
});
