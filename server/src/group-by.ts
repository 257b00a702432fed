export function addToGroup<Key, Value>(
  groups: Map<Key, Value[]>,
  key: Key,
  value: Value,
): void {
  const group = groups.get(key) ?? [];
  group.push(value);
  groups.set(key, group);
}

/** `Map.groupBy`, which Node 20 lacks. */
export function groupBy<Key, Value>(
  values: Iterable<Value>,
  getKey: (value: Value) => Key,
): Map<Key, Value[]> {
  const groups = new Map<Key, Value[]>();
  for (const value of values) {
    addToGroup(groups, getKey(value), value);
  }
  return groups;
}
