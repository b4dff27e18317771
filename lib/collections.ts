import { replaceEqualDeep } from '@tanstack/react-query';

/** Returns `items` without `item` if it is present, and with it appended otherwise. */
export function toggleItem<Item>(items: Item[], item: Item): Item[] {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}

/** Compares arrays and plain objects by content, and other values by identity. */
export function isDeepEqual<Value>(first: Value, second: Value): boolean {
  return replaceEqualDeep(first, second) === first;
}
