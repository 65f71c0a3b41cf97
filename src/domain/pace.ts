/** Long work awaits this between pieces, with the share that is done, so the screen can draw. */
export type Pace = (done: number) => Promise<void>;

export const FULL_SPEED: Pace = () => Promise.resolve();

/** The pace of one stage, which takes the whole from one share to another. */
export function stage(pace: Pace, from: number, to: number): Pace {
  return (done) => pace(from + (to - from) * done);
}

export async function eachAtPace<Piece>(
  pieces: readonly Piece[],
  pace: Pace,
  work: (piece: Piece) => void | Promise<void>,
): Promise<void> {
  for (const [index, piece] of pieces.entries()) {
    await pace(index / pieces.length);
    await work(piece);
  }
}
