/** Builds a table on first use, so that importing core costs nothing at start-up. */
export function lazy<T extends object>(build: () => T): () => T {
  let built: T | undefined;
  return () => (built ??= build());
}

/** Files each item once under every one of its keys. */
export function indexBy<T, K = string>(items: readonly T[], keysOf: (item: T) => K[]): Map<K, T[]> {
  const index = new Map<K, T[]>();
  for (const item of items) {
    for (const key of keysOf(item)) {
      const filed = index.get(key);
      if (!filed) index.set(key, [item]);
      else if (filed.at(-1) !== item) filed.push(item);
    }
  }
  return index;
}

/** Remembers what was worked out from a record, which is never changed in place, for as long as the record lives. */
export function cachedFor<R extends object, T>(compute: (record: R) => T): (record: R) => T {
  const cache = new WeakMap<R, T>();
  return (record) => {
    const value = cache.get(record) ?? compute(record);
    cache.set(record, value);
    return value;
  };
}
