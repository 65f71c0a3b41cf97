import type { Catalogue } from '../catalogue/catalogue';
import { insertAt } from '../collections';
import type { VariationHistory } from '../history/types';
import type { NewId } from '../new-id';
import type { SessionEdit } from './edit-blocks';
import { runsOf } from './groups';
import { matchPrevious, previousEntry, previousSets, setsOfKind } from './previous';
import { BLANK_SET, mainMeasure, newSet } from './sets';
import type { Block, SetValues } from './types';

/** Moves a block's remaining sets to another variation. Done sets stay with the one they were done on. */
export function swapVariation(
  blockId: string,
  to: { variationId: string; history: VariationHistory | undefined },
  catalogue: Catalogue,
  newId: NewId,
): SessionEdit {
  return (session) => {
    const old = session.blocks.find((block) => block.id === blockId);
    if (!old || old.variationId === to.variationId) return session;

    const measure = mainMeasure(catalogue.movement(to.variationId).exercise);
    const sameMeasure = measure === mainMeasure(catalogue.movement(old.variationId).exercise);
    const open = old.sets.filter((set) => !set.done);
    const rows: SetValues[] = open.length > 0 ? open : [BLANK_SET];
    const previous = previousSets(previousEntry(to.history, session.sourceRoutineId), 0);
    const matched = matchPrevious(rows, previous);
    const swapped: Block = {
      ...old,
      id: newId(),
      variationId: to.variationId,
      targets: sameMeasure ? old.targets : null,
      sets: rows.map((row, index) => {
        const last = matched[index] ?? setsOfKind(previous, row.kind).at(-1);
        return newSet(newId(), {
          ...(last ?? { ...BLANK_SET, [measure]: row[measure] }),
          kind: row.kind,
        });
      }),
    };

    const done = old.sets.filter((set) => set.done);
    const replacement = done.length > 0 ? { ...swapped, note: '' } : swapped;
    const blocks = session.blocks.map((block) => (block === old ? replacement : block));
    if (done.length === 0) return { ...session, blocks };

    // The finished part steps out in front of its pair, which carries on with the new variation.
    const [first = old] = runsOf(session.blocks).find((run) => run.includes(old)) ?? [];
    const finished = { ...old, groupId: null, sets: done };
    return { ...session, blocks: insertAt(blocks, session.blocks.indexOf(first), finished) };
  };
}
