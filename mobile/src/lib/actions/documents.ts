import type { HealthDocument } from "@lab-tracker/core";
import { postUnlock } from "@/lib/api/documents";
import { samplePath } from "@/lib/api/samples";
import { locale } from "@/lib/device/locale";
import { currentSync } from "@/lib/session/store";
import { findUnsent } from "@/lib/sync/entry";
import { mimeTypeOf } from "@/lib/sync/file-names";
import type { PickedFile } from "@/lib/sync/ports";
import { capture, queueReading, type Capture } from "@/lib/sync/scans";

export const captureDocument = async (scan: Capture) => capture(currentSync(), scan);

export const requestReading = async (documentId: string) => queueReading(currentSync(), documentId, locale);

/** The password goes straight to the server and is stored nowhere. A reading that waited for it goes ahead. */
export async function unlockDocument(id: string, password: string) {
  const sync = currentSync();
  await postUnlock(sync.http, id, password);
  await sync.cache.refetch(sync.cache.document(id));
  if (findUnsent(sync.outbox.entries, "read", id)) await requestReading(id);
}

/** The document's files on this device, fetched first where they are missing. */
export const localOriginals = async (document: HealthDocument): Promise<PickedFile[]> =>
  currentSync().files.originals(document);

export async function fetchSample(name: string): Promise<PickedFile> {
  const { http, fileStore } = currentSync();
  return { uri: await fileStore.downloadTemporary(http, samplePath(name), name), name, mimeType: mimeTypeOf(name) };
}
