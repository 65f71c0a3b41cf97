import { setImmediate as loaded } from 'node:timers/promises';
import { createPhone, PLATFORMS } from '../../test/phone/phone';
import { BEEPS } from '../ports/feedback';

describe.each(PLATFORMS)('on %s', (os) => {
  let phone;
  let beeper;

  beforeEach(() => {
    phone = createPhone(os);
    ({ beeper } = phone.startServices());
  });

  test('every beep is in the native project, and leaves the music playing', async () => {
    beeper.prepare();
    await loaded();
    BEEPS.forEach((beep) => beeper.play(beep));
    expect(phone.speaker.played).toEqual(BEEPS.map((beep) => `beep_${beep}`));
    expect(phone.speaker.musicPlaying).toBe(true);
  });

  test('a beep asked for while loading plays when it is ready', async () => {
    beeper.prepare();
    beeper.play('count');
    await loaded();
    expect(phone.speaker.played).toEqual(['beep_count']);
  });

  test.each([true, false])('release leaves no player (loaded first: %s)', async (waits) => {
    beeper.prepare();
    beeper.prepare();
    if (waits) await loaded();
    expect(phone.speaker.openPlayers).toBe(BEEPS.length);
    beeper.release();
    await loaded();
    beeper.play('start');
    expect(phone.speaker).toMatchObject({ openPlayers: 0, played: [] });
  });

  test('a sound that fails to load stays silent', async () => {
    phone.speaker.failsToLoad = true;
    beeper.prepare();
    beeper.play('start');
    await loaded();
    expect(phone.speaker.played).toEqual([]);
  });

  test('nothing plays in the background', async () => {
    beeper.prepare();
    await phone.setAppState('background');
    beeper.play('mark');
    expect(phone.speaker.played).toEqual([]);
  });
});
