import { replaceEqualDeep } from "@tanstack/react-query";
import type { Entry } from "./entry";
import type { Shelf } from "./shelf";
import { createQueue } from "./turns";

export const OUTBOX = "outbox/";

export interface OutboxChange {
  put?: Entry[];
  remove?: Entry[];
}

/** The durable list of writes. Each entry has a key of its own, and is stored before anyone sees it. */
export class Outbox {
  entries: Entry[] = [];
  private readonly inTurn = createQueue();

  constructor(
    private readonly shelf: Shelf,
    private readonly onChange: () => void,
  ) {}

  load() {
    return this.inTurn(async () => {
      const known = new Map(this.entries.map((entry) => [entry.id, entry]));
      const stored = await this.shelf.read<Entry>(OUTBOX);
      this.show(stored.map(([, entry]) => replaceEqualDeep(known.get(entry.id), entry)));
    });
  }

  /** Works out a change from the entries as they stand once earlier changes are done, and makes it, all or none. */
  change<Change extends OutboxChange>(plan: (entries: Entry[]) => Change) {
    return this.inTurn(async () => {
      const change = plan(this.entries);
      const { put = [], remove = [] } = change;
      const written = new Map<string, Entry | undefined>([
        ...remove.map(({ id }) => [id, undefined] as const),
        ...put.map((entry) => [entry.id, entry] as const),
      ]);
      await this.shelf.write(OUTBOX, [...written]);
      if (written.size > 0) this.show([...this.entries.filter(({ id }) => !written.has(id)), ...put]);
      return change;
    });
  }

  private show(entries: Entry[]) {
    entries.sort((a, b) => a.order - b.order);
    if (entries.length === this.entries.length && entries.every((entry, at) => entry === this.entries[at])) return;
    this.entries = entries;
    this.onChange();
  }
}
