type NonEmptyArray<Item> = [Item, ...Item[]];

/** `Map.groupBy`, which Hermes lacks. Keeps the order of `items`. */
export function groupBy<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Map<Key, NonEmptyArray<Item>> {
  const groups = new Map<Key, NonEmptyArray<Item>>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) {
      group.push(item);
    } else {
      groups.set(key, [item]);
    }
  }
  return groups;
}

export function indexById<Item extends { id: string }>(
  items: readonly Item[],
): Map<string, Item> {
  return new Map(items.map(item => [item.id, item]));
}

export function getIds(items: readonly { id: string }[]): string[] {
  return items.map(item => item.id);
}

export function splitIntoBatches<Item>(
  items: readonly Item[],
  batchSize: number,
): Item[][] {
  return Array.from(
    { length: Math.ceil(items.length / batchSize) },
    (_, batchIndex) =>
      items.slice(batchIndex * batchSize, (batchIndex + 1) * batchSize),
  );
}

/** Removes `item` if `items` contains it, else appends it. */
export function toggleItem<Item>(items: readonly Item[], item: Item): Item[] {
  return items.includes(item)
    ? items.filter(other => other !== item)
    : [...items, item];
}
