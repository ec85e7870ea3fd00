import type { Result } from "@lab-tracker/core";
import type { QueryClient, QueryKey } from "@tanstack/react-query";
import type { Shelf } from "./shelf";
import { coalesce } from "./turns";

export const CACHE = "cache/";

const SHARDS = [..."0123456789abcdef"];

/** Results are stored in shards, a report's together, so that a save rewrites a sixteenth of a long history. */
export function shardResults(results: Result[]): Result[][] {
  const shards = SHARDS.map((): Result[] => []);
  for (const result of results) shards[parseInt((result.documentId ?? result.id).charAt(0), 16)]?.push(result);
  return shards;
}

const prefixOf = (queryKey: QueryKey) => `${CACHE}${queryKey.join("/")}/`;
const isSharded = (prefix: string) => prefix.startsWith(`${CACHE}results/`);

function partsOf(prefix: string, data: unknown): unknown[] {
  if (data === undefined) return [];
  return isSharded(prefix) ? shardResults(data as Result[]) : [data];
}

const isSamePart = (a: unknown, b: unknown) =>
  a === b || (Array.isArray(a) && Array.isArray(b) && a.length === b.length && a.every((item, at) => item === b[at]));

/** Keeps the queries of one client on the shelf, with no expiry, and writes only what changed. */
export class CacheStorage {
  private readonly written = new Map<string, unknown>();

  constructor(
    private readonly shelf: Shelf,
    private readonly client: QueryClient,
  ) {}

  /** Loads every query, or the one that another tab has just written. */
  async load(only = CACHE) {
    const parts = new Map<string, unknown[]>();
    for (const [key, part] of await this.shelf.read(only)) {
      const prefix = key.slice(0, -1);
      parts.set(prefix, [...(parts.get(prefix) ?? []), part]);
    }
    for (const [prefix, found] of parts) {
      const queryKey = prefix.split("/").slice(1, -1);
      this.client.setQueryData(queryKey, isSharded(prefix) ? found.flat() : found[0], { updatedAt: 1 });
      this.written.set(prefix, this.client.getQueryData(queryKey));
    }
  }

  /** Resolves once all that the client held at the call is stored. */
  readonly save = coalesce(async () => {
    const queries = this.client.getQueryCache().getAll();
    const current = new Map(queries.map(({ queryKey, state }) => [prefixOf(queryKey), state.data]));
    for (const prefix of new Set([...current.keys(), ...this.written.keys()])) {
      const [before, after] = [this.written.get(prefix), current.get(prefix)];
      if (before === after) continue;
      const [old, parts] = [partsOf(prefix, before), partsOf(prefix, after)];
      const changed = SHARDS.flatMap((shard, at): [string, unknown][] =>
        isSamePart(old[at], parts[at]) ? [] : [[shard, parts[at]]],
      );
      await this.shelf.write(prefix, changed);
      if (after === undefined) this.written.delete(prefix);
      else this.written.set(prefix, after);
    }
  });
}
