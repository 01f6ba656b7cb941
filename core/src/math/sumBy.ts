export function sumBy<Item>(
  items: readonly Item[],
  getValue: (item: Item, index: number) => number,
): number {
  return items.reduce((sum, item, index) => sum + getValue(item, index), 0);
}
