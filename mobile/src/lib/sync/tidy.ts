import type { Sync } from "./engine";
import { isUnconfirmed, isUnsent, type Entry } from "./entry";
import { PROFILE_COLLECTIONS } from "./views";

/** Guards the folders while a capture has copied its files but not yet stored its entries. */
export const FILES_LOCK = "files";

export const unsentScanIds = (entries: Entry[]) =>
  entries.flatMap((entry) => (entry.name === "upload" && isUnsent(entry) ? [entry.input.id] : []));

/** Takes what belonged to deleted profiles and documents off the device: lists, rows, drafts and files. */
export async function removeDeleted(sync: Sync) {
  const { cache, outbox, fileStore, state } = sync;
  if (!cache.has("profiles")) return;
  const profileIds = new Set(state.getState().records.profiles.map(({ id }) => id));
  for (const collection of PROFILE_COLLECTIONS) cache.keepOnly(collection, profileIds);

  // A document is known to be gone only when every profile's list is here.
  if (![...profileIds].every((id) => cache.has("documents", id) || isUnconfirmed(outbox.entries, id))) return;
  const keptIds = () => {
    const { profiles, documents } = state.getState().records;
    return new Set([...[...profiles, ...documents].map(({ id }) => id), ...unsentScanIds(outbox.entries)]);
  };
  const strays = async () => {
    const folders = await fileStore.folders();
    const kept = keptIds();
    return folders.filter((folder) => !kept.has(folder));
  };

  cache.keepOnly("document", keptIds());
  await sync.drafts.keepOnly(keptIds());
  if ((await strays()).length === 0) return;
  await sync.exclusively(FILES_LOCK, async () => {
    await outbox.load();
    for (const folder of await strays()) await fileStore.remove(folder);
  });
}
