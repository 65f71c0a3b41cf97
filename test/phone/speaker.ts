import { hasAndroidResource, hasIosSound } from './resources';

const MAIN_BUNDLE = '/Rung.app';

/** react-native-sound's native module, with the trainee's music playing. */
export function createSpeaker(os) {
  const players = new Map();
  let mixes = false;

  const isBundled = (name) =>
    os === 'android'
      ? hasAndroidResource(`raw/${name}.wav`)
      : name.startsWith(MAIN_BUNDLE) && hasIosSound(name.slice(MAIN_BUNDLE.length));

  const speaker = {
    musicPlaying: true,
    failsToLoad: false,
    /** Such as `beep_start`. */
    played: [],
    get openPlayers() {
      return players.size;
    },
    native: {
      addListener() {},
      removeListeners() {},
      getDirectories: () => ({ MainBundlePath: MAIN_BUNDLE }),
      setCategory(category, mixWithOthers) {
        mixes = os === 'android' ? mixWithOthers : category === 'Ambient' && !mixWithOthers;
      },
      prepare(name, key, _options, callback) {
        const loads = !speaker.failsToLoad && isBundled(name);
        if (loads) players.set(key, /beep_\w+/.exec(name)[0]);
        Promise.resolve().then(() => callback(loads ? null : { message: 'resource not found' }));
      },
      play(key) {
        speaker.played.push(players.get(key));
        speaker.musicPlaying &&= mixes;
      },
      release: (key) => players.delete(key),
    },
  };
  return speaker;
}
