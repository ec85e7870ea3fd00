import { MAX_PAGES, MAX_UPLOAD_BYTES, uploadRefusal } from "@lab-tracker/core";
import type { FastifyRequest } from "fastify";
import { ApiError } from "../errors";

/** Room for the form's boundaries and part headers. */
const FRAMING_BYTES = 64 * 1024;

function refuseOverLimit(code: string, size: Parameters<typeof uploadRefusal>[0]) {
  const message = uploadRefusal(size);
  if (message) throw new ApiError(413, code, message);
}

const badUpload = (message: string) => new ApiError(422, "invalid", message, { fields: { files: message } });

async function readParts(request: FastifyRequest) {
  const files: Buffer[] = [];
  let sizeBytes = 0;
  // The library's size limit is for each file. The report's is for all of them together.
  const limits = { fileSize: MAX_UPLOAD_BYTES + 1, parts: MAX_PAGES * 20, fieldSize: 1024 };
  for await (const { fieldname, file } of request.files({ limits })) {
    if (fieldname !== "files") throw badUpload('Send the report in the field "files".');
    const chunks: Buffer[] = [];
    for await (const chunk of file) {
      refuseOverLimit("too_large", { sizeBytes: (sizeBytes += chunk.length) });
      chunks.push(chunk);
    }
    files.push(Buffer.concat(chunks));
  }
  return files;
}

/** The report's files, in memory: nothing reaches the store before it has been checked. */
export async function uploadedFiles(request: FastifyRequest) {
  if (!request.isMultipart()) throw badUpload("Send the report as multipart/form-data.");
  refuseOverLimit("too_large", { sizeBytes: Number(request.headers["content-length"] ?? 0) - FRAMING_BYTES });
  const files = await readParts(request).catch((error) => {
    if (error instanceof ApiError || error.statusCode === 413) throw error;
    throw new ApiError(400, "bad_request", "The upload is incomplete or malformed. Send it again.");
  });
  if (files.length === 0) throw badUpload("Choose a file to upload.");
  refuseOverLimit("too_many_pages", { pageCount: files.length });
  return files;
}
