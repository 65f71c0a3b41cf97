import type { Exercise } from '../catalogue/types';
import { unique } from '../collections';
import type { Block, Session, SetEntry, SetValues } from './types';

export type Measure = 'reps' | 'holdSec';

export const BLANK_SET: SetValues = { kind: 'work', reps: null, weightKg: null, holdSec: null };

export function mainMeasure(exercise: Pick<Exercise, 'type'>): Measure {
  return exercise.type === 'hold' ? 'holdSec' : 'reps';
}

export function otherMeasure(exercise: Pick<Exercise, 'type'>): Measure {
  return exercise.type === 'hold' ? 'reps' : 'holdSec';
}

export function hasOtherMeasure(sets: readonly SetValues[], exercise: Exercise): boolean {
  return sets.some((set) => set[otherMeasure(exercise)] !== null);
}

export function canBeDone(set: SetValues): boolean {
  return (set.reps ?? 0) >= 1 || (set.holdSec ?? 0) >= 1;
}

export function isWarmUp(set: SetValues): boolean {
  return set.kind === 'warmup';
}

/** Whether it enters records, mastery and totals. */
export function counts(set: SetEntry): boolean {
  return set.done && !isWarmUp(set);
}

export function valuesOf({ kind, reps, weightKg, holdSec, sides, band }: SetValues): SetValues {
  return { kind, reps, weightKg, holdSec, ...(sides && { sides }), ...(band && { band }) };
}

export function newSet(id: string, values: SetValues): SetEntry {
  return { id, ...valuesOf(values), done: false };
}

export function allSets(session: Pick<Session, 'blocks'>): SetEntry[] {
  return session.blocks.flatMap((block) => block.sets);
}

export function variationsIn(session: Pick<Session, 'blocks'>): string[] {
  return unique(session.blocks.map((block) => block.variationId));
}

export interface PlacedSet {
  block: Block;
  set: SetEntry;
  index: number;
}

export function findSet(session: Session, setId: string): PlacedSet | undefined {
  for (const block of session.blocks) {
    const index = block.sets.findIndex((set) => set.id === setId);
    const set = block.sets[index];
    if (set) return { block, set, index };
  }
  return undefined;
}

/** Warm-ups are numbered apart, so the first work set is always set 1. */
export function setNumber(sets: readonly SetValues[], index: number): number {
  const warmUp = sets[index]?.kind === 'warmup';
  return sets.slice(0, index + 1).filter((set) => isWarmUp(set) === warmUp).length;
}

/** Which of the session's blocks of this variation it is, counted from 0. */
export function occurrenceOf(blocks: readonly Pick<Block, 'variationId'>[], index: number): number {
  const variationId = blocks[index]?.variationId;
  return blocks.slice(0, index).filter((block) => block.variationId === variationId).length;
}
