import type { Collection, CommandName } from "@lab-tracker/core";
import { requestOf } from "../api/writes";
import type { Sync } from "./engine";
import { isCommand, isUnsent, type Entry } from "./entry";
import { PROFILE_COLLECTIONS } from "./views";

/** Fetches every list of every profile, so that all of them can be read offline. The active profile's come first. */
export async function refreshAll({ cache, state }: Sync) {
  const [profiles] = await Promise.all([cache.refetch(cache.profiles), cache.refetch(cache.account)]);
  const { records, activeProfileId } = state.getState();
  const shown = profiles.filter(({ id }) => records.profiles.some((profile) => profile.id === id));
  shown.sort((a, b) => Number(b.id === activeProfileId) - Number(a.id === activeProfileId));
  for (const { id } of shown) {
    await Promise.all(PROFILE_COLLECTIONS.map((collection) => cache.refetch(cache.list(collection, id))));
  }
}

function affectedBy(entry: Entry): readonly Collection[] {
  const lists = isCommand(entry) ? requestOf<CommandName>(entry.name, entry.input).affects : (["documents"] as const);
  // What was deleted may be the whole profile.
  return entry.state === "void" ? ["profiles", ...lists] : lists;
}

/** Lets go of answered entries, once lists that were asked for after their answers have landed and are stored. */
export async function retireAnswered({ cache, outbox }: Sync) {
  const answered = outbox.entries.filter((entry) => !isUnsent(entry));
  if (answered.length === 0) return;

  const fetches = new Map<string, () => Promise<unknown>>();
  for (const entry of answered) {
    if (entry.name === "read") fetches.set("account", () => cache.refetch(cache.account));
    for (const collection of affectedBy(entry)) {
      if (collection === "profiles") fetches.set(collection, () => cache.refetch(cache.profiles));
      else
        for (const id of entry.profileIds)
          fetches.set(collection + id, () => cache.refetch(cache.list(collection, id)));
    }
  }
  await Promise.all([...fetches.values()].map((fetch) => fetch()));
  await cache.storage.save();
  await outbox.change(() => ({ remove: answered }));
}
