import type { ReactNode } from 'react';
import { formatClock } from '../../domain/format/durations';
import { setProgress } from '../../domain/sessions/totals';
import type { Session } from '../../domain/sessions/types';
import { countOf, factLine } from '../../domain/words';
import { useNow } from '../app-state/use-now';

/** "24:10 · 4 of 12 sets", for inside a `Text`. Only this renders as the seconds pass. */
export function SessionProgress({ session }: { session: Session }): ReactNode {
  const elapsedSec = Math.max(0, (useNow(session.startedAt) - session.startedAt) / 1000);
  const { done, planned } = setProgress(session);
  return factLine(formatClock(elapsedSec), planned > 0 && `${done} of ${countOf(planned, 'set')}`);
}
