import type { KeyValueStore, Tabs } from "./ports";

/** Stored beside every value. A release that changes a stored shape raises it, and upgrades older values in `read`. */
const FORMAT_VERSION = 1;

/** The part of the device's storage under one prefix, such as an account's, holding versioned JSON. */
export class Shelf {
  private isClosed = false;

  constructor(
    private readonly store: KeyValueStore,
    private readonly tabs: Tabs,
    private readonly root: string,
  ) {}

  async read<Value>(prefix: string): Promise<[key: string, value: Value][]> {
    const pairs = await this.store.read(this.root + prefix);
    return pairs.flatMap(([key, text]) => {
      const { version, value } = JSON.parse(text) as { version: number; value: Value };
      // A tab that still runs an older release leaves a newer one's values alone.
      return version === FORMAT_VERSION ? [[key.slice(this.root.length), value] as [string, Value]] : [];
    });
  }

  async get<Value>(key: string) {
    return (await this.read<Value>(key)).find(([found]) => found === key)?.[1];
  }

  /** Writes the values under `prefix + key`, all or none. An undefined value removes its key. */
  async write(prefix: string, values: [key: string, value: unknown][]) {
    // An answer that arrives after sign-out must not bring data back.
    if (this.isClosed) throw new Error("You are signed out.");
    if (values.length === 0) return;
    await this.store.write(
      values.map(([key, value]) => [
        this.root + prefix + key,
        value === undefined ? null : JSON.stringify({ version: FORMAT_VERSION, value }),
      ]),
    );
    this.tabs.announce(this.root + prefix);
  }

  set(key: string, value: unknown) {
    return this.write(key, [["", value]]);
  }

  clear(prefix = "") {
    return this.store.clear(this.root + prefix);
  }

  /** Hears the prefixes that other tabs write under. */
  listen(listener: (prefix: string) => void) {
    return this.tabs.listen((prefix) => prefix.startsWith(this.root) && listener(prefix.slice(this.root.length)));
  }

  close() {
    this.isClosed = true;
  }
}
