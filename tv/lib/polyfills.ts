type Predicate = (item: unknown, index: number, items: unknown[]) => unknown;

function findLastIndex(this: unknown[], predicate: Predicate): number {
  let index = this.length - 1;
  while (index >= 0 && !predicate(this[index], index, this)) index -= 1;
  return index;
}

function findLast(this: unknown[], predicate: Predicate): unknown {
  return this[findLastIndex.call(this, predicate)];
}

/** React Navigation calls these Chromium 97 methods, and TVs from 2023 have Chromium 94. */
export function installPolyfills(): void {
  for (const [name, value] of Object.entries({ findLast, findLastIndex })) {
    if (name in Array.prototype) continue;
    // eslint-disable-next-line no-extend-native -- A polyfill must extend the prototype.
    Object.defineProperty(Array.prototype, name, { value, writable: true, configurable: true });
  }
}
