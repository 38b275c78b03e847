/** Replaces the item that `isMatch` accepts with `newItem`, or appends `newItem` if there is none. */
export function upsertItem<Item>(
  items: readonly Item[],
  newItem: Item,
  isMatch: (item: Item) => boolean,
): Item[] {
  return items.some(isMatch) ? items.map((item) => (isMatch(item) ? newItem : item)) : [...items, newItem];
}
