import type { Records } from "@lab-tracker/core";
import { createStore } from "zustand/vanilla";
import { watchHttp, type Http } from "../api/client";
import { failureOf, UNREACHABLE } from "../api/errors";
import { Cache } from "./cache";
import { CACHE } from "./cache-storage";
import { DocumentFiles } from "./document-files";
import { Drafts } from "./drafts";
import type { Entry } from "./entry";
import { Outbox, OUTBOX } from "./outbox";
import { NO_RECORDS, Overlay } from "./overlay";
import { Poller } from "./poller";
import type { FileStore, KeyValueStore, Tabs } from "./ports";
import { refreshAll, retireAnswered } from "./refresh";
import { Sender } from "./sender";
import { Shelf } from "./shelf";
import { removeDeleted, unsentScanIds } from "./tidy";
import { coalesce } from "./turns";
import { Views } from "./views";

export interface SyncOptions {
  /** Names the server instance and the account. All that is stored lies under it. */
  scope: string;
  http: Http;
  store: KeyValueStore;
  fileStore: FileStore;
  tabs: Tabs;
  newId: () => string;
  onUnauthorized: () => void;
}

export interface SyncState {
  /** Every profile's records, with the outbox laid over them. */
  records: Records;
  entries: Entry[];
  /** Whether the server answered the last request. */
  online: boolean;
  /** Why a server that answers has asked to be tried later. */
  trouble?: string;
  upload?: { documentId: string; progress: number };
  activeProfileId?: string;
}

const ACTIVE_PROFILE = "active-profile";
const RETRY = { first: 1000, offline: 8000, troubled: 60_000 };

/** One account's data on one device: the cache, the outbox over it, and the work of keeping both in step with the server. */
export class Sync {
  readonly state = createStore<SyncState>(() => ({ records: NO_RECORDS, entries: [], online: true }));
  readonly overlay = new Overlay();
  readonly views = new Views();
  readonly http: Http;
  readonly fileStore: FileStore;
  readonly newId: () => string;
  readonly cache: Cache;
  readonly outbox: Outbox;
  readonly drafts: Drafts;
  readonly files: DocumentFiles;
  isClosed = false;

  private readonly shelf: Shelf;
  private readonly sender = new Sender(this);
  private readonly poller = new Poller(this);
  private isLoaded = false;
  private isStale = true;
  private failures = 0;
  private retryTimer?: ReturnType<typeof setTimeout>;
  private stopListening?: () => void;

  constructor(private readonly options: SyncOptions) {
    ({ http: this.http, fileStore: this.fileStore, newId: this.newId } = options);
    this.shelf = new Shelf(options.store, options.tabs, `accounts/${options.scope}/`);
    this.cache = new Cache(this.http, this.shelf, () => this.publish());
    this.outbox = new Outbox(this.shelf, () => this.publish());
    this.drafts = new Drafts(this.shelf);
    this.files = new DocumentFiles(this.http, this.fileStore);
    watchHttp(this.http, {
      reach: (reached) => this.setOnline(reached),
      unauthorized: () => !this.isClosed && options.onUnauthorized(),
    });
  }

  /** Reads what the device holds. Needs no connection. */
  async load() {
    this.stopListening = this.shelf.listen((prefix) => {
      if (prefix === OUTBOX) this.outbox.load().then(() => this.wake(), ignore);
      else if (prefix.startsWith(CACHE)) this.cache.storage.load(prefix).catch(ignore);
    });
    // The outbox first: an entry that another tab retires meanwhile is then in the lists.
    await this.outbox.load();
    const [activeProfileId] = await Promise.all([
      this.shelf.get<string>(ACTIVE_PROFILE),
      this.cache.storage.load(),
      this.drafts.load(),
    ]);
    this.isLoaded = true;
    this.state.setState({ activeProfileId });
    this.publish();
  }

  /** Sends what waits and fetches what is owed. After a failure it tries again by itself, ever more slowly. */
  async catchUp() {
    if (this.isClosed) return;
    const outcomes = await Promise.allSettled([this.refreshIfStale(), this.sender.drain()]);
    const failed = outcomes.find((outcome) => outcome.status === "rejected");
    const failure = failed && failureOf(failed.reason);
    this.state.setState({ trouble: failure?.code === UNREACHABLE ? undefined : failure?.message });
    if (failure) this.retryLater();
    else this.failures = 0;
  }

  wake() {
    void this.catchUp();
  }

  /** Fetches everything again. Resolves when the lists have landed, or could not. */
  async refresh() {
    this.isStale = true;
    const refreshed = this.refreshIfStale();
    this.wake();
    await refreshed.catch(ignore);
  }

  setOnline(online: boolean) {
    if (!online) {
      this.isStale = true;
      this.retryLater();
    }
    if (online === this.state.getState().online) return;
    this.state.setState({ online });
    this.poller.update();
  }

  switchProfile(activeProfileId: string) {
    this.state.setState({ activeProfileId });
    this.shelf.set(ACTIVE_PROFILE, activeProfileId).catch(ignore);
  }

  exclusively<Value>(name: string, task: () => Promise<Value>) {
    return this.options.tabs.exclusively(`${this.options.scope}/${name}`, task);
  }

  close() {
    this.isClosed = true;
    this.shelf.close();
    this.stopListening?.();
    clearTimeout(this.retryTimer);
    this.poller.update();
  }

  /** Closes, and takes the account off the device. */
  async erase() {
    this.close();
    await Promise.all([this.shelf.clear(), this.fileStore.clear()]);
  }

  /** Closes, and leaves on the device only what the server does not have. */
  async eraseAllButUnsent() {
    this.close();
    await Promise.all([this.shelf.clear(CACHE), this.outbox.load()]);
    const kept = unsentScanIds(this.outbox.entries);
    if (kept.length === 0) return this.fileStore.clear();
    for (const folder of await this.fileStore.folders())
      if (!kept.includes(folder)) await this.fileStore.remove(folder);
  }

  readonly retire = coalesce(async () => {
    if (!this.isClosed) await retireAnswered(this);
  });

  readonly tidy = coalesce(async () => {
    if (!this.isClosed) await removeDeleted(this);
    if (!this.isClosed) await this.cache.storage.save();
  });

  private readonly fetchPictures = coalesce(async () => {
    const { online, records } = this.state.getState();
    if (online && !this.isClosed) await this.files.completePictures(records.documents);
  });

  private readonly refreshIfStale = coalesce(async () => {
    if (!this.isStale || this.isClosed) return;
    this.isStale = false;
    await refreshAll(this).catch((error: unknown) => {
      this.isStale = true;
      throw error;
    });
    this.fetchPictures().catch(ignore);
  });

  private publish() {
    if (!this.isLoaded || this.isClosed) return;
    const before = this.state.getState().records;
    const { entries } = this.outbox;
    this.overlay.update(this.cache.records, entries);
    this.state.setState({ records: this.overlay.records, entries });
    this.poller.update();
    this.tidy().catch(ignore);
    if (this.overlay.records.documents !== before.documents) this.fetchPictures().catch(ignore);
  }

  private retryLater() {
    if (this.retryTimer || this.isClosed) return;
    const longest = this.state.getState().trouble ? RETRY.troubled : RETRY.offline;
    const delay = Math.min(RETRY.first * 2 ** this.failures++, longest);
    this.retryTimer = setTimeout(() => {
      this.retryTimer = undefined;
      this.wake();
    }, delay);
  }
}

/** For housekeeping that the next change repeats anyway. */
function ignore() {}
