import type { Beep } from '../../src/ports/feedback';

const addresses = import.meta.glob<string>('./beep_*.wav', {
  base: '../../android/app/src/main/res/raw',
  query: '?url',
  import: 'default',
  eager: true,
});

let audio: AudioContext | undefined;

/** Plays the phone's own sound file. */
export async function playBeep(beep: Beep): Promise<void> {
  const address = addresses[`./beep_${beep}.wav`];
  if (!address) throw new Error(`There is no sound file for the "${beep}" beep.`);
  audio ??= new AudioContext();
  const buffer = await audio.decodeAudioData(await (await fetch(address)).arrayBuffer());
  const source = new AudioBufferSourceNode(audio, { buffer });
  source.connect(audio.destination);
  source.start();
}
