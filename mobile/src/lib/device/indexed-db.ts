import { promisifyRequest, type UseStore } from "idb-keyval";

export const under = (prefix: string) => IDBKeyRange.bound(prefix, `${prefix}\uffff`);

/** Makes the writes in one transaction, and resolves when it has committed. */
export const transact = (store: UseStore, write: (objects: IDBObjectStore) => void) =>
  store("readwrite", (objects) => {
    write(objects);
    return promisifyRequest(objects.transaction);
  });

export const keysUnder = (store: UseStore, prefix: string) =>
  store("readonly", (objects) => promisifyRequest(objects.getAllKeys(under(prefix)))) as Promise<string[]>;
