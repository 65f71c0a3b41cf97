import { Platform } from 'react-native';
import Sound from 'react-native-sound';
import type { AppPresence } from '../ports/app-presence';
import { BEEPS, type Beep, type Beeper } from '../ports/feedback';

/** Each platform's setting stops the music on the other. */
function mixWithMusic(): void {
  if (Platform.OS === 'android') Sound.setCategory('Playback', true);
  else Sound.setCategory('Ambient', false);
}

export function createBeeper(presence: AppPresence): Beeper {
  const sounds = new Map<Beep, Sound>();
  /** Asked for before it had loaded, as the first beep of a lead-in is. */
  let overdue: Beep | null = null;

  function play(beep: Beep): void {
    const sound = sounds.get(beep);
    if (!sound || !presence.isInForeground()) return;
    overdue = sound.isLoaded() ? null : beep;
    sound.play();
  }

  function load(beep: Beep): void {
    const sound: Sound = new Sound(`beep_${beep}.wav`, Sound.MAIN_BUNDLE, () => {
      // The library ignores a release that comes while it is loading.
      if (sounds.get(beep) !== sound) sound.release();
      else if (overdue === beep) play(beep);
    });
    sounds.set(beep, sound);
  }

  return {
    prepare() {
      if (sounds.size > 0) return;
      mixWithMusic();
      BEEPS.forEach(load);
    },
    play,
    release() {
      sounds.forEach((sound) => sound.release());
      sounds.clear();
      overdue = null;
    },
  };
}
