import type { Catalogue } from '../../catalogue/catalogue';
import { MAX_NOTES_LENGTH } from '../../limits';
import type { NewId } from '../../new-id';
import { remember } from '../../remember';
import { tidyGroups } from '../../sessions/groups';
import type { Block, FinishedSession, SetEntry } from '../../sessions/types';
import { clip } from '../read/text';
import type { Comparison } from './compare';

function withNewLines(own: string, written: string): string {
  const lines = written.split('\n').filter((line) => !own.includes(line));
  return clip([own, ...lines].filter(Boolean).join('\n'), MAX_NOTES_LENGTH);
}

function insertBefore<Item>(items: Item[], next: Item | undefined, item: Item): Item {
  const index = items.findIndex((one) => one === next);
  items.splice(index < 0 ? items.length : index, 0, item);
  return item;
}

/** Puts each new set before the one that follows it in the file, or else last. */
function addSets(
  { stored, incoming, knownIds }: Comparison,
  idOf: (fileId: string) => string,
): Block[] {
  const blocks = stored.blocks.map((block) => ({ ...block, sets: [...block.sets] }));
  let nextBlock: Block | undefined;
  for (const written of [...incoming.blocks].reverse()) {
    const ids = new Set(written.sets.map(({ id }) => idOf(id)));
    const alike = blocks.filter(({ variationId }) => variationId === written.variationId);
    let block = alike.find(({ sets }) => sets.some(({ id }) => ids.has(id))) ?? alike.at(-1);
    if (written.sets.some(({ id }) => !knownIds.has(id))) {
      block ??= insertBefore(blocks, nextBlock, { ...written, id: idOf(written.id), sets: [] });
      block.note = withNewLines(block.note, written.note);
      let next: SetEntry | undefined;
      for (const set of [...written.sets].reverse()) {
        next = knownIds.has(set.id)
          ? (block.sets.find(({ id }) => id === idOf(set.id)) ?? next)
          : insertBefore(block.sets, next, { ...set, id: idOf(set.id) });
      }
    }
    nextBlock = block ?? nextBlock;
  }
  return blocks;
}

/** The stored workout with the file's new sets and without those that are gone. All else stays. */
export function merge(comparison: Comparison, newId: NewId): FinishedSession {
  const { stored, incoming, knownIds, goneIds } = comparison;
  const idOf = remember((fileId: string) => knownIds.get(fileId) ?? newId());
  const merged = addSets(comparison, idOf).flatMap((block) => {
    const sets = block.sets.filter(({ id }) => !goneIds.has(id));
    return sets.length === 0 && block.sets.length > 0 ? [] : { ...block, sets };
  });
  const { digest, marks } = incoming.importedSets;
  const { notes, blocks, importId, importedSets, beforeImports = [] } = stored;
  return {
    ...stored,
    notes: withNewLines(notes, incoming.notes),
    blocks: tidyGroups(merged),
    importId: incoming.importId,
    importedSets: {
      digest,
      marks: Object.fromEntries(Object.entries(marks).map(([id, mark]) => [idOf(id), mark])),
    },
    beforeImports: [{ notes, blocks, importId, importedSets }, ...beforeImports],
  };
}

/** The workout as its latest import found it, or null if that import brought it in. */
export function unmerge(session: FinishedSession, catalogue: Catalogue): FinishedSession | null {
  const [earlier, ...others] = session.beforeImports ?? [];
  if (!earlier) return null;
  return {
    ...session,
    notes: earlier.notes,
    // An exercise that the import left unused may have been deleted since.
    blocks: tidyGroups(
      earlier.blocks.filter(({ variationId }) => catalogue.findMovement(variationId)),
    ),
    importId: earlier.importId,
    importedSets: earlier.importedSets,
    beforeImports: others.length > 0 ? others : undefined,
  };
}
