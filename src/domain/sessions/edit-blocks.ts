import { insertAt } from '../collections';
import { tidyGroups } from './groups';
import type { Block, Session } from './types';

/** A change that suits the active session and a past one's draft alike. */
export type SessionEdit = <Edited extends Session>(session: Edited) => Edited;

export function editBlocks(change: (blocks: readonly Block[]) => Block[]): SessionEdit {
  return (session) => ({ ...session, blocks: change(session.blocks) });
}

/** Leaves the other blocks as the same objects, which is what spares their rows a render. */
export function editBlock(blockId: string, change: (block: Block) => Partial<Block>): SessionEdit {
  return editBlocks((blocks) =>
    blocks.map((block) => (block.id === blockId ? { ...block, ...change(block) } : block)),
  );
}

export function removeBlock(blockId: string): SessionEdit {
  return editBlocks((blocks) => tidyGroups(blocks.filter((block) => block.id !== blockId)));
}

/** Undoes a removal from `before`, group included, and keeps whatever was edited since. */
export function restoreBlock(before: readonly Block[], blockId: string): SessionEdit {
  return editBlocks((blocks) => {
    const index = before.findIndex((block) => block.id === blockId);
    const removed = before[index];
    if (!removed || blocks.some((block) => block.id === blockId)) return [...blocks];
    const { groupId } = removed;
    const partners = before.filter((block) => groupId !== null && block.groupId === groupId);
    const regrouped = blocks.map((block) =>
      partners.some(({ id }) => id === block.id) ? { ...block, groupId } : block,
    );
    return tidyGroups(insertAt(regrouped, index, removed));
  });
}

export function editDetails(
  details: Partial<Pick<Session, 'title' | 'notes' | 'bodyWeightKg'>>,
): SessionEdit {
  return (session) => ({ ...session, ...details });
}
