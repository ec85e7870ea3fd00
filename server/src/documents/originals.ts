import { hash } from "node:crypto";
import { eq, sum } from "drizzle-orm";
import type { OwnerScope } from "../db/owners";
import { files, results } from "../db/schema";
import { ApiError } from "../errors";
import { giveBackReadings } from "../readings/quota";
import { removeRows } from "../readings/rows";
import { liveRecord } from "../records/queries";
import type { Services } from "../services";
import { MEGABYTE } from "../settings";
import { loadFiles, updateDocument } from "./queries";

const NOT_READ = {
  extractionStatus: "none",
  extractionError: null,
  pagesRead: 0,
  reportDate: null,
  reportDateDoubt: null,
  patientName: null,
} as const;

/** One file's own SHA-256, or that of the files' hashes in order. */
function contentHashOf(contents: Uint8Array[]) {
  const hashes = contents.map((bytes) => hash("sha256", bytes));
  return hashes.length === 1 ? hashes[0]! : hash("sha256", hashes.join(""));
}

async function refuseOverStorage({ db }: OwnerScope, limit: number) {
  const [stored] = await db.select({ bytes: sum(files.sizeBytes) }).from(files);
  if (Number(stored?.bytes) <= limit) return;
  const message = `This account's files would exceed ${limit / MEGABYTE} MB. Delete some documents to make room.`;
  throw new ApiError(413, "storage_full", message);
}

/** Drops the document's files and all that was drawn or read from them. Its saved results stay. */
async function forgetFiles({ queue }: Services, scope: OwnerScope, documentId: string) {
  await queue.cancel(scope, [documentId]);
  await giveBackReadings(scope, [documentId]);
  await removeRows(scope, documentId);
  await scope.db.delete(files).where(eq(files.documentId, documentId));
  await scope.db.update(results).set({ page: null, box: null }).where(eq(results.documentId, documentId));
  await updateDocument(scope, documentId, { ...NOT_READ, pages: [], unreadPages: [] });
}

/** Makes these the document's whole set of files. The same bytes again change nothing. */
export async function replaceOriginals(services: Services, ownerId: string, documentId: string, uploads: Uint8Array[]) {
  const { reader, pdfReader, keeper, queue, settings } = services;
  const { fileTypes, mimeType, pageCount, locked } = await reader.inspect(uploads);
  // A request to read usually follows. Should the process fail to start, that reading will say so.
  if (settings.runsJobs && mimeType === "application/pdf") pdfReader.warm({ ocr: false }).catch(() => {});
  const contentHash = contentHashOf(uploads);
  const contents = uploads.map((bytes, index) => ({ bytes, mimeType: fileTypes[index]! }));
  const sizeBytes = uploads.reduce((total, bytes) => total + bytes.length, 0);

  await keeper.add({ ownerId, documentId, kind: "original", contents }, async (scope, attach) => {
    const before = await liveRecord(scope, "documents", documentId);
    if (before.contentHash === contentHash) return;
    if (before.fileKeys.length > 0) await forgetFiles(services, scope, documentId);
    const fileKeys = await attach();
    await refuseOverStorage(scope, settings.accountStorageBytes);
    await updateDocument(scope, documentId, { mimeType, pageCount, locked, fileKeys, sizeBytes, contentHash });
    if (!locked) await queue.add(scope, "pictures", documentId);
  });
}

/** Keeps an unlocked copy beside the original. The password goes to the reader's process and nowhere else. */
export async function unlockOriginal(services: Services, ownerId: string, documentId: string, password: string) {
  const { owners, store, reader, keeper, queue } = services;
  const { locked, fileKeys } = await owners.read(ownerId, (scope) => liveRecord(scope, "documents", documentId));
  if (!locked) return;
  const [pdf] = await loadFiles(store, fileKeys);
  const bytes = await reader.unlock(pdf!, password);
  const { mimeType, pageCount } = await reader.inspect([bytes]);

  await keeper.add(
    { ownerId, documentId, kind: "unlocked", contents: [{ bytes, mimeType }] },
    async (scope, attach) => {
      const current = await liveRecord(scope, "documents", documentId);
      if (!current.locked || current.fileKeys[0] !== fileKeys[0]) return;
      await attach();
      await updateDocument(scope, documentId, { locked: false, pageCount });
      await queue.add(scope, "pictures", documentId);
    },
  );
}
