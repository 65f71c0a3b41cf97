import { BEEPS, type Beep } from '../../src/ports/feedback';
import { ANDROID_RESOURCES, IOS_TARGET, writeAsset } from './places';

const SAMPLES_PER_SECOND = 22_050;
const PEAK = 0.8 * 0x7fff;
/** A tone that starts or stops at full volume clicks. */
const FADE_SAMPLES = 0.008 * SAMPLES_PER_SECOND;

type Note = [hertz: number, ms: number];

/** They differ in rhythm as well as pitch, so that they can be told apart over music. */
const TUNES: Record<Beep, Note[]> = {
  count: [[784, 110]],
  start: [[1568, 380]],
  mark: [[1047, 70]],
  target: [
    [1047, 130],
    [1568, 260],
  ],
  best: [
    [1047, 95],
    [1319, 95],
    [1568, 95],
    [2093, 300],
  ],
};

function synthesise([hertz, ms]: Note): number[] {
  const length = Math.round((ms / 1000) * SAMPLES_PER_SECOND);
  return Array.from({ length }, (_, index) => {
    const volume = Math.min(1, index / FADE_SAMPLES, (length - 1 - index) / FADE_SAMPLES);
    return Math.round(PEAK * volume * Math.sin((2 * Math.PI * hertz * index) / SAMPLES_PER_SECOND));
  });
}

/** Mono, 16-bit PCM. */
function encodeWav(samples: number[]): Buffer {
  const wav = Buffer.alloc(44 + samples.length * 2);
  wav.write('RIFF', 0);
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.write('WAVEfmt ', 8);
  wav.writeUInt32LE(16, 16); // Length of the format chunk
  wav.writeUInt16LE(1, 20); // PCM
  wav.writeUInt16LE(1, 22); // Channels
  wav.writeUInt32LE(SAMPLES_PER_SECOND, 24);
  wav.writeUInt32LE(SAMPLES_PER_SECOND * 2, 28); // Bytes per second
  wav.writeUInt16LE(2, 32); // Bytes per sample
  wav.writeUInt16LE(16, 34); // Bits per sample
  wav.write('data', 36);
  wav.writeUInt32LE(samples.length * 2, 40);
  samples.forEach((sample, index) => wav.writeInt16LE(sample, 44 + index * 2));
  return wav;
}

export async function writeBeeps(): Promise<void> {
  for (const beep of BEEPS) {
    const wav = encodeWav(TUNES[beep].flatMap(synthesise));
    await writeAsset(`${ANDROID_RESOURCES}/raw/beep_${beep}.wav`, wav);
    await writeAsset(`${IOS_TARGET}/Sounds/beep_${beep}.wav`, wav);
  }
}
