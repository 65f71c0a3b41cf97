import type { VariationHistory } from '../history/types';
import type { NewId } from '../new-id';
import type { SessionEdit } from './edit-blocks';
import { previousEntry, previousSets } from './previous';
import { BLANK_SET, newSet } from './sets';
import type { Block, SetValues } from './types';

export function newBlock(variationId: string, rows: readonly SetValues[], newId: NewId): Block {
  return {
    id: newId(),
    variationId,
    restSec: null,
    targets: null,
    note: '',
    groupId: null,
    routineItemId: null,
    sets: rows.map((row) => newSet(newId(), row)),
  };
}

/** Appends a block with the rows and values of last time, or one blank row. */
export function addExercise(
  variationId: string,
  history: VariationHistory | undefined,
  newId: NewId,
): SessionEdit {
  return (session) => {
    const occurrence = session.blocks.filter((block) => block.variationId === variationId).length;
    const previous = previousSets(previousEntry(history, session.sourceRoutineId), occurrence);
    const block = newBlock(variationId, previous.length > 0 ? previous : [BLANK_SET], newId);
    return { ...session, blocks: [...session.blocks, block] };
  };
}
