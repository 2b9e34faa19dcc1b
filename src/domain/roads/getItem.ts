/** Returns `items[index]` for an index that the road data guarantees. */
export function getItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[index];
  if (item === undefined) {
    throw new RangeError(`index must be in [0, ${items.length}), received ${index}`);
  }
  return item;
}
