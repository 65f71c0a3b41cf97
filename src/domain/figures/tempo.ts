import type { Figure } from './format';

/** Milliseconds spent on the first pose, going, on the last pose and coming back. */
const TEMPOS = {
  reps: { wait: 300, go: 1100, stay: 300, back: 1100 },
  hold: { wait: 350, go: 1100, stay: 3000, back: 900 },
  negative: { wait: 600, go: 3000, stay: 400, back: 600 },
  loop: { wait: 0, go: 900, stay: 0, back: 0 },
};

/** Positions are rounded to this many a move, so that each frame is drawn once and then reused. */
const FRAMES_PER_MOVE = 96;

/** Where in its poses a figure is, some milliseconds after it left its still. */
export function positionAfter({ tempo, poses, still }: Figure, elapsed: number): number {
  const moves = poses.length - 1;
  const { wait, stay, ...pace } = TEMPOS[tempo];
  const go = (pace.go * (moves + 1)) / 2;
  const back = (pace.back * (moves + 1)) / 2;
  const frame = (share: number) => Math.round(share * moves * FRAMES_PER_MOVE) / FRAMES_PER_MOVE;
  if (tempo === 'loop') return frame((still / moves + elapsed / go) % 1);

  const stillTime = (go * Math.acos(1 - (2 * still) / moves)) / Math.PI;
  // A figure that opens on its last pose has already held it for a while.
  const time = (stillTime + (still === moves ? stay / 2 : 0) + elapsed) % (go + stay + back + wait);
  const share =
    time < go + stay ? Math.min(1, time / go) : Math.max(0, 1 - (time - go - stay) / back);
  return frame((1 - Math.cos(share * Math.PI)) / 2);
}
