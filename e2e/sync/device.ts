// The app's sync engine in Node, with its storage in memory and a link to the real server that can be made to fail.
import { randomUUID } from "node:crypto";
import { readFile } from "node:fs/promises";
import type { Collection } from "@lab-tracker/core";
import { AxiosError, getAdapter } from "axios";
import { afterAll, afterEach, beforeAll } from "vitest";
import { createHttp } from "../../mobile/src/lib/api/client";
import { Sync } from "../../mobile/src/lib/sync/engine";
import type { Command } from "../../mobile/src/lib/sync/entry";
import { mimeTypeOf } from "../../mobile/src/lib/sync/file-names";
import type { FileStore, KeyValueStore } from "../../mobile/src/lib/sync/ports";
import { submitCommand } from "../../mobile/src/lib/sync/submit";
import { createSingleTab } from "../../mobile/src/lib/sync/turns";
import { Api } from "../support/api";
import { DemoServer } from "../support/server";

export type Link = "up" | "down" | "repeats" | "dropsReplies";

function memoryStore(pairs: Map<string, string>): KeyValueStore {
  const under = (prefix: string) => [...pairs.keys()].filter((key) => key.startsWith(prefix)).sort();
  return {
    read: async (prefix) => under(prefix).map((key) => [key, pairs.get(key)!]),
    write: async (changes) =>
      changes.forEach(([key, value]) => (value === null ? pairs.delete(key) : pairs.set(key, value))),
    clear: async (prefix) => under(prefix).forEach((key) => pairs.delete(key)),
  };
}

function memoryFiles(folders: Map<string, Map<string, File>>): FileStore {
  const put = (folder: string, name: string, bytes: BlobPart) =>
    void folders.set(
      folder,
      new Map(folders.get(folder)).set(name, new File([bytes], name, { type: mimeTypeOf(name) })),
    );
  const get = (folder: string, name: string) => folders.get(folder)!.get(name)!;
  async function bytesAt(uri: string) {
    const [, folder, name] = /^stored:(.+)\/(.+)/.exec(uri) ?? [];
    return folder ? get(folder, name!) : new Uint8Array(await readFile(uri));
  }
  return {
    folders: async () => [...folders.keys()],
    names: async (folder) => [...(folders.get(folder)?.keys() ?? [])],
    copy: async (uri, folder, name) => put(folder, name, await bytesAt(uri)),
    download: async (http, path, folder, name) =>
      put(folder, name, (await http.get(path, { responseType: "arraybuffer" })).data),
    downloadTemporary: () => Promise.reject(new Error("Not used by the engine.")),
    release() {},
    describe: async (folder, name) => ({ uri: `stored:${folder}/${name}`, size: get(folder, name).size }),
    formPart: async (folder, name) => get(folder, name),
    remove: async (folder) => void folders.delete(folder),
    clear: async () => folders.clear(),
  };
}

export class Device {
  link: Link = "up";
  sync!: Sync;
  readonly pairs = new Map<string, string>();
  private readonly foldersByAccount: Record<string, Map<string, Map<string, File>>> = {};
  private readonly underWay = new Set<Promise<unknown>>();

  constructor(public api: Api) {}

  get folders() {
    return (this.foldersByAccount[this.api.session.user.id] ??= new Map());
  }

  /** Loses all that is only in memory. */
  async restart() {
    await this.stop();
    const http = createHttp(this.api.serverUrl, this.api.session.token);
    http.defaults.proxy = false;
    http.defaults.adapter = (config) => {
      const send = () => getAdapter("http")(config);
      const { link } = this;
      const isWrite = config.method !== "get";
      const request = (async () => {
        if (isWrite && (link === "repeats" || link === "dropsReplies")) await send().catch(() => {});
        if (link === "down" || (isWrite && link === "dropsReplies")) throw new AxiosError("Network Error");
        return send();
      })().finally(() => this.underWay.delete(request));
      this.underWay.add(request);
      return request;
    };
    this.sync = new Sync({
      scope: this.api.session.user.id,
      http,
      store: memoryStore(this.pairs),
      fileStore: memoryFiles(this.folders),
      tabs: createSingleTab(),
      newId: randomUUID,
      onUnauthorized: () => void this.sync.eraseAllButUnsent(),
    });
    await this.sync.load();
  }

  async stop() {
    this.sync?.close();
    await Promise.allSettled(this.underWay);
  }

  /** Sends and fetches as far as the link allows. */
  async connect(link: Link = "up") {
    this.link = link;
    await this.sync.refresh();
    await this.sync.catchUp();
    await this.sync.tidy();
  }

  submit(name: Command["name"], input: object) {
    return submitCommand(this.sync, { name, input } as Command);
  }

  list<C extends Collection>(collection: C, profileId?: string) {
    return this.sync.views.list(this.sync.state.getState().records, collection, profileId);
  }
}

/** Starts a server for the file's tests. Gives a function that makes an account with one profile and two devices. */
export function withServer() {
  let server: DemoServer;
  const running: Device[] = [];
  beforeAll(async () => void (server = await DemoServer.start({ READER: "fixed" })), 120_000);
  afterEach(() => Promise.all(running.splice(0).map((device) => device.stop())));
  afterAll(() => server.dispose());

  return async function twoDevices() {
    const api = await Api.signIn(server.url);
    const { id: profileId } = await api.onboard();
    const devices = [new Device(api), new Device(api)] as const;
    running.push(...devices);
    await Promise.all(devices.map((device) => device.restart().then(() => device.connect())));
    return { api, profileId, devices };
  };
}
