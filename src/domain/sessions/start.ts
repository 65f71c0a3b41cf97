import type { NewId } from '../new-id';
import { dayOf } from '../time/day';
import type { Instant } from '../time/types';
import { newSet } from './sets';
import type { ActiveSession, Session } from './types';

/** What sets a routine's workout or a clone apart from an empty one. */
export type SessionPlan = Partial<
  Pick<Session, 'title' | 'blocks' | 'sourceRoutineId' | 'clonedFromSessionId'>
>;

interface Opening {
  id: string;
  startedAt: Instant;
  /** The start as the phone's clock showed it. */
  wallTime?: Date;
  bodyWeightKg: number | null;
}

export function defaultTitle(startedAt: Instant | Date): string {
  const hour = new Date(startedAt).getHours();
  if (hour < 4 || hour >= 17) return 'Evening workout';
  return hour < 12 ? 'Morning workout' : 'Afternoon workout';
}

export function openSession(opening: Opening, plan: SessionPlan = {}): ActiveSession {
  const { wallTime = opening.startedAt, ...stored } = opening;
  return {
    ...stored,
    status: 'active',
    title: defaultTitle(wallTime),
    notes: '',
    day: dayOf(wallTime),
    endedAt: null,
    sourceRoutineId: null,
    clonedFromSessionId: null,
    blocks: [],
    timers: { rest: null, restMinimised: false, hold: null },
    ...plan,
  };
}

/** A clone of a routine's workout still counts as that routine's turn. */
export function planClone(source: Session, newId: NewId): SessionPlan {
  return {
    title: source.title,
    sourceRoutineId: source.sourceRoutineId,
    clonedFromSessionId: source.id,
    blocks: source.blocks.map((block) => ({
      ...block,
      id: newId(),
      note: '',
      sets: block.sets.map((set) => newSet(newId(), set)),
    })),
  };
}
