import { replaceEqualDeep } from '@tanstack/react-query';

/** Returns `items` without `item` if it is present, and with it appended otherwise. */
export function toggleItem<Item>(items: Item[], item: Item): Item[] {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}

/** Compares arrays and plain objects by content, and other values by identity. */
export function isDeepEqual<Value>(first: Value, second: Value): boolean {
  return replaceEqualDeep(first, second) === first;
}

/** Returns `items` with `item` first, and without any other item that has the same `key` value. */
export function upsertItem<Item>(items: Item[], item: Item, key: keyof Item): Item[] {
  return [item, ...items.filter((other) => other[key] !== item[key])];
}

export type Group<Value> = [Value, ...Value[]];

/** Returns the groups of `values` that share a key, in order of first occurrence. */
export function groupValues<Value>(
  values: Value[],
  getKey: (value: Value) => string | number,
): Group<Value>[] {
  const groups = new Map<string | number, Group<Value>>();
  for (const value of values) {
    const group = groups.get(getKey(value));
    if (group) group.push(value);
    else groups.set(getKey(value), [value]);
  }
  return [...groups.values()];
}
