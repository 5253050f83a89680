/** Returns the item with `id`. Use `Array.find` instead for an id that was read from storage. */
export function getById<Item extends { id: string }>(items: readonly Item[], id: string): Item {
  const item = items.find(candidate => candidate.id === id);
  if (!item) {
    throw new RangeError(`id must name a bundled item, received "${id}"`);
  }
  return item;
}
