import { extractionRequestSchema } from "@lab-tracker/core";
import { sql } from "drizzle-orm";
import type { OwnerScope } from "../db/owners";
import { documents } from "../db/schema";
import { updateDocument } from "../documents/queries";
import { ApiError } from "../errors";
import { idParams, type Api } from "../http/api";
import { liveRecord } from "../records/queries";
import { writeOnce } from "../records/writes";
import type { Services } from "../services";
import { BEING_READ, reserveReading } from "./quota";
import { hasRows, withRows } from "./rows";

async function requestReading({ settings, queue }: Services, scope: OwnerScope, id: string, locale?: string) {
  const { extractionStatus, fileKeys, mimeType, locked, savedAt } = await liveRecord(scope, "documents", id);
  if (BEING_READ.some((status) => status === extractionStatus)) return;
  if (fileKeys.length === 0) throw new ApiError(409, "no_files", "This document has no file to read yet.");
  if (locked) throw new ApiError(409, "password_needed", "This PDF is locked. Enter its password to read it.");

  // The same files would give the same rows, so a discarded review is opened again, at no cost.
  if (await hasRows(scope, id)) {
    if (savedAt === null) await updateDocument(scope, id, { extractionStatus: "review" });
    return;
  }
  const attempt = await updateDocument(scope, id, {
    extractionStatus: "queued",
    extractionError: null,
    pagesRead: 0,
    unreadPages: [],
    readingAttempt: sql`${documents.readingAttempt} + 1`,
    readingLocale: locale || undefined,
  });
  await reserveReading(scope, settings.defaultPlan, id, attempt);
  await queue.add(scope, mimeType === "application/pdf" ? "pdf-readings" : "photo-readings", id, attempt);
}

export function readingRoutes(api: Api, services: Services) {
  const schema = {
    summary: "Ask for the document to be read",
    params: idParams,
    body: extractionRequestSchema,
    answer: "DocumentWithRows",
    status: 202,
  };
  api.post("/documents/:id/extract", { schema }, async (request, reply) => {
    const { params, body } = request;
    const document = await writeOnce(services, request, {
      change: (scope) => requestReading(services, scope, params.id, body.locale),
      answer: async (scope) => withRows(scope, await liveRecord(scope, "documents", params.id)),
    });
    return reply.status(202).send(document);
  });
}
