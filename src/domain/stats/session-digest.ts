import { formatDuration } from '../format/durations';
import { variationsIn } from '../sessions/sets';
import { durationSec, setProgress } from '../sessions/totals';
import type { FinishedSession } from '../sessions/types';
import { countOf, factLine } from '../words';

/** All that History lists, searches and marks on its calendar of one finished session. */
export interface SessionDigest extends Pick<FinishedSession, 'id' | 'day' | 'startedAt' | 'title'> {
  durationSec: number;
  sets: number;
  variationIds: string[];
  /** The session's own and its blocks', without the empty ones. */
  notes: string[];
}

export function digestOf(session: FinishedSession): SessionDigest {
  const { id, day, startedAt, title, notes, blocks } = session;
  return {
    id,
    day,
    startedAt,
    title,
    durationSec: durationSec(session),
    sets: setProgress(session).done,
    variationIds: variationsIn(session),
    notes: [notes, ...blocks.map(({ note }) => note)].filter(Boolean),
  };
}

/** "52 min · 18 sets". */
export function describeDigest(digest: SessionDigest): string {
  const seconds = digest.durationSec;
  return factLine(seconds > 0 && formatDuration(seconds), countOf(digest.sets, 'set'));
}
