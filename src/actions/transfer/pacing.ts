import type { Pace } from '../../domain/pace';
import type { Instant } from '../../domain/time/types';
import type { Services } from '../../ports/services';

/** A pause costs a frame, so pausing more often would slow the work and show nothing more. */
const WORK_BETWEEN_PAUSES_MS = 80;

/** Reports progress and gives the screen a turn, several times a second. */
export function createPace({ clock, presence }: Services, report: (done: number) => void): Pace {
  // Counted from the first call, since the time in a file dialog is no work.
  let resumedAt: Instant | undefined;
  return async (done) => {
    resumedAt ??= clock.now();
    if (Math.abs(clock.now() - resumedAt) < WORK_BETWEEN_PAUSES_MS) return;
    report(done);
    // A phone holds timers while the app is away, which would hold the transaction open too.
    if (presence.isInForeground()) await new Promise<void>((resume) => clock.after(0, resume));
    resumedAt = clock.now();
  };
}
