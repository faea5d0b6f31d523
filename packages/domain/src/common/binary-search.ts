/** Counts the leading `items` for which `predicate` holds. It must hold for no later item. */
export function countLeadingItems<Item>(
  items: readonly Item[],
  predicate: (item: Item) => boolean,
): number {
  let lowIndex = 0;
  let highIndex = items.length;
  while (lowIndex < highIndex) {
    const middleIndex = (lowIndex + highIndex) >>> 1;
    if (predicate(items[middleIndex] as Item)) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return lowIndex;
}
