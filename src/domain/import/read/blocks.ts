import { isWithin, LIMITS } from '../../limits';
import type { SourceBlock, SourceName, SourceSet, SourceWorkout } from '../types';
import type { Cells } from './cells';
import type { Row } from './layouts';
import { foreignLabel } from './sets';

/** A workout being read, with the latest block of each exercise and its latest set number. */
export interface OpenWorkout {
  workout: SourceWorkout;
  latest: Map<SourceName | string, { block: SourceBlock; setNumber: number | null }>;
}

export function addNote(notes: string[], note: string): void {
  if (note && notes.at(-1) !== note) notes.push(note);
}

/** Numbers that carry on are one block, even between another exercise's sets. */
function startsAgain(set: SourceSet, before: number | null, isAdjacent: boolean): boolean {
  if (before === null) return false;
  if (set.number === null) return set.values.kind === 'warmup' && !isAdjacent;
  return isAdjacent ? set.number < before : set.number <= before;
}

/** Puts a row's set, note and rest in their block. Rest-timer and note rows have no set. */
export function addToBlock(
  { workout, latest }: OpenWorkout,
  { row, name, set }: { row: Row; name: SourceName; set: SourceSet | null },
  cells: Cells,
): void {
  const key = row.block ? `${row.block} ${name.key}` : name;
  let open = latest.get(key);
  if (open && set && cells.layout.numbersSets) {
    if (startsAgain(set, open.setNumber, open.block === workout.blocks.at(-1))) open = undefined;
  }
  if (!open) {
    const group = cells.keyword(row.group);
    const block: SourceBlock = {
      name,
      number: cells.number(row.block) || null,
      group: ['', 'no', 'false'].includes(group) ? null : group,
      restSec: null,
      notes: [],
      sets: [],
    };
    workout.blocks.push(block);
    latest.set(key, (open = { block, setNumber: null }));
  }

  const { block } = open;
  if (row.note) addNote(block.notes, cells.text(row.note));
  const restSec = set ? cells.rest(row.rest) : cells.hold(row.hold) || null;
  if (restSec !== null && isWithin(restSec, LIMITS.restSec)) block.restSec = Math.round(restSec);
  if (!set) return;
  // "É" could be échauffement or échec. Only a warm-up comes before the numbered sets.
  if (open.setNumber === null && foreignLabel(row, cells)) set.values.kind = 'warmup';
  open.setNumber = set.number ?? open.setNumber;
  block.sets.push(set);
}
