import { replaceEqualDeep } from "@tanstack/react-query";

/** The new list, with the old one's objects where they are equal. An unchanged list is the old list itself. */
export function shareById<Item extends { id: string }>(before: Item[] | undefined, after: Item[]): Item[] {
  if (!before || before === after) return after;
  let byId: Map<string, Item> | undefined;
  const shared = after.map((item, at) => {
    const old =
      before[at]?.id === item.id ? before[at] : (byId ??= new Map(before.map((each) => [each.id, each]))).get(item.id);
    return replaceEqualDeep(old, item);
  });
  return shared.length === before.length && shared.every((item, at) => item === before[at]) ? before : shared;
}
