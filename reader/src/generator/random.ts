export type Random = ReturnType<typeof seededRandom>;

/** A repeatable stream of choices (mulberry32), so that a seed always gives the same bytes. */
export function seededRandom(seed: number | string) {
  let state = [...String(seed)].reduce((hash, letter) => Math.imul(hash ^ letter.charCodeAt(0), 16777619), 2166136261);
  const next = () => {
    state = (state + 0x6d2b79f5) | 0;
    let mixed = Math.imul(state ^ (state >>> 15), 1 | state);
    mixed = (mixed + Math.imul(mixed ^ (mixed >>> 7), 61 | mixed)) ^ mixed;
    return ((mixed ^ (mixed >>> 14)) >>> 0) / 2 ** 32;
  };
  const between = (low: number, high: number) => low + next() * (high - low);
  const integer = (low: number, high: number) => Math.floor(between(low, high + 1));
  return {
    between,
    integer,
    chance: (probability: number) => next() < probability,
    pick: <const Item>(items: readonly Item[]) => items[integer(0, items.length - 1)] as Item,
    digits: (count: number) => Array.from({ length: count }, (_, index) => integer(index ? 0 : 1, 9)).join(""),
    shuffle: <Item>(items: readonly Item[]) =>
      items
        .map((item) => ({ item, order: next() }))
        .sort((a, b) => a.order - b.order)
        .map(({ item }) => item),
  };
}
