/** Replaces `previous` with `next`, or appends `next` if there is no previous item. */
export function replaceItem<Item>(items: Item[], previous: Item | undefined, next: Item): Item[] {
  return previous === undefined ? [...items, next] : items.map((item) => (item === previous ? next : item));
}
