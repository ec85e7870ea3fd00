import { createStore, promisifyRequest } from "idb-keyval";
import type { KeyValueStore } from "@/lib/sync/ports";
import { transact, under } from "./indexed-db";

const store = createStore("lab-tracker-records", "pairs");

export const storage: KeyValueStore = {
  read: (prefix) =>
    store("readonly", async (objects) => {
      const [keys, values] = await Promise.all([
        promisifyRequest(objects.getAllKeys(under(prefix))),
        promisifyRequest(objects.getAll(under(prefix))),
      ]);
      return keys.map((key, at): [string, string] => [key as string, values[at]]);
    }),

  write: (pairs) =>
    transact(store, (objects) => {
      for (const [key, value] of pairs) {
        if (value === null) objects.delete(key);
        else objects.put(value, key);
      }
    }),

  clear: (prefix) => transact(store, (objects) => objects.delete(under(prefix))),
};
