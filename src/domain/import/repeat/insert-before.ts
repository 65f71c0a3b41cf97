/** Puts it last when `next` is not among the items. */
export function insertBefore<Item>(items: Item[], next: Item | undefined, item: Item): Item {
  const index = items.findIndex((one) => one === next);
  items.splice(index < 0 ? items.length : index, 0, item);
  return item;
}
