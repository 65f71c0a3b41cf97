import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Link from 'lucide-react-native/icons/link';
import Unlink from 'lucide-react-native/icons/unlink';
import type { NewId } from '../../domain/new-id';
import { groupName, groupWithNext, leaveGroup } from '../../domain/sessions/groups';
import { moveKeepingGroups, runsOf } from '../../domain/sessions/groups';
import type { MenuEntries } from '../../ui/sheets/menu-items';

/** Moving and grouping, for a routine's item or a workout's block. */
export function arrangingMenu<Item extends { id: string; groupId: string | null }>(
  items: readonly Item[],
  item: Item,
  change: (apply: (items: readonly Item[]) => Item[]) => unknown,
  newId: NewId,
): MenuEntries {
  const run = runsOf(items).find((members) => members.includes(item)) ?? [item];
  const move = (by: -1 | 1) => change((all) => moveKeepingGroups(all, item.id, by));
  return [
    item !== items[0] && { label: 'Move up', icon: ArrowUp, onPress: () => move(-1) },
    item !== items.at(-1) && { label: 'Move down', icon: ArrowDown, onPress: () => move(1) },
    run.at(-1) !== items.at(-1) && {
      label: run.length > 1 ? 'Add next to group' : 'Pair with next',
      icon: Link,
      onPress: () => change((all) => groupWithNext(all, item.id, newId)),
    },
    run.length > 1 && {
      label: `Leave ${groupName(run.length).toLowerCase()}`,
      icon: Unlink,
      onPress: () => change((all) => leaveGroup(all, item.id)),
    },
  ];
}
