import type { Collection, DocumentWithRows, HealthDocument, Records, RecordTypes, Result } from "@lab-tracker/core";
import { QueryClient, queryOptions, type QueryExecuteOptions, type QueryKey } from "@tanstack/react-query";
import { getAccount } from "../api/account";
import type { Http } from "../api/client";
import { getList } from "../api/collection";
import { getDocument } from "../api/documents";
import { isGone } from "../api/errors";
import { getSamples } from "../api/samples";
import { CacheStorage, shardResults } from "./cache-storage";
import { NO_RECORDS } from "./overlay";
import { shareById } from "./sharing";
import type { Shelf } from "./shelf";
import { createQueue } from "./turns";
import { PROFILE_COLLECTIONS, type ProfileCollection } from "./views";

type Item = { id: string };

const orElse =
  <Value>(value: Value) =>
  (error: unknown) =>
    isGone(error) ? value : Promise.reject(error);

/** What the server last said: a query for each profile and collection, for each opened document and for the account. */
export class Cache {
  // The device's idea of being online says nothing about a server on the same machine or network.
  readonly client = new QueryClient({
    defaultOptions: { queries: { gcTime: Infinity, staleTime: 30_000, retry: false, networkMode: "always" } },
  });
  readonly storage: CacheStorage;
  records = NO_RECORDS;
  /** Lists and single documents say the same things, so they are fetched in turn: an older answer never lands last. */
  private readonly documentsInTurn = createQueue();

  constructor(
    private readonly http: Http,
    shelf: Shelf,
    onChange: () => void,
  ) {
    this.storage = new CacheStorage(shelf, this.client);
    for (const collection of ["profiles", ...PROFILE_COLLECTIONS]) {
      const structuralSharing = (before: unknown, after: unknown) => shareById(before as Item[], after as Item[]);
      this.client.setQueryDefaults([collection], { structuralSharing });
    }
    const seen = new WeakMap<object, unknown>();
    this.client.getQueryCache().subscribe(({ type, query }) => {
      const data = type === "removed" ? undefined : query.state.data;
      if ((type !== "updated" && type !== "removed") || seen.get(query) === data) return;
      seen.set(query, data);
      this.gather(query.queryKey[0]);
      onChange();
    });
  }

  readonly account = queryOptions({ queryKey: ["account"], queryFn: () => getAccount(this.http) });
  readonly samples = queryOptions({ queryKey: ["samples"], queryFn: () => getSamples(this.http) });
  readonly profiles = queryOptions({ queryKey: ["profiles"], queryFn: () => getList(this.http, "profiles") });

  list<C extends ProfileCollection>(collection: C, profileId: string) {
    const queryFn = () => this.fetchList(collection, profileId).catch(orElse([])) as Promise<RecordTypes[C][]>;
    return queryOptions({ queryKey: [collection, profileId], queryFn });
  }

  /** The document with its rows, or null once it is deleted. Its list learns what this finds. */
  document(id: string) {
    const queryFn = () =>
      this.documentsInTurn(async () => {
        const found = await getDocument(this.http, id).catch(orElse(null));
        // The rows come first, so that nobody sees a finished reading without them.
        this.client.setQueryData(["document", id], found);
        this.relist(id, found);
        return found;
      });
    return queryOptions({ queryKey: ["document", id], queryFn, staleTime: 0 });
  }

  /** Resolves with the answer to a request that began after this call. */
  async refetch<Data, Key extends QueryKey>(options: QueryExecuteOptions<Data, Error, Data, Data, Key>) {
    const earlier = this.client.getQueryCache().find({ queryKey: options.queryKey });
    if (earlier?.state.fetchStatus === "fetching") await earlier.promise?.catch(() => {});
    return this.client.query({ ...options, staleTime: 0 });
  }

  has(...queryKey: string[]) {
    return this.client.getQueryData(queryKey) !== undefined;
  }

  /** Forgets the queries of this kind whose profile or document is not among the ids. */
  keepOnly(kind: ProfileCollection | "document", ids: Set<string>) {
    this.client.removeQueries({
      queryKey: [kind],
      fetchStatus: "idle",
      predicate: ({ queryKey, state }) => !ids.has(queryKey[1] as string) && Boolean(state.data),
    });
  }

  private async fetchList(collection: ProfileCollection, profileId: string): Promise<Item[]> {
    if (collection === "documents") return this.documentsInTurn(() => this.fetchDocuments(profileId));
    const list = await getList(this.http, collection, profileId);
    // In the order that storage gives back, so that a restart changes nothing.
    return collection === "results" ? shardResults(list as Result[]).flat() : list;
  }

  /** A reading that waits for its review comes with its rows, so that it can be reviewed offline. */
  private async fetchDocuments(profileId: string) {
    const documents = await getList(this.http, "documents", profileId);
    for (const { id, extractionStatus } of documents) {
      const known = this.client.getQueryData<DocumentWithRows | null>(["document", id]);
      if (extractionStatus !== "review" || (known?.extractionStatus === "review" && known.profileId === profileId)) {
        continue;
      }
      this.client.setQueryData(["document", id], await getDocument(this.http, id).catch(orElse(null)));
    }
    return documents;
  }

  private relist(id: string, found: DocumentWithRows | null) {
    const { rows, ...document } = found ?? {};
    for (const [queryKey, list] of this.client.getQueriesData<HealthDocument[]>({ queryKey: ["documents"] })) {
      const belongs = queryKey[1] === found?.profileId;
      const isListed = list?.some((each) => each.id === id);
      if (!list || (!belongs && !isListed)) continue;
      const relisted = isListed
        ? list.flatMap((each) => (each.id !== id ? [each] : belongs ? [document] : []))
        : [...list, document];
      this.client.setQueryData(queryKey, relisted);
    }
  }

  private gather(kind: unknown) {
    if (!Object.hasOwn(NO_RECORDS, kind as string)) return;
    const lists = this.client.getQueriesData<Item[]>({ queryKey: [kind] }).map(([, list]) => list ?? []);
    let all = ([] as Item[]).concat(...lists);
    // A moved document is in two lists until both are fresh.
    if (kind === "documents") all = [...new Map(all.map((item) => [item.id, item])).values()];
    this.records = { ...this.records, [kind as Collection]: all } as Records;
  }
}
