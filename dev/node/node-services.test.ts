import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { INEXACT_ALARM_DELAY_MS } from '../stand-ins/rest-alerts';
import { createNodeServices } from './node-services';

const start = () => createNodeServices({ path: ':memory:', now: 0 });

describe('the clock', () => {
  it('runs each timer at its own moment, and holds them in the background', () => {
    const { clock, presence } = start();
    const rang = [];
    const ring = () => rang.push(clock.now());
    clock.after(300, ring);
    clock.after(100, () => clock.after(50, ring));
    clock.after(120, ring)();
    clock.advance(200);
    presence.setForeground(false);
    clock.advance(800);
    expect(rang).toEqual([150]);
    presence.setForeground(true);
    expect(rang).toEqual([150, 1000]);
  });

  it('moves alarms but not timers when the date is changed', () => {
    const { clock } = start();
    const rang = [];
    clock.after(100, () => rang.push('timer'));
    clock.alarm(100, () => rang.push('alarm'));
    clock.set(5000);
    expect(rang).toEqual(['alarm']);
    clock.advance(100);
    expect(rang).toEqual(['alarm', 'timer']);
  });
});

describe('a rest alert', () => {
  const alert = { endsAt: 90_000, body: 'Dip' };

  it.each([
    ['granted', 'granted', [90_000]],
    ['granted', 'denied', [90_000 + INEXACT_ALARM_DELAY_MS]],
    ['denied', 'granted', []],
  ])(
    'with notifications %s and exact alarms %s comes at %j',
    async (answer, exactAlarms, times) => {
      const { clock, log, presence, restAlerts } = start();
      restAlerts.answerWith(answer);
      restAlerts.setPermissions({ exactAlarms });
      await restAlerts.requestPermission();
      await restAlerts.schedule({ ...alert, endsAt: 75_000 });
      await restAlerts.schedule(alert);
      presence.setForeground(false);
      clock.advance(600_000);
      expect(log.ofType('alert-delivered').map(({ at }) => at)).toEqual(times);
    },
  );

  it('is cancelled by a time that has passed', async () => {
    const { restAlerts } = start();
    await restAlerts.schedule(alert);
    expect(restAlerts.pending).toEqual(alert);
    await restAlerts.schedule({ ...alert, endsAt: 0 });
    expect(restAlerts.pending).toBeNull();
  });
});

it('fails just the chosen statement', async () => {
  const { openSql, sql } = start();
  const driver = await openSql();
  sql.failNext({ matching: '^SELECT', after: 1 });
  const results = await Promise.allSettled([1, 2, 3].map((n) => driver.execute('SELECT ?', [n])));
  expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'rejected', 'fulfilled']);
});

it('gives a second launch the same data and new ids', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'rung-'));
  const path = join(folder, 'db');
  const first = createNodeServices({ path });
  const firstDriver = await first.openSql();
  await firstDriver.execute('CREATE TABLE kept AS SELECT 7 AS n');
  await firstDriver.close();
  await first.photos.write('photos/a.jpg', new Uint8Array(1));

  const second = createNodeServices({ path });
  const driver = await second.openSql();
  expect(await driver.execute('SELECT n FROM kept')).toEqual([{ n: 7 }]);
  expect(await second.photos.list()).toEqual(['photos/a.jpg']);
  expect(second.newId()).not.toBe(first.newId());

  await driver.destroy();
  expect(readdirSync(folder)).toEqual(['db.launches']);
  rmSync(folder, { recursive: true });
});
