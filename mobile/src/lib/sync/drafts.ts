import { createStore } from "zustand/vanilla";
import type { Shelf } from "./shelf";

const DRAFTS = "drafts/";
const RECORD_ID = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

/** Forms in progress, which survive a restart. One whose key names a record goes when the record does. */
export class Drafts {
  readonly state = createStore<Record<string, unknown>>(() => ({}));

  constructor(private readonly shelf: Shelf) {}

  async load() {
    const stored = await this.shelf.read(DRAFTS);
    this.state.setState(Object.fromEntries(stored.map(([key, draft]) => [key.slice(DRAFTS.length), draft])));
  }

  /** Undefined removes it. */
  set(key: string, draft: unknown) {
    this.state.setState({ [key]: draft });
    return this.shelf.set(DRAFTS + key, draft);
  }

  async keepOnly(ids: Set<string>) {
    for (const [key, draft] of Object.entries(this.state.getState())) {
      const isOrphan = key.match(RECORD_ID)?.some((id) => !ids.has(id));
      if (draft !== undefined && isOrphan) await this.set(key, undefined);
    }
  }
}
