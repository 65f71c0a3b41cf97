import type { Catalogue } from '../../catalogue/catalogue';
import type { NewId } from '../../new-id';
import { remember } from '../../remember';
import { tidyGroups } from '../../sessions/groups';
import type { Block, FinishedSession, SetEntry } from '../../sessions/types';
import type { Comparison } from './compare';
import { insertBefore } from './insert-before';
import { withLines, withoutLines, WORKOUT } from './notes';

interface Merged {
  blocks: Block[];
  /** Notes on exercises that the workout no longer has. They join the workout's own. */
  strays: string[];
}

/** Puts each new set before the one that follows it in the file, or else last. */
function addNew(
  { stored, incoming, knownIds, newLines }: Comparison,
  idOf: (fileId: string) => string,
): Merged {
  const blocks = stored.blocks.map((block) => ({ ...block, sets: [...block.sets] }));
  const strays: string[] = [];
  let nextBlock: Block | undefined;
  for (const written of [...incoming.blocks].reverse()) {
    const ids = new Set(written.sets.map(({ id }) => idOf(id)));
    const alike = blocks.filter(({ variationId }) => variationId === written.variationId);
    let block = alike.find(({ sets }) => sets.some(({ id }) => ids.has(id))) ?? alike.at(-1);
    if (written.sets.some(({ id }) => !knownIds.has(id))) {
      block ??= insertBefore(blocks, nextBlock, {
        ...written,
        id: idOf(written.id),
        note: '',
        sets: [],
      });
      let next: SetEntry | undefined;
      for (const set of [...written.sets].reverse()) {
        next = knownIds.has(set.id)
          ? (block.sets.find(({ id }) => id === idOf(set.id)) ?? next)
          : insertBefore(block.sets, next, { ...set, id: idOf(set.id) });
      }
    }
    const note = withLines(block?.note ?? '', written.note, written.variationId, newLines);
    if (block) block.note = note;
    else strays.unshift(note);
    nextBlock = block ?? nextBlock;
  }
  return { blocks, strays };
}

function removeGone({ blocks, strays }: Merged, { goneIds, goneLines }: Comparison): Merged {
  const left: Merged = { blocks: [], strays: [...strays] };
  for (const block of blocks) {
    const sets = block.sets.filter(({ id }) => !goneIds.has(id));
    const note = withoutLines(block.note, block.variationId, goneLines);
    if (sets.length === 0 && block.sets.length > 0) left.strays.push(note);
    else left.blocks.push({ ...block, note, sets });
  }
  return left;
}

/** The stored workout with the file's new sets and lines, and without those that are gone. */
export function merge(comparison: Comparison, newId: NewId): FinishedSession {
  const { stored, incoming, knownIds, newLines, goneLines } = comparison;
  const idOf = remember((fileId: string) => knownIds.get(fileId) ?? newId());
  const merged = removeGone(addNew(comparison, idOf), comparison);
  const { notes, blocks, importId, importMarks, beforeImports = [] } = stored;
  const kept = withoutLines(notes, WORKOUT, goneLines);
  const sets = Object.entries(incoming.importMarks.sets).map(
    ([id, mark]) => [idOf(id), mark] as const,
  );
  return {
    ...stored,
    notes: [withLines(kept, incoming.notes, WORKOUT, newLines), ...merged.strays]
      .filter(Boolean)
      .join('\n'),
    blocks: tidyGroups(merged.blocks),
    importId: incoming.importId,
    importMarks: { ...incoming.importMarks, sets: Object.fromEntries(sets) },
    beforeImports: [{ notes, blocks, importId, importMarks }, ...beforeImports],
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
    importMarks: earlier.importMarks,
    beforeImports: others.length > 0 ? others : undefined,
  };
}
