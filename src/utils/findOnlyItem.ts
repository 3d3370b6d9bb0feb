/** Returns the item that a picker can preselect because it has no alternative. */
export function findOnlyItem<Item>(items: Item[]): Item | undefined {
  return items.length === 1 ? items[0] : undefined;
}
