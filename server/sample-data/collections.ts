/** Throws if `map` has no entry for `key`. */
export function requireEntry<Value>(map: ReadonlyMap<string, Value>, key: string): Value {
  const value = map.get(key);
  if (value === undefined) throw new RangeError(`map has no entry for key "${key}"`);
  return value;
}

/** Throws if `index` is out of range. A negative `index` counts from the end. */
export function requireItem<Item>(items: readonly Item[], index: number): Item {
  const item = items.at(index);
  if (item === undefined) throw new RangeError(`index ${index} is outside ${items.length} items`);
  return item;
}
