import { moveItem } from '../collections';
import { tidyGroups } from '../sessions/groups';
import type { RoutineItem } from './types';

/** An item dropped inside a pair or circuit joins it, and one dropped away from its own leaves. */
export function dropItem<Item extends RoutineItem>(
  items: readonly Item[],
  from: number,
  to: number,
): Item[] {
  const moved = moveItem(items, from, to);
  const [above, own, below] = [to - 1, to, to + 1].map((index) => moved[index]?.groupId ?? null);
  const besideOwn = own === above || own === below ? own : null;
  const groupId = (above === below ? above : besideOwn) ?? null;
  return tidyGroups(moved.map((item, index) => (index === to ? { ...item, groupId } : item)));
}
