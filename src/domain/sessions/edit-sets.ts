import type { Catalogue } from '../catalogue/catalogue';
import { insertAt } from '../collections';
import { Refusal } from '../refusal';
import type { Band } from '../settings/types';
import type { Instant } from '../time/types';
import { editBlock, type SessionEdit } from './edit-blocks';
import { BLANK_SET, canBeDone, findSet, isWarmUp, newSet, valuesOf } from './sets';
import type { Measure, PlacedSet } from './sets';
import type { SetEntry, Sides } from './types';

export const EMPTY_SET_MESSAGE = 'To be done, a set must have at least 1 rep or 1 second.';

export function editSet(setId: string, change: (set: SetEntry) => SetEntry): SessionEdit {
  return (session) => {
    const placed = findSet(session, setId);
    if (!placed) return session;
    const changed = change(placed.set);
    if (changed.done && !canBeDone(changed)) throw new Refusal(EMPTY_SET_MESSAGE);
    const sets = placed.block.sets.map((set) => (set === placed.set ? changed : set));
    return editBlock(placed.block.id, () => ({ sets }))(session);
  };
}

/** A typed weight replaces the band that gave the old one. */
export function withWeight(set: SetEntry, weightKg: number | null): SetEntry {
  const { band, ...unbanded } = set;
  return weightKg === set.weightKg ? set : { ...unbanded, weightKg };
}

/** Copies what the band is now, so that editing it later changes no workout. */
export function withBand(set: SetEntry, band: Band | null): SetEntry {
  const { band: old, ...unbanded } = set;
  if (!band) return old ? { ...unbanded, weightKg: null } : set;
  return { ...set, weightKg: -band.assistanceKg, band: { name: band.name, colour: band.colour } };
}

export function withEffort({ rpe: old, ...set }: SetEntry, rpe: number | undefined): SetEntry {
  return rpe === undefined ? set : { ...set, rpe };
}

/** Going back to one number keeps the weaker side's. */
export function withoutSides({ sides, ...set }: SetEntry, measure: Measure): SetEntry {
  return { ...set, [measure]: set[measure] ?? sides?.left ?? sides?.right ?? null };
}

export function withSides(set: SetEntry, measure: Measure, sides: Sides): SetEntry {
  const { left, right } = sides;
  const weaker = left === null || right === null ? null : Math.min(left, right);
  return { ...set, sides, [measure]: weaker };
}

export function markDone(setId: string, doneAt?: Instant): SessionEdit {
  return editSet(setId, (set) => ({ ...set, done: true, ...(doneAt !== undefined && { doneAt }) }));
}

export function markNotDone(setId: string): SessionEdit {
  return editSet(setId, ({ doneAt, ...set }) => ({ ...set, done: false }));
}

/** The new row repeats the last work set. */
export function addSet(blockId: string, setId: string): SessionEdit {
  return editBlock(blockId, ({ sets }) => {
    const last = sets.filter((set) => !isWarmUp(set) && set.kind !== 'drop').at(-1) ?? BLANK_SET;
    return { sets: [...sets, newSet(setId, { ...last, kind: 'work' })] };
  });
}

/** The new row goes after any warm-ups that open the block. */
export function addWarmUp(blockId: string, setId: string): SessionEdit {
  return editBlock(blockId, ({ sets }) => {
    const firstWorkSet = sets.findIndex((set) => !isWarmUp(set));
    const index = firstWorkSet < 0 ? sets.length : firstWorkSet;
    const values = sets[index - 1] ?? { ...BLANK_SET, kind: 'warmup' };
    return { sets: insertAt(sets, index, newSet(setId, values)) };
  });
}

export function editOpenSets(blockId: string, change: (set: SetEntry) => SetEntry): SessionEdit {
  return editBlock(blockId, ({ sets }) => ({
    sets: sets.map((set) => (set.done ? set : change(set))),
  }));
}

function editRowsBelow(
  setId: string,
  change: (row: SetEntry, above: PlacedSet) => SetEntry,
): SessionEdit {
  return (session) => {
    const above = findSet(session, setId);
    if (!above) return session;
    const { block, set, index } = above;
    return editOpenSets(block.id, (row) =>
      row.kind === set.kind && block.sets.indexOf(row) > index ? change(row, above) : row,
    )(session);
  };
}

/** Spares typing the same numbers again: a done set fills what the later rows of its kind lack. */
export function fillBlanksAfter(setId: string, catalogue: Catalogue): SessionEdit {
  return editRowsBelow(setId, (row, { block, set }) => {
    if (row.weightKg !== null) return row;
    if (row.reps === null && row.holdSec === null && !row.sides)
      return { ...row, ...valuesOf(set) };
    // On the body, a blank weight beside a number of reps is a value: no added weight.
    return catalogue.movement(block.variationId).exercise.usesBodyWeight
      ? row
      : withWeight(row, set.weightKg);
  });
}

/** Gives the set's weight and band to the open rows of its kind below it. */
export function copyWeightDown(setId: string): SessionEdit {
  return editRowsBelow(setId, (row, { set: { weightKg, band } }) => ({
    ...withWeight(row, weightKg),
    ...(band && { band }),
  }));
}

export function removeSet({ block, set }: PlacedSet): SessionEdit {
  return editBlock(block.id, ({ sets }) => ({ sets: sets.filter(({ id }) => id !== set.id) }));
}

export function restoreSet({ block, set, index }: PlacedSet): SessionEdit {
  return editBlock(block.id, ({ sets }) =>
    sets.some(({ id }) => id === set.id) ? {} : { sets: insertAt(sets, index, set) },
  );
}
