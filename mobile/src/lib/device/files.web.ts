import { createStore, get, set } from "idb-keyval";
import { bodyOf, type Http } from "@/lib/api/client";
import { mimeTypeOf, missingFile } from "@/lib/sync/file-names";
import type { FileStore } from "@/lib/sync/ports";
import { keysUnder, transact, under } from "./indexed-db";

const store = createStore("lab-tracker-files", "files");
const PICTURE_TIMEOUT = 120_000;

const fetchBlob = (http: Http, path: string, timeout: number) =>
  bodyOf(http.get<Blob>(path, { responseType: "blob", timeout }));

export function createFileStore(scope: string): FileStore {
  const keyOf = (...path: string[]) => [scope, ...path].join("/");
  const opened = new Map<string, { uri: string; size: number }>();

  // As bytes, since Safari's private windows cannot store a Blob.
  const write = async (folder: string, name: string, blob: Blob) =>
    set(keyOf(folder, name), await blob.arrayBuffer(), store);

  async function read(folder: string, name: string) {
    const bytes = await get<ArrayBuffer>(keyOf(folder, name), store);
    if (!bytes) throw missingFile();
    return new File([bytes], name, { type: mimeTypeOf(name) });
  }

  function open(key: string, blob: Blob) {
    const file = opened.get(key) ?? { uri: URL.createObjectURL(blob), size: blob.size };
    opened.set(key, file);
    return file;
  }

  function close(prefix: string) {
    for (const [key, { uri }] of opened) {
      if (key.startsWith(prefix) && opened.delete(key)) URL.revokeObjectURL(uri);
    }
  }

  async function removeUnder(prefix: string) {
    close(prefix);
    await transact(store, (objects) => objects.delete(under(prefix)));
  }

  async function childrenOf(prefix: string) {
    const keys = await keysUnder(store, prefix);
    return [...new Set(keys.map((key) => key.slice(prefix.length).replace(/\/.*/, "")))];
  }

  return {
    folders: () => childrenOf(keyOf("")),
    names: (folder) => childrenOf(keyOf(folder, "")),

    async copy(uri, folder, name) {
      // Asks the browser not to evict what may be a scan's only copy. Plain HTTP has no such call.
      void navigator.storage?.persist();
      await write(folder, name, await (await fetch(uri)).blob());
    },

    download: async (http, path, folder, name) => write(folder, name, await fetchBlob(http, path, PICTURE_TIMEOUT)),

    async downloadTemporary(http, path, name) {
      const blob = await fetchBlob(http, path, 0);
      close(keyOf(name));
      return open(keyOf(name), blob).uri;
    },

    // The browser frees a picked file with the page.
    release() {},
    describe: async (folder, name) =>
      opened.get(keyOf(folder, name)) ?? open(keyOf(folder, name), await read(folder, name)),
    formPart: read,
    remove: (folder) => removeUnder(keyOf(folder, "")),
    clear: () => removeUnder(keyOf("")),
  };
}
