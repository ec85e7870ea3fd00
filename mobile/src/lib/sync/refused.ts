import type { Sync } from "./engine";
import { withDependents, type Entry } from "./entry";

// What the user can do about a refused entry, besides editing its record again.

async function resend(sync: Sync, refused: Entry, again: Entry) {
  await sync.outbox.change((entries) =>
    entries.some(({ id }) => id === refused.id)
      ? { remove: [refused], put: [{ ...again, id: sync.newId(), state: "pending", failure: undefined }] }
      : {},
  );
  sync.wake();
}

export const retryEntry = (sync: Sync, entry: Entry) => resend(sync, entry, entry);

/** Saves the results of a document that another device has moved to another profile. */
export const saveWithoutDocument = (sync: Sync, entry: Entry & { name: "saveResults" }) =>
  resend(sync, entry, { ...entry, input: { ...entry.input, documentId: null } });

export async function dropEntry(sync: Sync, entry: Entry) {
  await sync.outbox.change((entries) => ({ remove: withDependents(entries, entry) }));
  void sync.refresh();
}
