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
