import { ReaderError } from "@lab-tracker/reader";
import type { OwnerScope } from "../db/owners";
import type { Job } from "../jobs/queue";
import { findRecord } from "../records/queries";
import type { Services } from "../services";
import { loadFiles, readableKeys, updateDocument } from "./queries";

const MAX_TRIES_ON_BAD_FILE = 3;

/** The files to draw, if the document is still there and has no pictures. */
async function keysToDraw(scope: OwnerScope, documentId: string) {
  const document = await findRecord(scope, "documents", documentId);
  return document && !document.locked && document.pages.length === 0 ? readableKeys(scope, documentId) : [];
}

export async function makePictures({ owners, store, keeper, reader, log }: Services, job: Job) {
  const { ownerId, documentId } = job.data;
  const drawn = await owners.read(ownerId, (scope) => keysToDraw(scope, documentId));
  if (drawn.length === 0) return;

  const pictures = await reader.pictures(await loadFiles(store, drawn)).catch((error) => {
    if (!(error instanceof ReaderError) || job.retryCount + 1 < MAX_TRIES_ON_BAD_FILE) throw error;
    log.warn({ code: error.code, job: job.id }, "A document's pages could not be drawn");
    return [];
  });
  if (pictures.length === 0) return;

  const contents = pictures.map(({ jpeg }) => ({ bytes: jpeg, mimeType: "image/jpeg" }));
  await keeper.add({ ownerId, documentId, kind: "page", contents }, async (scope, attach) => {
    const [firstKey] = await keysToDraw(scope, documentId);
    if (firstKey !== drawn[0]) return;
    const keys = await attach();
    const pages = pictures.map(({ width, height }, index) => ({ key: keys[index]!, width, height }));
    await updateDocument(scope, documentId, { pages });
  });
}
